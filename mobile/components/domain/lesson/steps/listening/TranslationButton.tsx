import { detectTextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { memo } from 'react';
import { BUTTON_VARIANTS } from '@/components/ui/button-variants';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const LANGUAGE_NAMES = { rtl: 'عربي', ltr: 'EN' };

interface TranslationButtonProps {
  sentenceIndex: number;
  translation: string;
  isExpanded: boolean;
  onPress(): void;
}

/** A small badge with the translation's language, inside a full-size touch target. */
export const TranslationButton = memo(function TranslationButton({
  sentenceIndex,
  translation,
  isExpanded,
  onPress,
}: TranslationButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      testID={`translation-toggle-${sentenceIndex}`}
      aria-label={t('listening.translation', { position: sentenceIndex + 1 })}
      aria-expanded={isExpanded}
      className="min-h-touch min-w-touch items-center justify-center"
      onPress={onPress}
    >
      <View
        className={clsx(
          'min-w-10 rounded-md border px-1 pb-1',
          BUTTON_VARIANTS[isExpanded ? 'accent' : 'outline'].className,
        )}
      >
        <Text variant="label" color={isExpanded ? 'white' : 'accent-text'} isCentered>
          {LANGUAGE_NAMES[detectTextDirection(translation, 'rtl')]}
        </Text>
      </View>
    </Touchable>
  );
});

import IconVolume from '@tabler/icons-react-native/IconVolume';
import type { PropsWithChildren } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import type { Phrase } from '@/lib/audio/phrases';
import { useIsNonReader, useSpokenGuide } from '@/lib/hooks/use-spoken-guide';
import { useTranslation } from '@/lib/hooks/use-translation';

/** For a pupil who cannot read yet, speaks `phrases` and makes the picture in `children` repeat them. */
export function GuideButton({ phrases, children }: PropsWithChildren<{ phrases: readonly Phrase[] }>) {
  const { t } = useTranslation();
  const speakPhrases = useSpokenGuide(phrases);
  if (!useIsNonReader()) return children;
  return (
    <Touchable
      testID="guide-button"
      aria-label={t('player.listen')}
      onPress={speakPhrases}
      className="rounded-full"
    >
      {children}
      <View className="absolute -bottom-0.5 -start-1 rounded-full bg-highlight p-1">
        <Icon icon={IconVolume} color="ink" size={16} />
      </View>
    </Touchable>
  );
}

import { detectTextDirection, stripTashkeel } from '@sunbula/core';
import IconHandClick from '@tabler/icons-react-native/IconHandClick';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader, useReaderState, useTextFormatter } from '@/lib/listening/hooks';
import { ContentPicture } from '../../content/ContentPicture';
import { ToggleButton } from './ToggleButton';

function TextOptions() {
  const { t } = useTranslation();
  const reader = useReader();
  const isTashkeelVisible = useReaderState((state) => state.isTashkeelVisible);
  const isWordMode = useReaderState((state) => state.isWordMode);
  const { sentences, glossary = [] } = reader.step.payload;
  return (
    <View className="flex-row gap-2">
      {sentences.some(({ text }) => stripTashkeel(text) !== text) && (
        <ToggleButton
          testID="tashkeel-toggle"
          label={t('listening.tashkeel')}
          isOn={isTashkeelVisible}
          onPress={reader.toggleTashkeel}
        >
          <Text variant="arabic" direction="rtl" isCentered maxFontSizeMultiplier={1}>
            {isTashkeelVisible ? 'بَ' : 'ب'}
          </Text>
        </ToggleButton>
      )}
      {(glossary.length > 0 || sentences.some(({ words }) => words)) && (
        <ToggleButton
          testID="word-mode-toggle"
          label={t('listening.wordMode')}
          isOn={isWordMode}
          onPress={reader.toggleWordMode}
        >
          <Icon icon={IconHandClick} />
        </ToggleButton>
      )}
    </View>
  );
}

/** The illustration, the title and the display options of a text. */
export const TextHeader = memo(function TextHeader() {
  const { t } = useTranslation();
  const { picture, image, title = t('listening.title') } = useReader().step.payload;
  const titleDirection = detectTextDirection(title, 'rtl');
  const isTextVisible = useReaderState((state) => state.isTextVisible);
  const formatText = useTextFormatter();
  return (
    <View className="gap-2 p-2">
      <ContentPicture picture={picture} image={image} maxHeightRatio={0.13} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="grow basis-[7.5rem] items-start">
          <Text
            role="heading"
            variant={titleDirection === 'rtl' ? 'arabic' : 'title'}
            direction={titleDirection}
            color="accent-text"
            className="max-w-full"
          >
            {formatText(title)}
          </Text>
        </View>
        {isTextVisible && <TextOptions />}
      </View>
    </View>
  );
});

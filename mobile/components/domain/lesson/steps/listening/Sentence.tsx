import { toArabicIndicDigits, type LayoutSentence, type LayoutWord, type TextDirection } from '@sunbula/core';
import IconMessageCircleFilled from '@tabler/icons-react-native/IconMessageCircleFilled';
import clsx from 'clsx';
import { memo, useCallback, useState, type RefCallback } from 'react';
import { Platform } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader, useReaderState, useTextFormatter } from '@/lib/listening/hooks';
import { ContentText } from '../../content/ContentText';
import { TranslationButton } from './TranslationButton';
import { Word } from './Word';

/** The start padding lies under the sentence number, so a tap on the number plays the sentence. */
const WORD_ROW_CLASSES = 'min-h-touch flex-1 flex-row flex-wrap content-center items-center py-1 ps-7';

/** Hints cite sentences by this number. */
function formatSentenceNumber(index: number, direction: TextDirection): string {
  return direction === 'rtl' ? toArabicIndicDigits(String(index + 1)) : String(index + 1);
}

interface SentenceWordsProps {
  sentence: LayoutSentence;
  index: number;
  testID?: string;
  revealView: RefCallback<View>;
}

/** The only component that renders when the spoken word changes; `Word` is memoized. */
function SentenceWords({ sentence, index, testID, revealView }: SentenceWordsProps) {
  const { t } = useTranslation();
  const reader = useReader();
  const formatText = useTextFormatter();
  const isWordMode = useReaderState((state) => state.isWordMode);
  const spokenIndex = useReaderState((state) =>
    state.sentenceIndex === index ? state.wordIndex : undefined,
  );
  const isCurrent = spokenIndex !== undefined;
  const language = sentence.direction === 'rtl' ? 'ar' : 'en';

  function renderWord(word: LayoutWord) {
    const isSpoken = word.wordIndex === spokenIndex;
    const label = isWordMode && word.entry ? t('listening.glossaryWord', { word: word.text }) : word.text;
    return (
      <Word
        key={word.wordIndex}
        ref={isSpoken ? revealView : undefined}
        word={word}
        text={formatText(word.text)}
        isSpoken={isSpoken}
        buttonLabel={isWordMode ? label : undefined}
      />
    );
  }

  const rowProps = {
    testID,
    className: WORD_ROW_CLASSES,
    ref: spokenIndex === -1 ? revealView : undefined,
    ...(Platform.OS === 'web'
      ? { 'aria-current': isCurrent || undefined, lang: language }
      : { 'aria-selected': isCurrent, accessibilityLanguage: language }),
    children: sentence.runs.map(({ direction, words }, runIndex) =>
      direction === sentence.direction ? (
        words.map(renderWord)
      ) : (
        <DirectionView key={runIndex} direction={direction} className="max-w-full flex-row flex-wrap">
          {words.map(renderWord)}
        </DirectionView>
      ),
    ),
  };
  if (isWordMode) return <View {...rowProps} />;
  return (
    <Touchable
      {...rowProps}
      aria-label={`${formatSentenceNumber(index, sentence.direction)}. ${formatText(sentence.text)}`}
      onPress={() => reader.playFromSentence(index)}
    />
  );
}

/** A sentence on its band, with its speaker above it and its translation, on request, below. */
export const Sentence = memo(function Sentence({
  isNewSpeaker,
  ...props
}: SentenceWordsProps & { isNewSpeaker: boolean }) {
  const { index, sentence } = props;
  const { speaker, translation, direction } = sentence;
  const formatText = useTextFormatter();
  const isCurrent = useReaderState((state) => state.sentenceIndex === index);
  const [isTranslated, setIsTranslated] = useState(false);
  const toggleTranslation = useCallback(() => setIsTranslated((value) => !value), []);

  return (
    <DirectionView
      direction={direction}
      collapsable={false}
      className={clsx('rounded-md', isCurrent && 'bg-gold-background')}
    >
      {speaker && isNewSpeaker ? (
        <View testID="sentence-speaker" className="-mb-2 flex-row items-center gap-2 px-1.5 pt-1">
          <Icon icon={IconMessageCircleFilled} color="accent-text" size={18} isDirectional />
          <Text variant={direction === 'rtl' ? 'arabic' : 'label'} color="accent-text" className="shrink">
            {formatText(speaker)}
          </Text>
        </View>
      ) : null}
      <View className="flex-row items-start">
        <View aria-hidden className="pointer-events-none absolute start-0 h-touch min-w-7 justify-center">
          <Text color={isCurrent ? 'gold-text' : 'muted'} isCentered maxFontSizeMultiplier={1.3}>
            {formatSentenceNumber(index, direction)}
          </Text>
        </View>
        <SentenceWords {...props} />
        {translation ? (
          <TranslationButton
            sentenceIndex={index}
            translation={translation}
            isExpanded={isTranslated}
            onPress={toggleTranslation}
          />
        ) : null}
      </View>
      {translation && isTranslated ? (
        <ContentText testID={`translation-${index}`} text={translation} color="muted" className="px-2" />
      ) : null}
    </DirectionView>
  );
});

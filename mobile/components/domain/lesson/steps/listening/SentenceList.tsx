import { createTextLayout } from '@sunbula/core';
import { useDeferredValue, useMemo, type RefCallback } from 'react';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useReader } from '@/lib/listening/hooks';
import { ContentText } from '../../content/ContentText';
import { Sentence } from './Sentence';
import { DottedUnderline } from './Word';

/** More than one screen. The remaining sentences render in the background, after the first paint. */
const INITIAL_SENTENCE_COUNT = 16;

export function SentenceList({ isActive, revealView }: { isActive: boolean; revealView: RefCallback<View> }) {
  const reader = useReader();
  const direction = useDirection();
  const { sentences, unmatchedEntries } = useMemo(
    () => createTextLayout(reader.step.payload, direction),
    [reader, direction],
  );
  const renderedCount = useDeferredValue(
    sentences.length,
    Math.min(sentences.length, INITIAL_SENTENCE_COUNT),
  );

  return (
    <>
      {sentences.slice(0, renderedCount).map((sentence, index) => (
        <Sentence
          key={index}
          testID={isActive ? `listening-sentence-${index}` : undefined}
          sentence={sentence}
          index={index}
          isNewSpeaker={sentence.speaker !== sentences[index - 1]?.speaker}
          revealView={revealView}
        />
      ))}
      {unmatchedEntries.length > 0 && (
        <View className="m-2 flex-row flex-wrap gap-x-4 border-t border-border pt-2">
          {unmatchedEntries.map((entry, index) => (
            <Touchable
              key={index}
              className="min-h-touch min-w-touch max-w-full justify-end"
              onPress={() => reader.openEntry(entry)}
            >
              <ContentText text={entry.word} isCentered />
              <DottedUnderline />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

import type { QuestionItem } from '@sunbula/core';
import { useCallback } from 'react';
import { Grid } from '@/components/ui/Grid';
import { areShortNumbers, getMaxTextLength, shuffleBySeed, useShuffledItems } from '../item-layout';
import { ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';

function getColumnCount(options: readonly QuestionItem[], maxTextLength: number): number {
  const hasAudio = options.some(({ audio }) => audio);
  if (maxTextLength > (hasAudio ? 4 : 9)) return 1;
  const isCompact = maxTextLength <= 3 && !hasAudio && !options.some(({ image }) => image);
  if (options.length !== 3) return 2;
  if (isCompact) return 3;
  return maxTextLength > 0 ? 1 : 2;
}

function MultipleChoiceInput({
  question,
  seed,
  draft,
  verdict,
  onSubmit,
}: QuestionInputProps<'multipleChoice'>) {
  const options = useShuffledItems(question.options, seed);
  const submitOption = useCallback((optionId: string) => onSubmit({ optionId }), [onSubmit]);
  const maxTextLength = getMaxTextLength(options);
  const columnCount = getColumnCount(options, maxTextLength);
  const isLarge = maxTextLength <= (columnCount === 1 ? 9 : 6) || areShortNumbers(options, columnCount);
  return (
    <Grid columnCount={columnCount}>
      {options.map((option, index) => (
        <ItemCard
          key={option.id}
          item={option}
          position={index + 1}
          status={option.id === draft.optionId ? verdict : undefined}
          isLarge={isLarge}
          layout={columnCount === 1 ? 'wide' : 'regular'}
          onPress={submitOption}
          className={columnCount > 1 ? 'min-h-19 grow' : 'grow'}
        />
      ))}
    </Grid>
  );
}

export const multipleChoiceView: QuestionView<'multipleChoice'> = {
  Input: MultipleChoiceInput,
  hasCheckButton: false,
  createDraft: () => ({ optionId: '' }),
  listNumberedItems: ({ options }, seed) => [shuffleBySeed(options, seed)],
  listAnswerRows: ({ options, correctOptionId }) => [selectItems(options, [correctOptionId])],
};

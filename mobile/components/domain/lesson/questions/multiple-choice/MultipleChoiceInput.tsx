import type { QuestionItem } from '@sunbula/core';
import { useCallback } from 'react';
import { Grid } from '@/components/ui/Grid';
import { getMaxTextLength, useShuffledItems } from '../item-layout';
import { ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';

function getColumnCount(options: readonly QuestionItem[], maxTextLength: number): number {
  const hasAudio = options.some(({ audio }) => audio);
  if (maxTextLength > (hasAudio ? 4 : 9)) return 1;
  const isCompact = maxTextLength <= 3 && !hasAudio && !options.some(({ image }) => image);
  return isCompact && options.length === 3 ? 3 : 2;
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
  return (
    <Grid columnCount={columnCount}>
      {options.map((option, index) => (
        <ItemCard
          key={option.id}
          item={option}
          position={index + 1}
          status={option.id === draft.optionId ? verdict : undefined}
          isLarge={maxTextLength <= 6}
          onPress={submitOption}
          className={columnCount > 1 ? 'min-h-22 grow' : 'grow'}
        />
      ))}
    </Grid>
  );
}

export const multipleChoiceView: QuestionView<'multipleChoice'> = {
  Input: MultipleChoiceInput,
  hasCheckButton: false,
  createDraft: () => ({ optionId: '' }),
  listAnswerRows: ({ options, correctOptionId }) => [selectItems(options, [correctOptionId])],
};

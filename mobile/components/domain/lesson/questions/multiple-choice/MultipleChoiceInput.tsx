import { useCallback } from 'react';
import { Grid } from '@/components/ui/Grid';
import { getMaxTextLength, useShuffledItems } from '../item-layout';
import { ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';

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
  const hasTwoColumns = maxTextLength <= (options.some(({ audio }) => audio) ? 4 : 9);
  return (
    <Grid columnCount={hasTwoColumns ? 2 : 1}>
      {options.map((option, index) => (
        <ItemCard
          key={option.id}
          item={option}
          position={index + 1}
          status={option.id === draft.optionId ? verdict : undefined}
          isLarge={maxTextLength <= 6}
          onPress={submitOption}
          className={hasTwoColumns ? 'min-h-22 grow' : 'grow'}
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

import { memo, useCallback } from 'react';
import { AnswerCards } from '../AnswerCards';
import { shuffleBySeed } from '../item-layout';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';
import { OptionGrid } from './OptionGrid';

function MultipleChoiceInput({
  question,
  seed,
  draft,
  verdict,
  onPrepare,
  onSubmit,
}: QuestionInputProps<'multipleChoice'>) {
  const prepareOption = useCallback((optionId: string) => onPrepare({ optionId }), [onPrepare]);
  const submitOption = useCallback((optionId: string) => onSubmit({ optionId }), [onSubmit]);
  return (
    <OptionGrid
      options={question.options}
      seed={seed}
      statuses={{ [draft.optionId]: verdict }}
      onPressIn={prepareOption}
      onPress={submitOption}
    />
  );
}

export const multipleChoiceView: QuestionView<'multipleChoice'> = {
  Input: memo(MultipleChoiceInput),
  hasCheckButton: false,
  createDraft: () => ({ optionId: '' }),
  Answer: ({ question: { options }, answer, seed, incorrectItemIds }) => (
    <AnswerCards
      rows={[selectItems(options, [answer.optionId])]}
      numberedLists={[shuffleBySeed(options, seed)]}
      incorrectItemIds={incorrectItemIds}
    />
  ),
};

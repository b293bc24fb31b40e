import type { QuestionItem } from '@sunbula/core';
import { memo, useCallback, useMemo } from 'react';
import { Grid, type ColumnCount } from '@/components/ui/Grid';
import {
  areShortNumbers,
  getMaxTextLength,
  shuffleBySeed,
  usePictureScale,
  useShuffledItems,
} from '../item-layout';
import { ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';

function getColumnCount(options: readonly QuestionItem[], maxTextLength: number): ColumnCount {
  const hasAudio = options.some(({ audio }) => audio);
  if (maxTextLength > (hasAudio ? 4 : 9)) return 1;
  const isCompact = maxTextLength <= 3 && !hasAudio && !options.some(({ image }) => image);
  if (options.length !== 3) return 2;
  if (isCompact) return 3;
  return maxTextLength > 0 ? 1 : 2;
}

function computeLayout(options: readonly QuestionItem[]) {
  const maxTextLength = getMaxTextLength(options);
  const columnCount = getColumnCount(options, maxTextLength);
  const isLarge = maxTextLength <= (columnCount === 1 ? 9 : 6) || areShortNumbers(options, columnCount);
  return { columnCount, isLarge };
}

function MultipleChoiceInput({
  question,
  seed,
  draft,
  verdict,
  onPrepare,
  onSubmit,
}: QuestionInputProps<'multipleChoice'>) {
  const options = useShuffledItems(question.options, seed);
  const prepareOption = useCallback((optionId: string) => onPrepare({ optionId }), [onPrepare]);
  const submitOption = useCallback((optionId: string) => onSubmit({ optionId }), [onSubmit]);
  const { columnCount, isLarge } = useMemo(() => computeLayout(options), [options]);
  const pictureScale = usePictureScale();
  return (
    <Grid columnCount={columnCount} className="justify-center">
      {options.map((option, index) => (
        <ItemCard
          key={option.id}
          item={option}
          position={index + 1}
          status={option.id === draft.optionId ? verdict : undefined}
          isLarge={isLarge}
          pictureScale={pictureScale}
          layout={columnCount === 1 ? 'wide' : 'regular'}
          onPressIn={prepareOption}
          onPress={submitOption}
          className={columnCount > 1 ? 'min-h-19 grow tablet:min-h-32' : 'grow tablet:min-h-22'}
        />
      ))}
    </Grid>
  );
}

export const multipleChoiceView: QuestionView<'multipleChoice'> = {
  Input: memo(MultipleChoiceInput),
  hasCheckButton: false,
  createDraft: () => ({ optionId: '' }),
  listNumberedItems: ({ options }, seed) => [shuffleBySeed(options, seed)],
  listAnswerRows: ({ options, correctOptionId }) => [selectItems(options, [correctOptionId])],
};

import type { QuestionItem, StepOf } from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { useItemsDirection } from './item-layout';
import { ItemCard } from './ItemCard';
import { getQuestionView } from './registry';

function AnswerRow({ items, positions }: { items: QuestionItem[]; positions: Map<QuestionItem, number> }) {
  return (
    <DirectionView direction={useItemsDirection(items)} className="flex-row flex-wrap justify-center gap-2">
      {items.map((item, index) => (
        // Without this column, Yoga widens each card to a whole line, because the card's body grows.
        <View key={index} className="max-w-full">
          <ItemCard
            item={item}
            position={positions.get(item) ?? index + 1}
            className={item.image && items.length < 3 ? 'min-w-32 grow' : 'grow'}
          />
        </View>
      ))}
    </DirectionView>
  );
}

export function ExpectedAnswer({ step }: { step: StepOf<'question'> }) {
  const { t } = useTranslation();
  const seed = useLessonSession().getShuffleSeed(step);
  const view = getQuestionView(step.payload.type);
  const positions = new Map(
    view
      .listNumberedItems?.(step.payload, seed)
      .flatMap((items) => items.map((item, index) => [item, index + 1] as const)),
  );
  return (
    <View testID="expected-answer" className="gap-2">
      <Text variant="label" color="success-text" isCentered>
        {t('player.correctAnswer')}
      </Text>
      {view.listAnswerRows(step.payload).map((items, index) => (
        <AnswerRow key={index} items={items} positions={positions} />
      ))}
    </View>
  );
}

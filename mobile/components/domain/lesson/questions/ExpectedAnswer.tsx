import type { Question, QuestionItem } from '@sunbula/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { useItemsDirection } from './item-layout';
import { ItemCard } from './ItemCard';
import { getQuestionView } from './registry';

function AnswerRow({ items }: { items: QuestionItem[] }) {
  return (
    <DirectionView direction={useItemsDirection(items)} className="flex-row flex-wrap justify-center gap-2">
      {items.map((item, index) => (
        // Without this column, Yoga widens each card to a whole line, because the card's body grows.
        <View key={index} className="max-w-full">
          <ItemCard
            item={item}
            position={index + 1}
            className={item.image && items.length < 3 ? 'min-w-32 grow' : 'grow'}
          />
        </View>
      ))}
    </DirectionView>
  );
}

export function ExpectedAnswer({ question }: { question: Question }) {
  const { t } = useTranslation();
  return (
    <View testID="expected-answer" className="gap-2">
      <Text variant="label" color="success-text" isCentered>
        {t('player.correctAnswer')}
      </Text>
      {getQuestionView(question.type)
        .listAnswerRows(question)
        .map((items, index) => (
          <AnswerRow key={index} items={items} />
        ))}
    </View>
  );
}

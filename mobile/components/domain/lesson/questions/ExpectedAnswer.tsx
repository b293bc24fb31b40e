import { getExpectedAnswer, type StepOf } from '@sunbula/core';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { AnswerView } from './AnswerView';

export function ExpectedAnswer({ step }: { step: StepOf<'question'> }) {
  const { t } = useTranslation();
  const seed = useLessonSession().getShuffleSeed(step);
  return (
    <View testID="expected-answer" className="gap-2">
      <Text variant="label" color="success-text" isCentered>
        {t('player.correctAnswer')}
      </Text>
      <AnswerView question={step.payload} answer={getExpectedAnswer(step.payload)} seed={seed} />
    </View>
  );
}

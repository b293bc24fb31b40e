import type { Attempt } from '@sunbula/core';
import { TextbookNotationContext } from '@/components/domain/lesson/content/content-context';
import { MissedAnswerCard } from '@/components/domain/parent/attempt/MissedAnswerCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatAttemptTime, formatPercent, getAttemptTitle, useCourseName } from '@/lib/dashboard/labels';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { ParentScreenProps } from '@/lib/navigation/routes';
import { useAttemptDetail } from '@/lib/queries/dashboard';
import { useSubject } from '@/lib/queries/subjects';

function AttemptScore({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const { status, score, correct, total } = attempt;
  return (
    <Card testID="attempt-score" accessible className="flex-row flex-wrap items-center gap-3">
      {status === 'completed' && (
        <ProgressRing value={score} size={76}>
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {formatPercent(score, t)}
          </Text>
        </ProgressRing>
      )}
      <View className="shrink grow basis-[10rem]">
        <Text variant="label">
          {status === 'completed' ? t('dashboard.firstTries', { correct, total }) : t('dashboard.inProgress')}
        </Text>
        <Text variant="caption" color="muted">
          {formatAttemptTime(attempt, t)}
        </Text>
      </View>
    </Card>
  );
}

export function AttemptScreen({ navigation, route: { params } }: ParentScreenProps<'Attempt'>) {
  const { t } = useTranslation();
  const detailQuery = useAttemptDetail(params.attempt);
  const attempt = detailQuery.data ?? params.attempt;
  const color = useSubject(params.child.grade, attempt.subjectId)?.colour;
  const courseName = useCourseName(params.child, attempt);
  const header = (
    <ScreenHeader
      title={getAttemptTitle(attempt, t)}
      subtitle={courseName}
      color={color}
      onBack={navigation.goBack}
    />
  );
  return (
    <AccentScope color={color}>
      <Screen testID="attempt-detail" header={header}>
        <AttemptScore attempt={attempt} />
        <QueryState query={detailQuery}>
          {({ missedQuestions }) =>
            missedQuestions.length === 0 ? (
              <EmptyState
                testID="no-missed-questions"
                illustration="star"
                message={t('dashboard.noMissed')}
              />
            ) : (
              <TextbookNotationContext value={attempt.subjectId === 'mathematics'}>
                <Text role="heading" variant="label">
                  {t('dashboard.missed')}
                </Text>
                {missedQuestions.map((missed) => (
                  <MissedAnswerCard key={missed.step.id} attempt={attempt} missed={missed} />
                ))}
              </TextbookNotationContext>
            )
          }
        </QueryState>
      </Screen>
    </AccentScope>
  );
}

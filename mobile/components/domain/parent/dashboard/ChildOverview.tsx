import type { Attempt, Child } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useOpenPupilArea } from '@/lib/dashboard/use-open-pupil-area';
import { formatDateTime } from '@/lib/dates';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDashboardSummary } from '@/lib/queries/dashboard';
import { useSubjects } from '@/lib/queries/subjects';
import { useGameResults, useProgressRefresh, useSyncStatus } from '@/lib/sync/hooks';
import { ExpandableList } from './ExpandableList';
import { GameFloorsCard } from './GameFloorsCard';
import { RecommendationCard } from './RecommendationCard';
import { SkillsCard } from './SkillsCard';
import { StuckLessonCard } from './StuckLessonCard';
import { SubjectCard } from './SubjectCard';
import { WeekCard } from './WeekCard';

const INITIAL_RECOMMENDATION_COUNT = 3;

function NoActivity({ child }: { child: Child }) {
  const { t } = useTranslation();
  const openPupilArea = useOpenPupilArea(child.id);
  return (
    <EmptyState
      testID="dashboard-empty"
      illustration="seedling"
      title={t('dashboard.emptyTitle')}
      message={t('dashboard.emptyMessage', { name: child.firstName })}
    >
      <Button
        testID="open-lessons"
        icon={IconBook}
        label={t('dashboard.startLesson')}
        onPress={() => openPupilArea()}
      />
    </EmptyState>
  );
}

function SubjectCards({ child, tests = [] }: { child: Child; tests?: Attempt[] }) {
  const { t } = useTranslation();
  const subjects = useSubjects(child.grade).data;
  useProgressRefresh(child.id);
  if (!subjects) return null;
  return (
    <>
      <Text role="heading" variant="label">
        {t('dashboard.subjects')}
      </Text>
      {subjects.map((subject) => (
        <SubjectCard
          key={subject.id}
          child={child}
          subject={subject}
          tests={tests.filter(({ subjectId }) => subjectId === subject.id)}
        />
      ))}
    </>
  );
}

/** What needs the parent first, then skills, the week and the subjects, dated when they could not be refreshed. */
export function ChildOverview({ child, hasAttempts }: { child: Child; hasAttempts: boolean }) {
  const { t } = useTranslation();
  const summaryQuery = useDashboardSummary(child.id);
  const gameResults = useGameResults(child.id).data ?? [];
  const { isOnline } = useSyncStatus();
  return (
    <>
      <QueryState query={summaryQuery}>
        {({ recommendations, ...dashboard }) => (
          <>
            {(!isOnline || summaryQuery.isError) && (
              <Notice
                testID="dashboard-last-updated"
                tone="gold"
                message={t('dashboard.lastUpdated', {
                  date: formatDateTime(new Date(summaryQuery.dataUpdatedAt), t),
                })}
              />
            )}
            <ExpandableList initialCount={INITIAL_RECOMMENDATION_COUNT}>
              {recommendations.map((recommendation) => (
                <RecommendationCard key={recommendation.id} child={child} recommendation={recommendation} />
              ))}
            </ExpandableList>
            {dashboard.stuckLessons.map((lesson) => (
              <StuckLessonCard key={lesson.lessonId} child={child} lesson={lesson} />
            ))}
            {hasAttempts || dashboard.strengths.length + dashboard.needs.length + gameResults.length > 0 ? (
              <>
                <SkillsCard child={child} dashboard={dashboard} />
                <WeekCard child={child} dashboard={dashboard} gameResults={gameResults} />
                {gameResults.length > 0 && <GameFloorsCard results={gameResults} />}
              </>
            ) : (
              <NoActivity child={child} />
            )}
          </>
        )}
      </QueryState>
      <SubjectCards child={child} tests={summaryQuery.data?.tests} />
    </>
  );
}

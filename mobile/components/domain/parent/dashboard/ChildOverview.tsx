import { useNavigation } from '@react-navigation/native';
import type { Child } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import type { FamilyNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { formatDateTime } from '@/lib/dates';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDashboardSummary } from '@/lib/queries/dashboard';
import { useSession } from '@/lib/store/session';
import { useSyncStatus } from '@/lib/sync/hooks';
import { RecommendationCard } from './RecommendationCard';
import { SkillsCard } from './SkillsCard';
import { WeeklyChart } from './WeeklyChart';

function NoActivity({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const selectChild = useSession((session) => session.selectChild);

  function openHome() {
    selectChild(child.id);
    // Replacing the route unmounts the parent area, which locks it.
    navigation.replace('Pupil');
  }

  return (
    <EmptyState
      testID="dashboard-empty"
      illustration="seedling"
      title={t('dashboard.emptyTitle')}
      message={t('dashboard.emptyMessage', { name: child.firstName })}
    >
      <Button testID="open-lessons" icon={IconBook} label={t('dashboard.startLesson')} onPress={openHome} />
    </EmptyState>
  );
}

/** Recommendations, skills and the weekly chart, with their date when they could not be refreshed. */
export function ChildOverview({ child, hasAttempts }: { child: Child; hasAttempts: boolean }) {
  const { t } = useTranslation();
  const summaryQuery = useDashboardSummary(child.id);
  const { isOnline } = useSyncStatus();
  return (
    <QueryState query={summaryQuery}>
      {({ recommendations, strengths, needs, week }) => (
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
          {recommendations.map((recommendation) => (
            <RecommendationCard key={recommendation.id} recommendation={recommendation} />
          ))}
          {hasAttempts || strengths.length + needs.length > 0 ? (
            <>
              <SkillsCard strengths={strengths} needs={needs} />
              <WeeklyChart week={week} />
            </>
          ) : (
            <NoActivity child={child} />
          )}
        </>
      )}
    </QueryState>
  );
}

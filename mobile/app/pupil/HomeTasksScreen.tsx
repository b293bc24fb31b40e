import type { HomeTaskEntry } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { useEffect } from 'react';
import { HomeTaskCard } from '@/components/domain/home-tasks/HomeTaskCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { QueryState } from '@/components/ui/QueryState';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useHomeTasks } from '@/lib/sync/hooks';
import type { PupilTabScreenProps } from '../../lib/navigation/routes';

/** Confirmed tasks go last. A task keeps its position when the pupil marks it done. */
function sortEntries(entries: HomeTaskEntry[]): HomeTaskEntry[] {
  return [...entries].sort(
    (left, right) => Number(left.state === 'confirmed') - Number(right.state === 'confirmed'),
  );
}

export function HomeTasksScreen({ navigation }: PupilTabScreenProps<'HomeTasks'>) {
  const { t } = useTranslation();
  const tasksQuery = useHomeTasks(useActiveChild().id);
  const { refetch } = tasksQuery;
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  useEffect(() => navigation.addListener('blur', pauseAudio), [navigation]);

  return (
    <Screen
      testID="home-tasks-screen"
      hasTabBar
      header={
        <ScreenHeader
          title={t('homeTasks.title')}
          subtitle={t('homeTasks.subtitle')}
          trailing={<IllustrationBadge name="house" size={68} />}
        />
      }
    >
      <QueryState query={tasksQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              testID="home-tasks-empty"
              illustration="house"
              title={t('homeTasks.emptyTitle')}
              message={t('homeTasks.emptyMessage')}
            >
              <Button
                icon={IconBook}
                label={t('homeTasks.openLessons')}
                onPress={() => navigation.navigate('Home')}
              />
            </EmptyState>
          ) : (
            sortEntries(entries).map((entry) => <HomeTaskCard key={entry.stepId} entry={entry} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

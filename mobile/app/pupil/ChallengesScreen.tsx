import { useIsFocused } from '@react-navigation/native';
import { ChallengeList } from '@/components/domain/challenges/ChallengeList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSyncStatus } from '@/lib/sync/hooks';
import type { PupilTabScreenProps } from '../../lib/navigation/routes';

export function ChallengesScreen({ navigation }: PupilTabScreenProps<'Challenges'>) {
  const { t } = useTranslation();
  const { nickname, nicknameAlias, avatarId } = useActiveChild();
  const { isOnline } = useSyncStatus();
  // The list holds a socket and timers, so it is mounted only while the tab shows.
  const isFocused = useIsFocused();
  return (
    <Screen
      testID="challenges-screen"
      hasTabBar
      header={
        <ScreenHeader
          title={t('challenges.title')}
          subtitle={nicknameAlias ?? nickname}
          trailing={<Avatar avatarId={avatarId} size={68} />}
        />
      }
    >
      {isOnline && isFocused && <ChallengeList onOpenLessons={() => navigation.navigate('Home')} />}
      {!isOnline && (
        <EmptyState
          testID="challenges-offline"
          illustration="antenna"
          title={t('common.needsInternet')}
          message={t('challenges.offline')}
        />
      )}
    </Screen>
  );
}

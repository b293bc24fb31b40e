import { useNavigation } from '@react-navigation/native';
import { GamesCard } from '@/components/domain/games/GamesCard';
import { ContinueCard } from '@/components/domain/home/ContinueCard';
import { PointsBadge } from '@/components/domain/home/PointsBadge';
import { SubjectTile } from '@/components/domain/home/SubjectTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { QueryState } from '@/components/ui/QueryState';
import { Touchable } from '@/components/ui/Touchable';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useScreenProgress } from '@/lib/hooks/use-screen-progress';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSubjects } from '@/lib/queries/subjects';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import type { FamilyNavigation } from '../navigation/routes';

export function HomeScreen() {
  const { t } = useTranslation();
  const widthClass = useWidthClass();
  const navigation = useNavigation<FamilyNavigation>();
  const child = useActiveChild();
  const subjectsQuery = useSubjects(child.grade);
  const progress = useScreenProgress(child.id).data;

  const header = (
    <ScreenHeader
      title={t('home.greeting', { name: child.firstName })}
      subtitle={t('common.grade', { context: String(child.grade) })}
      leading={
        <Touchable
          testID="switch-profile"
          aria-label={t('home.switchProfile')}
          onPress={() => navigation.popTo('ProfilePicker')}
          className="rounded-full"
        >
          <Avatar avatarId={child.avatarId} size={widthClass === 'compact' ? 56 : 68} />
        </Touchable>
      }
      trailing={<PointsBadge points={progress?.points ?? child.points} />}
    />
  );

  return (
    <Screen header={header} hasTabBar>
      {progress ? (
        <ContinueCard
          grade={child.grade}
          progress={progress}
          onPress={(lessonId) => navigation.navigate('Lesson', { lessonId })}
        />
      ) : null}
      {child.grade === 1 && <GamesCard onPress={() => navigation.navigate('Games')} />}
      <QueryState query={subjectsQuery}>
        {(subjects) =>
          subjects.length === 0 ? (
            <EmptyState illustration="seedling" message={t('home.noSubjects')} />
          ) : (
            <Grid columnCount={widthClass === 'narrow' ? 1 : 2}>
              {subjects.map((subject) => (
                <SubjectTile
                  key={subject.id}
                  subject={subject}
                  onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
                />
              ))}
            </Grid>
          )
        }
      </QueryState>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@sunbula/core';
import { FieldStrip } from '@/components/domain/field/FieldStrip';
import { GamesCard } from '@/components/domain/games/GamesCard';
import { ContinueCard } from '@/components/domain/home/ContinueCard';
import { PointsBadge } from '@/components/domain/home/PointsBadge';
import { SubjectTile } from '@/components/domain/home/SubjectTile';
import { TodayCard } from '@/components/domain/today/TodayCard';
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
import { useGradeLessons } from '@/lib/queries/lessons';
import { useProgress } from '@/lib/sync/hooks';
import { useSubjects } from '@/lib/queries/subjects';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import type { FamilyNavigation } from '../../lib/navigation/routes';

export function HomeScreen() {
  const { t } = useTranslation();
  const widthClass = useWidthClass();
  const navigation = useNavigation<FamilyNavigation>();
  const child = useActiveChild();
  const subjectsQuery = useSubjects(child.grade);
  const progress = useScreenProgress(child.id).data;
  const isProgressKnown = useProgress(child.id, () => true);
  const lessons = useGradeLessons(subjectsQuery.data ?? [], child.grade);
  const passedIds = new Set(progress.passedLessonIds);
  const openActivity = (activity: Activity) => navigation.navigate('Lesson', activity);

  function countLessons(subjectId: string) {
    const subjectLessons = lessons?.filter((lesson) => lesson.subjectId === subjectId) ?? [];
    return {
      lessonCount: subjectLessons.length,
      passedCount: subjectLessons.filter(({ id }) => passedIds.has(id)).length,
    };
  }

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
      trailing={<PointsBadge points={isProgressKnown ? progress.points : child.points} />}
    >
      <FieldStrip earCount={progress.masteredSkillIds.length} onPress={() => navigation.navigate('Field')} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} hasTabBar>
      <ContinueCard grade={child.grade} progress={progress} onPress={openActivity} />
      {isProgressKnown && subjectsQuery.data && lessons && (
        <TodayCard
          subjects={subjectsQuery.data}
          lessons={lessons}
          progress={progress}
          onOpen={openActivity}
        />
      )}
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
                  {...countLessons(subject.id)}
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

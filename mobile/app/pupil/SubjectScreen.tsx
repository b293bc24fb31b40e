import { LessonList } from '@/components/domain/subject/LessonList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { QueryState } from '@/components/ui/QueryState';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useScreenProgress } from '@/lib/hooks/use-screen-progress';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessons } from '@/lib/queries/lessons';
import { useSubjects } from '@/lib/queries/subjects';
import type { FamilyScreenProps } from '../navigation/routes';

export function SubjectScreen({ navigation, route }: FamilyScreenProps<'Subject'>) {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const child = useActiveChild();
  const subject = useSubjects(child.grade).data?.find(({ id }) => id === subjectId);
  const lessonsQuery = useLessons(subjectId, child.grade);
  const progressQuery = useScreenProgress(child.id);

  const header = (
    <ScreenHeader
      title={useSubjectName(subject)}
      subtitle={t('common.grade', { context: String(child.grade) })}
      color={subject?.colour}
      onBack={navigation.goBack}
      trailing={<IllustrationBadge name={getSubjectIllustration(subjectId)} size={68} />}
    />
  );

  return (
    <AccentScope color={subject?.colour}>
      <Screen header={header}>
        <QueryState query={lessonsQuery}>
          {(lessons) => (
            <QueryState query={progressQuery}>
              {(progress) => <LessonList subjectId={subjectId} lessons={lessons} progress={progress} />}
            </QueryState>
          )}
        </QueryState>
      </Screen>
    </AccentScope>
  );
}

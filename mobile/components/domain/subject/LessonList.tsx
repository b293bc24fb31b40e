import { computeLessonStates, type ChildLesson, type Lesson, type ProgressSnapshot } from '@sunbula/core';
import { Fragment, memo, useDeferredValue } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLesson } from '@/lib/queries/lessons';
import { UnitDownloadButton } from '../downloads/UnitDownloadButton';
import { LessonRow } from './LessonRow';

/** More than a phone shows at once. The other rows render after the first paint. */
const INITIAL_LESSON_COUNT = 8;

interface Unit extends Pick<Lesson, 'semester' | 'unit' | 'unitTitle'> {
  lessons: ChildLesson[];
}

function groupByUnit(lessons: ChildLesson[]): Unit[] {
  const units: Unit[] = [];
  for (const lesson of lessons) {
    const { semester, unit, unitTitle } = lesson;
    const lastUnit = units.at(-1);
    if (lastUnit?.semester === semester && lastUnit.unit === unit) lastUnit.lessons.push(lesson);
    else units.push({ semester, unit, unitTitle, lessons: [lesson] });
  }
  return units;
}

function UnitHeader({
  semester,
  unit,
  unitTitle,
  lessons,
  hasSemesterLabel,
}: Unit & { hasSemesterLabel: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="mt-2 flex-row items-center gap-2">
      <View className="flex-1">
        {hasSemesterLabel && <Text color="muted">{t('home.semester', { context: String(semester) })}</Text>}
        <TitleText role="heading" variant="heading" text={unitTitle ?? t('home.unit', { value: unit })} />
      </View>
      <UnitDownloadButton lessons={lessons} />
    </View>
  );
}

interface LessonListProps {
  subjectId: string;
  lessons: Lesson[];
  progress: ProgressSnapshot;
}

/** A recommended lesson is loaded by id, because it can belong to an earlier grade. */
function RecommendedLessonRow({
  lessonId,
  subjectId,
  progress,
}: Omit<LessonListProps, 'lessons'> & { lessonId: string }) {
  const lesson = useLesson(lessonId).data;
  const [childLesson] = lesson?.subjectId === subjectId ? computeLessonStates([lesson], progress) : [];
  return childLesson ? <LessonRow lesson={childLesson} /> : null;
}

export const LessonList = memo(function LessonList({ subjectId, lessons, progress }: LessonListProps) {
  const { t } = useTranslation();
  const recommendedIds = [...new Set(progress.recommendations.map(({ lessonId }) => lessonId))];
  const lessonCount = useDeferredValue(Infinity, INITIAL_LESSON_COUNT);
  const units = groupByUnit(computeLessonStates(lessons.slice(0, lessonCount), progress));
  const listedUnits = units.filter((unit) => unit.lessons.some(({ isRecommended }) => !isRecommended));
  return (
    <>
      {recommendedIds.map((lessonId) => (
        <RecommendedLessonRow key={lessonId} lessonId={lessonId} subjectId={subjectId} progress={progress} />
      ))}
      {units.length === 0 && <EmptyState illustration="seedling" message={t('home.noLessons')} />}
      {listedUnits.map((unit, index) => (
        <Fragment key={`${unit.semester}-${unit.unit}`}>
          <UnitHeader {...unit} hasSemesterLabel={unit.semester !== listedUnits[index - 1]?.semester} />
          {unit.lessons.map(
            (lesson) => !lesson.isRecommended && <LessonRow key={lesson.id} lesson={lesson} />,
          )}
        </Fragment>
      ))}
    </>
  );
});

import {
  computeLessonStates,
  findClassPositionIndex,
  listUpcomingLessons,
  sortRecommendations,
  type ChildLesson,
  type Lesson,
  type ProgressSnapshot,
} from '@sunbula/core';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import { memo, useDeferredValue, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonsById } from '@/lib/queries/lessons';
import { findAnchorIndex, listSubjectItems, type ListItem } from '@/lib/subject/list-items';
import { useScrollAnchor } from '@/lib/subject/use-scroll-anchor';
import { LessonRow } from './LessonRow';
import { TestRow } from './TestRow';
import { UnitHeader } from './UnitHeader';

/** More than a phone shows at once. The other rows render after the first paint. */
const INITIAL_ITEM_COUNT = 8;

export interface LessonListProps {
  lessons: Lesson[];
  progress: ProgressSnapshot;
  onSelect(lesson: ChildLesson): void;
}

/** Recommended lessons are loaded by id, because they and their weak sources can be of an earlier grade. */
function useRecommendedLessons(
  subjectId: string,
  lessons: Lesson[],
  progress: ProgressSnapshot,
): ChildLesson[] {
  const lessonIds = sortRecommendations(progress).flatMap(({ lessonId, sourceLessonId }) =>
    lessons.some(({ id }) => id === sourceLessonId) ? lessonId : [lessonId, sourceLessonId],
  );
  return useLessonsById([...new Set(lessonIds)])
    .filter((lesson) => lesson.subjectId === subjectId)
    .flatMap((lesson) => computeLessonStates([lesson], progress));
}

/** The next lesson from the class position on, or the position itself once those are all passed. */
function findCurrentLesson(lessons: Lesson[], progress: ProgressSnapshot): Lesson | undefined {
  const nextLessonId = listUpcomingLessons(lessons, progress)[0]?.id;
  const nextIndex = lessons.findIndex(({ id }) => id === nextLessonId);
  return lessons[Math.max(nextIndex, findClassPositionIndex(lessons, progress))];
}

export const LessonList = memo(function LessonList({
  subjectId,
  lessons,
  progress,
  onSelect,
}: LessonListProps & { subjectId: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const recommendedLessons = useRecommendedLessons(subjectId, lessons, progress);
  const hasRecommendations = recommendedLessons.length > 0;
  const [currentLesson] = useState(() => findCurrentLesson(lessons, progress));
  const items = listSubjectItems(computeLessonStates(lessons, progress));
  const anchorIndex = findAnchorIndex(items, currentLesson?.id);
  const isComplete = useDeferredValue(true, false);
  const hasEarlierItems = isComplete && anchorIndex > 0;
  const { anchorRef, scrollViewProps, scrollToAnchor } = useScrollAnchor(
    hasEarlierItems && !hasRecommendations,
  );

  function renderLesson(lesson: ChildLesson) {
    const isClassPosition = progress.classPositions[subjectId] === lesson.id;
    return <LessonRow key={lesson.id} {...lesson} isClassPosition={isClassPosition} onSelect={onSelect} />;
  }

  function renderItem(item: ListItem) {
    if (item.type === 'lesson') return renderLesson(item.lesson);
    if (item.type === 'unit') return <UnitHeader key={item.key} item={item} />;
    const { completedAttempts } = progress;
    return <TestRow key={item.key} {...{ subjectId, item, lessons, completedAttempts }} />;
  }

  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      {(hasRecommendations || hasEarlierItems) && (
        <Column className="gap-3 pt-3">
          {recommendedLessons.map(renderLesson)}
          {hasRecommendations && anchorIndex > 0 && (
            <Button
              testID="go-to-current"
              variant="accent"
              icon={IconArrowDown}
              label={t('subject.currentLesson')}
              onPress={scrollToAnchor}
            />
          )}
          {hasEarlierItems && items.slice(0, anchorIndex).map(renderItem)}
        </Column>
      )}
      <View ref={anchorRef} collapsable={false} className="grow">
        <Column className="grow gap-3 pb-4 pt-3">
          {items.length === 0 && <EmptyState illustration="seedling" message={t('home.noLessons')} />}
          {items
            .slice(anchorIndex, isComplete ? undefined : anchorIndex + INITIAL_ITEM_COUNT)
            .map(renderItem)}
        </Column>
      </View>
    </ScrollView>
  );
});

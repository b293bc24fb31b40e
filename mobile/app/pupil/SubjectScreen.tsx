import { selectReviewLessons, type ChildLesson } from '@sunbula/core';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { LockedLessonSheet } from '@/components/domain/class-position/LockedLessonSheet';
import { GuideButton } from '@/components/domain/guide/GuideButton';
import { LessonList } from '@/components/domain/subject/LessonList';
import { ReviewButton } from '@/components/domain/subject/ReviewButton';
import { SearchField } from '@/components/domain/subject/SearchField';
import { SearchResults } from '@/components/domain/subject/SearchResults';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { ErrorState, Skeleton } from '@/components/ui/QueryState';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip, type Phrase } from '@/lib/audio/phrases';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useDateKey } from '@/lib/hooks/use-date-key';
import { useScreenProgress } from '@/lib/hooks/use-screen-progress';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import type { FamilyScreenProps } from '@/lib/navigation/routes';
import { useLessons } from '@/lib/queries/lessons';
import { useSubject } from '@/lib/queries/subjects';

const SPOKEN_SUBJECT_IDS = ['arabic', 'mathematics', 'english', 'islamic'] as const;

function listGuidePhrases(subjectId: string, hasReview: boolean): Phrase[] {
  const phrases: Phrase[] = [...SPOKEN_SUBJECT_IDS.filter((id) => id === subjectId), 'chooseLesson'];
  return hasReview ? [...phrases, 'reviewDue'] : phrases;
}

/** The header stays in place, because the list opens scrolled to the pupil's current unit. */
export function SubjectScreen({ navigation, route }: FamilyScreenProps<'Subject'>) {
  const { subjectId } = route.params;
  const playClips = usePlayClips();
  const child = useActiveChild();
  const subject = useSubject(child.grade, subjectId);
  const { data: lessons, error, refetch } = useLessons(subjectId, child.grade);
  const progress = useScreenProgress(child.id).data;
  const today = useDateKey();
  const hasReview = selectReviewLessons(lessons ?? [], progress, today).lessons.length > 0;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [lockedLesson, setLockedLesson] = useState<ChildLesson>();

  function openLesson(lessonId: string) {
    setLockedLesson(undefined);
    navigation.navigate('Lesson', { type: 'lesson', lessonId });
  }

  const selectLesson = useStableCallback((lesson: ChildLesson) => {
    Keyboard.dismiss();
    if (!lesson.isLocked) return openLesson(lesson.id);
    setLockedLesson(lesson);
    void playClips(getPhraseClip('locked'), getPhraseClip('classPosition'));
  });

  function renderLessons() {
    if (!lessons)
      return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}</Screen>;
    const props = { lessons, progress, onSelect: selectLesson };
    return deferredQuery ? (
      <SearchResults {...props} query={deferredQuery} />
    ) : (
      <LessonList {...props} subjectId={subjectId} />
    );
  }

  return (
    <AccentScope color={subject?.colour}>
      <ScreenHeader
        title={useSubjectName(subject)}
        color={subject?.colour}
        onBack={navigation.goBack}
        trailing={
          <GuideButton phrases={lessons?.length ? listGuidePhrases(subjectId, hasReview) : []}>
            <IllustrationBadge name={getSubjectIllustration(subjectId)} size={56} />
          </GuideButton>
        }
      >
        <SearchField query={query} onChange={setQuery}>
          {hasReview && query === '' && (
            <ReviewButton onPress={() => navigation.navigate('Lesson', { type: 'review', subjectId })} />
          )}
        </SearchField>
      </ScreenHeader>
      {renderLessons()}
      {lockedLesson && (
        <LockedLessonSheet
          lesson={lockedLesson}
          onUnlock={() => openLesson(lockedLesson.id)}
          onClose={() => setLockedLesson(undefined)}
        />
      )}
    </AccentScope>
  );
}

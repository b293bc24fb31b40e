import type { Activity, UnfinishedAttempt } from '@sunbula/core';
import { memo, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { OmittedLessons } from '@/components/domain/activity/OmittedLessons';
import { UpdateRequired } from '@/components/domain/activity/UpdateRequired';
import { TextbookNotationContext } from '@/components/domain/lesson/content/content-context';
import { LessonPlayer } from '@/components/domain/lesson/LessonPlayer';
import { ResultSummary } from '@/components/domain/result/ResultSummary';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, isUnreachableError, Skeleton } from '@/components/ui/QueryState';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getActivityTitle } from '@/lib/lesson/activity-labels';
import { LessonSessionContext } from '@/lib/lesson/hooks';
import { UpdateRequiredError } from '@/lib/lesson/known-steps';
import { useAttemptSession } from '@/lib/lesson/use-attempt-session';
import type { FamilyScreenProps } from '@/lib/navigation/routes';
import type { LessonBundle } from '@/lib/offline/bundle';
import { useLesson, useLoadedActivity } from '@/lib/queries/lessons';
import { useSubject } from '@/lib/queries/subjects';
import { useProgressRefresh, useRecorder } from '@/lib/sync/hooks';

interface AttemptViewProps {
  childId: string;
  activity: Activity;
  attempt: UnfinishedAttempt;
  bundles: LessonBundle[];
  onClose(): void;
}

const AttemptView = memo(function AttemptView({
  childId,
  activity,
  attempt,
  bundles,
  onClose,
}: AttemptViewProps) {
  const session = useAttemptSession(childId, attempt, bundles);
  const recorder = useRecorder();
  const [previousEarCount] = useState(() => recorder.getProgress(childId).masteredSkillIds.length);
  const result = useStore(session.store, (state) => state.result);
  return (
    <LessonSessionContext value={session}>
      <TextbookNotationContext value={session.lesson.subjectId === 'mathematics'}>
        {result ? (
          <ResultSummary activity={activity} result={result} previousEarCount={previousEarCount} />
        ) : (
          <LessonPlayer onClose={onClose} />
        )}
      </TextbookNotationContext>
    </LessonSessionContext>
  );
});

/** Plays a lesson, practice, a review or a test. */
export function LessonScreen({ navigation, route: { params: activity } }: FamilyScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const child = useActiveChild();
  useProgressRefresh(child.id);
  const { data: loaded, error, isFetching, refetch } = useLoadedActivity(child, activity);
  const lesson = useLesson('lessonId' in activity ? activity.lessonId : undefined).data;
  const color = useSubject(
    child.grade,
    'subjectId' in activity ? activity.subjectId : lesson?.subjectId,
  )?.colour;
  const [isOmissionAccepted, setIsOmissionAccepted] = useState(false);
  const hasOmission = Boolean(loaded?.omittedLessons.length) && !isOmissionAccepted;

  // The previous screen stays mounted, and may still be speaking.
  useEffect(() => pauseAudio(), []);
  const playClips = usePlayClips();
  const needsInternet = isUnreachableError(error) || (hasOmission && !loaded?.attempt);
  useEffect(() => {
    if (needsInternet) void playClips(getPhraseClip('needsInternet'));
  }, [needsInternet, playClips]);

  if (loaded?.attempt && !hasOmission) {
    return (
      <AccentScope color={color}>
        <AttemptView
          childId={child.id}
          activity={activity}
          attempt={loaded.attempt}
          bundles={loaded.bundles}
          onClose={navigation.goBack}
        />
      </AccentScope>
    );
  }

  function renderStatus() {
    if (error instanceof UpdateRequiredError) return <UpdateRequired />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!loaded || isFetching) return <Skeleton />;
    if (!hasOmission) {
      const message = t('lessonId' in activity ? 'player.noSteps' : 'activity.noQuestions');
      return <EmptyState illustration="seedling" message={message} />;
    }
    const onStart = loaded.attempt && (() => setIsOmissionAccepted(true));
    return <OmittedLessons lessons={loaded.omittedLessons} onStart={onStart} onRetry={refetch} />;
  }

  const title = getActivityTitle(activity, lesson, t);
  return (
    <Screen header={<ScreenHeader title={title} color={color} onBack={navigation.goBack} />}>
      {renderStatus()}
    </Screen>
  );
}

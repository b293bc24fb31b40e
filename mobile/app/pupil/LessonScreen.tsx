import { memo, useEffect } from 'react';
import { useStore } from 'zustand';
import { TextbookNotationContext } from '@/components/domain/lesson/content/content-context';
import { LessonPlayer } from '@/components/domain/lesson/LessonPlayer';
import { ResultSummary } from '@/components/domain/result/ResultSummary';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, isUnreachableError, Skeleton } from '@/components/ui/QueryState';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LessonSessionContext } from '@/lib/lesson/hooks';
import { useAttemptSession } from '@/lib/lesson/use-attempt-session';
import { useLesson, useLessonBundle, type LessonBundle } from '@/lib/queries/lessons';
import { useSubjects } from '@/lib/queries/subjects';
import { useProgress, useProgressRefresh } from '@/lib/sync/hooks';
import type { FamilyScreenProps } from '../navigation/routes';

const LessonAttempt = memo(function LessonAttempt({
  childId,
  lesson,
  steps,
  onClose,
}: LessonBundle & { childId: string; onClose(): void }) {
  const session = useAttemptSession(childId, lesson, steps);
  const summary = useStore(session.store, (state) => state.summary);
  return (
    <LessonSessionContext value={session}>
      <TextbookNotationContext value={lesson.subjectId === 'mathematics'}>
        {summary ? <ResultSummary summary={summary} /> : <LessonPlayer onClose={onClose} />}
      </TextbookNotationContext>
    </LessonSessionContext>
  );
});

export function LessonScreen({ navigation, route }: FamilyScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const bundleQuery = useLessonBundle(route.params.lessonId);
  const progressQuery = useProgressRefresh(child.id);
  const hasProgress = useProgress(child.id, () => true);
  const listedLesson = useLesson(route.params.lessonId).data;
  const bundle = bundleQuery.data;
  const lesson = bundle?.lesson ?? listedLesson;
  const color = useSubjects(child.grade).data?.find(({ id }) => id === lesson?.subjectId)?.colour;

  const playClips = usePlayClips();
  const needsInternet = isUnreachableError(bundleQuery.error);
  useEffect(() => {
    if (needsInternet) void playClips(getPhraseClip('needsInternet'));
  }, [needsInternet, playClips]);

  if (bundle && bundle.steps.length > 0 && hasProgress) {
    return (
      <AccentScope color={color}>
        <LessonAttempt {...bundle} childId={child.id} onClose={navigation.goBack} />
      </AccentScope>
    );
  }

  const pendingQuery = bundle ? progressQuery : bundleQuery;
  return (
    <Screen
      header={
        <ScreenHeader title={lesson?.title ?? t('common.appName')} color={color} onBack={navigation.goBack} />
      }
    >
      {bundle?.steps.length === 0 ? (
        <EmptyState illustration="seedling" message={t('player.noSteps')} />
      ) : pendingQuery.error ? (
        <ErrorState error={pendingQuery.error} onRetry={pendingQuery.refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

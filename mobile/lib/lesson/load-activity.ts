import {
  createSeededRandom,
  findAttemptActivity,
  isAttemptAt,
  isAttemptStarted,
  listStepLessonIds,
  planLesson,
  planPractice,
  planReview,
  planTest,
  resumeAttempt,
  selectReviewLessons,
  selectTestLessons,
  toDateKey,
  type Activity,
  type AttemptPlan,
  type Child,
  type Lesson,
  type LessonActivity,
  type ProgressSnapshot,
  type SubjectActivity,
  type UnfinishedAttempt,
} from '@sunbula/core';
import { isNotFound } from '../api';
import type { LessonBundle } from '../offline/bundle';
import { getLessonsOptions } from '../queries/options';
import type { Services } from '../services/create-services';
import { assertKnownSteps } from './known-steps';

export interface LoadedActivity {
  /** Undefined if the activity has no step to play. */
  attempt: UnfinishedAttempt | undefined;
  bundles: LessonBundle[];
  /** The lessons that a new review or test leaves out, because they could not be loaded. */
  omittedLessons: Lesson[];
}

interface LoadContext {
  services: Services;
  child: Pick<Child, 'id' | 'grade'>;
  /** The id of the attempt if a new one is planned. */
  newAttemptId: string;
}

export function createAttempt(id: string, plan: AttemptPlan | undefined): UnfinishedAttempt | undefined {
  if (!plan?.steps.length) return undefined;
  const { kind, lessonId, steps } = plan;
  return {
    id,
    kind,
    lessonId,
    lessonIds: listStepLessonIds(steps),
    stepIds: steps.map((step) => step.id),
    currentStep: 1,
    minutes: 0,
    startedAt: new Date().toISOString(),
    answers: [],
  };
}

/** The draw changes only with the progress, so that reopening an activity reuses its unstarted attempt. */
function createDrawRandom({ completedAttempts }: ProgressSnapshot) {
  return createSeededRandom(completedAttempts[0]?.id ?? '');
}

function canResume(attempt: UnfinishedAttempt, bundles: LessonBundle[]): boolean {
  return (
    bundles.some(({ lesson }) => lesson.id === attempt.lessonId) && Boolean(resumeAttempt(attempt, bundles))
  );
}

function findUnfinishedAttempt({ services, child }: LoadContext, activity: Activity, lessons: Lesson[]) {
  return services.sync.recorder
    .getProgress(child.id)
    .unfinishedAttempts.find((attempt) => isAttemptAt(attempt, activity, lessons));
}

/**
 * Prefers the attempt that `plan` would supersede, unless `bundles` lacks one of its lessons, or it was only
 * opened and its list is outdated.
 */
function chooseAttempt(context: LoadContext, plan: AttemptPlan | undefined, bundles: LessonBundle[]) {
  const lessons = bundles.map(({ lesson }) => lesson);
  const planned = createAttempt(context.newAttemptId, plan);
  const activity = planned && findAttemptActivity(planned, lessons);
  const unfinished = activity && findUnfinishedAttempt(context, activity, lessons);
  const isLoaded = (lessonId: string) => lessons.some(({ id }) => id === lessonId);
  if (!unfinished?.lessonIds.every(isLoaded) || !canResume(unfinished, bundles)) return planned;
  return isAttemptStarted(unfinished) || String(unfinished.stepIds) === String(planned?.stepIds)
    ? unfinished
    : planned;
}

async function loadLessonActivity(context: LoadContext, activity: LessonActivity): Promise<LoadedActivity> {
  const { services, child } = context;
  const bundle = await services.lessonCache.openLesson(activity.lessonId);
  assertKnownSteps(bundle);
  const planAttempt = activity.type === 'lesson' ? planLesson : planPractice;
  const progress = services.sync.recorder.getProgress(child.id);
  const plan = planAttempt(bundle, progress, createDrawRandom(progress));
  return { attempt: chooseAttempt(context, plan, [bundle]), bundles: [bundle], omittedLessons: [] };
}

/** `errors` leaves out the lessons that no longer exist. */
async function loadBundles({ lessonCache }: Services, lessonIds: readonly string[]) {
  const outcomes = await Promise.allSettled(lessonIds.map(lessonCache.loadLesson));
  const bundles = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []));
  bundles.forEach(assertKnownSteps);
  return {
    bundles,
    errors: outcomes.flatMap((outcome): unknown[] =>
      outcome.status === 'rejected' && !isNotFound(outcome.reason) ? [outcome.reason] : [],
    ),
  };
}

async function planSubjectActivity(
  context: LoadContext,
  activity: SubjectActivity,
  lessons: Lesson[],
  isAvailable: (lessonId: string) => boolean,
): Promise<LoadedActivity> {
  const { services, child } = context;
  const { isStored } = services.lessonCache;
  const progress = services.sync.recorder.getProgress(child.id);
  const random = createDrawRandom(progress);
  const today = toDateKey(new Date());
  const selection =
    activity.type === 'test'
      ? selectTestLessons(lessons, progress, activity, random, isAvailable)
      : selectReviewLessons(lessons, progress, today, isAvailable);
  const { bundles, errors } = await loadBundles(
    services,
    selection.lessons.map(({ id }) => id),
  );
  // The first failed request is often what reveals that the connection is gone.
  if (errors.length > 0 && isAvailable !== isStored)
    return planSubjectActivity(context, activity, lessons, isStored);

  const plan =
    activity.type === 'test'
      ? planTest(bundles, progress, random)
      : planReview(bundles, progress, today, random);
  return {
    attempt: chooseAttempt(context, plan, bundles),
    bundles,
    omittedLessons: selection.omittedLessons,
  };
}

async function loadSubjectActivity(context: LoadContext, activity: SubjectActivity): Promise<LoadedActivity> {
  const { api, queryClient, lessonCache } = context.services;
  const lessonsOptions = getLessonsOptions(api, activity.subjectId, context.child.grade);
  const lessons =
    queryClient.getQueryData(lessonsOptions.queryKey) ?? (await queryClient.query(lessonsOptions));
  const unfinished = findUnfinishedAttempt(context, activity, lessons);
  if (unfinished && isAttemptStarted(unfinished) && unfinished.lessonIds.every(lessonCache.isPlayable)) {
    const { bundles, errors } = await loadBundles(context.services, unfinished.lessonIds);
    // Without one of its lessons, the attempt would count questions that it cannot ask.
    if (errors.length === 0 && canResume(unfinished, bundles))
      return { attempt: unfinished, bundles, omittedLessons: [] };
  }
  return planSubjectActivity(context, activity, lessons, lessonCache.isPlayable);
}

/** Loads the lessons of `activity`, and the child's unfinished attempt at it or else a newly planned one. */
export async function loadActivity(context: LoadContext, activity: Activity): Promise<LoadedActivity> {
  const { progress } = context.services.sync;
  if (!progress.store.getState()[context.child.id]) await progress.refreshState(context.child.id);
  return 'lessonId' in activity
    ? loadLessonActivity(context, activity)
    : loadSubjectActivity(context, activity);
}

import { createSeededRandom, planLesson, planPractice, planTest, type Activity } from '@sunbula/core';
import { createLessonSession } from '@/lib/lesson/lesson-session';
import { createAttempt, loadActivity } from '@/lib/lesson/load-activity';
import { toFixedUuid } from '../stand-in/sample-lessons';
import type { StoredLesson } from '../stand-in/state';
import { advanceTime, type Device } from './device';

let lastId = 1_000_000;
/** An attempt's id seeds the next draw, so ids are the same in every run. */
const createId = () => toFixedUuid(++lastId);

const PLANNERS = {
  lesson: planLesson,
  practice: planPractice,
  test: (content, ...parameters) => planTest([content], ...parameters),
};

/** Gives a sample lesson a bank of copies of its first question. */
export function addSampleBank(content: StoredLesson, questionCount = 14): void {
  content.questions = Array.from({ length: questionCount }, (_, index) => ({
    ...content.steps[0],
    id: toFixedUuid(content.lesson.order * 100 + 20 + index),
    isBankQuestion: true,
  }));
}

/** The app's session, with a pupil who acts on its displayed step. */
function createPlayer({ services }: Device, childId: string, attempt, bundles) {
  const { recorder } = services.sync;
  let foregroundMs = 0;
  const getForegroundMs = () => foregroundMs;
  const session = createLessonSession({ childId, attempt, bundles, recorder, createId, getForegroundMs });
  const { getState } = session.store;

  /** Returns the answer's id, or undefined for a step that is not a question. */
  function playStep(isCorrect = true): string | undefined {
    const { steps, stepIndex } = getState();
    const step = steps[stepIndex];
    foregroundMs += 1000;
    if (step.kind === 'question') {
      session.submitAnswer(stepIndex, { optionId: isCorrect ? 'correct' : 'incorrect' });
    } else {
      recorder.recordHomeTask({
        id: createId(),
        childId,
        stepId: step.id,
        state: 'todo',
        note: null,
        instruction: step.payload.instruction,
        instructionAudio: step.narrationAudio,
        image: null,
        lessonTitle: session.lesson.title,
        subjectId: session.lesson.subjectId,
      });
      session.completeStep(stepIndex);
    }
    session.goToNextStep();
    return getState().stepStates[stepIndex].tries.at(-1)?.id;
  }

  return {
    session,
    getState,
    playStep,
    spendMinutes: (minutes: number) => void (foregroundMs += minutes * 60_000),
    /** Plays to the end. The first try at a question is incorrect if `isMissed` selects it. */
    finishAttempt(isMissed = (_step) => false) {
      while (!getState().result) {
        const { steps, stepStates, stepIndex } = getState();
        playStep(stepStates[stepIndex].tries.length > 0 || !isMissed(steps[stepIndex]));
      }
      return getState();
    },
  };
}

/** Opens `activity` as the Lesson screen does. The result has a player unless there is nothing to play. */
export async function openActivity(device: Device, childId: string, activity: Activity) {
  const { services } = device;
  services.sync.progress.refreshState(childId).catch(() => {});
  let isLoading = true;
  const context = { services, child: { id: childId, grade: 1 }, newAttemptId: createId() };
  const loading = loadActivity(context, activity);
  loading.catch(() => {}).then(() => (isLoading = false));
  while (isLoading) await advanceTime(10);

  const loaded = await loading;
  if (!loaded.attempt) return loaded;
  const player = createPlayer(device, childId, loaded.attempt, loaded.bundles);
  player.session.openAttempt();
  services.sync.progress.subscribeToRefresh(player.session.adoptProgress);
  return { ...loaded, ...player };
}

/** Plays the current step of the child's unfinished attempt of `kind` at `content`, or of a new one. */
export function playStep(
  device: Device,
  childId: string,
  content: StoredLesson,
  isCorrect = true,
  kind = 'lesson',
) {
  const progress = device.services.sync.recorder.getProgress(childId);
  const unfinishedAttempt = progress.unfinishedAttempts.find(
    (attempt) => attempt.lessonId === content.lesson.id && attempt.kind === kind,
  );
  const attempt =
    unfinishedAttempt ??
    createAttempt(createId(), PLANNERS[kind](content, progress, createSeededRandom(kind)));
  const player = createPlayer(device, childId, attempt, [content]);
  if (!unfinishedAttempt) player.session.openAttempt();
  const { stepStates, stepIndex } = player.getState();
  // A kill can come between a correct answer and Next.
  if (stepStates[stepIndex].isCompleted) return void player.session.goToNextStep();
  return player.playStep(isCorrect);
}

/** Plays `stepCount` steps correctly and returns the ids of the answers. */
export function playSteps(
  device: Device,
  childId: string,
  lesson: StoredLesson,
  stepCount = lesson.steps.length,
): string[] {
  return Array.from({ length: stepCount }, () => playStep(device, childId, lesson)).filter(Boolean);
}

export function playFloor(device: Device, childId: string): string {
  const id = createId();
  device.services.sync.recorder.recordGameResult({
    id,
    childId,
    gameId: 'letters',
    floor: 1,
    stars: 3,
    score: 80,
    playedAt: new Date().toISOString(),
  });
  return id;
}

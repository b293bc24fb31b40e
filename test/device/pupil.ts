import { randomUUID } from 'node:crypto';
import { findResumeIndex } from '@sunbula/core';
import type { StoredLesson } from '../stand-in/state';
import type { Device } from './device';

/**
 * Records what the player would for the child's current step of `lesson`, starting an attempt if none
 * is unfinished. Returns the answer's id, or undefined for a step that is not a question.
 */
export function playStep(
  device: Device,
  childId: string,
  { lesson, steps }: StoredLesson,
  isCorrect = true,
): string | undefined {
  const { recorder } = device.services.sync;
  const now = new Date().toISOString();
  const unfinishedAttempt = recorder
    .getProgress(childId)
    .unfinishedAttempts.find(({ lessonId }) => lessonId === lesson.id);
  const attemptId = unfinishedAttempt?.id ?? randomUUID();
  const stepIndex = unfinishedAttempt ? findResumeIndex(steps, unfinishedAttempt) : 0;
  const step = steps[stepIndex];

  function recordPosition(index: number): void {
    const isCompleted = index === steps.length;
    const currentStep = Math.min(index + 1, steps.length);
    recorder.recordAttempt(childId, {
      type: 'attempt',
      attemptId,
      skillIds: lesson.skills.map(({ id }) => id),
      attempt: {
        childId,
        lessonId: lesson.id,
        status: isCompleted ? 'completed' : 'inProgress',
        currentStep,
        currentStepId: steps[currentStep - 1].id,
        minutes: index,
        startedAt: unfinishedAttempt?.startedAt ?? now,
        finishedAt: isCompleted ? now : undefined,
      },
    });
  }

  if (!unfinishedAttempt) recordPosition(0);
  if (step.kind === 'homeTask') {
    recorder.recordHomeTask({
      id: randomUUID(),
      childId,
      stepId: step.id,
      state: 'todo',
      note: null,
      instruction: step.payload.instruction,
      instructionAudio: step.narrationAudio,
      image: null,
      lessonTitle: lesson.title,
      subjectId: lesson.subjectId,
    });
    recordPosition(stepIndex + 1);
    return undefined;
  }

  const id = randomUUID();
  const { title, ...skill } = lesson.skills.find(({ id }) => id === step.skillId);
  const answer = { optionId: isCorrect ? 'correct' : 'incorrect' };
  recorder.recordAnswer(childId, {
    type: 'answer',
    attemptId,
    answer: { id, stepId: step.id, answer, isCorrect, answeredAt: now },
    skill,
  });
  if (isCorrect) recordPosition(stepIndex + 1);
  return id;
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
  const id = randomUUID();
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

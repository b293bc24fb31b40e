import type { AttemptKind, AttemptRequest, StepAnswer } from '../api/attempts';
import type { Lesson, LessonSkill } from '../api/curriculum';
import type { Step, StepOf } from '../steps/step';

/** The optional fields of the events are missing only in queue items of version 1. */
export interface AttemptEvent {
  type: 'attempt';
  attemptId: string;
  attempt: AttemptRequest;
  /** The result of `listAssessedSkillIds`. */
  skillIds: string[];
  /** The listed questions that are not archived. */
  questionIds?: string[];
  /** The lessons of the listed steps. */
  lessonIds?: string[];
}

export interface AnswerEvent {
  type: 'answer';
  attemptId: string;
  answer: StepAnswer;
  skill: Pick<LessonSkill, 'id' | 'prerequisiteLessonId'> | null;
  /** The question's own lesson. */
  lessonId?: string;
}

export interface ClassPositionEvent {
  type: 'classPosition';
  subjectId: string;
  /** Null clears the position. */
  lessonId: string | null;
  changedAt: string;
}

export type ProgressEvent = AttemptEvent | AnswerEvent | ClassPositionEvent;

type ListedStep = Pick<Step, 'kind' | 'lessonId' | 'skillId'>;

export function listQuestionSkillIds(steps: readonly ListedStep[]): string[] {
  return [
    ...new Set(steps.flatMap(({ kind, skillId }) => (kind === 'question' && skillId ? [skillId] : []))),
  ];
}

export function listStepLessonIds(steps: readonly ListedStep[]): string[] {
  return [...new Set(steps.map(({ lessonId }) => lessonId))];
}

/** A lesson attempt assesses the skills of its lesson; practice and tests assess those of their questions. */
export function listAssessedSkillIds(
  kind: AttemptKind,
  lesson: Pick<Lesson, 'skills'>,
  steps: readonly ListedStep[],
): string[] {
  return kind === 'lesson' ? lesson.skills.map(({ id }) => id) : listQuestionSkillIds(steps);
}

/** `lesson` is the lesson of `attempt.lessonId`. `steps` is the list being played, and sets `stepIds`. */
export function buildAttemptEvent(
  attemptId: string,
  attempt: Omit<AttemptRequest, 'stepIds' | 'sentAt'> & { kind: AttemptKind; updatedAt: string },
  lesson: Pick<Lesson, 'skills'>,
  steps: readonly Step[],
): AttemptEvent {
  return {
    type: 'attempt',
    attemptId,
    attempt: { ...attempt, stepIds: steps.map(({ id }) => id) },
    skillIds: listAssessedSkillIds(attempt.kind, lesson, steps),
    questionIds: steps.filter(({ kind }) => kind === 'question').map(({ id }) => id),
    lessonIds: listStepLessonIds(steps),
  };
}

/** `lesson` is the lesson of `question`, which sets `answer.revision`. */
export function buildAnswerEvent(
  attemptId: string,
  answer: StepAnswer,
  lesson: Pick<Lesson, 'skills'>,
  { lessonId, skillId, revision }: StepOf<'question'>,
): AnswerEvent {
  const prerequisiteLessonId = lesson.skills.find(({ id }) => id === skillId)?.prerequisiteLessonId ?? null;
  const skill = skillId ? { id: skillId, prerequisiteLessonId } : null;
  return { type: 'answer', attemptId, answer: { ...answer, revision }, skill, lessonId };
}

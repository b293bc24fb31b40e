import { z } from 'zod';
import { queuedRequestShape, timestampSchema, uuidSchema } from './fields';

export const MAX_ANSWER_BATCH_SIZE = 100;
export const MAX_ATTEMPT_MINUTES = 100_000;
export const ATTEMPT_PAGE_SIZE = 20;

const attemptStatusSchema = z.enum(['inProgress', 'completed']);

export const attemptRequestSchema = z.object({
  ...queuedRequestShape,
  childId: uuidSchema,
  lessonId: uuidSchema,
  status: attemptStatusSchema,
  /** Counts from 1. */
  currentStep: z.int().min(1).max(10_000),
  currentStepId: uuidSchema.nullish(),
  minutes: z.int().min(0).max(MAX_ATTEMPT_MINUTES),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullish(),
});
export type AttemptRequest = z.infer<typeof attemptRequestSchema>;

export const attemptSchema = attemptRequestSchema.omit({ sentAt: true }).extend({
  id: uuidSchema,
  lessonTitle: z.string(),
  subjectId: z.string(),
  correct: z.int(),
  total: z.int(),
  score: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const answerSubmissionSchema = z.object({
  id: uuidSchema,
  stepId: uuidSchema,
  /** Validated against the step's question by `parseAnswer`. */
  answer: z.unknown(),
  answeredAt: timestampSchema,
});
export type AnswerSubmission = z.infer<typeof answerSubmissionSchema>;

/** Only `id` is required of each answer here, so that one bad answer never fails the others. */
export const answerBatchRequestSchema = z.object({
  ...queuedRequestShape,
  attemptId: uuidSchema,
  answers: z
    .array(z.looseObject({ id: z.string().max(100) }))
    .min(1)
    .max(MAX_ANSWER_BATCH_SIZE),
});

export const answerBatchResultSchema = z.object({
  results: z.array(z.object({ id: z.string(), status: z.enum(['stored', 'duplicate', 'rejected']) })),
});
export type AnswerBatchResult = z.infer<typeof answerBatchResultSchema>;

export const stepAnswerSchema = answerSubmissionSchema.extend({ isCorrect: z.boolean() });
export type StepAnswer = z.infer<typeof stepAnswerSchema>;

import { z } from 'zod';
import { gradeSchema, queuedRequestShape, timestampSchema, uuidSchema } from './fields';

export const MAX_ANSWER_BATCH_SIZE = 100;
export const MAX_ATTEMPT_MINUTES = 100_000;
export const MAX_ATTEMPT_STEP_COUNT = 1000;
/** Beyond it, an attempt takes only a question's first correct and first incorrect answer. */
export const MAX_ATTEMPT_ANSWER_COUNT = 1000;
export const ATTEMPT_PAGE_SIZE = 20;

const attemptStatusSchema = z.enum(['inProgress', 'completed']);

export const attemptKindSchema = z.enum(['lesson', 'practice', 'test']);
export type AttemptKind = z.infer<typeof attemptKindSchema>;

export const attemptRequestSchema = z.object({
  ...queuedRequestShape,
  childId: uuidSchema,
  /** In practice and tests, the last lesson covered. */
  lessonId: uuidSchema,
  /** Defaults to the stored kind, and at first to `lesson`. */
  kind: attemptKindSchema.optional(),
  /** Merged with the stored list. Defaults at first to the lesson's sequence. */
  stepIds: z.array(uuidSchema).max(MAX_ATTEMPT_STEP_COUNT).optional(),
  status: attemptStatusSchema,
  /** Counts from 1. */
  currentStep: z.int().min(1).max(10_000),
  currentStepId: uuidSchema.nullish(),
  minutes: z.int().min(0).max(MAX_ATTEMPT_MINUTES),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullish(),
  /** The time of this update, whose day gets the added minutes. `finishedAt` takes precedence. Defaults to now. */
  updatedAt: timestampSchema.optional(),
});
export type AttemptRequest = z.infer<typeof attemptRequestSchema>;

export const attemptSchema = attemptRequestSchema
  .omit({ sentAt: true })
  .required({ kind: true, stepIds: true, updatedAt: true })
  .extend({
    id: uuidSchema,
    lessonTitle: z.string(),
    unit: z.int(),
    unitTitle: z.string().nullable(),
    subjectId: z.string(),
    grade: gradeSchema,
    /** `kind`, refined by the lessons that the list covers. */
    activity: z.enum(['lesson', 'practice', 'review', 'unitTest', 'semesterTest']),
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
  /** The `revision` of the question as it was shown. Defaults to the one that was current at `answeredAt`. */
  revision: z.int32().min(0).nullish(),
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

import { z } from 'zod';
import { attemptKindSchema, attemptRequestSchema, stepAnswerSchema } from './attempts';
import { gradeSchema, queuedRequestShape, storableTextSchema, timestampSchema, uuidSchema } from './fields';

export const masterySchema = z.object({
  childId: uuidSchema,
  skillId: uuidSchema,
  value: z.number(),
  lastUpdated: timestampSchema,
});
export type Mastery = z.infer<typeof masterySchema>;

const openRecommendationSchema = z.object({
  skillId: uuidSchema,
  /** The lesson to practise. */
  lessonId: uuidSchema,
  /** The lesson of the question at which the skill fell below the threshold. */
  sourceLessonId: uuidSchema,
  /** The prerequisite lesson, once the child has done well in it and `lessonId` has moved to the source. */
  previousLessonId: uuidSchema.optional(),
});
export type OpenRecommendation = z.infer<typeof openRecommendationSchema>;

export const recommendationSchema = openRecommendationSchema.pick({ skillId: true }).extend({
  id: uuidSchema,
  childId: uuidSchema,
  /** The lesson fields are null in an editor's recommendation for a skill without a listed lesson. */
  lessonId: uuidSchema.nullable(),
  sourceLessonId: uuidSchema.nullable(),
  lessonTitle: z.string().nullable(),
  /** A sentence in the family's language that names the lesson. */
  text: z.string(),
  skillTitle: z.string(),
  /** Of the lesson or, without one, of the skill. */
  subjectId: z.string(),
  grade: gradeSchema,
  parentTip: z.string().nullable(),
  createdAt: timestampSchema,
  dismissed: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommendationUpdateRequestSchema = z.object({ dismissed: z.boolean() });

export const classPositionRequestSchema = z
  .object({
    ...queuedRequestShape,
    /** Null clears the position in `subjectId`. */
    lessonId: uuidSchema.nullable(),
    subjectId: storableTextSchema.min(1).max(100).optional(),
    /** The latest change wins. Defaults to now. */
    changedAt: timestampSchema.optional(),
  })
  .refine(({ lessonId, subjectId }) => lessonId ?? subjectId, {
    path: ['subjectId'],
    message: 'is required when lessonId is null',
  });
export type ClassPositionRequest = z.infer<typeof classPositionRequestSchema>;

/** The id of the lesson that the class has reached, by subject id. */
export const classPositionsSchema = z.record(z.string(), uuidSchema);

const attemptIdentityShape = {
  id: uuidSchema,
  kind: attemptKindSchema,
  lessonId: uuidSchema,
  /** The lessons of the listed steps. */
  lessonIds: z.array(uuidSchema),
};

const unfinishedAttemptSchema = attemptRequestSchema
  // `stepIds` is missing only on a device, in an attempt that version 1 recorded there.
  .pick({ stepIds: true, currentStep: true, currentStepId: true, minutes: true, startedAt: true })
  .extend({ ...attemptIdentityShape, answers: z.array(stepAnswerSchema) });
export type UnfinishedAttempt = z.infer<typeof unfinishedAttemptSchema>;

const attemptResultSchema = z.object({
  correct: z.int(),
  total: z.int(),
  score: z.number(),
  points: z.int(),
  /** The questions whose first try was correct. */
  correctStepIds: z.array(uuidSchema),
  /** The questions whose first try was incorrect. */
  missedStepIds: z.array(uuidSchema),
});
export type AttemptResult = z.infer<typeof attemptResultSchema>;

const completedAttemptSchema = attemptResultSchema.extend({
  ...attemptIdentityShape,
  finishedAt: timestampSchema,
});
export type CompletedAttempt = z.infer<typeof completedAttemptSchema>;

/** Each string concatenates the last 6 characters of step ids, least recently answered first. */
const lessonHistorySchema = z.object({ seen: z.string(), missed: z.string() });
export type LessonHistory = z.infer<typeof lessonHistorySchema>;

export const progressSnapshotSchema = z.object({
  points: z.int(),
  /** Mastery by skill id. A skill with no answer has no entry. */
  mastery: z.record(z.string(), z.number()),
  /** The skills that have ever been mastered, in that order. */
  masteredSkillIds: z.array(uuidSchema),
  /** The date of the latest first try, by skill id. */
  lastAnswerDates: z.record(z.string(), z.iso.date()),
  /** By lesson id. */
  questionHistory: z.record(z.string(), lessonHistorySchema),
  /** The latest 14 dates with an answer or a completed attempt, in ascending order. */
  activeDates: z.array(z.iso.date()),
  classPositions: classPositionsSchema,
  passedLessonIds: z.array(uuidSchema),
  /** Completed lessons that are not passed yet. */
  unpassedLessons: z.array(z.object({ lessonId: uuidSchema, skillIds: z.array(uuidSchema) })),
  /** Unpassed lessons that stay open: the started ones and, added by the server, those that a pass unlocked. */
  unlockedLessonIds: z.array(uuidSchema),
  /** Includes those that the parent dismissed. */
  recommendations: z.array(openRecommendationSchema),
  /** Those with answers first, then the most recently updated first. Answers are in stored order. */
  unfinishedAttempts: z.array(unfinishedAttemptSchema),
  /** The latest 20, newest first. */
  completedAttempts: z.array(completedAttemptSchema),
});
export type ProgressSnapshot = z.infer<typeof progressSnapshotSchema>;

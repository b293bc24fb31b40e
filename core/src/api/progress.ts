import { z } from 'zod';
import { attemptRequestSchema, stepAnswerSchema } from './attempts';
import { timestampSchema, uuidSchema } from './fields';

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
  /** The lesson in which the skill fell below the threshold. */
  sourceLessonId: uuidSchema,
});
export type OpenRecommendation = z.infer<typeof openRecommendationSchema>;

export const recommendationSchema = openRecommendationSchema.extend({
  id: uuidSchema,
  childId: uuidSchema,
  /** The lesson fields are null in an editor's recommendation for a skill without a listed lesson. */
  lessonId: uuidSchema.nullable(),
  sourceLessonId: uuidSchema.nullable(),
  lessonTitle: z.string().nullable(),
  /** A sentence in the family's language that names the lesson. */
  text: z.string(),
  skillTitle: z.string(),
  parentTip: z.string().nullable(),
  createdAt: timestampSchema,
  dismissed: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommendationUpdateRequestSchema = z.object({ dismissed: z.boolean() });

const unfinishedAttemptSchema = attemptRequestSchema
  .pick({ lessonId: true, currentStep: true, currentStepId: true, minutes: true, startedAt: true })
  .extend({ id: uuidSchema, answers: z.array(stepAnswerSchema) });
export type UnfinishedAttempt = z.infer<typeof unfinishedAttemptSchema>;

export const progressSnapshotSchema = z.object({
  points: z.int(),
  /** Mastery by skill id. A skill with no answer has no entry. */
  mastery: z.record(z.string(), z.number()),
  passedLessonIds: z.array(uuidSchema),
  /** Completed lessons that pass as soon as all their skills reach the threshold. */
  unpassedLessons: z.array(z.object({ lessonId: uuidSchema, skillIds: z.array(uuidSchema) })),
  /** Includes those that the parent dismissed. */
  recommendations: z.array(openRecommendationSchema),
  /** At most one per lesson, most recently updated first, with answers in stored order. */
  unfinishedAttempts: z.array(unfinishedAttemptSchema),
});
export type ProgressSnapshot = z.infer<typeof progressSnapshotSchema>;

const skillSummarySchema = z.object({
  skillId: uuidSchema,
  title: z.string(),
  subjectId: z.string(),
  value: z.number(),
});
export type SkillSummary = z.infer<typeof skillSummarySchema>;

export const dashboardSchema = z.object({
  strengths: z.array(skillSummarySchema),
  needs: z.array(skillSummarySchema),
  /** Saturday to Friday of the current week in Asia/Hebron. */
  week: z.array(z.object({ date: z.iso.date(), minutes: z.int() })),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

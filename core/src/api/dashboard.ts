import { z } from 'zod';
import { questionStepSchema } from '../steps/step';
import { attemptSchema } from './attempts';
import { gradeSchema, uuidSchema } from './fields';

const skillSummarySchema = z.object({
  skillId: uuidSchema,
  title: z.string(),
  subjectId: z.string(),
  grade: gradeSchema,
  value: z.number(),
});
export type SkillSummary = z.infer<typeof skillSummarySchema>;

const stuckLessonSchema = z.object({
  lessonId: uuidSchema,
  title: z.string(),
  subjectId: z.string(),
  /** The skills that keep the next lesson locked. */
  skills: z.array(skillSummarySchema),
});
export type StuckLesson = z.infer<typeof stuckLessonSchema>;

export const dashboardSchema = z.object({
  /** Without the skills of `stuckLessons`. */
  strengths: z.array(skillSummarySchema),
  /** The 20 weakest. */
  needs: z.array(skillSummarySchema),
  stuckLessons: z.array(stuckLessonSchema),
  /** The latest 3 completed tests of each subject of the child's grade, newest first. */
  tests: z.array(attemptSchema),
  /** Saturday to Friday of the current week in Asia/Hebron. */
  week: z.array(z.object({ date: z.iso.date(), minutes: z.int() })),
  /** The number of attempts that were completed in that week, by kind. */
  weekCompletions: z.object({ lesson: z.int(), practice: z.int(), test: z.int() }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const missedAnswerSchema = z.object({
  /** With the payload that the child was shown. */
  step: questionStepSchema,
  /** The first try. */
  answer: z.unknown(),
  /** The sentence of the listening text that holds the answer. */
  sourceText: z.string().optional(),
});
export type MissedAnswer = z.infer<typeof missedAnswerSchema>;

export const attemptDetailSchema = attemptSchema.extend({ missedQuestions: z.array(missedAnswerSchema) });
export type AttemptDetail = z.infer<typeof attemptDetailSchema>;

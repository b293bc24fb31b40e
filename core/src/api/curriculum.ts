import { z } from 'zod';
import { gradeSchema, uuidSchema } from './fields';

export const SUBJECT_IDS = ['arabic', 'mathematics', 'english', 'islamic', 'science', 'social'] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export const subjectSchema = z.object({
  id: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  colour: z.string(),
  minGrade: gradeSchema,
  maxGrade: gradeSchema,
});
export type Subject = z.infer<typeof subjectSchema>;

const lessonSkillSchema = z.object({
  id: uuidSchema,
  title: z.string(),
  /** The earliest published lesson that assesses the skill's prerequisite. */
  prerequisiteLessonId: uuidSchema.nullable(),
});
export type LessonSkill = z.infer<typeof lessonSkillSchema>;

export const lessonSchema = z.object({
  id: uuidSchema,
  subjectId: z.string(),
  grade: gradeSchema,
  semester: z.int(),
  unit: z.int(),
  unitTitle: z.string().nullable(),
  order: z.int(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  printedPage: z.int().nullable(),
  textbookPageImage: z.string().nullable(),
  published: z.boolean(),
  /** The skills of the lesson's questions. */
  skills: z.array(lessonSkillSchema),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const childLessonSchema = lessonSchema.extend({
  mastery: z.number(),
  isLocked: z.boolean(),
  isPassed: z.boolean(),
  isRecommended: z.boolean(),
});
export type ChildLesson = z.infer<typeof childLessonSchema>;

const textbookPageSchema = z.object({
  imageUrl: z.string(),
  /** Null for front matter. A sample has the printed page of its lesson. */
  printedPage: z.int().nullable(),
  width: z.int(),
  height: z.int(),
  /** A data URL of a thumbnail. */
  placeholder: z.string(),
  isSample: z.boolean(),
});
export type TextbookPage = z.infer<typeof textbookPageSchema>;

export const lessonDetailSchema = lessonSchema.extend({
  /** The title of the imported book; null without one. */
  textbookTitle: z.string().nullable(),
  /**
   * The registered pages that the lesson and its steps refer to, with their neighbours, in book
   * order. An image that an editor linked by URL alone has no entry.
   */
  textbookPages: z.array(textbookPageSchema),
});
export type LessonDetail = z.infer<typeof lessonDetailSchema>;

/** `byteSize` is null for a file that is not in the server's media directory. */
export const mediaFileSchema = z.object({ url: z.string(), byteSize: z.int().nullable() });
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const lessonFingerprintsRequestSchema = z.object({ lessonIds: z.array(uuidSchema).max(5000) });

/** The fingerprint of each requested lesson that is listed, by its id. */
export const lessonFingerprintsSchema = z.record(z.string(), z.string());
export type LessonFingerprints = z.infer<typeof lessonFingerprintsSchema>;

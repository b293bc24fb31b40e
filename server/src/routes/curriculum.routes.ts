import {
  childLessonSchema,
  gradeSchema,
  lessonDetailSchema,
  lessonSchema,
  mediaFileSchema,
  stepSchema,
  subjectSchema,
  uuidSchema,
} from '@sunbula/core';
import { z } from 'zod';
import {
  getLesson,
  getLessonMedia,
  getLessons,
  getSteps,
  getSubjects,
} from '../controllers/curriculum.controller';
import { defineRoute, idParamsSchema } from './route';

const gradeParameterSchema = z.coerce.number().pipe(gradeSchema);

export const curriculumRoutes = [
  defineRoute({
    method: 'get',
    path: '/subjects',
    summary: 'List the subjects of a grade, or all subjects',
    access: 'family',
    query: z.object({ grade: gradeParameterSchema.optional() }),
    response: z.array(subjectSchema),
    isCacheable: true,
    handle: getSubjects,
  }),
  defineRoute({
    method: 'get',
    path: '/lessons',
    summary: "List lessons in curriculum order, with the child's state if childId is given",
    access: 'family',
    query: z.object({
      subject: z.string().min(1).max(100),
      grade: gradeParameterSchema,
      childId: uuidSchema.optional(),
    }),
    response: z.array(z.union([childLessonSchema, lessonSchema])),
    errors: ['notFound'],
    handle: getLessons,
  }),
  defineRoute({
    method: 'get',
    path: '/lessons/:id',
    summary: 'Get a lesson with its textbook pages',
    access: 'family',
    params: idParamsSchema,
    response: lessonDetailSchema,
    errors: ['notFound'],
    isCacheable: true,
    handle: getLesson,
  }),
  defineRoute({
    method: 'get',
    path: '/lessons/:id/steps',
    summary: 'List the steps of a lesson',
    access: 'family',
    params: idParamsSchema,
    response: z.array(stepSchema),
    errors: ['notFound'],
    isCacheable: true,
    handle: getSteps,
  }),
  defineRoute({
    method: 'get',
    path: '/lessons/:id/media',
    summary: 'List the files that a lesson needs offline',
    access: 'family',
    params: idParamsSchema,
    response: z.array(mediaFileSchema),
    errors: ['notFound'],
    isCacheable: true,
    handle: getLessonMedia,
  }),
];

import { computeLessonStates, gradeSchema, listLessonMediaUrls, type Subject } from '@sunbula/core';
import { buildSnapshot } from './progress';
import { requireChildRecord, requireValue, type RouteContext, type RouteTable } from './state';

function createSubject(id: string, nameAr: string, nameEn: string, colour: string, minGrade = 1): Subject {
  return { id, nameAr, nameEn, colour, minGrade, maxGrade: 6 };
}

const SUBJECTS = [
  createSubject('arabic', 'اللغة العربية', 'Arabic', '#B45309'),
  createSubject('mathematics', 'الرياضيات', 'Mathematics', '#1565C0'),
  createSubject('english', 'اللغة الإنجليزية', 'English', '#6A3FB5'),
  createSubject('islamic', 'التربية الإسلامية', 'Islamic Education', '#00796B'),
  createSubject('science', 'العلوم', 'Science', '#2E7D32', 3),
  createSubject('social', 'الدراسات الاجتماعية', 'Social Studies', '#AD1457', 5),
];

function requirePublishedLesson({ state, id }: RouteContext) {
  const content = state.lessons.get(id);
  return requireValue(content?.lesson.published ? content : undefined);
}

export const curriculumRoutes: RouteTable = {
  'GET /subjects': ({ query }) => {
    if (query.grade === undefined) return SUBJECTS;
    const grade = gradeSchema.parse(Number(query.grade));
    return SUBJECTS.filter(({ minGrade, maxGrade }) => minGrade <= grade && grade <= maxGrade);
  },
  'GET /lessons': (context) => {
    const { state, query } = context;
    const grade = gradeSchema.parse(Number(query.grade));
    const lessons = [...state.lessons.values()]
      .map(({ lesson: { textbookTitle, textbookPages, ...lesson } }) => lesson)
      .filter((lesson) => lesson.published && lesson.subjectId === query.subject && lesson.grade === grade)
      .sort(
        (left, right) => left.semester - right.semester || left.unit - right.unit || left.order - right.order,
      );
    if (!query.childId) return lessons;
    return computeLessonStates(lessons, buildSnapshot(state, requireChildRecord(context, query.childId)));
  },
  'GET /lessons/:id': (context) => requirePublishedLesson(context).lesson,
  'GET /lessons/:id/steps': (context) => requirePublishedLesson(context).steps,
  'GET /lessons/:id/media': (context) => {
    const { lesson, steps } = requirePublishedLesson(context);
    return listLessonMediaUrls(lesson, steps).map((url) => ({
      url,
      byteSize: context.state.media.get(url)?.length ?? null,
    }));
  },
};

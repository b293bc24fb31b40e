import {
  computeLessonFingerprint,
  computeLessonStates,
  gradeSchema,
  hashLessonContent,
  lessonFingerprintsRequestSchema,
  listLessonMediaUrls,
  type Subject,
} from '@sunbula/core';
import { buildSnapshot, listPublishedLessons } from './progress';
import {
  requireChildRecord,
  requireValue,
  type RouteContext,
  type RouteTable,
  type State,
  type StoredLesson,
} from './state';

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

function listMediaFiles({ media }: State, { lesson, steps, questions = [] }: StoredLesson) {
  return listLessonMediaUrls(lesson, [...steps, ...questions]).map((url) => ({
    url,
    byteSize: media.get(url)?.length ?? null,
  }));
}

export const curriculumRoutes: RouteTable = {
  'GET /recordings': () => ({}),
  'GET /subjects': ({ query }) => {
    if (query.grade === undefined) return SUBJECTS;
    const grade = gradeSchema.parse(Number(query.grade));
    return SUBJECTS.filter(({ minGrade, maxGrade }) => minGrade <= grade && grade <= maxGrade);
  },
  'GET /lessons': (context) => {
    const { state, query } = context;
    const grade = gradeSchema.parse(Number(query.grade));
    const lessons = listPublishedLessons(state, query.subject, grade);
    if (!query.childId) return lessons;
    return computeLessonStates(lessons, buildSnapshot(state, requireChildRecord(context, query.childId)));
  },
  'GET /lessons/:id': (context) => requirePublishedLesson(context).lesson,
  'GET /lessons/:id/steps': (context) => requirePublishedLesson(context).steps,
  'GET /lessons/:id/questions': (context) => requirePublishedLesson(context).questions ?? [],
  'GET /lessons/:id/media': (context) => listMediaFiles(context.state, requirePublishedLesson(context)),
  'POST /lessons/fingerprints': ({ state, body }) =>
    Object.fromEntries(
      lessonFingerprintsRequestSchema
        .parse(body)
        .lessonIds.map((id) => state.lessons.get(id))
        .filter((content) => content?.lesson.published)
        .map((content) => [
          content.lesson.id,
          computeLessonFingerprint(
            hashLessonContent({ questions: [], ...content }),
            listMediaFiles(state, content),
          ),
        ]),
    ),
};

import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  LESSON_PATH,
  parseLesson,
  SOURCE_STEPS,
} from '../../../test/support/lesson-files';
import { formatFinding } from '../finding';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { readRelatedLessons } from '../lesson-file/select-lesson-files';
import { readSyllabus } from '../syllabus/read-syllabus';
import { checkAuthoringRules } from './authoring-rules';
import { checkBookRules } from './book-rules';
import { checkLessonIntegrity } from './check-files';
import { checkGeneratedMedia } from './check-media';

const checkLessons = (lessons, books = [], relatedLessons = []) =>
  [
    ...checkLessonIntegrity(lessons, relatedLessons),
    ...lessons.flatMap((lesson) => checkAuthoringRules(lesson, books)),
    ...books.flatMap((book) => checkBookRules(book, lessons)),
  ].map(formatFinding);
const buildSkillLesson = (code, prerequisite, fileName = code) =>
  parseLesson(
    buildLessonDocument({ skills: [{ code, prerequisite, title: code, tip: code }] }),
    `mathematics/grade-2/${fileName}.yaml`,
  );

test('the starter lessons have no findings, and each subject and grade has a video and a home task', () => {
  const lessons = readValidLessonFiles();
  expect(checkLessons(lessons, readSyllabus())).toEqual([]);
  for (const kind of ['video', 'homeTask']) {
    const matchingLessons = lessons.filter(({ steps }) => steps.some((step) => step.kind === kind));
    expect(new Set(matchingLessons.map(({ subjectId, grade }) => subjectId + grade)).size).toBe(30);
  }
});

test('the drafts have no findings', () => {
  const drafts = readValidLessonFiles(fileURLToPath(new URL('../../drafts', import.meta.url)));
  expect(checkLessons(drafts, readSyllabus(), readRelatedLessons(drafts))).toEqual([]);
});

test('options that differ only in vowel marks are not duplicates', () => {
  const choose = { correct: 'رَ', incorrect: ['رُ => لَا.', 'رِ => لَا.'] };
  expect(checkLessons([parseLesson(buildLessonDocument({}, { choose }))])).toEqual([]);
});

test.each([
  [
    'step 4: payload.options: duplicate option "ي"',
    { choose: { correct: 'ي', incorrect: ['ب => لَا.', 'ي => لَا.'] } },
  ],
  ['step 7: payload.correctValue: must be an unambiguous number', { number: { answer: 'نصف' } }],
  [
    'step 8: payload.correctValue: the expected answer {"value":"2/4"} grades as',
    { fraction: { answer: '2/4' } },
  ],
  ['step 7: payload.commonErrors: the error value "12" equals', { number: { errors: ['١٢ => لَا.'] } }],
  ['step 4: payload.sourceSentence: refers to sentence 3 of a text with 2', { choose: { sentence: '3' } }],
  ['step 5: exercise: refers to exercise 3 of a page with 2', { order: { exercise: '3' } }],
  ['step 3: payload.glossary: "مَوْزٌ" is not a word of the text', { listen: { glossary: ['مَوْزٌ => ثَمَرٌ'] } }],
  ['step 9: payload.config.targetDropCount:', { simulation: { config: { targetDropCount: '0' } } }],
  ['step 1: explain: spoken Arabic is not fully vowelled: الولد', { explain: { explain: 'جَاءَ الولد.' } }],
  ['step 4: hint: spoken Arabic is not fully vowelled: مدْرَسَةٌ', { choose: { hint: 'مدْرَسَةٌ' } }],
  ['step 1: explain: digits and signs need a spoken form', { explain: { explain: 'نَعُدُّ ٣.' } }],
  ['step 1: explain: has 16 spoken words without punctuation', { explain: { explain: 'بَابٌ '.repeat(16) } }],
])('reports %s', (expectedMessage, stepOverrides) => {
  expect(checkLessons([parseLesson(buildLessonDocument({}, stepOverrides))])).toEqual([
    expect.stringContaining(`${LESSON_PATH}: ${expectedMessage}`),
  ]);
});

test('reports a skill with too few questions to pass', () => {
  const { explain, example, number } = SOURCE_STEPS;
  expect(checkLessons([parseLesson(buildLessonDocument({ steps: [explain, example, number] }))])).toEqual([
    expect.stringContaining('expected at least 3 questions of skill "counting", got 1'),
  ]);
});

test('reports prerequisite cycles, unknown prerequisites and duplicate skill codes', () => {
  const lessons = [
    ['a', '2/b'],
    ['b', '2/a'],
    ['c', '2/a'],
    ['d', '1/absent'],
    ['c', undefined, 'e'],
  ];
  expect(checkLessons(lessons.map((values) => buildSkillLesson(...values)))).toEqual([
    expect.stringContaining('a.yaml: skills.prerequisite: prerequisite cycle: a -> b -> a'),
    expect.stringContaining('b.yaml: skills.prerequisite: prerequisite cycle: b -> a -> b'),
    expect.stringContaining('d.yaml: skills.prerequisite: no valid mathematics lesson defines'),
    expect.stringContaining('e.yaml: skills.code: "c" is already defined in mathematics/grade-2/c.yaml'),
  ]);
});

test('reports media that is not generated', () => {
  const steps = [SOURCE_STEPS.explain, { video: Array(3).fill({ explain: 'أَهْلًا.' }) }];
  const findings = checkGeneratedMedia(
    [parseLesson(buildLessonDocument({ steps }))],
    createTemporaryDirectory(),
  );
  expect(findings.map(formatFinding)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('image: missing media: /media/images/'),
      `${LESSON_PATH}: page: missing media: run npm run content:generate-pages`,
      `${LESSON_PATH}: step 1: explain: missing media: run npm run content:generate-audio`,
      `${LESSON_PATH}: step 2: video: missing media: run npm run content:generate-video`,
    ]),
  );
});

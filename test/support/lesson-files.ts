import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { readValidLessonFiles } from '../../content/src/lesson-file/read-lesson-files';

export const LESSON_PATH = 'mathematics/grade-2/counting.yaml';

const HELP = { hint: 'نَعُدُّ بِبُطْءٍ.', solution: 'هَذَا هُوَ الْحَلُّ.' };

export const SOURCE_STEPS = {
  explain: { explain: 'نَعُدُّ ((٣|ثَلَاثَ)) تُفَّاحَاتٍ.', image: '🍎🍎🍎' },
  example: { example: 'هَذَا مِثَالٌ.', image: 'blocks 42' },
  listen: { listen: 'قِصَّةٌ', sentences: ['جَاءَ سَامِي.', 'أَكَلَ تُفَّاحَةً.'], glossary: ['تُفَّاحَةً => 🍎 ثَمَرَةً'] },
  choose: {
    choose: 'مَاذَا أَكَلَ؟',
    correct: '🍎',
    incorrect: ['🍌 ((|مَوْزَةٌ)) 🔊 => لَيْسَتْ مَوْزَةً.'],
    sentence: '2',
    ...HELP,
  },
  order: { order: 'نُرَتِّبُ.', items: ['١', '٢', '٣'], exercise: '2', ...HELP },
  match: { match: 'نَصِلُ.', pairs: ['🍎 => ١', '🍎🍎 => ٢'], ...HELP },
  number: { number: 'كَمْ؟', answer: '12', errors: ['21 => تَبَدَّلَ الرَّقْمَانِ.'], ...HELP },
  fraction: { number: 'مَا الْكَسْرُ؟', answer: '1/2', format: 'reducedFraction', ...HELP },
  simulation: { simulation: 'نَسْقِي.', type: 'plantWater', config: { targetDropCount: '5' } },
};

export const SUM_TEMPLATE = {
  template: 'sum',
  vars: { a: '1..9', b: '1..9', sum: 'a + b' },
  where: 'sum < 10',
  number: 'مَا النَّاتِجُ؟',
  caption: '$a + $b',
  answer: '$sum',
  errors: ['${a * b} => هَذَا ضَرْبٌ.'],
  ...HELP,
};

/** Builds a lesson file's document that has no findings. `stepOverrides` is keyed like SOURCE_STEPS. */
export function buildLessonDocument(overrides = {}, stepOverrides = {}) {
  return {
    title: 'العدّ',
    semester: '1',
    unit: '1',
    order: '1',
    printedPage: '4',
    image: '🍎',
    skills: [{ code: 'counting', title: 'العدّ', tip: 'عدّوا معًا.' }],
    steps: Object.entries(SOURCE_STEPS).map(([name, step]) => ({ ...step, ...stepOverrides[name] })),
    page: {
      rule: 'أَعُدُّ.',
      example: { text: '١/٢ < ٣/٤', image: 'fraction 1/2' },
      exercises: [
        { text: 'أَعُدُّ', image: '🍎🍎' },
        { text: 'أُكْمِلُ', items: ['١ + ☐ = ٣'] },
      ],
    },
    ...overrides,
  };
}

/** Creates a directory that is removed after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sunbula-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Writes documents, or raw text or bytes, by lesson path, and returns the lesson directory. */
export function writeLessonDirectory(files: Record<string, unknown>): string {
  const lessonDirectory = createTemporaryDirectory();
  for (const [lessonPath, content] of Object.entries(files)) {
    const filePath = path.join(lessonDirectory, lessonPath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(
      filePath,
      typeof content === 'string' || Buffer.isBuffer(content) ? content : stringify(content),
    );
  }
  return lessonDirectory;
}

export function parseLesson(content: unknown = buildLessonDocument(), lessonPath = LESSON_PATH) {
  return readValidLessonFiles(writeLessonDirectory({ [lessonPath]: content }))[0];
}

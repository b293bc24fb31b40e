import { expect, test } from 'vitest';
import { compactStrokes, createGlyphModel, listModelStrokes, TRACEABLE_GLYPHS } from '.';
import { createSeededRandom } from '../../numbers/random';
import { gradeAnswer, isQuestionCompleted, questionSchema } from '../registry';

const createQuestion = (glyph) => ({ type: 'tracing', prompt: '?', hint: 'hint', glyph });
const getStrokes = (glyph) => listModelStrokes(createGlyphModel(glyph));
const mapPoints = (strokes, mapPoint) => strokes.map((stroke) => stroke.map(mapPoint));
const LINE_GLYPHS = TRACEABLE_GLYPHS.filter((glyph) => glyph !== '٠');

/** Returns the mistake, the reason for which the trace is no try, or `correct`. */
function gradeStrokes(glyph, strokes, isGuided = false) {
  const grade = gradeAnswer(createQuestion(glyph), { strokes: compactStrokes(strokes), isGuided });
  return grade.mistake ?? grade.reason ?? grade.status;
}

/** Adds a slow drift of up to 5 units and a tremor of up to 1.5 on each axis. */
function addTremor(strokes, seed) {
  const random = createSeededRandom(seed);
  const phases = [random() * 7, random() * 7];
  return mapPoints(strokes, (point, index) =>
    point.map((value, axis) => value + 5 * Math.sin(index / 14 + phases[axis]) + 3 * (random() - 0.5)),
  );
}

function createScribble(seed) {
  const random = createSeededRandom(seed);
  return [Array.from({ length: 6 + Math.floor(random() * 60) }, () => [random() * 100, random() * 100])];
}

test('every form of every letter, and every digit, has strokes on the board', () => {
  const expectedGlyphs = [
    ...[...'بتثجحخسشصضطظعغفقكلمنهيئ'].flatMap((letter) => [
      letter,
      `${letter}ـ`,
      `ـ${letter}ـ`,
      `ـ${letter}`,
    ]),
    ...[...'اأإآدذرزوؤةى', 'لا'].flatMap((letter) => [letter, `ـ${letter}`]),
    ...'ء٠١٢٣٤٥٦٧٨٩0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  ];
  expect(TRACEABLE_GLYPHS.toSorted()).toEqual(expectedGlyphs.sort());
  const coordinates = TRACEABLE_GLYPHS.map(getStrokes).flat(3);
  expect(coordinates.filter((value) => !(value >= 5 && value <= 95))).toEqual([]);
  expect(questionSchema.safeParse(createQuestion('رـ')).success).toBe(false);
});

test.each([1, 2])('a shaky trace of every glyph passes, with and without the guide (seed %i)', (seed) => {
  const failedGlyphs = TRACEABLE_GLYPHS.filter((glyph) => {
    const strokes = addTremor(getStrokes(glyph), glyph + seed);
    return gradeStrokes(glyph, strokes) !== 'correct' || gradeStrokes(glyph, strokes, true) !== 'incomplete';
  });
  expect(failedGlyphs).toEqual([]);
});

test('without the guide, a smaller, narrower, slanted and displaced glyph passes', () => {
  const distortPoint = ([x, y]) => [2 + 0.55 * x + 0.06 * y, 0.7 * y];
  const getGrade = (glyph, isGuided) =>
    gradeStrokes(glyph, mapPoints(getStrokes(glyph), distortPoint), isGuided);
  expect(TRACEABLE_GLYPHS.filter((glyph) => getGrade(glyph, false) !== 'correct')).toEqual([]);
  expect(TRACEABLE_GLYPHS.filter((glyph) => getGrade(glyph, true) === 'incomplete')).toEqual([]);
});

test('a finger may lift in the middle of a stroke', () => {
  const failedGlyphs = LINE_GLYPHS.filter((glyph) => {
    const [stroke, ...otherStrokes] = getStrokes(glyph);
    const index = Math.floor(stroke.length / 2);
    return (
      gradeStrokes(glyph, [stroke.slice(0, index), stroke.slice(index + 2), ...otherStrokes]) !== 'correct'
    );
  });
  expect(failedGlyphs).toEqual([]);
});

test.each([true, false])('reversed strokes and scribbles never pass (isGuided: %s)', (isGuided) => {
  const isPassed = (glyph, strokes) =>
    ['correct', 'incomplete', 'malformed'].includes(gradeStrokes(glyph, strokes, isGuided));
  const reverseStrokes = (glyph) => getStrokes(glyph).map((stroke) => stroke.toReversed());
  expect(LINE_GLYPHS.filter((glyph) => isPassed(glyph, reverseStrokes(glyph)))).toEqual([]);
  for (const seed of [1, 2, 3])
    expect(TRACEABLE_GLYPHS.filter((glyph) => isPassed(glyph, createScribble(glyph + seed)))).toEqual([]);
});

test.each([
  'ب ن',
  'ت ث',
  'ج خ',
  'ح ع',
  'س ص',
  'ف ق',
  'بـ نـ',
  'تـ يـ',
  'ـغـ ـنـ',
  '٢ ٦',
  '٢ ٣',
  '٧ ٨',
  'b d',
  'p q',
  'n u',
  'n h',
  'c o',
  'E F',
  'P R',
  'O Q',
])('the confusable glyphs %s do not pass for each other', (pair) => {
  const [first, second] = pair.split(' ');
  expect(gradeStrokes(first, getStrokes(second))).not.toBe('correct');
  expect(gradeStrokes(second, getStrokes(first))).not.toBe('correct');
});

test.each([
  ['strokeStart', 'ر', ([line]) => [line.toReversed()]],
  ['strokeDirection', 'o', ([line]) => [line.toReversed()]],
  ['strokeOrder', 'ط', (strokes) => strokes.toReversed()],
  ['strokeShape', 'ب', () => getStrokes('ا')],
  ['unfinishedStroke', 'س', ([line]) => [line.slice(0, 70)]],
  ['unfinishedStroke', 'أ', ([line]) => [line]],
  ['missingDots', 'ت', (strokes) => strokes.slice(0, 2)],
  ['extraDots', 'ب', (strokes) => [...strokes, [[20, 85]]]],
  ['misplacedDots', 'ب', ([line]) => [line, [[50, 20]]]],
  ['dotsFirst', 'ن', (strokes) => strokes.toReversed()],
  ['empty', 'ن', ([, dot]) => [dot]],
])('names the mistake %s in %s', (expectedMistake, glyph, changeStrokes) => {
  for (const isGuided of [true, false])
    expect(gradeStrokes(glyph, changeStrokes(getStrokes(glyph)), isGuided)).toBe(expectedMistake);
});

test('a stray tap before the letter, and a double tap on its dot, are ignored', () => {
  const [line, dot] = getStrokes('ب');
  expect(gradeStrokes('ب', [[[5, 5]], line, dot, dot])).toBe('correct');
});

test('only a tracing step completes after three incorrect tries', () => {
  const createTries = (length) => Array.from({ length }, () => ({ isCorrect: false }));
  expect([2, 3].map((count) => isQuestionCompleted(createQuestion('ب'), createTries(count)))).toEqual([
    false,
    true,
  ]);
  expect(isQuestionCompleted({ type: 'fillBlanks' }, createTries(9))).toBe(false);
});

test.each([
  ['د', 'ر'],
  ['ذ', 'ز'],
  ['أ', 'آ'],
  ['ـغـ', 'ـفـ'],
])('%s and %s do not pass as each other', (glyph, other) => {
  expect([gradeStrokes(glyph, getStrokes(other)), gradeStrokes(other, getStrokes(glyph))]).toEqual([
    'strokeShape',
    'strokeShape',
  ]);
});

import { randomUUID } from 'node:crypto';
import type { TemporaryDatabase } from './database';

export const CORRECT_ANSWER = { optionId: 'a' };
export const INCORRECT_ANSWER = { optionId: 'b' };

/** A multiple-choice step whose correct option is `a`. */
export function buildQuestionStep(overrides = {}) {
  const options = [
    { id: 'a', text: '٥' },
    { id: 'b', text: '١', feedback: 'طرحنا، والمطلوب أن نجمع.' },
  ];
  const payload = {
    type: 'multipleChoice',
    prompt: 'كم ناتج ٢ + ٣؟',
    hint: 'نعدّ.',
    options,
    correctOptionId: 'a',
  };
  return { kind: 'question', payload, ...overrides };
}

export function buildNarrationStep(overrides = {}) {
  return { kind: 'narration', payload: { transcript: 'نتعلّم اليوم الجمع.' }, ...overrides };
}

export function buildHomeTaskStep(overrides = {}) {
  return { kind: 'homeTask', payload: { instruction: 'أقيس طول الطاولة.' }, ...overrides };
}

/** Inserts a row given camelCase or snake_case keys, and returns it with its column names. */
export async function insertRow(database: TemporaryDatabase, tableName: string, row: object) {
  const columns = Object.keys(row).map((key) =>
    key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  );
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const sql = `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) RETURNING *`;
  return (await database.query(sql, Object.values(row)))[0];
}

export function insertSkill(database: TemporaryDatabase, overrides = {}) {
  const defaults = { subjectId: 'mathematics', grade: 2, code: randomUUID(), title: 'الجمع' };
  return insertRow(database, 'skills', { ...defaults, ...overrides });
}

let nextSortOrder = 1;

/** Publishes a lesson. Unit 0 precedes the starter lessons, so the first inserted lesson is unlocked. */
export async function insertLesson(
  database: TemporaryDatabase,
  { steps = [buildQuestionStep()], ...overrides } = {},
) {
  const defaults = { subjectId: 'mathematics', grade: 2, unit: 0, title: 'درس الجمع', published: true };
  const lesson = await insertRow(database, 'lessons', {
    ...defaults,
    sortOrder: nextSortOrder++,
    ...overrides,
  });
  const stepRows = [];
  for (const [index, step] of steps.entries())
    stepRows.push(await insertRow(database, 'steps', { lessonId: lesson.id, sortOrder: index + 1, ...step }));
  return { ...lesson, steps: stepRows };
}

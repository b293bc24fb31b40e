import { randomUUID } from 'node:crypto';
import { computeLessonFingerprint, hashLessonContent } from '@sunbula/core';
import { expect, test } from 'vitest';
import { buildNarrationStep, buildQuestionStep, insertLesson, insertRow } from '../support/lessons';
import { startFileServer } from './fixture';

const { server, database } = await startFileServer();
const { api } = await server.createFamily();

const fetchFingerprints = (lessonIds) => api.post('/lessons/fingerprints', { lessonIds });

async function computeDeviceFingerprint(lessonId) {
  const [lesson, steps, questions, files] = await Promise.all(
    ['', '/steps', '/questions', '/media'].map((suffix) => api.get(`/lessons/${lessonId}${suffix}`)),
  );
  return computeLessonFingerprint(hashLessonContent({ lesson, steps, questions }), files);
}

test("a fingerprint changes with every edit and equals the device's", async () => {
  const narrationAudio = await server.addMediaFile('clip.mp3', 'clip');
  const generatedAudio = await server.addMediaFile('audio/0123456789ab.mp3', 'clip');
  const { id, steps } = await insertLesson(database, {
    printedPage: 6,
    steps: [
      buildNarrationStep({ narrationAudio }),
      buildQuestionStep({ isBankQuestion: true, narrationAudio: generatedAudio }),
    ],
  });
  const book = await insertRow(database, 'textbooks', {
    subjectId: 'mathematics',
    grade: 2,
    semester: 1,
    title: 'الرياضيات',
  });
  const page = { imageUrl: '/media/6.webp', pageIndex: 5, printedPage: 6, width: 8, height: 11 };
  const edits = [
    () => {},
    () => database.query("UPDATE lessons SET title = 'الطرح' WHERE id = $1", [id]),
    () =>
      database.query(`UPDATE steps SET payload = payload || '{"hint": "نجمع."}' WHERE id = $1`, [
        steps[1].id,
      ]),
    () => insertRow(database, 'textbook_pages', { ...page, textbookId: book.id, placeholder: 'data:,' }),
    () => database.query("UPDATE textbooks SET title = 'الحساب'"),
    () => server.addMediaFile('clip.mp3', 'a longer clip'),
  ];
  const fingerprints = new Set();
  for (const applyEdit of edits) {
    await applyEdit();
    const fingerprint = await computeDeviceFingerprint(id);
    expect(await fetchFingerprints([id])).toEqual({ [id]: fingerprint });
    fingerprints.add(fingerprint);
  }
  expect(fingerprints.size).toBe(edits.length);
});

test('an unknown or unpublished lesson, or one with an unknown picture kind, has no fingerprint', async () => {
  const draft = await insertLesson(database, { published: false });
  const payload = { transcript: 'نعدّ.', picture: { source: 'dise 3' } };
  const misspelled = await insertLesson(database, { steps: [buildNarrationStep({ payload })] });
  expect(await fetchFingerprints([randomUUID(), draft.id, misspelled.id])).toEqual({});
});

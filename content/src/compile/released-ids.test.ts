import { expect, test } from 'vitest';
import expectedIds from '../../../test/fixtures/lesson-ids-1.1.0.json';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { compileLesson } from './compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from './media-resolver';

function formatIds({ id, payload: { options, items, sourceItems, targetItems } }) {
  const itemIds = [options, items, sourceItems, targetItems].flatMap((list = []) => list.map(({ id }) => id));
  return [id, ...itemIds].join(' ');
}

test('lesson files of 1.1.0, with every step and picture kind, keep their step and item ids', () => {
  const idsByPath = readValidLessonFiles('test/fixtures/lessons-1.1.0').map((lesson) => [
    lesson.path,
    compileLesson(lesson, EMPTY_MEDIA_RESOLVER).steps.map(formatIds),
  ]);
  expect(Object.fromEntries(idsByPath)).toEqual(expectedIds);
});

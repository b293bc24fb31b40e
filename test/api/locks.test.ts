import { afterEach, expect, test } from 'vitest';
import { insertLesson } from '../support/lessons';
import { startFileServer } from './fixture';

const { server, database, clock } = await startFileServer();
afterEach(() => delete clock.now);
const family = await server.createFamily();

/** Publishes one lesson for each letter of `titles`. Lessons sort by their letter. */
async function createCourse(grade: number, titles: string) {
  const child = await family.createChild({ grade });
  const ids = {};
  async function publishLessons(newTitles: string) {
    for (const title of newTitles) {
      const semester = title < 'x' ? 1 : 2;
      ids[title] = (
        await insertLesson(database, { grade, title, semester, sortOrder: title.charCodeAt(0) })
      ).id;
    }
  }
  await publishLessons(titles);
  return {
    ids,
    publishLessons,
    startLesson: (title) => family.startAttempt(child.id, ids[title]),
    setPosition: (request) => family.api.put(`/children/${child.id}/class-position`, request),
    async listOpenTitles() {
      const lessons = await family.api.get(`/lessons?subject=mathematics&grade=${grade}&childId=${child.id}`);
      return lessons.map(({ title, isLocked }) => (isLocked ? '' : title)).join('');
    },
  };
}

test('the class position opens its lesson and all before it, and its latest change wins', async () => {
  const { ids, setPosition, startLesson, listOpenTitles } = await createCourse(1, 'abcdxyz');
  expect(await listOpenTitles()).toBe('ax');
  expect(await setPosition({ lessonId: ids.y })).toEqual({ mathematics: ids.y });
  expect(await listOpenTitles()).toBe('abcdxy');

  await setPosition({ lessonId: ids.d });
  await setPosition({ lessonId: ids.z, changedAt: '2020-01-01T10:00:00Z', sentAt: '2020-01-01T11:00:00Z' });
  expect(await listOpenTitles()).toBe('abcdx');

  await database.query('UPDATE lessons SET published = false WHERE id = $1', [ids.d]);
  expect(await listOpenTitles()).toBe('abcx');

  await startLesson('c');
  expect(await setPosition({ lessonId: null, subjectId: 'mathematics' })).toEqual({});
  expect(await listOpenTitles()).toBe('acx');
  await expect(setPosition({ lessonId: null })).rejects.toThrow('400 invalidRequest: body.subjectId');
});

test('a slow request does not make a class position newer than the next change', async () => {
  const { ids, setPosition } = await createCourse(3, 'ab');
  const startMs = Date.now();
  const getTime = (seconds: number) => new Date(startMs + seconds * 1000);

  clock.now = getTime(5);
  await setPosition({ lessonId: ids.a, changedAt: getTime(0), sentAt: getTime(0) });
  expect(await setPosition({ lessonId: ids.b, changedAt: getTime(3), sentAt: getTime(5) })).toEqual({
    mathematics: ids.b,
  });
});

test('a started or unlocked lesson stays open when another is published before it', async () => {
  const { publishLessons, startLesson, listOpenTitles } = await createCourse(2, 'bd');
  const attempt = await startLesson('b');
  await publishLessons('a');
  expect(await listOpenTitles()).toBe('ab');

  await attempt.complete();
  await publishLessons('c');
  expect(await listOpenTitles()).toBe('abcd');

  await (await startLesson('d')).complete();
  await publishLessons('fg');
  expect(await listOpenTitles()).toBe('abcdf');
  await publishLessons('e');
  expect(await listOpenTitles()).toBe('abcdef');
});

import { test as base, expect } from '@playwright/test';
import type { TestFamily } from './api-client';
import { openLesson, signIn } from './chromium';
import type { TemporaryDatabase } from './database';
import { insertLesson } from './lessons';
import { startTestServer, type TestServer } from './server';

export { expect, openLesson, signIn };

/** Loading every starter lesson takes minutes on a slow machine. */
export const CONTENT_LOAD_TIMEOUT_MS = 600_000;

interface TestFixtures {
  /** A new family without children. */
  family: TestFamily;
  /** Publishes a lesson until the test ends, so that it does not lock other tests' lessons. */
  insertLesson: (lesson?: object) => ReturnType<typeof insertLesson>;
  /** Publishes a lesson and opens it as a new child of its grade. */
  startLesson: (lesson?: object) => ReturnType<typeof insertLesson>;
  /** The uncaught errors of the test's pages. The test fails unless it is empty at the end. */
  pageErrors: string[];
}

interface WorkerFixtures {
  server: TestServer;
  database: TemporaryDatabase;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ hasStarterContent: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: CONTENT_LOAD_TIMEOUT_MS },
  ],
  database: [({ server }, use) => use(server.database), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),
  family: async ({ server }, use) => use(await server.createFamily()),

  insertLesson: async ({ database }, use) => {
    const lessonIds: string[] = [];
    await use(async (definition) => {
      const lesson = await insertLesson(database, definition);
      lessonIds.push(lesson.id);
      return lesson;
    });
    await database.query('UPDATE lessons SET published = false WHERE id = ANY($1)', [lessonIds]);
  },

  startLesson: ({ page, family, insertLesson }, use) =>
    use(async (definition) => {
      const lesson = await insertLesson(definition);
      const child = await family.createChild({ grade: lesson.grade });
      await signIn(page, family, child);
      await openLesson(page, lesson);
      return { ...lesson, child };
    }),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack || String(webError.error())));
      await use(errors);
      expect(errors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

import { afterAll } from 'vitest';
import { buildQuestionStep, insertLesson, insertSkill } from '../support/lessons';
import { startTestServer, type TestServer } from '../support/server';

/** Starts a server for one test file. Its clock is the real one until `clock.now` is set. */
export async function startFileServer(options = {}) {
  const clock: { now?: Date } = {};
  const server = await startTestServer({ getCurrentTime: () => clock.now ?? new Date(), ...options });
  afterAll(() => server.close());
  return { server, database: server.database, clock };
}

/** Creates a child and starts an attempt at a new lesson whose questions share one skill. */
export async function createScenario(
  server: TestServer,
  { questionCount = 3, subjectId = 'mathematics', grade = 2 } = {},
) {
  const family = await server.createFamily();
  const child = await family.createChild({ grade });
  const skill = await insertSkill(server.database, { subjectId, grade });
  const steps = Array.from({ length: questionCount }, () => buildQuestionStep({ skillId: skill.id }));
  const lesson = await insertLesson(server.database, { subjectId, grade, steps });
  return {
    family,
    api: family.api,
    child,
    skill,
    lesson,
    stepIds: lesson.steps.map(({ id }) => id),
    attempt: await family.startAttempt(child.id, lesson.id),
    getProgress: () => family.api.get(`/children/${child.id}/progress`),
  };
}

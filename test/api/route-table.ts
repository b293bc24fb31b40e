import { randomUUID } from 'node:crypto';
import { buildAnswer, buildAttemptRequest, buildChildRequest } from '../support/api-client';
import { buildHomeTaskStep, CORRECT_ANSWER, INCORRECT_ANSWER, insertRow } from '../support/lessons';
import type { TestServer } from '../support/server';
import { createScenario } from './fixture';

export const PIN_HASH = `$2b$06$${'a'.repeat(53)}`;

/** Creates a family that has a row in every table of personal data. */
export async function createPopulatedFamily(server: TestServer) {
  const { family, api, child, lesson, stepIds, attempt } = await createScenario(server);
  const childId = child.id;
  await attempt.sendAnswers([
    buildAnswer(stepIds[0], INCORRECT_ANSWER),
    buildAnswer(stepIds[0], CORRECT_ANSWER),
  ]);
  await attempt.complete();
  await api.post('/reports', { childId, stepId: stepIds[0], reason: 'answer' });
  await api.put(`/children/${childId}/class-position`, { lessonId: lesson.id });
  const taskStep = await insertRow(
    server.database,
    'steps',
    buildHomeTaskStep({ lessonId: lesson.id, sortOrder: 9 }),
  );
  const homeTask = { childId, stepId: taskStep.id, state: 'done', note: '٩٠ سم' };
  await api.put('/home-tasks', homeTask);
  const playedAt = new Date().toISOString();
  const gameResult = {
    id: randomUUID(),
    childId,
    gameId: 'letters',
    floor: 1,
    stars: 3,
    score: 50,
    playedAt,
  };
  await api.post('/game-results', gameResult);
  await api.post('/auth/reset', { email: family.email });
  const [challenge] = await api.get(`/challenges?childId=${childId}`);
  const [recommendation] = await api.get(`/recommendations?childId=${childId}`);
  const ids = {
    childId,
    lessonId: lesson.id,
    stepId: stepIds[1],
    attemptId: attempt.id,
    challengeId: challenge.id,
  };
  return { ...family, ...ids, recommendationId: recommendation.id, homeTask, gameResult };
}

type PopulatedFamily = Awaited<ReturnType<typeof createPopulatedFamily>>;

/**
 * - `public`: needs no token.
 * - `session`: acts on the token's own family, or on the shared curriculum.
 * - `owner`: names a row of one family.
 */
type Scope = 'public' | 'session' | 'owner';
type RequestBuilder = (family: PopulatedFamily) => {
  id?: string;
  query?: Record<string, string>;
  body?: object;
};

const selectByChild: RequestBuilder = ({ childId }) => ({ query: { childId } });
const selectChild: RequestBuilder = ({ childId }) => ({ id: childId });
const selectLesson: RequestBuilder = ({ lessonId }) => ({ id: lessonId });

/** A well-formed request for every route. */
export const ROUTE_TABLE: Record<string, [Scope, RequestBuilder]> = {
  'GET /health': ['public', () => ({})],
  'POST /auth/signup': [
    'public',
    ({ password }) => ({ body: { email: `${randomUUID()}@example.test`, password, displayName: 'أب' } }),
  ],
  'POST /auth/signin': ['public', ({ email, password }) => ({ body: { email, password } })],
  'POST /auth/reset': ['public', ({ email }) => ({ body: { email } })],
  'POST /auth/reset/confirm': [
    'public',
    ({ password }) => ({ body: { email: 'unknown@example.test', code: '123456', password } }),
  ],
  'POST /auth/signout': ['session', () => ({})],
  'GET /family': ['session', () => ({})],
  'PATCH /family': ['session', () => ({ body: { language: 'en' } })],
  'PUT /family/pin': ['session', ({ password }) => ({ body: { pinHash: PIN_HASH, password } })],
  'DELETE /family': ['session', ({ password }) => ({ body: { password } })],
  'GET /children': ['session', () => ({})],
  'POST /children': ['session', () => ({ body: buildChildRequest() })],
  'PATCH /children/:id': ['owner', ({ childId }) => ({ id: childId, body: buildChildRequest() })],
  'DELETE /children/:id': ['owner', selectChild],
  'GET /children/:id/progress': ['owner', selectChild],
  'PUT /children/:id/class-position': [
    'owner',
    ({ childId, lessonId }) => ({
      id: childId,
      body: { lessonId, subjectId: 'mathematics', changedAt: new Date().toISOString() },
    }),
  ],
  'GET /children/:id/dashboard': ['owner', selectChild],
  'GET /subjects': ['session', () => ({ query: { grade: '2' } })],
  'GET /recordings': ['session', () => ({})],
  'GET /lessons': ['owner', ({ childId }) => ({ query: { subject: 'mathematics', grade: '2', childId } })],
  'GET /lessons/:id': ['session', selectLesson],
  'GET /lessons/:id/steps': ['session', selectLesson],
  'GET /lessons/:id/questions': ['session', selectLesson],
  'GET /lessons/:id/media': ['session', selectLesson],
  'POST /lessons/fingerprints': ['session', ({ lessonId }) => ({ body: { lessonIds: [lessonId] } })],
  'PUT /attempts/:id': [
    'owner',
    ({ childId, lessonId, stepId }) => {
      const sentAt = new Date().toISOString();
      const completion = { status: 'completed', currentStepId: stepId, finishedAt: sentAt, sentAt };
      return { id: randomUUID(), body: buildAttemptRequest(childId, lessonId, completion) };
    },
  ],
  'GET /attempts': [
    'owner',
    ({ childId, attemptId }) => ({ query: { childId, beforeAttemptId: attemptId } }),
  ],
  'GET /attempts/:id': ['owner', ({ attemptId }) => ({ id: attemptId })],
  'POST /reports': [
    'owner',
    ({ childId, stepId }) => ({
      body: { childId, stepId, reason: 'audio', revision: 0, isFromParent: true },
    }),
  ],
  'POST /answers': [
    'owner',
    ({ attemptId, stepId }) => ({
      body: { attemptId, sentAt: new Date().toISOString(), answers: [buildAnswer(stepId, CORRECT_ANSWER)] },
    }),
  ],
  'GET /mastery': ['owner', selectByChild],
  'PUT /mastery': ['owner', ({ childId }) => ({ body: { childId } })],
  'POST /game-results': [
    'owner',
    ({ gameResult }) => ({ body: { ...gameResult, id: randomUUID(), sentAt: gameResult.playedAt } }),
  ],
  'GET /game-results': ['owner', selectByChild],
  'GET /challenges': ['owner', selectByChild],
  'GET /challenges/:id/leaderboard': [
    'owner',
    ({ challengeId, childId }) => ({ id: challengeId, query: { childId } }),
  ],
  'GET /home-tasks': ['owner', selectByChild],
  'PUT /home-tasks': ['owner', ({ homeTask }) => ({ body: { ...homeTask, state: 'confirmed' } })],
  'GET /recommendations': ['owner', selectByChild],
  'PATCH /recommendations/:id': [
    'owner',
    ({ recommendationId }) => ({ id: recommendationId, body: { dismissed: true } }),
  ],
};

export function formatRequestTarget(routeKey: string, { id = '', query = {} }: ReturnType<RequestBuilder>) {
  const [method, pattern] = routeKey.split(' ');
  return { method, path: `${pattern.replace(':id', encodeURIComponent(id))}?${new URLSearchParams(query)}` };
}

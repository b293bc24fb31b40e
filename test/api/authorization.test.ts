import { describe, expect, test } from 'vitest';
import { ROUTES } from '../../server/src/routes';
import { buildAttemptRequest, buildChildRequest, createApiClient } from '../support/api-client';
import { startFileServer } from './fixture';
import { createPopulatedFamily, formatRequestTarget, ROUTE_TABLE } from './route-table';
import { dumpTables } from './table-dump';

const { server, database } = await startFileServer();
const routesByKey = new Map(ROUTES.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]));

test('the table has a row for every route', () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual([...routesByKey.keys()].sort());
});

test.each(Object.entries(ROUTE_TABLE))('%s', async (routeKey, [scope, buildRequest]) => {
  const owner = await createPopulatedFamily(server);
  function sendAs(token?: string, { isBodyOmitted = false } = {}) {
    const request = buildRequest(owner);
    const { method, path } = formatRequestTarget(routeKey, request);
    return createApiClient(server.url, token).sendRequest(
      method,
      path,
      isBodyOmitted ? undefined : request.body,
    );
  }
  if (scope === 'public') {
    expect((await sendAs()).error?.code).toBeOneOf([undefined, 'invalidResetCode']);
    return;
  }

  // The other family's sign-up counts against the shared address.
  const { rate_limits, ...tablesBefore } = await dumpTables(database);
  const rowsBefore = Object.values(tablesBefore).flat();
  expect(await sendAs()).toMatchObject({ status: 401, error: { code: 'unauthenticated' } });
  expect(await sendAs('unknown-token')).toMatchObject({ status: 401, error: { code: 'unauthenticated' } });
  expect((await sendAs('unknown-token', { isBodyOmitted: true })).status).toBe(401);
  const foreignResponse = await sendAs((await server.createFamily()).token);
  if (scope === 'owner') expect(foreignResponse).toMatchObject({ status: 404, error: { code: 'notFound' } });
  expect(JSON.stringify(foreignResponse)).not.toMatch(
    new RegExp([owner.id, owner.childId, owner.email].join('|')),
  );
  const rowsAfter = new Set(Object.values(await dumpTables(database)).flat());
  expect(rowsBefore.filter((row) => !rowsAfter.has(row))).toEqual([]);

  const { successStatus = 200, response: responseSchema } = routesByKey.get(routeKey);
  const { status, data } = await sendAs(owner.token);
  expect(status).toBe(successStatus);
  expect(data, 'the response has exactly the documented fields').toEqual(responseSchema.parse(data));
});

describe("an own child combined with another family's row", async () => {
  const owner = await createPopulatedFamily(server);
  const { api, childId, lessonId } = await createPopulatedFamily(server);

  test.each([
    ['attempt id', 'PUT', `/attempts/${owner.attemptId}`, buildAttemptRequest(childId, lessonId)],
    ['history cursor', 'GET', `/attempts?childId=${childId}&beforeAttemptId=${owner.attemptId}`, undefined],
    ['child id', 'POST', '/children', buildChildRequest({ id: owner.childId })],
    ['game result id', 'POST', '/game-results', { ...owner.gameResult, childId }],
  ])('%s is 404', async (_name, method, path, body) => {
    expect((await api.sendRequest(method, path, body)).status).toBe(404);
  });
});

import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '../../server/src/middleware/errors';
import { startFileServer } from './fixture';
import { createPopulatedFamily, formatRequestTarget, ROUTE_TABLE } from './route-table';

const { server } = await startFileServer();
const family = await createPopulatedFamily(server);

const DEEP_JSON = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const EDGE_TEXTS = ['', ' ', '\0', 'abc\ud800', '😀😀', '__proto__', "'; --", '%', 'x'.repeat(5000)];
const EDGE_TIMESTAMPS = [
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999Z',
  '2027-02-30T00:00:00Z',
];
const EDGE_JSON_TEXTS = [
  DEEP_JSON,
  '1e999',
  '-1',
  '0.5',
  '2147483648',
  'null',
  '{}',
  '[]',
  '{"__proto__":{"id":1}}',
];

const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS, ...EDGE_TIMESTAMPS),
  fc.string({ unit: 'binary' }),
);
const jsonTextArbitrary = fc.oneof(fc.constantFrom(...EDGE_JSON_TEXTS), fc.json(), {
  weight: 2,
  arbitrary: textArbitrary.map((text) => JSON.stringify(text)),
});
const PARAMETERS = { seed: 2027, numRuns: 60 };

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Serializes `body` with the field at `fieldPath` replaced by `jsonText`. */
function replaceField(body: object, fieldPath: string[], jsonText: string): string {
  const copy = structuredClone(body);
  fieldPath.slice(0, -1).reduce((parent, key) => parent[key], copy)[fieldPath.at(-1)] = 'PLACEHOLDER';
  return JSON.stringify(copy).replace('"PLACEHOLDER"', () => jsonText);
}

describe.each(Object.entries(ROUTE_TABLE))('%s', (routeKey, [, buildRequest]) => {
  const sample = buildRequest(family);

  async function sendRaw(request, body = JSON.stringify(request.body), headers = {}) {
    const { method, path } = formatRequestTarget(routeKey, request);
    const response = await fetch(server.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${family.token}`, ...headers },
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }

  test('survives a malformed Authorization header', async () => {
    for (const value of ['', 'Bearer', 'Basic abc', `Bearer ${'é'.repeat(4000)}`])
      expect((await sendRaw(buildRequest(family), undefined, { Authorization: value })).status).toBeLessThan(
        500,
      );
  });

  if (sample.id || sample.query) {
    test('rejects a malformed id or grade in the URL', () => {
      const names = [...(sample.id ? ['id'] : []), ...Object.keys(sample.query ?? {})].filter(
        (name) => name !== 'subject',
      );
      const valueArbitrary = textArbitrary
        .filter((text) => !/^[\s\d.]*$/.test(text))
        .map((text) => text.toWellFormed());
      const property = fc.asyncProperty(fc.constantFrom(...names), valueArbitrary, async (name, value) => {
        const changes = name === 'id' ? { id: value } : { query: { ...sample.query, [name]: value } };
        expect(await sendRaw({ ...sample, ...changes })).toMatchObject({
          status: 400,
          error: { code: 'invalidRequest' },
        });
      });
      return fc.assert(property, { ...PARAMETERS, numRuns: 15 });
    });
  }
  if (!sample.body) return;

  test('rejects a body that is unparsable, oversized or of another type', async () => {
    const oversizedBody = JSON.stringify({ ...sample.body, padding: 'x'.repeat(MAX_BODY_BYTES) });
    const cases = [
      [400, '{"email":'],
      [400, 'null'],
      [400, DEEP_JSON],
      [400, JSON.stringify(sample.body), { 'Content-Type': 'text/plain' }],
      [400, 'not gzip', { 'Content-Encoding': 'gzip' }],
      [415, '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
      [413, oversizedBody],
      [413, gzipSync(oversizedBody), { 'Content-Encoding': 'gzip' }],
    ];
    for (const [status, body, headers] of cases)
      expect(await sendRaw(sample, body, headers)).toMatchObject({
        status,
        error: { message: expect.any(String) },
      });
  });

  test('never responds with 5xx to any value in any field', () => {
    const fieldArbitrary = fc.constantFrom(...listFieldPaths(sample.body));
    const property = fc.asyncProperty(fieldArbitrary, jsonTextArbitrary, async (fieldPath, jsonText) => {
      const request = buildRequest(family);
      const { status, error } = await sendRaw(request, replaceField(request.body, fieldPath, jsonText));
      expect(status).toBeLessThan(500);
      expect(error?.code).not.toBe('unauthenticated');
    });
    const examples = listFieldPaths(sample.body)
      .filter((fieldPath) => fieldPath.at(-1).endsWith('At'))
      .flatMap((fieldPath) => EDGE_TIMESTAMPS.map((timestamp) => [fieldPath, `"${timestamp}"`]));
    return fc.assert(property, { ...PARAMETERS, examples });
  });
});

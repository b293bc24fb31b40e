import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { startFileServer } from './fixture';

const SCRIPT_NAME = `index-${'ab12'.repeat(8)}.js`;
const SCRIPT = 'console.log(1)';
const webAppDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-app-'));
afterAll(() => rm(webAppDirectory, { recursive: true }));
for (const [fileName, content] of [
  ['index.html', '<!doctype html>'],
  [SCRIPT_NAME, SCRIPT],
  [`${SCRIPT_NAME}.br`, brotliCompressSync(SCRIPT)],
  [`${SCRIPT_NAME}.gz`, gzipSync(SCRIPT)],
])
  await writeFile(path.join(webAppDirectory, fileName), content);

const { server } = await startFileServer({ webAppDirectory });
const fetchPath = (urlPath, headers = {}) => fetch(server.url + urlPath, { headers });

describe('/media', async () => {
  const clipUrl = await server.addMediaFile('clip.mp3', '0123456789');

  test('serves a range to any origin', async () => {
    const response = await fetchPath(clipUrl, { Range: 'bytes=2-4' });
    expect([response.status, await response.text()]).toEqual([206, '234']);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'audio/mpeg',
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test.each([
    ['audio/01/0123456789ab-0a1b2c-3d4e5f.mp3', 'public, max-age=31536000, immutable'],
    ['textbooks/arabic-1-1/0123456789abcdef/1.webp', 'public, max-age=31536000, immutable'],
    ['audio/lesson-1.mp3', 'public, no-cache'],
    ['photos/202701072230.jpg', 'public, no-cache'],
  ])('%s has Cache-Control "%s"', async (fileName, expected) => {
    const response = await fetchPath(await server.addMediaFile(fileName, 'content'));
    expect(response.headers.get('Cache-Control')).toBe(expected);
  });

  test.each([
    ['a missing file', '/media/missing.mp3', {}, 404],
    ['a directory', '/media/test/', {}, 404],
    ['a file outside the directory', `/media/..%2f${path.basename(webAppDirectory)}%2findex.html`, {}, 404],
    ['a NUL byte', '/media/%00', {}, 404],
    ['a range past the end', clipUrl, { Range: 'bytes=99-' }, 416],
  ])('rejects %s with a JSON error', async (_name, urlPath, headers, status) => {
    const response = await fetchPath(urlPath, headers);
    expect(response.status).toBe(status);
    expect(await response.json()).toHaveProperty('error.code');
  });
});

describe('/app', () => {
  test.each(['/', '/app', '/app/'])('%s leads to the page, which works without TLS', async (urlPath) => {
    const response = await fetchPath(urlPath);
    expect([response.url, await response.text()]).toEqual([`${server.url}/app/`, '<!doctype html>']);
    expect(response.headers.get('Cache-Control')).toContain('no-cache');
    expect(response.headers.get('Content-Security-Policy')).toContain("script-src 'self';");
    expect(response.headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  });

  test.each(['img-src', 'media-src', 'connect-src'])(
    '%s allows both schemes that a media URL may have',
    async (directiveName) => {
      const policy = (await fetchPath('/app/')).headers.get('Content-Security-Policy');
      const directive = policy.split(';').find((text) => text.startsWith(directiveName));
      expect(directive.split(' ')).toEqual(expect.arrayContaining(['http:', 'https:']));
    },
  );

  test.each([
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('Accept-Encoding "%s" selects %s', async (acceptEncoding, expectedEncoding) => {
    const response = await fetchPath(`/app/${SCRIPT_NAME}`, { 'Accept-Encoding': acceptEncoding });
    expect([response.headers.get('Content-Encoding'), await response.text()]).toEqual([
      expectedEncoding,
      SCRIPT,
    ]);
    expect(response.headers.get('Content-Type')).toContain('javascript');
    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });
});

import { createHash } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { WEB_APP_DIRECTORY } from '../../server/src/config/paths';
import { expect, signIn, test as base } from '../support/browser';
import { insertLesson } from '../support/lessons';
import { restartOffline } from '../support/offline';
import { startTestServer } from '../support/server';

const SCRIPT_DIRECTORY = '_expo/static/js/web';
const NEXT_RELEASE_HASH = '0'.repeat(32);

/** Renames every script and changes the page's precache revision, as the build of a changed app does. */
async function deployNextRelease(webAppDirectory: string): Promise<void> {
  const renameScripts = (text: string) => text.replace(/-[0-9a-f]{32}\.js/g, `-${NEXT_RELEASE_HASH}.js`);
  const pageContents = await readFile(path.join(webAppDirectory, 'index.html'));
  const pageRevision = createHash('md5').update(pageContents).digest('hex');
  const scriptNames = await readdir(path.join(webAppDirectory, SCRIPT_DIRECTORY));
  for (const name of [
    'index.html',
    'service-worker.js',
    ...scriptNames.map((name) => `${SCRIPT_DIRECTORY}/${name}`),
  ]) {
    const filePath = path.join(webAppDirectory, name);
    const text = await readFile(filePath, 'utf8');
    await rm(filePath);
    await writeFile(renameScripts(filePath), renameScripts(text).replace(pageRevision, NEXT_RELEASE_HASH));
  }
}

/** `site` is a server with its own copy of the build. */
const test = base.extend({
  site: async ({}, use) => {
    const webAppDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-web-'));
    await cp(WEB_APP_DIRECTORY, webAppDirectory, {
      recursive: true,
      filter: (name) => !/\.(br|gz)$/.test(name),
    });
    const server = await startTestServer({ webAppDirectory });
    await use({ ...server, webAppDirectory });
    await server.close();
    await rm(webAppDirectory, { recursive: true });
  },
  baseURL: ({ site }, use) => use(site.url),
  family: async ({ site }, use) => use(await site.createFamily()),
});
test.use({ serviceWorkers: 'allow' });

const expectNextRelease = (page: Page) =>
  expect(page.locator(`script[src*="index-${NEXT_RELEASE_HASH}"]`)).toBeAttached();

async function listPrecachedUrls(page: Page): Promise<string[]> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page.evaluate(async () => {
    const cacheName = (await caches.keys()).find((name) => name.includes('precache'));
    return cacheName ? (await (await caches.open(cacheName)).keys()).map(({ url }) => url).sort() : [];
  });
}

function deleteCaches(page: Page) {
  return page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
}

test('without a service worker, a sign-in after a deployment loads the new release', async ({
  page,
  site,
  family,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.route('**/auth/signin', async (route) => {
    await deployNextRelease(site.webAppDirectory);
    await route.continue();
  });
  await signIn(page, family);
  await expectNextRelease(page);
});

test('a deleted precache is filled again, and does not block a new release', async ({
  page,
  context,
  site,
  family,
}) => {
  await signIn(page, family);
  const precachedUrls = await listPrecachedUrls(page);
  await deleteCaches(page);
  await page.reload();
  await expect.poll(() => listPrecachedUrls(page), { timeout: 60_000 }).toEqual(precachedUrls);
  const offlinePage = await restartOffline(page);

  await context.setOffline(false);
  await deleteCaches(offlinePage);
  await deployNextRelease(site.webAppDirectory);
  await offlinePage.reload();
  await expect(offlinePage.getByTestId('add-child')).toBeVisible();
  await expectNextRelease(offlinePage);
});

test('a step of an unknown type asks for an update, which replaces the precached release', async ({
  page,
  site,
  family,
}) => {
  const lesson = await insertLesson(site.database);
  await page.route('**/steps', (route) =>
    route.fulfill({ json: { data: [{ ...lesson.steps[0], payload: { type: 'crossword' } }] } }),
  );
  await signIn(page, family, await family.createChild());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByTestId('subject-mathematics').tap();
  await page.getByTestId(`lesson-${lesson.id}`).tap();
  await page.getByTestId('update-app').tap();
  await expect(page.getByTestId('update-failed')).toBeVisible();

  await deployNextRelease(site.webAppDirectory);
  await page.getByTestId('update-app').tap();
  await page.getByTestId('profile-parent').waitFor({ timeout: 60_000 });
  await expectNextRelease(page);
});

test('the app can be installed, and asks for persistent storage at sign-in and on installation', async ({
  page,
  context,
  family,
}) => {
  await page.addInitScript(() => {
    window.persistCount = 0;
    navigator.storage.persist = async () => Boolean(++window.persistCount);
  });
  await signIn(page, family);
  await page.evaluate(() => window.dispatchEvent(new Event('appinstalled')));
  expect(await page.evaluate(() => window.persistCount)).toBe(2);

  const { url, errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'سنبلة', display: 'standalone' });
  expect(new URL(manifest.start_url, url).href).toBe(page.url());
  const appleIconPath = await page.locator('link[rel="apple-touch-icon"]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: appleIconPath, sizes: '180x180' }]) {
    const response = await page.request.get(new URL(src, url).href);
    const { width, height } = await sharp(await response.body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

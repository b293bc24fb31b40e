import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addTimings, createToneAudio } from './listening-audio';
import type { TestServer } from './server';

export const NEEDS_INTERNET = 'يحتاج إلى إنترنت';

/** Adds a clip of about half a second and a 120 px wide image to the server's media. */
export async function addLessonMedia(server: TestServer, baseName: string) {
  const image = sharp({ create: { width: 120, height: 80, channels: 3, background: '#C9952A' } });
  return {
    audioUrl: await server.addMediaFile(`${baseName}.wav`, createToneAudio(addTimings(['tone'], 100))),
    imageUrl: await server.addMediaFile(`${baseName}.png`, await image.png().toBuffer()),
  };
}

/** Closes `page` once the service worker has precached the app, and opens the app offline in a new page. */
export async function restartOffline(page: Page): Promise<Page> {
  const context = page.context();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto('/app/');
  await newPage.getByTestId('add-child').waitFor();
  return newPage;
}

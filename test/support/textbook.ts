import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { TestServer } from './server';
import { dragFingers, type Point } from './touch';

type Box = Point & { width: number; height: number };

/** Off-centre on both axes, so that a mirrored layout fails. */
export const REGION = { x: 0.1, y: 0.6, width: 0.3, height: 0.15 };
const MAX_HIGHLIGHT_ERROR = 2;
const STABLE_FRAME_COUNT = 5;

/** Serves a white page image on which `REGION` is blue, and returns its URL. */
export async function addPageImage(server: TestServer, { width = 1600, height = 2200, format = 'png' } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1 1"
    preserveAspectRatio="none"><rect width="1" height="1" fill="white"/>
    <rect x="${REGION.x}" y="${REGION.y}" width="${REGION.width}" height="${REGION.height}" fill="blue"/></svg>`;
  return server.addMediaFile(
    `${randomUUID()}.${format}`,
    await sharp(Buffer.from(svg)).toFormat(format).toBuffer(),
  );
}

/** The page's full image, as opposed to its placeholder. */
export function getPageImage(page: Page) {
  return page.getByTestId('textbook-page').locator('img:not([src^="data:"])');
}

export async function waitForPageImage(page: Page): Promise<void> {
  await expect
    .poll(() => getPageImage(page).evaluate((image) => image.complete && image.naturalWidth > 0))
    .toBe(true);
}

export async function openTextbook(page: Page, testId = 'textbook-button'): Promise<void> {
  await page.getByTestId(testId).click();
  await waitForPageImage(page);
}

export async function readPageImageBytes(page: Page): Promise<Buffer> {
  await waitForPageImage(page);
  const dataUrl = await getPageImage(page).evaluate((image) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 200, height: 200 });
    canvas.getContext('2d').drawImage(image, 0, 0, 200, 200);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Returns the page's box once it has stopped moving. */
export function readPageBox(page: Page): Promise<Box> {
  return page.getByTestId('textbook-page').evaluate(async (element, requiredFrameCount) => {
    let previousText = '';
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = element.getBoundingClientRect();
      const text = JSON.stringify({ x, y, width, height });
      frameCount = text === previousText ? frameCount + 1 : 0;
      previousText = text;
    }
    return JSON.parse(previousText);
  }, STABLE_FRAME_COUNT);
}

export function readViewportBox(page: Page): Promise<Box> {
  return page.getByTestId('textbook-viewport').boundingBox();
}

/** Compares the highlight's box with the blue pixels that Chromium painted, within the viewport. */
export async function expectHighlightOnRegion(page: Page): Promise<void> {
  await readPageBox(page);
  const clip = await readViewportBox(page);
  const box = await page.getByTestId('textbook-region').boundingBox();
  const screenshot = await page.screenshot({
    clip,
    style: '[data-testid="textbook-region"] { visibility: hidden }',
  });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[index * info.channels + 2] - data[index * info.channels] < 128) continue;
    const [x, y] = [index % info.width, Math.floor(index / info.width)];
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x + 1),
      Math.max(bottom, y + 1),
    ];
  }
  const edgeErrors = [
    left - Math.max(0, box.x - clip.x),
    top - Math.max(0, box.y - clip.y),
    right - Math.min(clip.width, box.x + box.width - clip.x),
    bottom - Math.min(clip.height, box.y + box.height - clip.y),
  ];
  expect(Math.max(...edgeErrors.map(Math.abs)), `edge errors ${edgeErrors}`).toBeLessThanOrEqual(
    MAX_HIGHLIGHT_ERROR,
  );
}

export function pinchAt(page: Page, { x, y }: Point, startRadius: number, endRadius: number): Promise<void> {
  return dragFingers(
    page,
    ...[-1, 1].map((side) => [startRadius, endRadius].map((radius) => ({ x, y: y + side * radius }))),
  );
}

/** Queues all four touch events at once, so that a loaded machine cannot separate the taps. */
export async function doubleTapAt(page: Page, point: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const tapEvents = [
    { type: 'touchStart', touchPoints: [point] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  await Promise.all(
    [...tapEvents, ...tapEvents].map((event) => session.send('Input.dispatchTouchEvent', event)),
  );
  await session.detach();
}

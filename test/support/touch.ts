import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each `[from, to]` path at the same time, with real touch events. */
export async function dragFingers(page: Page, ...paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const ratio = moveIndex / MOVE_COUNT;
    const touchPoints = paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * ratio,
      y: from.y + (to.y - from.y) * ratio,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  // The later timestamp gives the release no velocity: Chromium ignores the first tap after a fling.
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + 0.1,
  });
  await session.detach();
}

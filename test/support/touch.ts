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

/** Moves one finger along each `[from, to]` path at the same time. */
export function dragFingers(page: Page, ...paths: [Point, Point][]): Promise<void> {
  const frames = Array.from({ length: MOVE_COUNT + 1 }, (_, moveIndex) =>
    paths.map(([from, to]) => ({
      x: from.x + ((to.x - from.x) * moveIndex) / MOVE_COUNT,
      y: from.y + ((to.y - from.y) * moveIndex) / MOVE_COUNT,
    })),
  );
  return dispatchFrames(page, frames);
}

/** Moves one finger through `points`. */
export function touchPath(page: Page, points: Point[]): Promise<void> {
  return dispatchFrames(
    page,
    points.map((point) => [point]),
  );
}

/** Sends real touch events. Each frame has the position of every finger. */
async function dispatchFrames(page: Page, frames: Point[][]): Promise<void> {
  // Unlike a locator's tap, a raw touch does not wait for the double-tap guard, which is an animation of the body.
  await page.evaluate(async () => {
    await Promise.all(document.body.getAnimations().map(({ finished }) => finished));
  });
  const session = await page.context().newCDPSession(page);
  for (const [moveIndex, points] of frames.entries()) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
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

/** Plays a sequence of contacts. Each maps a finger's id to its position; a finger that it omits has lifted. */
export async function touchInSequence(page: Page, ...contacts: Record<number, Point>[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  let previousPoints = [];
  for (const contact of [...contacts, {}]) {
    const points = Object.entries(contact).map(([id, point]) => ({ id: Number(id), ...point }));
    const liftedPoints = previousPoints.filter(({ id }) => !contact[id]);
    const type = points.length > previousPoints.length ? 'touchStart' : 'touchMove';
    await session.send(
      'Input.dispatchTouchEvent',
      liftedPoints.length > 0
        ? { type: 'touchEnd', touchPoints: liftedPoints }
        : { type, touchPoints: points },
    );
    previousPoints = points;
  }
  await session.detach();
}

/** Taps one spot twice. The guard runs on the animation clock, which is stopped meanwhile. */
export async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y } = await getCenter(control);
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
  const element = await control.elementHandle();
  await page.touchscreen.tap(x, y);
  await page.waitForFunction(
    ([button, ...point]) => !button.contains(document.elementFromPoint(...point)),
    [element, x, y],
  );
  await page.touchscreen.tap(x + 4, y - 4);
  await session.send('Animation.setPlaybackRate', { playbackRate: 1 });
  await session.detach();
}

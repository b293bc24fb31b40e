import type { Point } from '@sunbula/core/pictures';

export const SCENE_WIDTH = 96;
export const SCENE_HEIGHT = 56;
export const TILE_SIZE = 18;

/** A miniature of an input, without its content, so that a demonstration never suggests an answer. */
export interface Scene {
  /** The centres of the cards and of the empty slots. */
  cards: Point[];
  slots: Point[];
  from: Point;
  to: Point;
  /** Whether the hand moves to `to` with the tile; otherwise it taps and the tile moves alone. */
  isDrag?: boolean;
  /** The drag draws a line in place of moving the tile. */
  isLine?: boolean;
}

const createRow = (y: number, ...xs: number[]) => xs.map((x): Point => [x, y]);

const TAP_SCENE: Scene = { cards: createRow(22, 22, 48, 74), slots: [], from: [48, 22], to: [48, 22] };
const FILL_SCENE: Scene = {
  cards: createRow(38, 22, 48, 74),
  slots: [[48, 12]],
  from: [22, 38],
  to: [48, 12],
};

export const GESTURE_SCENES = {
  match: {
    cards: [...createRow(13, 18, 78), ...createRow(38, 18, 78)],
    slots: [],
    from: [78, 13],
    to: [18, 38],
    isDrag: true,
    isLine: true,
  },
  order: { cards: createRow(22, 48, 74), slots: [[22, 22]], from: [74, 22], to: [22, 22], isDrag: true },
  sort: {
    cards: createRow(12, 22, 48, 74),
    slots: createRow(38, 26, 70),
    from: [48, 12],
    to: [26, 38],
    isDrag: true,
  },
  label: FILL_SCENE,
  fill: FILL_SCENE,
  tapOne: TAP_SCENE,
  tapAll: TAP_SCENE,
  columns: { ...FILL_SCENE, slots: createRow(12, 26, 48, 70), from: [48, 38], to: [70, 12] },
} satisfies Record<string, Scene>;

/** Tracing has no scene, because its board shows the gesture. */
export type GestureName = keyof typeof GESTURE_SCENES | 'trace';

export type Point = [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** `wide` spans a step's panel; `compact` fits an option card or half a panel. */
export type PictureLayout = 'wide' | 'compact';

/** An element is visible from `stage` to `lastStage`, or to the end without one. */
export interface StageRange {
  stage: number;
  lastStage?: number;
}

export interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
  /** An overlay is painted over the images; any other shape under them. */
  isOverlay?: boolean;
  /** The region whose label this shape points from. It is hidden with that label. */
  regionId?: string;
}

export interface Shape
  extends StageRange, Required<Omit<ShapeStyle, 'regionId'>>, Pick<ShapeStyle, 'regionId'> {
  /** SVG path data. */
  path: string;
}

/** One line of text, which may hold mathematical notation. `y` is its vertical centre. */
export interface Label extends StageRange {
  text: string;
  x: number;
  y: number;
  anchor: 'left' | 'center' | 'right';
  size: number;
  color: string;
  direction: 'rtl' | 'ltr';
  /** The region that this label names. It is hidden while a question asks for that region. */
  regionId?: string;
}

export interface DrawingImage extends StageRange, Box {
  url: string;
}

/** A part that a question can ask for. (x, y) is a point inside it. */
export interface Region {
  id: string;
  label: string;
  x: number;
  y: number;
  polygons: Point[][];
  /** A question marks (x, y) with a dot, because the region has no visible frame. */
  hasMarker: boolean;
}

/** One unit is one point on a 360 pt screen. The origin is the top left corner in both directions. */
export interface Drawing {
  width: number;
  height: number;
  /** What a screen reader says, and what replaces a picture whose files fail to load. */
  description: string;
  stageCount: number;
  shapes: Shape[];
  labels: Label[];
  images: DrawingImage[];
  regions: Region[];
}

/** Filters `elements` to those visible at `stage`. The default is the finished picture. */
export function selectVisible<Element extends StageRange>(elements: Element[], stage = Infinity): Element[] {
  return elements.filter((element) => element.stage <= stage && stage <= (element.lastStage ?? Infinity));
}

/** The presentation attributes of a shape's `<path>`, named as in React. */
export function getPathAttributes({ path, fill, stroke, strokeWidth, isDashed }: Shape) {
  return {
    d: path,
    fill,
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...(isDashed && { strokeDasharray: '5 6' }),
  } as const;
}

/** An invalid picture source. Its message is written for the editor. */
export class PictureError extends Error {}

import type { Language } from '../api/fields';
import type { Diagram, Picture } from '../steps/picture';
import { detectTextDirection } from '../text/arabic';
import { getLanguageDirection } from '../text/direction';
import { groupLongNumbers, joinDigitGroups, toTextbookNotation } from '../text/numerals';
import type { Box, DrawingImage, Label, Point, Region, Shape, ShapeStyle, StageRange } from './drawing';
import {
  createCenteredBox,
  getBounds,
  getCenter,
  listAdjacentPairs,
  listCorners,
  roundValue,
} from './geometry';
import { COLORS } from './palette';
import { estimateTextHeight, estimateTextWidth } from './text-metrics';

export const WIDE_WIDTH = 292;

export type LabelStyle = Partial<Pick<Label, 'anchor' | 'size' | 'color' | 'regionId'>> & {
  /** Keeps the digits and the size as written. */
  isVerbatim?: boolean;
};

/** A shape whose `path` is relative to (x, y), so that moving it needs no path parsing. */
type RelativeShape = Shape & { x: number; y: number };

/** The share of a label's width that lies to the left of its x. */
export const ANCHOR_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Collects the elements of one kind. Coordinates may be negative: a drawing is cropped to its content. */
export class Canvas {
  readonly shapes: RelativeShape[] = [];
  readonly labels: Label[] = [];
  readonly images: DrawingImage[] = [];
  readonly regions: Region[] = [];
  readonly language: Language;
  /** Multiplies an x offset so that it runs in the reading direction. */
  readonly directionSign: 1 | -1;
  readonly isCompact: boolean;
  /** The stage at which new elements appear. */
  stage = 0;
  private isTransient = false;
  private readonly extentPoints: Point[] = [];

  constructor(
    private readonly picture: Picture,
    /** The width that the content should fit. Wider content is scaled down when displayed. */
    readonly width: number,
    readonly diagram?: Diagram,
  ) {
    this.language = picture.language ?? 'ar';
    this.directionSign = this.language === 'ar' ? -1 : 1;
    this.isCompact = width < WIDE_WIDTH;
  }

  getBounds(): Box {
    return getBounds(this.extentPoints);
  }

  beginStage(): void {
    this.stage++;
  }

  /** What `draw` adds is visible during the current stage only. */
  drawTransient(draw: () => void): void {
    this.isTransient = true;
    draw();
    this.isTransient = false;
  }

  selectText(arabic: string, english: string): string {
    return this.language === 'ar' ? arabic : english;
  }

  formatText(text: string | number): string {
    return this.language === 'ar' && !/[a-z]/i.test(String(text))
      ? joinDigitGroups(groupLongNumbers(toTextbookNotation(String(text)))).replaceAll('?', '؟')
      : String(text);
  }

  getEmojiName(emoji: string): string {
    return this.picture.emoji?.[emoji]?.name ?? emoji;
  }

  /** Includes `box` in the drawing's bounds. */
  reserveBox(box: Box): void {
    this.extentPoints.push(...listCorners(box));
  }

  addLine(from: Point, to: Point, style?: ShapeStyle): void {
    this.addPolyline([from, to], style);
  }

  addPolyline(points: Point[], style?: ShapeStyle, closingCommand = ''): void {
    const offsets = listAdjacentPairs(points).map(
      ([from, to]) => `l${roundValue(to[0] - from[0], 2)} ${roundValue(to[1] - from[1], 2)}`,
    );
    this.addPath(points[0] ?? [0, 0], offsets.join('') + closingCommand, getBounds(points), style);
  }

  addPolygon(points: Point[], style?: ShapeStyle): void {
    this.addPolyline(points, style, 'z');
  }

  addRectangle(box: Box, style?: ShapeStyle, radius = 0): void {
    if (radius === 0) return this.addPolygon(listCorners(box), style);
    const [width, height] = [roundValue(box.width - 2 * radius, 2), roundValue(box.height - 2 * radius, 2)];
    const turn = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
    const path = `h${width}${turn(1, 1)}v${height}${turn(-1, 1)}h${-width}${turn(-1, -1)}v${-height}${turn(1, -1)}z`;
    this.addPath([box.x + radius, box.y], path, box, style);
  }

  addCircle([x, y]: Point, exactRadius: number, style?: ShapeStyle): void {
    const radius = roundValue(exactRadius, 2);
    const halves = [2, -2].map((factor) => `a${radius} ${radius} 0 1 1 ${factor * radius} 0`);
    this.addPath([x - radius, y], `${halves.join('')}z`, createCenteredBox([x, y], 2 * radius), style);
  }

  addDot(center: Point, radius = 4, fill: string = COLORS.ink): void {
    this.addCircle(center, radius, { fill, stroke: 'none' });
  }

  addLabel(content: string | number, [x, y]: Point, { isVerbatim, ...style }: LabelStyle = {}): void {
    const text = isVerbatim ? String(content) : this.formatText(content);
    if (!text) return;
    const { size = 20, anchor = 'center', color = COLORS.ink, regionId } = style;
    const direction = detectTextDirection(text, getLanguageDirection(this.language));
    // Arabic-Indic digits are small and stand high in their line.
    const metrics =
      !isVerbatim && /^[٠-٩][٠-٩,:°٪\s]*$/.test(text)
        ? { y: y + 0.06 * size, size: 1.12 * size }
        : { y, size };
    this.labels.push({ text, x, ...metrics, anchor, color, direction, regionId, ...this.getStageRange() });
    const [width, height] = [
      estimateTextWidth(text, size),
      isVerbatim ? size : estimateTextHeight(text, size),
    ];
    this.reserveBox({ x: x - ANCHOR_RATIOS[anchor] * width, y: y - height / 2, width, height });
  }

  addImage(url: string, box: Box): void {
    this.images.push({ url, ...box, ...this.getStageRange() });
    this.reserveBox(box);
  }

  addEmoji(emoji: string, center: Point, size: number): void {
    const url = this.picture.emoji?.[emoji]?.image;
    const box = createCenteredBox(center, size);
    if (url) return this.addImage(url, box);
    this.addLabel(emoji, center, { size: 0.74 * size });
    this.reserveBox(box);
  }

  addRegion(id: string | number, label: string | number, outline: Box | Point[], anchor?: Point): void {
    const polygon = Array.isArray(outline) ? outline : listCorners(outline);
    const [x, y] = anchor ?? getCenter(getBounds(polygon));
    this.regions.push({
      id: String(id),
      label: this.formatText(label),
      x,
      y,
      polygons: [polygon],
      hasMarker: Boolean(anchor),
    });
    this.extentPoints.push(...polygon);
  }

  private getStageRange(): StageRange {
    return { stage: this.stage, lastStage: this.isTransient ? this.stage : undefined };
  }

  private addPath([x, y]: Point, path: string, bounds: Box, style: ShapeStyle = {}): void {
    const {
      fill = 'none',
      stroke = COLORS.ink,
      strokeWidth = 2,
      isDashed = false,
      isOverlay = false,
    } = style;
    this.shapes.push({
      x,
      y,
      path,
      fill,
      stroke,
      strokeWidth,
      isDashed,
      isOverlay,
      regionId: style.regionId,
      ...this.getStageRange(),
    });
    this.reserveBox(bounds);
  }
}

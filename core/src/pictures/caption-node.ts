import type { Canvas } from './canvas';
import type { Box, Point } from './drawing';
import { createCenteredBox, getCenter, interpolatePoints } from './geometry';
import { describeCaption, drawArrow, drawCaption, measureCaptionHeight, type Caption } from './marks';
import { COLORS, type Tone } from './palette';

const [TEXT_SIZE, PADDING] = [18, 5];

export function measureNodeHeight(captions: Caption[], width: number): number {
  return (
    2 * PADDING +
    Math.max(26, ...captions.map((caption) => measureCaptionHeight(caption, TEXT_SIZE, width - 2 * PADDING)))
  );
}

/** Draws a framed caption as the next numbered region. */
export function drawNode(canvas: Canvas, caption: Caption, box: Box, { tint, stroke }: Tone): void {
  canvas.addRectangle(box, { fill: tint, stroke, strokeWidth: 1.5 }, 10);
  drawCaption(
    canvas,
    caption,
    createCenteredBox(getCenter(box), box.width - 2 * PADDING, box.height),
    TEXT_SIZE,
  );
  canvas.addRegion(canvas.regions.length + 1, describeCaption(canvas, caption), box);
}

/** Returns where the line from the centre of `box` to `target` is just outside the box. */
function getExitPoint(box: Box, target: Point): Point {
  const [x, y] = getCenter(box);
  const ratio = Math.min(
    (box.width / 2 + 3) / Math.abs(target[0] - x),
    (box.height / 2 + 3) / Math.abs(target[1] - y),
  );
  return interpolatePoints([x, y], target, ratio);
}

export function connectNodes(canvas: Canvas, from: Box, to: Box): void {
  const points = [getExitPoint(from, getCenter(to)), getExitPoint(to, getCenter(from))];
  drawArrow(canvas, points, { stroke: COLORS.muted, strokeWidth: 2.5 });
}

/** Draws one node per stage, each with an arrow from the previous one. Returns the description. */
export function drawNodeChain(canvas: Canvas, nodes: { caption: Caption; box: Box; tone: Tone }[]): string {
  for (const [index, { caption, box, tone }] of nodes.entries()) {
    canvas.stage = index;
    const previous = nodes[index - 1];
    if (previous) connectNodes(canvas, previous.box, box);
    drawNode(canvas, caption, box, tone);
  }
  return canvas.regions.map(({ label }) => label).join(canvas.selectText('، ثم ', ', then '));
}

import type { Box } from '@sunbula/core/pictures';
import sharp from 'sharp';
import { PAGE_COLORS } from './page-html';

type Color = number[];

const FIGURE_COLOR_COUNT = 16;

function parseColor(hex: string): Color {
  return [...Buffer.from(hex.slice(1), 'hex')];
}

function mixColors(from: Color, to: Color): Color {
  return from.map((channel, index) => Math.round((channel + (to[index] ?? 0)) / 2));
}

/** The layout's colours, and the two intermediate ones that smooth the edges of letters. */
function createTextPalette(subjectColor: string): Color[] {
  const [paper, ink, accent] = [
    parseColor(PAGE_COLORS.paper),
    parseColor(PAGE_COLORS.ink),
    parseColor(subjectColor),
  ];
  return [paper, parseColor(PAGE_COLORS.panel), ink, accent, mixColors(paper, accent), mixColors(paper, ink)];
}

/** A difference in hue outweighs one in brightness, so that the edge of a black letter stays grey. */
function getColorDistance(first: Color, second: Color): number {
  const differences = first.map((channel, index) => channel - (second[index] ?? 0));
  return Math.hypot(...differences) + 2 * (Math.max(...differences) - Math.min(...differences));
}

/** Replaces each RGB pixel of `pixels` with the nearest colour of `palette`. */
function applyPalette(pixels: Buffer, palette: Color[]): void {
  const nearestColors = new Map<number, number>();
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const value = pixels.readUIntBE(offset, 3);
    if (!nearestColors.has(value)) {
      const getDistance = (color: Color) => getColorDistance(color, [...pixels.subarray(offset, offset + 3)]);
      const nearestColor = palette.reduce((best, color) =>
        getDistance(color) < getDistance(best) ? color : best,
      );
      nearestColors.set(value, Buffer.from(nearestColor).readUIntBE(0, 3));
    }
    pixels.writeUIntBE(nearestColors.get(value) ?? value, offset, 3);
  }
}

/**
 * Encodes a page as lossless WebP with few colours: a fixed palette for text, and one of its own for each
 * figure. That is smaller than lossy WebP at any legible quality, and letters stay sharp under zoom.
 */
export async function encodePage(
  screenshot: Buffer,
  figureBoxes: Box[],
  subjectColor: string,
): Promise<Buffer> {
  const { data: pixels, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  applyPalette(pixels, createTextPalette(subjectColor));
  const figures = await Promise.all(
    figureBoxes.map(async ({ x, y, width, height }) => {
      const region = {
        left: Math.round(x),
        top: Math.round(y),
        width: Math.floor(width),
        height: Math.floor(height),
      };
      const input = await sharp(screenshot)
        .extract(region)
        .png({ colours: FIGURE_COLOR_COUNT, dither: 0 })
        .toBuffer();
      return { input, left: region.left, top: region.top };
    }),
  );
  return sharp(pixels, { raw: info })
    .composite(figures)
    .webp({ lossless: true, effort: 5, quality: 60 })
    .toBuffer();
}

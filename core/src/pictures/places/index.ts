import type { PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { PictureError, type Box } from '../drawing';
import { createRange, getCenter } from '../geometry';
import { drawParagraph, joinDescriptions } from '../marks';
import { COLORS, getSeriesTone } from '../palette';
import { formatPlaceValue, getPlaceHeading, getPlaceName } from '../place-names';

const PERIOD_NAMES = {
  ar: ['الواحدات', 'الآلاف', 'الملايين', 'المليارات'],
  en: ['Ones', 'Thousands', 'Millions', 'Billions'],
};
const INITIALS = { ar: ['آ', 'ع', 'م'], en: ['O', 'T', 'H'] };
const MAX_UNGROUPED_DIGIT_COUNT = 5;
const MIN_NAMED_CELL_WIDTH = 44;
const [PERIOD_HEIGHT, ROW_HEIGHT] = [30, 46];

function drawCell(canvas: Canvas, box: Box, text: string, size: number, fill: string): void {
  canvas.addRectangle(box, { fill, stroke: COLORS.muted, strokeWidth: 1.5 });
  drawParagraph(canvas, text, getCenter(box), box.width - 2, { size });
}

function parseNumeral(word: string) {
  const [, whole, decimals = ''] = /^([\d?]{1,12})(?:[.,٫]([\d?]{1,3}))?$/.exec(word) ?? [];
  if (whole && (!decimals || whole.length <= 3)) return { whole, decimals };
  throw new PictureError(`expected up to 12 digits, or up to 3 on each side of a decimal point; got ${word}`);
}

/** The ones are on the right in both languages. A long number is grouped in periods of three. */
export const places: PictureKind = {
  examples: ['places 4072', 'places 352 3?8', 'places 12.75', 'places 348215', 'places 52300419'],
  draw(input, canvas) {
    const numerals = input.requireWords(1, 3).map(parseNumeral);
    const digitCount = Math.max(...numerals.map(({ whole }) => whole.length));
    const decimalCount = Math.max(...numerals.map(({ decimals }) => decimals.length));
    const periodCount = digitCount > MAX_UNGROUPED_DIGIT_COUNT ? Math.ceil(digitCount / 3) : 0;
    const exponents = createRange((3 * periodCount || digitCount) + decimalCount).map(
      (index) => index - decimalCount,
    );
    const width = Math.max(periodCount ? 24 : 46, Math.min(76, canvas.width / exponents.length));
    const hasLongHeadings = !periodCount && (digitCount > 3 || decimalCount > 0);
    const headingHeight = hasLongHeadings ? (decimalCount > 0 && width < 70 ? 72 : 54) : 32;
    const getBox = (exponent: number, y: number, height: number) => ({
      x: -(exponent + 1) * width,
      y,
      width,
      height,
    });

    for (const index of createRange(periodCount)) {
      const box = {
        ...getBox(3 * index + 2, -headingHeight - PERIOD_HEIGHT, PERIOD_HEIGHT),
        width: 3 * width,
      };
      drawCell(
        canvas,
        box,
        PERIOD_NAMES[canvas.language][index] ?? '',
        periodCount > 3 ? 16 : 18,
        getSeriesTone(index).fill,
      );
    }
    for (const exponent of exponents) {
      const periodIndex = Math.floor(exponent / 3);
      const nameExponent = periodCount ? exponent % 3 : exponent;
      const heading =
        width < MIN_NAMED_CELL_WIDTH
          ? INITIALS[canvas.language][nameExponent]
          : getPlaceHeading(canvas, nameExponent);
      const { tint } = getSeriesTone(periodCount ? periodIndex : exponent + 6);
      drawCell(
        canvas,
        getBox(exponent, -headingHeight, headingHeight),
        heading ?? '',
        width < 70 ? 16 : 18,
        tint,
      );
      const name = `${getPlaceName(canvas, nameExponent)} ${periodCount ? PERIOD_NAMES[canvas.language][periodIndex] : ''}`;
      const outline = getBox(exponent, -headingHeight, headingHeight + numerals.length * ROW_HEIGHT);
      canvas.addRegion(formatPlaceValue(exponent), name.trim(), outline);
    }
    for (const [rowIndex, { whole, decimals }] of numerals.entries()) {
      canvas.stage = rowIndex;
      for (const exponent of exponents) {
        const digit = (exponent < 0 ? decimals : whole).at(-1 - exponent) ?? '';
        const size = digit === '?' ? Math.min(24, 0.7 * width) : 32;
        drawCell(canvas, getBox(exponent, rowIndex * ROW_HEIGHT, ROW_HEIGHT), digit, size, COLORS.surface);
      }
      if (!decimals) continue;
      canvas.addDot([0, (rowIndex + 0.7) * ROW_HEIGHT], 10, COLORS.surface);
      canvas.addLabel(canvas.selectText(',', '.'), [0, (rowIndex + 0.45) * ROW_HEIGHT], {
        size: 36,
        color: COLORS.accent,
      });
    }
    return `${canvas.selectText('لوحة المنازل', 'Place value table')}: ${joinDescriptions(canvas, input.words)}`;
  },
};

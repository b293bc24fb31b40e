import { parseInteger, parseValue, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createArc, createCenteredBox, createRange, listAdjacentPairs, roundValue } from '../geometry';
import { drawArrow, drawValue, joinDescriptions } from '../marks';
import { BLUE, COLORS } from '../palette';
import { estimateTextHeight, estimateTextWidth, fitTextSize } from '../text-metrics';

const MIN_LABEL_SIZE = 17;

function formatTick(value: number, denominator: number): string {
  const rounded = roundValue(value);
  return denominator && !Number.isInteger(rounded)
    ? `${roundValue(value * denominator, 3)}/${denominator}`
    : String(rounded);
}

function drawJump(canvas: Canvas, startX: number, endX: number, text: string): void {
  const radius = Math.abs(endX - startX) / 2;
  const height = Math.min(radius + 6, 26);
  const center: Point = [(startX + endX) / 2, -8];
  const [from, to] = endX > startX ? [180, 0] : [0, 180];
  drawArrow(canvas, createArc(center, radius, from, to, height / (radius || 1)), { stroke: BLUE.stroke });
  if (estimateTextWidth(text, 18) > 2 * radius + 4) return;
  canvas.addLabel(text, [center[0], -8 - height - estimateTextHeight(text, 18) / 2], {
    size: 18,
    color: BLUE.stroke,
  });
}

/** Values increase to the right in both languages. Labels that would collide alternate between two rows. */
export const line: PictureKind = {
  examples: [
    'line 0 100 by 10 mark 30 40',
    'line 0 10 jump 3 7 9',
    'line 10 15 ask 13',
    'line 0 2 by 1/4 mark 3/4',
    'line 20000 30000 by 2000 mark 28000',
    'line 0 20 labels 0 10 20 mark 14',
  ],
  options: ['by', 'mark', 'jump', 'ask', 'labels'],
  draw(input, canvas) {
    const [min = 0, max = 0] = input.requireWords(2).map((word) => parseValue(word, 'an end of the line'));
    const interval = input.getValue('by', 1);
    const intervalCount = parseInteger(
      roundValue((max - min) / interval),
      "the number line's interval count",
      1,
      20,
    );
    const denominator = Number(input.getText('by').split('/')[1] ?? 0);
    const formatValue = (value: number) => formatTick(value, denominator);
    const getValues = (option: string) => input.getValues(option, min, max);
    const ticks = createRange(intervalCount + 1).map((index) => min + index * interval);
    const [marks = [], askedTexts = [], labelTexts = []] = ['mark', 'ask', 'labels'].map((option) =>
      getValues(option).map(formatValue),
    );
    const texts = input.hasOption('labels') ? [...labelTexts, ...askedTexts] : ticks.map(formatValue);

    const length = canvas.width - 44;
    const getX = (value: number) => ((value - min) / (max - min)) * length;
    const labelledTicks = ticks.filter((tick) => texts.includes(formatValue(tick)));
    const spacing = Math.min(
      length,
      ...listAdjacentPairs(labelledTicks).map(([from, to]) => getX(to) - getX(from)),
    );
    const fitSize = (span: number) =>
      fitTextSize(
        texts.map((text) => canvas.formatText(text)),
        span * spacing - 5,
        24,
      );
    const labelSpan = createRange(21).find((span) => fitSize(span) >= MIN_LABEL_SIZE) ?? 20;
    const [size, labelInterval] = [
      Math.min(fitSize(labelSpan), labelSpan > 1 ? 20 : 24),
      Math.ceil(labelSpan / 2),
    ];
    const rowHeight = Math.max(0, ...texts.map((text) => estimateTextHeight(text, size)));

    drawArrow(canvas, [
      [0, 0],
      [length + 20, 0],
    ]);
    drawArrow(canvas, [
      [0, 0],
      [-20, 0],
    ]);
    for (const tick of ticks) {
      const [x, text, labelIndex] = [
        getX(tick),
        formatValue(tick),
        labelledTicks.indexOf(tick) / labelInterval,
      ];
      const isAsked = askedTexts.includes(text);
      const top = labelSpan > 1 && labelIndex % 2 === 1 ? rowHeight + 6 : 8;
      if (top > 8) canvas.addLine([x, 0], [x, top], { stroke: COLORS.grid, strokeWidth: 1 });
      canvas.addLine([x, -7], [x, 7]);
      canvas.addRegion(text, text, createCenteredBox([x, 0], Math.min(length / intervalCount, 40), 30), [
        x,
        0,
      ]);
      if (!isAsked && (labelIndex < 0 || !Number.isInteger(labelIndex))) continue;
      if (labelInterval > 1) canvas.addLine([x, -11], [x, 11], { strokeWidth: 3 });
      const color = marks.includes(text) ? COLORS.accent : COLORS.ink;
      drawValue(canvas, isAsked ? '?' : text, [x, top + 3 + rowHeight / 2], { size, color });
    }
    for (const value of [...getValues('mark'), ...getValues('jump').slice(0, 1)])
      canvas.addDot([getX(value), 0], 6.5, COLORS.accent);
    const jumps = listAdjacentPairs(getValues('jump')).map(([from, to]) => {
      const text = (to > from ? '+' : '−') + formatValue(Math.abs(to - from));
      canvas.beginStage();
      drawJump(canvas, getX(from), getX(to), text);
      canvas.addDot([getX(to), 0], 5.5, BLUE.stroke);
      return `${formatValue(from)} ${text}`;
    });
    return joinDescriptions(canvas, [
      canvas.selectText(`خط أعداد من ${min} إلى ${max}`, `Number line from ${min} to ${max}`),
      ...marks.filter((text) => !askedTexts.includes(text)),
      ...jumps,
    ]);
  },
};

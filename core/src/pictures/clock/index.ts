import { parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createCenteredBox, createRange, getPolarPoint } from '../geometry';
import { createSegmentOutline } from '../marks';
import { BLUE, COLORS, GOLD, RED } from '../palette';

const CENTER: Point = [0, 0];

function drawFace(canvas: Canvas, radius: number, hasMinuteLabels: boolean): void {
  canvas.addCircle(CENTER, radius + 2, { fill: COLORS.surface, stroke: GOLD.fill, strokeWidth: 5 });
  for (const minute of createRange(60)) {
    const getPoint = (distance: number) => getPolarPoint(CENTER, distance, 90 - 6 * minute);
    const isHour = minute % 5 === 0;
    canvas.addLine(getPoint(radius * (isHour ? 0.91 : 0.95)), getPoint(radius - 1), {
      strokeWidth: isHour ? 2 : 1,
    });
    if (!isHour) continue;
    canvas.addLabel(minute / 5 || 12, getPoint(0.75 * radius), { size: canvas.isCompact ? 16 : 20 });
    if (hasMinuteLabels) canvas.addLabel(minute, getPoint(radius + 18), { size: 16, color: BLUE.stroke });
  }
}

export const clock: PictureKind = {
  examples: ['clock 3:30', 'clock 9:15 minutes', 'clock 7:05 digital'],
  options: ['digital', 'minutes'],
  draw(input, canvas) {
    const [hourText, minuteText = '0'] = input.requireWords(1).join('').split(':');
    const [hour, minute] = [
      parseInteger(hourText, 'the hour', 0, 24),
      parseInteger(minuteText, 'the minute', 0, 59),
    ];
    const time = `${hour}:${String(minute).padStart(2, '0')}`;
    const description = canvas.selectText(`ساعة تشير إلى ${time}`, `A clock showing ${time}`);
    if (input.hasFlag('digital')) {
      canvas.addRectangle(createCenteredBox(CENTER, 128, 66), BLUE, 14);
      canvas.addRectangle(createCenteredBox(CENTER, 112, 50), { ...BLUE, fill: COLORS.surface }, 8);
      canvas.addLabel(time, CENTER, { size: 36 });
      return description;
    }
    const radius = canvas.isCompact ? 62 : 88;
    drawFace(canvas, radius, input.hasFlag('minutes'));
    const hands = [
      {
        id: 'hour',
        name: canvas.selectText('عقرب الساعات', 'hour hand'),
        turn: (hour + minute / 60) / 12,
        length: 0.4,
        stroke: RED.stroke,
        strokeWidth: 6,
      },
      {
        id: 'minute',
        name: canvas.selectText('عقرب الدقائق', 'minute hand'),
        turn: minute / 60,
        length: 0.62,
        stroke: BLUE.stroke,
        strokeWidth: 3.5,
      },
    ];
    for (const [index, { id, name, turn, length, ...style }] of hands.entries()) {
      canvas.stage = index;
      const tip = getPolarPoint(CENTER, length * radius, 90 - 360 * turn);
      canvas.addLine(CENTER, tip, style);
      canvas.addRegion(id, name, createSegmentOutline(CENTER, tip), tip);
      canvas.addDot(CENTER, 5);
    }
    return description;
  },
};

import { PictureError, type Point } from '../drawing';
import { createRange, getPolarPoint, sumValues } from '../geometry';

/** Returns every interior angle that follows from the given ones. An unknown angle is NaN. */
type AngleRule = (...angles: number[]) => number[];

const completeParallelogram: AngleRule = (first, second, third, fourth) => {
  const angle = first || third || 180 - (second || fourth);
  return [angle, 180 - angle, angle, 180 - angle];
};

const completeTrapezoid: AngleRule = (first, second, third, fourth) => {
  const [left, right] = [first || 180 - fourth, second || 180 - third];
  return [left || right, right || left, 180 - (right || left), 180 - (left || right)];
};

const ANGLE_RULES: Partial<Record<string, AngleRule>> = {
  triangle: (...angles) => angles.slice(0, 3),
  'right-triangle': (_, second, third) => [90, second, third],
  quadrilateral: (...angles) => angles,
  rhombus: completeParallelogram,
  parallelogram: completeParallelogram,
  trapezoid: completeTrapezoid,
  'right-trapezoid': (_, second, third) => completeTrapezoid(90, second, third, 90),
};

/**
 * Constructs the shape `name` from the labels of its angles, as tangents of a circle. Unknown angles share
 * the remainder of the angle sum equally. Returns undefined if the labels do not determine the shape.
 */
export function constructFromAngles(name: string, labels: string[]): Point[] | undefined {
  const givenAngles = createRange(4).map((index) =>
    Number(labels[index]?.replace('°', '').replace(/[,٫]/, '.')),
  );
  const knownAngles = ANGLE_RULES[name]?.(...givenAngles);
  if (!knownAngles || givenAngles.every(Number.isNaN)) return undefined;
  const angleSum = 180 * (knownAngles.length - 2);
  const share =
    (angleSum - sumValues(knownAngles.map((angle) => angle || 0))) / knownAngles.filter(Number.isNaN).length;
  const angles = knownAngles.map((angle) => (Number.isNaN(angle) ? share : angle));
  const isInvalid = (angle: number, index: number) =>
    angle <= 0 || angle >= 180 || Math.abs(angle - Number(givenAngles[index])) > 1e-6;
  if (Math.abs(sumValues(angles) - angleSum) > 1e-6 || angles.some(isInvalid))
    throw new PictureError(`no ${name} has the angles ${labels.join(' ')}`);

  // Without a longer base, a parallelogram would be a rhombus.
  const baseExtension = /parallelogram|trapezoid/.test(name) ? 1.2 : 0;
  let normalBearing = (angles[0] ?? 0) - 270;
  return angles.map((angle, index) => {
    const turn = 180 - angle;
    normalBearing += turn;
    const center: Point = [index === 1 || index === 2 ? baseExtension : 0, 0];
    return getPolarPoint(center, 1 / Math.cos((turn * Math.PI) / 360), normalBearing - turn / 2);
  });
}

type CurvePoint = [input: number, output: number];

/** Interpolates linearly between points in ascending order of input, and is constant outside them. */
export function interpolateCurve(input: number, first: CurvePoint, ...[next, ...rest]: CurvePoint[]): number {
  if (!next || input <= first[0]) return first[1];
  if (input >= next[0]) return interpolateCurve(input, next, ...rest);
  return first[1] + ((next[1] - first[1]) * (input - first[0])) / (next[0] - first[0]);
}

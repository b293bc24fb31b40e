import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clampTransform, createGeometry, getRegionTransform, zoomTransform } from './zoom-geometry';

const TOLERANCE = 1e-6;
const OPTIONS = { seed: 1, numRuns: 300 };
const createSize = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const createNumber = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const geometries = fc
  .tuple(createSize(200, 1600), createSize(1, 6000))
  .map(([viewport, image]) => createGeometry(viewport, image));
const transforms = fc.record({
  scale: createNumber(0, 40),
  x: createNumber(-9000, 9000),
  y: createNumber(-9000, 9000),
});
const AXES = [
  ['x', 'width'],
  ['y', 'height'],
];

/** The viewport coordinate of a fraction of the page along one axis. */
function projectFraction({ viewport, page }, transform, [axis, side], fraction) {
  return viewport[side] / 2 + transform[axis] + (fraction - 0.5) * page[side] * transform.scale;
}

it('centres a page that fits, and leaves no gap beside one that does not', () => {
  fc.assert(
    fc.property(geometries, transforms, (geometry, requested) => {
      const transform = clampTransform(geometry, requested);
      for (const axis of AXES) {
        const startGap = projectFraction(geometry, transform, axis, 0);
        const endGap = geometry.viewport[axis[1]] - projectFraction(geometry, transform, axis, 1);
        if (Math.max(startGap, endGap) > TOLERANCE) expect(startGap).toBeCloseTo(endGap);
      }
    }),
    OPTIONS,
  );
});

it('shows all of any region of any page shape', () => {
  const regions = fc
    .tuple(createNumber(0, 1), createNumber(0, 1), createNumber(0.01, 1), createNumber(0.01, 1))
    .map(([x, y, width, height]) => ({ x: x * (1 - width), y: y * (1 - height), width, height }));
  fc.assert(
    fc.property(geometries, regions, (geometry, region) => {
      const transform = getRegionTransform(geometry, region);
      for (const axis of AXES) {
        const [start, length] = axis.map((key) => region[key]);
        expect(projectFraction(geometry, transform, axis, start)).toBeGreaterThan(-TOLERANCE);
        expect(projectFraction(geometry, transform, axis, start + length)).toBeLessThan(
          geometry.viewport[axis[1]] + TOLERANCE,
        );
      }
    }),
    OPTIONS,
  );
});

it('keeps the focal point still while zooming in, also at the scale limit', () => {
  const geometry = createGeometry({ width: 400, height: 600 }, { width: 800, height: 1200 });
  fc.assert(
    fc.property(createNumber(0, 1), createNumber(0, 1), createNumber(1, 20), (x, y, factor) => {
      const focalPoint = { x: x * 400, y: y * 600 };
      const transform = zoomTransform(geometry, { scale: 1, x: 0, y: 0 }, factor, focalPoint);
      expect(transform.scale).toBe(Math.min(factor, geometry.maxScale));
      expect(projectFraction(geometry, transform, AXES[0], x)).toBeCloseTo(focalPoint.x);
      expect(projectFraction(geometry, transform, AXES[1], y)).toBeCloseTo(focalPoint.y);
    }),
    OPTIONS,
  );
});

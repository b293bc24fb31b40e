import { createArc, createRange, listCorners, type Point } from '@sunbula/core/pictures';
import { CommandError } from '@sunbula/runtime';
import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';
import parsePath from 'svgpath';
import { createStrokeOutline } from '../polygons';

const SAMPLE_COUNT = 120;

/** Lists `element` and its ancestors, innermost first. */
export function listAncestry(element: Element): Element[] {
  const parent = element.parentNode;
  return parent && parent !== element.ownerDocument
    ? [element, ...listAncestry(parent as Element)]
    : [element];
}

export function getInheritedAttribute(element: Element, name: string): string | undefined {
  const stylePattern = new RegExp(`(?:^|;)\\s*${name}:\\s*([^;]+)`);
  return listAncestry(element)
    .map(
      (ancestor) =>
        stylePattern.exec(ancestor.getAttribute('style') ?? '')?.[1] ?? ancestor.getAttribute(name) ?? '',
    )
    .find(Boolean);
}

function getTransform(element: Element): string {
  return listAncestry(element)
    .map((ancestor) => ancestor.getAttribute('transform'))
    .reverse()
    .join(' ');
}

/** Converts a point from the coordinates of `element` to those of the root. */
export function transformPoint(element: Element, point: Point): Point {
  let result = point;
  parsePath(`M${point}`)
    .transform(getTransform(element))
    .iterate(([, x = 0, y = 0]) => void (result = [x, y]));
  return result;
}

function toPathData(element: Element): string {
  const getNumber = (name: string) => parseFloat(element.getAttribute(name) || '0');
  switch (element.tagName) {
    case 'rect':
      return `M${listCorners({ x: getNumber('x'), y: getNumber('y'), width: getNumber('width'), height: getNumber('height') })}Z`;
    case 'circle':
      return `M${createArc([getNumber('cx'), getNumber('cy')], getNumber('r'))}Z`;
    case 'ellipse':
      return `M${createArc([getNumber('cx'), getNumber('cy')], getNumber('rx'), 0, 360, getNumber('ry') / getNumber('rx'))}Z`;
    case 'line':
      return `M${['x1', 'y1', 'x2', 'y2'].map(getNumber)}`;
    case 'polyline':
      return `M${element.getAttribute('points')}`;
    case 'polygon':
      return `M${element.getAttribute('points')}Z`;
    case 'path':
      return element.getAttribute('d') ?? '';
    default:
      throw new CommandError(
        `<${element.tagName}> cannot be part of a region; add a shape with fill="none" over it`,
      );
  }
}

/** Returns one polygon per subpath. An open, unfilled line is widened by `lineRadius` beyond its stroke. */
export function listOutlines(element: Element, lineRadius: number): Point[][] {
  const pathData = parsePath(toPathData(element))
    .transform(getTransform(element))
    .abs()
    .unarc()
    .round(2)
    .toString();
  const isUnfilled = element.tagName === 'line' || getInheritedAttribute(element, 'fill') === 'none';
  const strokeWidth = parseFloat(getInheritedAttribute(element, 'stroke-width') ?? '1');
  return (pathData.match(/M[^M]+/g) ?? []).map((subpath) => {
    const properties = new SvgPathProperties(subpath);
    const points = createRange(SAMPLE_COUNT + 1).map((index): Point => {
      const { x, y } = properties.getPointAtLength((index / SAMPLE_COUNT) * properties.getTotalLength());
      return [x, y];
    });
    return isUnfilled && !/z/i.test(subpath)
      ? createStrokeOutline(points, lineRadius + strokeWidth / 2)
      : points;
  });
}

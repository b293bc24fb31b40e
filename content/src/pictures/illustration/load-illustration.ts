import path from 'node:path';
import type { Diagram } from '@sunbula/core';
import { getDistance, listEmoji, roundValue, type Point } from '@sunbula/core/pictures';
import { CommandError } from '@sunbula/runtime';
import polygonClipping from 'polygon-clipping';
import { EMOJI_SIZE, getEmojiMarkup } from '../emoji';
import { createSvgFile, memoizeByKey, type DiagramSource } from '../image-file';
import { createLeader, getLabelBox } from '../label-geometry';
import { createSpotOutline, findInteriorPoint, simplifyPoints, toRegionPolygons } from '../polygons';
import { listDescendants, parseSvg, readIllustrationFile } from './illustration-file';
import { getInheritedAttribute, listAncestry, listOutlines, transformPoint } from './svg-geometry';

const GRAPHIC_TAGS = [
  'circle',
  'ellipse',
  'image',
  'line',
  'path',
  'polygon',
  'polyline',
  'rect',
  'text',
  'use',
];
const DEFINITION_TAGS = ['clipPath', 'defs', 'marker', 'mask', 'pattern', 'symbol'];
/** The distance from a line's baseline up to its centre, in em. */
const BASELINE_OFFSET = 0.3;

const getStage = (element: Element) => Number(getInheritedAttribute(element, 'data-stage') ?? 0);
const getRegionId = (element: Element) => getInheritedAttribute(element, 'data-region');
const getText = (element: Element) =>
  (element.textContent ?? '').replace(/\s+/g, ' ').replaceAll('\uFE0F', '').trim();
const getFontSize = (element: Element) => parseFloat(getInheritedAttribute(element, 'font-size') ?? '16');

function parseNumbers(text: string | null): number[] {
  return text?.trim()
    ? text
        .trim()
        .split(/[\s,]+/)
        .map(parseFloat)
    : [];
}

function listGraphics(root: Element): Element[] {
  return listDescendants(root).filter(
    (element) =>
      GRAPHIC_TAGS.includes(element.tagName) &&
      !listAncestry(element).some(({ tagName }) => DEFINITION_TAGS.includes(tagName)),
  );
}

function getTextCenter(element: Element): Point {
  const [x = 0, y = 0] = ['x', 'y'].map((name) => parseNumbers(element.getAttribute(name))[0]);
  return [x, y - BASELINE_OFFSET * getFontSize(element)];
}

function createLabel(element: Element): Diagram['labels'][number] {
  const [localX, localY] = getTextCenter(element);
  const [x, y] = transformPoint(element, [localX, localY]);
  const textAnchor = getInheritedAttribute(element, 'text-anchor');
  const label = {
    text: getText(element),
    x: roundValue(x, 1),
    y: roundValue(y, 1),
    size: roundValue(
      getDistance([x, y], transformPoint(element, [localX + getFontSize(element), localY])),
      1,
    ),
    color: getInheritedAttribute(element, 'fill'),
    anchor: textAnchor === 'middle' ? undefined : textAnchor === 'end' ? 'right' : 'left',
    regionId: getRegionId(element),
    stage: getStage(element) || undefined,
  } as const;
  const [pointX, pointY] = parseNumbers(element.getAttribute('data-point'));
  if (pointX === undefined || pointY === undefined) return label;
  return { ...label, leader: createLeader(getLabelBox(label), transformPoint(element, [pointX, pointY])) };
}

/** Replaces a `<text>` that holds one emoji with a group, and returns the invisible circle that outlines it. */
function inlineEmoji(element: Element): Element {
  const [[x, y], size] = [getTextCenter(element), getFontSize(element)];
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / EMOJI_SIZE})`;
  const markup = `<circle cx="${x}" cy="${y}" r="${size / 2}" fill="none"/><g transform="${transform}">${getEmojiMarkup(getText(element))}</g>`;
  const source = parseSvg(`<svg><g fill="#000" stroke="none">${markup}</g></svg>`, getText(element));
  const group = element.ownerDocument.importNode(source.firstChild as Element, true);
  for (const { name, value } of Array.from(element.attributes))
    if (/^(data-|transform)/.test(name)) group.setAttribute(name, value);
  element.parentNode?.replaceChild(group, element);
  return group.firstChild as Element;
}

function createRegion(
  id: string,
  shapes: Element[],
  labels: Diagram['labels'],
  width: number,
): Diagram['regions'][number] {
  const label =
    shapes.map((shape) => getInheritedAttribute(shape, 'data-label')).find(Boolean) ??
    labels.map(({ text }) => text).join(' ');
  if (!label) throw new CommandError(`the region "${id}" needs a <text> or a data-label that names it`);
  const tolerance = width / 400;
  const outlines = shapes
    .flatMap((shape) => listOutlines(shape, width / 80))
    .map((points) => [simplifyPoints(points, tolerance / 2, 2)]);
  const polygons = toRegionPolygons(polygonClipping.union([], ...outlines), tolerance);
  const [x, y] =
    labels.find(({ leader }) => leader)?.leader?.[1] ??
    (polygons[0] ? findInteriorPoint(polygons[0]) : [labels[0]?.x ?? 0, labels[0]?.y ?? 0]);
  return {
    id,
    label,
    x,
    y,
    polygons: polygons.length > 0 ? polygons : [createSpotOutline([x, y], width / 20)],
  };
}

function createLayer(root: Element, stage: number): DiagramSource['layers'][number] {
  const copy = root.cloneNode(true) as Element;
  for (const element of listGraphics(copy))
    if (getStage(element) !== stage) element.parentNode?.removeChild(element);
  return { file: createSvgFile(String(copy).replace(/\s+/g, ' ')), stage: stage || undefined };
}

/** Splits an illustration into one image per stage, and the labels and regions that the app lays over them. */
export function parseIllustration(markup: string, name: string): DiagramSource {
  const root = parseSvg(markup, `${name}.svg`);
  const viewBox =
    root.getAttribute('viewBox') || `0 0 ${root.getAttribute('width')} ${root.getAttribute('height')}`;
  const [left = 0, top = 0, width, height] = parseNumbers(viewBox);
  if (!width || !height) throw new CommandError(`${name}.svg needs a viewBox`);
  if (left !== 0 || top !== 0) {
    const group = root.ownerDocument.createElement('g');
    group.setAttribute('transform', `translate(${-left} ${-top})`);
    for (const child of Array.from(root.childNodes)) group.appendChild(child);
    root.appendChild(group);
  }
  for (const [key, value] of Object.entries({ width, height, viewBox: `0 0 ${width} ${height}` }))
    root.setAttribute(key, String(value));

  const labels: Diagram['labels'] = [];
  const regionIds = new Set(listGraphics(root).flatMap((element) => getRegionId(element) ?? []));
  const shapes = listGraphics(root).flatMap((element) => {
    if (element.tagName !== 'text') return element;
    const text = getText(element);
    if (listEmoji(text)[0] === text) return inlineEmoji(element);
    if (text) labels.push(createLabel(element));
    element.parentNode?.removeChild(element);
    return [];
  });
  const titleElement = root.getElementsByTagName('title')[0];
  return {
    title: (titleElement && getText(titleElement)) || path.basename(name).replaceAll('-', ' '),
    width,
    height,
    layers: [...new Set(shapes.map(getStage))]
      .sort((first, second) => first - second)
      .map((stage) => createLayer(root, stage)),
    labels,
    regions: [...regionIds].map((id) =>
      createRegion(
        id,
        shapes.filter((shape) => getRegionId(shape) === id),
        labels.filter(({ regionId }) => regionId === id),
        width,
      ),
    ),
  };
}

export const loadIllustration = memoizeByKey((name) =>
  parseIllustration(readIllustrationFile(`${name}.svg`).toString(), name),
);

import { parseChoice, type PictureKind } from '../arguments';
import type { Point } from '../drawing';
import { parseDimensions, parseLabels } from '../figure-options';
import { createArc, getBounds, getCenter, listCorners } from '../geometry';
import { createPoints, drawValue, drawValueBeside, joinDescriptions } from '../marks';
import { COLORS, getSeriesTone } from '../palette';

/** Faces with the same `toneIndex` are opposite or equal in the solid. */
type Face = [toneIndex: number, outline: Point[]];

/** The four lateral faces from the left, then the top and the bottom. */
function listCuboidFaces(length = 1, depth = length, height = length): Face[] {
  const createFace = (toneIndex: number, x: number, y: number, width: number, faceHeight: number): Face => [
    toneIndex,
    listCorners({ x, y, width, height: faceHeight }),
  ];
  return [
    createFace(0, -depth, 0, depth, height),
    createFace(1, 0, 0, length, height),
    createFace(0, length, 0, depth, height),
    createFace(1, length + depth, 0, length, height),
    createFace(2, 0, -depth, length, depth),
    createFace(2, 0, height, length, depth),
  ];
}

const NETS: Record<
  string,
  { faceNames: [string, string]; defaults: number[]; listFaces(...sizes: number[]): Face[] }
> = {
  cube: { faceNames: ['ستة مربعات', 'six squares'], defaults: [1], listFaces: listCuboidFaces },
  cuboid: { faceNames: ['ستة مستطيلات', 'six rectangles'], defaults: [4, 2, 3], listFaces: listCuboidFaces },
  cylinder: {
    faceNames: ['مستطيل ودائرتين', 'a rectangle and two circles'],
    defaults: [],
    listFaces: () => [
      [1, listCorners({ x: -Math.PI, y: 0, width: 2 * Math.PI, height: 3 })],
      [2, createArc([0, -1], 1)],
      [2, createArc([0, 4], 1)],
    ],
  },
  pyramid: {
    faceNames: ['مربع وأربعة مثلثات', 'a square and four triangles'],
    defaults: [],
    listFaces: () =>
      ['-1,-1 1,-1 1,1 -1,1', '-1,-1 0,-3 1,-1', '1,-1 3,0 1,1', '1,1 0,3 -1,1', '-1,1 -3,0 -1,-1'].map(
        (points, index) => [Math.min(index, 1), createPoints(points)],
      ),
  },
};

export const net: PictureKind = {
  examples: [
    'net cuboid 4 2 3 sides 4 2 3 unit سم',
    'net cube faces 1 2 3 4 5 ?',
    'net cylinder & net pyramid',
  ],
  options: ['sides', 'faces', 'unit'],
  draw(input, canvas) {
    const [name, ...words] = input.words;
    const { faceNames, defaults, listFaces } = parseChoice(name, 'the solid', NETS);
    const faces = listFaces(...parseDimensions(words, defaults));
    const faceLabels = parseLabels(input, 'faces', faces.length, '');
    const sideLabels = parseLabels(input, 'sides', defaults.length > 0 ? 3 : 0);
    const bounds = getBounds(faces.flatMap(([, outline]) => outline));
    const scale = Math.min(
      (canvas.width - (sideLabels[2] ? 54 : 4)) / bounds.width,
      (canvas.isCompact ? 110 : 176) / bounds.height,
    );
    const boxes = faces.map(([toneIndex, points], index) => {
      const outline = points.map(([x, y]): Point => [x * scale, y * scale]);
      canvas.addPolygon(outline, {
        fill: getSeriesTone(name === 'cube' ? 1 : toneIndex).fill,
        stroke: COLORS.ink,
        strokeWidth: 1.5,
      });
      drawValue(canvas, faceLabels[index] ?? '', getCenter(getBounds(outline)));
      canvas.addRegion(
        index + 1,
        `${canvas.selectText('الوجه', 'face')} ${faceLabels[index] || index + 1}`,
        outline,
      );
      return getBounds(outline);
    });
    for (const [index, box] of [boxes[3], boxes[0], boxes[3]].entries()) {
      if (!box) continue;
      const [x, y] = getCenter(box);
      if (index === 2)
        drawValueBeside(canvas, sideLabels[index] ?? '', [box.x + box.width, y], 0, { size: 18 });
      else
        drawValueBeside(canvas, sideLabels[index] ?? '', [x - 4 * index, box.y + box.height], -90, {
          size: 18,
        });
    }
    return joinDescriptions(canvas, [
      canvas.selectText(`شبكة من ${faceNames[0]}`, `A net of ${faceNames[1]}`),
      ...sideLabels,
    ]);
  },
};

import { parseInteger, parseRows, type PictureKind } from '../arguments';
import { drawNode, measureNodeHeight } from '../caption-node';
import { createCenteredBox } from '../geometry';
import { describeCaption, joinDescriptions, parseCaption } from '../marks';
import { COLORS, getSeriesTone, GOLD } from '../palette';

const [ROOT_WIDTH, BRANCH_GAP, NODE_GAP] = [180, 24, 6];

/** A classification: the root, then one column per branch, with its examples under it. */
export const tree: PictureKind = {
  examples: ['tree الحيوانات / فقاريات | 🐟 | طيور / لافقاريات | 🐌 | ?', 'tree الكَلِمَةُ / اسْمٌ / فِعْلٌ / حَرْفٌ'],
  draw(input, canvas) {
    const [rootRow = [], ...branches] = parseRows(input.words, 5, 5).map((row) => row.map(parseCaption));
    parseInteger(rootRow.length, 'the number of roots', 1, 1);
    parseInteger(branches.length, 'the number of branches', 2, 4);
    const rootHeight = measureNodeHeight(rootRow, ROOT_WIDTH);
    for (const root of rootRow)
      drawNode(canvas, root, createCenteredBox([0, -rootHeight / 2], ROOT_WIDTH, rootHeight), GOLD);
    const spacing = Math.max(72, Math.min(140, canvas.width / branches.length));
    const width = spacing - NODE_GAP;
    for (const [branchIndex, captions] of branches.entries()) {
      const x = canvas.directionSign * (branchIndex - (branches.length - 1) / 2) * spacing;
      const tone = getSeriesTone(branchIndex + 1);
      canvas.beginStage();
      canvas.addPolyline(
        [
          [0, 1],
          [0, BRANCH_GAP / 2],
          [x, BRANCH_GAP / 2],
          [x, BRANCH_GAP],
        ],
        { stroke: COLORS.muted },
      );
      let top = BRANCH_GAP;
      for (const [index, caption] of captions.entries()) {
        const height = measureNodeHeight(
          branches.flatMap((branch) => branch[index] ?? []),
          width,
        );
        canvas.addLine([x, top - NODE_GAP + 1], [x, top], { stroke: COLORS.muted });
        drawNode(
          canvas,
          caption,
          { x: x - width / 2, y: top, width, height },
          index === 0 ? tone : { ...tone, tint: COLORS.surface },
        );
        top += height + NODE_GAP;
      }
    }
    return [rootRow, ...branches]
      .map((row) =>
        joinDescriptions(
          canvas,
          row.map((caption) => describeCaption(canvas, caption)),
        ),
      )
      .join('. ');
  },
};

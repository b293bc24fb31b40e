import { parseCells, type PictureKind } from '../arguments';
import { parseLabels } from '../figure-options';
import { createArc, createCenteredBox } from '../geometry';
import { drawParagraph, joinDescriptions } from '../marks';
import { BLUE, GOLD } from '../palette';

const [RADIUS, CENTER_OFFSET, TEXT_WIDTH] = [96, 48, 76];

/** Two overlapping sets: the first only, both, the second only. */
export const venn: PictureKind = {
  examples: ['venn 4، 12 | 1، 2، 3، 6 | 9، 18 names "عوامل 12" "عوامل 18"'],
  options: ['names'],
  draw(input, canvas) {
    const cells = parseCells(input.words, 3, 3);
    const [firstName = '', secondName = ''] = parseLabels(input, 'names', 2, '');
    for (const [index, { fill, stroke }] of [GOLD, BLUE].entries()) {
      const x = canvas.directionSign * (2 * index - 1) * CENTER_OFFSET;
      canvas.addPolygon(createArc([x, 0], RADIUS, 0, 360, 0.72), { fill: `${fill}66`, stroke });
      canvas.addLabel(index === 0 ? firstName : secondName, [1.5 * x, -0.72 * RADIUS - 16], {
        size: 18,
        color: stroke,
      });
    }
    const names = [firstName, canvas.selectText('المشترك', 'both'), secondName];
    for (const index of [0, 2, 1]) {
      const x = canvas.directionSign * (index - 1) * (RADIUS - 2);
      canvas.beginStage();
      drawParagraph(canvas, cells[index] ?? '', [x, 0], TEXT_WIDTH, { size: 19 });
      canvas.addRegion(
        index + 1,
        `${names[index]} ${cells[index]}`.trim(),
        createCenteredBox([x, 0], TEXT_WIDTH),
      );
    }
    return joinDescriptions(
      canvas,
      canvas.regions.map(({ label }) => label),
    );
  },
};

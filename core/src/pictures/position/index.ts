import { parseChoice, parseOptionalEmoji, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createPoints } from '../marks';
import { COLORS, ORANGE } from '../palette';

function drawTable(canvas: Canvas): void {
  canvas.addPolygon(
    createPoints('-56,-66 56,-66 56,-56 48,-56 48,0 39,0 39,-56 -39,-56 -39,0 -48,0 -48,-56 -56,-56'),
    ORANGE,
  );
}

function drawBox(canvas: Canvas, x: number, isOverlay = false): void {
  canvas.addPolygon(createPoints('-30,-46 -20,-58 40,-58 40,-12 30,0 30,-46', [x, 0]), {
    ...ORANGE,
    fill: ORANGE.tint,
    isOverlay,
  });
  canvas.addPolygon(createPoints('-30,0 -30,-46 30,-46 40,-58 30,-46 30,0', [x, 0]), {
    ...ORANGE,
    isOverlay,
  });
}

function drawOpenBox(canvas: Canvas): void {
  canvas.addPolygon(createPoints('-38,-40 -58,-58 -46,-68 -30,-54 30,-54 46,-68 58,-58 38,-40'), {
    ...ORANGE,
    fill: ORANGE.tint,
  });
  canvas.addPolygon(createPoints('-38,-40 -30,-54 30,-54 38,-40'), { ...ORANGE, fill: ORANGE.stroke });
  canvas.addPolygon(createPoints('-38,0 -38,-40 38,-40 38,0'), { ...ORANGE, isOverlay: true });
}

/** The floor is y = 0. `center` is where the thing stands. */
const SCENES: Record<string, { phrases: [string, string]; center: Point; drawScene(canvas: Canvas): void }> =
  {
    on: { phrases: ['على الطاولة', 'on the table'], center: [0, -90], drawScene: drawTable },
    under: { phrases: ['تحت الطاولة', 'under the table'], center: [0, -25], drawScene: drawTable },
    above: { phrases: ['فوق الطاولة', 'above the table'], center: [0, -120], drawScene: drawTable },
    in: { phrases: ['داخل الصندوق', 'in the box'], center: [0, -52], drawScene: drawOpenBox },
    'next-to': {
      phrases: ['بجانب الصندوق', 'next to the box'],
      center: [40, -25],
      drawScene: (canvas) => drawBox(canvas, -34),
    },
    behind: {
      phrases: ['خلف الصندوق', 'behind the box'],
      center: [26, -66],
      drawScene: (canvas) => drawBox(canvas, -4, true),
    },
    'in-front-of': {
      phrases: ['أمام الصندوق', 'in front of the box'],
      center: [-10, -8],
      drawScene: (canvas) => drawBox(canvas, -4),
    },
    between: {
      phrases: ['بين الصندوقين', 'between the boxes'],
      center: [2, -25],
      drawScene: (canvas) => [-68, 62].forEach((x) => drawBox(canvas, x)),
    },
  };

export const position: PictureKind = {
  examples: [
    'position 🐈 under',
    'position ⚽ in & position ⚽ behind',
    'position 🐈 on & position ⚽ in-front-of',
    'position 🧸 between',
  ],
  draw(input, canvas) {
    const [word, preposition] = input.requireWords(2);
    const emoji = parseOptionalEmoji(word) ?? '';
    const { phrases, center, drawScene } = parseChoice(preposition, 'the position', SCENES);
    const floorWidth = preposition === 'between' ? 220 : 136;
    canvas.addRectangle(
      { x: -floorWidth / 2, y: -16, width: floorWidth, height: 32 },
      { fill: `${COLORS.grid}66`, stroke: 'none' },
      16,
    );
    drawScene(canvas);
    canvas.addEmoji(emoji, center, 48);
    return `${canvas.getEmojiName(emoji)} ${canvas.selectText(...phrases)}`;
  },
};

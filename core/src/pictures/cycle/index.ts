import { parseCells, type PictureKind } from '../arguments';
import { connectNodes, drawNodeChain, measureNodeHeight } from '../caption-node';
import { createCenteredBox } from '../geometry';
import { createPoints, parseCaption } from '../marks';
import { getSeriesTone } from '../palette';

const [NODE_WIDTH, COLUMN_OFFSET, ROW_GAP] = [104, 93, 24];

/** By node count: each node's column, from -1 to 1, and its row. */
const NODE_POSITIONS: Partial<Record<number, string>> = {
  3: '0,0 0.85,1 -0.85,1',
  4: '-0.8,0 0.8,0 0.8,1 -0.8,1',
  5: '0,0 1,1 0.75,2 -0.75,2 -1,1',
  6: '-0.75,0 0.75,0 1,1 0.75,2 -0.75,2 -1,1',
};

export const cycle: PictureKind = {
  examples: ['cycle ☀️ تبخر | ☁️ تكاثف | 🌧️ هطول | 🌊 جريان', 'cycle بذرة | بادرة | نبات | زهرة | ثمرة'],
  draw(input, canvas) {
    const captions = parseCells(input.words, 3, 6).map(parseCaption);
    const height = measureNodeHeight(captions, NODE_WIDTH);
    const centers = createPoints(
      NODE_POSITIONS[captions.length] ?? '',
      [0, 0],
      canvas.directionSign * COLUMN_OFFSET,
      height + ROW_GAP,
    );
    const getBox = (index: number) => createCenteredBox(centers.at(index) ?? [0, 0], NODE_WIDTH, height);
    const nodes = captions.map((caption, index) => ({
      caption,
      box: getBox(index),
      tone: getSeriesTone(index),
    }));
    const description = drawNodeChain(canvas, nodes);
    connectNodes(canvas, getBox(-1), getBox(0));
    return `${canvas.selectText('دورة', 'Cycle')}: ${description}`;
  },
};

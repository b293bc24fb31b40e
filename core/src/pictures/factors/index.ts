import { parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { PictureError } from '../drawing';
import { drawValue, joinDescriptions } from '../marks';
import { drawNumberNode, type NumberNode } from '../number-node';
import { GOLD, GREEN } from '../palette';

const [NODE_RADIUS, LEAF_SPACING, LEVEL_HEIGHT, LADDER_ROW_HEIGHT] = [19, 62, 44, 30];
const MAX_PRIME_COUNT = 7;

type ValueFormatter = (value: number) => string;

function listPrimeFactors(value: number): number[] {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) return [divisor, ...listPrimeFactors(value / divisor)];
  }
  return [value];
}

function drawTree(canvas: Canvas, root: number, firstFactor: number, formatValue: ValueFormatter): string[] {
  const spacing = canvas.directionSign * LEAF_SPACING;
  const drawNode = (value: number, x: number, parent?: NumberNode) =>
    drawNumberNode(canvas, {
      id: canvas.regions.length + 1,
      text: formatValue(value),
      center: [x, parent ? parent.center[1] + LEVEL_HEIGHT : 0],
      radius: NODE_RADIUS,
      tone: listPrimeFactors(value).length === 1 ? GREEN : GOLD,
      parent,
    });
  function drawBranches(
    value: number,
    node: NumberNode,
    factor = listPrimeFactors(value)[0] ?? value,
  ): string[] {
    if (factor === value) return [];
    canvas.beginStage();
    // The first subtree leans towards the second, by half a spacing per level.
    const offset =
      (spacing * Math.min(listPrimeFactors(factor).length, listPrimeFactors(value / factor).length, 2)) / 2;
    const first = drawNode(factor, node.center[0] - offset, node);
    const second = drawNode(value / factor, node.center[0] + offset, node);
    const equation = `${node.text} = ${first.text} × ${second.text}`;
    return [equation, ...drawBranches(factor, first), ...drawBranches(value / factor, second)];
  }
  return drawBranches(root, drawNode(root, 0), firstFactor);
}

/** Repeated division: each prime stands on the left of the number that it divides. */
function drawLadder(canvas: Canvas, root: number, formatValue: ValueFormatter): string[] {
  let [quotient, text] = [root, formatValue(root)];
  drawValue(canvas, text, [34, 0], { size: 22 });
  return listPrimeFactors(root).map((prime, index) => {
    const y = index * LADDER_ROW_HEIGHT;
    canvas.addLine([0, y - LADDER_ROW_HEIGHT / 2], [0, y + LADDER_ROW_HEIGHT / 2]);
    canvas.beginStage();
    const [dividendText, primeText] = [text, formatValue(prime)];
    quotient /= prime;
    text = formatValue(quotient);
    drawValue(canvas, primeText, [-26, y], { size: 22, color: GREEN.stroke });
    drawValue(canvas, text, [34, y + LADDER_ROW_HEIGHT], { size: 22 });
    return `${dividendText} ÷ ${primeText} = ${text}`;
  });
}

export const factors: PictureKind = {
  examples: ['factors 36 first 4', 'factors 42 ask 7', 'factors 90 ladder', 'factors 72 first 8'],
  options: ['first', 'ask', 'ladder'],
  draw(input, canvas) {
    const root = parseInteger(input.requireWords(1)[0], 'the number', 4, 9999);
    const primes = listPrimeFactors(root);
    parseInteger(primes.length, 'the number of prime factors', 2, MAX_PRIME_COUNT);
    const firstFactor = input.getInteger('first', primes[0] ?? root, 2, root / 2);
    if (root % firstFactor !== 0) throw new PictureError(`${firstFactor} is not a factor of ${root}`);
    const askedValues = new Set(input.getValues('ask'));
    const formatValue = (value: number) => (askedValues.delete(value) ? '?' : String(value));
    const equations = input.hasFlag('ladder')
      ? drawLadder(canvas, root, formatValue)
      : drawTree(canvas, root, firstFactor, formatValue);
    if (askedValues.size > 0) throw new PictureError(`"ask" names ${[...askedValues]}, which is not drawn`);
    return joinDescriptions(canvas, equations);
  },
};

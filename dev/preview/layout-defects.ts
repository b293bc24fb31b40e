import type { Locator } from 'playwright-core';

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Word {
  text: string;
  /** The middle band of each line fragment, which the letters fill. */
  boxes: Box[];
  /** The intersection of the window's sides and of the ancestors that hide their overflow. */
  clipBox: Box;
  nodeIndex: number;
  /** Scrolled text passes under the step's fixed parts, which is no overlap. */
  isScrolled: boolean;
}

const TOLERANCE = 2;

function measureWords(view: Locator): Promise<Word[]> {
  return view.evaluate((root) => {
    const words: Word[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let nodeIndex = 0; walker.nextNode(); nodeIndex++) {
      const node = walker.currentNode as Text;
      if (!node.parentElement?.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
      const bandRadius = 0.35 * parseFloat(getComputedStyle(node.parentElement).fontSize);
      const clipBox = {
        left: 0,
        right: document.documentElement.clientWidth,
        top: -Infinity,
        bottom: Infinity,
      };
      let isScrolled = false;
      for (let element: Element | null = node.parentElement; element; element = element.parentElement) {
        const { overflowY } = getComputedStyle(element);
        isScrolled = overflowY === 'auto';
        if (isScrolled) break;
        if (overflowY !== 'hidden') continue;
        const box = element.getBoundingClientRect();
        for (const side of ['left', 'top'] as const) clipBox[side] = Math.max(clipBox[side], box[side]);
        for (const side of ['right', 'bottom'] as const) clipBox[side] = Math.min(clipBox[side], box[side]);
      }
      for (const { 0: text, index } of node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const boxes = [...range.getClientRects()]
          .filter(({ width }) => width > 0)
          .map(({ left, right, y, height }) => ({
            left,
            right,
            top: y + height / 2 - bandRadius,
            bottom: y + height / 2 + bandRadius,
          }));
        words.push({ text, boxes, clipBox, nodeIndex, isScrolled });
      }
    }
    return words;
  });
}

function isOutside(box: Box, bounds: Box): boolean {
  return (
    Math.max(
      bounds.left - box.left,
      box.right - bounds.right,
      bounds.top - box.top,
      box.bottom - bounds.bottom,
    ) > TOLERANCE
  );
}

function isOverlapping(box: Box, other: Box): boolean {
  return (
    Math.min(box.right - other.left, other.right - box.left, box.bottom - other.top, other.bottom - box.top) >
    TOLERANCE
  );
}

/** Describes each word of `view` that is clipped, split over lines or drawn over another word. */
export async function listTextDefects(view: Locator): Promise<string[]> {
  const words = await measureWords(view);
  return words.flatMap(({ text, boxes, clipBox, nodeIndex, isScrolled }) => {
    if (boxes.some((box) => isOutside(box, clipBox))) return `"${text}" is clipped`;
    if (boxes.some(({ top }) => boxes.some(({ bottom }) => top > bottom)))
      return `"${text}" is split over lines`;
    const otherWord = words.find(
      (word) =>
        word.nodeIndex > nodeIndex &&
        word.isScrolled === isScrolled &&
        word.boxes.some((other) => boxes.some((box) => isOverlapping(box, other))),
    );
    return otherWord ? `"${text}" overlaps "${otherWord.text}"` : [];
  });
}

/** Returns how much of `view` lies below the end of its scroll view. */
export function measureHiddenHeight(view: Locator): Promise<number> {
  return view.evaluate((root) =>
    Math.max(
      0,
      ...[...root.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
    ),
  );
}

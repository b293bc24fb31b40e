import type { Locator } from '@playwright/test';

/** Describes each word of `view` that is split over lines, and each word or card that crosses the viewport's sides. */
export function listLayoutDefects(view: Locator): Promise<string[]> {
  return view.evaluate((root) => {
    const defects = [];
    const viewportWidth = document.documentElement.clientWidth;
    const isOverflowing = ({ left, right }) => left < -1 || right > viewportWidth + 1;
    if (document.documentElement.scrollWidth > viewportWidth) defects.push('the page scrolls horizontally');
    for (const element of root.querySelectorAll('img, button, input'))
      if (isOverflowing(element.getBoundingClientRect()))
        defects.push(`${element.dataset.testid ?? element.localName} overflows`);

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      // An email address can be wider than any line.
      if (walker.currentNode.data.includes('@')) continue;
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (boxes.some(isOverflowing)) defects.push(`"${word}" overflows`);
        if (boxes.some(({ top, height }) => top - boxes[0].top > height / 2))
          defects.push(`"${word}" is split over lines`);
      }
    }
    return defects;
  });
}

export function countLoadedImages(view: Locator): Promise<number> {
  return (
    view
      // Lesson pictures come from the server or the lesson cache; other sources are the app's own illustrations.
      .locator('img[src*="/media/"], img[src^="blob:"]')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length)
  );
}

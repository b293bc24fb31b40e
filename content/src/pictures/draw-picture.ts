import { drawEmojiGroups } from './draw-emoji';
import { drawBlocks, drawColumnOperation, drawPlaceTable } from './draw-place-value';
import { drawArray, drawBarChart, drawFraction, drawNumberLine } from './draw-quantities';
import type { ImageRequest } from './image-request';
import { createElement, type Drawing } from './svg';

export function drawPicture({ picture, language, layout }: ImageRequest): Drawing {
  switch (picture.type) {
    case 'emoji':
      return drawEmojiGroups(picture, language, layout);
    case 'blocks':
      return drawBlocks(picture);
    case 'places':
      return drawPlaceTable(picture, language);
    case 'column':
      return drawColumnOperation(picture, language);
    case 'line':
      return drawNumberLine(picture, language);
    case 'fraction':
      return drawFraction(picture, language, layout);
    case 'array':
      return drawArray(picture);
    case 'bars':
      return drawBarChart(picture, language);
    case 'svg':
      return { width: 720, height: 450, elements: [picture.markup] };
  }
}

/** The direction is fixed because `text-anchor` would otherwise flip inside a right-to-left page. */
export function toSvgMarkup({ width, height, elements }: Drawing): string {
  const attributes = { width, height, viewBox: `0 0 ${width} ${height}`, direction: 'ltr' };
  return createElement('svg', attributes, elements.join(''));
}

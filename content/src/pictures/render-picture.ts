import { getBookLanguage, type SubjectId } from '@sunbula/core';
import {
  ANCHOR_RATIOS,
  drawPicture,
  getPathAttributes,
  selectVisible,
  type Drawing,
  type Shape,
} from '@sunbula/core/pictures';
import { renderDirectedText } from '../rendering/html';
import { createSvgMarkup, type ImageFile } from './image-file';
import type { Picture } from './parse-picture';
import { resolvePicture } from './resolve-picture';

export const PICTURE_STYLE_SHEET = `
  .picture { position: relative; container-type: inline-size; direction: ltr; font-weight: 500 }
  .picture > * { position: absolute }
  .picture > svg { inset: 0; width: 100%; height: 100% }
  .picture > div { white-space: nowrap; line-height: 1.9 }
`;

function toDataUrl({ readContent }: ImageFile): string {
  const content = readContent();
  // A browser identifies a bitmap's format by its content.
  return `data:image/${typeof content === 'string' ? 'svg+xml' : 'png'};base64,${Buffer.from(content).toString('base64')}`;
}

/** Draws `picture` with its files embedded, for an offline page. */
export function drawEmbeddedPicture({ source }: Picture, subjectId: SubjectId): Drawing {
  return drawPicture(resolvePicture(source, getBookLanguage(subjectId), toDataUrl));
}

export function renderShapes({ width, height }: Drawing, shapes: Shape[]): string {
  const paths = shapes.map((shape) => {
    const attributes = Object.entries(getPathAttributes(shape)).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path ${attributes.join(' ')}/>`;
  });
  return createSvgMarkup(width, height, paths.join(''));
}

/** Renders the layers that the app shows, as wide as the CSS length `cssWidth`. */
export function renderDrawing(drawing: Drawing, cssWidth: string, stage?: number): string {
  const toLength = (length: number) => `${(100 * length) / drawing.width}cqw`;
  const shapes = selectVisible(drawing.shapes, stage);
  const images = selectVisible(drawing.images, stage).map(
    ({ url, x, y, width }) =>
      `<img src="${url}" style="left: ${toLength(x)}; top: ${toLength(y)}; width: ${toLength(width)}">`,
  );
  const labels = selectVisible(drawing.labels, stage).map(
    ({ text, x, y, size, color, anchor, direction }) =>
      `<div style="left: ${toLength(x)}; top: ${toLength(y)}; translate: ${-100 * ANCHOR_RATIOS[anchor]}% -50%;
        font-size: ${toLength(size)}; color: ${color.replaceAll('"', '')}" dir="${direction}">${renderDirectedText(text, direction)}</div>`,
  );
  return `<div class="picture" style="width: ${cssWidth}; aspect-ratio: ${drawing.width / drawing.height}">
    ${renderShapes(
      drawing,
      shapes.filter(({ isOverlay }) => !isOverlay),
    )}${images.join('')}
    ${renderShapes(
      drawing,
      shapes.filter(({ isOverlay }) => isOverlay),
    )}${labels.join('')}
  </div>`;
}

import sharp, { type OverlayOptions } from 'sharp';

export interface SheetCell {
  title: string;
  image: Buffer;
  height: number;
}

const GAP = 8;
const TITLE_HEIGHT = 30;

/** Lays out `cells`, each `cellWidth` wide, in rows of a sheet that is a little wider than tall. */
export function renderSheet(cells: SheetCell[], cellWidth: number): Promise<Buffer> {
  const columnCount = Math.ceil(Math.sqrt(2.4 * cells.length));
  const layers: OverlayOptions[] = [];
  let top = 0;
  for (let start = 0; start < cells.length; start += columnCount) {
    const row = cells.slice(start, start + columnCount);
    for (const [index, { title, image }] of row.entries()) {
      const left = index * (cellWidth + GAP);
      const titleMarkup = `<svg width="${cellWidth}" height="${TITLE_HEIGHT}"><text x="4" y="23" font-size="24" font-family="sans-serif" fill="#fff">${title}</text></svg>`;
      layers.push(
        { input: Buffer.from(titleMarkup), left, top },
        { input: image, left, top: top + TITLE_HEIGHT },
      );
    }
    top += TITLE_HEIGHT + Math.max(...row.map(({ height }) => height));
  }
  return sharp({
    create: { width: columnCount * (cellWidth + GAP), height: top, channels: 3, background: '#444' },
  })
    .composite(layers)
    .png()
    .toBuffer();
}

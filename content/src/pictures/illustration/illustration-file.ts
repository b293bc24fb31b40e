import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '@sunbula/runtime';
import { DOMParser } from '@xmldom/xmldom';
import { ILLUSTRATION_DIRECTORY } from '../../paths';

const MAX_BITMAP_BYTES = 20_000_000;
/** An SVG file reaches pupils' phones as it is. */
const MAX_SVG_BYTES = 500_000;

export function readIllustrationFile(fileName: string): Buffer {
  const filePath = path.join(ILLUSTRATION_DIRECTORY, fileName);
  if (!filePath.startsWith(ILLUSTRATION_DIRECTORY + path.sep))
    throw new CommandError(`${fileName} is outside content/illustrations`);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new CommandError(`content/illustrations/${fileName} does not exist`);
  const maxBytes = /\.svg$/i.test(fileName) ? MAX_SVG_BYTES : MAX_BITMAP_BYTES;
  if (stats.size > maxBytes)
    throw new CommandError(`${fileName} has ${stats.size} bytes; the limit is ${maxBytes}`);
  return readFileSync(filePath);
}

export function listDescendants(element: Element): Element[] {
  return Array.from(element.getElementsByTagName('*'));
}

/** Returns the root element. Rejects what an image cannot display: scripts, HTML and other files. */
export function parseSvg(markup: string, fileName: string): Element {
  const errors: string[] = [];
  const parser = new DOMParser({ errorHandler: (_level: string, message: string) => errors.push(message) });
  const root = parser.parseFromString(markup.trim(), 'image/svg+xml')?.documentElement;
  if (errors.length > 0 || root?.tagName !== 'svg')
    throw new CommandError(
      `${fileName} is not well-formed SVG: ${errors[0]?.split('\n')[0] ?? 'no <svg> element'}`,
    );
  for (const element of listDescendants(root)) {
    const reference = element.getAttribute('href') || element.getAttribute('xlink:href') || '#';
    if (['script', 'foreignObject'].includes(element.tagName) || !/^(#|data:image\/)/.test(reference))
      throw new CommandError(`${fileName}: <${element.tagName}> is a script, HTML or a link to another file`);
  }
  root.setAttribute('xmlns', 'http://www.w3.org/2000/svg');
  return root;
}

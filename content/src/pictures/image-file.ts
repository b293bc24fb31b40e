import type { Diagram } from '@sunbula/core';
import { computeHash } from '../hash';

/** A file of `media/images`. Its name is known without its content, which can be slow to produce. */
export interface ImageFile {
  fileName: string;
  /** SVG markup, or the bytes of a bitmap that the generator converts to WebP. */
  readContent(): string | Buffer;
}

/** Returns the URL of `file`. */
export type ImageLinker = (file: ImageFile) => string;

export type DiagramSource = Omit<Diagram, 'layers'> & { layers: { file: ImageFile; stage?: number }[] };

/** `key` must change whenever the markup does. */
export function createSvgFile(key: string, readContent = () => key): ImageFile {
  return { fileName: `${computeHash(key)}.svg`, readContent };
}

export function createSvgMarkup(width: number, height: number, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** Caches the result of `compute` for each key. */
export function memoizeByKey<Value>(compute: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as Value;
  };
}

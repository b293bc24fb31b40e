import path from 'node:path';
import { CommandError } from '@sunbula/runtime';
import { imageSize } from 'image-size';
import { computeHash } from '../../hash';
import { createSvgFile, type DiagramSource } from '../image-file';
import { parseSvg, readIllustrationFile } from './illustration-file';

/** From this EXIF orientation on, a photograph is stored on its side. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

function measureImage(content: Buffer, fileName: string) {
  try {
    const { width, height, orientation = 1 } = imageSize(content);
    if (width && height)
      return orientation < FIRST_TRANSPOSED_ORIENTATION
        ? { width, height }
        : { width: height, height: width };
  } catch (error) {
    if (!(error instanceof TypeError || error instanceof RangeError)) throw error;
  }
  throw new CommandError(`${fileName} is not a readable JPEG, PNG or SVG image`);
}

/** Loads `file <name> <description>`: an image that is shown as it is. */
export function loadEditorFile([fileName = '', ...descriptionWords]: string[]): DiagramSource {
  const { name, ext: extension } = path.parse(fileName);
  if (!/^\.(jpe?g|png|svg)$/i.test(extension))
    throw new CommandError(`"${fileName}" must end in .jpg, .png or .svg`);
  const content = readIllustrationFile(fileName);
  const file = /svg/i.test(extension)
    ? createSvgFile(String(parseSvg(content.toString(), fileName)))
    : { fileName: `${computeHash(content)}.webp`, readContent: () => readIllustrationFile(fileName) };
  const title = descriptionWords.join(' ') || name.replaceAll('-', ' ');
  return { title, ...measureImage(content, fileName), layers: [{ file }], labels: [], regions: [] };
}

import type { Language, Picture } from '@sunbula/core';
import { listEmoji, parsePictureSource, type PicturePart } from '@sunbula/core/pictures';
import { getEmojiFile, getEmojiName } from './emoji';
import { loadEditorFile } from './illustration/load-editor-file';
import { loadIllustration } from './illustration/load-illustration';
import type { DiagramSource, ImageLinker } from './image-file';
import { loadMap } from './map/load-map';

function loadDiagram({ kindName, input }: PicturePart, language: Language): DiagramSource {
  if (kindName === 'map') return loadMap(input, language);
  return kindName === 'file' ? loadEditorFile(input.words) : loadIllustration(input.requireWords(1).join(''));
}

/** Adds to `source` what the app needs to draw it: the files of its emoji, illustrations and maps. */
export function resolvePicture(
  source: string,
  language: Language,
  linkImage: ImageLinker = ({ fileName }) => fileName,
): Picture {
  const emoji = [...new Set(listEmoji(source))].map(
    (symbol) =>
      [symbol, { image: linkImage(getEmojiFile(symbol)), name: getEmojiName(symbol, language) }] as const,
  );
  const diagrams = parsePictureSource(source)
    .flat(2)
    .filter(({ kind }) => kind.needsDiagram)
    .map((part) => loadDiagram(part, language))
    .map((diagram) => ({
      ...diagram,
      layers: diagram.layers.map(({ file, stage }) => ({ image: linkImage(file), stage })),
    }));
  return {
    source,
    language,
    emoji: emoji.length > 0 ? Object.fromEntries(emoji) : undefined,
    diagrams: diagrams.length > 0 ? diagrams : undefined,
  };
}

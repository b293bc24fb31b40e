import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PHRASE_INDEX_PATH } from '@sunbula/runtime';
import { writeOutputFile } from '../../rendering/output-directory';
import { getClipId } from '../clip';
import { readClipIndex } from '../clip-files';
import { readInterfaceAreas } from '../interface-clips';

/** Writes the file of each recorded interface phrase by `<area>/<key>`, which the server passes to the app. */
export function writePhraseIndex(mediaDirectory: string): void {
  const recordings = readClipIndex(mediaDirectory, 'recorded');
  const entries = readInterfaceAreas().flatMap(({ name, phrases }) =>
    phrases.flatMap(({ key, request }) => {
      const file = recordings.get(getClipId(request))?.at(-1);
      return file ? [[`${name}/${key}`, { url: file.url, byteSize: statSync(file.filePath).size }]] : [];
    }),
  );
  const indexPath = path.join(mediaDirectory, PHRASE_INDEX_PATH);
  if (entries.length > 0) writeOutputFile(indexPath, JSON.stringify(Object.fromEntries(entries)));
  else rmSync(indexPath, { force: true });
}

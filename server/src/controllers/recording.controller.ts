import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaFile } from '@sunbula/core';
import { PHRASE_INDEX_PATH } from '@sunbula/runtime';
import type { FamilyContext } from '../context';

export async function getPhraseRecordings({
  dependencies,
}: FamilyContext): Promise<Record<string, MediaFile>> {
  const text = await readFile(path.join(dependencies.mediaDirectory, PHRASE_INDEX_PATH), 'utf8').catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return '{}';
      throw error;
    },
  );
  return JSON.parse(text) as Record<string, MediaFile>;
}

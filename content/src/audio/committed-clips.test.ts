import { readFileSync } from 'node:fs';
import path from 'node:path';
import { STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { expect, it } from 'vitest';
import { listSpeechRequests } from '../compile/speech-requests';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { readClipIndex } from './clip-files';
import { findCurrentFile } from './clip-store';
import { listPendingRequests } from './generate-clips';
import { BUNDLED_AUDIO_DIRECTORY, readInterfaceAreas } from './interface-clips';

const index = readClipIndex(STARTER_MEDIA_DIRECTORY, 'generated');
const REMEDY = 'run npm run content:generate-audio';

it('has a current clip for every spoken text of every lesson', () => {
  expect(listPendingRequests(index, listSpeechRequests(readValidLessonFiles())), REMEDY).toEqual([]);
});

it('bundles the current clip of every interface phrase', () => {
  for (const { name, phrases } of readInterfaceAreas()) {
    for (const { key, request } of phrases) {
      expect(listPendingRequests(index, [request]), REMEDY).toEqual([]);
      const bytes = readFileSync(path.join(BUNDLED_AUDIO_DIRECTORY, name, `${key}.mp3`));
      expect(bytes.equals(readFileSync(findCurrentFile(index, request).filePath)), REMEDY).toBe(true);
    }
  }
});

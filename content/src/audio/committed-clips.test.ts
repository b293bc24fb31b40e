import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { listLessonSpeech } from '../compile/speech-requests';
import { computeHash, getClipId, LESSON_AUDIO_DIRECTORY, readClipManifest } from './clip-manifest';
import { listPendingRequests } from './generate-clips';
import { BUNDLED_AUDIO_DIRECTORY, readInterfaceAreas } from './interface-clips';

const store = { audioDirectory: LESSON_AUDIO_DIRECTORY, manifest: readClipManifest() };
const REMEDY = 'run npm run content:generate-audio';

it('has a current clip for every spoken text of every lesson', () => {
  const requests = listLessonSpeech().flatMap((lesson) => lesson.requests);
  expect(listPendingRequests(store, requests), REMEDY).toEqual([]);
});

it('bundles the current clip of every interface phrase', () => {
  for (const { name, phrases } of readInterfaceAreas()) {
    for (const { key, request } of phrases) {
      const bytes = readFileSync(path.join(BUNDLED_AUDIO_DIRECTORY, name, `${key}.mp3`));
      expect(listPendingRequests(store, [request]), REMEDY).toEqual([]);
      expect(store.manifest.get(getClipId(request)).fileName, REMEDY).toBe(`${computeHash(bytes)}.mp3`);
    }
  }
});

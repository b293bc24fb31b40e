import { ContentError } from '../finding';
import { LESSON_AUDIO_DIRECTORY, readClipManifest } from './clip-manifest';
import type { ClipStore } from './clip-store';
import { transcribeWithEspeak } from './synthesis/english-tokens';
import { createKokoroModel } from './synthesis/kokoro-model';
import { createSynthesizer, type SynthesizeSpeech } from './synthesis/synthesize-speech';

export const MODEL_OPTIONS = { 'model-directory': { type: 'string' }, threads: { type: 'string' } } as const;

export function openClipStore(): ClipStore {
  return { audioDirectory: LESSON_AUDIO_DIRECTORY, manifest: readClipManifest() };
}

export function createSynthesizerFromOptions(options: {
  'model-directory'?: string;
  threads?: string;
}): SynthesizeSpeech {
  const { 'model-directory': modelDirectory, threads = '0' } = options;
  if (!/^\d{1,2}$/.test(threads))
    throw new ContentError(`--threads must be an integer from 0 to 99, received "${threads}"`);
  return createSynthesizer({
    runModel: createKokoroModel({ modelDirectory, threadCount: Number(threads) }),
    transcribeLines: transcribeWithEspeak,
  });
}

import { createArabicVoice } from './arabic/arabic-voice';
import { createHtsEngine } from './arabic/hts-engine';
import { transcribeWithEspeak } from './english/english-tokens';
import { createEnglishVoice } from './english/english-voice';
import type { RunSpeechModel } from './english/speech-model';
import type { Voices } from './voice';

export const VOICE_OPTIONS = {
  'arabic-voice': { type: 'string' },
  'model-directory': { type: 'string' },
} as const;

export type VoiceOptions = Partial<Record<keyof typeof VOICE_OPTIONS, string>>;

/** A voice loads its engine and its model only when it first speaks. */
export function createVoices(options: VoiceOptions): Voices {
  let runKokoro: RunSpeechModel | undefined;
  return {
    ar: createArabicVoice(createHtsEngine(options['arabic-voice'])),
    en: createEnglishVoice(async (tokens) => {
      runKokoro ??= (await import('./english/kokoro-model')).createKokoroModel(options['model-directory']);
      return runKokoro(tokens);
    }, transcribeWithEspeak),
  };
}

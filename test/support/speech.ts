import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { toSampleCount } from '../../content/src/audio/samples';

/** Stand-in voices that speak each word as a tone of `wordMs`. */
export function createToneVoices({ wordMs = 300, revision = 1 } = {}) {
  const wordLength = toSampleCount(wordMs);
  const voice = {
    describeInput: () => revision,
    speakUtterance: async ({ words }) => ({
      samples: new Float32Array(words.length * wordLength).map((_, index) => Math.sin(index / 9)),
      wordRanges: words.map((_, index) => ({ start: index * wordLength, end: (index + 1) * wordLength })),
    }),
  };
  return { ar: voice, en: voice };
}

/** Writes an audio file from an ffmpeg source such as `sine=duration=1`. */
export function writeAudioFile(directory: string, fileName: string, source = 'sine=duration=1'): string {
  const filePath = path.join(directory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'lavfi', '-i', source, filePath]);
  return filePath;
}

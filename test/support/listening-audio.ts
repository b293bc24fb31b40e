import { splitWords } from '@sunbula/core';
import type { Page } from '@playwright/test';

export const TONE_FREQUENCY_HZ = 440;
const SAMPLE_RATE = 8000;
const WORD_GAP_MS = 40;
const SENTENCE_GAP_MS = 200;

/** Adds sentence and word timings to `sentences`, each a text or an object with `text`. */
export function addTimings(sentences, wordDurationMs = 400) {
  let timeMs = 0;
  return sentences.map((source) => {
    const sentence = typeof source === 'string' ? { text: source } : source;
    timeMs += SENTENCE_GAP_MS;
    const words = splitWords(sentence.text).map(() => ({
      startMs: (timeMs += WORD_GAP_MS),
      endMs: (timeMs += wordDurationMs),
    }));
    return { ...sentence, startMs: words[0].startMs, endMs: timeMs, words };
  });
}

/** Returns an 8-bit mono WAV file with a tone during each word of `timedSentences`. */
export function createToneAudio(timedSentences): Buffer {
  const toSampleIndex = (timeMs) => (timeMs * SAMPLE_RATE) / 1000;
  const samples = Buffer.alloc(toSampleIndex(timedSentences.at(-1).endMs + SENTENCE_GAP_MS), 128);
  for (const { startMs, endMs } of timedSentences.flatMap(({ words }) => words))
    for (let index = toSampleIndex(startMs); index < toSampleIndex(endMs); index += 1)
      samples[index] = 128 + 60 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE);

  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  // Chunk size; PCM and one channel; sample rate; byte rate; block size and bits per sample.
  [16, 0x1_0001, SAMPLE_RATE, SAMPLE_RATE, 0x8_0001].forEach((value, index) =>
    header.writeUInt32LE(value, 16 + 4 * index),
  );
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Collects the page's audio elements, which are never attached to the DOM, in `window.audioElements`. */
export async function observeAudioElements(page: Page): Promise<void> {
  await page.addInitScript(`
    window.audioElements = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.audioElements.push(this);
      }
    };
  `);
}

/** Reads the newest audio element. `playedRanges` is the browser's record of what it has played. */
export function readAudioState(page: Page) {
  return page.evaluate(() => {
    const audio = window.audioElements.at(-1);
    return {
      playingCount: window.audioElements.filter(({ paused }) => !paused).length,
      loadedCount: window.audioElements.filter((element) => element.hasAttribute('src')).length,
      positionMs: Math.round(audio?.currentTime * 1000),
      rate: audio?.playbackRate,
      playedRanges: Array.from({ length: audio?.played.length ?? 0 }, (_, index) => ({
        startMs: Math.round(audio.played.start(index) * 1000),
        endMs: Math.round(audio.played.end(index) * 1000),
      })),
    };
  });
}

import type { SentenceTiming, TimeRange } from './clip';

export interface TimedWord extends TimeRange {
  sentenceIndex: number;
  tokenIndex: number;
}

/** Gives each display token the range of its spoken words. A silent token gets an empty range. */
export function buildSentenceTimings(sentences: string[][], timedWords: TimedWord[]): SentenceTiming[] {
  let positionMs = 0;
  return sentences.map((tokens, sentenceIndex) => {
    const sentenceWords = timedWords.filter((word) => word.sentenceIndex === sentenceIndex);
    const startMs = sentenceWords[0]?.startMs ?? positionMs;
    positionMs = startMs;
    const words = tokens.map((_, tokenIndex) => {
      const tokenWords = sentenceWords.filter((word) => word.tokenIndex === tokenIndex);
      const tokenStartMs = tokenWords[0]?.startMs ?? positionMs;
      positionMs = tokenWords.at(-1)?.endMs ?? positionMs;
      return { startMs: tokenStartMs, endMs: positionMs };
    });
    return { startMs, endMs: positionMs, words };
  });
}

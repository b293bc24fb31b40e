import type { ListeningSentence, TimeRange } from '../steps/listening';

/** What is highlighted from `timeMs` until the next cue. An index of -1 highlights nothing. */
export interface Cue {
  timeMs: number;
  sentenceIndex: number;
  wordIndex: number;
}

function getStartMs(sentence: ListeningSentence | undefined): number | undefined {
  return sentence?.startMs ?? sentence?.words?.[0]?.startMs;
}

function getEndMs(sentence: ListeningSentence | undefined): number | undefined {
  return sentence?.endMs ?? sentence?.words?.at(-1)?.endMs;
}

/**
 * Returns the audio range of a sentence, or undefined if it has no timings. A missing bound comes
 * from its words, then from the adjacent sentence; an `endMs` of Infinity is the end of the audio.
 */
export function getSentenceRange(
  sentences: readonly ListeningSentence[],
  index: number,
): TimeRange | undefined {
  const endMs = getEndMs(sentences[index]);
  const previousEndMs = index === 0 ? 0 : getEndMs(sentences[index - 1]);
  const startMs = getStartMs(sentences[index]) ?? (endMs === undefined ? undefined : previousEndMs);
  if (startMs === undefined) return undefined;
  return { startMs, endMs: Math.max(startMs, endMs ?? getStartMs(sentences[index + 1]) ?? Infinity) };
}

/** A word such as "I" or "a" can be timed shorter than a player needs to make it audible. */
const MIN_WORD_DURATION_MS = 280;

/** Returns the range to play for one word: a short `word` is widened on both sides, within its `sentence`. */
export function getAudibleRange(word: TimeRange, sentence: TimeRange): TimeRange {
  if (word.endMs - word.startMs >= MIN_WORD_DURATION_MS) return word;
  const centeredStartMs = Math.round((word.startMs + word.endMs - MIN_WORD_DURATION_MS) / 2);
  const startMs = Math.max(
    sentence.startMs,
    Math.min(centeredStartMs, sentence.endMs - MIN_WORD_DURATION_MS),
  );
  return { startMs, endMs: startMs + MIN_WORD_DURATION_MS };
}

/** Lists the highlight changes in time order. A word or sentence stays highlighted until the next starts. */
export function createCues(sentences: readonly ListeningSentence[]): Cue[] {
  return sentences
    .flatMap(({ words = [] }, sentenceIndex) => {
      const range = getSentenceRange(sentences, sentenceIndex);
      if (!range) return [];
      const cues = [
        { timeMs: range.startMs, sentenceIndex, wordIndex: -1 },
        ...words.map(({ startMs }, wordIndex) => ({
          timeMs: Math.max(startMs, range.startMs),
          sentenceIndex,
          wordIndex,
        })),
      ];
      const nextRange = getSentenceRange(sentences, sentenceIndex + 1);
      const isNextUntimed = !nextRange && sentenceIndex < sentences.length - 1;
      if (range.endMs < (nextRange?.startMs ?? Infinity))
        cues.push({ timeMs: range.endMs, sentenceIndex: isNextUntimed ? -1 : sentenceIndex, wordIndex: -1 });
      return cues;
    })
    .sort((left, right) => left.timeMs - right.timeMs);
}

/** Returns the index of the last cue at or before `positionMs`, or -1. */
export function findCueIndex(cues: readonly Cue[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = cues.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((cues[middleIndex]?.timeMs ?? Infinity) <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

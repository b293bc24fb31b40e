import type { GlossaryEntry, ListeningPayload, ListeningSentence, TimeRange } from '../steps/listening';
import { detectTextDirection, splitWords, type TextDirection } from '../text/arabic';
import { findGlossaryMatches, listUnmatchedEntries, type GlossaryMatch } from './glossary';

export interface LayoutWord {
  text: string;
  sentenceIndex: number;
  wordIndex: number;
  /** The audio of the word, or of the whole glossary phrase that contains it. */
  range?: TimeRange;
  entry?: GlossaryEntry;
}

/** Consecutive words that are laid out in one direction. */
export interface DirectionRun {
  direction: TextDirection;
  words: LayoutWord[];
}

export interface LayoutSentence extends ListeningSentence {
  direction: TextDirection;
  runs: DirectionRun[];
}

function createWords(
  { text, words }: ListeningSentence,
  sentenceIndex: number,
  matches: GlossaryMatch[],
): LayoutWord[] {
  const sentenceMatches = matches.filter((match) => match.sentenceIndex === sentenceIndex);
  return splitWords(text).map((word, wordIndex) => {
    const match = sentenceMatches.find(
      ({ firstWordIndex, lastWordIndex }) => firstWordIndex <= wordIndex && wordIndex <= lastWordIndex,
    );
    const startMs = words?.[match?.firstWordIndex ?? wordIndex]?.startMs ?? 0;
    const endMs = words?.[match?.lastWordIndex ?? wordIndex]?.endMs ?? 0;
    // A very short word can be timed at 0 ms, like a dash.
    const isSpoken = startMs < endMs || (words !== undefined && /\p{L}/u.test(word));
    return {
      text: word,
      sentenceIndex,
      wordIndex,
      range: isSpoken ? { startMs, endMs } : undefined,
      entry: match?.entry,
    };
  });
}

/** Each word is its own box, so a phrase in the other script needs a run to keep its word order. */
function groupDirectionRuns(words: LayoutWord[], sentenceDirection: TextDirection): DirectionRun[] {
  const runs: DirectionRun[] = [];
  for (const word of words) {
    const lastRun = runs.at(-1);
    const direction = detectTextDirection(word.text, lastRun?.direction ?? sentenceDirection);
    if (lastRun?.direction === direction) lastRun.words.push(word);
    else runs.push({ direction, words: [word] });
  }
  // A single word has no order to keep, and its punctuation belongs to the sentence.
  return runs.map((run) => (run.words.length === 1 ? { ...run, direction: sentenceDirection } : run));
}

/** Splits a listening text into words with their direction, audio range and glossary entry. */
export function createTextLayout(payload: ListeningPayload, textDirection: TextDirection) {
  // The shortest match comes first, so a word keeps its own entry inside a glossary phrase.
  const matches = findGlossaryMatches(payload).sort(
    (left, right) => left.lastWordIndex - left.firstWordIndex - (right.lastWordIndex - right.firstWordIndex),
  );
  const sentences = payload.sentences.map((sentence, index): LayoutSentence => {
    const direction = detectTextDirection(sentence.text, textDirection);
    return {
      ...sentence,
      direction,
      runs: groupDirectionRuns(createWords(sentence, index, matches), direction),
    };
  });
  return { sentences, unmatchedEntries: listUnmatchedEntries(payload, matches) };
}

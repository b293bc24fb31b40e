import type { GlossaryEntry, ListeningPayload } from '../steps/listening';
import { normalizeText, splitWords, stripFormatCharacters } from '../text/arabic';

/** An occurrence of a glossary word or phrase. Both word indexes are inclusive. */
export interface GlossaryMatch {
  entry: GlossaryEntry;
  sentenceIndex: number;
  firstWordIndex: number;
  lastWordIndex: number;
}

interface Term {
  vowelled: string;
  normalized: string;
}

/** The conjunctions, prepositions and article that Arabic writes as part of the following word. */
const PROCLITIC_PATTERN = /^[وف]?(لل|[بكل]?(ال)?)$/;

/** From strictest to loosest, so that an entry never claims a homograph while its own form is in the text. */
const TERM_COMPARATORS: ((actual: Term, expected: Term) => boolean)[] = [
  (actual, expected) => actual.vowelled === expected.vowelled,
  (actual, expected) => actual.normalized === expected.normalized,
  ({ normalized }, expected) => {
    const stem = expected.normalized.replace(/^ال(?=..)/, '');
    return (
      normalized.endsWith(stem) &&
      PROCLITIC_PATTERN.test(normalized.slice(0, normalized.length - stem.length))
    );
  },
];

function splitTerms(text: string): Term[] {
  const terms = stripFormatCharacters(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
  return terms.map((term) => ({
    vowelled: term.normalize('NFC').toLowerCase(),
    normalized: normalizeText(term),
  }));
}

/** Finds the glossary's words and phrases in the text, ignoring case and punctuation. */
export function findGlossaryMatches({ sentences, glossary = [] }: ListeningPayload): GlossaryMatch[] {
  if (glossary.length === 0) return [];
  const textTerms = sentences.flatMap(({ text }, sentenceIndex) =>
    splitWords(text).flatMap((word, wordIndex) =>
      splitTerms(word).map((term) => ({ ...term, sentenceIndex, wordIndex })),
    ),
  );

  return glossary.flatMap((entry) => {
    const entryTerms = splitTerms(entry.word);
    for (const isEqual of TERM_COMPARATORS) {
      const matches = textTerms.flatMap(({ sentenceIndex, wordIndex }, termIndex) => {
        const lastTerm = textTerms[termIndex + entryTerms.length - 1];
        if (entryTerms.length === 0 || lastTerm?.sentenceIndex !== sentenceIndex) return [];
        const isMatch = entryTerms.every((expected, offset) => {
          const actual = textTerms[termIndex + offset];
          return actual && isEqual(actual, expected);
        });
        return isMatch
          ? [{ entry, sentenceIndex, firstWordIndex: wordIndex, lastWordIndex: lastTerm.wordIndex }]
          : [];
      });
      if (matches.length > 0) return matches;
    }
    return [];
  });
}

export function listUnmatchedEntries(
  payload: ListeningPayload,
  matches = findGlossaryMatches(payload),
): GlossaryEntry[] {
  return (payload.glossary ?? []).filter((entry) => !matches.some((match) => match.entry === entry));
}

import { runProgram } from '../run-program';
import { splitPhrases, type Utterance } from '../speech-plan';
import { findPronunciation } from './english-lexicon';
import type { ModelToken } from './speech-model';

/** Returns the IPA of each line, with `^` inside diphthongs and affricates. */
export type TranscribeLines = (lines: string[]) => string[];

/** Kokoro's spelling of espeak-ng's IPA, applied in order. */
const SYMBOL_REPLACEMENTS = Object.entries({
  ʔn̩: 'tᵊn',
  'a^ɪ': 'I',
  'a^ʊ': 'W',
  'e^ɪ': 'A',
  'o^ʊ': 'O',
  'ɔ^ɪ': 'Y',
  'd^ʒ': 'ʤ',
  't^ʃ': 'ʧ',
  'ə^l': 'ᵊl',
  '^': '',
  ɚɹ: 'əɹ',
  ɚ: 'əɹ',
  ɜːɹ: 'ɜɹ',
  ɜː: 'ɜɹ',
  ː: '',
  ʲ: '',
  '\u0329': '',
  o: 'ɔ',
  r: 'ɹ',
  x: 'k',
  ɬ: 'l',
  ˈɐ: 'ˈæ',
  ɾ: 'T',
  ʔ: 't',
});

export function transcribeWithEspeak(lines: string[]): string[] {
  const input = lines.map((line) => `${line}\n`).join('');
  return String(runProgram('espeak-ng', ['-q', '--ipa', '--tie=^', '-v', 'en-us'], input))
    .trim()
    .split('\n');
}

function convertToModelSymbols(ipa: string): string {
  return SYMBOL_REPLACEMENTS.reduce((text, [source, target]) => text.replaceAll(source, target), ipa);
}

/** One transcription per word, read in context so that "a", "the" and "live" get the right form. */
export function transcribeEnglishPhrase(words: string[], transcribeLines: TranscribeLines): string[] {
  const transcribe = (lines: string[]) => transcribeLines(lines).map((line) => line.trim().split(/\s+/));
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const isolatedParts = transcribe([...words, ...pairs]);
  const countParts = (index: number) => isolatedParts[index]?.length ?? 0;

  // espeak-ng fuses pairs such as "on the". A zero-width space separates them but hides the context.
  const separatedWords = words.map((word, index) => {
    const isFused =
      index < pairs.length && countParts(words.length + index) < countParts(index) + countParts(index + 1);
    return isFused ? `${word}\u200B` : word;
  });
  const phraseParts = transcribe([separatedWords.join(' ')]).flat();
  const wordParts = isolatedParts.slice(0, words.length);
  const isAligned = phraseParts.length === wordParts.flat().length;
  return wordParts.map((parts, index) => {
    const ipa = (isAligned ? phraseParts.splice(0, parts.length) : parts).join(' ');
    return findPronunciation(words[index] ?? '') ?? convertToModelSymbols(ipa);
  });
}

export function tokenizeEnglish({ words }: Utterance, transcribeLines: TranscribeLines): ModelToken[] {
  const transcriptions = splitPhrases(words).flatMap((phrase) =>
    transcribeEnglishPhrase(
      phrase.map(({ text }) => text.replace(/\.$/, '')),
      transcribeLines,
    ),
  );
  return words.flatMap(({ punctuation }, wordIndex) => [
    ...(wordIndex > 0 ? [{ symbol: ' ' }] : []),
    ...Array.from(transcriptions[wordIndex] ?? '', (symbol) => ({ symbol, wordIndex })),
    ...(punctuation ? [{ symbol: punctuation }] : []),
  ]);
}

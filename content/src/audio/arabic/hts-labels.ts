import type { Phone } from './hts-phones';
import { isVowel } from './phonemes';

interface Syllable {
  phones: Phone[];
  wordIndex: number;
  indexInWord: number;
}

/** Each syllable after the first starts at the consonant before its vowel. */
function listSyllables(word: Phone[], wordIndex: number): Syllable[] {
  const onsets = word.flatMap(({ phoneme }, index) => (isVowel(phoneme) ? index - 1 : []));
  const starts = [0, ...onsets.slice(1)];
  return starts.map((start, indexInWord) => ({
    phones: word.slice(start, starts[indexInWord + 1]),
    wordIndex,
    indexInWord,
  }));
}

/** The one-based position from the start and from the end. */
function formatPosition(index: number, count: number, separator: string): string {
  return `${index + 1}${separator}${count - index}`;
}

/**
 * Returns one label per phone of `words`, between two `pau` labels, in the full-context format
 * HTS_TTS_ENG. The voice was trained without stress, accents or phrase breaks, so those fields are constant.
 */
export function formatLabels(words: Phone[][]): string[] {
  const wordSyllables = words.map(listSyllables);
  const syllables = wordSyllables.flat();
  const countPhones = (syllableIndex: number) => syllables[syllableIndex]?.phones.length ?? 0;
  const countSyllables = (wordIndex: number) => wordSyllables[wordIndex]?.length ?? 0;
  const describeWord = (wordIndex: number) =>
    `${words[wordIndex] ? 'content' : 0}_${countSyllables(wordIndex)}`;
  const totals = `J:${syllables.length}+${words.length}-1`;

  const contexts = syllables.flatMap(({ phones, wordIndex, indexInWord }, syllableIndex) => {
    const followingWordCount = words.length - wordIndex - 1;
    const positionInWord = formatPosition(indexInWord, countSyllables(wordIndex), '-');
    const positionInPhrase = formatPosition(syllableIndex, syllables.length, '-');
    const vowelName = phones.find(({ phoneme }) => isVowel(phoneme))?.name ?? 'novowel';
    const contentWords = `${wordIndex}+${followingWordCount}#${Math.sign(wordIndex)}+${Math.sign(followingWordCount)}`;
    const fields = [
      `A:0_0_${countPhones(syllableIndex - 1)}`,
      `B:0-0-${phones.length}@${positionInWord}&${positionInPhrase}#1-1$1-1!0-0;0-0|${vowelName}`,
      `C:0+0+${countPhones(syllableIndex + 1)}`,
      `D:${describeWord(wordIndex - 1)}`,
      `E:content+${countSyllables(wordIndex)}@${formatPosition(wordIndex, words.length, '+')}&${contentWords}`,
      `F:${describeWord(wordIndex + 1)}`,
      `G:0_0/H:${syllables.length}=${words.length}@1=1|NONE/I:0=0`,
      totals,
    ];
    return phones.map((_, index) => [formatPosition(index, phones.length, '_'), ...fields].join('/'));
  });
  const formatEdgeContext = (syllableIndex: number, wordIndex: number) =>
    [
      `x_x/A:0_0_${countPhones(syllableIndex - 1)}/B:x-x-x@x-x&x-x#x-x$x-x!x-x;x-x|x`,
      `C:0+0+${countPhones(syllableIndex)}/D:${describeWord(wordIndex - 1)}/E:x+x@x+x&x+x#x+x`,
      `F:${describeWord(wordIndex)}/G:0_0/H:x=x@1=1|0/I:0=0`,
      totals,
    ].join('/');

  const names = ['x', 'x', 'pau', ...words.flat().map(({ name }) => name), 'pau', 'x', 'x'];
  return [formatEdgeContext(0, 0), ...contexts, formatEdgeContext(syllables.length, words.length)].map(
    (context, index) => {
      const [beforePrevious, previous, current, next, afterNext] = names.slice(index);
      // The engine leaves only `pau` out of the variance that it restores; `sil` would flatten the speech.
      const modelName = current === 'sil' ? 'pau' : current;
      return `${beforePrevious}^${previous}-${modelName}+${next}=${afterNext}@${context}`;
    },
  );
}

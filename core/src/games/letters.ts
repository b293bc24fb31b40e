import { shuffleItems } from '../numbers/random';
import { ALPHABET, splitLetterForms, VOWELS, writeSyllable, type Letter } from './alphabet';
import { createChoices, sampleItems, type FloorGenerator, type GameTask } from './task';

const LETTERS_PER_FLOOR = 4;

function createLetterFloor(letters: readonly Letter[]): FloorGenerator {
  const glyphs = letters.map(({ glyph }) => glyph);
  return (random) => [
    ...shuffleItems(letters, random).map(({ name, glyph }): GameTask => ({
      instruction: 'catchLetter',
      sound: `${name}Name`,
      ...createChoices(glyphs, [glyph], random),
    })),
    ...letters.flatMap(({ name, glyph, words }) =>
      sampleItems(words, 1, random).map((word): GameTask => ({
        instruction: 'findForm',
        sound: `${name}Name`,
        caption: `${glyph} ← ${word}`,
        choices: splitLetterForms(word),
        solution: [word.indexOf(glyph)],
      })),
    ),
  ];
}

function createVowelFloor(letters: readonly Letter[], isLong: boolean): FloorGenerator {
  return (random) => {
    const tasks = VOWELS.flatMap((vowel) =>
      sampleItems(letters, 2, random).map((letter): GameTask => ({
        instruction: 'chooseVowel',
        sound: `${letter.name}${isLong ? 'Long' : ''}${vowel.name}`,
        ...createChoices(
          VOWELS.map((other) => writeSyllable(letter, other, isLong)),
          [writeSyllable(letter, vowel, isLong)],
          random,
        ),
      })),
    );
    return shuffleItems(tasks, random);
  };
}

/** Each group of letters has a floor, then a vowel floor on the letters so far: long and short in turn. */
export const LETTER_FLOORS = ALPHABET.flatMap((firstLetter, index) => {
  if (index % LETTERS_PER_FLOOR !== 0) return [];
  const knownLetters = ALPHABET.slice(0, index + LETTERS_PER_FLOOR);
  const newLetters = knownLetters.slice(index);
  const isLong = index % (2 * LETTERS_PER_FLOOR) === 0;
  return [
    { topic: newLetters.map(({ glyph }) => glyph).join(' '), generateTasks: createLetterFloor(newLetters) },
    {
      topic: VOWELS.map((vowel) => writeSyllable(firstLetter, vowel, isLong)).join(' '),
      generateTasks: createVowelFloor(knownLetters, isLong),
    },
  ];
});

import { normalizeText } from '../text/arabic';
import {
  collapseRepeatedLetters,
  listNicknameReadings,
  listWordCandidates,
  splitNameWords,
} from './spelling';
import { createTransliterationPattern } from './transliteration';

/** A shorter name occurs inside too many ordinary words, as نور does in نورس. */
const MIN_EMBEDDED_NAME_LENGTH = 4;
/** A local number, or a mobile number without its network's prefix. */
const MIN_PHONE_DIGIT_COUNT = 7;
const NAME_PARTICLES = ['al', 'el', 'ul', 'bin', 'abu', 'ال', 'بن', 'ابو'];

/** Lists the whole name and each of its words, also without the article and without "عبد". */
function listNameParts(firstName: string): string[] {
  const words = splitNameWords(firstName);
  const stems = words.map((word, index) =>
    word.replace(index === 0 ? /^(عبدال|abd[aeu]l|ال)(?=...)/ : /^([ae]l|ال)(?=...)/, ''),
  );
  // An initial identifies nobody, and would match any lone letter between digits.
  return [...new Set([words.join(''), ...words, ...stems])]
    .filter((part) => part.length > 1 && !NAME_PARTICLES.includes(part))
    .map(collapseRepeatedLetters);
}

function isSameName(left: string, right: string): boolean {
  if (/[a-z]/.test(left) === /[a-z]/.test(right)) return left === right;
  const [latinName = '', arabicName = ''] = [left, right].sort();
  return arabicName.length >= 3 && createTransliterationPattern(arabicName).test(latinName);
}

/** Reports whether `nickname` would reveal a part of `firstName`: joined, spaced, disguised or transliterated. */
export function containsFirstName(nickname: string, firstName: string): boolean {
  const readings = listNicknameReadings(nickname);
  const candidates = readings.flatMap(listWordCandidates).map(collapseRepeatedLetters);
  const words = readings.flat().map(collapseRepeatedLetters);
  return listNameParts(firstName).some(
    (part) =>
      candidates.some((candidate) => isSameName(candidate, part)) ||
      (part.length >= MIN_EMBEDDED_NAME_LENGTH && words.some((word) => word.includes(part))),
  );
}

/** Spaces and punctuation between the digits do not matter. An identity number or a date of birth matches too. */
export function containsPhoneNumber(nickname: string): boolean {
  return normalizeText(nickname)
    .split(/\p{L}{2,}/u)
    .some((text) => text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT);
}

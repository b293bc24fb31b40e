import { type Grapheme, parseGraphemes } from './graphemes';
import {
  type Consonant,
  isVowel,
  LETTER_CONSONANTS,
  type Phoneme,
  shortenVowel,
  type ShortVowel,
} from './phonemes';

const CONSONANTS: Partial<Record<string, Consonant>> = LETTER_CONSONANTS;
const GREETING_PATTERN = /^و?(شكرا|عفوا|أهلا|سهلا|مرحبا)$/;
const DIVINE_NAME_PATTERN = /^[وف]?ت?اللهم?$/;
/** These start with a kasra although a damma may follow. */
const KASRA_WASL_PATTERN = /^ا(سم|بن|مرؤ|(مش|قض|رم|ئت|مض|جر|سق|حك|حم)وا$)/;
const PREFIX_PATTERN = /^([وف]|[وف]?[كتل])$/;

function joinLetters(graphemes: Grapheme[]): string {
  return graphemes.map(({ letter }) => letter).join('');
}

/** Whether the alif at `index` is hamzat al-wasl after a prefix (وَالْقَمَر), not a long vowel (وَالِد). */
function isWaslAfterPrefix(graphemes: Grapheme[], index: number): boolean {
  const prefix = joinLetters(graphemes.slice(0, index));
  const [next, afterNext] = graphemes.slice(index + 1);
  if (!next || !afterNext || !PREFIX_PATTERN.test(prefix)) return false;
  if (next.hasShadda) return 'لتدط'.includes(next.letter);
  return next.vowel === undefined || (next.letter === 'ل' && next.vowel === 'i' && afterNext.letter === 'ا');
}

/** The pronunciation inside a phrase, where an initial hamzat al-wasl is silent. */
function convertGraphemes(graphemes: Grapheme[]): Phoneme[] {
  const phonemes: Phoneme[] = [];
  graphemes.forEach(({ letter, vowel, hasShadda, hasTanwin, hasDaggerAlif }, index) => {
    const previous = graphemes[index - 1];
    const next = graphemes[index + 1];
    const lastPhoneme = phonemes.at(-1);
    const isBare = !vowel && !hasShadda;

    if (letter === 'ا' || letter === 'ى') {
      const isPluralMarker = previous?.letter === 'و' && !previous.vowel && !next;
      if (!previous || previous.hasTanwin || isPluralMarker || isWaslAfterPrefix(graphemes, index)) return;
      if (lastPhoneme === 'a') phonemes.splice(-1, 1, 'aː');
      else if (!isVowel(lastPhoneme)) phonemes.push(vowel === 'i' ? 'i' : 'aː');
      return;
    }
    if (isBare && ((letter === 'و' && lastPhoneme === 'u') || (letter === 'ي' && lastPhoneme === 'i'))) {
      phonemes.splice(-1, 1, `${lastPhoneme}ː`);
      return;
    }
    const consonant = letter === 'ة' && !vowel ? 'h' : CONSONANTS[letter];
    const isAssimilated = isBare && next?.hasShadda && !'وي'.includes(letter);
    if (!consonant || isAssimilated) return;
    phonemes.push(consonant);
    if (hasShadda) phonemes.push(consonant);
    if (vowel) phonemes.push(hasDaggerAlif ? 'aː' : vowel);
    if (hasTanwin) phonemes.push('n');
  });
  return phonemes;
}

/** Waqf drops the last short vowel or tanwin; tanwin al-fath becomes a long vowel, except on ta marbuta. */
function applyPausalForm(graphemes: Grapheme[]): Grapheme[] {
  if (graphemes.length < 3 || GREETING_PATTERN.test(joinLetters(graphemes))) return graphemes;
  return graphemes.map((grapheme, index) => {
    if (grapheme.hasTanwin && grapheme.vowel === 'a' && grapheme.letter !== 'ة') {
      return { ...grapheme, hasTanwin: false, hasDaggerAlif: true };
    }
    return index === graphemes.length - 1 ? { ...grapheme, vowel: undefined, hasTanwin: false } : grapheme;
  });
}

/** Before hamzat al-wasl a long vowel shortens and a consonant takes a helping vowel. */
function linkToWasl(phonemes: Phoneme[], isBeforeArticle: boolean): void {
  const lastPhoneme = phonemes.at(-1);
  const transcription = phonemes.join('');
  if (isVowel(lastPhoneme)) phonemes.splice(-1, 1, shortenVowel(lastPhoneme));
  else if (transcription === 'min' && isBeforeArticle) phonemes.push('a');
  else phonemes.push(/([hkt]um|him|..aw)$/.test(transcription) ? 'u' : 'i');
}

/** The vowel of hamzat al-wasl at the start of a phrase. Only the article has a fatha. */
function getWaslVowel(graphemes: Grapheme[]): ShortVowel {
  const [first, second, third] = graphemes;
  if (first?.vowel) return first.vowel;
  // The article assimilates to ت, so الْتِقَاء has none.
  if (second?.letter === 'ل' && (second.hasShadda || third?.letter !== 'ت' || third.hasShadda)) return 'a';
  return (second?.vowel ?? third?.vowel) === 'u' && !KASRA_WASL_PATTERN.test(joinLetters(graphemes))
    ? 'u'
    : 'i';
}

/** The lam of the name of God is emphatic unless a kasra precedes it. */
function emphasizeLam(phonemes: Phoneme[], previousWord: Phoneme[] = []): Phoneme[] {
  const precedingVowel = [...previousWord, ...phonemes.slice(0, phonemes.indexOf('l'))].at(-1);
  return precedingVowel === 'i' ? phonemes : phonemes.map((phoneme) => (phoneme === 'l' ? 'lˤ' : phoneme));
}

/** Converts the vowelled `words` of one phrase, spoken without a break, to one phoneme list per word. */
export function convertArabicPhrase(words: string[], hasPausalEnding: boolean): Phoneme[][] {
  const phrase: Phoneme[][] = [];
  words.forEach((word, index) => {
    const graphemes = parseGraphemes(word.normalize('NFC'));
    const isPausal = hasPausalEnding && index === words.length - 1;
    const phonemes = convertGraphemes(isPausal ? applyPausalForm(graphemes) : graphemes);
    const previousWord = phrase.at(-1);
    if (graphemes[0]?.letter === 'ا') {
      const waslVowel = getWaslVowel(graphemes);
      // A cited article or syllable is too short to be a word and keeps its glottal stop.
      if (previousWord && graphemes.length > 2) linkToWasl(previousWord, waslVowel === 'a');
      else phonemes.unshift('ʔ', waslVowel);
    }
    const isDivineName = DIVINE_NAME_PATTERN.test(joinLetters(graphemes));
    phrase.push(isDivineName ? emphasizeLam(phonemes, previousWord) : phonemes);
  });
  return phrase;
}

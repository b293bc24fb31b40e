import { Profanity } from '@2toad/profanity';
import {
  collapseRepeatedLetters,
  listNicknameReadings,
  listWordCandidates,
  normalizeSpelling,
} from '@sunbula/core';
import naughtyWords from 'naughty-words';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Listed words that are also given names or ordinary words. */
const ALLOWED_WORDS = ['فرج', 'لبوة', 'مبادل', 'balls', 'pawn', 'cox', 'wang', 'willy', 'xx'];
/** Words and names in which `obscenity` would find one of its patterns. */
const ALLOWED_SUBSTRINGS =
  'annal assyria boobook cockpit cumin cummins fukushima kanal penistone shiitake'.split(' ');
/** Insults, mostly in the Levantine dialect, that the lists lack. */
const ADDITIONAL_ARABIC_WORDS = [
  ...'أحمق حمقاء أهبل هبلة خرا خرى زبالة كلبة زبي طيزك طيزي يلعن سكسي'.split(' '),
  ...'حمار خنزير غبي حقير تافه وسخ قذر منيك ملعون'
    .split(' ')
    .flatMap((masculine) => [masculine, `${masculine}ة`]),
];
const ADDITIONAL_WORDS = ['ابنالكلب', 'ابنكلب', 'ياكلب', 'idiot', 'stupid', 'moron'];
/** Arabic obscenities in Latin letters, as whole words without doubled letters. */
const TRANSLITERATED_WORD_PATTERN = new RegExp(
  `^(ya|[ae]l)?(${[
    'k[ou]s',
    'z[eiou]b[iy]?',
    't[ei]z([aei]k|[iy])?',
    'ayr[eiy]',
    'ars',
    'khara',
    'khawal',
    '[kq]ahb[ae]h?',
    'h[aei]?mar(ah?)?',
    '([ei]b[ei]?n([ae]l)?|ya)k[ae]lb',
    'ghab[iy]',
    'ahbal',
  ].join('|')})$`,
);
/** No ordinary word contains these, so they are blocked inside a longer word and across words too. */
const BLOCKED_SUBSTRING_PATTERN =
  /fuck|bitch|lovesex|شرموط|منيوك|متناك|قحبه|كسا?مك|كسا?ختك|k[ou]?s([eiou]m|[eiou]?kht)[aei]?k|sha?rmo?[ou]t|man[iy][aou]+k|m[ei]tnak/;

// The library's own Arabic list is machine-translated and blocks "horse", "fox" and "trees".
const wordMatcher = new Profanity({ languages: ['en'], wholeWord: true, unicodeWordBoundaries: true });
const isBlockedWord = (word: string) => !ALLOWED_WORDS.includes(word);
const arabicWords = [...naughtyWords.ar, ...ADDITIONAL_ARABIC_WORDS].filter(isBlockedWord);
wordMatcher.removeWords(ALLOWED_WORDS);
wordMatcher.addWords(
  [
    ...arabicWords.flatMap((word) => [word, `ال${word}`, `يا${word}`]),
    ...naughtyWords.en.filter(isBlockedWord),
    ...ADDITIONAL_WORDS,
  ].map(normalizeSpelling),
);

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
/** Finds English obscenities that are misspelled or inside a longer word. */
const substringMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_SUBSTRINGS],
});

function hasBlockedWord(words: string[]): boolean {
  const candidates = listWordCandidates(words);
  const text = [words.join(' '), ...candidates].join(', ');
  return (
    wordMatcher.exists(`${text}, ${text.replace(/(\p{L})\1{2,}/gu, '$1')}`) ||
    candidates.some((word) => TRANSLITERATED_WORD_PATTERN.test(collapseRepeatedLetters(word))) ||
    BLOCKED_SUBSTRING_PATTERN.test(collapseRepeatedLetters(words.join('')))
  );
}

export function isNicknameBlocked(nickname: string): boolean {
  return (
    substringMatcher.hasMatch(normalizeSpelling(nickname).replace(/\d{3,}/g, ' ')) ||
    listNicknameReadings(nickname).some(hasBlockedWord)
  );
}

import { Profanity } from '@2toad/profanity';
import { normalizeSpelling, splitNameWords } from '@sunbula/core';
import naughtyWords from 'naughty-words';

/** Listed words that are also given names or ordinary words. */
const ALLOWED_WORDS = ['فرج', 'لبوة', 'مبادل', 'balls', 'pawn', 'cox', 'wang', 'willy', 'xx'];
/** Insults, mostly in the Levantine dialect, that the lists lack. */
const ADDITIONAL_ARABIC_WORDS = [
  ...'أحمق حمقاء أهبل هبلة خرا خرى زبالة كلبة كسمك كسامك كسختك زبي طيزك يلعن'.split(' '),
  ...'حمار خنزير غبي حقير تافه وسخ قذر منيك ملعون'
    .split(' ')
    .flatMap((masculine) => [masculine, `${masculine}ة`]),
];
const ADDITIONAL_PHRASES = [
  'ابن الكلب',
  'ابن كلب',
  'يا كلب',
  'ياكلب',
  'idiot',
  'stupid',
  'moron',
  'sharmoota',
  'sharmuta',
];
/** No ordinary word contains these, so they are blocked inside a longer word too. */
const BLOCKED_SUBSTRING_PATTERN = /fuck|bitch|nigg|porn|whore|شرموط|منيوك/;

// The library's own Arabic list is machine-translated and blocks "horse", "fox" and "trees".
const profanity = new Profanity({ languages: ['en'], wholeWord: true, unicodeWordBoundaries: true });
const isBlockedWord = (word: string) => !ALLOWED_WORDS.includes(word);
const arabicWords = [...naughtyWords.ar, ...ADDITIONAL_ARABIC_WORDS].filter(isBlockedWord);
profanity.removeWords(ALLOWED_WORDS);
profanity.addWords(
  [
    ...arabicWords.flatMap((word) => [word, `ال${word}`, `يا${word}`]),
    ...naughtyWords.en.filter(isBlockedWord),
    ...ADDITIONAL_PHRASES,
  ].map(normalizeSpelling),
);

export function isNicknameBlocked(nickname: string): boolean {
  const words = splitNameWords(nickname);
  const withoutRepeatedLetters = words.join(' ').replace(/(\p{L})\1{2,}/gu, '$1');
  return [normalizeSpelling(nickname), words.join(' '), words.join(''), withoutRepeatedLetters].some(
    (variant) => profanity.exists(variant) || BLOCKED_SUBSTRING_PATTERN.test(variant),
  );
}

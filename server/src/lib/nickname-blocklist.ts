import { Profanity } from '@2toad/profanity';
import { normalizeText } from '@sunbula/core';
import naughtyWords from 'naughty-words';

/** Listed words that are also given names or ordinary words. */
const ALLOWED_WORDS = ['فرج', 'لبوة', 'مبادل', 'balls', 'pawn', 'cox', 'wang', 'willy'];
/** Insults, mostly in the Levantine dialect, that the lists lack. */
const ADDITIONAL_ARABIC_WORDS =
  'حمار غبي حقير تافه أحمق أهبل وسخ قذر خرا خرى زبالة منيك منيوك شرموط كسمك كسختك زبي طيزك ملعون يلعن'.split(
    ' ',
  );
const ADDITIONAL_PHRASES = [
  'ابن الكلب',
  'ابن كلب',
  'يا كلب',
  'idiot',
  'stupid',
  'moron',
  'sharmoota',
  'sharmuta',
];
/** No ordinary word contains these, so they are blocked inside a longer word too. */
const BLOCKED_SUBSTRING_PATTERN = /fuck|bitch|nigg|porn|whore|شرموط|منيوك/;

/** Keyboards interchange ta marbuta with ha, and alef maqsura with ya. */
function normalizeSpelling(text: string): string {
  return normalizeText(text).replaceAll('ة', 'ه').replaceAll('ى', 'ي');
}

// The library's own Arabic list is machine-translated and blocks "horse", "fox" and "trees".
const profanity = new Profanity({ languages: ['en'], wholeWord: true, unicodeWordBoundaries: true });
const isBlockedWord = (word: string) => !ALLOWED_WORDS.includes(word);
const arabicWords = [...naughtyWords.ar, ...ADDITIONAL_ARABIC_WORDS].filter(isBlockedWord);
profanity.removeWords(ALLOWED_WORDS);
profanity.addWords(
  [
    ...arabicWords.flatMap((word) => [word, `ال${word}`]),
    ...naughtyWords.en.filter(isBlockedWord),
    ...ADDITIONAL_PHRASES,
  ].map(normalizeSpelling),
);

export function isNicknameBlocked(nickname: string): boolean {
  const words = normalizeSpelling(nickname.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+/gu) ?? [];
  return [normalizeSpelling(nickname), words.join(' '), words.join('')].some(
    (variant) => profanity.exists(variant) || BLOCKED_SUBSTRING_PATTERN.test(variant),
  );
}

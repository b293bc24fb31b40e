import { listTokens, type SpeechRequest } from './clip';

export type Language = 'ar' | 'en';

export interface SpokenWord {
  text: string;
  language: Language;
  /** The break after the word. */
  punctuation: '' | ',' | '.' | '?' | '!';
  sentenceIndex: number;
  /** The index of the display token in its sentence. */
  tokenIndex: number;
}

/** One input of a voice: a sentence, or the part of one that is in a single language. */
export interface Utterance {
  language: Language;
  words: SpokenWord[];
  /** Whether case endings are pronounced before a break, as a text about them requires. */
  keepsEndings: boolean;
  pauseMs: number;
}

const WORD_OR_BREAK_PATTERN =
  /(?<arabic>[\u0621-\u064A\u0671][\u0621-\u0652\u0670\u0671]*)|(?<english>(?:Mrs?|Ms|Dr)\.|[\p{Script=Latin}\d]+(?:(?:['’-]|(?<=\d)[.,:](?=\d))[\p{Script=Latin}\d]+)*)|[.!?؟,،;؛:—–]/gu;
const VOWEL_TERM_PATTERN =
  /تنوين|منون|[ضف](م|تح)(ة|تان|تين)|كسر(ة|تان|تين)|مرفوع|منصوب|مجرور|مضموم|إعراب|مربوطة/;
const PAUSE_DURATIONS_MS = { '': 160, ',': 300, '.': 480, '?': 560, '!': 480 };
/** Keeps an utterance within the English model's 510 tokens. */
const MAX_UTTERANCE_LENGTH = 280;
const COMMA_SPLIT_LENGTH = 110;

function normalizeSpeech(text: string): string {
  return text
    .replaceAll('ﷺ', ' صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ')
    .replace(/[\p{Cf}\u0640]/gu, '')
    .normalize('NFKC');
}

function classifyPunctuation(mark: string): SpokenWord['punctuation'] {
  if (mark === '?' || mark === '؟') return '?';
  return mark === '.' || mark === '!' ? mark : ',';
}

function splitSentence(tokens: string[], sentenceIndex: number): SpokenWord[] {
  const words: SpokenWord[] = [];
  tokens.forEach((token, tokenIndex) => {
    for (const { 0: text, groups } of normalizeSpeech(token).matchAll(WORD_OR_BREAK_PATTERN)) {
      const previousWord = words.at(-1);
      if (groups?.arabic || groups?.english) {
        words.push({
          text,
          language: groups.arabic ? 'ar' : 'en',
          punctuation: '',
          sentenceIndex,
          tokenIndex,
        });
      } else if (previousWord) previousWord.punctuation ||= classifyPunctuation(text);
    }
  });
  const lastWord = words.at(-1);
  if (lastWord) lastWord.punctuation ||= '.';
  return words;
}

/** Whether `text` is one Arabic letter, with or without a short or long vowel. */
export function isSyllable(text: string): boolean {
  return /^[\u0621-\u064A](\p{M}*|\u064Eا|\u064Fو|\u0650ي)$/u.test(text);
}

/** Whether the word is a cited letter or syllable, as opposed to a particle such as وَ or فِي inside a phrase. */
function isCitedSyllable({ text, punctuation }: SpokenWord): boolean {
  const letters = text.replace(/\p{M}/gu, '');
  if (!isSyllable(text) || /^(لا|لي|بي|ما)$/.test(letters)) return false;
  return punctuation !== '' || !/^(و|في|يا|ها|ذو|ذا|ذي)$/.test(letters);
}

export function getSpokenText(request: SpeechRequest): string {
  return 'text' in request
    ? request.text.trim()
    : request.sentences.map((tokens) => tokens.join(' ')).join('\n');
}

function canExtend({ language, words }: Utterance, word: SpokenWord): boolean {
  const lastWord = words.at(-1);
  if (!lastWord || language !== word.language || isCitedSyllable(lastWord) || isCitedSyllable(word))
    return false;
  const length = words.reduce((total, { text }) => total + text.length + 1, 0);
  if (lastWord.punctuation === ',') return length < COMMA_SPLIT_LENGTH;
  return lastWord.punctuation === '' && length < MAX_UTTERANCE_LENGTH;
}

export function planUtterances(request: SpeechRequest): Utterance[] {
  const keepsEndings = VOWEL_TERM_PATTERN.test(
    normalizeSpeech(getSpokenText(request)).replace(/\p{M}/gu, ''),
  );
  const utterances: Utterance[] = [];
  for (const word of listTokens(request).flatMap(splitSentence)) {
    const utterance = utterances.at(-1);
    const pauseMs = PAUSE_DURATIONS_MS[word.punctuation];
    if (utterance && canExtend(utterance, word)) {
      utterance.words.push(word);
      utterance.pauseMs = pauseMs;
    } else utterances.push({ language: word.language, words: [word], keepsEndings, pauseMs });
  }
  return utterances;
}

/** Splits `words` after each punctuation mark. */
export function splitPhrases(words: SpokenWord[]): SpokenWord[][] {
  const phrases: SpokenWord[][] = [];
  words.forEach((word, index) => {
    if (words[index - 1]?.punctuation === '') phrases.at(-1)?.push(word);
    else phrases.push([word]);
  });
  return phrases;
}

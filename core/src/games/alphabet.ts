import { addJoiningStrokes } from '../text/joining';

/** The letters in the order of the grade 1 book, each with words that contain it exactly once. */
export const ALPHABET = [
  { name: 'raa', glyph: 'ر', words: ['ريش', 'قرد', 'قمر'] },
  { name: 'daal', glyph: 'د', words: ['دار', 'قدم', 'ولد'] },
  { name: 'baa', glyph: 'ب', words: ['بيت', 'جبل', 'عنب'] },
  { name: 'meem', glyph: 'م', words: ['موز', 'جمل', 'قلم'] },
  { name: 'noon', glyph: 'ن', words: ['نمر', 'بنت', 'تين'] },
  { name: 'seen', glyph: 'س', words: ['سمك', 'عسل', 'جرس'] },
  { name: 'zaay', glyph: 'ز', words: ['زيت', 'جزر', 'خبز'] },
  { name: 'hhaa', glyph: 'ح', words: ['حوت', 'بحر', 'قمح'] },
  { name: 'laam', glyph: 'ل', words: ['لوز', 'علم', 'بصل'] },
  { name: 'taa', glyph: 'ت', words: ['تمر', 'كتاب', 'بيت'] },
  { name: 'jeem', glyph: 'ج', words: ['جمل', 'نجم', 'ثلج'] },
  { name: 'faa', glyph: 'ف', words: ['فيل', 'قفل', 'صيف'] },
  { name: 'ayn', glyph: 'ع', words: ['عنب', 'شعر', 'شمع'] },
  { name: 'sheen', glyph: 'ش', words: ['شمس', 'مشط', 'ريش'] },
  { name: 'saad', glyph: 'ص', words: ['صقر', 'بصل', 'مقص'] },
  { name: 'qaaf', glyph: 'ق', words: ['قمر', 'حقل', 'سوق'] },
  { name: 'thaa', glyph: 'ث', words: ['ثوب', 'كثير', 'غيث'] },
  { name: 'khaa', glyph: 'خ', words: ['خبز', 'نخل', 'بطيخ'] },
  { name: 'dhaal', glyph: 'ذ', words: ['ذهب', 'جذر', 'قنفذ'] },
  { name: 'ghayn', glyph: 'غ', words: ['غيم', 'صغير', 'صمغ'] },
  { name: 'ttaa', glyph: 'ط', words: ['طير', 'مطر', 'خيط'] },
  { name: 'kaaf', glyph: 'ك', words: ['كوب', 'سكر', 'ديك'] },
  { name: 'daad', glyph: 'ض', words: ['ضيف', 'خضار', 'بيض'] },
  { name: 'haa', glyph: 'ه', words: ['هرم', 'نهر', 'وجه'] },
  { name: 'waaw', glyph: 'و', words: ['ورد', 'موز', 'دلو'] },
  // The book's hamza is taught on its alif seat.
  { name: 'alif', glyph: 'أ', words: ['أسد', 'فأر', 'رأس'] },
  { name: 'zhaa', glyph: 'ظ', words: ['ظرف', 'نظيف', 'حفظ'] },
  { name: 'yaa', glyph: 'ي', words: ['يوم', 'فيل', 'شاي'] },
] as const;

export type Letter = (typeof ALPHABET)[number];

export const VOWELS = [
  { name: 'Fatha', mark: '\u064E', longLetter: 'ا' },
  { name: 'Damma', mark: '\u064F', longLetter: 'و' },
  { name: 'Kasra', mark: '\u0650', longLetter: 'ي' },
] as const;

type Vowel = (typeof VOWELS)[number];
export type LetterSound = `${Letter['name']}${'Name' | `${'' | 'Long'}${Vowel['name']}`}`;

const HAMZA_SPELLINGS: Partial<Record<string, string>> = { أَا: 'آ', أِ: 'إِ', أِي: 'إِي' };

export function writeSyllable({ glyph }: Letter, { mark, longLetter }: Vowel, isLong: boolean): string {
  const syllable = `${glyph}${mark}${isLong ? longLetter : ''}`;
  return HAMZA_SPELLINGS[syllable] ?? syllable;
}

/** Splits `word` into letters that keep the form they have in it. */
export function splitLetterForms(word: string): string[] {
  return addJoiningStrokes([...word]);
}

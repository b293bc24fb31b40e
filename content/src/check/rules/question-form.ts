import { normalizeText, stripTashkeel } from '@sunbula/core';
import type { FieldFinding } from '../../finding';
import type { Item } from '../../lesson-file/fields';
import type { LessonFile } from '../../lesson-file/lesson-schema';
import type { SourceQuestion } from '../../questions/registry';
import { listArabicWords } from '../spoken-text';

const LIMITING_WORD_PATTERN = /(^|\s)(فقط|only)([\s.]|$)/;
const LAST_GRADE_WITH_ARABIC_INSTRUCTIONS = 4;

function listItems(question: SourceQuestion): Item[] {
  if (question.kind === 'choose') return [question.correct, ...question.incorrect.map(([item]) => item)];
  if (question.kind === 'order') return question.items;
  return question.kind === 'match' ? question.pairs.flat() : [];
}

function findCue(question: SourceQuestion): FieldFinding | undefined {
  const texts = listItems(question).map(({ text }) => text.display);
  const listIndices = (pattern: RegExp, values = texts) =>
    values.flatMap((text, index) => (pattern.test(text) ? index : []));
  if (question.kind === 'choose') {
    const indices = listIndices(LIMITING_WORD_PATTERN, texts.map(normalizeText));
    if (indices.length > 0 && !indices.includes(0))
      return { field: 'incorrect', message: '"only" or "فقط" marks the incorrect options' };
  }
  if (question.kind === 'order') {
    // "I" is always a capital.
    const hasCapitalCue = listIndices(/^(?!I\b)[A-Z]/).join() === '0';
    if (hasCapitalCue || listIndices(/[.?!؟]$/).join() === String(texts.length - 1))
      return {
        field: 'items',
        message: 'a capital or final punctuation mark reveals the first or last card',
      };
  }
  return undefined;
}

function findUntaughtWord(question: SourceQuestion, taughtLetters: string): string | undefined {
  const toBaseLetters = (word: string) => normalizeText(word).replace(/ة/g, 'ت').replace(/[ؤئ]/g, 'ء');
  return listItems(question)
    .filter(({ hasAudio }) => !hasAudio)
    .flatMap(({ text }) => listArabicWords(text.display))
    .filter((word) => stripTashkeel(word).length > 1)
    .find((word) => [...toBaseLetters(word)].some((letter) => !`اوي${taughtLetters}`.includes(letter)));
}

/** `taughtLetters` is given for grade 1 Arabic, whose pupils can read no other letters. */
export function checkQuestionForm(
  question: SourceQuestion,
  { subjectId, grade }: LessonFile,
  taughtLetters: string | undefined,
): FieldFinding[] {
  const findings = [findCue(question) ?? []].flat();
  const addFinding = (field: string, message: string) => findings.push({ field, message });
  const isLanguage = subjectId === 'arabic' || subjectId === 'english';

  if (isLanguage && question.kind === 'number')
    addFinding('number', 'a language lesson has no keypad question');
  if (
    subjectId === 'english' &&
    grade <= LAST_GRADE_WITH_ARABIC_INSTRUCTIONS &&
    listArabicWords(question.text.display).length === 0
  )
    addFinding(question.kind, `English lessons of grade ${grade} give their instructions in Arabic`);

  const untaughtWord = taughtLetters !== undefined && findUntaughtWord(question, taughtLetters);
  if (untaughtWord)
    addFinding(question.kind, `"${untaughtWord}" has a letter that is not taught yet, and no 🔊`);

  const silentItem = listItems(question).find(
    ({ text, hasAudio }) =>
      !hasAudio &&
      text.display &&
      listArabicWords(text.speech).some((word) => stripTashkeel(word).length > 1),
  );
  if (grade <= 2 && !isLanguage && silentItem)
    addFinding(
      question.kind,
      `"${silentItem.text.display}" needs 🔊, because grade ${grade} cannot read yet`,
    );
  return findings;
}

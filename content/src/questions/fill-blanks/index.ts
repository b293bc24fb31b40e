import { BLANK } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { z } from 'zod';
import { findTextClip } from '../../compile/step-context';
import { createPairSchema, createParsedSchema, splitAudioMarker } from '../../lesson-file/fields';
import { hasSpokenWords, parseRichText } from '../../lesson-file/rich-text';
import { createTextItem, hasEqualItems, reorderItems } from '../items';
import { parseMarkedText, splitLetters } from '../marked-text';
import { isSameNumber } from '../numeric-input';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

/** Without underscores, every hyphenated syllable, else every word, else every letter is a blank. */
function markAllParts(source: string): string {
  const { display } = parseRichText(source, { hasCitation: false });
  return /[-\s]/.test(display)
    ? display.replace(/[^-\s]+/g, '_$&_').replaceAll('-', '')
    : splitLetters(display)
        .map((letter) => `_${letter}_`)
        .join('');
}

function parseAnswerText(field: string) {
  const [source, isDictated] = splitAudioMarker(field);
  if (source.includes(BLANK))
    throw new CommandError(`write each answer between underscores in place of ${BLANK}`);
  const isMarked = source.includes('_');
  const { parts, wholeText } = parseMarkedText(isMarked ? source : markAllParts(source));
  const dictation = isMarked ? wholeText : parseRichText(source.replaceAll('-', ''));
  if (isDictated && !hasSpokenWords(dictation))
    throw new CommandError(`"${field}" has 🔊 but no spoken text`);
  return {
    text: parts.map((part) => (part.isMarked ? BLANK : part.text)).join(''),
    tileTexts: parts.filter((part) => part.isMarked).map(({ text }) => text.trim()),
    dictation: isDictated ? dictation : undefined,
  };
}

const parseTileText = (source: string) => parseRichText(source, { hasCitation: false }).display;

export const fillKind = defineQuestionKind({
  schema: createQuestionSchema('fill', {
    answer: createParsedSchema(parseAnswerText),
    incorrect: z.array(createPairSchema(parseTileText, parseRichText)).default([]),
    anyOrder: z.stringbool().optional(),
  }),
  getIdentity: ({ answer, incorrect, anyOrder }) => [
    answer.text,
    answer.tileTexts,
    incorrect.map(([text]) => text).sort(),
    anyOrder,
  ],
  isAmbiguous: ({ answer, incorrect }) =>
    hasEqualItems(incorrect.map(([text]) => createTextItem(text))) ||
    incorrect.some(([text]) =>
      answer.tileTexts.every((other) => other === text || isSameNumber(other, text)),
    ),
  compileAnswerFields({ answer, incorrect, anyOrder }, context) {
    const { compileItem, compileFeedback, stepId } = context;
    const correctTiles = answer.tileTexts.map((text) => compileItem(createTextItem(text), 'answer'));
    const incorrectTiles = incorrect.map(([text, feedback], index) => ({
      ...compileItem(createTextItem(text), `incorrect.${index + 1}`),
      ...compileFeedback(feedback, `incorrect.${index + 1}`),
    }));
    const tiles = [...correctTiles, ...incorrectTiles].map(({ text = '', ...tile }) => ({ ...tile, text }));
    return {
      type: 'fillBlanks',
      text: answer.text,
      tiles: reorderItems(tiles, stepId),
      correctTileIds: correctTiles.map(({ id }) => id),
      isUnordered: anyOrder,
      dictationAudio: answer.dictation && findTextClip(context, answer.dictation, 'answer')?.url,
    };
  },
});

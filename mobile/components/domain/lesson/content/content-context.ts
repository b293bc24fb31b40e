import {
  detectTextDirection,
  getBookLanguage,
  getLanguageDirection,
  type Step,
  type TextDirection,
} from '@sunbula/core';
import { createContext } from 'react';

/** True in mathematics lessons, whose Arabic text prints numbers as the books do. */
export const TextbookNotationContext = createContext(false);

function getMainText(step: Step): string {
  const { payload } = step;
  if ('prompt' in payload) return payload.prompt;
  if ('instruction' in payload) return payload.instruction;
  return ('sentences' in payload ? payload.sentences[0]?.text : payload.transcript) ?? '';
}

/** A step is laid out in the direction of its own text, whatever the interface language. */
export function getStepDirection(step: Step, subjectId: string): TextDirection {
  const language = step.language ?? getBookLanguage(subjectId);
  return detectTextDirection(getMainText(step), getLanguageDirection(language));
}

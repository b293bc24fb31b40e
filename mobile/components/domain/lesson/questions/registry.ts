import { createSeededRandom, type Answer, type Question, type QuestionType } from '@sunbula/core';
import { createElement } from 'react';
import { dragOrderView } from './drag-order/DragOrderInput';
import { multipleChoiceView } from './multiple-choice/MultipleChoiceInput';
import { numericInputView } from './numeric-input/NumericInput';
import type { QuestionInputProps, QuestionView } from './question-view';
import { tapMatchView } from './tap-match/TapMatchInput';

const QUESTION_VIEWS: { [Type in QuestionType]: QuestionView<Type> } = {
  multipleChoice: multipleChoiceView,
  dragOrder: dragOrderView,
  numericInput: numericInputView,
  tapMatch: tapMatchView,
};

export function getQuestionView<Type extends QuestionType>(type: Type): QuestionView<Type> {
  return QUESTION_VIEWS[type];
}

export function renderQuestionInput<Type extends QuestionType>(type: Type, props: QuestionInputProps<Type>) {
  return createElement(getQuestionView(type).Input, props);
}

export function createInitialDraft(question: Question, seed: string): Answer {
  return getQuestionView(question.type).createDraft(question, createSeededRandom(seed));
}

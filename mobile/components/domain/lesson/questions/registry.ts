import { createSeededRandom, type Answer, type Question, type QuestionType } from '@sunbula/core';
import { createElement } from 'react';
import { columnArithmeticView } from './column-arithmetic/ColumnArithmeticInput';
import { dragOrderView } from './drag-order/DragOrderInput';
import { fillBlanksView } from './fill-blanks/FillBlanksInput';
import { multipleChoiceView } from './multiple-choice/MultipleChoiceInput';
import { numericInputView } from './numeric-input/NumericInput';
import type { QuestionAnswerProps, QuestionInputProps, QuestionView } from './question-view';
import { tapMatchView } from './tap-match/view';
import { tapTargetsView } from './tap-targets/TapTargetsInput';
import { tracingView } from './tracing/TracingInput';

const QUESTION_VIEWS: { [Type in QuestionType]: QuestionView<Type> } = {
  multipleChoice: multipleChoiceView,
  dragOrder: dragOrderView,
  numericInput: numericInputView,
  tapMatch: tapMatchView,
  fillBlanks: fillBlanksView,
  tapTargets: tapTargetsView,
  columnArithmetic: columnArithmeticView,
  tracing: tracingView,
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

export function renderQuestionAnswer<Type extends QuestionType>(
  type: Type,
  props: QuestionAnswerProps<Type>,
) {
  return createElement(getQuestionView(type).Answer, props);
}

export function getGesture(question: Question) {
  return getQuestionView(question.type).getGesture?.(question);
}

/** The picture that stands under the prompt of `question`. */
export function getPromptPicture(question: Question): Pick<Question, 'picture' | 'image'> {
  const { picture, image } = question;
  return getQuestionView(question.type).includesPicture?.(question) ? {} : { picture, image };
}

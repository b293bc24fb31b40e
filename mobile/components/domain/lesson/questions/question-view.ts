import type { AnswerByType, QuestionItem, QuestionOf, QuestionType, RandomSource } from '@sunbula/core';
import type { ComponentType } from 'react';
import type { Verdict } from '@/lib/lesson/feedback';
import type { GestureName } from './gestures/scenes';

export interface QuestionInputProps<Type extends QuestionType> {
  question: QuestionOf<Type>;
  stepIndex: number;
  /** Constant for one step in one attempt, so that shuffled items keep their order on resume. */
  seed: string;
  draft: AnswerByType[Type];
  /** The grade of `draft`; undefined if it has not been submitted as it stands. */
  verdict: Verdict | undefined;
  lastAnswer: AnswerByType[Type] | undefined;
  /** The mistakes in `lastAnswer`. */
  incorrectItemIds: string[];
  isReadOnly: boolean;
  onChange(draft: AnswerByType[Type]): void;
  /** Announces the answer that the press in progress would submit. */
  onPrepare(answer: AnswerByType[Type]): void;
  onSubmit(answer: AnswerByType[Type]): void;
}

export interface QuestionAnswerProps<Type extends QuestionType> extends Pick<
  QuestionInputProps<Type>,
  'question' | 'seed' | 'incorrectItemIds'
> {
  answer: AnswerByType[Type];
  isIncorrect: boolean;
}

export interface QuestionView<Type extends QuestionType> {
  Input: ComponentType<QuestionInputProps<Type>>;
  /** A given or the expected answer, read-only. It needs no lesson session. */
  Answer: ComponentType<QuestionAnswerProps<Type>>;
  hasCheckButton: boolean;
  /** The height that the feedback leaves for an input that cannot be corrected in parts. */
  minInputHeight?: number;
  createDraft(question: QuestionOf<Type>, random: RandomSource): AnswerByType[Type];
  /** The gesture that is explained until the first try. */
  getGesture?(question: QuestionOf<Type>): GestureName | undefined;
  /** A clip that plays after the prompt. */
  getOpeningClip?(question: QuestionOf<Type>): string | undefined;
  /** Whether `Input` and `Answer` draw the question's picture, so that the prompt leaves it out. */
  includesPicture?(question: QuestionOf<Type>): boolean;
}

export function selectItems(items: readonly QuestionItem[], ids: readonly string[]): QuestionItem[] {
  return ids.flatMap((id) => items.filter((item) => item.id === id));
}

import type { AnswerByType, QuestionItem, QuestionOf, QuestionType, RandomSource } from '@sunbula/core';
import type { ComponentType } from 'react';
import type { Verdict } from '@/lib/lesson/feedback';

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

export interface QuestionView<Type extends QuestionType> {
  Input: ComponentType<QuestionInputProps<Type>>;
  hasCheckButton: boolean;
  createDraft(question: QuestionOf<Type>, random: RandomSource): AnswerByType[Type];
  /** The expected answer as rows of cards, for the worked solution and the review. */
  listAnswerRows(question: QuestionOf<Type>): QuestionItem[][];
  /** The lists by whose order `Input` numbers the cards that have only audio. */
  listNumberedItems?(question: QuestionOf<Type>, seed: string): readonly QuestionItem[][];
}

export function selectItems(items: readonly QuestionItem[], ids: readonly string[]): QuestionItem[] {
  return ids.flatMap((id) => items.filter((item) => item.id === id));
}

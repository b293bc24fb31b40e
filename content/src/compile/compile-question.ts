import {
  createSeededRandom,
  getBookLanguage,
  shuffleItems,
  type Question,
  type QuestionItem,
} from '@sunbula/core';
import type { Item } from '../lesson-file/fields';
import type { RichText } from '../lesson-file/rich-text';
import type { SourceQuestion } from '../lesson-file/step-schema';
import { describePicture } from '../pictures/describe-picture';
import { createItemIdGenerator } from './ids';
import { findTextClip, getPictureUrl, type StepContext } from './step-context';

const MAX_SPOKEN_QUESTION_GRADE = 2;

/** Prompts, hints, feedback and solutions are spoken only in the grades whose pupils cannot read yet. */
export function findQuestionAudio(context: StepContext, text: RichText, field: string): string | undefined {
  return context.lesson.grade <= MAX_SPOKEN_QUESTION_GRADE
    ? findTextClip(context, text, field)?.url
    : undefined;
}

function createItemCompiler(context: StepContext): (item: Item, field: string) => QuestionItem {
  const generateItemId = createItemIdGenerator(context.stepId);
  return (item, field) => {
    const { picture, text, hasAudio } = item;
    const getLabel = () =>
      text.speech || (picture && describePicture(picture, getBookLanguage(context.lesson.subjectId)));
    return {
      id: generateItemId(item),
      text: text.display || undefined,
      label: text.display ? undefined : getLabel(),
      image: getPictureUrl(context, picture, 'compact'),
      audio: hasAudio ? findTextClip(context, text, field)?.url : undefined,
    };
  };
}

/** Returns a permutation other than the identity, because files list items in the correct order. */
function reorderItems(items: QuestionItem[], seed: string): QuestionItem[] {
  const shuffledItems = shuffleItems(items, createSeededRandom(seed));
  const isUnchanged = shuffledItems.every((item, index) => item === items[index]);
  return isUnchanged ? [...shuffledItems.slice(1), ...shuffledItems.slice(0, 1)] : shuffledItems;
}

function compileAnswerFields(step: SourceQuestion, context: StepContext) {
  const compileItem = createItemCompiler(context);
  const compileFeedback = (feedback: RichText, field: string) => ({
    feedback: feedback.display,
    feedbackAudio: findQuestionAudio(context, feedback, field),
  });

  switch (step.kind) {
    case 'choose': {
      const correctOption = compileItem(step.correct, 'correct');
      const incorrectOptions = step.incorrect.map(([item, feedback], index) => ({
        ...compileItem(item, `incorrect.${index + 1}`),
        ...compileFeedback(feedback, `incorrect.${index + 1}`),
      }));
      return {
        type: 'multipleChoice' as const,
        options: shuffleItems([correctOption, ...incorrectOptions], createSeededRandom(context.stepId)),
        correctOptionId: correctOption.id,
      };
    }
    case 'order': {
      const items = step.items.map((item, index) => compileItem(item, `items.${index + 1}`));
      return {
        type: 'dragOrder' as const,
        items: reorderItems(items, context.stepId),
        correctOrder: items.map(({ id }) => id),
      };
    }
    case 'match': {
      const pairs = step.pairs.map(([source, target], index) => ({
        source: compileItem(source, `pairs.${index + 1}`),
        target: compileItem(target, `pairs.${index + 1}`),
      }));
      return {
        type: 'tapMatch' as const,
        sourceItems: pairs.map(({ source }) => source),
        targetItems: reorderItems(
          pairs.map(({ target }) => target),
          context.stepId,
        ),
        correctPairs: pairs.map(({ source, target }): [string, string] => [source.id, target.id]),
      };
    }
    case 'number':
      return {
        type: 'numericInput' as const,
        correctValue: step.answer,
        requiredFormat: step.format,
        commonErrors: step.errors?.map(([value, feedback], index) => ({
          value,
          ...compileFeedback(feedback, `errors.${index + 1}`),
        })),
      };
  }
}

export function compileQuestion(step: SourceQuestion, context: StepContext): Question {
  const { listeningStepId } = context;
  return {
    ...compileAnswerFields(step, context),
    prompt: step.text.display,
    caption: step.caption,
    hint: step.hint.display,
    hintAudio: findQuestionAudio(context, step.hint, 'hint'),
    solution: step.solution.display,
    solutionAudio: findQuestionAudio(context, step.solution, 'solution'),
    sourceSentence:
      step.sentence && listeningStepId
        ? { stepId: listeningStepId, sentenceIndex: step.sentence - 1 }
        : undefined,
  };
}

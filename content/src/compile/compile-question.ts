import { type Question, type QuestionItem } from '@sunbula/core';
import { drawPicture } from '@sunbula/core/pictures';
import type { Item } from '../lesson-file/fields';
import type { RichText } from '../lesson-file/rich-text';
import { getQuestionKind, type SourceQuestion } from '../questions/registry';
import { compilePicture } from './compile-picture';
import { createItemIdGenerator } from './ids';
import { findTextClip, type StepContext } from './step-context';

const MAX_SPOKEN_QUESTION_GRADE = 2;

/** Prompts, hints, feedback and solutions are spoken only in the grades whose pupils cannot read yet. */
export function findQuestionAudio(context: StepContext, text: RichText, field: string): string | undefined {
  return context.lesson.grade <= MAX_SPOKEN_QUESTION_GRADE
    ? findTextClip(context, text, field)?.url
    : undefined;
}

/** A bank question's correction is only shown, so that a bank costs few clips. */
function findCorrectionAudio(context: StepContext, text: RichText, field: string): string | undefined {
  return context.isBankQuestion ? undefined : findQuestionAudio(context, text, field);
}

function createItemCompiler(context: StepContext): (item: Item, field: string) => QuestionItem {
  const generateItemId = createItemIdGenerator(context.stepId);
  return (item, field) => {
    const { text, hasAudio } = item;
    const picture = compilePicture(context, item.picture);
    const getLabel = () => text.speech || (picture && drawPicture(picture).description);
    return {
      id: generateItemId(item),
      text: text.display || undefined,
      label: text.display ? undefined : getLabel(),
      picture,
      audio: hasAudio ? findTextClip(context, text, field)?.url : undefined,
    };
  };
}

export function compileQuestion(step: SourceQuestion, context: StepContext): Question {
  const { listeningStepId } = context;
  const answerFields = getQuestionKind(step).compileAnswerFields(step, {
    ...context,
    compileItem: createItemCompiler(context),
    compileFeedback: (text, field) => ({
      feedback: text.display,
      feedbackAudio: findCorrectionAudio(context, text, field),
    }),
  });
  return {
    ...answerFields,
    prompt: step.text.display,
    caption: step.caption,
    hint: step.hint.display,
    hintAudio: findQuestionAudio(context, step.hint, 'hint'),
    solution: step.solution.display,
    solutionAudio: findCorrectionAudio(context, step.solution, 'solution'),
    solutionPicture: compilePicture(context, step.solutionImage),
    sourceSentence:
      step.sentence && listeningStepId
        ? { stepId: listeningStepId, sentenceIndex: step.sentence - 1 }
        : undefined,
  };
}

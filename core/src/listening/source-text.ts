import type { Step, StepOf } from '../steps/step';

export interface SourceText {
  step: StepOf<'listening'>;
  /** The sentence that holds the answer, if the question names one that exists. */
  sentenceIndex?: number;
}

/** Returns the text that `question` names in `sourceSentence`, else the nearest one before it in the sequence. */
export function findSourceText(steps: readonly Step[], question: StepOf<'question'>): SourceText | undefined {
  const { sourceSentence } = question.payload;
  const namedStep = steps.find(({ id }) => id === sourceSentence?.stepId);
  if (sourceSentence && namedStep?.kind === 'listening') {
    const { sentenceIndex } = sourceSentence;
    return {
      step: namedStep,
      sentenceIndex: sentenceIndex < namedStep.payload.sentences.length ? sentenceIndex : undefined,
    };
  }
  if (question.isBankQuestion) return undefined;
  const step = steps
    .slice(0, steps.indexOf(question))
    .filter((candidate) => candidate.kind === 'listening')
    .filter(({ lessonId }) => lessonId === question.lessonId)
    .at(-1);
  return step && { step };
}

import { randomUUID } from 'node:crypto';
import type { Question } from '@sunbula/core';
import type { CompiledLesson, StepRow } from '../../content/src/compile/compile-lesson';
import type { LessonFile } from '../../content/src/lesson-file/lesson-schema';
import { listSampleIndices } from '../../content/src/templates/sample-variants';

/** The player opens a step only after those before it, so each screen is the first step of its own lesson. */
export interface PreviewScreen {
  name: string;
  stepId: string;
  lesson: CompiledLesson;
}

function buildScreen(name: string, step: StepRow, draft: CompiledLesson): PreviewScreen {
  const [lessonId, stepId, secondStepId] = [randomUUID(), randomUUID(), randomUUID()];
  const payload = step.payload as Partial<Question>;
  const secondStep = draft.steps.find(({ id }) => id === payload.sourceSentence?.stepId) ?? step;
  const sourceSentence = payload.sourceSentence && { ...payload.sourceSentence, stepId: secondStepId };
  const steps = [
    { ...step, id: stepId, payload: { ...payload, sourceSentence } },
    { ...secondStep, id: secondStepId },
  ].map((row, index) => ({ ...row, lessonId, order: index + 1, isBankQuestion: false, skillId: null }));
  return { name, stepId, lesson: { ...draft, id: lessonId, path: lessonId, title: name, steps } };
}

/** Lists the sequence, each bank entry's last sample, and one solution with a picture per question or template. */
export function listPreviewScreens(file: LessonFile, draft: CompiledLesson): PreviewScreen[] {
  const getName = (index: number) => {
    const entryNumber = file.bank[index - file.steps.length]?.entryNumber;
    return entryNumber ? `bank ${entryNumber}` : `step ${index + 1}`;
  };
  const stepsByName = new Map(listSampleIndices(file).map((index) => [getName(index), draft.steps[index]]));
  return [...stepsByName]
    .flatMap(([name, step]) => {
      if (!step) return [];
      const { solution: transcript, solutionPicture: picture } = step.payload as Partial<Question>;
      const screen = buildScreen(name, step, draft);
      if (!picture || (step.templateKey && !step.isBankQuestion)) return screen;
      const solutionStep = {
        ...step,
        kind: 'narration' as const,
        narrationAudio: null,
        payload: { transcript, picture },
      };
      return [screen, buildScreen(`${name} solution`, solutionStep, draft)];
    })
    .map((screen, order) => ({ ...screen, lesson: { ...screen.lesson, order } }));
}

import {
  getExpectedAnswer,
  getItemValue,
  gradeAnswer,
  listUnmatchedEntries,
  stepSchema,
  type ListeningPayload,
  type Question,
  type Step,
} from '@sunbula/core';
import type { StepRow } from '../compile/compile-lesson';
import type { FieldFinding } from '../finding';
import { checkRegions } from './check-pictures';

function checkAnswers(question: Question): FieldFinding[] {
  const findings = checkRegions(question);
  const expectedAnswer = getExpectedAnswer(question);
  const grade = gradeAnswer(question, expectedAnswer);
  if (grade.status !== 'correct') {
    findings.push({
      field: question.type === 'numericInput' ? 'payload.correctValue' : 'payload',
      message: `the expected answer ${JSON.stringify(expectedAnswer)} grades as ${JSON.stringify(grade)}`,
    });
  }
  if (question.type === 'multipleChoice') {
    const values = question.options.map(getItemValue);
    for (const [index, option] of question.options.entries()) {
      if (values.indexOf(getItemValue(option)) === index) continue;
      const name = option.text ?? option.label ?? option.picture?.source ?? option.image ?? option.audio;
      findings.push({ field: 'payload.options', message: `duplicate option "${name}"` });
    }
  }
  if (question.type === 'numericInput') {
    for (const { value } of question.commonErrors ?? []) {
      if (gradeAnswer(question, { value }).status === 'incorrect') continue;
      findings.push({
        field: 'payload.commonErrors',
        message: `the error value "${value}" equals the expected answer "${question.correctValue}"`,
      });
    }
  }
  return findings;
}

function checkSourceSentence({ sourceSentence }: Question, steps: Step[]): FieldFinding[] {
  if (!sourceSentence) return [];
  const { stepId, sentenceIndex } = sourceSentence;
  const field = 'payload.sourceSentence';
  const source = steps.find(({ id }) => id === stepId);
  if (source?.kind !== 'listening') {
    return [{ field, message: `stepId ${stepId} is not a valid listening step of this lesson` }];
  }
  const sentenceCount = source.payload.sentences.length;
  if (sentenceIndex < sentenceCount) return [];
  return [{ field, message: `refers to sentence ${sentenceIndex + 1} of a text with ${sentenceCount}` }];
}

function checkGlossary(payload: ListeningPayload): FieldFinding[] {
  return listUnmatchedEntries(payload).map(({ word }) => ({
    field: 'payload.glossary',
    message: `"${word}" is not a word of the text`,
  }));
}

/** Applies the rules that hold for the steps of any lesson, from a file or from the database. */
export function checkSteps(rows: StepRow[]): (FieldFinding & { stepNumber: number })[] {
  const results = rows.map((row) => stepSchema.safeParse(row));
  const validSteps = results.flatMap(({ data }) => data ?? []);
  const checkStep = (step: Step): FieldFinding[] => {
    if (step.kind === 'listening') return checkGlossary(step.payload);
    if (step.kind !== 'question') return [];
    return [...checkAnswers(step.payload), ...checkSourceSentence(step.payload, validSteps)];
  };
  return results.flatMap(({ data, error }, index) => {
    const findings = error
      ? error.issues.map(({ path, message }) => ({ field: path.join('.'), message }))
      : checkStep(data);
    return findings.map((finding) => ({ ...finding, stepNumber: index + 1 }));
  });
}

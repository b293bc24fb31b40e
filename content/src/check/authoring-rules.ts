import { listSpokenFields } from '../compile/speech-requests';
import type { Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion } from '../lesson-file/step-schema';
import { checkSpokenText } from './spoken-text';

const MIN_STEP_COUNT = 8;
const MAX_STEP_COUNT = 14;
const MIN_QUESTIONS_PER_SKILL = 5;
const MIN_QUESTION_TYPE_COUNT = 3;

function checkComposition({ steps, skills, subjectId }: LessonFile): string[] {
  const messages: string[] = [];
  if (steps.length < MIN_STEP_COUNT || steps.length > MAX_STEP_COUNT) {
    messages.push(`expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT} steps, got ${steps.length}`);
  }
  for (const kind of ['explain', 'example']) {
    if (!steps.some((step) => step.kind === kind)) messages.push(`expected at least one ${kind} step`);
  }
  const questions = steps.filter(isQuestion);
  for (const { code } of skills) {
    const kinds = questions.filter(({ skill = skills[0]?.code }) => skill === code).map(({ kind }) => kind);
    const typeCount = new Set(kinds).size;
    if (kinds.length < MIN_QUESTIONS_PER_SKILL) {
      messages.push(
        `skill "${code}" needs at least ${MIN_QUESTIONS_PER_SKILL} questions, got ${kinds.length}`,
      );
    }
    if (typeCount < MIN_QUESTION_TYPE_COUNT) {
      messages.push(
        `skill "${code}" needs at least ${MIN_QUESTION_TYPE_COUNT} question types, got ${typeCount}`,
      );
    }
  }
  if (subjectId === 'arabic' || subjectId === 'english') {
    if (!steps.some((step) => step.kind === 'listen' && step.glossary?.length)) {
      messages.push('a language lesson needs a listen step with a glossary');
    }
    if (!questions.some(({ sentence }) => sentence)) {
      messages.push('a language lesson needs a question with a sentence key');
    }
  }
  return messages;
}

/** Applies the standards of the starter curriculum: its lesson structure and synthesizable speech. */
export function checkAuthoringRules(lesson: LessonFile): Finding[] {
  const location = lesson.path;
  const speechFindings = listSpokenFields(lesson).flatMap(({ request, stepNumber, field }) => {
    const texts =
      'text' in request
        ? [{ field, text: request.text }]
        : request.sentences.map((tokens, index) => ({
            field: `${field}.${index + 1}`,
            text: tokens.join(' '),
          }));
    return texts.flatMap(({ field, text }) =>
      checkSpokenText(text).map((message) => ({ location, stepNumber, field, message })),
    );
  });
  return [
    ...checkComposition(lesson).map((message) => ({ location, field: 'steps', message })),
    ...speechFindings,
  ];
}

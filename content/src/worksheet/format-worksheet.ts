import { getExpectedAnswer, questionSchema } from '@sunbula/core';
import { compileLesson, type StepRow } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { listSampleIndices } from '../templates/sample-variants';

/** The payload keys that hold or reveal an answer. */
const ANSWER_KEY_PATTERN = /^(correct|solution|feedback|hint|commonErrors)/;
const TECHNICAL_KEY_PATTERN = /^(id|textbook|language|emoji|diagrams?|polygons|x|y|stepId|.*[aA]udio)$/;

/** Returns `value` as one line, without the keys that `isOmitted` selects. */
function formatValue(value: unknown, isOmitted: (key: string) => boolean): string {
  if (Array.isArray(value)) return `[${value.map((element) => formatValue(element, isOmitted)).join(' | ')}]`;
  if (typeof value !== 'object' || value === null) return String(value);
  return Object.entries(value)
    .filter(([key, child]) => child !== undefined && !TECHNICAL_KEY_PATTERN.test(key) && !isOmitted(key))
    .map(
      ([key, child]) =>
        (/^(text|source|type|prompt|transcript)$/.test(key) ? '' : `${key}: `) +
        formatValue(child, isOmitted),
    )
    .join('; ');
}

const formatWithoutAnswers = (value: unknown) => formatValue(value, (key) => ANSWER_KEY_PATTERN.test(key));

function formatKey({ payload }: StepRow): string | undefined {
  const question = questionSchema.safeParse(payload).data;
  if (!question) return undefined;
  const textsById = new Map<unknown, string>();
  JSON.stringify(question, (_key, value) => {
    if (value?.id) textsById.set(value.id, formatWithoutAnswers(value));
    return value;
  });
  const answer = JSON.parse(
    JSON.stringify(getExpectedAnswer(question)),
    (_key, value) => textsById.get(value) || value,
  );
  return formatValue(answer, () => false);
}

/** Lists a lesson's steps and its bank's sample as a pupil gets them, or else their expected answers. */
export function formatWorksheet(lesson: LessonFile, { hasKeys = false }): string {
  const { steps } = compileLesson(lesson, EMPTY_MEDIA_RESOLVER);
  const lines = listSampleIndices(lesson).flatMap((index) => {
    const step = steps[index];
    const text = step && (hasKeys ? formatKey(step) : formatWithoutAnswers(step.payload));
    const entryNumber = lesson.bank[index - lesson.steps.length]?.entryNumber;
    return text ? `${index + 1}${entryNumber ? ` (bank ${entryNumber})` : ''}. ${text}` : [];
  });
  return [`# ${lesson.path}`, ...lines].join('\n');
}

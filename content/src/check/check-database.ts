import { applyFirstTry, PASS_THRESHOLD, stepSchema, stripTashkeel, type Step } from '@sunbula/core';
import type { ClientBase } from 'pg';
import type { Finding } from '../finding';
import { readStoredLessons, readStoredSkills, type LessonRows } from '../load/stored-lessons';
import { checkMediaFiles } from './check-media';
import { checkPictures } from './check-pictures';
import { checkSteps } from './check-steps';
import { checkPrerequisiteCycles } from './prerequisites';
import { listArabicWords } from './spoken-text';
import { listUnknownKeys } from './unknown-keys';

type LessonFinding = Omit<Finding, 'location'>;

/** Returns how many correct first tries take a skill from any mastery to the pass threshold. */
function computeUnlockQuestionCount(): number {
  let questionCount = 0;
  for (let value = 0; value < PASS_THRESHOLD; questionCount++) {
    ({ value } = applyFirstTry({ value, hasOpenRecommendation: false }, true));
  }
  return questionCount;
}

function checkQuestionCounts({ steps, skills }: LessonRows): LessonFinding[] {
  if (steps.length === 0) return [{ field: 'steps', message: 'the lesson has no steps' }];
  const minCount = computeUnlockQuestionCount();
  return skills.flatMap(({ id, code }) => {
    const questionCount = steps.filter(({ kind, skillId }) => kind === 'question' && skillId === id).length;
    if (questionCount === 0 || questionCount >= minCount) return [];
    return {
      field: 'skill_id',
      message: `too few questions to unlock the next lesson in one attempt: skill "${code}" has ${questionCount} and needs ${minCount}`,
    };
  });
}

function listSpokenTexts(step: Step): [field: string, text: string][] {
  switch (step.kind) {
    case 'narration':
    case 'video':
      return [['transcript', step.payload.transcript ?? '']];
    case 'listening':
      return step.payload.sentences.map(({ text }, index) => [`sentences.${index}.text`, text]);
    case 'question':
      return step.narrationAudio ? [['prompt', step.payload.prompt]] : [];
    default:
      return step.narrationAudio ? [['instruction', step.payload.instruction]] : [];
  }
}

/** A row holds the displayed text, in which abbreviations and citations rightly have no vowel marks. */
function isMostlyUnvowelled(text: string): boolean {
  const words = listArabicWords(text).filter((word) => word.length > 1);
  return words.filter((word) => word === stripTashkeel(word)).length > words.length / 2;
}

/** Only rows need the picture check: reading a lesson file already draws its pictures. */
function checkPlayback({ steps }: LessonRows): LessonFinding[] {
  return steps.flatMap((row, index) => {
    const step = stepSchema.safeParse(row).data;
    if (!step) return [];
    const findings = checkPictures(step.payload);
    for (const [field, text] of listSpokenTexts(step)) {
      if (isMostlyUnvowelled(text))
        findings.push({ field: `payload.${field}`, message: `spoken Arabic is not vowelled: ${text}` });
    }
    if ((step.kind === 'video' || step.kind === 'listening') && !step.mediaUrl) {
      findings.push({ field: 'media_url', message: `missing media: a ${step.kind} step needs a file` });
    }
    return findings.map((finding) => ({ ...finding, stepNumber: index + 1 }));
  });
}

function checkPayloadKeys({ steps }: LessonRows): LessonFinding[] {
  return steps.flatMap(({ kind, payload }, index) =>
    listUnknownKeys(stepSchema, { kind, payload }).map(({ path, knownKeys }) => ({
      stepNumber: index + 1,
      field: path.join('.'),
      message: `unknown key "${path.at(-1)}", which the app ignores; the keys are ${knownKeys.join(', ')}`,
    })),
  );
}

function toColumnPath(field: string | undefined): string | undefined {
  return field?.replace(/^\w+/, (key) => key.replace(/[A-Z]/g, '_$&').toLowerCase());
}

/** Checks every lesson, drafts included, except the starter lessons that were unpublished. */
export async function checkDatabase(
  client: ClientBase,
  mediaDirectory: string,
): Promise<{ lessonCount: number; findings: Finding[] }> {
  const lessons = (await readStoredLessons(client)).filter(
    ({ rows, sourceKey }) => rows.published || !sourceKey,
  );
  const lessonFindings = lessons.flatMap(({ rows, textbookPageImage }) => {
    const lesson = { ...rows, textbookPageImage };
    return [
      ...checkSteps(lesson.steps),
      ...checkPayloadKeys(lesson),
      ...checkQuestionCounts(lesson),
      ...checkPlayback(lesson),
      ...checkMediaFiles(lesson, mediaDirectory),
    ].map((finding) => ({
      ...finding,
      location: `lessons ${lesson.id} "${lesson.title}"`,
      stepId: finding.stepNumber ? lesson.steps[finding.stepNumber - 1]?.id : undefined,
      field: toColumnPath(finding.field),
    }));
  });
  const skills = (await readStoredSkills(client)).map((skill) => ({
    ...skill,
    location: `skills ${skill.id}`,
  }));
  return {
    lessonCount: lessons.length,
    findings: [...lessonFindings, ...checkPrerequisiteCycles(skills, 'prerequisite_skill_id')],
  };
}

import type { Lesson, Step, TextbookRegion } from '@sunbula/core';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { omitEmojiBesideVerse } from '../lesson-file/quran';
import { isQuestion, type SourceStep } from '../lesson-file/step-schema';
import { compileLessonImage, compilePicture } from './compile-picture';
import { compileStepContent, detectStepLanguage } from './compile-step';
import { getLessonId, getSkillId, listInitialStepIds } from './ids';
import type { MediaResolver, SamplePage } from './media-resolver';

/** A step whose payload core's `stepSchema` has not validated yet. */
export type StepRow = Omit<Step, 'payload'> & {
  payload: unknown;
  isBankQuestion: boolean;
  templateKey: string | null;
};

export interface SkillRow {
  id: string;
  subjectId: string;
  grade: number;
  code: string;
  title: string;
  tip: string;
  prerequisiteSkillId: string | null;
}

export interface CompiledLesson extends Omit<Lesson, 'skills' | 'published' | 'textbookPageImage'> {
  path: string;
  skills: SkillRow[];
  /** The sequence, then the bank. */
  steps: StepRow[];
  samplePage: SamplePage | undefined;
}

/** A listening text or a home task has no counterpart on the page, so it opens the whole page. */
function selectRegion(step: SourceStep, { regions }: SamplePage): TextbookRegion | undefined {
  if (isQuestion(step)) return regions.exercises[step.exercise - 1];
  if (step.kind === 'listen' || step.kind === 'homeTask') return undefined;
  return step.kind === 'example' ? regions.example : regions.rule;
}

function compileSteps(
  lesson: LessonFile,
  media: MediaResolver,
  samplePage: SamplePage | undefined,
  stepIds: string[],
): StepRow[] {
  const lessonId = getLessonId(lesson);
  return [...lesson.steps, ...lesson.bank].map((step, index) => {
    const stepId = `${stepIds[index]}`;
    const isBankQuestion = index >= lesson.steps.length;
    const listeningStepId =
      stepIds[lesson.steps.slice(0, index).findLastIndex(({ kind }) => kind === 'listen')];
    const context = { lesson, media, stepId, stepNumber: index + 1, isBankQuestion, listeningStepId };
    const content = compileStepContent(step, context);
    return {
      id: stepId,
      lessonId,
      order: index + 1,
      kind: content.kind,
      narrationAudio: content.narrationAudio ?? null,
      mediaUrl: content.mediaUrl ?? null,
      language: detectStepLanguage(step, context),
      skillId: content.skillId ?? null,
      isBankQuestion,
      templateKey: step.variant?.templateName ?? null,
      payload: {
        ...content.payload,
        picture:
          'image' in step
            ? compilePicture(context, isQuestion(step) ? step.image : omitEmojiBesideVerse(step))
            : undefined,
        textbook: samplePage && { pageImage: samplePage.url, region: selectRegion(step, samplePage) },
      },
    };
  });
}

export function compileSkills({ subjectId, grade, skills }: LessonFile): SkillRow[] {
  return skills.map(({ prerequisite, ...skill }) => ({
    ...skill,
    id: getSkillId(subjectId, `${grade}/${skill.code}`),
    subjectId,
    grade,
    prerequisiteSkillId: prerequisite ? getSkillId(subjectId, prerequisite) : null,
  }));
}

export function compileLesson(
  lesson: LessonFile,
  media: MediaResolver,
  stepIds = listInitialStepIds(lesson),
): CompiledLesson {
  const { path, subjectId, grade, semester, unit, order, title } = lesson;
  const samplePage = media.findSamplePage(lesson);
  return {
    id: getLessonId(lesson),
    path,
    subjectId,
    grade,
    semester,
    unit,
    order,
    title,
    unitTitle: lesson.unitTitle ?? null,
    printedPage: lesson.printedPage ?? null,
    imageUrl: compileLessonImage({ lesson, media }),
    samplePage,
    skills: compileSkills(lesson),
    steps: compileSteps(lesson, media, samplePage, stepIds),
  };
}

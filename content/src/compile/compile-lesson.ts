import type { Lesson, Step, TextbookRegion } from '@sunbula/core';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion, type SourceStep } from '../lesson-file/step-schema';
import { compileStepContent, detectStepLanguage } from './compile-step';
import { assignStepIds, getLessonId, getSkillId } from './ids';
import type { MediaResolver, SamplePage } from './media-resolver';
import { getPictureUrl } from './step-context';

/** A step whose payload core's `stepSchema` has not validated yet. */
export type StepRow = Omit<Step, 'payload'> & { payload: unknown };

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
): StepRow[] {
  const lessonId = getLessonId(lesson);
  return assignStepIds(lesson).map((step, index, steps) => {
    const listeningStepId = steps.slice(0, index).findLast(({ kind }) => kind === 'listen')?.id;
    const context = { lesson, media, stepId: step.id, stepNumber: index + 1, listeningStepId };
    const content = compileStepContent(step, context);
    return {
      id: step.id,
      lessonId,
      order: index + 1,
      kind: content.kind,
      narrationAudio: content.narrationAudio ?? null,
      mediaUrl: content.mediaUrl ?? null,
      language: detectStepLanguage(step, context),
      skillId: content.skillId ?? null,
      payload: {
        ...content.payload,
        image: 'image' in step ? getPictureUrl(context, step.image, 'wide') : undefined,
        textbook: samplePage && { pageImage: samplePage.url, region: selectRegion(step, samplePage) },
      },
    };
  });
}

export function compileLesson(lesson: LessonFile, media: MediaResolver): CompiledLesson {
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
    imageUrl: getPictureUrl({ lesson, media }, lesson.image, 'compact') ?? null,
    samplePage,
    skills: lesson.skills.map(({ prerequisite, ...skill }) => ({
      ...skill,
      id: getSkillId(subjectId, `${grade}/${skill.code}`),
      subjectId,
      grade,
      prerequisiteSkillId: prerequisite ? getSkillId(subjectId, prerequisite) : null,
    })),
    steps: compileSteps(lesson, media, samplePage),
  };
}

import { detectTextDirection, getBookDirection, type Language, type StepKind } from '@sunbula/core';
import { findSkillCode } from '../lesson-file/lesson-schema';
import type { SourceStep, SourceStepOf } from '../lesson-file/step-schema';
import { compileNarration } from './compile-narration';
import { compilePicture } from './compile-picture';
import { compileQuestion, findQuestionAudio } from './compile-question';
import { getSkillId } from './ids';
import { findTextClip, type StepContext } from './step-context';

/** The columns of a step that depend on its kind. */
interface StepContent {
  kind: StepKind;
  payload: object;
  narrationAudio?: string;
  mediaUrl?: string;
  skillId?: string;
}

function getMainText(step: SourceStep): string {
  if (step.kind === 'video') return step.slides.map(({ explain }) => explain.display).join(' ');
  if (step.kind === 'listen') return step.sentences.map(({ text }) => text.display).join(' ');
  return step.text.display;
}

export function detectStepLanguage(step: SourceStep, { lesson }: StepContext): Language {
  const fallback = getBookDirection(lesson.subjectId);
  return detectTextDirection(getMainText(step), fallback) === 'rtl' ? 'ar' : 'en';
}

function compileVideo(step: SourceStepOf<'video'>, context: StepContext): StepContent {
  const clips = step.slides.map(({ explain }, index) =>
    findTextClip(context, explain, `video.${index + 1}.explain`),
  );
  const hasAllClips = clips.every((clip) => clip !== undefined);
  return {
    kind: 'video',
    mediaUrl: hasAllClips
      ? context.media.findVideoUrl({ lesson: context.lesson, slides: step.slides, clips })
      : undefined,
    payload: { transcript: getMainText(step) },
  };
}

function compileListening(step: SourceStepOf<'listen'>, context: StepContext): StepContent {
  const clip = context.media.findClip(
    { sentences: step.sentences.map(({ text }) => text.spokenTokens) },
    { stepNumber: context.stepNumber, field: 'sentences' },
  );
  return {
    kind: 'listening',
    mediaUrl: clip?.url,
    payload: {
      title: step.text.display,
      listenFirst: step.listenFirst,
      sentences: step.sentences.map((sentence, index) => ({
        ...sentence,
        text: sentence.text.display,
        ...clip?.sentences?.[index],
      })),
      glossary: step.glossary?.map(([word, meaning], index) => ({
        word: word.display,
        meaning: meaning.text.display,
        picture: compilePicture(context, meaning.picture),
        audio: findTextClip(context, word, `glossary.${index + 1}`)?.url,
      })),
    },
  };
}

export function compileStepContent(step: SourceStep, context: StepContext): StepContent {
  switch (step.kind) {
    case 'video':
      return compileVideo(step, context);
    case 'listen':
      return compileListening(step, context);
    case 'explain':
    case 'example':
      return compileNarration(step, context, detectStepLanguage(step, context));
    case 'simulation':
      return {
        kind: 'simulation',
        narrationAudio: findTextClip(context, step.text, step.kind)?.url,
        payload: { type: step.type, instruction: step.text.display, config: step.config },
      };
    case 'homeTask':
      return {
        kind: 'homeTask',
        narrationAudio: findTextClip(context, step.text, step.kind)?.url,
        payload: { instruction: step.text.display },
      };
    default: {
      const { subjectId, grade } = context.lesson;
      const skillCode = findSkillCode(context.lesson, step);
      return {
        kind: 'question',
        narrationAudio: findQuestionAudio(context, step.text, step.kind),
        skillId: skillCode && getSkillId(subjectId, `${grade}/${skillCode}`),
        payload: compileQuestion(step, context),
      };
    }
  }
}

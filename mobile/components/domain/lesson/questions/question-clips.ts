import type { Mistake } from '@sunbula/core';
import { questionsClips } from '@/assets/audio/questions';
import { i18n } from '@/lib/i18n';
import type { Feedback } from '@/lib/lesson/feedback';
import type { GestureName } from './gestures/scenes';

const CLIPS: Partial<Record<string, number>> = questionsClips;

/** The mistakes of long multiplication and division have no clip, because their pupils read. */
export function findQuestionClip(phrase: GestureName | Mistake | 'writeAlone'): number | undefined {
  return CLIPS[`${phrase}${i18n.language === 'en' ? 'En' : 'Ar'}`];
}

/** The clip that names the grader's mistake, in a question whose prompt is spoken. */
export function findMistakeClip({ step, correction }: Feedback): number | undefined {
  return correction?.mistake && step.narrationAudio ? findQuestionClip(correction.mistake) : undefined;
}

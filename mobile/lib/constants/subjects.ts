import type { IllustrationName } from '@/components/ui/Illustration';

const SUBJECT_ILLUSTRATIONS: Partial<Record<string, IllustrationName>> = {
  arabic: 'openBook',
  mathematics: 'abacus',
  english: 'latinLetters',
  islamic: 'mosque',
  science: 'microscope',
  social: 'globe',
};

export function getSubjectIllustration(subjectId: string): IllustrationName {
  return SUBJECT_ILLUSTRATIONS[subjectId] ?? 'openBook';
}

import type { Language, Subject } from '@sunbula/core';
import { useLanguage } from '@/lib/store/preferences';

export function getSubjectName(subject: Subject | undefined, language: Language): string {
  return (language === 'ar' ? subject?.nameAr : subject?.nameEn) ?? '';
}

export function useSubjectName(subject: Subject | undefined): string {
  return getSubjectName(subject, useLanguage());
}

import type { Subject } from '@sunbula/core';
import { useLanguage } from '@/lib/store/preferences';

export function useSubjectName(subject: Subject | undefined): string {
  return (useLanguage() === 'ar' ? subject?.nameAr : subject?.nameEn) ?? '';
}

import type { Language } from '../api/fields';
import type { TextDirection } from './arabic';

export function getLanguageDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

import { createContext, useContext } from 'react';
import { i18n } from '@/lib/i18n';

export const TRANSLATORS = { ar: { t: i18n.getFixedT('ar') }, en: { t: i18n.getFixedT('en') } };

export const TranslatorContext = createContext(TRANSLATORS.ar);

/** Both locales are bundled, so a component needs no subscription of its own to i18next. */
export function useTranslation() {
  return useContext(TranslatorContext);
}

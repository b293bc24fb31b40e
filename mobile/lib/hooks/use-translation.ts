import type { Language } from '@sunbula/core';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { i18n } from '@/lib/i18n';

/** i18next resolves a key anew on every call, so strings without parameters are cached. */
function createTranslator(language: Language) {
  const translate = i18n.getFixedT(language) as (key: string, parameters?: object) => string;
  const cache: Record<string, string> = {};
  const t: typeof translate = (key, parameters) =>
    parameters ? translate(key, parameters) : (cache[key] ??= translate(key));
  return { t: t as TFunction };
}

export const TRANSLATORS = { ar: createTranslator('ar'), en: createTranslator('en') };

export const TranslatorContext = createContext(TRANSLATORS.ar);

/** Both locales are bundled, so a component needs no subscription of its own to i18next. */
export function useTranslation() {
  return useContext(TranslatorContext);
}

import { toArabicIndicDigits } from '@sunbula/core';
import { createInstance } from 'i18next';
import * as areas from './locales';

type Translations = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

function collectTranslations(language: 'ar' | 'en') {
  return {
    translation: Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]])),
  };
}

export const i18n = createInstance();

void i18n.init({
  lng: 'ar',
  fallbackLng: 'ar',
  initAsync: false,
  resources: { ar: collectTranslations('ar'), en: collectTranslations('en') },
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// `{{value, digits}}` prints Arabic-Indic digits in Arabic, with no thousands separator.
i18n.services.formatter?.add('digits', (value, language) =>
  language === 'ar' ? toArabicIndicDigits(String(value)) : String(value),
);

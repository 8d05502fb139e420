import { createInstance, type i18n as I18n } from 'i18next';

import { isolateDirection } from '../text/invisibleCharacters';
import { DEFAULT_LANGUAGE, type Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { ru } from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and initAsync off, init has finished when it returns.
  void i18n.init({
    resources: { en, es, de, fr, pt, ru } satisfies Record<Language, typeof en>,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // Replaces HTML escaping: React Native renders plain text, and HTML is escaped where it is built.
    interpolation: { escape: isolateDirection },
  });
  return i18n;
}

import { createInstance, type i18n as I18n } from 'i18next';

import { DEFAULT_LANGUAGE, type Language } from './languages';
import { en } from './locales/en';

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
    resources: { en },
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders plain text. HTML output escapes its values where it is built.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

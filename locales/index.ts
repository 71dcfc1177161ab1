import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: string): i18n {
  const translator = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React and the report each escape text for themselves.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}

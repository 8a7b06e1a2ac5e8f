import { chooseLanguage, languages, type Language } from '@church-directory/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setDocumentLanguage } from '@/platform/appWindow';
import { areas, type Catalogue } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React shows every value as text.
  interpolation: { escapeValue: false },
});

export function addTexts(added: Record<string, Record<Language, object>>): void {
  for (const language of languages) {
    const texts = Object.entries(added).map(([area, all]) => [area, all[language]]);
    i18next.addResourceBundle(language, 'translation', Object.fromEntries(texts), false, true, {
      skipCopy: true,
    });
  }
}

addTexts(areas);

export function currentLanguage(): Language {
  return chooseLanguage([i18next.language]);
}

export function setLanguage(language: Language): void {
  if (language !== i18next.language) void i18next.changeLanguage(language);
  setDocumentLanguage(language);
}

import { chooseLanguage, languages, type Language } from '@church-directory/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setDocumentLanguage } from '@/platform/appWindow';
import { catalogueIn, type Catalogue } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: catalogueIn(language) }]),
  ),
  initAsync: false,
  // React shows every value as text.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return chooseLanguage([i18next.language]);
}

export function setLanguage(language: Language): void {
  if (language !== i18next.language) void i18next.changeLanguage(language);
  setDocumentLanguage(language);
}

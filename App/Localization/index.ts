import {createInstance} from 'i18next';

import type {Language} from '../Models/Records';
import {de} from './de';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const resources: Record<Language, {translation: typeof en}> = {
  en: {translation: en},
  de: {translation: de},
};

export const i18n = createInstance();

// Interpolated values reach Text components, or HTML that is escaped as a whole.
void i18n.init({resources, lng: 'en', initAsync: false, interpolation: {escapeValue: false}});

/** The first of the phone's languages that the app speaks. */
export function chooseLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => code in resources) ?? 'en';
}

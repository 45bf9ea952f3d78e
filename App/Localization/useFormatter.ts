import {useTranslation} from 'react-i18next';

import type {Language} from '../Models/Records';
import {createFormatter, type Formatter} from './Formatter';

const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  de: createFormatter('de'),
};

export function useFormatter(): Formatter {
  return FORMATTERS[useTranslation().i18n.language as Language];
}

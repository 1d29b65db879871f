import { createContext, use } from 'react';
import type { Language } from '../core/profile';
import { translators, type Translate } from './translate';

export const LanguageContext = createContext<Language>('tr');

export function useTranslation(): { t: Translate; language: Language } {
  const language = use(LanguageContext);
  return { t: translators[language], language };
}

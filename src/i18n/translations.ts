import type { Language } from './languages';
import en from './locales/en.json';

export const translations: Partial<Record<Language, object>> = {
  en,
};

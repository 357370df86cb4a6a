import { useTranslation } from 'react-i18next';

import { FALLBACK_LANGUAGE, findLanguage, type Language } from '~/i18n/languages';
import { getTypography, type Typography } from '~/i18n/typography';

/** The fonts of `language`, which defaults to the app's current language. */
export function useTypography(language?: Language): Typography {
  const { i18n } = useTranslation();
  return getTypography(language ?? findLanguage(i18n.resolvedLanguage) ?? FALLBACK_LANGUAGE);
}

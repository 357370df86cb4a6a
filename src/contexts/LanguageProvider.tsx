import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { useSettings } from './SettingsContext';

import { i18n } from '~/i18n/i18n';
import { resolveLocale } from '~/i18n/languages';

/** Keeps i18next on the language of the settings or the system, from the first frame on. */
export function LanguageProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const locale = resolveLocale(useSettings().settings.language, useLocales());
  const [isApplied, setIsApplied] = useState(false);

  useLayoutEffect(() => {
    i18n.changeLanguage(locale).then(() => setIsApplied(true));
  }, [locale]);

  return isApplied && children;
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '~/contexts/SettingsContext';
import { createFormat, type Format } from '~/i18n/createFormat';

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const { units } = useSettings().settings;
  return useMemo(() => createFormat(t, i18n.language, units), [t, i18n.language, units]);
}

import { useTranslation } from 'react-i18next';

import { useSettings } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import type { Settings } from '~/core/settings/settings';

/** Returns a function that applies a patch at once, and offers a retry when the write fails. */
export function useSaveSettings(): (patch: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const { showToast } = useToast();

  return function saveSettings(patch) {
    updateSettings(patch).catch(() =>
      // The patch is already applied in memory. Repeating it could undo a later change.
      showToast({
        tone: 'error',
        message: t('settings.saveFailed'),
        onRetry: () => saveSettings({}),
      })
    );
  };
}

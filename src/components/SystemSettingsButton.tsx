import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';

export function SystemSettingsButton({
  variant,
}: {
  readonly variant: 'primary' | 'text';
}): ReactNode {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const { showToast } = useToast();

  function openSystemSettings(): void {
    lifecycle
      .openSystemSettings()
      .catch(() => showToast({ tone: 'error', message: t('common.openFailed') }));
  }

  return <Button variant={variant} label={t('common.openSettings')} onPress={openSystemSettings} />;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './SettingsRow';

import { ConfirmDialog } from '~/components/ConfirmDialog';
import { useSettings } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData } = useSettings();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAll(): void {
    setIsConfirming(false);
    deleteAllData().then(
      () => showToast({ message: t('settings.deletedAll') }),
      () => showToast({ tone: 'error', message: t('settings.deleteAllFailed'), onRetry: deleteAll })
    );
  }

  return (
    <>
      <ActionRow
        icon="trash-can-outline"
        title={t('settings.deleteAll')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.deleteAllTitle')}
        body={t('settings.deleteAllBody')}
        confirmLabel={t('settings.deleteAllConfirm')}
        onConfirm={deleteAll}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

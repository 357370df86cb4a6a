import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog';

import type { DiscardGuard } from '~/hooks/scan/useDiscardGuard';

export function DiscardDialog({ guard }: { readonly guard: DiscardGuard }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isAsking}
      title={t('myRead.discard.title')}
      body={t('myRead.discard.body')}
      confirmLabel={t('myRead.discard.confirm')}
      cancelLabel={t('myRead.discard.cancel')}
      onConfirm={guard.confirm}
      onCancel={guard.cancel}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { StatusScreen } from '~/components/StatusScreen';
import { SystemSettingsButton } from '~/components/SystemSettingsButton';

export function CameraDeniedView({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusScreen
      icon="camera-off-outline"
      tone="warning"
      title={t('launch.cameraDenied.title')}
      body={t('launch.cameraDenied.body')}>
      <SystemSettingsButton variant="primary" />
      <Button variant="secondary" label={t('launch.cameraDenied.notNow')} onPress={onClose} />
    </StatusScreen>
  );
}

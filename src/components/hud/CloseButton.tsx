import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { useCloseCamera } from '~/hooks/scan/useCloseCamera';

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const closeCamera = useCloseCamera();
  return <IconButton icon="close" variant="hud" label={t('scan.close')} onPress={closeCamera} />;
}

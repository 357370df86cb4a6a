import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { ArCoreDisclosure } from '~/components/ArCoreDisclosure';
import { StatusScreen } from '~/components/StatusScreen';
import { useCloseCamera } from '~/hooks/scan/useCloseCamera';
import { useSingleFlight } from '~/hooks/useSingleFlight';

const ICONS = {
  failed: 'camera-off-outline',
  needsArCore: 'download-outline',
  unknown: 'wifi-off',
} as const;

interface ScanBlockedViewProps {
  readonly reason: keyof typeof ICONS;
  readonly onAction: () => Promise<void>;
}

/** A state in which the camera cannot run until the golfer acts. */
export function ScanBlockedView({ reason, onAction }: ScanBlockedViewProps): ReactNode {
  const { t } = useTranslation();
  const closeCamera = useCloseCamera();
  const action = useSingleFlight(onAction);
  return (
    <StatusScreen
      icon={ICONS[reason]}
      tone="warning"
      title={t(`scan.${reason}.title`)}
      body={t(`scan.${reason}.body`)}>
      {reason === 'needsArCore' && <ArCoreDisclosure />}
      <Button label={t(`scan.${reason}.action`)} isBusy={action.isRunning} onPress={action.run} />
      <Button variant="secondary" label={t('common.close')} onPress={closeCamera} />
    </StatusScreen>
  );
}

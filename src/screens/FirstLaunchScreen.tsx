import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { ArCoreDisclosure } from '~/components/ArCoreDisclosure';
import { Screen } from '~/components/Screen';
import { StatusMessage } from '~/components/StatusMessage';
import { useAvailability } from '~/contexts/AvailabilityContext';
import { useCameraPermission } from '~/hooks/useCameraPermission';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import { useSingleFlight } from '~/hooks/useSingleFlight';
import { CameraDeniedView } from '~/views/launch/CameraDeniedView';

/** The competition notice, then the camera request. A denial is explained, and can be skipped. */
export function FirstLaunchScreen({ onDone }: { readonly onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const { recheck } = useAvailability();
  const camera = useCameraPermission();
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);

  const acceptance = useSingleFlight(async () => {
    saveSettings({ competitionNoticeAccepted: true });
    await camera.request();
    // Android can look for a depth sensor only with the permission.
    await recheck();
    setHasRequestedCamera(true);
  });

  const isComplete = hasRequestedCamera && camera.status === 'granted';
  useEffect(() => {
    if (isComplete) {
      onDone();
    }
  }, [isComplete, onDone]);

  if (hasRequestedCamera && !isComplete) {
    return <CameraDeniedView onClose={onDone} />;
  }
  return (
    <Screen
      footer={
        <Button
          label={t('launch.notice.accept')}
          isBusy={acceptance.isRunning}
          onPress={acceptance.run}
        />
      }>
      <StatusMessage
        icon="flag-outline"
        title={t('launch.notice.title')}
        body={t('launch.notice.body')}
      />
      <ArCoreDisclosure />
    </Screen>
  );
}

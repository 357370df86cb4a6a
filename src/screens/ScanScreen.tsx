import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/Screen';
import { useAvailability } from '~/contexts/AvailabilityContext';
import { useServices } from '~/contexts/ServicesContext';
import { useSettings } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { useCloseCamera } from '~/hooks/scan/useCloseCamera';
import { useCameraPermission } from '~/hooks/useCameraPermission';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import type { RootScreenProps } from '~/navigation/types';
import { ScanGuide } from '~/views/guide/ScanGuide';
import { CameraDeniedView } from '~/views/launch/CameraDeniedView';
import { CameraView } from '~/views/scan/CameraView';
import { ScanBlockedView } from '~/views/scan/ScanBlockedView';

/** Opens the camera once the permission, the sensor check and the guide are all behind it. */
export function ScanScreen({ route }: RootScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { showToast } = useToast();
  const { scanGuideSeen } = useSettings().settings;
  const saveSettings = useSaveSettings();
  const { availability, recheck } = useAvailability();
  const { status: permission, request: requestPermission } = useCameraPermission();
  const [wasPromptShown, setWasPromptShown] = useState(false);
  const closeCamera = useCloseCamera();

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission().then(() => setWasPromptShown(true));
    }
  }, [permission, requestPermission]);

  useEffect(() => {
    if (permission === 'granted' && availability === 'needsCameraPermission') {
      recheck();
    }
  }, [availability, permission, recheck]);

  async function installArCore(): Promise<void> {
    try {
      await scanner.requestArCoreInstall();
    } catch {
      showToast({ message: t('scan.needsArCore.installFailed'), tone: 'error' });
    }
    await recheck();
  }

  // A prompt that closed without an answer leaves the permission undetermined.
  if (permission === 'denied' || (permission === 'undetermined' && wasPromptShown)) {
    return <CameraDeniedView onClose={closeCamera} />;
  }
  if (availability === 'needsArCore') {
    return <ScanBlockedView reason="needsArCore" onAction={installArCore} />;
  }
  if (availability === 'unknown') {
    return <ScanBlockedView reason="unknown" onAction={recheck} />;
  }
  if (permission !== 'granted' || availability !== 'available') {
    return <Screen />;
  }
  if (!scanGuideSeen) {
    return <ScanGuide onDone={() => saveSettings({ scanGuideSeen: true })} />;
  }
  return <CameraView mode={route.params.mode} />;
}

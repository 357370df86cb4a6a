import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { recordClip, type ClipOutcome, type StoredClip } from '~/services/scan/recordClip';

export interface ClipRecording {
  readonly status: 'idle' | 'starting' | 'recording';
  /** The clip that was just recorded, until it is dismissed. */
  readonly storedClip: StoredClip | null;
  setIsOn(isOn: boolean): void;
  dismissClip(): void;
}

/**
 * Drives the Record toggle. `saveSession` gives the clip its owner. Unmounting stops a running
 * recording and keeps its clip.
 */
export function useClipRecording(saveSession: () => Promise<string | null>): ClipRecording {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  const [status, setStatus] = useState<ClipRecording['status']>('idle');
  const [storedClip, setStoredClip] = useState<StoredClip | null>(null);
  const requestStopRef = useRef<(() => void) | null>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      requestStopRef.current?.();
    };
  }, []);

  function reportOutcome(outcome: ClipOutcome): void {
    if (outcome.status === 'saveFailed') {
      const onRetry = async (): Promise<void> => reportOutcome(await outcome.retry());
      const key = services.createId();
      showToast({ key, message: t('recording.saveFailed'), tone: 'error', onRetry });
    } else if (outcome.status !== 'stored') {
      showToast({ message: t(`recording.${outcome.status}`), tone: 'warning' });
    } else if (isMountedRef.current) {
      setStoredClip(outcome);
    } else {
      showToast({ message: t('recording.savedToHistory') });
    }
  }

  async function record(): Promise<void> {
    let isStopRequested = false;
    const stopRequest = new Promise<void>((resolve) => {
      requestStopRef.current = () => {
        isStopRequested = true;
        resolve();
      };
    });
    setStatus('starting');
    const sessionId = await saveSession();
    if (sessionId !== null && !isStopRequested) {
      const onStarted = (): void => setStatus('recording');
      reportOutcome(await recordClip(services, { sessionId, stopRequest, onStarted }));
    }
    requestStopRef.current = null;
    setStatus('idle');
  }

  function setIsOn(isOn: boolean): void {
    if (!isOn) {
      requestStopRef.current?.();
    } else if (requestStopRef.current === null) {
      record();
    }
  }

  return { status, storedClip, setIsOn, dismissClip: () => setStoredClip(null) };
}

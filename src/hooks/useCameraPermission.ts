import { useCallback, useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import type { PermissionStatus } from '~/services/AppServices';

interface CameraPermissionState {
  /** Null until the system has answered. */
  readonly status: PermissionStatus | null;
  request(): Promise<void>;
}

/** Refreshes on foreground, so that a change in the system's settings applies on return. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission, lifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const applyStatus = useCallback(async (query: Promise<PermissionStatus>) => {
    setStatus(await query.catch(() => 'denied' as const));
  }, []);

  useEffect(() => {
    const refresh = (): Promise<void> => applyStatus(cameraPermission.getStatus());
    refresh();
    return lifecycle.onForeground(refresh);
  }, [applyStatus, cameraPermission, lifecycle]);

  const request = useCallback(
    () => applyStatus(cameraPermission.request()),
    [applyStatus, cameraPermission]
  );

  return { status, request };
}

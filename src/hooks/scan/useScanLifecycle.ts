import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Scan } from '~/contexts/ScanContext';
import { useServices } from '~/contexts/ServicesContext';
import type { SessionMode } from '~/core/session/types';
import { ScanController } from '~/services/scan/ScanController';

/** Runs a scan, with the screen kept on, while the route is focused and the app is in front. */
export function useScanLifecycle(mode: SessionMode): Scan {
  const services = useServices();
  const { lifecycle } = services;
  const [controller] = useState(() => new ScanController(services, mode));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const isMotionReduced = useReducedMotion();

  useEffect(() => controller.setAnimated(!isMotionReduced), [controller, isMotionReduced]);

  useFocusEffect(
    useCallback(() => {
      const cleanups = [
        lifecycle.keepAwake(),
        lifecycle.onBackground(() => controller.stop()),
        lifecycle.onForeground(() => controller.start()),
        () => controller.close(),
      ];
      controller.start();
      return () => cleanups.forEach((cleanup) => cleanup());
    }, [controller, lifecycle])
  );

  return useMemo(() => ({ mode, controller, state }), [mode, controller, state]);
}

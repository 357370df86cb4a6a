import { useEffect, useState } from 'react';

import { useScan } from '~/contexts/ScanContext';
import { useSettings } from '~/contexts/SettingsContext';
import type { HeatmapOptions } from '~/services/scan/OverlayPresenter';

export interface HeatmapControl extends HeatmapOptions {
  readonly isOn: boolean;
  setIsOn(isOn: boolean): void;
  updateOptions(patch: Partial<HeatmapOptions>): void;
}

/** The heatmap starts on while scanning, and off over a result, where it would crowd the line. */
export function useHeatmap(): HeatmapControl {
  const { controller, state } = useScan();
  const { heatSensitivity } = useSettings().settings;
  const [options, setOptions] = useState<HeatmapOptions>({ mode: 'slope', heatSensitivity });
  const [isOnByPhase, setIsOnByPhase] = useState({ scan: true, result: false });
  const phase = state.computation?.outcome.status === 'ok' ? 'result' : 'scan';
  const isOn = isOnByPhase[phase];

  useEffect(() => controller.setHeatmap(isOn ? options : null), [controller, isOn, options]);

  return {
    ...options,
    isOn,
    setIsOn: (value) => setIsOnByPhase((current) => ({ ...current, [phase]: value })),
    updateOptions: (patch) => setOptions((current) => ({ ...current, ...patch })),
  };
}

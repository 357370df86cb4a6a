import { useEffect } from 'react';

import { useTypography } from '../useTypography';

import { useServices } from '~/contexts/ServicesContext';
import type { OverlayLabel } from '~/core/overlay/types';

export type ArLabel = Omit<OverlayLabel, 'fontFamily'>;

/** Shows `labels` on the green while the component is mounted. Memoise the array. */
export function useArLabels(labels: readonly ArLabel[]): void {
  const { arScene } = useServices();
  const fontFamily = useTypography().semibold.fontFamily ?? null;

  useEffect(() => {
    arScene.setLabels(labels.map((label) => ({ ...label, fontFamily })));
    return () => arScene.setLabels([]);
  }, [arScene, fontFamily, labels]);
}

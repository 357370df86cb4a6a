import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useArLabels, type ArLabel } from './useArLabels';

import { useScan } from '~/contexts/ScanContext';
import { colors } from '~/theme';

export function useMarkerLabels(): void {
  const { t } = useTranslation();
  const { markers } = useScan().state;

  useArLabels(
    useMemo(
      () =>
        (['ball', 'hole'] as const).flatMap((kind): ArLabel[] => {
          const marker = markers[kind];
          if (marker === null) {
            return [];
          }
          const text = marker.isPlaced ? `✓ ${t(`scan.${kind}`)}` : t(`scan.${kind}Uncertain`);
          const color = marker.isPlaced ? colors.primary : colors.muted;
          // An uncertain marker is under the crosshair, whose top tick would cross the label.
          const placement = marker.isPlaced ? 'above' : 'right';
          return [{ text, color, position: marker.position, placement }];
        }),
      [markers, t]
    )
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';
import { useArLabels, type ArLabel } from './useArLabels';

import { useScan } from '~/contexts/ScanContext';
import type { AimTrial } from '~/core/putt/types';
import { getAnchoredRead } from '~/core/scan/scanState';
import { colors } from '~/theme';

/** Labels the aim marker and the golfer's own line, on opposite sides so that they never overlap. */
export function useReadLabels(aimTrial: AimTrial | null): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { state } = useScan();
  const read = getAnchoredRead(state);
  const aimPoint = state.computation?.aimPoint;

  useArLabels(
    useMemo(() => {
      if (!read || !aimPoint) {
        return [];
      }
      const { aimOffsetCm } = read.result;
      const isAimLeft = aimOffsetCm < 0;
      const labels: ArLabel[] = [
        {
          text: format.aim(aimOffsetCm),
          color: colors.aim,
          position: aimPoint,
          placement: isAimLeft ? 'left' : 'right',
        },
      ];
      if (aimTrial !== null) {
        const position = aimTrial.pathPoints[Math.floor(aimTrial.pathPoints.length / 2)];
        labels.push({
          text: t('result.yourLine'),
          color: colors.accent,
          position,
          placement: isAimLeft ? 'right' : 'left',
        });
      }
      return labels;
    }, [aimPoint, aimTrial, format, read, t])
  );
}

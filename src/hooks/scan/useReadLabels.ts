import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';
import { useArLabels, type ArLabel } from './useArLabels';

import { useScan } from '~/contexts/ScanContext';
import type { AimTrial, ReadResult } from '~/core/putt/types';
import { getAnchoredRead } from '~/core/scan/scanState';
import { colors } from '~/theme';

/** Between these ratios of flat roll to distance, the pace label would cover the aim label. */
const MIN_LONG_PACE_RATIO = 1.15;
const MAX_SHORT_PACE_RATIO = 0.75;

type Placement = ArLabel['placement'];

function getPacePlacement(result: ReadResult, aimPlacement: Placement): Placement | null {
  const paceRatio = result.flatRollDistanceM / result.distanceM;
  if (paceRatio >= MIN_LONG_PACE_RATIO) {
    return 'above';
  }
  return paceRatio <= MAX_SHORT_PACE_RATIO ? aimPlacement : null;
}

/** Labels the aim marker, the pace marker and the golfer's own line. */
export function useReadLabels(aimTrial: AimTrial | null): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { state } = useScan();
  const read = getAnchoredRead(state);
  const labelPoints = state.computation?.labelPoints;

  useArLabels(
    useMemo(() => {
      if (!read || !labelPoints) {
        return [];
      }
      const { aimOffsetCm } = read.result;
      const isAimLeft = aimOffsetCm < 0;
      const aimPlacement = isAimLeft ? 'left' : 'right';
      const pacePlacement = getPacePlacement(read.result, aimPlacement);
      const labels: ArLabel[] = [];
      if (pacePlacement !== null) {
        labels.push({
          text: t('read.pace'),
          color: colors.primary,
          position: labelPoints.pace,
          placement: pacePlacement,
        });
      }
      if (aimTrial !== null) {
        const position = aimTrial.pathPoints[Math.floor(aimTrial.pathPoints.length / 2)];
        labels.push({
          text: t('result.yourLine'),
          color: colors.accent,
          position,
          placement: isAimLeft ? 'right' : 'left',
        });
      }
      // Last, so that it is on top where a narrow screen moves it onto another label.
      labels.push({
        text: format.aim(aimOffsetCm),
        color: colors.aim,
        position: labelPoints.aim,
        placement: aimPlacement,
      });
      return labels;
    }, [aimTrial, format, labelPoints, read, t])
  );
}

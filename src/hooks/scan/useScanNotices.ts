import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';

import { useScan } from '~/contexts/ScanContext';
import { STEEP_SLOPE_PCT } from '~/core/putt/limits';
import { TRACKING_GUIDANCE } from '~/core/scan/guidance';

export interface ScanNotice {
  readonly text: string;
  readonly tone: 'advice' | 'warning';
}

/** What the golfer should know about the computed read, most important first. */
export function useScanNotices(): ScanNotice[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { computation, tracking, progress } = useScan().state;
  if (computation === null) {
    return [];
  }
  const trackingGuidance = TRACKING_GUIDANCE[tracking];
  const canSharpen = computation.outcome.status === 'ok' && !computation.isFrozen;
  const advice = canSharpen ? progress?.corridor?.advice : null;
  const notices: ScanNotice[] = [];

  if (computation.outcome.isSteepTerrain) {
    const limit = format.percent(STEEP_SLOPE_PCT);
    notices.push({ text: t('scan.steepTerrain', { limit }), tone: 'warning' });
  }
  if (!computation.isAnchored) {
    notices.push({ text: t('result.detached'), tone: 'warning' });
  } else if (trackingGuidance !== null) {
    notices.push({ text: t(`scan.guidance.${trackingGuidance}`), tone: 'warning' });
  } else if (advice) {
    notices.push({ text: t(`scan.advice.${advice}`), tone: 'advice' });
  }
  return notices;
}

import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '~/atoms/AppText';
import { GlowPath } from '~/atoms/GlowPath';
import { Backdrop } from '~/components/Backdrop';
import { Wordmark } from '~/components/Wordmark';
import { RadarChart } from '~/components/charts/RadarChart';
import type { ProgressSummary } from '~/core/practice/progress';
import { useFormat } from '~/hooks/useFormat';
import { colors, spacing } from '~/theme';

/** In points: fixed, so that every phone makes the same image, and 1080 px wide on a 2x screen. */
export const SCORECARD_SIZE = { width: 540, height: 675 } as const;

const TEXT_SCALE = 1.5;
const FRAME_VIEW_BOX = '0 0 360 450';
const FRAME_PATH = 'M22 10H338q12 0 12 12V428q0 12 -12 12H22q-12 0 -12 -12V22q0 -12 12 -12Z';

interface ScorecardProps {
  readonly summary: ProgressSummary;
  readonly date: Date;
  readonly ref: Ref<View>;
}

export function Scorecard({ summary, date, ref }: ScorecardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const highlights = [
    t('scorecard.best', { score: summary.bestTotal }),
    t('scorecard.strongest', { name: t(`dimension.${summary.strongestDimension}`) }),
  ];

  return (
    // A collapsed view has no native counterpart to capture.
    <View ref={ref} collapsable={false} style={styles.card}>
      <Backdrop />
      <Svg {...SCORECARD_SIZE} viewBox={FRAME_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <GlowPath path={FRAME_PATH} stroke={colors.primary} width={1.5} />
      </Svg>
      <View style={styles.header}>
        <Wordmark fontSize={26} />
        <AppText variant="caption" color="muted" fixedScale={TEXT_SCALE}>
          {format.longDate(date)}
        </AppText>
      </View>
      <View accessible style={styles.total}>
        <AppText variant="hero" color="primary" hasGlow fixedScale={2.3}>
          {summary.averages.total}
        </AppText>
        <View style={styles.totalText}>
          <AppText variant="label" fixedScale={TEXT_SCALE}>
            {t('scorecard.score')}
          </AppText>
          <AppText variant="caption" color="muted" fixedScale={TEXT_SCALE}>
            {t('scorecard.average', { count: summary.averagedCount })}
          </AppText>
        </View>
      </View>
      <RadarChart scores={summary.averages} textScale={TEXT_SCALE} />
      <AppText variant="caption" color="muted" isCentered fixedScale={TEXT_SCALE}>
        {highlights.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SCORECARD_SIZE,
    justifyContent: 'space-between',
    paddingHorizontal: 44,
    paddingVertical: 40,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  totalText: { flex: 1 },
});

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

/** In points. The layout is fixed, so that the image is the same on every phone. */
export const SCORECARD_SIZE = { width: 360, height: 450 } as const;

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
      <Svg {...SCORECARD_SIZE} style={StyleSheet.absoluteFill}>
        <GlowPath path={FRAME_PATH} stroke={colors.primary} width={1.5} />
      </Svg>
      <View style={styles.header}>
        <Wordmark fontSize={17} />
        <AppText variant="caption" color="muted" allowFontScaling={false}>
          {format.longDate(date)}
        </AppText>
      </View>
      <View accessible style={styles.total}>
        <AppText
          variant="hero"
          color="primary"
          hasGlow
          allowFontScaling={false}
          style={styles.score}>
          {summary.averages.total}
        </AppText>
        <View style={styles.totalText}>
          <AppText variant="label" allowFontScaling={false}>
            {t('scorecard.score')}
          </AppText>
          <AppText variant="caption" color="muted" allowFontScaling={false}>
            {t('scorecard.average', { count: summary.averagedCount })}
          </AppText>
        </View>
      </View>
      <RadarChart scores={summary.averages} />
      <AppText variant="caption" color="muted" isCentered allowFontScaling={false}>
        {highlights.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SCORECARD_SIZE,
    justifyContent: 'space-between',
    paddingHorizontal: 28,
    paddingVertical: spacing.xl + 2,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  score: { fontSize: 62, lineHeight: 80 },
  totalText: { flex: 1 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TrendChart } from '~/components/charts/TrendChart';
import type { TrendPoint } from '~/core/practice/progress';
import { SCORE_DIMENSIONS, type Scores } from '~/core/practice/scoreAttempt';
import { colors, radii, spacing } from '~/theme';

const SERIES = ['total', ...SCORE_DIMENSIONS] as const;
const SCROLL_HINT_WIDTH = 20;

export function TrendCard({ trend }: { readonly trend: readonly TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  const [series, setSeries] = useState<keyof Scores>('total');
  return (
    <Card style={styles.card}>
      <View style={styles.series}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.seriesContent}>
          <SegmentedControl
            label={t('progress.trend')}
            options={SERIES.map((value) => ({ value, label: t(`dimension.${value}`) }))}
            value={series}
            onChange={setSeries}
            isSizedToLabels
          />
        </ScrollView>
        <View style={styles.scrollHint}>
          <Icon name="chevron-right" size={SCROLL_HINT_WIDTH} color="muted" />
        </View>
      </View>
      <TrendChart trend={trend} series={series} />
    </Card>
  );
}

const styles = StyleSheet.create({
  series: { borderRadius: radii.control, overflow: 'hidden', backgroundColor: colors.sunken },
  seriesContent: { paddingRight: SCROLL_HINT_WIDTH + spacing.sm },
  scrollHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.sunken,
    boxShadow: `0 0 12px 12px ${colors.sunken}`,
    pointerEvents: 'none',
  },
  card: { gap: spacing.md, padding: spacing.md },
});

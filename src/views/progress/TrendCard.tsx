import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '~/atoms/Card';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TrendChart } from '~/components/charts/TrendChart';
import type { TrendPoint } from '~/core/practice/progress';
import { SCORE_DIMENSIONS, type Scores } from '~/core/practice/scoreAttempt';
import { radii, spacing } from '~/theme';

const SERIES = ['total', ...SCORE_DIMENSIONS] as const;

export function TrendCard({ trend }: { readonly trend: readonly TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  const [series, setSeries] = useState<keyof Scores>('total');
  return (
    <Card style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.series}>
        <SegmentedControl
          label={t('progress.trend')}
          options={SERIES.map((value) => ({ value, label: t(`dimension.${value}`) }))}
          value={series}
          onChange={setSeries}
          isSizedToLabels
        />
      </ScrollView>
      <TrendChart trend={trend} series={series} />
    </Card>
  );
}

const styles = StyleSheet.create({
  series: { flexGrow: 0, borderRadius: radii.control },
  card: { gap: spacing.md, padding: spacing.md },
});

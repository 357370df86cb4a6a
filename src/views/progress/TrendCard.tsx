import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '~/atoms/Card';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TrendChart } from '~/components/charts/TrendChart';
import type { TrendPoint } from '~/core/practice/progress';
import { SCORE_DIMENSIONS, type Scores } from '~/core/practice/scoreAttempt';
import { spacing } from '~/theme';

const SERIES = ['total', ...SCORE_DIMENSIONS] as const;

export function TrendCard({ trend }: { readonly trend: readonly TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  const [series, setSeries] = useState<keyof Scores>('total');
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('progress.trend')}
        options={SERIES.map((value) => ({ value, label: t(`dimension.${value}`) }))}
        value={series}
        onChange={setSeries}
        columnCount={3}
      />
      <TrendChart trend={trend} series={series} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});

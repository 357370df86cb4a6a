import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Divider } from '~/atoms/Divider';
import { Figure } from '~/atoms/Figure';
import type { ReadResult } from '~/core/putt/types';
import { fromDisplayValue, getDisplayStep } from '~/core/units/units';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

/** The columns of the grid, by their count. Each is as wide as its longest label or value. */
const GRID_COLUMNS = {
  1: [['distance', 'effectiveDistance', 'frontBack', 'sideSlope', 'break', 'uncertainty']],
  2: [
    ['distance', 'frontBack', 'break'],
    ['effectiveDistance', 'sideSlope', 'uncertainty'],
  ],
  3: [
    ['distance', 'frontBack'],
    ['effectiveDistance', 'sideSlope'],
    ['break', 'uncertainty'],
  ],
} as const;

interface ReadSummaryProps {
  readonly result: ReadResult;
  /** Three keep a panel over the camera low; two suit a narrow card. Large text gets one. */
  readonly columnCount?: 2 | 3;
}

/** The aim and pace, large, over the other values of a read. Screen readers get one summary. */
export function ReadSummary({ result, columnCount = 3 }: ReadSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = GRID_COLUMNS[useHasLargeText() ? 1 : columnCount];

  // An uncertainty that rounds to zero would claim a perfect aim.
  const minUncertaintyCm = fromDisplayValue(
    getDisplayStep('offset', format.units),
    'offset',
    format.units
  );
  const values = {
    aim: format.aim(result.aimOffsetCm),
    aimWords: format.aimWords(result.aimOffsetCm),
    pace: format.quantity(result.flatRollDistanceM, 'distance'),
    distance: format.quantity(result.distanceM, 'distance'),
    effectiveDistance: format.quantity(result.effectiveDistanceM, 'distance'),
    break: format.quantity(result.breakCm, 'offset'),
    frontBack: format.frontBack(result.frontBackSlopePct),
    sideSlope: format.sideSlope(result.sideSlopePct),
    uncertainty: `±${format.quantity(Math.max(result.aimUncertaintyCm, minUncertaintyCm), 'offset')}`,
  };

  return (
    <View accessible aria-label={t('read.summary', values)} style={styles.summary}>
      <View>
        <CaptionRow start={t('read.aim')} end={t('read.pace')} />
        <View style={styles.headline}>
          <Figure variant="hero" text={values.aim} color="aim" unitColor="aim" style={styles.aim} />
          <Figure variant="figureLarge" text={values.pace} color="primary" />
        </View>
        <CaptionRow start={values.aimWords} end={t('read.paceCaption')} />
      </View>
      <Divider />
      <View style={styles.row}>
        {columns.map((column) => (
          <View key={column[0]} style={styles.column}>
            {column.map((name) => (
              <View key={name}>
                <AppText variant="caption" color="muted">
                  {t(`read.${name}`)}
                </AppText>
                <Figure text={values[name]} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function CaptionRow({ start, end }: { readonly start: string; readonly end: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="muted" style={styles.caption}>
        {start}
      </AppText>
      <AppText variant="caption" color="muted" style={[styles.caption, styles.endCaption]}>
        {end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  aim: { flex: 1 },
  caption: { flexGrow: 1, flexShrink: 1 },
  endCaption: { textAlign: 'right' },
});

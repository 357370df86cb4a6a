import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { getGuess, getScores } from '~/core/practice/attempt';
import { SCORE_DIMENSIONS, type ScoreDimension } from '~/core/practice/scoreAttempt';
import type { ReadValues } from '~/core/putt/types';
import type { PracticeAttempt } from '~/core/session/types';
import type { Quantity } from '~/core/units/units';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import type { Format } from '~/i18n/createFormat';
import { colors, getScoreColor, spacing } from '~/theme';

type Direction = 'up' | 'down' | 'left' | 'right';

interface Cell {
  readonly shown: string;
  /** With its direction spelled out. */
  readonly spoken: string;
}

function formatCells(
  t: TFunction,
  format: Format,
  values: ReadValues
): Record<ScoreDimension, Cell> {
  function formatShort(
    value: number,
    quantity: Quantity,
    negative: Direction,
    positive: Direction
  ): string {
    const amount = format.quantity(value, quantity);
    return format.sign(value, quantity) === 0
      ? amount
      : t(`comparison.short.${value < 0 ? negative : positive}`, { amount });
  }
  const { frontBackSlopePct, sideSlopePct, aimOffsetCm } = values;
  const distance = format.quantity(values.distanceM, 'distance');
  const effective = format.quantity(values.effectiveDistanceM, 'distance');
  return {
    distance: { shown: distance, spoken: distance },
    effective: { shown: effective, spoken: effective },
    frontBack: {
      shown: formatShort(frontBackSlopePct, 'slope', 'down', 'up'),
      spoken: format.frontBack(frontBackSlopePct),
    },
    side: {
      shown: formatShort(sideSlopePct, 'slope', 'left', 'right'),
      spoken: format.sideSlope(sideSlopePct),
    },
    aim: {
      shown: formatShort(aimOffsetCm, 'offset', 'left', 'right'),
      spoken: format.aim(aimOffsetCm),
    },
  };
}

interface ComparisonTableProps {
  readonly attempt: PracticeAttempt;
  readonly actual: ReadValues;
}

export function ComparisonTable({ attempt, actual }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const guessCells = formatCells(t, format, getGuess(attempt));
  const actualCells = formatCells(t, format, actual);
  const scores = getScores(attempt);
  const nameStyle = hasLargeText ? styles.nameOnOwnLine : styles.name;

  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.cells}>
        <View style={nameStyle} />
        <AppText variant="caption" color="accent" style={styles.value}>
          {t('comparison.you')}
        </AppText>
        <AppText variant="caption" color="primary" style={styles.value}>
          {t('comparison.scan')}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.score}>
          {t('comparison.score')}
        </AppText>
      </View>
      {SCORE_DIMENSIONS.map((dimension) => {
        const name = t(`dimension.${dimension}`);
        const score = scores[dimension];
        return (
          <View
            key={dimension}
            accessible
            aria-label={t('comparison.row', {
              name,
              guess: guessCells[dimension].spoken,
              actual: actualCells[dimension].spoken,
              score,
            })}
            style={styles.row}>
            <View style={styles.cells}>
              <AppText variant="captionStrong" style={nameStyle}>
                {name}
              </AppText>
              <AppText variant="caption" style={styles.value}>
                {guessCells[dimension].shown}
              </AppText>
              <AppText variant="caption" style={styles.value}>
                {actualCells[dimension].shown}
              </AppText>
              <AppText variant="labelStrong" style={styles.score}>
                {score}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[styles.bar, { width: `${score}%`, backgroundColor: getScoreColor(score) }]}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md, paddingTop: spacing.md },
  row: { gap: spacing.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flex: 1.15 },
  nameOnOwnLine: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
  score: { flex: 0.6, textAlign: 'right' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: 2 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonTable } from './ComparisonTable';
import { PuttPlot } from './PuttPlot';
import { describeAimError, describeGrade, describeTrial } from './describeAttempt';
import { ScoreRing } from '../ScoreRing';

import { AppText } from '~/atoms/AppText';
import type { SessionRecord } from '~/core/session/types';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

interface AttemptComparisonProps {
  readonly record: Omit<SessionRecord, 'clips'>;
}

/** The golfer's read beside the scan's. Renders nothing for a record without an attempt. */
export function AttemptComparison({ record }: AttemptComparisonProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { session, result, attempt } = record;
  if (attempt === null) {
    return null;
  }

  return (
    <View style={styles.comparison}>
      <View style={[styles.verdict, !hasLargeText && styles.row]}>
        <ScoreRing score={attempt.scoreTotal} />
        <View accessible style={styles.sentences}>
          <AppText variant="heading">{describeGrade(t, attempt.scoreTotal)}</AppText>
          <AppText variant="caption" color="muted">
            {describeAimError(t, format, attempt.guessAimOffsetCm, result.aimOffsetCm)}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeTrial(t, format, attempt.aimTrial)}
          </AppText>
        </View>
      </View>
      <PuttPlot
        ball={session.ballPos}
        hole={session.holePos}
        result={result}
        aimTrial={attempt.aimTrial}
      />
      <ComparisonTable attempt={attempt} actual={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  verdict: {
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  sentences: { flexShrink: 1, gap: 2 },
});

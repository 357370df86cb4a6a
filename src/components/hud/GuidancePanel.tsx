import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { hudStyles } from './HudPanel';

import { AppText } from '~/atoms/AppText';
import { MIN_COVERAGE_PCT } from '~/core/terrain/corridor';
import { useAnnouncement } from '~/hooks/scan/useAnnouncement';
import { useFormat } from '~/hooks/useFormat';
import { colors, spacing } from '~/theme';

const BAR_HEIGHT = 6;

interface GuidancePanelProps {
  readonly text: string;
  readonly detail: string | null;
  readonly isWarning: boolean;
  /** Null until there is a corridor to cover. */
  readonly coveragePct: number | null;
}

/** The next step of the scan, above the coverage bar. */
export function GuidancePanel({
  text,
  detail,
  isWarning,
  coveragePct,
}: GuidancePanelProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(text);
  // Rounded down, so that 70% never shows beside a disabled Compute button.
  const shownPct = Math.floor(coveragePct ?? 0);
  const coverage = format.percent(shownPct);
  const barColor = shownPct >= MIN_COVERAGE_PCT ? 'primary' : 'warning';

  return (
    <View style={[hudStyles.surface, styles.panel, isWarning && styles.warning]}>
      <View style={styles.row}>
        <AppText
          variant="label"
          color={isWarning ? 'warning' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={styles.text}>
          {text}
        </AppText>
        {coveragePct !== null && (
          <AppText aria-hidden variant="label" color={barColor} hasGlow maxFontSizeMultiplier={1.5}>
            {coverage}
          </AppText>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('scan.coverage')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={shownPct}
        aria-valuetext={t('scan.coverageNeeded', {
          coverage,
          required: format.percent(MIN_COVERAGE_PCT),
        })}>
        <Bar
          progress={shownPct / 100}
          animated={!isMotionReduced}
          width={null}
          height={BAR_HEIGHT}
          borderWidth={0}
          borderRadius={BAR_HEIGHT / 2}
          color={colors[barColor]}
          unfilledColor={colors.border}
        />
        <View style={styles.threshold} />
      </View>
      {detail !== null && (
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  warning: { borderColor: colors.warning },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  threshold: {
    position: 'absolute',
    left: `${MIN_COVERAGE_PCT}%`,
    width: 2,
    height: BAR_HEIGHT,
    backgroundColor: colors.sunken,
  },
});

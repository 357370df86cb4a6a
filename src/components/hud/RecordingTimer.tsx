import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hudStyles } from './HudPanel';

import { AppText } from '~/atoms/AppText';
import { MAX_CLIP_DURATION_S } from '~/services/ScreenRecorder';
import { colors, MIN_TOUCH_SIZE, spacing } from '~/theme';

const TICK_INTERVAL_MS = 250;

function formatClock(durationS: number): string {
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}

/** Counts from the moment that it mounts. */
export function RecordingTimer(): ReactNode {
  const { t } = useTranslation();
  const [elapsedS, setElapsedS] = useState(0);

  useEffect(() => {
    const startMs = Date.now();
    const intervalId = setInterval(
      () => setElapsedS(Math.min(MAX_CLIP_DURATION_S, Math.floor((Date.now() - startMs) / 1000))),
      TICK_INTERVAL_MS
    );
    return () => clearInterval(intervalId);
  }, []);

  const elapsed = formatClock(elapsedS);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('recording.elapsed', { elapsed, limit: formatClock(MAX_CLIP_DURATION_S) })}
      style={[hudStyles.surface, styles.timer]}>
      <View style={styles.dot} />
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.clock}>
        {elapsed}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderColor: colors.danger,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
  // Poppins has proportional digits.
  clock: { minWidth: 34 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ToggleSwitch from 'toggle-switch-react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

import { colors, spacing } from '~/theme';

const ANIMATION_DURATION_MS = 160;
/** ToggleSwitch starts its animation while rendering, where a duration of 0 would set state. */
const MIN_ANIMATION_DURATION_MS = 1;

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly tone?: 'primary' | 'danger';
  readonly isDisabled?: boolean;
  /** Puts a small label under the switch. */
  readonly isCompact?: boolean;
}

export function Toggle({
  label,
  isOn,
  onChange,
  tone = 'primary',
  isDisabled,
  isCompact,
}: ToggleProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[isCompact ? styles.column : styles.row, isDisabled && styles.disabled]}>
      {/* ToggleSwitch has no accessibility role, so it only draws and the row takes the press. */}
      <View aria-hidden style={styles.switch}>
        <ToggleSwitch
          isOn={isOn}
          disabled
          onColor={tone === 'danger' ? colors.danger : colors.secondary}
          offColor={colors.border}
          circleColor={colors.text}
          animationSpeed={isMotionReduced ? MIN_ANIMATION_DURATION_MS : ANIMATION_DURATION_MS}
          trackOnStyle={styles.track}
          trackOffStyle={styles.track}
        />
      </View>
      <AppText variant={isCompact ? 'micro' : 'label'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  switch: { pointerEvents: 'none' },
  track: { height: 26 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});

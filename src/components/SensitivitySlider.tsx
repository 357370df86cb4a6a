import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '~/atoms/AppText';
import { useServices } from '~/contexts/ServicesContext';
import { HEAT_SENSITIVITY_RANGE } from '~/core/settings/settings';
import { clamp } from '~/core/statistics';
import { colors, createGlow, MIN_TOUCH_SIZE } from '~/theme';

const { min, max } = HEAT_SENSITIVITY_RANGE;
const LEVELS = Array.from({ length: max - min + 1 }, (_, index) => min + index);
const THUMB_SIZE = 28;
/** A drag must be this wide before it takes the touch from a vertical scroll view. */
const DRAG_THRESHOLD = 6;

interface SensitivitySliderProps {
  readonly value: number;
  readonly onChange: (heatSensitivity: number) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SensitivitySlider({ value, onChange, style }: SensitivitySliderProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);

  function selectLevel(level: number): void {
    const nextValue = clamp(Math.round(level), min, max);
    if (nextValue !== value) {
      haptics.play('selection');
      onChange(nextValue);
    }
  }

  function selectPosition({ x }: { readonly x: number }): void {
    selectLevel(min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onStart(selectPosition)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('settings.heatSensitivity')}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectLevel(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.slider, style]}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * (value - min)) / (max - min)}%` }]} />
        </View>
        {LEVELS.map((level) => (
          <View key={level} style={[styles.stop, level === value && styles.thumb]}>
            {level === value ? (
              <AppText variant="captionStrong" color="onPrimary" fixedScale={1}>
                {level}
              </AppText>
            ) : (
              <View style={styles.dot} />
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minWidth: THUMB_SIZE * LEVELS.length,
    height: MIN_TOUCH_SIZE,
  },
  track: {
    position: 'absolute',
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    height: 4,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
  stop: { width: THUMB_SIZE, height: THUMB_SIZE, alignItems: 'center', justifyContent: 'center' },
  thumb: {
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: createGlow(colors.primary, 10),
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.secondary },
});

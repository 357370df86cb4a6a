import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { useServices } from '~/contexts/ServicesContext';
import { colors, radii, spacing } from '~/theme';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** Sizes each segment to its label, for a control inside a horizontal scroll view. */
  readonly isSizedToLabels?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isSizedToLabels,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useServices();
  // Just under an equal share: a segment with a long label takes more, and the others then wrap.
  const minSharePct = Math.floor(90 / options.length);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={[styles.segment, !isSizedToLabels && { minWidth: `${minSharePct}%` }]}>
            <View
              style={[
                styles.face,
                isSizedToLabels && styles.paddedFace,
                isSelected && styles.selectedFace,
              ]}>
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'muted'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.sunken,
  },
  segment: { flexGrow: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  paddedFace: { paddingHorizontal: spacing.sm },
  selectedFace: { borderColor: colors.secondary, backgroundColor: colors.raised },
});

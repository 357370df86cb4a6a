import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hudStyles } from './HudPanel';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { spacing } from '~/theme';

interface HudChipProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

/** A secondary action that floats over the camera. */
export function HudChip({ icon, label, onPress }: HudChipProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[hudStyles.surface, styles.chip]}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});

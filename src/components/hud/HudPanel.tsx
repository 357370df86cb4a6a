import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { colors, radii, spacing } from '~/theme';

const ENTER_DURATION_MS = 240;

interface HudPanelProps {
  /** Scrolls when it does not fit. */
  readonly children: ReactNode;
  /** Stays visible under `children`. */
  readonly footer?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A solid panel that rises over the camera. */
export function HudPanel({ children, footer, style }: HudPanelProps): ReactNode {
  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[hudStyles.surface, styles.panel, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </Animated.View>
  );
}

export const hudStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.hud,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.hud,
  },
});

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.sm, padding: spacing.md },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm },
});

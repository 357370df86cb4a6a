import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~/theme';

interface HudLayoutProps {
  /** The row at the top. */
  readonly topBar: ReactNode;
  /** Stacked under the top bar. */
  readonly notices?: ReactNode;
  /** Stacked at the bottom. They shrink before they reach the notices. */
  readonly children?: ReactNode;
}

/** Arranges panels over the camera, inside the safe area. Touches between them pass through. */
export function HudLayout({ topBar, notices, children }: HudLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.layout, padding]}>
      <View style={styles.topBar}>{topBar}</View>
      {notices}
      <View style={styles.bottom}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottom: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';
import { ScrollContent } from './ScrollContent';

import { spacing } from '~/theme';

interface ScreenProps {
  readonly header?: ReactNode;
  readonly children?: ReactNode;
  /** Stays at the bottom while `children` scroll. */
  readonly footer?: ReactNode;
  /** False when `children` bring their own scroll view and padding. */
  readonly isScrollable?: boolean;
}

export function Screen({ header, children, footer, isScrollable = true }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  // Without a footer the content scrolls on under the home indicator, and ends above it.
  const scrollInset = isScrollable && !footer ? insets.bottom : 0;
  return (
    <View
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom - scrollInset }]}>
      <Backdrop />
      {header}
      {isScrollable ? (
        <ScrollContent bottomInset={scrollInset}>{children}</ScrollContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});

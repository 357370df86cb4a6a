import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/theme';

interface ScrollContentProps {
  readonly bottomInset?: number;
  readonly children: ReactNode;
}

/** A screen's scrolling column, with the standard edge padding and gap. */
export function ScrollContent({ bottomInset = 0, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
  },
});

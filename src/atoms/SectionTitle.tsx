import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

import { spacing } from '~/theme';

export function SectionTitle({ title }: { readonly title: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="muted" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '~/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[cardStyle, style]} {...viewProps} />;
}

export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { spacing } from '~/theme';

interface ScreenHeaderProps {
  readonly title: string;
  /** Without it the header is the large title of a tab. */
  readonly onBack?: () => void;
  readonly backIcon?: 'back' | 'close';
  readonly action?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  backIcon = 'back',
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backIcon === 'back' ? 'chevron-left' : 'close'}
          label={t(`common.${backIcon}`)}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <AppText role="heading" variant={onBack ? 'heading' : 'title'} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
  },
  // Aligns the glyph, rather than its touch target, with the screen's edge padding.
  back: { marginLeft: -spacing.md },
  title: { flex: 1 },
});

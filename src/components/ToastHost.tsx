import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { useCurrentToast, useToast } from '~/contexts/ToastContext';
import { colors, radii, spacing } from '~/theme';

const TONES = {
  success: { icon: 'check-circle-outline', color: 'primary', timeoutMs: 2500 },
  warning: { icon: 'alert-outline', color: 'warning', timeoutMs: 6000 },
  error: { icon: 'alert-circle-outline', color: 'danger', timeoutMs: 6000 },
} as const;

/** Draws the current toast at the top of the screen, clear of the actions at the bottom. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const { hideToast } = useToast();
  const { icon, color, timeoutMs } = TONES[toast?.tone ?? 'success'];

  useEffect(() => {
    if (toast === null || toast.onRetry) {
      return;
    }
    const timeoutId = setTimeout(() => hideToast(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast, timeoutMs]);

  if (toast === null) {
    return null;
  }

  const { message, onRetry } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[styles.toast, { top: insets.top + spacing.sm, borderColor: colors[color] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <AppText role="alert" variant="label" style={styles.message}>
          {message}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="muted"
          onPress={() => hideToast()}
        />
      </View>
      {onRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => {
            hideToast();
            onRetry();
          }}
          style={styles.retry}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.hud,
    borderWidth: 1,
    backgroundColor: colors.sunken,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  retry: { marginTop: spacing.xs, marginRight: spacing.md, marginBottom: spacing.md },
});

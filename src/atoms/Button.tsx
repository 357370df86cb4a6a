import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { applyOpacity, colors, createGlow, radii, spacing, type ColorName } from '~/theme';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  secondary: 'text',
  danger: 'onPrimary',
  text: 'primary',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof CONTENT_COLORS;
  readonly size?: 'regular' | 'large';
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isSelected?: boolean;
  readonly accessibilityHint?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  isSelected,
  accessibilityHint,
  style,
}: ButtonProps): ReactNode {
  const { i18n } = useTranslation();
  const isMain = variant === 'primary' || variant === 'outline';
  const enabledColor = isSelected ? 'primary' : CONTENT_COLORS[variant];
  const color = isDisabled ? 'muted' : enabledColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        size === 'large' && styles.large,
        isSelected && styles.selected,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'large' ? 26 : 20} color={color} />}
      <AppText
        variant={isMain ? 'display' : 'label'}
        color={color}
        isCentered
        style={[styles.label, size === 'large' && styles.largeLabel]}>
        {isMain ? label.toLocaleUpperCase(i18n.language) : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: {
    minHeight: 54,
    backgroundColor: colors.primary,
    boxShadow: createGlow(colors.primary),
  },
  outline: {
    minHeight: 54,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.sunken, 0.35),
    boxShadow: createGlow(colors.primary),
  },
  secondary: { minHeight: 48, borderWidth: 1, borderColor: colors.secondary },
  danger: { minHeight: 48, backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.xs },
  large: { minHeight: 66, gap: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.raised },
  disabled: {
    borderColor: colors.border,
    backgroundColor: colors.surface,
    borderWidth: 1,
    boxShadow: [],
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 28 },
});

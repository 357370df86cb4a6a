import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

import { colors, radii, type ColorName } from '~/theme';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  readonly icon: IconName;
  /** The accessibility label. */
  readonly label: string;
  readonly variant?: 'plain' | 'raised' | 'outline' | 'hud';
  readonly color?: ColorName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  isSelected,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={24} color={isSelected ? 'primary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  raised: { backgroundColor: colors.raised },
  outline: { borderWidth: 1, borderColor: colors.secondary },
  hud: { backgroundColor: colors.hud, borderWidth: 1, borderColor: colors.border },
  selected: { borderColor: colors.secondary },
  disabled: { opacity: 0.4 },
});

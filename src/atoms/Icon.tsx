import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '~/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAsset = MaterialCommunityIcons.font;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

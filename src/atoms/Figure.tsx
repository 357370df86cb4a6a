import type { ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from './AppText';

import { useTypography } from '~/hooks/useTypography';
import { colors, type ColorName } from '~/theme';

const NUMBER_PATTERN = /^(.*?)(±?\d+(?:[.,]\d+)?)(.*)$/;
const UNIT_FONT_SIZES = { figure: 13, figureLarge: 15, hero: 18 } as const;

interface FigureProps {
  /** A whole translated phrase, such as "41 cm left". Its number may stand anywhere in it. */
  readonly text: string;
  readonly variant?: keyof typeof UNIT_FONT_SIZES;
  readonly color?: ColorName;
  readonly unitColor?: ColorName;
  readonly hasGlow?: boolean;
  readonly style?: StyleProp<TextStyle>;
}

/** Draws the first number in `text` large and the words around it small. */
export function Figure({
  text,
  variant = 'figure',
  unitColor = 'muted',
  ...textProps
}: FigureProps): ReactNode {
  const typography = useTypography();
  const match = NUMBER_PATTERN.exec(text);
  if (match === null) {
    return (
      <AppText variant={variant === 'hero' ? 'title' : 'heading'} {...textProps}>
        {text}
      </AppText>
    );
  }

  const [, prefix, number, suffix] = match;
  const unitStyle = [
    variant === 'hero' ? typography.medium : typography.regular,
    {
      fontSize: UNIT_FONT_SIZES[variant],
      color: colors[unitColor],
      textShadowColor: 'transparent',
    },
  ];
  return (
    <AppText variant={variant} {...textProps}>
      {prefix !== '' && <Text style={unitStyle}>{prefix}</Text>}
      {number}
      {suffix !== '' && <Text style={unitStyle}>{suffix}</Text>}
    </AppText>
  );
}

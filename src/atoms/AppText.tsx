import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTypography } from '~/hooks/useTypography';
import type { Language } from '~/i18n/languages';
import { applyOpacity, colors, type ColorName } from '~/theme';

/** `maxScale` limits the system's text scaling: text that is already large grows less. */
const VARIANTS = {
  hero: { fontSize: 40, font: 'semibold', maxScale: 1.25 },
  figureLarge: { fontSize: 28, font: 'semibold', maxScale: 1.4 },
  figure: { fontSize: 20, font: 'semibold', maxScale: 1.6 },
  title: { fontSize: 28, font: 'semibold', maxScale: 1.4 },
  heading: { fontSize: 20, font: 'semibold', maxScale: 1.6 },
  display: { fontSize: 16, font: 'display', maxScale: 1.5 },
  body: { fontSize: 15, font: 'regular', maxScale: 2 },
  label: { fontSize: 15, font: 'medium', maxScale: 2 },
  labelStrong: { fontSize: 15, font: 'semibold', maxScale: 2 },
  caption: { fontSize: 13, font: 'regular', maxScale: 2 },
  captionStrong: { fontSize: 13, font: 'medium', maxScale: 2 },
  micro: { fontSize: 11.5, font: 'medium', maxScale: 1.3 },
} as const;

type TextVariant = keyof typeof VARIANTS;

/** Large digits need no room for ascenders and descenders. */
const TIGHT_VARIANTS: readonly TextVariant[] = ['hero', 'figureLarge'];
const TIGHT_LINE_HEIGHT_RATIO = 1.25;

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly hasGlow?: boolean;
  readonly isCentered?: boolean;
  /** Draws the text at this multiple of its size, whatever the system's text size. For graphics. */
  readonly fixedScale?: number;
  /** The language of the text, where it is not the app's. */
  readonly language?: Language;
}

export function AppText({
  variant = 'body',
  color = 'text',
  hasGlow,
  isCentered,
  fixedScale,
  language,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const typography = useTypography(language);
  const { font, maxScale } = VARIANTS[variant];
  const fontSize = VARIANTS[variant].fontSize * (fixedScale ?? 1);
  const lineHeightRatio = TIGHT_VARIANTS.includes(variant)
    ? TIGHT_LINE_HEIGHT_RATIO
    : typography.lineHeightRatio;

  return (
    <Text
      allowFontScaling={fixedScale === undefined}
      maxFontSizeMultiplier={maxScale}
      accessibilityLanguage={language}
      style={[
        styles.text,
        typography[font],
        { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio), color: colors[color] },
        hasGlow && [styles.glow, { textShadowColor: applyOpacity(colors[color], 0.55) }],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  // iOS draws no text shadow without an offset.
  glow: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 12 },
  centered: { textAlign: 'center' },
});

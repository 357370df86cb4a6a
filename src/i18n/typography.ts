import type { TextStyle } from 'react-native';

import type { Language } from './languages';

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'letterSpacing'>;

export interface Typography {
  readonly regular: Font;
  readonly medium: Font;
  readonly semibold: Font;
  /** For the capitals of the main buttons. */
  readonly display: Font;
  /** Line height over font size. */
  readonly lineHeightRatio: number;
}

export const WORDMARK_FONT_FAMILY = 'Orbitron_600SemiBold';

const LATIN_LINE_HEIGHT_RATIO = 1.42;
/** Leaves room for the stacked marks of Thai, Devanagari and Vietnamese. */
const TALL_LINE_HEIGHT_RATIO = 1.62;

function createTypography(family: string, lineHeightRatio: number): Typography {
  const semibold = { fontFamily: `${family}_600SemiBold` };
  return {
    regular: { fontFamily: `${family}_400Regular` },
    medium: { fontFamily: `${family}_500Medium` },
    semibold,
    display: semibold,
    lineHeightRatio,
  };
}

const POPPINS = createTypography('Poppins', LATIN_LINE_HEIGHT_RATIO);

const POPPINS_WITH_ORBITRON: Typography = {
  ...POPPINS,
  display: { fontFamily: WORDMARK_FONT_FAMILY, letterSpacing: 0.8 },
};

const SYSTEM: Typography = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  display: { fontWeight: '700' },
  lineHeightRatio: 1.5,
};

const TYPOGRAPHY_OVERRIDES: Partial<Record<Language, Typography>> = {
  // Orbitron lacks Ø, Ğ, İ and Ş.
  da: POPPINS,
  nb: POPPINS,
  tr: POPPINS,
  hi: createTypography('Poppins', TALL_LINE_HEIGHT_RATIO),
  th: createTypography('Prompt', TALL_LINE_HEIGHT_RATIO),
  vi: createTypography('BeVietnamPro', TALL_LINE_HEIGHT_RATIO),
  ja: SYSTEM,
  ko: SYSTEM,
  'zh-Hans': SYSTEM,
  'zh-Hant': SYSTEM,
};

export function getTypography(language: Language): Typography {
  return TYPOGRAPHY_OVERRIDES[language] ?? POPPINS_WITH_ORBITRON;
}

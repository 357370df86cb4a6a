import type { ReactNode } from 'react';

import { AppText } from '~/atoms/AppText';
import { WORDMARK_FONT_FAMILY } from '~/i18n/typography';

/** The app's name, which is the same in every language. */
export function Wordmark({ fontSize }: { readonly fontSize: number }): ReactNode {
  return (
    <AppText
      role="heading"
      aria-label="Breakline"
      language="en"
      color="primary"
      hasGlow
      allowFontScaling={false}
      style={{
        fontFamily: WORDMARK_FONT_FAMILY,
        fontSize,
        lineHeight: fontSize * 1.4,
        letterSpacing: fontSize * 0.06,
      }}>
      BREAKLINE
    </AppText>
  );
}

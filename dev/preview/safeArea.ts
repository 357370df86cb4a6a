import type { EdgeInsets } from 'react-native-safe-area-context';

/** A short window has a plain status bar; a tall one has a notch and a home indicator. */
export function getSafeAreaInsets(windowHeight: number): EdgeInsets {
  const [top, bottom] = windowHeight < 700 ? [24, 0] : [47, 34];
  return { top, bottom, left: 0, right: 0 };
}

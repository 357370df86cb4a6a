import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface RowWrap {
  /** Stays true until the language, window width or text size changes. */
  readonly hasWrapped: boolean;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Detects that a row of `itemHeight` items has wrapped, so that it can take a compact form. */
export function useRowWrap(itemHeight: number): RowWrap {
  const { i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = `${i18n.language} ${width} ${fontScale}`;
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height >= 2 * itemHeight) {
      setWrappedLayoutKey(layoutKey);
    }
  }

  return { hasWrapped: wrappedLayoutKey === layoutKey, onLayout };
}

import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface MarkingSurfaceProps {
  /** `x` and `y` run from 0 at the top left to 1 at the bottom right. */
  readonly onTap: (x: number, y: number) => void;
}

/** Covers the AR view and reports taps. A screen reader marks what is under the crosshair. */
export function MarkingSurface({ onTap }: MarkingSurfaceProps): ReactNode {
  const { t } = useTranslation();
  const sizeRef = useRef({ width: 1, height: 1 });

  function reportTap({ nativeEvent }: GestureResponderEvent): void {
    const { width, height } = sizeRef.current;
    onTap(nativeEvent.locationX / width, nativeEvent.locationY / height);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('scan.markAtCrosshair')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onTap(0.5, 0.5)}
      onLayout={({ nativeEvent }) => (sizeRef.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={reportTap}
      style={StyleSheet.absoluteFill}
    />
  );
}

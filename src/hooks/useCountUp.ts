import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 700;
const easeOut = Easing.out(Easing.cubic);

/** Rises from 0 to `target` after mounting. With Reduce Motion it is `target` at once. */
export function useCountUp(target: number, isEnabled: boolean): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) {
      return;
    }
    const startMs = Date.now();
    let frameId = requestAnimationFrame(function advance() {
      const elapsedShare = Math.min((Date.now() - startMs) / DURATION_MS, 1);
      setProgress(easeOut(elapsedShare));
      if (elapsedShare < 1) {
        frameId = requestAnimationFrame(advance);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated]);

  return isAnimated ? target * progress : target;
}

import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_DELAY_MS = 300;
const FIRST_INTERVAL_MS = 140;
const MIN_INTERVAL_MS = 35;
const INTERVAL_DECAY = 0.9;

type HoldProps = Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressOut'>;

/** Pressable props that call `action` at a rising rate for as long as the press lasts. */
export function useRepeatWhileHeld(action: () => void, isEnabled: boolean): HoldProps {
  const [isHeld, setIsHeld] = useState(false);
  const runAction = useEffectEvent(action);

  // A Pressable that is disabled during a press may never report its release.
  if (isHeld && !isEnabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    let timeoutId: ReturnType<typeof setTimeout>;
    function repeatAction(intervalMs: number): void {
      runAction();
      const nextIntervalMs = Math.max(intervalMs * INTERVAL_DECAY, MIN_INTERVAL_MS);
      timeoutId = setTimeout(() => repeatAction(nextIntervalMs), intervalMs);
    }
    repeatAction(FIRST_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isHeld]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
}

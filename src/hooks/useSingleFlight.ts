import { useRef, useState } from 'react';

interface SingleFlight<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  readonly isRunning: boolean;
}

/** Wraps `action` so that a call is ignored while an earlier one is pending, as in a double tap. */
export function useSingleFlight<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>
): SingleFlight<Arguments> {
  // The ref also blocks a second call that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface DiscardGuard {
  readonly isAsking: boolean;
  /** Runs `action` at once, or after confirmation when it would discard unsaved input. */
  runGuarded(action: () => void): void;
  confirm(): void;
  cancel(): void;
}

/** While `hasUnsavedInput`, leaving the route also waits for confirmation. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setPending({ action: () => navigation.dispatch(data.action) })
  );

  return {
    isAsking: pending !== null,
    runGuarded: (action) => (hasUnsavedInput ? setPending({ action }) : action()),
    confirm() {
      setPending(null);
      pending?.action();
    },
    cancel: () => setPending(null),
  };
}

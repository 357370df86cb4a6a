import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  readonly message: string;
  /** Defaults to `success`. */
  readonly tone?: 'success' | 'warning' | 'error';
  /** Adds a retry action, and keeps the toast until it is used or dismissed. */
  readonly onRetry?: () => void;
}

interface ToastActions {
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast(nextToast) {
        setToast(nextToast);
        AccessibilityInfo.announceForAccessibility(nextToast.message);
      },
      hideToast: () => setToast(null),
    }),
    []
  );

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastActionsContext);
  if (actions === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return actions;
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}

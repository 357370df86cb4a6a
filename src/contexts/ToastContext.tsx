import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  readonly message: string;
  /** Names the toast's subject. Defaults to `message`. */
  readonly key?: string;
  /** Defaults to `success`. */
  readonly tone?: 'success' | 'warning' | 'error';
  /** Adds a retry action, and keeps the toast until it is used or dismissed. */
  readonly onRetry?: () => void;
}

interface ToastActions {
  /** Replaces the current toast. One that offers a retry for another subject returns afterwards. */
  showToast(toast: Toast): void;
  /** Hides the toast with `key`, or else the current one. */
  hideToast(key?: string): void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

function getKey({ key, message }: Toast): string {
  return key ?? message;
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [toasts, setToasts] = useState<readonly Toast[]>([]);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast(nextToast) {
        const isKept = (toast: Toast): boolean =>
          toast.onRetry !== undefined && getKey(toast) !== getKey(nextToast);
        setToasts((current) => [nextToast, ...current.filter(isKept)]);
        AccessibilityInfo.announceForAccessibility(nextToast.message);
      },
      hideToast: (key) =>
        setToasts((current) =>
          key === undefined ? current.slice(1) : current.filter((toast) => getKey(toast) !== key)
        ),
    }),
    []
  );

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toasts[0] ?? null}>{children}</CurrentToastContext>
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

import { act, renderHook } from '@testing-library/react-native';

import { ToastProvider, useCurrentToast, useToast } from './ToastContext';

function showAndDismiss(firstToast, secondToast) {
  const { result } = renderHook(() => ({ ...useToast(), toast: useCurrentToast() }), {
    wrapper: ToastProvider,
  });
  act(() => result.current.showToast(firstToast));
  act(() => result.current.showToast(secondToast));
  act(() => result.current.hideToast());
  return result.current.toast;
}

const retryToast = { message: 'Clip not saved', onRetry: () => {} };

test('a toast with a retry returns after the toast that covered it', () => {
  expect(showAndDismiss(retryToast, { message: 'Other' })).toBe(retryToast);
});

test('a toast without a retry is replaced for good', () => {
  expect(showAndDismiss({ message: 'First' }, { message: 'Other' })).toBeNull();
});

test('a repeated toast is shown once', () => {
  expect(showAndDismiss(retryToast, { ...retryToast })).toBeNull();
});

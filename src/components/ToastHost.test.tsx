import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl, renderUi } from '../../dev/testing/renderUi';

import { Button } from '~/atoms/Button';
import { useToast, type Toast } from '~/contexts/ToastContext';

function ToastTrigger({ toast }: { toast: Toast }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

async function renderToast(toast: Toast): Promise<void> {
  await renderUi(<ToastTrigger toast={toast} />);
  await pressControl('Show');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces the message', async () => {
  await renderToast({ message: 'Saved' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('hides a plain toast after its timeout', async () => {
  await renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps a toast with a retry action', async () => {
  await renderToast({ message: 'Failed', tone: 'error', onRetry: jest.fn() });
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

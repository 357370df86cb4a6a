import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { StimpStepper } from './StimpStepper';
import { pressControl, renderUi } from '../../dev/testing/renderUi';

function ControlledStepper({ initialValue }: { initialValue: number }) {
  const [value, setValue] = useState(initialValue);
  return <StimpStepper value={value} onChange={setValue} />;
}

function getIncreaseButton() {
  return screen.getByRole('button', { name: 'Increase: Green speed' });
}

/** Renders between the timers, as a phone does. */
function advanceTime(durationMs: number): void {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    act(() => jest.advanceTimersByTime(20));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('steps by a half', async () => {
  await renderUi(<ControlledStepper initialValue={10} />);
  await pressControl('Decrease: Green speed');
  expect(screen.getByText('9.5')).toBeOnTheScreen();
});

it('repeats while held, up to the maximum', async () => {
  await renderUi(<ControlledStepper initialValue={10} />);
  fireEvent(getIncreaseButton(), 'longPress');
  advanceTime(2000);
  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(getIncreaseButton()).toBeDisabled();
});

it('stops repeating on release', async () => {
  await renderUi(<ControlledStepper initialValue={10} />);
  fireEvent(getIncreaseButton(), 'longPress');
  fireEvent(getIncreaseButton(), 'pressOut');
  advanceTime(1000);
  expect(screen.getByText('10.5')).toBeOnTheScreen();
});

it('does not resume a hold that ended at the maximum', async () => {
  await renderUi(<ControlledStepper initialValue={13.5} />);
  fireEvent(getIncreaseButton(), 'longPress');
  await pressControl('Decrease: Green speed');
  advanceTime(1000);
  expect(screen.getByText('13.5')).toBeOnTheScreen();
});

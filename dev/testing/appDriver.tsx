import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createReadyServices } from './renderUi';
import { App } from '../../App';
import type { FakeServices } from '../createFakeServices';

import type { SessionRecord } from '~/core/session/types';
import type { Settings } from '~/core/settings/settings';

type Name = string | RegExp;
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** React commits when an `act` scope ends, so a timer that an effect starts needs the next scope. */
const SETTLE_ROUND_COUNT = 4;
const SETTLE_ROUND_DURATION_MS = 125;

let backListeners: BackListener[] = [];

/** Installs a fake clock and back button, and fails a test that logs an error or a warning. */
export function setUpAppTests(): void {
  let consoleSpies: jest.SpyInstance[] = [];

  beforeEach(() => {
    jest.useFakeTimers();
    consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      backListeners = [listener, ...backListeners];
      return {
        remove: () => (backListeners = backListeners.filter((other) => other !== listener)),
      };
    });
  });

  afterEach(() => {
    const loggedMessages = consoleSpies.flatMap((spy) => spy.mock.calls);
    consoleSpies.forEach((spy) => spy.mockRestore());
    jest.clearAllMocks();
    jest.clearAllTimers();
    expect(loggedMessages).toEqual([]);
  });
}

/** Runs `action`, then half a second of fake time, in which computations and transitions end. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
  });
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_ROUND_DURATION_MS));
  }
}

export async function renderApp(services: FakeServices): Promise<FakeServices> {
  render(<App services={services} />);
  await runAndSettle(() => {});
  return services;
}

/** A metric phone that is past the first launch and the scan guide. */
export async function createServices(settings: Partial<Settings> = {}): Promise<FakeServices> {
  const services = await createReadyServices();
  const stored = (await services.storage.settings.load()) as Settings;
  await services.storage.settings.save({ ...stored, scanGuideSeen: true, ...settings });
  return services;
}

export async function launchApp(settings?: Partial<Settings>): Promise<FakeServices> {
  return renderApp(await createServices(settings));
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: Name, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

/** Both presses arrive before the render that follows the first. */
export async function pressTwice(name: Name, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function openTab(name: string): Promise<void> {
  return pressButton(name, 'tab');
}

/** Android's back button. Listeners run newest first, until one handles the press. */
export function pressHardwareBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  return runAndSettle(() => backListeners.some((listener) => listener(event)));
}

export function performAccessibilityAction(
  element: ReturnType<typeof getButton>,
  actionName: string
): Promise<void> {
  return runAndSettle(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  );
}

export async function backgroundAndResume({ lifecycle }: FakeServices): Promise<void> {
  await runAndSettle(() => lifecycle.emitBackground());
  await runAndSettle(() => lifecycle.emitForeground());
}

/** Newest first. */
export async function loadRecords({ storage }: FakeServices): Promise<readonly SessionRecord[]> {
  return (await storage.sessions.loadPage({ limit: 100 })).records;
}

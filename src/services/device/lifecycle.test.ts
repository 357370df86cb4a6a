import { AppState, Linking } from 'react-native';

import { installExpoModule } from '../../../dev/testing/nativeModules';
import { onAppBackground } from '../../../modules/depth-scanner';

jest.mock('../../../modules/depth-scanner', () => ({ onAppBackground: jest.fn() }));

const activeTags = new Set<string>();
installExpoModule('ExpoKeepAwake', {
  activate: (tag: string) => activeTags.add(tag),
  deactivate: (tag: string) => activeTags.delete(tag),
});
const { lifecycle }: typeof import('./lifecycle') = require('./lifecycle');

const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.clearAllMocks());

test('the screen stays on until every caller has released it', () => {
  const releaseScan = lifecycle.keepAwake();
  const releaseRecording = lifecycle.keepAwake();
  releaseRecording();
  expect(activeTags.size).toBe(1);
  releaseScan();
  expect(activeTags.size).toBe(0);
});

test('onBackground listens to the native module and not to AppState', () => {
  const listener = jest.fn();
  lifecycle.onBackground(listener);
  expect(onAppBackground).toHaveBeenCalledWith(listener);
  expect(addAppStateListener).not.toHaveBeenCalled();
});

test('onForeground reports only the active state', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);
  const [, emitChange] = addAppStateListener.mock.calls[0];
  (['inactive', 'background', 'active'] as const).forEach(emitChange);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing from onForeground removes the AppState listener', () => {
  lifecycle.onForeground(() => {})();
  expect(addAppStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test('openSystemSettings opens the settings of the app', async () => {
  await lifecycle.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

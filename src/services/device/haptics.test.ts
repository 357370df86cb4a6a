import { installExpoModule } from '../../../dev/testing/nativeModules';

const native = { selectionAsync: jest.fn(), impactAsync: jest.fn(), notificationAsync: jest.fn() };
installExpoModule('ExpoHaptics', native);
const { haptics }: typeof import('./haptics') = require('./haptics');

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
] as const)('%s calls %s', (feedback, functionName, expectedArguments) => {
  haptics.play(feedback);
  expect(native[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});

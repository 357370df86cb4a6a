import { createPermissionResponse, installExpoModule } from '../../../dev/testing/nativeModules';

const getCameraPermissionsAsync = jest.fn();
const requestCameraPermissionsAsync = jest.fn();
installExpoModule('ExpoCamera', { getCameraPermissionsAsync, requestCameraPermissionsAsync });
const { cameraPermission }: typeof import('./cameraPermission') = require('./cameraPermission');

beforeEach(() => requestCameraPermissionsAsync.mockClear());

test.each(['undetermined', 'granted', 'denied'] as const)(
  'getStatus reports %s without a prompt',
  async (status) => {
    getCameraPermissionsAsync.mockResolvedValue(createPermissionResponse(status));
    expect(await cameraPermission.getStatus()).toBe(status);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  }
);

test.each(['granted', 'denied'] as const)('request reports the answer %s', async (status) => {
  requestCameraPermissionsAsync.mockResolvedValue(createPermissionResponse(status));
  expect(await cameraPermission.request()).toBe(status);
});

import { Platform } from 'react-native';

import { createPermissionResponse, installExpoModule } from '../../../dev/testing/nativeModules';

const createAsset = jest.fn();
const requestPermissionsAsync = jest.fn();

class NativeClass {
  static create = createAsset;
  /** jest-expo recognises a class by a method on its prototype. */
  release() {}
}

installExpoModule('ExpoMediaLibraryNext', {
  Asset: NativeClass,
  Album: NativeClass,
  Query: NativeClass,
  requestPermissionsAsync,
});
const { photoLibrary }: typeof import('./photoLibrary') = require('./photoLibrary');

const CLIP_URI = 'file:///clips/clip.mp4';
const getVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  getVersion.mockReturnValue(Platform.OS === 'ios' ? '26.0' : 29);
  requestPermissionsAsync.mockResolvedValue(createPermissionResponse('granted'));
});

test('a video is saved through Asset.create', async () => {
  expect(await photoLibrary.saveVideo(CLIP_URI)).toBe('saved');
  expect(createAsset).toHaveBeenCalledWith(CLIP_URI);
});

test('the request is for write-only access', async () => {
  await photoLibrary.saveVideo(CLIP_URI);
  expect(requestPermissionsAsync.mock.calls[0][0]).toBe(true);
});

test('denied access saves nothing', async () => {
  requestPermissionsAsync.mockResolvedValue(createPermissionResponse('denied'));
  expect(await photoLibrary.saveVideo(CLIP_URI)).toBe('denied');
  expect(createAsset).not.toHaveBeenCalled();
});

test('from version 30 only iOS asks for access', async () => {
  getVersion.mockReturnValue(Platform.OS === 'ios' ? '30.0' : 30);
  await photoLibrary.saveVideo(CLIP_URI);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a native failure rejects', async () => {
  createAsset.mockRejectedValueOnce(new Error('Failed to create asset'));
  await expect(photoLibrary.saveVideo(CLIP_URI)).rejects.toThrow('Failed to create asset');
});

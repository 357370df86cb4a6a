import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';

import {
  installExpoModule,
  installNativeFileSystem,
  installReactNativeModule,
  nativePaths,
} from '../../../dev/testing/nativeModules';

const SIZE = { width: 1080, height: 1350 };
const CAPTURE_PATH = `${nativePaths.TemporaryDirectoryPath}/ReactNative/capture.png`;
/** view-shot returns a bare path on iOS, and releases only the string that it returned. */
const CAPTURE_RESULT = Platform.OS === 'ios' ? CAPTURE_PATH : `file://${CAPTURE_PATH}`;
/** view-shot accepts a native view tag in place of a mounted view. */
const VIEW_REF = { current: 7 } as unknown as RefObject<View>;

const native = installNativeFileSystem();
const image = {
  saveAsync: jest.fn(async () => ({
    uri: native.createFile(`${nativePaths.CachesDirectoryPath}/ImageManipulator/resized.png`),
  })),
  release: jest.fn(),
};
const context = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => image),
  release: jest.fn(),
};
const manipulate = jest.fn(() => context);

installExpoModule('ExpoImageManipulator', { manipulate });
installReactNativeModule('RNViewShot', {
  async captureRef() {
    native.createFile(CAPTURE_PATH);
    return CAPTURE_RESULT;
  },
  releaseCapture: (uri: string) => uri === CAPTURE_RESULT && native.files.delete(CAPTURE_PATH),
});
const { viewCapture }: typeof import('./viewCapture') = require('./viewCapture');

function getFileUris(): string[] {
  return [...native.files].map((path) => `file://${encodeURI(path)}`);
}

beforeEach(() => {
  jest.clearAllMocks();
  native.clear();
});

test('the manipulator receives a file URI', async () => {
  await viewCapture.capturePng(VIEW_REF, SIZE);
  expect(manipulate).toHaveBeenCalledWith(`file://${encodeURI(CAPTURE_PATH)}`);
});

test('the image is a PNG of the requested size', async () => {
  await viewCapture.capturePng(VIEW_REF, SIZE);
  expect(context.resize).toHaveBeenCalledWith(SIZE);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test('only the newest image remains on disk', async () => {
  await viewCapture.capturePng(VIEW_REF, SIZE);
  const uri = await viewCapture.capturePng(VIEW_REF, SIZE);
  expect(getFileUris()).toEqual([uri]);
});

test('the native bitmaps are released', async () => {
  await viewCapture.capturePng(VIEW_REF, SIZE);
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('a failed resize rejects and leaves no file', async () => {
  context.renderAsync.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(viewCapture.capturePng(VIEW_REF, SIZE)).rejects.toThrow('Out of memory');
  expect(getFileUris()).toEqual([]);
});

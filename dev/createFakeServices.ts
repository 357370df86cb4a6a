import { FakeDepthScanner } from './FakeDepthScanner';
import {
  FakeArScene,
  FakeCameraPermission,
  FakeHaptics,
  FakeLifecycle,
  FakePhotoLibrary,
  FakeSharing,
  FakeViewCapture,
} from './FakeDeviceServices';
import { FakeScreenRecorder } from './FakeScreenRecorder';
import { FakeFileStorage, FakeKeyValueStorage } from './FakeStorage';

import type { AppServices } from '~/services/AppServices';
import { createAppStorage } from '~/services/storage/createAppStorage';

/** `storage` is the real implementation over `keyValueStorage` and `fileStorage`. */
export interface FakeServices extends AppServices {
  readonly scanner: FakeDepthScanner;
  readonly arScene: FakeArScene;
  readonly recorder: FakeScreenRecorder;
  readonly cameraPermission: FakeCameraPermission;
  readonly sharing: FakeSharing;
  readonly photoLibrary: FakePhotoLibrary;
  readonly viewCapture: FakeViewCapture;
  readonly haptics: FakeHaptics;
  readonly lifecycle: FakeLifecycle;
  readonly keyValueStorage: FakeKeyValueStorage;
  readonly fileStorage: FakeFileStorage;
}

function createId(): string {
  return crypto.randomUUID();
}

function FakeArView(): null {
  return null;
}

/**
 * A fresh install on a supported phone. To simulate a relaunch, pass the `keyValueStorage` and
 * `fileStorage` of earlier services.
 */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    keyValueStorage = new FakeKeyValueStorage(),
    fileStorage = new FakeFileStorage(),
    arScene = new FakeArScene(),
  } = overrides;
  const recorder = new FakeScreenRecorder(fileStorage, () =>
    JSON.stringify({ layers: [...arScene.layers.keys()] })
  );
  const lifecycle = overrides.lifecycle ?? new FakeLifecycle();
  // The native recorders finish their clip when the app leaves the screen.
  lifecycle.onBackground(() => recorder.simulateAutoStop('background'));

  return {
    scanner: new FakeDepthScanner(),
    ArView: FakeArView,
    arScene,
    recorder,
    storage: createAppStorage(keyValueStorage, fileStorage, createId),
    cameraPermission: new FakeCameraPermission(),
    sharing: new FakeSharing(),
    photoLibrary: new FakePhotoLibrary(),
    viewCapture: new FakeViewCapture(fileStorage),
    haptics: new FakeHaptics(),
    lifecycle,
    createId,
    keyValueStorage,
    fileStorage,
    ...overrides,
  };
}

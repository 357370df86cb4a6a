import { randomUUID } from 'expo-crypto';

import { cameraPermission } from './cameraPermission';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { photoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';
import {
  createNativeArScene,
  createNativeFrameSource,
  createNativeScreenRecorder,
  NativeArView,
} from '../../../modules/depth-scanner';
import type { AppServices } from '../AppServices';
import { createDepthScanner } from '../scanner/createDepthScanner';
import { createAppStorage } from '../storage/createAppStorage';

export function createDeviceServices(): AppServices {
  const storage = createAppStorage(keyValueStorage, fileStorage, randomUUID);
  return {
    scanner: createDepthScanner(createNativeFrameSource(), storage.calibration),
    ArView: NativeArView,
    arScene: createNativeArScene(),
    recorder: createNativeScreenRecorder(),
    storage,
    cameraPermission,
    sharing,
    photoLibrary,
    viewCapture,
    haptics,
    lifecycle,
    createId: randomUUID,
  };
}

import { EventEmitter } from 'eventemitter3';

import type {
  DepthScannerEvents,
  DepthScannerModule,
  NativeFrame,
} from '../../modules/depth-scanner/src/DepthScannerModule';

import { createYawTransform } from '~/core/geometry/matrix';

export const IDENTITY = createYawTransform(0, { x: 0, y: 0, z: 0 });

export type FakeNativeScanner = jest.Mocked<DepthScannerModule> & {
  /** Calls the event's listeners, and resolves when their promises have settled. */
  emit<Name extends keyof DepthScannerEvents>(
    eventName: Name,
    ...payload: Parameters<DepthScannerEvents[Name]>
  ): Promise<unknown>;
};

/** Stands in for the Swift and Kotlin module. Every call succeeds. */
export function createFakeNativeScanner(): FakeNativeScanner {
  const emitter = new EventEmitter();
  return {
    getAvailability: jest.fn().mockResolvedValue('available'),
    startSession: jest.fn().mockResolvedValue(undefined),
    stopSession: jest.fn().mockResolvedValue(undefined),
    requestFrame: jest.fn(),
    setWorldOrigin: jest.fn(),
    getViewCamera: jest.fn().mockResolvedValue(null),
    setLayer: jest.fn(),
    removeLayer: jest.fn(),
    setLabels: jest.fn(),
    startRecording: jest.fn().mockResolvedValue(true),
    stopRecording: jest.fn().mockResolvedValue({ fileUri: 'file:///clip.mp4', durationS: 10 }),
    addListener: jest.fn((eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    }),
    emit: (eventName, ...payload) =>
      Promise.all(emitter.listeners(eventName).map((listener) => listener(...payload))),
  };
}

/** Has the image sizes and typical intrinsics of an iPhone with LiDAR. */
export function createArKitFrame(overrides: Partial<NativeFrame> = {}): NativeFrame {
  const intrinsics = { fx: 1447.5, fy: 1447.5, cx: 959.5, cy: 719.5, width: 1920, height: 1440 };
  return {
    sessionId: 1,
    timestampS: 10,
    cameraToSession: IDENTITY,
    anchors: [{ id: 0, anchorToSession: IDENTITY }],
    depth: {
      width: 256,
      height: 192,
      format: 'arkit',
      depths: new Uint8Array(256 * 192 * 4),
      confidences: new Uint8Array(256 * 192),
    },
    color: {
      width: 960,
      height: 720,
      luma: new Uint8Array(960 * 720),
      chroma: new Uint8Array(960 * 360),
    },
    imageIntrinsics: intrinsics,
    textureIntrinsics: intrinsics,
    isThrottled: false,
    ...overrides,
  };
}

/** Has a 4:3 camera image, of which the camera texture is a 16:9 crop. */
export function createArCoreFrame(depthWidth = 160, depthHeight = 90): NativeFrame {
  return createArKitFrame({
    depth: {
      width: depthWidth,
      height: depthHeight,
      format: 'arcore',
      depths: new Uint8Array(depthWidth * depthHeight * 2),
      confidences: new Uint8Array(depthWidth * depthHeight),
    },
    color: null,
    imageIntrinsics: { fx: 500, fy: 500, cx: 319.5, cy: 239.5, width: 640, height: 480 },
    textureIntrinsics: { fx: 1500, fy: 1500, cx: 959.5, cy: 539.5, width: 1920, height: 1080 },
  });
}

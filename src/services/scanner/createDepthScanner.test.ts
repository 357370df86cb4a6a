import { createDepthScanner } from './createDepthScanner';
import { PlaybackFrameSource } from '../../../dev/simulation/PlaybackFrameSource';
import { createMemoryCalibrationStore } from '../../../dev/simulation/readPuttFromFrames';
import { renderWalk, shiftPose } from '../../../dev/testing/scanFixtures';

import { detectObjects } from '~/core/detection/detectObjects';
import { runSteps } from '~/core/steps';
import { SurfaceEstimator } from '~/core/terrain/SurfaceEstimator';
import { DEFAULT_CALIBRATION } from '~/core/terrain/calibration';

jest.mock('~/core/detection/detectObjects', () => ({ detectObjects: jest.fn() }));

const walk = renderWalk(() => 0, 0, 3);
const roundTrip = [...walk, ...renderWalk(() => 0, 3, 0, 4.2)];
const color = {
  width: 2,
  height: 2,
  luma: new Uint8Array(4),
  chroma: new Uint8Array(2),
  intrinsics: walk[0].depth.intrinsics,
};
const colorFrames = walk.slice(0, 3).map((frame) => ({ ...frame, color }));

function createScanner() {
  const source = new PlaybackFrameSource();
  const store = createMemoryCalibrationStore();
  const scanner = createDepthScanner(source, store, async (steps) => runSteps(steps));
  const onMesh = jest.fn();
  const onDetection = jest.fn();
  scanner.onMesh(onMesh);
  scanner.onDetection(onDetection);
  return { source, store, scanner, onMesh, onDetection };
}

async function startScanner() {
  const context = createScanner();
  await context.scanner.start();
  return context;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(detectObjects).mockImplementation(function* () {
    return [];
  });
});

describe('frames', () => {
  test('publishes a surface once a second', async () => {
    const { source, onMesh } = await startScanner();
    await source.playFrames(walk);
    expect(onMesh).toHaveBeenCalledTimes(5);
  });

  test('thins 60 frames a second to about five', async () => {
    const { source } = await startScanner();
    const addFrame = jest.spyOn(SurfaceEstimator.prototype, 'addFrame');
    await source.playFrames(
      Array.from({ length: 120 }, (_, index) => ({ ...walk[0], timestampS: index / 60 }))
    );
    expect(addFrame).toHaveBeenCalledTimes(12);
  });

  test('ignores a frame whose pose is not finite', async () => {
    const { source, scanner } = await startScanner();
    await source.playFrames([shiftPose(walk[0], { x: NaN })]);
    expect(await scanner.estimateSurface()).toBeNull();
  });

  test('goes on after a frame throws', async () => {
    const { source, onMesh } = await startScanner();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(SurfaceEstimator.prototype, 'addFrame').mockImplementationOnce(() => {
      throw new Error('Injected failure.');
    });
    await source.playFrames(walk.slice(0, 2));
    expect(onMesh).toHaveBeenCalledTimes(1);
  });

  test('raycasts against the scanned surface', async () => {
    const { source, scanner } = await startScanner();
    await source.playFrames(walk);
    source.setRay({ origin: { x: 2, y: 1, z: 0 }, direction: { x: 0, y: -1, z: 0 } });
    expect(await scanner.raycast(0.5, 0.5)).toEqual({ x: 2, y: expect.closeTo(0, 1), z: 0 });
  });
});

describe('detection', () => {
  test('analyses each frame that has a colour image', async () => {
    const { source, onDetection } = await startScanner();
    await source.playFrames([...colorFrames, ...walk.slice(3, 6)]);
    expect(onDetection).toHaveBeenCalledTimes(3);
  });

  test('does not run while disabled', async () => {
    const { source, scanner, onDetection } = await startScanner();
    scanner.setDetectionEnabled(false);
    await source.playFrames(colorFrames);
    expect(onDetection).not.toHaveBeenCalled();
  });
});

describe('lifecycle', () => {
  test('stop and start without awaiting give an empty, running scan', async () => {
    const { source, scanner } = await startScanner();
    await source.playFrames(walk.slice(0, 3));
    await Promise.all([scanner.stop(), scanner.start()]);
    expect(await scanner.estimateSurface()).toBeNull();
    await source.playFrames(walk.slice(0, 1));
    expect(await scanner.estimateSurface()).not.toBeNull();
  });

  test('a stop during start leaves the source stopped', async () => {
    const { source, scanner, onMesh } = createScanner();
    const stop = jest.spyOn(source, 'stop');
    await Promise.all([scanner.start(), scanner.stop(), scanner.stop()]);
    await source.playFrames(walk.slice(0, 1));
    expect(stop).toHaveBeenCalledTimes(1);
    expect(onMesh).not.toHaveBeenCalled();
  });

  test('publishes nothing from a frame that was in progress at stop', async () => {
    const { source, scanner, onMesh, onDetection } = await startScanner();
    await Promise.all([source.playFrames(colorFrames), scanner.stop()]);
    expect(onMesh).not.toHaveBeenCalled();
    expect(onDetection).not.toHaveBeenCalled();
  });

  test('can start again after the camera failed to open', async () => {
    const { source, scanner, onMesh } = createScanner();
    jest.spyOn(source, 'start').mockRejectedValueOnce(new Error('The camera is in use.'));
    await expect(scanner.start()).rejects.toThrow('The camera is in use.');
    await scanner.start();
    await source.playFrames(walk.slice(0, 1));
    expect(onMesh).toHaveBeenCalledTimes(1);
  });
});

describe('calibration', () => {
  test('stores what a round trip taught', async () => {
    const { source, scanner, store } = await startScanner();
    await source.playFrames(roundTrip);
    await scanner.stop();
    expect((await store.load())?.rollBias.variance).toBeLessThan(
      DEFAULT_CALIBRATION.rollBias.variance
    );
  });

  test('stores nothing after a one-way scan', async () => {
    const { source, scanner, store } = await startScanner();
    await source.playFrames(walk);
    await scanner.stop();
    expect(await store.load()).toBeNull();
  });

  test('uses the stored calibration', async () => {
    const { source, scanner, store } = createScanner();
    const calibration = { ...DEFAULT_CALIBRATION, rollBias: { mean: 0.001, variance: 1e-7 } };
    await store.save(calibration);
    await scanner.start();
    await source.playFrames(colorFrames);
    expect(detectObjects).toHaveBeenLastCalledWith(colorFrames[2], calibration);
  });

  test('stop succeeds when the calibration cannot be saved', async () => {
    const { source, scanner, store } = await startScanner();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(store, 'save').mockRejectedValue(new Error('The disk is full.'));
    await source.playFrames(roundTrip);
    await expect(scanner.stop()).resolves.toBeUndefined();
  });
});

import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { DepthScanner } from './DepthScanner';
import type { FrameSource } from './FrameSource';
import { runStepsCooperatively } from '../runStepsCooperatively';
import type { ValueStore } from '../storage/AppStorage';
import type { Unsubscribe } from '../subscription';

import { detectObjects } from '~/core/detection/detectObjects';
import type { Detection } from '~/core/detection/types';
import type { SensorFrame } from '~/core/sensor/types';
import type { Steps } from '~/core/steps';
import { SurfaceEstimator } from '~/core/terrain/SurfaceEstimator';
import {
  DEFAULT_CALIBRATION,
  updateCalibration,
  type SensorCalibration,
} from '~/core/terrain/calibration';
import { raycastGrid } from '~/core/terrain/raycast';
import type { GroundLine, SurfaceEstimate, TerrainGrid } from '~/core/terrain/types';

/** Thins a faster source to about 5 Hz, and leaves room for the jitter of a 5 Hz source. */
const MIN_FRAME_INTERVAL_S = 0.16;
const MIN_MESH_INTERVAL_S = 0.95;

type StepRunner = <Result>(steps: Steps<Result>) => Promise<Result>;

interface ScannerEvents {
  mesh: (surface: SurfaceEstimate) => void;
  detection: (detections: readonly Detection[]) => void;
}

/** The state between one `start` and the next `stop`. */
interface Scan {
  readonly calibration: SensorCalibration;
  readonly estimator: SurfaceEstimator;
  /** The estimator runs one computation at a time. */
  readonly estimatorLock: Mutex;
  readonly unsubscribe: Unsubscribe;
  frameTimestampS: number;
  meshTimestampS: number;
  grid: TerrainGrid | null;
}

function hasFinitePose({ timestampS, cameraToWorld }: SensorFrame): boolean {
  return Number.isFinite(timestampS) && cameraToWorld.every(Number.isFinite);
}

function* addFrame(estimator: SurfaceEstimator, frame: SensorFrame): Steps<void> {
  estimator.addFrame(frame);
}

export function createDepthScanner(
  frameSource: FrameSource,
  calibrationStore: ValueStore<SensorCalibration>,
  run: StepRunner = runStepsCooperatively
): DepthScanner {
  const events = new EventEmitter<ScannerEvents>();
  /** Starts and stops take effect in the order of their calls. */
  const lifecycleLock = new Mutex();
  let activeScan: Scan | null = null;
  /** Settles when the last scan's calibration is stored. */
  let calibrationUpdate = Promise.resolve();
  let isDetectionEnabled = true;

  function runEstimator<Result>(scan: Scan, steps: Steps<Result>): Promise<Result> {
    return scan.estimatorLock.runExclusive(() => run(steps));
  }

  async function fuseFrame(scan: Scan, frame: SensorFrame): Promise<void> {
    await runEstimator(scan, addFrame(scan.estimator, frame));
    if (scan !== activeScan || frame.timestampS - scan.meshTimestampS < MIN_MESH_INTERVAL_S) {
      return;
    }
    const surface = await runEstimator(scan, scan.estimator.previewSurface());
    if (surface && scan === activeScan) {
      scan.meshTimestampS = frame.timestampS;
      scan.grid = surface.grid;
      events.emit('mesh', surface);
    }
  }

  async function detectInFrame(scan: Scan, frame: SensorFrame): Promise<void> {
    if (frame.color && isDetectionEnabled && scan === activeScan) {
      const detections = await run(detectObjects(frame, scan.calibration));
      if (isDetectionEnabled && scan === activeScan) {
        events.emit('detection', detections);
      }
    }
  }

  async function handleFrame(frame: SensorFrame): Promise<void> {
    const scan = activeScan;
    if (
      !scan ||
      !hasFinitePose(frame) ||
      frame.timestampS - scan.frameTimestampS < MIN_FRAME_INTERVAL_S
    ) {
      return;
    }
    scan.frameTimestampS = frame.timestampS;
    // A failure costs one frame of one stage, and the scan goes on.
    await fuseFrame(scan, frame).catch((error) => console.error('Depth fusion failed.', error));
    await detectInFrame(scan, frame).catch((error) => console.error('Detection failed.', error));
  }

  async function learnCalibration(scan: Scan): Promise<void> {
    const measurement = await runEstimator(scan, scan.estimator.measureBiases());
    if (measurement) {
      await calibrationStore.save(updateCalibration(scan.calibration, measurement));
    }
  }

  async function endScan(): Promise<void> {
    const scan = activeScan;
    if (!scan) {
      return;
    }
    activeScan = null;
    scan.unsubscribe();
    calibrationUpdate = learnCalibration(scan).catch((error) =>
      console.error('Calibration failed.', error)
    );
    await frameSource.stop();
  }

  async function beginScan(): Promise<void> {
    await endScan();
    // The camera opens first, so that it does not wait for the previous scan's calibration.
    await frameSource.start();
    await calibrationUpdate;
    const calibration = (await calibrationStore.load()) ?? DEFAULT_CALIBRATION;
    activeScan = {
      calibration,
      estimator: new SurfaceEstimator(calibration),
      estimatorLock: new Mutex(),
      unsubscribe: frameSource.onFrame(handleFrame),
      frameTimestampS: -Infinity,
      meshTimestampS: -Infinity,
      grid: null,
    };
  }

  return {
    isSupported: async () => (await frameSource.getAvailability()) !== 'noDepthSensor',
    getAvailability: () => frameSource.getAvailability(),
    requestArCoreInstall: () => frameSource.requestArCoreInstall(),
    start() {
      isDetectionEnabled = true;
      return lifecycleLock.runExclusive(beginScan);
    },
    async stop() {
      await lifecycleLock.runExclusive(endScan);
      await calibrationUpdate;
    },
    onMesh(listener) {
      events.on('mesh', listener);
      return () => events.off('mesh', listener);
    },
    onTracking: (listener) => frameSource.onTracking(listener),
    onDetection(listener) {
      events.on('detection', listener);
      return () => events.off('detection', listener);
    },
    setDetectionEnabled(isEnabled) {
      isDetectionEnabled = isEnabled;
    },
    async raycast(x, y) {
      const ray = await frameSource.getRay(x, y);
      return ray && activeScan?.grid ? raycastGrid(activeScan.grid, ray) : null;
    },
    async estimateSurface(line?: GroundLine) {
      const scan = activeScan;
      return scan ? runEstimator(scan, scan.estimator.estimateSurface(line)) : null;
    },
  };
}

import { captureFrames, createDepthSensor } from '../simulation/depthSensor';
import type { Green } from '../simulation/green';
import { createRandom } from '../simulation/random';
import type { Scene } from '../simulation/scene';
import type { PhoneBias } from '../simulation/sensorModel';
import {
  createPortraitPose,
  createScanTrajectory,
  type TrajectoryKind,
} from '../simulation/trajectory';

import type { Vector3 } from '~/core/geometry/types';
import type { SensorFrame } from '~/core/sensor/types';
import { runSteps } from '~/core/steps';
import { SurfaceEstimator } from '~/core/terrain/SurfaceEstimator';
import { DEFAULT_CALIBRATION, type SensorCalibration } from '~/core/terrain/calibration';
import { createKeyframe, type GroundFrame, type Keyframe } from '~/core/terrain/frames/keyframe';
import type { SurfaceEstimate } from '~/core/terrain/types';

const WIDTH = 64;
const HEIGHT = 48;
const INTRINSICS = { fx: 48, fy: 48, cx: 32, cy: 24 };
const PITCH_RAD = 0.85;
const MAX_DEPTH_M = 5;
const FRAME_INTERVAL_S = 0.2;
const FRAMES_PER_PREVIEW = 5;

type HeightFunction = Green['getHeight'];

/** A phone that is known to have no bias, like the sensor of `renderFrame`. */
export const UNBIASED_CALIBRATION: SensorCalibration = {
  rangeBias: { mean: 0, variance: 1e-8 },
  rollBias: { mean: 0, variance: 1e-8 },
};

/** The depth at which a ray first falls below `getHeight`, or 0. Handles vertical faces. */
function castRay(getHeight: HeightFunction, origin: Vector3, ray: Vector3): number {
  const isBelow = (depthM: number): boolean =>
    origin.y + depthM * ray.y < getHeight(origin.x + depthM * ray.x, origin.z + depthM * ray.z);
  let stepM = 0.1;
  let depthM = stepM;
  while (depthM < MAX_DEPTH_M && !isBelow(depthM)) {
    depthM += stepM;
  }
  if (depthM >= MAX_DEPTH_M) {
    return 0;
  }
  while ((stepM /= 2) > 1e-4) {
    depthM -= isBelow(depthM - stepM) ? stepM : 0;
  }
  return depthM;
}

/** A small depth frame without any sensor error. */
export function renderFrame(
  getHeight: HeightFunction,
  camera: Vector3,
  headingRad: number,
  timestampS: number
): SensorFrame {
  const pose = createPortraitPose(camera, headingRad, PITCH_RAD);
  const depthsM = new Float32Array(WIDTH * HEIGHT).map((_, pixel) => {
    const rayX = ((pixel % WIDTH) - INTRINSICS.cx) / INTRINSICS.fx;
    const rayY = (Math.floor(pixel / WIDTH) - INTRINSICS.cy) / INTRINSICS.fy;
    return castRay(getHeight, camera, {
      x: pose[0] * rayX + pose[4] * rayY + pose[8],
      y: pose[1] * rayX + pose[5] * rayY + pose[9],
      z: pose[2] * rayX + pose[6] * rayY + pose[10],
    });
  });
  const confidences = new Uint8Array(depthsM.length).fill(2);
  const depth = { width: WIDTH, height: HEIGHT, depthsM, confidences, intrinsics: INTRINSICS };
  return { timestampS, cameraToWorld: pose, depth, color: null };
}

/** Error-free frames of a walk at 0.75 m/s along z = 0, 1.4 m above y = 0. */
export function renderWalk(
  getHeight: HeightFunction,
  fromX: number,
  toX: number,
  startS = 0
): SensorFrame[] {
  const stepM = Math.sign(toX - fromX) * 0.15;
  return Array.from({ length: Math.round((toX - fromX) / stepM) + 1 }, (_, index) => {
    const camera = { x: fromX + index * stepM, y: 1.4, z: 0 };
    return renderFrame(
      getHeight,
      camera,
      stepM > 0 ? 0 : Math.PI,
      startS + index * FRAME_INTERVAL_S
    );
  });
}

/** A scan under the full sensor model. */
export function simulateScan(
  scene: Scene,
  kind: TrajectoryKind,
  bias: PhoneBias,
  seed: number
): SensorFrame[] {
  const random = createRandom(seed);
  const trajectory = createScanTrajectory(scene, kind, random);
  return Array.from(captureFrames(createDepthSensor(scene, bias, random), trajectory));
}

/** The same frame with its reported position moved by `shift`. */
export function shiftPose(frame: SensorFrame, shift: Partial<Vector3>): SensorFrame {
  const cameraToWorld = [...frame.cameraToWorld];
  cameraToWorld[12] += shift.x ?? 0;
  cameraToWorld[13] += shift.y ?? 0;
  cameraToWorld[14] += shift.z ?? 0;
  return { ...frame, cameraToWorld };
}

/** The same frame with its pose turned so that level ground rises by `slope` along z. */
export function tiltPose(frame: SensorFrame, slope: number): SensorFrame {
  const cameraToWorld = [...frame.cameraToWorld];
  for (const axis of [0, 4, 8]) {
    cameraToWorld[axis + 1] += slope * frame.cameraToWorld[axis + 2];
    cameraToWorld[axis + 2] -= slope * frame.cameraToWorld[axis + 1];
  }
  return { ...frame, cameraToWorld };
}

/** Feeds `frames` to a new estimator, with a preview each second as the scanner does. */
export function fuseFrames(
  frames: readonly SensorFrame[],
  calibration = DEFAULT_CALIBRATION
): SurfaceEstimator {
  const estimator = new SurfaceEstimator(calibration);
  frames.forEach((frame, index) => {
    estimator.addFrame(frame);
    if (index % FRAMES_PER_PREVIEW === 0) {
      runSteps(estimator.previewSurface());
    }
  });
  return estimator;
}

/** The full estimate from `frames`. Throws when they show no ground. */
export function estimateFromFrames(
  frames: readonly SensorFrame[],
  calibration = UNBIASED_CALIBRATION
): SurfaceEstimate {
  const surface = runSteps(fuseFrames(frames, calibration).estimateSurface());
  if (!surface) {
    throw new Error(`None of ${frames.length} frames shows the ground.`);
  }
  return surface;
}

/** A keyframe of one frame without patches. */
export function createTestKeyframe(overrides: Partial<GroundFrame>): Keyframe {
  const frame: GroundFrame = {
    timeS: 0,
    intervalS: FRAME_INTERVAL_S,
    camera: { x: 0, z: 0 },
    heading: { x: 1, z: 0 },
    jumpVarianceM2: 0,
    epoch: 0,
    gravityVariance: 0,
    patches: new Map(),
  };
  return createKeyframe([{ ...frame, ...overrides }]);
}

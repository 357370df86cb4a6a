import { createDepthSensor } from './depthSensor';
import { createProceduralGreen, type Green } from './green';
import { createGroundDepthRenderer } from './groundDepth';
import { createRandom, type Random } from './random';
import type { Scene } from './scene';
import { DEPTH_INTRINSICS, DEPTH_WIDTH, type PhoneBias } from './sensorModel';
import { createPortraitPose, type Pose } from './trajectory';

import type { Vector3 } from '~/core/geometry/types';
import type { SensorFrame } from '~/core/sensor/types';
import { computeMean } from '~/core/statistics';

const LEVEL_GREEN: Green = { getHeight: () => 0 };
const NO_BIAS: PhoneBias = { rangeBias: 0, rollBias: 0 };
const NOISELESS_RANDOM: Random = { ...createRandom(1), drawNormal: () => 0 };
const CAMERA_HEIGHT_M = 1.4;
/** Faces +x, so that +z is to the right. The optical axis meets the ground at x = 1.4. */
const POSE = createPortraitPose({ x: 0, y: CAMERA_HEIGHT_M, z: 0 }, 0, Math.PI / 4);
const CENTER_PIXEL = 96 * DEPTH_WIDTH + 128;
const CENTER_RANGE_M = CAMERA_HEIGHT_M * Math.SQRT2;
const EMPTY_SCENE: Scene = {
  green: LEVEL_GREEN,
  ball: { x: -5, z: 0 },
  hole: { x: -8, z: 0 },
  hasFlagstick: false,
  person: null,
};

function unprojectPixel(pose: Pose, depthsM: Float32Array, pixelIndex: number): Vector3 {
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const imageX = ((pixelIndex % DEPTH_WIDTH) - cx) / fx;
  const imageY = (Math.floor(pixelIndex / DEPTH_WIDTH) - cy) / fy;
  const [x, y, z] = [0, 1, 2].map(
    (axis) =>
      pose[12 + axis] +
      depthsM[pixelIndex] * (pose[axis] * imageX + pose[4 + axis] * imageY + pose[8 + axis])
  );
  return { x, y, z };
}

function captureNoiselessFrame(scene: Partial<Scene>, bias = NO_BIAS): SensorFrame {
  return createDepthSensor({ ...EMPTY_SCENE, ...scene }, bias, NOISELESS_RANDOM).captureFrame(
    POSE,
    0
  );
}

function getCenterPoint({ depth }: SensorFrame): Vector3 {
  return unprojectPixel(POSE, depth.depthsM, CENTER_PIXEL);
}

test('without noise, every confident pixel lies within 0.5 mm of an undulating green', () => {
  const green = createProceduralGreen(1);
  const { depth } = captureNoiselessFrame({ green });
  const maxErrorM = depth.confidences.reduce((errorM, confidence, pixelIndex) => {
    const { x, y, z } = unprojectPixel(POSE, depth.depthsM, pixelIndex);
    return confidence === 2 ? Math.max(errorM, Math.abs(y - green.getHeight(x, z))) : errorM;
  }, 0);
  expect(maxErrorM).toBeLessThan(0.0005);
});

test('a negative range bias sinks the ground in proportion to the range', () => {
  const frame = captureNoiselessFrame({}, { rangeBias: -0.01, rollBias: 0 });
  expect(getCenterPoint(frame).y).toBeCloseTo(-0.01 * CENTER_RANGE_M, 4);
});

test("a positive roll bias raises the ground to the camera's right", () => {
  const { depth } = captureNoiselessFrame({}, { rangeBias: 0, rollBias: 0.005 });
  const { y, z } = unprojectPixel(POSE, depth.depthsM, 128);
  expect(y / z).toBeCloseTo(0.005, 4);
});

test('the vertical noise is 2.2 mm per metre of range', () => {
  const renderGround = createGroundDepthRenderer(LEVEL_GREEN, NO_BIAS, createRandom(1));
  const squaredErrors = Array.from({ length: 400 }, (_, index) => {
    return unprojectPixel(POSE, renderGround(POSE, 10 * index), CENTER_PIXEL).y ** 2;
  });
  expect(Math.sqrt(computeMean(squaredErrors)) / (0.0022 * CENTER_RANGE_M)).toBeCloseTo(1, 1);
});

test('88% of near pixels have high confidence', () => {
  const { depth } = createDepthSensor(EMPTY_SCENE, NO_BIAS, createRandom(1)).captureFrame(POSE, 0);
  const nearConfidences = depth.confidences.filter((_, index) => depth.depthsM[index] < 2.2);
  expect(computeMean(Array.from(nearConfidences, (value) => Number(value === 2)))).toBeCloseTo(
    0.88,
    1
  );
});

test('the ball stands above the ground', () => {
  const frame = captureNoiselessFrame({ ball: { x: 1.39, z: 0 } });
  expect(getCenterPoint(frame).y).toBeGreaterThan(0.02);
});

test('the cup lies below the ground', () => {
  const frame = captureNoiselessFrame({ hole: { x: 1.4, z: 0 } });
  expect(getCenterPoint(frame).y).toBeLessThan(-0.04);
});

test('a person hides the ground behind them', () => {
  const frame = captureNoiselessFrame({ person: { x: 1, z: 0 } });
  expect(getCenterPoint(frame).x).toBeLessThan(1);
});

test('the sky has no measurement', () => {
  const levelPose = createPortraitPose({ x: 0, y: CAMERA_HEIGHT_M, z: 0 }, 0, 0);
  const { depth } = createDepthSensor(EMPTY_SCENE, NO_BIAS, createRandom(1)).captureFrame(
    levelPose,
    0
  );
  expect([depth.depthsM[0], depth.confidences[0]]).toEqual([0, 0]);
});

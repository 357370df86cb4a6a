import { detectObjects } from './detectObjects';
import { RADIUS_M } from './objectRadii';
import type { Detection } from './types';
import { convertToYCbCr } from '../../../dev/simulation/color/convertToYCbCr';
import { BALLS, CUPS, renderSample } from '../../../dev/simulation/color/sampleStage';
import { createSphere } from '../../../dev/simulation/color/shapes';
import type { Model, Solid } from '../../../dev/simulation/color/stage';
import { createPortraitPose } from '../../../dev/simulation/trajectory';
import type { SensorFrame } from '../sensor/types';
import { runSteps } from '../steps';
import { DEFAULT_CALIBRATION } from '../terrain/calibration';

const CAMERA_HEIGHT_M = 1.4;
const DISTANCE_M = 2.5;
const DEPTH_INTRINSICS = { fx: 193, fy: 193, cx: 31.5, cy: 31.5 };
const DEPTH_SIZE = 64;
const COLOR_SIZE = 260;
const COLOR_INTRINSICS = { fx: 725, fy: 725, cx: 129.5, cy: 129.5 };
const HOLE = { cup: CUPS.soilEdged };

interface FrameOptions {
  readonly headingRad?: number;
  /** The height that the sensor measures at a pixel with this range and offset from the centre. */
  readonly getHeightM?: (rangeM: number, offsetPx: number) => number;
}

/** A noise-free frame of a phone in portrait that looks along +x at `model` on the origin. */
function createFrame(model: Model, options: FrameOptions = {}): SensorFrame {
  const { headingRad = 0, getHeightM = () => 0 } = options;
  const position = { x: -DISTANCE_M, y: CAMERA_HEIGHT_M, z: 0 };
  const pose = createPortraitPose(position, headingRad, Math.atan2(CAMERA_HEIGHT_M, DISTANCE_M));
  const depthsM = Float32Array.from({ length: DEPTH_SIZE ** 2 }, (_, index) => {
    const column = (index % DEPTH_SIZE) - DEPTH_INTRINSICS.cx;
    const row = Math.floor(index / DEPTH_SIZE) - DEPTH_INTRINSICS.cy;
    const [x, y] = [column / DEPTH_INTRINSICS.fx, row / DEPTH_INTRINSICS.fy];
    const descent = -(pose[1] * x + pose[5] * y + pose[9]);
    const rangeM = (CAMERA_HEIGHT_M / descent) * Math.hypot(x, y, 1);
    return (CAMERA_HEIGHT_M - getHeightM(rangeM, Math.hypot(column, row))) / descent;
  });
  const view = { pose, width: COLOR_SIZE, height: COLOR_SIZE, intrinsics: COLOR_INTRINSICS };
  const confidences = new Uint8Array(depthsM.length).fill(2);
  return {
    timestampS: 0,
    cameraToWorld: pose,
    depth: {
      width: DEPTH_SIZE,
      height: DEPTH_SIZE,
      depthsM,
      confidences,
      intrinsics: DEPTH_INTRINSICS,
    },
    color: { ...convertToYCbCr(renderSample(model, { view })), intrinsics: COLOR_INTRINSICS },
  };
}

function detect(frame: SensorFrame, rangeBias = 0): Detection[] {
  const calibration = { ...DEFAULT_CALIBRATION, rangeBias: { mean: rangeBias, variance: 0 } };
  return runSteps(detectObjects(frame, calibration));
}

function createWhiteSphere(radiusM: number, z = 0): Solid {
  return createSphere({ x: 0, y: radiusM, z }, radiusM, [0.85, 0.85, 0.85]);
}

function getErrorM({ position }: Detection): number {
  return Math.hypot(position.x, position.y, position.z);
}

test.each([
  ['ball', BALLS.white],
  ['hole', HOLE],
])('a %s under the crosshair is a confident target', (kind, model) => {
  const [detection] = detect(createFrame(model));
  expect(detection).toMatchObject({ kind, isNearCrosshair: true });
  expect(detection.confidence).toBeGreaterThan(0.6);
});

test.each([
  ["the ball's contact point", BALLS.white],
  ["the hole's centre", HOLE],
])('reports %s to within 1 cm', (_, model) => {
  expect(getErrorM(detect(createFrame(model))[0])).toBeLessThan(0.01);
});

test('the calibration removes the shift that a range bias causes', () => {
  const frame = createFrame(HOLE, { getHeightM: (rangeM) => -0.01 * rangeM });
  expect(getErrorM(detect(frame, -0.01)[0])).toBeLessThan(0.01);
});

test('a ball 6° from the crosshair is reported, but not as the target', () => {
  const detections = detect(createFrame(BALLS.white, { headingRad: 0.115 }));
  expect(detections).toMatchObject([{ kind: 'ball', isNearCrosshair: false }]);
});

test('of two balls near the crosshair only the nearer one is the target', () => {
  const solids = [createWhiteSphere(RADIUS_M.ball, 0.15), createWhiteSphere(RADIUS_M.ball)];
  const targets = detect(createFrame({ solids })).filter(({ isNearCrosshair }) => isNearCrosshair);
  expect(targets.map(getErrorM)).toEqual([expect.closeTo(0, 1)]);
});

test.each([0.011, 0.034])('a white sphere of radius %f m is not a ball', (radiusM) => {
  expect(detect(createFrame({ solids: [createWhiteSphere(radiusM)] }))).toEqual([]);
});

test('a white spot 10 cm above the ground is not a ball', () => {
  const frame = createFrame(BALLS.white, { getHeightM: (_, offsetPx) => (offsetPx < 6 ? 0.1 : 0) });
  expect(detect(frame)).toEqual([]);
});

test('a frame without a colour image gives nothing', () => {
  expect(detect({ ...createFrame(BALLS.white), color: null })).toEqual([]);
});

test('a frame without confident depth gives nothing', () => {
  const frame = createFrame(BALLS.white);
  frame.depth.confidences.fill(0);
  expect(detect(frame)).toEqual([]);
});

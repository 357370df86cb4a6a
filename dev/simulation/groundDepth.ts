import { createCorrelatedNoise } from './correlatedNoise';
import type { Green } from './green';
import type { Random } from './random';
import {
  DEPTH_HEIGHT,
  DEPTH_INTRINSICS,
  DEPTH_WIDTH,
  type PhoneBias,
  SENSOR_ERRORS,
} from './sensorModel';
import type { Pose } from './trajectory';

/**
 * Rays are cast at the nodes of a lattice with this spacing. Between nodes the inverse depth is
 * interpolated, which is exact on a plane.
 */
const STRIDE_PX = 4;
const COLUMN_COUNT = DEPTH_WIDTH / STRIDE_PX + 1;
const ROW_COUNT = DEPTH_HEIGHT / STRIDE_PX + 1;
/** Ground beyond this depth gives no measurement. */
const MAX_DEPTH_M = 8;
/**
 * A fixed-point iteration multiplies the height error by about 0.03. One suffices after an
 * extrapolation from two nodes, and the first two nodes of a row take this many.
 */
const INITIAL_ITERATION_COUNT = 3;
/** Each row of pixels reads this table at a random offset, which is faster than drawing values. */
const PIXEL_NOISE_TABLE_LENGTH = 8192;

function getCameraHeightM(green: Green, pose: Pose): number {
  return pose[13] - green.getHeight(pose[12], pose[14]);
}

/** Fills `inverseDepths` at the lattice nodes, including the correlated noise and the bias. */
function castLatticeRays(
  green: Green,
  pose: Pose,
  bias: PhoneBias,
  noise: Float64Array,
  inverseDepths: Float64Array
): void {
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const [cameraX, cameraY, cameraZ] = pose.slice(12);
  const headingLength = Math.hypot(pose[8], pose[10]);
  const rightX = -pose[10] / headingLength;
  const rightZ = pose[8] / headingLength;
  const cameraHeightM = getCameraHeightM(green, pose);

  for (let row = 0; row < ROW_COUNT; row++) {
    const imageY = (row * STRIDE_PX - cy) / fy;
    // In portrait the last column is the nearest, so the row is cast from there.
    let dropM = cameraHeightM;
    let dropIncrementM = 0;
    for (let column = COLUMN_COUNT - 1; column >= 0; column--) {
      const imageX = (column * STRIDE_PX - cx) / fx;
      const rayX = pose[0] * imageX + pose[4] * imageY + pose[8];
      const rayDown = -(pose[1] * imageX + pose[5] * imageY + pose[9]);
      const rayZ = pose[2] * imageX + pose[6] * imageY + pose[10];
      const nodeIndex = row * COLUMN_COUNT + column;
      if (rayDown * MAX_DEPTH_M < dropM) {
        inverseDepths[nodeIndex] = rayDown / dropM;
        continue;
      }
      const iterationCount = column < COLUMN_COUNT - 2 ? 1 : INITIAL_ITERATION_COUNT;
      const previousDropM = dropM;
      dropM += dropIncrementM;
      for (let iteration = 0; iteration < iterationCount; iteration++) {
        const trialDepthM = dropM / rayDown;
        dropM =
          cameraY - green.getHeight(cameraX + rayX * trialDepthM, cameraZ + rayZ * trialDepthM);
      }
      dropIncrementM = dropM - previousDropM;
      const depthM = dropM / rayDown;
      const rangeM = depthM * Math.sqrt(rayX * rayX + rayDown * rayDown + rayZ * rayZ);
      const heightErrorM =
        rangeM * (bias.rangeBias + SENSOR_ERRORS.correlatedNoise.sdPerRangeM * noise[nodeIndex]) +
        depthM * (rayX * rightX + rayZ * rightZ) * bias.rollBias;
      inverseDepths[nodeIndex] = rayDown / (dropM - heightErrorM);
    }
  }
}

/** `pixelNoiseM` holds height errors, which scale the depth by their share of `cameraHeightM`. */
function interpolateRow(
  inverseDepths: Float64Array,
  pixelRow: number,
  pixelNoiseM: Float32Array,
  cameraHeightM: number,
  depthsM: Float32Array
): void {
  const upperOffset = Math.floor(pixelRow / STRIDE_PX) * COLUMN_COUNT;
  const lowerOffset = upperOffset + COLUMN_COUNT;
  const lowerWeight = (pixelRow % STRIDE_PX) / STRIDE_PX;
  const upperWeight = 1 - lowerWeight;
  const rowOffset = pixelRow * DEPTH_WIDTH;
  let left = upperWeight * inverseDepths[upperOffset] + lowerWeight * inverseDepths[lowerOffset];
  for (let column = 1; column < COLUMN_COUNT; column++) {
    const right =
      upperWeight * inverseDepths[upperOffset + column] +
      lowerWeight * inverseDepths[lowerOffset + column];
    const increment = (right - left) / STRIDE_PX;
    for (let step = 0; step < STRIDE_PX; step++) {
      const inverseDepth = left + step * increment;
      const pixelColumn = (column - 1) * STRIDE_PX + step;
      if (inverseDepth > 1 / MAX_DEPTH_M) {
        const relativeError = pixelNoiseM[pixelColumn] / cameraHeightM;
        depthsM[rowOffset + pixelColumn] = (1 + relativeError) / inverseDepth;
      }
    }
    left = right;
  }
}

/** Returns a function that renders a new, noisy depth image of the bare green. */
export function createGroundDepthRenderer(
  green: Green,
  bias: PhoneBias,
  random: Random
): (pose: Pose, timeS: number) => Float32Array {
  const advanceNoise = createCorrelatedNoise(STRIDE_PX, random);
  const inverseDepths = new Float64Array(COLUMN_COUNT * ROW_COUNT);
  const pixelNoiseTableM = Float32Array.from({ length: PIXEL_NOISE_TABLE_LENGTH }, () =>
    random.drawNormal(SENSOR_ERRORS.pixelNoiseSdM)
  );
  return (pose, timeS) => {
    castLatticeRays(green, pose, bias, advanceNoise(timeS), inverseDepths);
    const cameraHeightM = getCameraHeightM(green, pose);
    const depthsM = new Float32Array(DEPTH_WIDTH * DEPTH_HEIGHT);
    for (let row = 0; row < DEPTH_HEIGHT; row++) {
      const offset = Math.floor(random.drawUniform(0, PIXEL_NOISE_TABLE_LENGTH - DEPTH_WIDTH));
      interpolateRow(inverseDepths, row, pixelNoiseTableM.subarray(offset), cameraHeightM, depthsM);
    }
    return depthsM;
  };
}

import { DEPTH_NOISE_ANGLE_RAD, DEPTH_NOISE_SD } from '../sensorModel';

import { getTranslation } from '~/core/geometry/matrix';
import type { Vector3 } from '~/core/geometry/types';
import type { SensorFrame } from '~/core/sensor/types';

/** About five samples per correlation length of the noise; more would add no information. */
const SAMPLES_PER_ROW = 64;
const MIN_RANGE_M = 0.3;
/** Beyond this, few pixels have high confidence and the range bias is no longer linear. */
const MAX_RANGE_M = 4;
/**
 * Weight by confidence. High is above 1 because dropouts lose no independent information, and
 * because correlated noise has less power at the scale of a green's contours than in a long average.
 */
const CONFIDENCE_WEIGHTS = [0, 0.375, 1.65];

/** A sparse grid of depth pixels as world-aligned offsets from the camera, NaN without a depth. */
export interface FrameSamples {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly camera: Vector3;
  readonly offsetsX: Float32Array;
  readonly offsetsY: Float32Array;
  readonly offsetsZ: Float32Array;
  readonly rangesM: Float32Array;
  /** Inverse variance of the sample's height in 1/m², shared among correlated samples. */
  readonly weights: Float32Array;
}

/** Successive values of `frameIndex` shift the grid, so that every pixel is sampled in turn. */
export function sampleFrame(frame: SensorFrame, frameIndex: number): FrameSamples {
  const { width, height, depthsM, confidences, intrinsics } = frame.depth;
  const { fx, fy, cx, cy } = intrinsics;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz] = frame.cameraToWorld;
  const stride = Math.max(1, Math.round(width / SAMPLES_PER_ROW));
  const firstU = frameIndex % stride;
  const firstV = (2 * frameIndex + Math.floor(frameIndex / stride)) % stride;
  const columnCount = Math.floor(width / stride);
  const rowCount = Math.floor(height / stride);
  const offsetsX = new Float32Array(columnCount * rowCount).fill(NaN);
  const offsetsY = offsetsX.slice();
  const offsetsZ = offsetsX.slice();
  const rangesM = new Float32Array(offsetsX.length);
  const weights = new Float32Array(offsetsX.length);
  const samplesPerCorrelationArea = (Math.PI * DEPTH_NOISE_ANGLE_RAD ** 2 * fx * fy) / stride ** 2;
  const weightAtOneMetre = 1 / (DEPTH_NOISE_SD ** 2 * samplesPerCorrelationArea);

  for (let row = 0; row < rowCount; row++) {
    const v = firstV + row * stride;
    const rayY = (v - cy) / fy;
    for (let column = 0; column < columnCount; column++) {
      const u = firstU + column * stride;
      const depthM = depthsM[v * width + u];
      const rayX = (u - cx) / fx;
      const rangeM = depthM * Math.sqrt(rayX * rayX + rayY * rayY + 1);
      if (rangeM > MIN_RANGE_M && rangeM < Infinity) {
        const sample = row * columnCount + column;
        offsetsX[sample] = depthM * (xx * rayX + yx * rayY + zx);
        offsetsY[sample] = depthM * (xy * rayX + yy * rayY + zy);
        offsetsZ[sample] = depthM * (xz * rayX + yz * rayY + zz);
        rangesM[sample] = rangeM;
        if (rangeM < MAX_RANGE_M) {
          const confidenceWeight = CONFIDENCE_WEIGHTS[confidences[v * width + u]] ?? 0;
          // The noise stops shrinking at close range.
          weights[sample] =
            (confidenceWeight * weightAtOneMetre) / (rangeM > 1 ? rangeM * rangeM : 1);
        }
      }
    }
  }
  const camera = getTranslation(frame.cameraToWorld);
  return { columnCount, rowCount, camera, offsetsX, offsetsY, offsetsZ, rangesM, weights };
}

import type { Random } from './random';
import { DEPTH_HEIGHT, DEPTH_INTRINSICS, DEPTH_WIDTH } from './sensorModel';

/** Confidence is lost in patches, not in single pixels. */
const PATCH_SIZE_PX = 8;
/** Measured: 88% of pixels have high confidence up to a range of 3 m, 69% at 3.25 m and 38% at 3.75 m. */
const MAX_HIGH_SHARE = 0.88;
const FALLOFF_START_M = 2.95;
const FALLOFF_PER_M = 0.625;
const LOW_CONFIDENCE_RANGE_M = 5;

/** The range up to which a patch has high confidence in this frame. */
function drawHighConfidenceRangeM(random: Random): number {
  const quantile = random.drawUniform(0, 1);
  return quantile < MAX_HIGH_SHARE
    ? FALLOFF_START_M + (MAX_HIGH_SHARE - quantile) / FALLOFF_PER_M
    : 0;
}

/** A confidence image for `depthsM`: 0 low, 1 medium, 2 high. */
export function drawConfidences(depthsM: Float32Array, random: Random): Uint8Array {
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const confidences = new Uint8Array(depthsM.length);
  for (let top = 0; top < DEPTH_HEIGHT; top += PATCH_SIZE_PX) {
    for (let left = 0; left < DEPTH_WIDTH; left += PATCH_SIZE_PX) {
      const imageX = (left + PATCH_SIZE_PX / 2 - cx) / fx;
      const imageY = (top + PATCH_SIZE_PX / 2 - cy) / fy;
      const rangePerDepth = Math.sqrt(1 + imageX * imageX + imageY * imageY);
      const highRangeM = drawHighConfidenceRangeM(random);
      for (let row = top; row < top + PATCH_SIZE_PX; row++) {
        const start = row * DEPTH_WIDTH + left;
        for (let index = start; index < start + PATCH_SIZE_PX; index++) {
          const rangeM = depthsM[index] * rangePerDepth;
          if (rangeM > 0 && rangeM < LOW_CONFIDENCE_RANGE_M) {
            confidences[index] = rangeM < highRangeM ? 2 : 1;
          }
        }
      }
    }
  }
  return confidences;
}

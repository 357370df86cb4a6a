import { createGaussMarkovProcesses } from './gaussMarkov';
import type { Random } from './random';
import { DEPTH_HEIGHT, DEPTH_WIDTH, SENSOR_ERRORS } from './sensorModel';

const { lengthPx, timeConstantS } = SENSOR_ERRORS.correlatedNoise;
/** Under a Gaussian kernel of this standard deviation, the correlation is 1/e at `lengthPx`. */
const KERNEL_SD_PX = lengthPx / 2;
/** The kernel is cut at this many standard deviations. */
const KERNEL_RADIUS = 3;
const TAP_COUNT = 2 * KERNEL_RADIUS;

interface Kernel {
  readonly firstKnot: number;
  /** `TAP_COUNT` weights whose squares sum to 1, so that the variance is the same everywhere. */
  readonly weights: readonly number[];
}

function createKernels(sizePx: number, stridePx: number): Kernel[] {
  return Array.from({ length: sizePx / stridePx + 1 }, (_, nodeIndex) => {
    const position = (nodeIndex * stridePx) / KERNEL_SD_PX;
    const weights = Array.from({ length: TAP_COUNT }, (_, tap) =>
      Math.exp(-0.5 * (tap - KERNEL_RADIUS + 1 - (position % 1)) ** 2)
    );
    const norm = Math.hypot(...weights);
    return { firstKnot: Math.floor(position), weights: weights.map((weight) => weight / norm) };
  });
}

function applyKernel(kernel: Kernel, values: Float64Array, offset: number, stride: number): number {
  let sum = 0;
  for (let tap = 0; tap < TAP_COUNT; tap++) {
    sum += kernel.weights[tap] * values[offset + (kernel.firstKnot + tap) * stride];
  }
  return sum;
}

/**
 * Noise of unit variance that is correlated across the image and in time. The returned function
 * gives it row by row at every `stridePx`-th pixel, the far edges included, in an array that it
 * reuses.
 */
export function createCorrelatedNoise(
  stridePx: number,
  random: Random
): (timeS: number) => Float64Array {
  const columnKernels = createKernels(DEPTH_WIDTH, stridePx);
  const rowKernels = createKernels(DEPTH_HEIGHT, stridePx);
  const columnCount = columnKernels.length;
  const knotColumnCount = Math.floor(DEPTH_WIDTH / KERNEL_SD_PX) + TAP_COUNT;
  const knotRowCount = Math.floor(DEPTH_HEIGHT / KERNEL_SD_PX) + TAP_COUNT;
  const advanceKnots = createGaussMarkovProcesses(
    knotColumnCount * knotRowCount,
    { sd: 1, timeConstantS },
    random
  );
  const filteredRows = new Float64Array(knotRowCount * columnCount);
  const noise = new Float64Array(rowKernels.length * columnCount);

  return (timeS) => {
    const knots = advanceKnots(timeS);
    for (let column = 0; column < columnCount; column++) {
      for (let row = 0; row < knotRowCount; row++) {
        const value = applyKernel(columnKernels[column], knots, row * knotColumnCount, 1);
        filteredRows[row * columnCount + column] = value;
      }
      for (let row = 0; row < rowKernels.length; row++) {
        const value = applyKernel(rowKernels[row], filteredRows, column, columnCount);
        noise[row * columnCount + column] = value;
      }
    }
    return noise;
  };
}

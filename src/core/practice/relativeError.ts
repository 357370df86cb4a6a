import { clamp } from '../statistics';

/** Limits the influence of a typing error or a wrong direction. */
const MAX_RELATIVE_ERROR = 1;

interface Estimate {
  readonly guess: number;
  /** Not 0. */
  readonly actual: number;
}

interface RelativeError {
  /** The weighted mean of `guess / actual - 1`. */
  readonly mean: number;
  /** The evidence that `mean` is not 0, in standard normal deviations. Never negative. */
  readonly zScore: number;
}

/**
 * A weighted one-sample t-test on at least three `estimates`. A guess has a proportional error and
 * an absolute one, which are equal at an actual value of `noiseScale`; smaller values weigh less.
 */
export function testRelativeError(
  estimates: readonly Estimate[],
  noiseScale: number
): RelativeError {
  const samples = estimates.map(({ guess, actual }) => ({
    error: clamp(guess / actual - 1, -MAX_RELATIVE_ERROR, MAX_RELATIVE_ERROR),
    weight: 1 / (1 + (noiseScale / actual) ** 2),
  }));
  const weightSum = samples.reduce((sum, { weight }) => sum + weight, 0);
  const mean = samples.reduce((sum, { error, weight }) => sum + weight * error, 0) / weightSum;
  const squareSum = samples.reduce(
    (sum, { error, weight }) => sum + weight * (error - mean) ** 2,
    0
  );
  const degreesOfFreedom = samples.length - 1;
  const tScore = mean === 0 ? 0 : mean / Math.sqrt(squareSum / degreesOfFreedom / weightSum);
  return { mean, zScore: toZScore(tScore, degreesOfFreedom) };
}

/** Approximates the normal deviate with the tail probability of Student's t. */
function toZScore(tScore: number, degreesOfFreedom: number): number {
  const scale = (degreesOfFreedom - 1) ** 2 / (degreesOfFreedom - 1.5);
  return Math.sqrt(scale * Math.log1p(tScore ** 2 / degreesOfFreedom));
}

import { RANGE_BIAS_SOURCE, ROLL_BIAS_SOURCE } from './errorModel';
import type { SurfaceFit } from './fitSurface';
import { computeNodeVariance, computeSourceVariance } from './jointSystem';
import type { BiasEstimate, SensorCalibration } from '../calibration';
import { getSpanIndex, SPAN_NODE_OFFSETS, SPAN_SIZE_M } from '../lattice';
import { GRAVITY_TILT_SD } from '../sensorModel';
import { getBasis, getBasisDerivative } from '../spline';
import type { GradientWeight } from '../types';

import type { GroundPoint } from '~/core/geometry/types';
import { computeMean } from '~/core/statistics';
import type { Steps } from '~/core/steps';

/** The mean squares of the scores when the sensor behaves as sensorModel.ts assumes. */
const NOMINAL_SQUARE_RESIDUAL_SCORE = 0.3;
const NOMINAL_SQUARE_TILT_SCORE = 0.6;
/** The nominal sensor counts as this many keyframes, which steadies the scales of a short scan. */
const NOMINAL_KEYFRAME_COUNT = 4;
/** A bias is known far better after a scan than before, so its variance needs more digits. */
const BIAS_VARIANCE_TOLERANCE = 0.01;

/** Observed over assumed variance. Never below 1: quiet residuals do not rule out slow errors. */
export interface NoiseScales {
  readonly depth: number;
  readonly pose: number;
}

function estimateScale(squareScores: readonly number[], nominalSquareScore: number): number {
  const observedShare = squareScores.length / (squareScores.length + NOMINAL_KEYFRAME_COUNT);
  return Math.max(1, 1 + observedShare * (computeMean(squareScores) / nominalSquareScore - 1));
}

export function estimateNoiseScales({ keyframeFits }: SurfaceFit): NoiseScales {
  const fits = Array.from(keyframeFits.values());
  return {
    depth: estimateScale(
      fits.map((fit) => fit.meanSquareResidualScore),
      NOMINAL_SQUARE_RESIDUAL_SCORE
    ),
    pose: estimateScale(
      fits.map((fit) => fit.tiltScore ** 2),
      NOMINAL_SQUARE_TILT_SCORE
    ),
  };
}

/** The same weighted sum of gradients, as weights on the fit's unknowns. */
function toNodeWeights(
  { system: { surface } }: SurfaceFit,
  origin: GroundPoint,
  weights: readonly GradientWeight[]
): Float64Array {
  const nodeWeights = new Float64Array(surface.nodes.length);
  for (const point of weights) {
    const span = getSpanIndex(origin, point);
    const unknowns = SPAN_NODE_OFFSETS.map((offset) => surface.unknownByNode[span + offset]);
    if (span < 0 || unknowns.includes(-1)) {
      continue;
    }
    const u = ((point.x - origin.x) / SPAN_SIZE_M) % 1;
    const v = ((point.z - origin.z) / SPAN_SIZE_M) % 1;
    const [basisX, derivativeX] = [getBasis(u), getBasisDerivative(u)];
    const [basisZ, derivativeZ] = [getBasis(v), getBasisDerivative(v)];
    unknowns.forEach((unknown, index) => {
      const slopeX = (derivativeX[index & 3] * basisZ[index >> 2]) / SPAN_SIZE_M;
      const slopeZ = (basisX[index & 3] * derivativeZ[index >> 2]) / SPAN_SIZE_M;
      nodeWeights[unknown] += point.weightX * slopeX + point.weightZ * slopeZ;
    });
  }
  return nodeWeights;
}

/** `fit` must have every keyframe free. Points outside the surface add only the gravity error. */
export function* computeGradientVariance(
  fit: SurfaceFit,
  origin: GroundPoint,
  weights: readonly GradientWeight[]
): Steps<number> {
  const variance = yield* computeNodeVariance(fit.system, toNodeWeights(fit, origin, weights));
  const scales = estimateNoiseScales(fit);
  const totalWeightX = weights.reduce((sum, point) => sum + point.weightX, 0);
  const totalWeightZ = weights.reduce((sum, point) => sum + point.weightZ, 0);
  const fromGravity = GRAVITY_TILT_SD ** 2 * (totalWeightX ** 2 + totalWeightZ ** 2);
  return (
    scales.depth * variance.fromDepthNoise + scales.pose * variance.fromPoseErrors + fromGravity
  );
}

function* estimateBias(fit: SurfaceFit, source: number, prior: BiasEstimate): Steps<BiasEstimate> {
  const weights = new Float64Array(fit.sources.length);
  weights[source] = 1;
  const sourceVariance = yield* computeSourceVariance(fit.system, weights, BIAS_VARIANCE_TOLERANCE);
  return {
    mean: prior.mean + Math.sqrt(prior.variance) * fit.sources[source],
    variance: prior.variance * sourceVariance,
  };
}

/** The posterior of this scan's biases, given the `prior` that `fit` used. */
export function* estimateBiases(
  fit: SurfaceFit,
  prior: SensorCalibration
): Steps<SensorCalibration> {
  return {
    rangeBias: yield* estimateBias(fit, RANGE_BIAS_SOURCE, prior.rangeBias),
    rollBias: yield* estimateBias(fit, ROLL_BIAS_SOURCE, prior.rollBias),
  };
}

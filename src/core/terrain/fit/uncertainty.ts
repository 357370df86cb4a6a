import { RANGE_BIAS_SOURCE, ROLL_BIAS_SOURCE } from './errorModel';
import type { SurfaceFit } from './fitSurface';
import { computeNodeVariance, computeSourceVariance } from './jointSystem';
import type { BiasEstimate, SensorCalibration } from '../calibration';
import { getSpanIndex, SPAN_NODE_OFFSETS, SPAN_SIZE_M } from '../lattice';
import { getBasis, getBasisDerivative } from '../spline';
import type { GradientWeight } from '../types';

import type { GroundPoint } from '~/core/geometry/types';
import type { Steps } from '~/core/steps';

/** The calibration takes a difference of two inverse variances, which needs more digits. */
const BIAS_VARIANCE_TOLERANCE = 0.002;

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
  const { depth, pose } = fit.noiseScales;
  const totalWeightX = weights.reduce((sum, point) => sum + point.weightX, 0);
  const totalWeightZ = weights.reduce((sum, point) => sum + point.weightZ, 0);
  const fromGravity = fit.newestKeyframe.gravityVariance * (totalWeightX ** 2 + totalWeightZ ** 2);
  return (
    (depth / fit.appliedDepthScale) * variance.fromDepthNoise +
    pose * variance.fromPoseErrors +
    fromGravity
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

import { getCorrectedHeightM } from './errorModel';
import { evaluatePatchHeightM } from './observations';
import type { Keyframe } from '../frames/keyframe';

import { computeMean } from '~/core/statistics';

/** Residuals beyond this many standard deviations lose weight with their square. */
const OUTLIER_RESIDUAL_SCORE = 2.5;
/** A tilt beyond this many standard deviations widens its own prior, so that the majority wins. */
const OUTLIER_TILT_SCORE = 2.2;
/** Frames from before a horizontal pose jump only fill ground that no later frame saw. */
const EARLIER_EPOCH_WEIGHT = 0.01;

/** How one keyframe relates to a fitted surface. A score is an error over its assumed SD. */
export interface KeyframeFit {
  /** The error terms, as errorModel.ts defines them. */
  readonly terms: readonly number[];
  readonly tiltScore: number;
  /** Per patch. */
  readonly residualScores: readonly number[];
  readonly meanSquareResidualScore: number;
}

export function assessKeyframe(
  keyframe: Keyframe,
  terms: readonly number[],
  tiltScore: number,
  nodeHeights: Float64Array
): KeyframeFit {
  const residualScores = keyframe.patches.map((patch) => {
    const residualM = getCorrectedHeightM(patch, terms) - evaluatePatchHeightM(patch, nodeHeights);
    return residualM * Math.sqrt(patch.weight);
  });
  const meanSquareResidualScore = computeMean(residualScores.map((score) => score * score));
  return { terms, tiltScore, residualScores, meanSquareResidualScore };
}

/** The patches' weights for the next fit. `fit` is undefined for a new keyframe. */
export function getPatchWeights(
  keyframe: Keyframe,
  fit: KeyframeFit | undefined,
  currentEpoch: number
): number[] {
  const scale = keyframe.epoch === currentEpoch ? 1 : EARLIER_EPOCH_WEIGHT;
  return keyframe.patches.map(({ weight }, index) => {
    const excess = (fit ? fit.residualScores[index] : 0) / OUTLIER_RESIDUAL_SCORE;
    return (scale * weight) / (excess * excess > 1 ? excess * excess : 1);
  });
}

/** The factor on the keyframe's tilt prior for the next fit. */
export function getTiltScale(fit: KeyframeFit | undefined): number {
  return Math.max(1, (fit?.tiltScore ?? 0) / OUTLIER_TILT_SCORE);
}

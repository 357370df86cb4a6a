import { getCorrectedHeightM } from './errorModel';
import { evaluatePatchHeightM } from './observations';
import type { Keyframe } from '../frames/keyframe';

/** Residual scores beyond this, six times the usual score, lose weight with their square. */
const OUTLIER_RESIDUAL_SCORE = 2;

/** A score is a residual over the standard deviation that its weight implies. */
export interface PatchResiduals {
  readonly residualScores: readonly number[];
  /** With each score capped at the outlier limit. */
  readonly meanSquareResidualScore: number;
}

export function measureResiduals(
  { patches }: Keyframe,
  terms: readonly number[],
  nodeHeights: Float64Array
): PatchResiduals {
  const maxSquare = OUTLIER_RESIDUAL_SCORE * OUTLIER_RESIDUAL_SCORE;
  let squareSum = 0;
  const residualScores = patches.map((patch) => {
    const residualM = getCorrectedHeightM(patch, terms) - evaluatePatchHeightM(patch, nodeHeights);
    const score = residualM * Math.sqrt(patch.weight);
    squareSum += score * score < maxSquare ? score * score : maxSquare;
    return score;
  });
  return { residualScores, meanSquareResidualScore: squareSum / patches.length };
}

/** The patches' weights for the next fit, times `scale`. `residuals` is undefined for a new keyframe. */
export function getPatchWeights(
  keyframe: Keyframe,
  residuals: PatchResiduals | undefined,
  scale: number
): number[] {
  return keyframe.patches.map(({ weight }, index) => {
    const excess = (residuals ? residuals.residualScores[index] : 0) / OUTLIER_RESIDUAL_SCORE;
    return (scale * weight) / (excess * excess > 1 ? excess * excess : 1);
  });
}

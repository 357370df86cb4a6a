import type { KeyframeFit } from './keyframeFit';

import { computeMean } from '~/core/statistics';

/** The mean squares of the scores in simulated scans of a sensor that follows sensorModel.ts. */
const NOMINAL_SQUARE_RESIDUAL_SCORE = 0.125;
const NOMINAL_SQUARE_TILT_SCORE = 0.6;
const NOMINAL_SQUARE_MEAN_TILT_SCORE = 0.2;
/** The nominal sensor counts as this many keyframes, which steadies the scales of a short scan. */
const NOMINAL_KEYFRAME_COUNT = 4;

/** Observed over assumed variance. Never below 1: quiet residuals do not rule out slow errors. */
export interface NoiseScales {
  readonly depth: number;
  readonly pose: number;
}

function estimateScale(squareScores: readonly number[], nominalSquareScore: number): number {
  const observedShare = squareScores.length / (squareScores.length + NOMINAL_KEYFRAME_COUNT);
  return Math.max(1, 1 + observedShare * (computeMean(squareScores) / nominalSquareScore - 1));
}

/** `fits` is not empty. */
export function estimateNoiseScales(fits: readonly KeyframeFit[]): NoiseScales {
  const residuals = fits.map((fit) => fit.meanSquareResidualScore);
  const tilts = fits.map((fit) => fit.tiltScore ** 2);
  const meanTilts = fits.map((fit) => fit.meanTiltScore ** 2);
  return {
    depth: estimateScale(residuals, NOMINAL_SQUARE_RESIDUAL_SCORE),
    pose: Math.max(
      estimateScale(tilts, NOMINAL_SQUARE_TILT_SCORE),
      estimateScale(meanTilts, NOMINAL_SQUARE_MEAN_TILT_SCORE)
    ),
  };
}

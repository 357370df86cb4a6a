import { addScaled } from './conjugateGradient';
import {
  getKeyframeTerms,
  getRandomTiltScore,
  mapSourcesToTerms,
  type ErrorModel,
} from './errorModel';
import { measureResiduals, type PatchResiduals } from './residuals';
import { computeMeanPoint } from '../computeMeanPoint';
import { forEachInSteps } from '../forEachInSteps';
import type { Keyframe } from '../frames/keyframe';

import { getGroundDistanceM } from '~/core/geometry/ground';
import type { GroundPoint } from '~/core/geometry/types';
import { computeMedian } from '~/core/statistics';
import type { Steps } from '~/core/steps';

/** A tilt is persistent when it survives an average over this many keyframes each way: 4 s in all. */
const PERSISTENCE_RADIUS = 3;
/** The median change of the tilt score between keyframes, for the assumed sensor. */
const NOMINAL_TILT_SCORE_CHANGE = 0.7;
/** Beyond these scores a keyframe's tilt prior widens, so that the majority of the frames wins. */
const OUTLIER_TILT_SCORE = 2.2;
const OUTLIER_PERSISTENT_SCORE = 1;
/** Beyond these scores a keyframe is in doubt. A sensor three times noisier stays under them. */
const MAX_PERSISTENT_SCORE = 1.3;
const MAX_SQUARE_RESIDUAL_SCORE = 2;
/** Tracking that jumped as it started has tilts of up to 3%. */
const UNSETTLED_TILT_SCALE = 4;
const KEYFRAMES_PER_STEP = 30;

/** How one keyframe relates to a fitted surface. */
export interface KeyframeFit extends PatchResiduals {
  /** The error terms, as errorModel.ts defines them. */
  readonly terms: readonly number[];
  /** The tilt that neither settling nor roll explains, over its assumed standard deviation. */
  readonly tiltScore: number;
  /** The same for the mean tilt of the surrounding keyframes. */
  readonly meanTiltScore: number;
  /** `meanTiltScore`, less what the scatter of the tilts explains. Large after a step in tilt. */
  readonly persistentScore: number;
}

/** The factor on the keyframe's tilt prior for the next fit. `fit` is undefined for a new one. */
export function getTiltScale(keyframe: Keyframe, fit: KeyframeFit | undefined): number {
  return Math.max(
    keyframe.isUnsettled ? UNSETTLED_TILT_SCALE : 1,
    fit ? fit.tiltScore / OUTLIER_TILT_SCORE : 0,
    fit ? (fit.persistentScore / OUTLIER_PERSISTENT_SCORE) ** 2 : 0
  );
}

export function isDoubtful(fit: KeyframeFit): boolean {
  return (
    fit.meanSquareResidualScore > MAX_SQUARE_RESIDUAL_SCORE ||
    fit.persistentScore > MAX_PERSISTENT_SCORE
  );
}

/** How much more than assumed the tilts scatter from one keyframe to the next. At least 1. */
function measureScatterRatio(tiltScores: readonly GroundPoint[]): number {
  const changes = tiltScores
    .slice(1)
    .map((tilt, index) => getGroundDistanceM(tiltScores[index], tilt));
  return Math.max(1, computeMedian(changes) / NOMINAL_TILT_SCORE_CHANGE || 1);
}

/** Adds the fit of each of `keyframes`, which `errorModel` describes, to `keyframeFits`. */
export function* assessKeyframes(
  keyframes: readonly Keyframe[],
  solution: { errorModel: ErrorModel; sources: Float64Array; nodeHeights: Float64Array },
  keyframeFits: Map<Keyframe, KeyframeFit>
): Steps<void> {
  const { errorModel, sources, nodeHeights } = solution;
  const allTerms = mapSourcesToTerms(errorModel, sources);
  addScaled(allTerms, 1, errorModel.meanTerms);
  const tiltScores = keyframes.map((keyframe, index) =>
    keyframe.isUnsettled ? { x: 0, z: 0 } : getRandomTiltScore(errorModel, sources, index)
  );
  const scatterRatio = measureScatterRatio(tiltScores);
  yield* forEachInSteps(keyframes, KEYFRAMES_PER_STEP, (keyframe, index) => {
    const terms = getKeyframeTerms(allTerms, index);
    const meanTilt = computeMeanPoint(
      tiltScores.slice(Math.max(0, index - PERSISTENCE_RADIUS), index + PERSISTENCE_RADIUS + 1)
    );
    const meanTiltScore = Math.hypot(meanTilt.x, meanTilt.z);
    keyframeFits.set(keyframe, {
      ...measureResiduals(keyframe, terms, nodeHeights),
      terms,
      tiltScore: Math.hypot(tiltScores[index].x, tiltScores[index].z),
      meanTiltScore,
      persistentScore: meanTiltScore / scatterRatio,
    });
  });
}

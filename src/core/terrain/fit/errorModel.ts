import type { SensorCalibration } from '../calibration';
import type { Keyframe } from '../frames/keyframe';
import type { Patch } from '../frames/patch';
import {
  DRIFT_SD_MPS,
  getEffectiveCount,
  HEIGHT_SD_M,
  HEIGHT_TIME_S,
  LEVEL_WALK_VARIANCE_M2_PER_S,
  SETTLING_TILT_SD,
  TILT_SD,
  TILT_TIME_S,
} from '../sensorModel';

import type { GroundPoint } from '~/core/geometry/types';

/**
 * A keyframe's height error is a sum of four terms: an offset, a tilt along x, a tilt along z, and
 * a multiple of the range. The terms of all keyframes are a linear function of independent standard
 * normal sources: first those of the whole scan, then four per keyframe.
 */
export const TERM_COUNT = 4;
export const RANGE_BIAS_SOURCE = 0;
export const ROLL_BIAS_SOURCE = 1;
const SETTLING_X_SOURCE = 2;
const SETTLING_Z_SOURCE = 3;
const DRIFT_SOURCE = 4;
const SCAN_SOURCE_COUNT = 5;
/** Height, tilt along x, tilt along z, and the step of the level's random walk. */
const KEYFRAME_SOURCE_COUNT = 4;

/** The size of each source's effect on one keyframe. */
interface KeyframeGains {
  readonly heightM: number;
  readonly tilt: number;
  /** `tilt` over its value for the assumed sensor. */
  readonly tiltScale: number;
  readonly levelStepM: number;
  readonly driftM: number;
  readonly settlingTilt: number;
  readonly rightX: number;
  readonly rightZ: number;
}

export interface ErrorModel {
  readonly sourceCount: number;
  readonly gains: readonly KeyframeGains[];
  readonly rangeBiasSd: number;
  readonly rollBiasSd: number;
  /** The terms when every source is zero. */
  readonly meanTerms: Float64Array;
}

/** The keyframe before the modelled ones, whose level they continue from. */
export interface LevelReference {
  readonly keyframe: Keyframe;
  readonly levelM: number;
}

function getTiltSd({ frameCount, intervalS }: Keyframe): number {
  return TILT_SD / Math.sqrt(getEffectiveCount(frameCount, intervalS, TILT_TIME_S));
}

/** `tiltScales` widens the tilt prior of each keyframe. */
export function createErrorModel(
  keyframes: readonly Keyframe[],
  tiltScales: readonly number[],
  { rangeBias, rollBias }: SensorCalibration,
  reference: LevelReference
): ErrorModel {
  const gains = keyframes.map((keyframe, index): KeyframeGains => {
    const { frameCount, intervalS, timeS, jumpVarianceM2, heading } = keyframe;
    const previous = index > 0 ? keyframes[index - 1] : reference.keyframe;
    const walkVarianceM2 = LEVEL_WALK_VARIANCE_M2_PER_S * (timeS - previous.timeS);
    return {
      heightM: HEIGHT_SD_M / Math.sqrt(getEffectiveCount(frameCount, intervalS, HEIGHT_TIME_S)),
      tilt: tiltScales[index] * getTiltSd(keyframe),
      tiltScale: tiltScales[index],
      levelStepM: Math.sqrt(walkVarianceM2 + (jumpVarianceM2 - previous.jumpVarianceM2)),
      driftM: DRIFT_SD_MPS * (timeS - reference.keyframe.timeS),
      settlingTilt: SETTLING_TILT_SD * keyframe.settlingShare,
      rightX: -heading.z,
      rightZ: heading.x,
    };
  });
  const meanTerms = gains.flatMap(({ rightX, rightZ }) => [
    reference.levelM,
    rollBias.mean * rightX,
    rollBias.mean * rightZ,
    rangeBias.mean,
  ]);
  return {
    sourceCount: SCAN_SOURCE_COUNT + KEYFRAME_SOURCE_COUNT * keyframes.length,
    gains,
    rangeBiasSd: Math.sqrt(rangeBias.variance),
    rollBiasSd: Math.sqrt(rollBias.variance),
    meanTerms: Float64Array.from(meanTerms),
  };
}

/** The deviation of every keyframe's terms from `meanTerms`. */
export function mapSourcesToTerms(model: ErrorModel, sources: Float64Array): Float64Array {
  const terms = new Float64Array(model.meanTerms.length);
  const roll = model.rollBiasSd * sources[ROLL_BIAS_SOURCE];
  let levelM = 0;
  model.gains.forEach((gain, index) => {
    const term = TERM_COUNT * index;
    const source = SCAN_SOURCE_COUNT + KEYFRAME_SOURCE_COUNT * index;
    levelM += gain.levelStepM * sources[source + 3];
    terms[term] = gain.heightM * sources[source] + levelM + gain.driftM * sources[DRIFT_SOURCE];
    terms[term + 1] =
      gain.tilt * sources[source + 1] +
      gain.settlingTilt * sources[SETTLING_X_SOURCE] +
      gain.rightX * roll;
    terms[term + 2] =
      gain.tilt * sources[source + 2] +
      gain.settlingTilt * sources[SETTLING_Z_SOURCE] +
      gain.rightZ * roll;
    terms[term + 3] = model.rangeBiasSd * sources[RANGE_BIAS_SOURCE];
  });
  return terms;
}

/** The transpose of `mapSourcesToTerms`. */
export function mapTermsToSources(model: ErrorModel, terms: Float64Array): Float64Array {
  const sources = new Float64Array(model.sourceCount);
  let laterOffsetSum = 0;
  for (let index = model.gains.length - 1; index >= 0; index--) {
    const gain = model.gains[index];
    const source = SCAN_SOURCE_COUNT + KEYFRAME_SOURCE_COUNT * index;
    const offset = terms[TERM_COUNT * index];
    const tiltX = terms[TERM_COUNT * index + 1];
    const tiltZ = terms[TERM_COUNT * index + 2];
    laterOffsetSum += offset;
    sources[source] = gain.heightM * offset;
    sources[source + 1] = gain.tilt * tiltX;
    sources[source + 2] = gain.tilt * tiltZ;
    sources[source + 3] = gain.levelStepM * laterOffsetSum;
    sources[RANGE_BIAS_SOURCE] += model.rangeBiasSd * terms[TERM_COUNT * index + 3];
    sources[ROLL_BIAS_SOURCE] += model.rollBiasSd * (gain.rightX * tiltX + gain.rightZ * tiltZ);
    sources[SETTLING_X_SOURCE] += gain.settlingTilt * tiltX;
    sources[SETTLING_Z_SOURCE] += gain.settlingTilt * tiltZ;
    sources[DRIFT_SOURCE] += gain.driftM * offset;
  }
  return sources;
}

/** The tilt of keyframe `index` that neither settling nor roll explains, over its assumed SD. */
export function getRandomTiltScore(
  model: ErrorModel,
  sources: Float64Array,
  index: number
): GroundPoint {
  const source = SCAN_SOURCE_COUNT + KEYFRAME_SOURCE_COUNT * index;
  const { tiltScale } = model.gains[index];
  return { x: tiltScale * sources[source + 1], z: tiltScale * sources[source + 2] };
}

export function getKeyframeTerms(terms: Float64Array, index: number): number[] {
  return Array.from(terms.subarray(TERM_COUNT * index, TERM_COUNT * (index + 1)));
}

/** The height of `patch` without the error that its keyframe's `terms` describe. */
export function getCorrectedHeightM(patch: Readonly<Patch>, terms: readonly number[]): number {
  const tiltErrorM = terms[1] * patch.offsetXM + terms[2] * patch.offsetZM;
  return patch.heightM - terms[0] - tiltErrorM - terms[3] * patch.rangeM;
}

/** The error magnitudes that the fit assumes. docs/surface.md gives their origin. */

/** Vertical depth noise per metre of range. */
export const DEPTH_NOISE_SD = 0.0022;
/** The noise correlates as exp(-(angle / this)²): 22 pixels at a focal length of 193. */
export const DEPTH_NOISE_ANGLE_RAD = 22 / 193;
export const DEPTH_NOISE_TIME_S = 0.5;

export const TILT_SD = 0.003;
export const TILT_TIME_S = 0.6;
export const HEIGHT_SD_M = 0.0025;
export const HEIGHT_TIME_S = 1;

export const SETTLING_TILT_SD = 0.012;
export const SETTLING_TIME_S = 1.5;
/** By then 5% of the initial tilt remains. */
export const SETTLED_TIME_S = 3 * SETTLING_TIME_S;

export const DRIFT_SD_MPS = 0.0005;
/** A random walk on top of the linear drift, since no drift stays linear for minutes. */
export const LEVEL_WALK_VARIANCE_M2_PER_S = 0.0004 ** 2;

/** 0.03° per axis. It tilts every frame alike, so no fit can observe it. */
export const GRAVITY_TILT_SD = (0.03 * Math.PI) / 180;

/** How far one scan's camera-fixed biases differ from the phone's. */
export const SCAN_RANGE_BIAS_SD = 0.001;
export const SCAN_ROLL_BIAS_SD = 0.0005;

/**
 * The number of independent samples that `frameCount` frames, `intervalS` apart, add to a long
 * average of noise whose correlation decays with `correlationTimeS`.
 */
export function getEffectiveCount(
  frameCount: number,
  intervalS: number,
  correlationTimeS: number
): number {
  return frameCount * Math.tanh(intervalS / (2 * correlationTimeS));
}

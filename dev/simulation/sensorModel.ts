import type { Random } from './random';

import type { CameraIntrinsics } from '~/core/sensor/types';

export const FRAME_RATE_HZ = 5;
export const DEPTH_WIDTH = 256;
export const DEPTH_HEIGHT = 192;
export const DEPTH_INTRINSICS: CameraIntrinsics = { fx: 193, fy: 193, cx: 128, cy: 96 };

/**
 * Standard deviations and time constants of the sensor's errors. Tilts are rise over run.
 * docs/benchmarks.md says which values were measured on Apple LiDAR and which are assumed.
 */
export const SENSOR_ERRORS = {
  correlatedNoise: { sdPerRangeM: 0.0022, lengthPx: 22, timeConstantS: 0.5 },
  pixelNoiseSdM: 0.0005,
  frameTilt: { sd: 0.003, timeConstantS: 0.6 },
  frameHeight: { sd: 0.0025, timeConstantS: 1 },
  settlingTilt: { sd: 0.012, timeConstantS: 1.5 },
  verticalDriftSdMps: 0.0005,
  gravityTiltSd: (0.03 * Math.PI) / 180,
  phoneRangeBias: { min: -0.01, max: 0, scanSd: 0.001 },
  phoneRollBias: { sd: 0.0025, scanSd: 0.0005 },
} as const;

/** The errors that are fixed to one phone's camera. */
export interface PhoneBias {
  /** Height error per metre of range. */
  readonly rangeBias: number;
  /** Height error per metre to the camera's right. */
  readonly rollBias: number;
}

export function drawPhoneBias(random: Random): PhoneBias {
  const { phoneRangeBias, phoneRollBias } = SENSOR_ERRORS;
  return {
    rangeBias: random.drawUniform(phoneRangeBias.min, phoneRangeBias.max),
    rollBias: random.drawNormal(phoneRollBias.sd),
  };
}

/** The bias of `phone` during one scan. */
export function drawScanBias(phone: PhoneBias, random: Random): PhoneBias {
  return {
    rangeBias: phone.rangeBias + random.drawNormal(SENSOR_ERRORS.phoneRangeBias.scanSd),
    rollBias: phone.rollBias + random.drawNormal(SENSOR_ERRORS.phoneRollBias.scanSd),
  };
}

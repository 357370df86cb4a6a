import { SCAN_RANGE_BIAS_SD, SCAN_ROLL_BIAS_SD } from './sensorModel';

export interface BiasEstimate {
  readonly mean: number;
  readonly variance: number;
}

/** The errors of one phone's sensor that are fixed to its camera. */
export interface SensorCalibration {
  /** Height error per metre of range. */
  readonly rangeBias: BiasEstimate;
  /** Height error per metre to the camera's right. */
  readonly rollBias: BiasEstimate;
}

/** What one scan alone says about the biases during that scan. */
export interface BiasMeasurement {
  readonly prior: SensorCalibration;
  readonly posterior: SensorCalibration;
  /** How much noisier than assumed the scan was, as a ratio of variances. */
  readonly noiseScale: number;
}

/** The spread among phones: a range bias of 0 to -10 mm/m, and a roll of 0.25%. */
export const DEFAULT_CALIBRATION: SensorCalibration = {
  rangeBias: { mean: -0.005, variance: 0.003 ** 2 },
  rollBias: { mean: 0, variance: 0.0025 ** 2 },
};

const SCAN_SDS = { rangeBias: SCAN_RANGE_BIAS_SD, rollBias: SCAN_ROLL_BIAS_SD };
/** The share of the spread among phones by which a phone's bias may wander per scan. */
const WANDER_SHARE = 0.04;
/** A measurement further than this many standard deviations from the estimate is not applied. */
const OUTLIER_SCORE = 3;
/** An outlier adds this share of its square to the variance, so that a repeat of it is applied. */
const OUTLIER_VARIANCE_SHARE = 0.25;

/** The prior on the biases of one scan, which vary around those of the phone. */
export function getScanBiasPrior({ rangeBias, rollBias }: SensorCalibration): SensorCalibration {
  return {
    rangeBias: { ...rangeBias, variance: rangeBias.variance + SCAN_SDS.rangeBias ** 2 },
    rollBias: { ...rollBias, variance: rollBias.variance + SCAN_SDS.rollBias ** 2 },
  };
}

/** One step of a Kalman filter with an outlier gate. */
function updateBias(
  calibration: SensorCalibration,
  measurement: BiasMeasurement,
  key: keyof SensorCalibration
): BiasEstimate {
  const prior = measurement.prior[key];
  const posterior = measurement.posterior[key];
  // Dividing the posterior by the prior leaves what the scan's own frames say.
  const information = 1 / posterior.variance - 1 / prior.variance;
  if (!(information > 0)) {
    return calibration[key];
  }
  const measured =
    (posterior.mean / posterior.variance - prior.mean / prior.variance) / information;
  const measuredVariance = measurement.noiseScale / information + SCAN_SDS[key] ** 2;

  const maxVariance = DEFAULT_CALIBRATION[key].variance;
  const { mean } = calibration[key];
  const variance = calibration[key].variance + WANDER_SHARE ** 2 * maxVariance;
  const innovation = measured - mean;
  if (!(innovation ** 2 <= OUTLIER_SCORE ** 2 * (variance + measuredVariance))) {
    const widenedVariance = variance + OUTLIER_VARIANCE_SHARE * innovation ** 2;
    return { mean, variance: Math.min(widenedVariance, Math.max(maxVariance, 2 * variance)) };
  }
  const gain = variance / (variance + measuredVariance);
  return { mean: mean + gain * innovation, variance: (1 - gain) * variance };
}

export function updateCalibration(
  calibration: SensorCalibration,
  measurement: BiasMeasurement
): SensorCalibration {
  return {
    rangeBias: updateBias(calibration, measurement, 'rangeBias'),
    rollBias: updateBias(calibration, measurement, 'rollBias'),
  };
}

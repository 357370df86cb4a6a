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

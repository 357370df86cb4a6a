import {
  DEFAULT_CALIBRATION,
  getScanBiasPrior,
  updateCalibration,
  type SensorCalibration,
} from './calibration';

const MEASUREMENT_VARIANCE = 0.0008 ** 2;

/** Applies one scan per value, each of which measured that roll and nothing about the range. */
function learnRolls(rolls: readonly number[], noiseScale = 1): SensorCalibration {
  return rolls.reduce((calibration, roll) => {
    const prior = getScanBiasPrior(calibration);
    const { mean, variance } = prior.rollBias;
    const gain = variance / (variance + MEASUREMENT_VARIANCE);
    const rollBias = { mean: mean + gain * (roll - mean), variance: (1 - gain) * variance };
    return updateCalibration(calibration, { prior, posterior: { ...prior, rollBias }, noiseScale });
  }, DEFAULT_CALIBRATION);
}

function repeat(value: number, count: number): number[] {
  return new Array(count).fill(value);
}

test('converges on a constant bias', () => {
  const { rollBias } = learnRolls(repeat(0.003, 6));
  expect(Math.abs(rollBias.mean - 0.003)).toBeLessThan(0.0001);
  expect(Math.sqrt(rollBias.variance)).toBeLessThan(0.0005);
});

test('leaves a bias alone that the scan did not observe', () => {
  expect(learnRolls([0.003]).rangeBias).toEqual(DEFAULT_CALIBRATION.rangeBias);
});

test('one bad scan does not move the estimate', () => {
  const { mean } = learnRolls(repeat(0.003, 6)).rollBias;
  expect(learnRolls([...repeat(0.003, 6), -0.02]).rollBias.mean).toBe(mean);
});

test('good scans undo a bad first scan', () => {
  const { mean } = learnRolls([-0.006, ...repeat(0.003, 4)]).rollBias;
  expect(Math.abs(mean - 0.003)).toBeLessThan(0.0005);
});

test.each([-0.002, -0.015])('follows a bias that changes to %d within five scans', (roll) => {
  const { mean } = learnRolls([...repeat(0.003, 20), ...repeat(roll, 5)]).rollBias;
  expect(Math.abs(mean - roll)).toBeLessThan(0.0005);
});

test('learns less from a noisy scan', () => {
  expect(learnRolls([0.003], 9).rollBias.mean).toBeLessThan(
    0.7 * learnRolls([0.003]).rollBias.mean
  );
});

test('keeps a floor under the variance', () => {
  expect(Math.sqrt(learnRolls(repeat(0.003, 500)).rollBias.variance)).toBeGreaterThan(0.0002);
});

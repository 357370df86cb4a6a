import { computeAimWeights } from './aimSensitivity';
import { BALL, createGrid, createPlane, createTier, type HeightField } from './fixtures/testGreens';
import { solvePutt } from './solvePutt';
import { runSteps } from '../steps';

const DISTANCE_M = 6;
const DELTA_M = 1e-4;

const SURFACES: [string, HeightField][] = [
  ['a downhill plane', createPlane(-2, 3)],
  ['a tier', createTier(3, 0.2, 12)],
  ['undulations', (x, z) => 0.03 * Math.sin(0.7 * x + 0.9 * z) - 0.015 * z],
];

const ERRORS: [string, HeightField][] = [
  ['a side tilt', createPlane(0, 0.1)],
  ['a front/back tilt', createPlane(0.2, 0)],
  ['a bump beside the line', (x, z) => 0.003 * Math.exp(-((x - 4.5) ** 2) - (z - 0.4) ** 2)],
];

function solve(getHeight: HeightField) {
  const putt = {
    grid: createGrid(getHeight, DISTANCE_M),
    ball: BALL,
    hole: { x: DISTANCE_M, z: 0 },
    stimp: 10,
  };
  const solution = runSteps(solvePutt(putt.grid, putt.ball, putt.hole, putt.stimp));
  if (solution.status !== 'ok') {
    throw new Error(`Expected status "ok", received "${solution.status}".`);
  }
  return { putt, solution };
}

describe.each(SURFACES)('on %s', (_surfaceName, getHeight) => {
  test.each(ERRORS)('the weights predict the effect of %s within 3%%', (_errorName, getError) => {
    const [addedCm, subtractedCm] = [1, -1].map(
      (sign) => solve((x, z) => getHeight(x, z) + sign * getError(x, z)).solution.launch.aimOffsetCm
    );
    const { putt, solution } = solve(getHeight);
    const predictedCm = runSteps(computeAimWeights(putt, solution)).reduce(
      (sum, { x, z, weightX, weightZ }) =>
        sum +
        (weightX * (getError(x + DELTA_M, z) - getError(x, z))) / DELTA_M +
        (weightZ * (getError(x, z + DELTA_M) - getError(x, z))) / DELTA_M,
      0
    );
    expect(Math.abs(predictedCm / ((addedCm - subtractedCm) / 2) - 1)).toBeLessThan(0.03);
  });
});

import { BALL, createGrid, createPlane, createTier, type HeightField } from './fixtures/testGreens';
import type { Launch } from './launch';
import { getDecelerationMps2, ROLLING_GRAVITY_MPS2 } from './physics';
import { solvePutt } from './solvePutt';
import { runSteps } from '../steps';

const STIMP = 10;

function solve(getHeight: HeightField, distanceM: number, halfWidthM = 3) {
  const grid = createGrid(getHeight, distanceM, halfWidthM);
  return runSteps(solvePutt(grid, BALL, { x: distanceM, z: 0 }, STIMP));
}

function solveLaunch(getHeight: HeightField, distanceM: number): Launch {
  const solution = solve(getHeight, distanceM);
  if (solution.status !== 'ok') {
    throw new Error(`Expected status "ok", received "${solution.status}".`);
  }
  return solution.launch;
}

/** Euler's method with tiny steps on the exact surface: shares no code with the solver. */
function rollIndependently(getHeight: HeightField, distanceM: number, launch: Launch) {
  const stepS = 1e-4;
  const deltaM = 1e-6;
  const decelerationMps2 = getDecelerationMps2(STIMP);
  const angleRad = Math.atan2(launch.aimOffsetCm / 100, distanceM);
  let [x, z, missM, overshootM] = [0, 0, Infinity, 0];
  let velocityX = launch.speedMps * Math.cos(angleRad);
  let velocityZ = launch.speedMps * Math.sin(angleRad);
  for (
    let speedMps = launch.speedMps;
    speedMps > 1e-3;
    speedMps = Math.hypot(velocityX, velocityZ)
  ) {
    const height = getHeight(x, z);
    const pullX = (ROLLING_GRAVITY_MPS2 * (getHeight(x + deltaM, z) - height)) / deltaM;
    const pullZ = (ROLLING_GRAVITY_MPS2 * (getHeight(x, z + deltaM) - height)) / deltaM;
    velocityX -= stepS * ((decelerationMps2 * velocityX) / speedMps + pullX);
    velocityZ -= stepS * ((decelerationMps2 * velocityZ) / speedMps + pullZ);
    x += stepS * velocityX;
    z += stepS * velocityZ;
    const holeDistanceM = Math.hypot(x - distanceM, z);
    overshootM = holeDistanceM < missM ? 0 : overshootM + stepS * speedMps;
    missM = Math.min(missM, holeDistanceM);
  }
  return { missM, overshootM };
}

function restrict(getHeight: HeightField, isKnown: (x: number, z: number) => boolean): HeightField {
  return (x, z) => (isKnown(x, z) ? getHeight(x, z) : NaN);
}

const DOUBLE_BREAK: HeightField = (x, z) => 0.03 * z * Math.cos((Math.PI * x) / 6);

test.each<[string, number, HeightField]>([
  ['up a 15% tier', 7, createTier(3, 0.25, 15)],
  ['down a 15% tier', 9, createTier(3, -0.25, 15)],
  ['up an oblique tier', 7, (x, z) => createTier(3, 0.2, 12)(x + 0.5 * z, z)],
  ['through a double break', 6, DOUBLE_BREAK],
  ['along a ridge', 6, (x, z) => -0.02 * (z - 0.2) ** 2],
  ['along a valley', 6, (x, z) => 0.02 * (z - 0.3) ** 2],
  ['across a slope near the friction limit', 3, createPlane(0, 7.4)],
  ['over 25 m of undulations', 25, (x, z) => 0.04 * Math.sin(x / 2 + z / 3) + 0.01 * z],
])('a putt %s crosses the hole and stops 0.3 m past it', (_, distanceM, getHeight) => {
  const roll = rollIndependently(getHeight, distanceM, solveLaunch(getHeight, distanceM));
  expect(roll.missM).toBeLessThan(0.002);
  expect(roll.overshootM).toBeCloseTo(0.3, 2);
});

describe('the edge of the scan', () => {
  const plane = createPlane(0, 3);

  test('a scan that ends just past the hole gives the same aim', () => {
    const cropped = restrict(plane, (x) => x < 6.08);
    expect(solveLaunch(cropped, 6).aimOffsetCm).toBeCloseTo(solveLaunch(plane, 6).aimOffsetCm, 1);
  });

  test('a scan that only just contains the true path gives the same aim', () => {
    const getHeight: HeightField = (x, z) => plane(x, z) + 0.01 * Math.sin(x) * z;
    const cropped = restrict(getHeight, (_, z) => z > -0.55 && z < 0.08);
    expect(solveLaunch(cropped, 6).aimOffsetCm).toBeCloseTo(
      solveLaunch(getHeight, 6).aimOffsetCm,
      0
    );
  });

  test.each([
    [3, 'left'],
    [-3, 'right'],
  ])(
    'a side slope of %d%% in a narrow scan gives pathOutOfBounds on the %s side',
    (sideSlopePct, side) => {
      expect(solve(createPlane(0, sideSlopePct), 6, 0.3)).toEqual({
        status: 'pathOutOfBounds',
        side,
      });
    }
  );

  test.each([1, 2, 3])(
    'a narrow scan of a steep slope with wavenumber %d asks for the high side',
    (wavenumber) => {
      const getHeight: HeightField = (x, z) =>
        createPlane(-3, 5)(x, z) + 0.006 * Math.sin((wavenumber * x) / 2 + 2 * z);
      expect(solve(getHeight, 6, 0.6)).toEqual({ status: 'pathOutOfBounds', side: 'left' });
    }
  );

  test('a gap between two different slopes gives no line', () => {
    const getHeight = restrict(DOUBLE_BREAK, (x) => Math.abs(x - 3) > 0.7);
    expect(solve(getHeight, 6).status).toBe('pathOutOfBounds');
  });

  test('a hole beyond the scan gives no line', () => {
    expect(
      solve(
        restrict(plane, (x) => x < 5),
        6
      ).status
    ).toBe('pathOutOfBounds');
  });
});

describe('slopeExceedsFriction', () => {
  test.each([
    ['uphill', 8, 0],
    ['downhill', -8, 0],
    ['sideways', 0, 8],
  ])('applies to a plane of 8%% %s', (_, frontBackSlopePct, sideSlopePct) => {
    expect(solve(createPlane(frontBackSlopePct, sideSlopePct), 3)).toEqual({
      status: 'slopeExceedsFriction',
      slopePct: expect.closeTo(8),
      limitPct: expect.closeTo(7.84),
    });
  });

  test('applies when a tier alone carries the ball too far past the hole', () => {
    expect(solve(createTier(1.5, -0.4, 25), 3).status).toBe('slopeExceedsFriction');
  });
});

import { computeRead } from './computeRead';
import referencePutts from './fixtures/reference-putts.json';
import {
  BALL,
  computeOutcome,
  createGrid,
  createPlane,
  createSurface,
  readPutt,
  requireRead,
} from './fixtures/testGreens';
import { simulateRoll } from './simulateRoll';
import { runSteps } from '../steps';
import type { SurfaceEstimate } from '../terrain/types';

const HOLE = { x: 3, z: 0 };
const SIDE_SLOPE_GRID = createGrid(createPlane(0, 2), 3);

function readSurface(surface: SurfaceEstimate) {
  return runSteps(computeRead({ surface, ball: BALL, hole: HOLE, stimp: 10 }));
}

test.each(referencePutts)(
  'matches the reference at $distanceM m, $frontBackSlopePct % up, $sideSlopePct % right, Stimp $stimp',
  ({ distanceM, frontBackSlopePct, sideSlopePct, stimp, ...expected }) => {
    const plane = createPlane(frontBackSlopePct, sideSlopePct);
    const grid = createGrid(plane, distanceM, expected.breakCm / 100 + 0.3);
    const { result } = readPutt(grid, distanceM, stimp);
    expect(Math.abs(result.aimOffsetCm - expected.aimOffsetCm)).toBeLessThan(0.1);
    expect(Math.abs(result.breakCm - expected.breakCm)).toBeLessThan(0.1);
    expect(Math.abs(result.launchSpeedMps - expected.launchSpeedMps)).toBeLessThan(0.001);
  }
);

describe('a read', () => {
  const uphillGrid = createGrid(createPlane(2, 0), 3);
  const read = readPutt(SIDE_SLOPE_GRID, 3);

  test('has the slopes and the effective distance of its corridor', () => {
    expect(readPutt(createGrid(createPlane(1.5, -3), 3), 3).result).toMatchObject({
      frontBackSlopePct: expect.closeTo(1.5),
      sideSlopePct: expect.closeTo(-3),
      effectiveDistanceM: expect.closeTo(3.18),
    });
  });

  test('has a pace 12.8% longer per percent of uphill slope', () => {
    expect(readPutt(uphillGrid, 3).result.flatRollDistanceM).toBeCloseTo(3.3 * 1.255, 2);
  });

  test('has an elevation profile that rises from the ball', () => {
    const profile = readPutt(uphillGrid, 3).result.elevationProfileCm;
    expect([profile[0], profile.at(-1)]).toEqual([0, expect.closeTo(6)]);
  });

  test('has a path from the ball to the hole', () => {
    const { pathPoints } = read.result;
    expect([pathPoints[0], pathPoints.at(-1)]).toMatchObject([
      BALL,
      { x: expect.closeTo(3), z: expect.closeTo(0) },
    ]);
  });

  test('has a timed path that lasts as long as the roll', () => {
    const { timedPath } = readPutt(createGrid(createPlane(0, 0), 3), 3);
    // From 1.904 to 0.574 m/s at 0.549 m/s².
    expect(timedPath.at(-1)?.timeS).toBeCloseTo(2.42, 2);
  });

  test.each([
    [4, 7],
    [0, 6],
    [-4, 5],
  ])('on a side slope of %d%% enters at hour %d', (sideSlopePct, hour) => {
    expect(readPutt(createGrid(createPlane(0, sideSlopePct), 3), 3).result.entryClockHour).toBe(
      hour
    );
  });

  test('has the side slope of each third', () => {
    const grid = createGrid((x, z) => -0.02 * (x - 1.5) * z, 3);
    const thirds = readPutt(grid, 3).result.sideSlopeByThirdPct;
    expect(thirds).toEqual([-2, 0, 2].map((slopePct) => expect.closeTo(slopePct, 0)));
  });

  test('has a margin whose ends are the last aims that drop', () => {
    const { min, max } = read.result.aimOffsetRangeCm;
    const speedMps = read.result.launchSpeedMps;
    const areHoled = [min - 0.1, min, max, max + 0.1].map(
      (aimOffsetCm) =>
        simulateRoll(SIDE_SLOPE_GRID, BALL, HOLE, 10, { aimOffsetCm, speedMps }).isHoled
    );
    expect(areHoled).toEqual([false, true, true, false]);
  });

  test('has an uncertainty of 1.645 times the aim error that the scan error causes', () => {
    const surface = createSurface(createGrid(createPlane(0, 0), 3), 0.1);
    // 0.1% of side slope moves this aim by 1.46 cm.
    expect(requireRead(readSurface(surface)).result.aimUncertaintyCm).toBeCloseTo(1.645 * 1.46, 1);
  });
});

describe('outcomes without a line', () => {
  const inconsistent: Pick<SurfaceEstimate, 'assessCorridor'> = {
    assessCorridor: () => ({ isConsistent: false, forwardViewShare: 1, reverseViewShare: 0 }),
  };

  test.each([
    [0, 'distanceTooShort'],
    [0.49, 'distanceTooShort'],
    [25.01, 'distanceTooLong'],
    [1e12, 'distanceTooLong'],
    [5.5, 'insufficientCoverage'],
    [NaN, 'noSolution'],
  ])('a hole at %d m on a 3.6 m scan gives %s', (distanceM, status) => {
    expect(computeOutcome(SIDE_SLOPE_GRID, distanceM).status).toBe(status);
  });

  test.each([5.5, 15, NaN])('Stimp %d is rejected', (stimp) => {
    expect(computeOutcome(SIDE_SLOPE_GRID, 3, stimp).status).toBe('noSolution');
  });

  test('inconsistentScan takes precedence over slopeExceedsFriction', () => {
    const surface = { ...createSurface(createGrid(createPlane(9, 0), 3)), ...inconsistent };
    expect(readSurface(surface).status).toBe('inconsistentScan');
  });

  test('insufficientCoverage takes precedence over inconsistentScan', () => {
    const surface = { ...createSurface(createGrid(createPlane(0, 0), 1)), ...inconsistent };
    expect(readSurface(surface).status).toBe('insufficientCoverage');
  });

  test('a scan whose error is not finite is inconsistent', () => {
    expect(readSurface(createSurface(SIDE_SLOPE_GRID, NaN)).status).toBe('inconsistentScan');
  });
});

test.each([
  [9, 6, 'ok', false],
  [11, 6, 'ok', true],
  [11, 10, 'slopeExceedsFriction', true],
])(
  '%d%% at Stimp %d gives %s, with isSteepTerrain %s',
  (slopePct, stimp, status, isSteepTerrain) => {
    const outcome = computeOutcome(createGrid(createPlane(slopePct, 0), 3), 3, stimp);
    expect(outcome).toMatchObject({ status, isSteepTerrain });
  }
);

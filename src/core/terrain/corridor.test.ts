import fc from 'fast-check';

import { computeCoveragePct, fitCorridorPlane } from './corridor';
import { createTerrainGrid } from './grid';

const BOUNDS = { minX: -3, maxX: 3, minZ: -3, maxZ: 3 };
const BALL = { x: 0, z: 0 };
const HOLE = { x: 2, z: 0 };
const level = createTerrainGrid(BOUNDS, () => 0);

describe('fitCorridorPlane', () => {
  test('is positive uphill and where the green falls to the right', () => {
    const grid = createTerrainGrid(BOUNDS, (x, z) => 0.02 * x - 0.01 * z);
    expect(fitCorridorPlane(grid, BALL, HOLE)).toEqual({
      frontBackSlopePct: expect.closeTo(2, 4),
      sideSlopePct: expect.closeTo(1, 4),
    });
  });

  test('splits a slope into its two components for any direction', () => {
    const grid = createTerrainGrid(BOUNDS, (x) => 0.03 * x);
    fc.assert(
      fc.property(fc.double({ min: -4, max: 4, noNaN: true }), (angle) => {
        const hole = { x: 2 * Math.cos(angle), z: 2 * Math.sin(angle) };
        expect(fitCorridorPlane(grid, BALL, hole)).toEqual({
          frontBackSlopePct: expect.closeTo(3 * Math.cos(angle), 4),
          sideSlopePct: expect.closeTo(3 * Math.sin(angle), 4),
        });
      }),
      { seed: 1 }
    );
  });

  test('ignores ground outside the corridor', () => {
    const grid = createTerrainGrid(BOUNDS, (x, z) => (z > 0.26 || x > 2.01 || x < -0.01 ? 1 : 0));
    expect(fitCorridorPlane(grid, BALL, HOLE)).toEqual({ frontBackSlopePct: 0, sideSlopePct: 0 });
  });

  test.each([
    ['on the ball', BALL],
    ['not finite', { x: NaN, z: 0 }],
  ])('is null when the hole is %s', (_, hole) => {
    expect(fitCorridorPlane(level, BALL, hole)).toBeNull();
  });
});

describe('computeCoveragePct', () => {
  test('is 100 for a measured corridor', () => {
    expect(computeCoveragePct(level, BALL, { x: 2, z: 1.3 })).toBe(100);
  });

  test('does not count interpolated cells', () => {
    const measured = level.measured.map((_, cell) => (cell % level.columnCount < 80 ? 1 : 0));
    expect(computeCoveragePct({ ...level, measured }, BALL, HOLE)).toBeCloseTo(50, -1);
  });

  test('counts cells beyond the grid as missing', () => {
    expect(computeCoveragePct(level, BALL, { x: 12, z: 0 })).toBeCloseTo(25, 0);
  });

  test.each([1e12, Infinity, NaN])('is 0 for a hole at x = %d', (x) => {
    expect(computeCoveragePct(level, BALL, { x, z: 0 })).toBe(0);
  });
});

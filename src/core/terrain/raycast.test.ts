import { createTerrainGrid } from './grid';
import { raycastGrid } from './raycast';

const BOUNDS = { minX: 1, maxX: 5, minZ: -1, maxZ: 1 };
const ORIGIN = { x: 0, y: 1.5, z: 0 };
const RAY = { origin: ORIGIN, direction: { x: 0.8, y: -0.6, z: 0 } };

test('hits a slope from a camera outside the grid', () => {
  const grid = createTerrainGrid(BOUNDS, (x) => 0.05 * x);
  expect(raycastGrid(grid, RAY)).toEqual({
    x: expect.closeTo(1.875, 4),
    y: expect.closeTo(0.09375, 4),
    z: 0,
  });
});

test('returns the nearest of several crossings', () => {
  const grid = createTerrainGrid(BOUNDS, (x) => Math.max(0, 0.8 - 4 * Math.abs(x - 1.3)));
  expect(raycastGrid(grid, RAY)?.x).toBeLessThan(1.3);
});

test('misses when the ray points at the sky', () => {
  const grid = createTerrainGrid(BOUNDS, () => 0);
  expect(raycastGrid(grid, { origin: ORIGIN, direction: { x: 0.8, y: 0.6, z: 0 } })).toBeNull();
});

test('misses when the ray passes through unknown ground', () => {
  const grid = createTerrainGrid(BOUNDS, (x) => (Math.abs(x - 2) < 0.3 ? NaN : 0));
  expect(raycastGrid(grid, RAY)).toBeNull();
});

import fc from 'fast-check';

import { createTerrainGrid, getCellIndex, sampleGradient, sampleHeight } from './grid';

const BOUNDS = { minX: -1, maxX: 1, minZ: -1, maxZ: 1 };
const coordinate = fc.double({ min: -0.99, max: 0.99, noNaN: true });
const plane = createTerrainGrid(BOUNDS, (x, z) => 0.5 + 0.02 * x - 0.03 * z);
const halfPlane = createTerrainGrid(BOUNDS, (x) => (x < 0.0001 ? 0.02 * x : NaN));

test('samples the height of a plane between cell centres', () => {
  fc.assert(
    fc.property(coordinate, coordinate, (x, z) => {
      expect(sampleHeight(plane, x, z)).toBeCloseTo(0.5 + 0.02 * x - 0.03 * z, 6);
    }),
    { seed: 1 }
  );
});

test('samples the gradient of a bowl between cell centres', () => {
  const bowl = createTerrainGrid(BOUNDS, (x, z) => 0.01 * x * x + 0.02 * z * z);
  const gradient = { x: 0, z: 0 };
  fc.assert(
    fc.property(coordinate, coordinate, (x, z) => {
      sampleGradient(bowl, x, z, gradient);
      expect(gradient).toEqual({ x: expect.closeTo(0.02 * x, 6), z: expect.closeTo(0.04 * z, 6) });
    }),
    { seed: 1 }
  );
});

test.each([-1.01, 0.02, 5, NaN, Infinity])('has no height or gradient at x = %d', (x) => {
  expect(sampleHeight(halfPlane, x, 0)).toBeNaN();
  expect(sampleGradient(halfPlane, x, 0, { x: 0, z: 0 })).toBe(false);
});

test('keeps the slope in a cell beside unknown ground', () => {
  const gradient = { x: 0, z: 0 };
  sampleGradient(halfPlane, -0.001, 0, gradient);
  expect(gradient.x).toBeCloseTo(0.02, 5);
});

test('marks only cells with a finite height as measured', () => {
  expect(halfPlane.measured[getCellIndex(halfPlane, -0.5, 0)]).toBe(1);
  expect(halfPlane.measured[getCellIndex(halfPlane, 0.5, 0)]).toBe(0);
});

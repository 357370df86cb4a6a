import { createGrid, createPlane, readPutt } from './fixtures/testGreens';
import { tryAim } from './tryAim';
import type { AimTrial } from './types';

function tryOnPlane(sideSlopePct: number, aimOffsetCm: number): AimTrial {
  const grid = createGrid(createPlane(0, sideSlopePct), 3);
  return tryAim(grid, readPutt(grid, 3), aimOffsetCm);
}

test.each([
  [2, -32, 'drops'],
  [2, -15, 'low'],
  [2, -50, 'high'],
  [-2, 15, 'low'],
  [-2, 50, 'high'],
  [0, -10, 'left'],
  [0, 10, 'right'],
])('on a side slope of %d%%, an aim of %d cm gives %s', (sideSlopePct, aimOffsetCm, verdict) => {
  expect(tryOnPlane(sideSlopePct, aimOffsetCm).verdict).toBe(verdict);
});

test('a miss is measured from the edge of the hole', () => {
  expect(tryOnPlane(0, 15.4).missCm).toBeCloseTo(10, 1);
});

test('a putt that drops ends at the hole', () => {
  expect(tryOnPlane(0, 0).pathPoints.at(-1)?.x).toBeCloseTo(3, 2);
});

test('a putt that misses ends where it stops', () => {
  expect(tryOnPlane(0, 10).pathPoints.at(-1)?.x).toBeCloseTo(3.3, 2);
});

test('isWithinScan is false for a putt that leaves the scan', () => {
  expect(tryOnPlane(0, 200).isWithinScan).toBe(false);
});

test('a putt that leaves the scan is drawn up to its edge', () => {
  expect(tryOnPlane(0, 200).pathPoints.at(-1)?.z).toBeCloseTo(0.95, 1);
});

import { buildUnscannedCorridorMesh } from './buildUnscannedCorridorMesh';
import { isValidMesh, listVertices } from './fixtures/inspectMesh';
import { createGrid, createPlane } from '../putt/fixtures/testGreens';

const BALL = { x: 0, y: 0, z: 0 };
const GRID = createGrid(createPlane(0, 0), 2);

function listVisibleXs(grid: typeof GRID, distanceM: number): number[] {
  const mesh = buildUnscannedCorridorMesh(grid, BALL, { ...BALL, x: distanceM });
  return listVertices(mesh).flatMap(({ x, alpha }) => (alpha > 0 ? [x] : []));
}

test('a measured corridor has no stripes', () => {
  expect(listVisibleXs(GRID, 2)).toEqual([]);
});

test('stripes run from the edge of the scan to the hole', () => {
  const xs = listVisibleXs(GRID, 5);
  expect([Math.min(...xs), Math.max(...xs)]).toEqual([expect.closeTo(2.65, 1), 5]);
});

test('interpolated cells have stripes', () => {
  const grid = { ...GRID, measured: new Uint8Array(GRID.measured.length) };
  expect(Math.min(...listVisibleXs(grid, 2))).toBe(0);
});

test('stripes beyond the scan reach the height of the hole', () => {
  const mesh = buildUnscannedCorridorMesh(GRID, BALL, { x: 8, y: 0.25, z: 0 });
  expect(listVertices(mesh).at(-1)?.y).toBeCloseTo(0.25);
});

test.each([0, 5, 1000])('a hole at %d m gives a valid mesh', (x) => {
  expect(isValidMesh(buildUnscannedCorridorMesh(GRID, BALL, { ...BALL, x }))).toBe(true);
});

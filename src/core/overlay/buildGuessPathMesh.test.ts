import { buildGuessPathMesh } from './buildGuessPathMesh';
import { isValidMesh, listVisibleVertices } from './fixtures/inspectMesh';
import { overlayPalette } from './palette';
import { createGrid, createPlane, readPutt } from '../putt/fixtures/testGreens';
import { tryAim } from '../putt/tryAim';

const GRID = createGrid(createPlane(0, 0), 3);
const READ = readPutt(GRID, 3);

test('the violet path reaches the hole when the guess drops', () => {
  const vertices = listVisibleVertices(
    buildGuessPathMesh(GRID, tryAim(GRID, READ, 0)),
    overlayPalette.guess
  );
  expect(Math.max(...vertices.map(({ x }) => x))).toBeCloseTo(3, 2);
});

test.each([20, 1e9])('an aim of %d cm gives a valid mesh', (aimOffsetCm) => {
  expect(isValidMesh(buildGuessPathMesh(GRID, tryAim(GRID, READ, aimOffsetCm)))).toBe(true);
});

import { buildReadLayers } from './buildReadLayers';
import { isValidMesh, listVertices, listVisibleVertices } from './fixtures/inspectMesh';
import { getAimPoint, getPacePoint } from './getAimPoint';
import { overlayPalette } from './palette';
import { createGrid, createPlane, readPutt } from '../putt/fixtures/testGreens';

/** The aim point and the pace marker of this putt lie beyond its scan. */
const GRID = createGrid(createPlane(2, 2), 10, 0.6);
const READ = readPutt(GRID, 10);
const LAYERS = buildReadLayers(GRID, READ);

test.each(Object.entries(LAYERS))('the %s mesh is valid', (_, { mesh }) => {
  expect(isValidMesh(mesh)).toBe(true);
});

test('the aim point is level with the hole, at the aim offset', () => {
  expect(getAimPoint(GRID, READ)).toMatchObject({
    x: expect.closeTo(10),
    z: expect.closeTo(READ.result.aimOffsetCm / 100),
  });
});

test('an aim point beyond the scan follows the slope', () => {
  const { x, y, z } = getAimPoint(GRID, READ);
  expect(y).toBeCloseTo(createPlane(2, 2)(x, z), 2);
});

test('the pace point lies on the aim line, at the flat roll distance', () => {
  const { x, z } = getPacePoint(GRID, READ);
  expect([Math.hypot(x, z), z / x]).toEqual([
    expect.closeTo(READ.result.flatRollDistanceM),
    expect.closeTo(READ.result.aimOffsetCm / 1000, 4),
  ]);
});

test('the aim line is drawn on the high side', () => {
  const vertices = listVisibleVertices(LAYERS.read.mesh, overlayPalette.aim);
  expect(Math.max(...vertices.filter(({ x }) => x > 2).map(({ z }) => z))).toBeLessThan(0);
});

test('the margin band is translucent', () => {
  expect(Math.max(...listVertices(LAYERS.margin.mesh).map(({ alpha }) => alpha))).toBeLessThan(1);
});

test('the ball rests on the origin', () => {
  expect(Math.min(...listVertices(LAYERS.rollingBall.mesh).map(({ y }) => y))).toBe(0);
});

test('the ball follows the timed path and pauses at the hole', () => {
  const end = READ.timedPath[READ.timedPath.length - 1];
  expect(LAYERS.rollingBall.motion).toEqual([
    ...READ.timedPath,
    { ...end, timeS: end.timeS + 0.8 },
  ]);
});

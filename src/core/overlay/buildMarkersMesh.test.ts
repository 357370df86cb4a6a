import { buildMarkersMesh } from './buildMarkersMesh';
import { listVertices, listVisibleVertices } from './fixtures/inspectMesh';
import { overlayPalette } from './palette';
import type { Marker } from '../detection/types';
import { createGrid } from '../putt/fixtures/testGreens';

function createMarker(x: number, isPlaced = true): Marker {
  return { position: { x, y: 0, z: 0 }, source: 'auto', isPlaced };
}

function measureHoleRingRadiusM(distanceM: number): number {
  const mesh = buildMarkersMesh(null, { ball: createMarker(0), hole: createMarker(distanceM) });
  return Math.max(...listVisibleVertices(mesh, overlayPalette.line).map(({ z }) => z));
}

test.each([
  [true, overlayPalette.line, overlayPalette.uncertain],
  [false, overlayPalette.uncertain, overlayPalette.line],
])('a marker with isPlaced %s is %s, not %s', (isPlaced, expectedColor, otherColor) => {
  const mesh = buildMarkersMesh(null, { ball: createMarker(0, isPlaced), hole: null });
  const colors = listVertices(mesh).map(({ color }) => color);
  expect([colors.includes(expectedColor), colors.includes(otherColor)]).toEqual([true, false]);
});

test('a ring lies on the current surface', () => {
  const mesh = buildMarkersMesh(
    createGrid(() => 0.25, 1),
    { ball: createMarker(0), hole: null }
  );
  expect(new Set(listVertices(mesh).map(({ y }) => y))).toEqual(new Set([0.25]));
});

test('the ring of a distant hole is wider', () => {
  expect(measureHoleRingRadiusM(15)).toBeGreaterThan(1.5 * measureHoleRingRadiusM(2));
});

test('the ring of the hole stops growing on a long putt', () => {
  expect(measureHoleRingRadiusM(26)).toBeCloseTo(measureHoleRingRadiusM(10));
});

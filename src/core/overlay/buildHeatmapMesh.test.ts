import { buildHeatmapMesh, type HeatmapRequest } from './buildHeatmapMesh';
import { isValidMesh, listVertices, listVisibleVertices } from './fixtures/inspectMesh';
import { overlayPalette } from './palette';
import { createPlane, type HeightField } from '../putt/fixtures/testGreens';
import { runSteps } from '../steps';
import { createTerrainGrid } from '../terrain/grid';

const WHITE = '#ffffff';
const MODES = ['slope', 'elevation'] as const;

function build(getHeight: HeightField, overrides: Partial<HeatmapRequest> = {}) {
  const grid = createTerrainGrid({ minX: -2, maxX: 2, minZ: -2, maxZ: 2 }, getHeight);
  const request = { grid, center: { x: 0, z: 0 }, mode: 'slope', heatSensitivity: 3 } as const;
  return runSteps(buildHeatmapMesh({ ...request, ...overrides }));
}

test.each([
  [0, 3, 0],
  [1.25, 1, 1],
  [1.5, 3, 2],
  [3, 3, 4],
  [1, 5, 4],
  [9, 1, 4],
])('a slope of %d%% at sensitivity %d has colour stop %d', (slopePct, heatSensitivity, stop) => {
  const { mesh } = build(createPlane(slopePct, 0), { heatSensitivity });
  expect(listVertices(mesh)[0].color).toBe(overlayPalette.heatmap[stop]);
});

test('the fill is transparent along the edge of the scan', () => {
  const vertices = listVertices(build((x) => (x < 1.1 ? 0 : NaN)).mesh);
  const edgeAlphas = vertices.filter(({ x }) => x > 0.9).map(({ alpha }) => alpha);
  expect(new Set(edgeAlphas)).toEqual(new Set([0]));
});

test('arrows point downhill', () => {
  const { mesh } = build(createPlane(0, 2));
  const [leftWing, , tip] = listVisibleVertices(mesh, WHITE);
  expect(tip.z).toBeGreaterThan(leftWing.z);
});

test('level ground has no arrows', () => {
  expect(listVisibleVertices(build(createPlane(0, 0)).mesh, WHITE)).toEqual([]);
});

test('arrows stay in place when the centre moves and the grid grows', () => {
  const plane = createPlane(0, 2);
  const grid = createTerrainGrid({ minX: -2.35, maxX: 2, minZ: -2.15, maxZ: 2 }, plane);
  const [before, after] = [build(plane), build(plane, { grid, center: { x: 0.33, z: 0.1 } })].map(
    ({ mesh }) =>
      listVisibleVertices(mesh, WHITE)
        .filter(({ x, z }, index) => index % 6 === 2 && Math.hypot(x, z) < 1)
        .map(({ x }) => Math.round(1000 * x) + 0)
  );
  expect(new Set(after)).toEqual(new Set(before));
});

test('the elevation range spans the visible heights', () => {
  expect(build(createPlane(3, 0), { mode: 'elevation' }).elevationRangeM).toBeCloseTo(0.108, 3);
});

test('contour lines lie at evenly spaced round heights', () => {
  const { mesh } = build(createPlane(3, 0), { mode: 'elevation', heatSensitivity: 1 });
  const heightsMm = listVisibleVertices(mesh, WHITE).map(({ y }) => Math.round(1000 * y) + 0);
  expect(new Set(heightsMm)).toEqual(new Set([-40, -20, 0, 20, 40]));
});

test('the mesh does not grow with the scan beyond its radius', () => {
  const [smaller, larger] = [16, 60].map((maxX) => {
    const grid = createTerrainGrid({ minX: -1, maxX, minZ: -1, maxZ: 1 }, createPlane(2, 0));
    return build(() => 0, { grid }).mesh.indices.length;
  });
  expect(larger).toBe(smaller);
});

test.each(MODES)('an empty scan gives an empty %s mesh', (mode) => {
  expect(build(() => NaN, { mode }).mesh.indices).toHaveLength(0);
});

test.each(MODES)('rough ground with gaps gives a valid %s mesh', (mode) => {
  const getHeight: HeightField = (x, z) => (Math.sin(3 * x * z) > 0.95 ? NaN : Math.sin(9 * x + z));
  expect(isValidMesh(build(getHeight, { mode }).mesh)).toBe(true);
});

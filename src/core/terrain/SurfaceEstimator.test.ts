import { MAX_SCAN_AREA_M2 } from './ScanHistory';
import { computeCoveragePct, fitCorridorPlane } from './corridor';
import { sampleGradient, sampleHeight } from './grid';
import {
  estimateFromFrames,
  fuseFrames,
  renderFrame,
  renderWalk,
  UNBIASED_CALIBRATION,
} from '../../../dev/testing/scanFixtures';
import { runSteps } from '../steps';

const BALL = { x: 1, z: 0 };
const HOLE = { x: 4, z: 0 };
const CAMERA = { x: 0, y: 1.4, z: 0 };

function getSlopeHeight(x: number, z: number): number {
  return 0.01 * x - 0.02 * z;
}

const walk = renderWalk(getSlopeHeight, 0, 4.5);
const surface = estimateFromFrames(walk);

test('recovers the slopes of a plane', () => {
  expect(fitCorridorPlane(surface.grid, BALL, HOLE)).toEqual({
    frontBackSlopePct: expect.closeTo(1, 1),
    sideSlopePct: expect.closeTo(2, 1),
  });
});

test('recovers the height and the normals of a plane', () => {
  const gradient = { x: 0, z: 0 };
  sampleGradient(surface.grid, 2.3, 0.4, gradient);
  expect(sampleHeight(surface.grid, 2.3, 0.4)).toBeCloseTo(getSlopeHeight(2.3, 0.4), 3);
  expect(gradient).toEqual({ x: expect.closeTo(0.01, 3), z: expect.closeTo(-0.02, 3) });
});

test('follows a tier of 15 cm to within 3 mm', () => {
  const getHeight = (x: number): number => 0.15 / (1 + Math.exp((3 - x) / 0.4));
  const { grid } = estimateFromFrames(renderWalk(getHeight, 0, 4.5));
  const errorsM = [1.5, 2, 2.5, 3, 3.5, 4, 4.5].map((x) => sampleHeight(grid, x, 0) - getHeight(x));
  expect(Math.max(...errorsM) - Math.min(...errorsM)).toBeLessThan(0.003);
});

test('measures a ramp that is too steep for a green', () => {
  const { grid } = estimateFromFrames(renderWalk((_, z) => -0.2 * z, 0, 4.5));
  expect(fitCorridorPlane(grid, BALL, HOLE)?.sideSlopePct).toBeCloseTo(20, 0);
});

test('covers the corridor that the camera saw', () => {
  expect(computeCoveragePct(surface.grid, BALL, HOLE)).toBeGreaterThan(95);
});

test('leaves ground unknown that lies well outside the view', () => {
  expect(sampleHeight(surface.grid, 0.5, 1.6)).toBeNaN();
});

test('has no estimate before a frame shows the ground', () => {
  const estimator = fuseFrames([renderFrame(() => -10, CAMERA, 0, 0)]);
  expect(runSteps(estimator.estimateSurface())).toBeNull();
});

test('is unsettled only during the first seconds', () => {
  expect(estimateFromFrames(walk.slice(0, 10)).isSettled).toBe(false);
  expect(surface.isSettled).toBe(true);
});

test('later frames do not change an estimate', () => {
  const estimator = fuseFrames(walk.slice(0, 10));
  const early = runSteps(estimator.estimateSurface());
  const copy = { heights: early?.grid.heights.join(), measured: early?.grid.measured.join() };
  walk.slice(10).forEach((frame) => estimator.addFrame(frame));
  runSteps(estimator.previewSurface());
  expect({ heights: early?.grid.heights.join(), measured: early?.grid.measured.join() }).toEqual(
    copy
  );
});

test('a preview of a long walk keeps the ground behind it', () => {
  const estimator = fuseFrames(renderWalk(getSlopeHeight, 0, 12), UNBIASED_CALIBRATION);
  const preview = runSteps(estimator.previewSurface());
  const heightsM = [1, 6, 12].map((x) => preview && sampleHeight(preview.grid, x, 0));
  expect(heightsM).toEqual([0.01, 0.06, 0.12].map((heightM) => expect.closeTo(heightM, 3)));
});

test('discards a table top once the ground comes into view', () => {
  const table = renderFrame(() => 0.7, { ...CAMERA, x: 0.1 }, 0, -0.2);
  const { grid } = estimateFromFrames([table, ...walk]);
  expect(sampleHeight(grid, 1, 0)).toBeCloseTo(0.01, 3);
});

test('ignores a frame that shows only a table top', () => {
  const table = renderFrame(() => 0.7, { ...CAMERA, x: 4.5 }, 0, 6.2);
  const { grid } = estimateFromFrames([...walk, table]);
  expect(sampleHeight(grid, 5, 0)).toBeCloseTo(0.05, 3);
});

test('stops growing at the area limit and keeps what it has', () => {
  const corners = [
    [0, 0],
    [20, 20],
    [-20, -20],
  ];
  const { grid, isAreaLimitReached } = estimateFromFrames(
    corners.map(([x, z], index) => renderFrame(() => 0, { ...CAMERA, x, z }, 0, 60 * index))
  );
  expect(isAreaLimitReached).toBe(true);
  expect(grid.heights.length * grid.cellSizeM ** 2).toBeLessThan(MAX_SCAN_AREA_M2);
  expect(sampleHeight(grid, 1, 0)).toBeCloseTo(0, 2);
});

import { fitCorridorPlane } from './corridor';
import { sampleHeight } from './grid';
import type { GroundLine, SurfaceEstimate } from './types';
import { fuseFrames, renderWalk, UNBIASED_CALIBRATION } from '../../../dev/testing/scanFixtures';
import { runSteps } from '../steps';

const LINE = { ball: { x: 2, z: 0 }, hole: { x: 3, z: 0 } };

const getHeight = (x: number, z: number): number => 0.005 * x - 0.02 * z;
const estimator = fuseFrames(renderWalk(getHeight, 0, 16.5), UNBIASED_CALIBRATION);

function estimateAround(line?: GroundLine): SurfaceEstimate {
  const surface = runSteps(estimator.estimateSurface(line));
  if (!surface) {
    throw new Error('The walk gave no surface.');
  }
  return surface;
}

function computeSideSlopeVariance(surface: SurfaceEstimate): number {
  return runSteps(surface.computeGradientVariance([{ x: 2.5, z: 0, weightX: 0, weightZ: 1 }]));
}

const focused = estimateAround(LINE);

test('recovers the slopes along the line', () => {
  expect(fitCorridorPlane(focused.grid, LINE.ball, LINE.hole)).toEqual({
    frontBackSlopePct: expect.closeTo(0.5, 1),
    sideSlopePct: expect.closeTo(2, 1),
  });
});

test('keeps the rest of the scan at the same level', () => {
  const riseM = sampleHeight(focused.grid, 14, 0) - sampleHeight(focused.grid, 2, 0);
  expect(riseM).toBeCloseTo(0.06, 3);
});

test('claims no more certainty than the fit of every keyframe', () => {
  expect(computeSideSlopeVariance(focused)).toBeGreaterThan(
    computeSideSlopeVariance(estimateAround())
  );
});

test('still gives the surface when the line lies outside the scan', () => {
  const { grid } = estimateAround({ ball: { x: 0, z: 30 }, hole: { x: 1, z: 30 } });
  expect(sampleHeight(grid, 2, 0)).toBeCloseTo(0.01, 2);
});

import { toDirection, type Putt } from './launch';
import { getFrictionLimitPct, OVERSHOOT_M } from './physics';
import { isHeightKnown, sampleSlopePct, spacePoints } from './sampleSurface';
import type { BackwardTrace } from './traceBackward';
import type { ReadFailure } from './types';
import { createPuttFrame, toLineOffset, type PuttFrame } from '../geometry/ground';
import { computeMean } from '../statistics';
import { fitCorridorPlane } from '../terrain/corridor';

const SLOPE_SAMPLE_SPACING_M = 0.1;
const REST_SAMPLE_COUNT = 12;

/**
 * `traces` start at the ball but failed as forward rolls, the straightest first. `nearestTrace` is
 * the best of those that were tried, whether or not it starts at the ball.
 */
export function explainFailure(
  putt: Putt,
  traces: readonly BackwardTrace[],
  nearestTrace: BackwardTrace | null
): ReadFailure {
  const frame = createPuttFrame(putt.ball, putt.hole);
  for (const { reversedPath } of traces) {
    const unknownPoints = [putt.ball, ...reversedPath].filter(
      (point) => !isHeightKnown(putt.grid, point)
    );
    if (unknownPoints.length > 0) {
      const rightM = computeMean(unknownPoints.map((point) => toLineOffset(frame, point).rightM));
      return { status: 'pathOutOfBounds', side: rightM < 0 ? 'left' : 'right' };
    }
  }
  const slopePct = findSteepestSlopePct(putt, frame);
  const limitPct = getFrictionLimitPct(putt.stimp);
  if (slopePct >= limitPct) {
    return { status: 'slopeExceedsFriction', slopePct, limitPct };
  }
  // Extrapolated cells can hide every root. The line then lies on the high side.
  const plane = fitCorridorPlane(putt.grid, putt.ball, putt.hole);
  if (plane && nearestTrace?.reversedPath.some((point) => !isHeightKnown(putt.grid, point))) {
    return { status: 'pathOutOfBounds', side: plane.sideSlopePct > 0 ? 'left' : 'right' };
  }
  return { status: 'noSolution' };
}

/** On the straight line, and around the hole where the ball would stop. */
function findSteepestSlopePct({ grid, hole }: Putt, frame: PuttFrame): number {
  const lineSampleCount = Math.ceil(frame.distanceM / SLOPE_SAMPLE_SPACING_M) + 1;
  const restPoints = Array.from({ length: REST_SAMPLE_COUNT }, (_, index) => {
    const { x, z } = toDirection(frame, (2 * Math.PI * index) / REST_SAMPLE_COUNT);
    return { x: hole.x + OVERSHOOT_M * x, z: hole.z + OVERSHOOT_M * z };
  });
  const points = [...spacePoints(frame, frame.distanceM, lineSampleCount), ...restPoints];
  return Math.max(...points.map((point) => sampleSlopePct(grid, point)));
}

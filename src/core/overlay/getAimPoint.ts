import { createPuttFrame, type PuttFrame, toGroundPoint } from '../geometry/ground';
import type { Vector3 } from '../geometry/types';
import { drapePoints } from '../putt/drapePoints';
import type { PuttRead } from '../putt/types';
import type { TerrainGrid } from '../terrain/types';

/** Samples from the ball to a point, which give it a height when it lies beyond the scan. */
const HEIGHT_SAMPLE_COUNT = 32;

/** The frame of the aim line: from the ball to the point level with the hole. */
export function createAimFrame({ ball, hole, result }: PuttRead): PuttFrame {
  const frame = createPuttFrame(ball, hole);
  return createPuttFrame(ball, toGroundPoint(frame, frame.distanceM, result.aimOffsetCm / 100));
}

/** Where the aim line passes the hole. */
export function getAimPoint(grid: TerrainGrid, read: PuttRead): Vector3 {
  return getAimLinePoint(grid, read, createAimFrame(read).distanceM);
}

/** Where the solved stroke would stop on a flat green. */
export function getPacePoint(grid: TerrainGrid, read: PuttRead): Vector3 {
  return getAimLinePoint(grid, read, read.result.flatRollDistanceM);
}

function getAimLinePoint(grid: TerrainGrid, read: PuttRead, distanceM: number): Vector3 {
  const frame = createAimFrame(read);
  const points = Array.from({ length: HEIGHT_SAMPLE_COUNT }, (_, index) =>
    toGroundPoint(frame, (distanceM * index) / (HEIGHT_SAMPLE_COUNT - 1), 0)
  );
  return drapePoints(grid, points, read.ball.y)[HEIGHT_SAMPLE_COUNT - 1];
}

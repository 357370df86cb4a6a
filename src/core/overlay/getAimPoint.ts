import {
  createPuttFrame,
  getGroundDistanceM,
  toGroundPoint,
  toLineOffset,
  type PuttFrame,
} from '../geometry/ground';
import type { GroundPoint, Vector3 } from '../geometry/types';
import type { PuttRead } from '../putt/types';
import { sampleHeight } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

/** The frame of the aim line: from the ball to the point level with the hole. */
export function createAimFrame({ ball, hole, result }: PuttRead): PuttFrame {
  const frame = createPuttFrame(ball, hole);
  return createPuttFrame(ball, toGroundPoint(frame, frame.distanceM, result.aimOffsetCm / 100));
}

/** Where the aim line passes the hole. */
export function getAimPoint(grid: TerrainGrid, read: PuttRead): Vector3 {
  return sampleAimLine(grid, read, [createAimFrame(read).distanceM])[0];
}

/** Where the solved stroke would stop on a flat green. */
export function getPacePoint(grid: TerrainGrid, read: PuttRead): Vector3 {
  return sampleAimLine(grid, read, [read.result.flatRollDistanceM])[0];
}

/**
 * The aim line often leaves the scan. There its height is that of the nearest point of the putt's
 * path, continued on the corridor's plane.
 */
export function sampleAimLine(
  grid: TerrainGrid,
  read: PuttRead,
  distancesM: readonly number[]
): Vector3[] {
  const frame = createAimFrame(read);
  return distancesM.map((distanceM) => {
    const point = toGroundPoint(frame, distanceM, 0);
    const height = sampleHeight(grid, point.x, point.z);
    return { ...point, y: Number.isNaN(height) ? extrapolateHeight(read, point) : height };
  });
}

function extrapolateHeight({ ball, hole, result }: PuttRead, point: GroundPoint): number {
  const anchor = result.pathPoints.reduce((nearest, pathPoint) =>
    getGroundDistanceM(pathPoint, point) < getGroundDistanceM(nearest, point) ? pathPoint : nearest
  );
  const { alongM, rightM } = toLineOffset(
    { ...createPuttFrame(ball, hole), origin: anchor },
    point
  );
  return anchor.y + (result.frontBackSlopePct * alongM - result.sideSlopePct * rightM) / 100;
}

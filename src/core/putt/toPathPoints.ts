import type { Roll } from './integrateRoll';
import { resampleRoll } from './sampleRoll';
import { drapePoints } from './sampleSurface';
import type { TimedPoint, Vector3 } from '../geometry/types';
import type { TerrainGrid } from '../terrain/types';

const STORED_POINT_COUNT = 25;
const TIMED_POINTS_PER_SECOND = 20;
/** Limits the mesh of a slow downhill putt, which can take half a minute. */
const MAX_TIMED_POINT_COUNT = 200;

/** Evenly spaced along the path, and few enough to store. */
export function toStoredPath(grid: TerrainGrid, roll: Roll, ballY: number): Vector3[] {
  return drapePoints(grid, resampleRoll(roll, 'lengthM', STORED_POINT_COUNT), ballY);
}

export function countTimedPoints(roll: Roll): number {
  const pointCount = Math.ceil(roll[roll.length - 1].timeS * TIMED_POINTS_PER_SECOND) + 1;
  return Math.min(pointCount, MAX_TIMED_POINT_COUNT);
}

/** Evenly spaced in time, and therefore densest where the ball is slow and turns most. */
export function toTimedPath(
  grid: TerrainGrid,
  roll: Roll,
  pointCount: number,
  ballY: number
): TimedPoint[] {
  const states = resampleRoll(roll, 'timeS', pointCount);
  return drapePoints(grid, states, ballY).map(({ x, y, z }, index) => ({
    x,
    y,
    z,
    timeS: states[index].timeS,
  }));
}

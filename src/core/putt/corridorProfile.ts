import { drapePoints, spacePoints } from './sampleSurface';
import { toGroundPoint, type PuttFrame } from '../geometry/ground';
import { fitCorridorPlane } from '../terrain/corridor';
import type { TerrainGrid } from '../terrain/types';

const PROFILE_POINT_COUNT = 17;

/** A third without known cells takes `fallbackPct`. */
export function computeSideSlopeByThirdPct(
  grid: TerrainGrid,
  frame: PuttFrame,
  fallbackPct: number
): [number, number, number] {
  const thirdM = frame.distanceM / 3;
  function fitThird(index: number): number {
    const start = toGroundPoint(frame, index * thirdM, 0);
    const end = toGroundPoint(frame, (index + 1) * thirdM, 0);
    return fitCorridorPlane(grid, start, end)?.sideSlopePct ?? fallbackPct;
  }
  return [fitThird(0), fitThird(1), fitThird(2)];
}

export function computeElevationProfileCm(grid: TerrainGrid, frame: PuttFrame): number[] {
  const points = spacePoints(frame, frame.distanceM, PROFILE_POINT_COUNT);
  const profile = drapePoints(grid, points, 0);
  return profile.map(({ y }) => 100 * (y - profile[0].y));
}

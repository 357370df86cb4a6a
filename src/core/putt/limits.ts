import type { CorridorPlane } from '../terrain/corridor';

export const MIN_DISTANCE_M = 0.5;
export const MAX_DISTANCE_M = 25;
/** A corridor steeper than this is not green terrain. */
export const STEEP_SLOPE_PCT = 10;

export function isSteepTerrain(plane: CorridorPlane): boolean {
  return Math.hypot(plane.frontBackSlopePct, plane.sideSlopePct) > STEEP_SLOPE_PCT;
}

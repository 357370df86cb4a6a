import type { PuttFrame } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { TerrainGrid } from '../terrain/types';

export interface Putt {
  readonly grid: TerrainGrid;
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly stimp: number;
}

export interface Launch {
  /** Lateral offset of the aim line at the hole, negative to the left. */
  readonly aimOffsetCm: number;
  readonly speedMps: number;
}

/** A heading is the angle from the straight line to the hole, positive to the right. */
export function toDirection({ forward, right }: PuttFrame, headingRad: number): GroundPoint {
  const cosine = Math.cos(headingRad);
  const sine = Math.sin(headingRad);
  return { x: cosine * forward.x + sine * right.x, z: cosine * forward.z + sine * right.z };
}

export function toHeadingRad({ forward, right }: PuttFrame, x: number, z: number): number {
  return Math.atan2(x * right.x + z * right.z, x * forward.x + z * forward.z);
}

export function toAimOffsetCm(frame: PuttFrame, aimHeadingRad: number): number {
  return 100 * frame.distanceM * Math.tan(aimHeadingRad);
}

export function toAimHeadingRad(frame: PuttFrame, aimOffsetCm: number): number {
  return Math.atan(aimOffsetCm / (100 * frame.distanceM));
}

/** Integration ends at this arc length, which bounds a roll that accelerates down a slope. */
export function getMaxRollLengthM(frame: PuttFrame): number {
  return 2 * frame.distanceM + 2;
}

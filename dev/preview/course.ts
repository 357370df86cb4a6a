import type { Scene } from '../simulation/scene';

import type { GroundPoint } from '~/core/geometry/types';

/** A putt from the origin toward -z, so that +x is to the right. Undulations add to the slopes. */
export interface PuttLayout {
  readonly distanceM: number;
  readonly frontBackSlopePct: number;
  readonly sideSlopePct: number;
}

export interface Course extends Scene {
  /** For trying Next putt. */
  readonly secondBall: GroundPoint;
}

export const DEFAULT_LAYOUT: PuttLayout = {
  distanceM: 4.2,
  frontBackSlopePct: 1,
  sideSlopePct: 1.2,
};

/** The overall slope levels out beyond about this distance, which keeps the horizon level. */
const SLOPE_EXTENT_M = 12;

/** A mound to the left of the line, and a gentle wave across the whole green. */
function computeUndulationM(x: number, z: number): number {
  const moundM = 0.03 * Math.exp(-((x + 1.3) ** 2 + 0.6 * (z + 1.5) ** 2) / 2);
  return moundM + 0.004 * Math.sin(0.9 * x + 0.8 * z + 3);
}

export function createCourse({ distanceM, frontBackSlopePct, sideSlopePct }: PuttLayout): Course {
  function getHeight(x: number, z: number): number {
    const risePct =
      frontBackSlopePct * Math.tanh(-z / SLOPE_EXTENT_M) -
      sideSlopePct * Math.tanh(x / SLOPE_EXTENT_M);
    return (risePct / 100) * SLOPE_EXTENT_M + computeUndulationM(x, z);
  }
  return {
    green: { getHeight },
    ball: { x: 0, z: 0 },
    secondBall: { x: 0.62, z: -1.3 },
    hole: { x: 0, z: -distanceM },
    hasFlagstick: true,
    person: null,
  };
}

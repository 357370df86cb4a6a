import type { Scene } from '../simulation/scene';

import type { GroundPoint } from '~/core/geometry/types';

/** A putt from the origin toward -z, so that +x is the golfer's right. */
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
  frontBackSlopePct: 1.2,
  sideSlopePct: 1.9,
};

/** The overall slope levels out beyond about this distance, which keeps the horizon level. */
const SLOPE_EXTENT_M = 12;

function computeUndulationM(x: number, z: number): number {
  return 0.009 * Math.sin(0.9 * x + 0.5 * z + 4) + 0.006 * Math.sin(0.5 * x - 1.1 * z + 0.6);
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

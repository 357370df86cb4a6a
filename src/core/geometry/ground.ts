import type { GroundPoint } from './types';

/** A position relative to the straight line from the ball to the hole. */
export interface LineOffset {
  /** Distance from the ball toward the hole. */
  readonly alongM: number;
  /** Distance to the golfer's right; negative to the left. */
  readonly rightM: number;
}

/** The horizontal coordinate frame of a putt, with its origin at the ball. */
export interface PuttFrame {
  readonly origin: GroundPoint;
  /** Unit direction from the ball to the hole. */
  readonly forward: GroundPoint;
  /** Unit direction to the golfer's right. */
  readonly right: GroundPoint;
  readonly distanceM: number;
}

export function getGroundDistanceM(from: GroundPoint, to: GroundPoint): number {
  return Math.hypot(to.x - from.x, to.z - from.z);
}

/** When `ball` equals `hole`, `forward` is +x, so that the axes stay finite. */
export function createPuttFrame(ball: GroundPoint, hole: GroundPoint): PuttFrame {
  const distanceM = getGroundDistanceM(ball, hole);
  const forward =
    distanceM > 0
      ? { x: (hole.x - ball.x) / distanceM, z: (hole.z - ball.z) / distanceM }
      : { x: 1, z: 0 };
  return { origin: ball, forward, right: { x: -forward.z, z: forward.x }, distanceM };
}

export function toLineOffset(frame: PuttFrame, point: GroundPoint): LineOffset {
  const deltaX = point.x - frame.origin.x;
  const deltaZ = point.z - frame.origin.z;
  return {
    alongM: deltaX * frame.forward.x + deltaZ * frame.forward.z,
    rightM: deltaX * frame.right.x + deltaZ * frame.right.z,
  };
}

export function toGroundPoint(frame: PuttFrame, alongM: number, rightM: number): GroundPoint {
  return {
    x: frame.origin.x + alongM * frame.forward.x + rightM * frame.right.x,
    z: frame.origin.z + alongM * frame.forward.z + rightM * frame.right.z,
  };
}

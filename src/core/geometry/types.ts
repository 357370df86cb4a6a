/**
 * The world frame is right-handed with y up, in metres. Looking along the unit ground direction
 * (x, z), the direction to the right is (-z, x).
 */
export interface Vector3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** A horizontal position or direction in the world frame. */
export interface GroundPoint {
  readonly x: number;
  readonly z: number;
}

export interface Ray {
  readonly origin: Vector3;
  /** Unit length. */
  readonly direction: Vector3;
}

export interface TimedPoint extends Vector3 {
  /** Seconds since the first point of the path. */
  readonly timeS: number;
}

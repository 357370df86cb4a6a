/** Sizes that the Rules of Golf fix. */
export const BALL_DIAMETER_M = 0.0427;
export const HOLE_DIAMETER_M = 0.108;

export const MIN_DISTANCE_M = 0.5;
export const MAX_DISTANCE_M = 25;
/** A corridor steeper than this is not green terrain. */
export const MAX_GREEN_SLOPE_PCT = 10;

import { clamp } from '../statistics';

/** The share of the distance that 1% of uphill slope adds at `REFERENCE_STIMP`. */
const SHARE_PER_SLOPE_PCT = 0.04;
const REFERENCE_STIMP = 10;
const MIN_FACTOR = 0.5;
const MAX_FACTOR = 2;

/** A rule of thumb that golfers practise. The line and the pace never use it. */
export function computeEffectiveDistanceM(
  distanceM: number,
  frontBackSlopePct: number,
  stimp: number
): number {
  const factor = 1 + frontBackSlopePct * SHARE_PER_SLOPE_PCT * (REFERENCE_STIMP / stimp);
  return distanceM * clamp(factor, MIN_FACTOR, MAX_FACTOR);
}

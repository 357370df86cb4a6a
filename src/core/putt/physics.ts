import { HOLE_DIAMETER_M } from '../dimensions';
import { METRES_PER_FOOT } from '../units/units';

/** The speed at which a ball leaves a Stimpmeter. */
const STIMPMETER_SPEED_MPS = 1.83;
/** The greatest speed at which a ball drops, when it crosses the hole's centre. */
const MAX_CAPTURE_SPEED_MPS = 1.63;

/** Acceleration per unit of gradient. A rolling solid sphere gets 5/7 of gravity's pull. */
export const ROLLING_GRAVITY_MPS2 = (5 / 7) * 9.81;
/** The arc length from the hole to where the solved putt would stop. */
export const OVERSHOOT_M = 0.3;

export function getDecelerationMps2(stimp: number): number {
  return STIMPMETER_SPEED_MPS ** 2 / (2 * stimp * METRES_PER_FOOT);
}

/** The steepest slope on which a ball comes to rest. */
export function getFrictionLimitPct(stimp: number): number {
  return (100 * getDecelerationMps2(stimp)) / ROLLING_GRAVITY_MPS2;
}

export function getFlatRollDistanceM(speedMps: number, stimp: number): number {
  return speedMps ** 2 / (2 * getDecelerationMps2(stimp));
}

/** A ball at `speedMps` drops when it passes closer than this to the hole's centre. */
export function getCaptureRadiusM(speedMps: number): number {
  return (HOLE_DIAMETER_M / 2) * Math.sqrt(Math.max(0, 1 - speedMps / MAX_CAPTURE_SPEED_MPS));
}

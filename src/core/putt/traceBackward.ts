import { findRoot, type Evaluation } from './findRoot';
import {
  createStartState,
  getSpeedMps,
  integrateRoll,
  type Roll,
  type RollState,
} from './integrateRoll';
import { getMaxRollLengthM, toDirection, toHeadingRad, type Putt } from './launch';
import { getDecelerationMps2, OVERSHOOT_M, ROLLING_GRAVITY_MPS2 } from './physics';
import { findCrossing, truncateRoll } from './sampleRoll';
import { createPuttFrame, type PuttFrame } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';
import { sampleGradient } from '../terrain/grid';

/** Relative: 0.15 mm of overshoot. */
const OVERSHOOT_TOLERANCE = 5e-4;
/** The entry speed is searched within this factor of its estimate. */
const ENTRY_SPEED_SEARCH_FACTOR = 6;
/** Keeps the estimate of the entry speed positive when the hole lies on a steep downslope. */
const MIN_DECELERATION_SHARE = 0.05;

/** Where a putt that enters the hole on a given heading starts, as far away as the ball is. */
export interface BackwardTrace {
  /** The arc around the hole from the ball to the start, positive to the left. */
  readonly missM: number;
  readonly launchHeadingRad: number;
  readonly launchSpeedMps: number;
  /** From the hole back to the start. */
  readonly reversedPath: Roll;
  /** From the hole to where the ball stops. */
  readonly overshootPath: Roll;
}

/** Returns null when no putt on `entryHeadingRad` stops `OVERSHOOT_M` past the hole. */
export function* traceBackward(putt: Putt, entryHeadingRad: number): Steps<BackwardTrace | null> {
  const frame = createPuttFrame(putt.ball, putt.hole);
  const direction = toDirection(frame, entryHeadingRad);
  const overshootPath = yield* solveOvershoot(putt, direction);
  if (!overshootPath) {
    return null;
  }
  const reversedEntry = createStartState(putt.hole, direction, -getSpeedMps(overshootPath[0]));
  const reversedPath = rollBackward(putt, frame, reversedEntry);
  yield;
  if (!reversedPath) {
    return null;
  }
  const start = reversedPath[reversedPath.length - 1];
  return {
    missM: frame.distanceM * toHeadingRad(frame, putt.hole.x - start.x, putt.hole.z - start.z),
    launchHeadingRad: toHeadingRad(frame, -start.velocityX, -start.velocityZ),
    launchSpeedMps: getSpeedMps(start),
    reversedPath,
    overshootPath,
  };
}

/**
 * The roll from the hole in `direction` that is `OVERSHOOT_M` long. On a plane the length is
 * proportional to the squared speed, so the search in logarithms ends after one correction.
 */
function* solveOvershoot(putt: Putt, direction: GroundPoint): Steps<Roll | null> {
  const decelerationMps2 = getDecelerationMps2(putt.stimp);
  function* evaluateLogSpeed(logSpeed: number): Steps<Evaluation<Roll>> {
    const entry = createStartState(putt.hole, direction, Math.exp(logSpeed));
    const roll = integrateRoll(
      putt.grid,
      entry,
      decelerationMps2,
      (state) => state.lengthM > 2 * OVERSHOOT_M
    );
    yield;
    return { residual: Math.log(roll[roll.length - 1].lengthM / OVERSHOOT_M), value: roll };
  }
  const start = Math.log(estimateEntrySpeedMps(putt, direction, decelerationMps2));
  const range = Math.log(ENTRY_SPEED_SEARCH_FACTOR);
  return yield* findRoot(evaluateLogSpeed, {
    start,
    min: start - range,
    max: start + range,
    initialSlope: 2,
    maxStep: range,
    tolerance: OVERSHOOT_TOLERANCE,
  });
}

/** Exact for a straight roll on a plane. */
function estimateEntrySpeedMps(
  { grid, hole }: Putt,
  direction: GroundPoint,
  decelerationMps2: number
): number {
  const gradient = { x: 0, z: 0 };
  sampleGradient(grid, hole.x, hole.z, gradient);
  const slopeMps2 = ROLLING_GRAVITY_MPS2 * (gradient.x * direction.x + gradient.z * direction.z);
  const totalMps2 = Math.max(
    decelerationMps2 + slopeMps2,
    MIN_DECELERATION_SHARE * decelerationMps2
  );
  return Math.sqrt(2 * totalMps2 * OVERSHOOT_M);
}

/** The time-reversed roll, until it first reaches the ball's distance from the hole. */
function rollBackward(putt: Putt, frame: PuttFrame, reversedEntry: RollState): Roll | null {
  const { grid, hole, stimp } = putt;
  const maxLengthM = getMaxRollLengthM(frame);
  const getRadialExcessM = ({ x, z }: GroundPoint): number =>
    Math.sqrt((x - hole.x) * (x - hole.x) + (z - hole.z) * (z - hole.z)) - frame.distanceM;
  const roll = integrateRoll(
    grid,
    reversedEntry,
    -getDecelerationMps2(stimp),
    (state) => getRadialExcessM(state) >= 0 || state.lengthM > maxLengthM
  );
  const last = roll[roll.length - 1];
  return roll.length > 1 && getRadialExcessM(last) >= 0
    ? truncateRoll(roll, findCrossing(roll[roll.length - 2], last, getRadialExcessM))
    : null;
}

import type { Roll, RollState } from './integrateRoll';
import { getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';

/** The function is nearly linear within one step, so this reaches a few micrometres. */
const CROSSING_ITERATION_COUNT = 4;

/** Cubic Hermite interpolation of the position, with its derivative as the velocity. */
function interpolateState(from: RollState, to: RollState, fraction: number): RollState {
  const stepS = to.timeS - from.timeS;
  const remainder = 1 - fraction;
  const toWeight = fraction * fraction * (3 - 2 * fraction);
  const fromVelocityS = stepS * fraction * remainder * remainder;
  const toVelocityS = -stepS * fraction * fraction * remainder;
  const toWeightRate = (6 * fraction * remainder) / stepS;
  const fromVelocityRate = remainder * (1 - 3 * fraction);
  const toVelocityRate = fraction * (3 * fraction - 2);
  const deltaX = to.x - from.x;
  const deltaZ = to.z - from.z;
  return {
    x: from.x + toWeight * deltaX + fromVelocityS * from.velocityX + toVelocityS * to.velocityX,
    z: from.z + toWeight * deltaZ + fromVelocityS * from.velocityZ + toVelocityS * to.velocityZ,
    timeS: from.timeS + fraction * stepS,
    lengthM: remainder * from.lengthM + fraction * to.lengthM,
    velocityX:
      toWeightRate * deltaX + fromVelocityRate * from.velocityX + toVelocityRate * to.velocityX,
    velocityZ:
      toWeightRate * deltaZ + fromVelocityRate * from.velocityZ + toVelocityRate * to.velocityZ,
  };
}

/** The state at which `getValue`, negative at `from` and not at `to`, is zero. */
export function findCrossing(
  from: RollState,
  to: RollState,
  getValue: (state: RollState) => number
): RollState {
  let before = from;
  let after = to;
  let crossing = to;
  for (let iteration = 0; iteration < CROSSING_ITERATION_COUNT; iteration++) {
    const valueBefore = getValue(before);
    const share = valueBefore / (valueBefore - getValue(after));
    const timeS = before.timeS + share * (after.timeS - before.timeS);
    crossing = interpolateState(from, to, (timeS - from.timeS) / (to.timeS - from.timeS));
    if (getValue(crossing) < 0) {
      before = crossing;
    } else {
      after = crossing;
    }
  }
  return crossing;
}

export function findClosestApproach(roll: Roll, target: GroundPoint): RollState {
  const getRecession = (state: RollState): number =>
    (state.x - target.x) * state.velocityX + (state.z - target.z) * state.velocityZ;
  const candidates = [roll[0], roll[roll.length - 1]];
  for (let index = 1; index < roll.length; index++) {
    if (getRecession(roll[index]) >= 0 && getRecession(roll[index - 1]) < 0) {
      candidates.push(findCrossing(roll[index - 1], roll[index], getRecession));
    }
  }
  return candidates.reduce((closest, state) =>
    getGroundDistanceM(state, target) < getGroundDistanceM(closest, target) ? state : closest
  );
}

/** The part of `roll` up to `end`, which is a state on it. */
export function truncateRoll(roll: Roll, end: RollState): Roll {
  return [...roll.filter(({ timeS }) => timeS < end.timeS), end];
}

/** Inserts the midpoint of every step. */
export function subdivideRoll(roll: Roll): Roll {
  return roll.flatMap((state, index) =>
    index === 0 ? [state] : [interpolateState(roll[index - 1], state, 0.5), state]
  );
}

/** `count` states from the first to the last, evenly spaced in time or in arc length. */
export function resampleRoll(roll: Roll, key: 'timeS' | 'lengthM', count: number): Roll {
  const last = roll[roll.length - 1];
  const states = [roll[0]];
  let index = 1;
  for (let sample = 1; sample < count - 1 && last[key] > 0; sample++) {
    const value = (last[key] * sample) / (count - 1);
    while (roll[index][key] < value) {
      index++;
    }
    const from = roll[index - 1];
    const to = roll[index];
    states.push(interpolateState(from, to, (value - from[key]) / (to[key] - from[key])));
  }
  states.push(last);
  return states;
}

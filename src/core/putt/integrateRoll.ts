import { ROLLING_GRAVITY_MPS2 } from './physics';
import type { GroundPoint } from '../geometry/types';
import { sampleGradient } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

/** With its midpoint stages, a step samples the gradient about every 1.5 cells. */
const MAX_STEP_M = 0.15;
/** The greatest relative change of velocity per step. Friction turns abruptly at low speed. */
const MAX_VELOCITY_CHANGE = 0.4;
/** At this speed the ball has about 0.1 mm left to roll. */
const REST_SPEED_MPS = 0.01;
/** Bounds the time of one roll. A 25 m putt takes about 200 steps. */
const MAX_STEP_COUNT = 800;

export interface RollState extends GroundPoint {
  readonly timeS: number;
  /** Arc length since the start. */
  readonly lengthM: number;
  readonly velocityX: number;
  readonly velocityZ: number;
}

/** The states at the integrator's steps. Never empty. */
export type Roll = readonly RollState[];

export function createStartState(
  position: GroundPoint,
  direction: GroundPoint,
  speedMps: number
): RollState {
  const { x, z } = position;
  const velocityX = speedMps * direction.x;
  const velocityZ = speedMps * direction.z;
  return { x, z, timeS: 0, lengthM: 0, velocityX, velocityZ };
}

export function getSpeedMps({ velocityX, velocityZ }: RollState): number {
  return Math.sqrt(velocityX * velocityX + velocityZ * velocityZ);
}

/**
 * Rolls a ball until it rests or `isFinished` accepts a state. A negative `decelerationMps2` runs
 * time backward. Over unknown cells the last known gradient applies, so the caller decides which
 * part of the roll must lie within the scan.
 */
export function integrateRoll(
  grid: TerrainGrid,
  start: RollState,
  decelerationMps2: number,
  isFinished: (state: RollState) => boolean
): Roll {
  const gradient = { x: 0, z: 0 };
  const roll = [start];
  let state = start;
  while (roll.length <= MAX_STEP_COUNT && getSpeedMps(state) > REST_SPEED_MPS) {
    state = advanceState(grid, state, decelerationMps2, gradient);
    roll.push(state);
    if (isFinished(state)) {
      break;
    }
  }
  return roll;
}

/** Where in the step the next stage is evaluated, and the weight of each stage. */
const NEXT_STAGE_FRACTIONS = [0.5, 0.5, 1, 0];
const STAGE_WEIGHTS = [1 / 6, 1 / 3, 1 / 3, 1 / 6];

/** One step of the classical fourth-order Runge-Kutta method. Overwrites `gradient`. */
function advanceState(
  grid: TerrainGrid,
  state: RollState,
  decelerationMps2: number,
  gradient: { x: number; z: number }
): RollState {
  let { x, z, velocityX, velocityZ, lengthM } = state;
  let stageX = x;
  let stageZ = z;
  let stageVelocityX = velocityX;
  let stageVelocityZ = velocityZ;
  let stepS = 0;
  for (let stage = 0; stage < 4; stage++) {
    sampleGradient(grid, stageX, stageZ, gradient);
    const speedMps = Math.sqrt(stageVelocityX * stageVelocityX + stageVelocityZ * stageVelocityZ);
    const friction = decelerationMps2 / speedMps;
    const accelerationX = -friction * stageVelocityX - ROLLING_GRAVITY_MPS2 * gradient.x;
    const accelerationZ = -friction * stageVelocityZ - ROLLING_GRAVITY_MPS2 * gradient.z;
    if (stage === 0) {
      stepS = chooseStepS(speedMps, decelerationMps2, gradient);
    }
    const weightS = STAGE_WEIGHTS[stage] * stepS;
    x += weightS * stageVelocityX;
    z += weightS * stageVelocityZ;
    velocityX += weightS * accelerationX;
    velocityZ += weightS * accelerationZ;
    lengthM += weightS * speedMps;
    const offsetS = NEXT_STAGE_FRACTIONS[stage] * stepS;
    stageX = state.x + offsetS * stageVelocityX;
    stageZ = state.z + offsetS * stageVelocityZ;
    stageVelocityX = state.velocityX + offsetS * accelerationX;
    stageVelocityZ = state.velocityZ + offsetS * accelerationZ;
  }
  return { x, z, timeS: state.timeS + stepS, lengthM, velocityX, velocityZ };
}

function chooseStepS(speedMps: number, decelerationMps2: number, gradient: GroundPoint): number {
  const slope = Math.sqrt(gradient.x * gradient.x + gradient.z * gradient.z);
  const maxAccelerationMps2 = Math.abs(decelerationMps2) + ROLLING_GRAVITY_MPS2 * slope;
  return Math.min(MAX_STEP_M / speedMps, (MAX_VELOCITY_CHANGE * speedMps) / maxAccelerationMps2);
}

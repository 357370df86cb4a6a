import { createStartState, getSpeedMps, integrateRoll, type Roll } from './integrateRoll';
import { getMaxRollLengthM, toAimHeadingRad, toDirection, type Launch } from './launch';
import { getCaptureRadiusM, getDecelerationMps2 } from './physics';
import { findClosestApproach, truncateRoll } from './sampleRoll';
import { isHeightKnown } from './sampleSurface';
import { createPuttFrame, getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { TerrainGrid } from '../terrain/types';

export interface RollResult {
  /** The whole roll, as if there were no hole. */
  readonly path: Roll;
  /** The roll up to its closest approach to the hole. */
  readonly approachPath: Roll;
  /** From the ball's centre to the hole's centre. */
  readonly closestApproachM: number;
  /** The closest approach under which the ball drops at the speed that it has there. */
  readonly captureRadiusM: number;
  readonly isHoled: boolean;
  /** False when `approachPath` crosses unknown cells. */
  readonly isWithinScan: boolean;
}

export function simulateRoll(
  grid: TerrainGrid,
  ball: GroundPoint,
  hole: GroundPoint,
  stimp: number,
  launch: Launch
): RollResult {
  const frame = createPuttFrame(ball, hole);
  const direction = toDirection(frame, toAimHeadingRad(frame, launch.aimOffsetCm));
  const maxLengthM = getMaxRollLengthM(frame);
  const path = integrateRoll(
    grid,
    createStartState(ball, direction, launch.speedMps),
    getDecelerationMps2(stimp),
    (state) => state.lengthM > maxLengthM
  );
  const closestState = findClosestApproach(path, hole);
  const approachPath = truncateRoll(path, closestState);
  const closestApproachM = getGroundDistanceM(closestState, hole);
  const captureRadiusM = getCaptureRadiusM(getSpeedMps(closestState));
  return {
    path,
    approachPath,
    closestApproachM,
    captureRadiusM,
    isHoled: closestApproachM < captureRadiusM,
    isWithinScan: approachPath.every((state) => isHeightKnown(grid, state)),
  };
}

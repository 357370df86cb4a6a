import { describeBreak, type BreakShape } from './describeBreak';
import { isHeightKnown } from './sampleSurface';
import { simulateRoll, type RollResult } from './simulateRoll';
import { toStoredPath } from './toPathPoints';
import type { AimTrial, PuttRead, Side } from './types';
import { HOLE_DIAMETER_M } from '../dimensions';
import { createPuttFrame, toLineOffset } from '../geometry/ground';
import type { TerrainGrid } from '../terrain/types';

/** The low side is the one toward which the ball turns last. */
const LOW_SIDES: Record<BreakShape, Side | null> = {
  straight: null,
  leftToRight: 'right',
  rightToLeft: 'left',
  doubleLeftThenRight: 'right',
  doubleRightThenLeft: 'left',
};

/** Rolls `aimOffsetCm` at the read's launch speed. The path ends where the scan does. */
export function tryAim(grid: TerrainGrid, read: PuttRead, aimOffsetCm: number): AimTrial {
  const launch = { aimOffsetCm, speedMps: read.result.launchSpeedMps };
  const roll = simulateRoll(grid, read.ball, read.hole, read.stimp, launch);
  const path = roll.isHoled ? roll.approachPath : roll.path;
  const exitIndex = path.findIndex((state, index) => index > 0 && !isHeightKnown(grid, state));
  return {
    verdict: roll.isHoled ? 'drops' : getMissSide(read, roll),
    missCm: 100 * Math.max(0, roll.closestApproachM - HOLE_DIAMETER_M / 2),
    isWithinScan: roll.isWithinScan,
    pathPoints: toStoredPath(grid, exitIndex < 0 ? path : path.slice(0, exitIndex), read.ball.y),
  };
}

function getMissSide(read: PuttRead, { approachPath }: RollResult): AimTrial['verdict'] {
  const frame = createPuttFrame(read.ball, read.hole);
  const { rightM } = toLineOffset(frame, approachPath[approachPath.length - 1]);
  const side = rightM < 0 ? 'left' : 'right';
  const lowSide = LOW_SIDES[describeBreak(read.result.sideSlopeByThirdPct)];
  if (!lowSide) {
    return side;
  }
  return side === lowSide ? 'low' : 'high';
}

import { computeMean } from '../statistics';

/** A double break is named by the direction in which the ball turns: first left, then right. */
export type BreakShape =
  'straight' | 'leftToRight' | 'rightToLeft' | 'doubleLeftThenRight' | 'doubleRightThenLeft';

/** A smaller side slope over a third of a putt is within the scan's error. */
const MIN_SIDE_SLOPE_PCT = 0.3;
/** Over the whole putt, this slope moves the aim at 3 m by about half a ball. */
const MIN_MEAN_SIDE_SLOPE_PCT = 0.15;

/** A putt that turns three times is named by its last two turns, where the ball is slowest. */
export function describeBreak(sideSlopeByThirdPct: readonly number[]): BreakShape {
  const slopes = sideSlopeByThirdPct.filter((slopePct) => Math.abs(slopePct) >= MIN_SIDE_SLOPE_PCT);
  if (slopes.length === 0) {
    return describeGentleBreak(computeMean(sideSlopeByThirdPct));
  }
  const isLastTurnRight = slopes[slopes.length - 1] > 0;
  const isDouble = Math.min(...slopes) < 0 && Math.max(...slopes) > 0;
  if (isDouble) {
    return isLastTurnRight ? 'doubleLeftThenRight' : 'doubleRightThenLeft';
  }
  return isLastTurnRight ? 'leftToRight' : 'rightToLeft';
}

function describeGentleBreak(meanSideSlopePct: number): BreakShape {
  if (Math.abs(meanSideSlopePct) < MIN_MEAN_SIDE_SLOPE_PCT) {
    return 'straight';
  }
  return meanSideSlopePct > 0 ? 'leftToRight' : 'rightToLeft';
}

import { findRoot, type Evaluation } from './findRoot';
import { toAimHeadingRad, toAimOffsetCm, type Putt } from './launch';
import { simulateRoll, type RollResult } from './simulateRoll';
import type { PuttSolution } from './solvePutt';
import type { Side } from './types';
import { createPuttFrame } from '../geometry/ground';
import type { Steps } from '../steps';

const EDGE_TOLERANCE_M = 0.0002;
/** Stays short of a right angle, where the aim offset is infinite. */
const MAX_HEADING_RAD = 1.5;

interface MarginEdge {
  readonly aimOffsetCm: number;
  readonly roll: RollResult;
}

/** The widest aim toward `side` of the solution that still drops at the solved speed. */
export function* solveMarginEdge(
  { grid, ball, hole, stimp }: Putt,
  { launch, roll: solvedRoll }: PuttSolution,
  side: Side
): Steps<MarginEdge> {
  const frame = createPuttFrame(ball, hole);
  const sign = side === 'left' ? -1 : 1;
  const solvedHeadingRad = toAimHeadingRad(frame, launch.aimOffsetCm);
  // The fallback when the residual is discontinuous at the edge, as at the crest of a tier.
  let widestHoled = { aimOffsetCm: launch.aimOffsetCm, roll: solvedRoll };

  // The residual is offset by the tolerance, so that the search ends on an aim that drops.
  function* evaluateDeviation(deviationRad: number): Steps<Evaluation<MarginEdge>> {
    const aimOffsetCm = toAimOffsetCm(frame, solvedHeadingRad + sign * deviationRad);
    const roll = simulateRoll(grid, ball, hole, stimp, { ...launch, aimOffsetCm });
    const value = { aimOffsetCm, roll };
    if (roll.isHoled) {
      widestHoled = value;
    }
    yield;
    return { residual: roll.closestApproachM - roll.captureRadiusM + EDGE_TOLERANCE_M, value };
  }
  const flatDeviationRad = solvedRoll.captureRadiusM / frame.distanceM;
  const edge = yield* findRoot(evaluateDeviation, {
    start: flatDeviationRad,
    min: 0,
    max: MAX_HEADING_RAD - sign * solvedHeadingRad,
    initialSlope: frame.distanceM,
    maxStep: flatDeviationRad,
    tolerance: EDGE_TOLERANCE_M,
  });
  return edge ?? widestHoled;
}

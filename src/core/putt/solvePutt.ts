import { explainFailure } from './explainFailure';
import { findRoot, type Evaluation } from './findRoot';
import { toAimOffsetCm, type Launch, type Putt } from './launch';
import { getFrictionLimitPct } from './physics';
import { isHeightKnown, sampleSlopePct } from './sampleSurface';
import { simulateRoll, type RollResult } from './simulateRoll';
import { traceBackward, type BackwardTrace } from './traceBackward';
import type { ReadFailure } from './types';
import { createPuttFrame, getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';
import type { TerrainGrid } from '../terrain/types';

/** How close the backward trace must pass to the ball. */
const MISS_TOLERANCE_M = 0.0002;
/** How close the forward roll of a solution must pass to the hole's centre. */
const MAX_ACCEPTED_MISS_M = 0.02;
/** 150 degrees. Beyond it the ball would roll past the hole and come back. */
const MAX_ENTRY_HEADING_RAD = (5 * Math.PI) / 6;
/** 80 degrees. An aim offset, which grows with the tangent, cannot describe a wider aim. */
const MAX_AIM_HEADING_RAD = (4 * Math.PI) / 9;
const MAX_HEADING_STEP_RAD = 0.7;
/** Intervals of 10 degrees. */
const SWEEP_INTERVAL_COUNT = 30;
/** Bounds the work. A longer roll would exceed the integrator's step limit. */
const MAX_SOLVED_DISTANCE_M = 100;

export interface PuttSolution {
  readonly status: 'ok';
  readonly launch: Launch;
  readonly roll: RollResult;
}

/** The entry headings to search. `sign` is -1 where the miss decreases with the heading. */
interface HeadingInterval {
  readonly min: number;
  readonly max: number;
  readonly sign: number;
}

interface Sweep {
  readonly signChanges: readonly HeadingInterval[];
  /** The trace that starts nearest the ball. */
  readonly nearestTrace: BackwardTrace | null;
}

/**
 * Finds the launch that crosses the hole's centre and stops 0.3 m past it. The overshoot
 * fixes the speed at the hole, so tracing backward leaves one unknown: the entry heading.
 */
export function* solvePutt(
  grid: TerrainGrid,
  ball: GroundPoint,
  hole: GroundPoint,
  stimp: number
): Steps<PuttSolution | ReadFailure> {
  const putt = { grid, ball, hole, stimp };
  const distanceM = getGroundDistanceM(ball, hole);
  if (!(distanceM > 0 && distanceM < MAX_SOLVED_DISTANCE_M && stimp > 0)) {
    return { status: 'noSolution' };
  }
  const allHeadings = { min: -MAX_ENTRY_HEADING_RAD, max: MAX_ENTRY_HEADING_RAD, sign: 1 };
  const direct = yield* findTrace(putt, allHeadings);
  const directSolution = direct && verifyTrace(putt, direct);
  if (directSolution) {
    return directSolution;
  }
  // An undulating surface admits several lines, and the search above may have missed the scanned one.
  const traces = direct ? [direct] : [];
  const sweep = yield* sweepHeadings(putt);
  for (const interval of sweep.signChanges) {
    const trace = yield* findTrace(putt, interval);
    if (trace) {
      traces.push(trace);
    }
  }
  traces.sort(
    (first, second) => Math.abs(first.launchHeadingRad) - Math.abs(second.launchHeadingRad)
  );
  for (const trace of traces) {
    const solution = verifyTrace(putt, trace);
    if (solution) {
      return solution;
    }
    yield;
  }
  return explainFailure(putt, traces, sweep.nearestTrace);
}

/** A trace that starts at the ball, with an aim that can be stated and a resting point. */
function* findTrace(putt: Putt, { min, max, sign }: HeadingInterval): Steps<BackwardTrace | null> {
  function* evaluateHeading(entryHeadingRad: number): Steps<Evaluation<BackwardTrace> | null> {
    const trace = yield* traceBackward(putt, entryHeadingRad);
    return trace && { residual: sign * trace.missM, value: trace };
  }
  const trace = yield* findRoot(evaluateHeading, {
    start: (min + max) / 2,
    min,
    max,
    initialSlope: getGroundDistanceM(putt.ball, putt.hole),
    maxStep: MAX_HEADING_STEP_RAD,
    tolerance: MISS_TOLERANCE_M,
  });
  return trace && Math.abs(trace.launchHeadingRad) <= MAX_AIM_HEADING_RAD && canRest(putt, trace)
    ? trace
    : null;
}

/** A ball also halts, for an instant, at the top of its climb on a slope that it rolls back down. */
function canRest({ grid, hole, stimp }: Putt, { overshootPath }: BackwardTrace): boolean {
  const lastKnownPoint = overshootPath.filter((state) => isHeightKnown(grid, state)).pop() ?? hole;
  return sampleSlopePct(grid, lastKnownPoint) < getFrictionLimitPct(stimp);
}

/** Rolls the traced launch forward, and accepts it if it reaches the hole within the scan. */
function verifyTrace({ grid, ball, hole, stimp }: Putt, trace: BackwardTrace): PuttSolution | null {
  const launch = {
    aimOffsetCm: toAimOffsetCm(createPuttFrame(ball, hole), trace.launchHeadingRad),
    speedMps: trace.launchSpeedMps,
  };
  const roll = simulateRoll(grid, ball, hole, stimp, launch);
  return roll.isWithinScan && roll.closestApproachM <= MAX_ACCEPTED_MISS_M
    ? { status: 'ok', launch, roll }
    : null;
}

function* sweepHeadings(putt: Putt): Steps<Sweep> {
  const widthRad = (2 * MAX_ENTRY_HEADING_RAD) / SWEEP_INTERVAL_COUNT;
  const signChanges: HeadingInterval[] = [];
  let nearestTrace: BackwardTrace | null = null;
  let previousMissM = NaN;
  for (let index = 0; index <= SWEEP_INTERVAL_COUNT; index++) {
    const headingRad = index * widthRad - MAX_ENTRY_HEADING_RAD;
    const trace = yield* traceBackward(putt, headingRad);
    const missM = trace?.missM ?? NaN;
    if (Math.abs(missM) < Math.abs(nearestTrace?.missM ?? Infinity)) {
      nearestTrace = trace;
    }
    if (previousMissM * missM <= 0) {
      const sign = Math.sign(missM - previousMissM);
      signChanges.push({ min: headingRad - widthRad, max: headingRad, sign });
    }
    previousMissM = missM;
  }
  return { signChanges, nearestTrace };
}

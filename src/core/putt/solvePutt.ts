import { isHeightKnown } from './drapePoints';
import { findRoot } from './findRoot';
import { toAimOffsetCm, type Launch } from './launch';
import { getFrictionLimitPct, OVERSHOOT_M } from './physics';
import { simulateRoll, type RollResult } from './simulateRoll';
import { traceBackward, type BackwardTrace, type Putt } from './traceBackward';
import type { ReadFailure } from './types';
import {
  createPuttFrame,
  getGroundDistanceM,
  toGroundPoint,
  toLineOffset,
} from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';
import { sampleGradient } from '../terrain/grid';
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
const SLOPE_SAMPLE_SPACING_M = 0.1;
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

/**
 * Finds the launch that crosses the hole's centre and stops `OVERSHOOT_M` past it. The overshoot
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
  const direct = yield* solveWithin(putt, allHeadings);
  if (direct?.roll.isWithinScan) {
    return direct;
  }
  // Humps and hollows admit several lines, and the search above may have missed the scanned one.
  const solutions = direct ? [direct] : [];
  for (const interval of yield* findSignChanges(putt)) {
    const solution = yield* solveWithin(putt, interval);
    if (solution) {
      solutions.push(solution);
    }
  }
  solutions.sort((a, b) => Math.abs(a.launch.aimOffsetCm) - Math.abs(b.launch.aimOffsetCm));
  return solutions.find(({ roll }) => roll.isWithinScan) ?? explainFailure(putt, solutions[0]);
}

function* solveWithin(putt: Putt, { min, max, sign }: HeadingInterval): Steps<PuttSolution | null> {
  const traces: (BackwardTrace | null)[] = [];
  function* computeMissM(entryHeadingRad: number): Steps<number> {
    const trace = yield* traceBackward(putt, entryHeadingRad);
    traces.push(trace);
    return trace ? sign * trace.missM : NaN;
  }
  const root = yield* findRoot(computeMissM, {
    start: (min + max) / 2,
    min,
    max,
    initialSlope: getGroundDistanceM(putt.ball, putt.hole),
    maxStep: MAX_HEADING_STEP_RAD,
    tolerance: MISS_TOLERANCE_M,
  });
  const trace = traces[traces.length - 1];
  return root !== null && trace ? verifyTrace(putt, trace) : null;
}

/** Rolls the traced launch forward, and accepts it if it crosses the hole and can rest beyond. */
function verifyTrace({ grid, ball, hole, stimp }: Putt, trace: BackwardTrace): PuttSolution | null {
  const launch = {
    aimOffsetCm: toAimOffsetCm(createPuttFrame(ball, hole), trace.launchHeadingRad),
    speedMps: trace.launchSpeedMps,
  };
  const roll = simulateRoll(grid, ball, hole, stimp, launch);
  const lastKnownState = roll.path.filter((state) => isHeightKnown(grid, state)).pop() ?? hole;
  const isAccepted =
    Math.abs(trace.launchHeadingRad) <= MAX_AIM_HEADING_RAD &&
    roll.closestApproachM <= MAX_ACCEPTED_MISS_M &&
    sampleSlopePct(grid, lastKnownState) < getFrictionLimitPct(stimp);
  return isAccepted ? { status: 'ok', launch, roll } : null;
}

function* findSignChanges(putt: Putt): Steps<HeadingInterval[]> {
  const widthRad = (2 * MAX_ENTRY_HEADING_RAD) / SWEEP_INTERVAL_COUNT;
  const intervals: HeadingInterval[] = [];
  let previousMissM = NaN;
  for (let index = 0; index <= SWEEP_INTERVAL_COUNT; index++) {
    const headingRad = index * widthRad - MAX_ENTRY_HEADING_RAD;
    const missM = (yield* traceBackward(putt, headingRad))?.missM ?? NaN;
    if (previousMissM * missM <= 0) {
      const sign = Math.sign(missM - previousMissM);
      intervals.push({ min: headingRad - widthRad, max: headingRad, sign });
    }
    previousMissM = missM;
  }
  return intervals;
}

/** `extrapolated` is a solution whose path crosses unknown cells. */
function explainFailure(putt: Putt, extrapolated: PuttSolution | undefined): ReadFailure {
  const frame = createPuttFrame(putt.ball, putt.hole);
  if (extrapolated) {
    const rightSumM = extrapolated.roll.approachPath
      .filter((state) => !isHeightKnown(putt.grid, state))
      .reduce((sumM, state) => sumM + toLineOffset(frame, state).rightM, 0);
    return { status: 'pathOutOfBounds', side: rightSumM < 0 ? 'left' : 'right' };
  }
  let slopePct = 0;
  for (let alongM = 0; alongM <= frame.distanceM + OVERSHOOT_M; alongM += SLOPE_SAMPLE_SPACING_M) {
    slopePct = Math.max(slopePct, sampleSlopePct(putt.grid, toGroundPoint(frame, alongM, 0)));
  }
  const limitPct = getFrictionLimitPct(putt.stimp);
  return slopePct >= limitPct
    ? { status: 'slopeExceedsFriction', slopePct, limitPct }
    : { status: 'noSolution' };
}

/** 0 where the surface is unknown. */
function sampleSlopePct(grid: TerrainGrid, { x, z }: GroundPoint): number {
  const gradient = { x: 0, z: 0 };
  sampleGradient(grid, x, z, gradient);
  return 100 * Math.hypot(gradient.x, gradient.z);
}

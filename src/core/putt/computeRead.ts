import { computeAimWeights } from './aimSensitivity';
import { computeElevationProfileCm, computeSideSlopeByThirdPct } from './corridorProfile';
import { computeEffectiveDistanceM } from './effectiveDistance';
import type { RollState } from './integrateRoll';
import { toHeadingRad, type Putt } from './launch';
import { isSteepTerrain, MAX_DISTANCE_M, MIN_DISTANCE_M } from './limits';
import { getFlatRollDistanceM } from './physics';
import { solveMarginEdge } from './solveMargin';
import { solvePutt, type PuttSolution } from './solvePutt';
import { countTimedPoints, toStoredPath, toTimedPath } from './toPathPoints';
import type { PuttRead, ReadFailure, ReadOutcome } from './types';
import {
  createPuttFrame,
  getGroundDistanceM,
  toLineOffset,
  type PuttFrame,
} from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import { STIMP_RANGE } from '../settings/settings';
import type { Steps } from '../steps';
import {
  computeCoveragePct,
  fitCorridorPlane,
  MIN_COVERAGE_PCT,
  type CorridorPlane,
} from '../terrain/corridor';
import { sampleHeight } from '../terrain/grid';
import type { SurfaceEstimate } from '../terrain/types';

/** Keeps a putt of exactly a limit's length in range despite rounding. */
const DISTANCE_EPSILON_M = 1e-6;
/** The half-width of a normal distribution's central 90%, in standard deviations. */
const INTERVAL_90_SIGMAS = 1.645;

interface ReadRequest {
  readonly surface: SurfaceEstimate;
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly stimp: number;
}

/** What is known of a putt apart from its solution. */
interface CorridorSummary extends CorridorPlane {
  readonly coveragePct: number;
  readonly aimUncertaintyCm: number;
}

export function* computeRead(request: ReadRequest): Steps<ReadOutcome> {
  const plane = fitCorridorPlane(request.surface.grid, request.ball, request.hole);
  yield;
  const outcome = validateRequest(request) ?? (yield* solveRead(request, plane));
  return { ...outcome, isSteepTerrain: plane !== null && isSteepTerrain(plane) };
}

function validateRequest({ ball, hole, stimp }: ReadRequest): ReadFailure | null {
  const distanceM = getGroundDistanceM(ball, hole);
  if (!(Number.isFinite(distanceM) && stimp >= STIMP_RANGE.min && stimp <= STIMP_RANGE.max)) {
    return { status: 'noSolution' };
  }
  if (distanceM < MIN_DISTANCE_M - DISTANCE_EPSILON_M) {
    return { status: 'distanceTooShort', distanceM };
  }
  if (distanceM > MAX_DISTANCE_M + DISTANCE_EPSILON_M) {
    return { status: 'distanceTooLong', distanceM };
  }
  return null;
}

/** Scan failures take precedence, since a solution on an unreliable surface is meaningless. */
function* solveRead(
  { surface, ball, hole, stimp }: ReadRequest,
  plane: CorridorPlane | null
): Steps<ReadFailure | { status: 'ok'; read: PuttRead }> {
  const { grid } = surface;
  const coveragePct = computeCoveragePct(grid, ball, hole);
  if (coveragePct < MIN_COVERAGE_PCT || !plane) {
    return { status: 'insufficientCoverage', coveragePct };
  }
  yield;
  if (!surface.assessCorridor(ball, hole).isConsistent) {
    return { status: 'inconsistentScan' };
  }
  yield;
  const solution = yield* solvePutt(grid, ball, hole, stimp);
  if (solution.status !== 'ok') {
    return solution;
  }
  yield;
  const putt = { grid, ball, hole, stimp };
  const weights = yield* computeAimWeights(putt, solution);
  const varianceCm2 = yield* surface.computeGradientVariance(weights);
  const aimUncertaintyCm = INTERVAL_90_SIGMAS * Math.sqrt(varianceCm2);
  if (!Number.isFinite(aimUncertaintyCm)) {
    return { status: 'inconsistentScan' };
  }
  yield;
  const read = yield* createRead(putt, solution, { ...plane, coveragePct, aimUncertaintyCm });
  return { status: 'ok', read };
}

function* createRead(
  putt: Putt,
  solution: PuttSolution,
  summary: CorridorSummary
): Steps<PuttRead> {
  const { grid, ball, hole, stimp } = putt;
  const { launch } = solution;
  const { approachPath } = solution.roll;
  const frame = createPuttFrame(ball, hole);
  const left = yield* solveMarginEdge(putt, solution, 'left');
  const right = yield* solveMarginEdge(putt, solution, 'right');
  const sideSlopeByThirdPct = computeSideSlopeByThirdPct(grid, frame, summary.sideSlopePct);
  yield;
  const ballY = sampleHeight(grid, ball.x, ball.z);
  const pointCount = countTimedPoints(approachPath);
  const timedPath = toTimedPath(grid, approachPath, pointCount, ballY);
  const offsetsM = timedPath.map((point) => Math.abs(toLineOffset(frame, point).rightM));
  return {
    ball: { x: ball.x, y: ballY, z: ball.z },
    hole: { x: hole.x, y: timedPath[timedPath.length - 1].y, z: hole.z },
    stimp,
    timedPath,
    marginPaths: {
      left: toTimedPath(grid, left.roll.approachPath, pointCount, ballY),
      right: toTimedPath(grid, right.roll.approachPath, pointCount, ballY),
    },
    result: {
      ...summary,
      distanceM: frame.distanceM,
      effectiveDistanceM: computeEffectiveDistanceM(
        frame.distanceM,
        summary.frontBackSlopePct,
        stimp
      ),
      aimOffsetCm: launch.aimOffsetCm,
      breakCm: 100 * Math.max(...offsetsM),
      pathPoints: toStoredPath(grid, approachPath, ballY),
      launchSpeedMps: launch.speedMps,
      flatRollDistanceM: getFlatRollDistanceM(launch.speedMps, stimp),
      aimOffsetRangeCm: { min: left.aimOffsetCm, max: right.aimOffsetCm },
      entryClockHour: getEntryClockHour(frame, approachPath[approachPath.length - 1]),
      sideSlopeByThirdPct,
      elevationProfileCm: computeElevationProfileCm(grid, frame),
    },
  };
}

/** A ball that heads to the right enters from the left, which is past 6 o'clock. */
function getEntryClockHour(frame: PuttFrame, entry: RollState): number {
  const headingRad = toHeadingRad(frame, entry.velocityX, entry.velocityZ);
  return 6 + Math.round((6 * headingRad) / Math.PI) || 12;
}

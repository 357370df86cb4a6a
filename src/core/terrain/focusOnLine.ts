import type { SurfaceState } from './fit/fitSurface';
import type { KeyframeFit } from './fit/keyframeFit';
import { forEachInSteps } from './forEachInSteps';
import type { Keyframe } from './frames/keyframe';
import {
  areBoundsNear,
  EMPTY_BOUNDS,
  extendBounds,
  getSpanCenter,
  LATTICE_SIZE,
  type LatticeBounds,
} from './lattice';
import type { GroundLine } from './types';
import { createPuttFrame, getGroundDistanceM, toLineOffset } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import { clamp } from '../statistics';
import type { Steps } from '../steps';

/** The keyframe budget of a line: a little more than a slow round trip of its length gives. */
const BASE_KEYFRAME_COUNT = 25;
const KEYFRAMES_PER_METRE = 5.5;
/** The zone reaches this far from the line. It widens with the length, as the break does. */
const BASE_ZONE_RADIUS_M = 1.9;
const ZONE_RADIUS_PER_METRE = 0.05;
const KEYFRAMES_PER_STEP = 100;
const ROWS_PER_STEP = 20;

/** A part of a scan that can be fitted on its own. */
export interface FocusedScan {
  readonly keyframes: readonly Keyframe[];
  /** The given state, with the fits that belong to `keyframes`. */
  readonly state: SurfaceState;
}

function getKeyframeBudget({ ball, hole }: GroundLine): number {
  return Math.round(BASE_KEYFRAME_COUNT + KEYFRAMES_PER_METRE * getGroundDistanceM(ball, hole));
}

/** The spans of `bounds` near the line, each with its closeness: 1 on the line, 0 at the edge. */
function* findZone(
  origin: GroundPoint,
  bounds: LatticeBounds,
  { ball, hole }: GroundLine
): Steps<Map<number, number>> {
  const frame = createPuttFrame(ball, hole);
  const radiusM = BASE_ZONE_RADIUS_M + ZONE_RADIUS_PER_METRE * frame.distanceM;
  const zone = new Map<number, number>();
  for (let row = bounds.minRow; row <= bounds.maxRow; row++) {
    for (let column = bounds.minColumn; column <= bounds.maxColumn; column++) {
      const { alongM, rightM } = toLineOffset(frame, getSpanCenter(origin, column, row));
      const closeness =
        1 - Math.hypot(alongM - clamp(alongM, 0, frame.distanceM), rightM) / radiusM;
      if (closeness > 0) {
        zone.set(row * LATTICE_SIZE + column, closeness);
      }
    }
    if (row % ROWS_PER_STEP === 0) {
      yield;
    }
  }
  return zone;
}

/** The keyframes that saw the zone best, oldest first. Those of the current epoch take priority. */
function* selectKeyframes(
  keyframes: readonly Keyframe[],
  zone: ReadonlyMap<number, number>,
  maxCount: number
): Steps<Keyframe[]> {
  const zoneBounds = extendBounds(EMPTY_BOUNDS, zone.keys());
  const nearby = keyframes.filter(({ bounds }) => areBoundsNear(bounds, zoneBounds, 0));
  const candidates: { keyframe: Keyframe; score: number }[] = [];
  yield* forEachInSteps(nearby, KEYFRAMES_PER_STEP, (keyframe) => {
    const score = keyframe.patches.reduce(
      (sum, { span, weight }) => sum + weight * (zone.get(span) ?? 0),
      0
    );
    if (score > 0) {
      candidates.push({ keyframe, score });
    }
  });
  return candidates
    .sort(
      (first, second) => second.keyframe.epoch - first.keyframe.epoch || second.score - first.score
    )
    .slice(0, maxCount)
    .map(({ keyframe }) => keyframe)
    .sort((first, second) => first.timeS - second.timeS);
}

/** Cuts a long scan down to what it saw of the ground around `line`. Null when it saw none. */
export function* focusOnLine(
  scan: FocusedScan,
  origin: GroundPoint,
  bounds: LatticeBounds,
  line: GroundLine
): Steps<FocusedScan | null> {
  const zone = yield* findZone(origin, bounds, line);
  const selected = yield* selectKeyframes(scan.keyframes, zone, getKeyframeBudget(line));
  const keyframes: Keyframe[] = [];
  const keyframeFits = new Map<Keyframe, KeyframeFit>();
  yield* forEachInSteps(selected, KEYFRAMES_PER_STEP, (keyframe) => {
    const isInZone = (_: unknown, index: number): boolean => zone.has(keyframe.patches[index].span);
    const clipped = { ...keyframe, patches: keyframe.patches.filter(isInZone) };
    const fit = scan.state.keyframeFits.get(keyframe);
    keyframes.push(clipped);
    if (fit) {
      keyframeFits.set(clipped, { ...fit, residualScores: fit.residualScores.filter(isInZone) });
    }
  });
  return keyframes.length > 0 ? { keyframes, state: { ...scan.state, keyframeFits } } : null;
}

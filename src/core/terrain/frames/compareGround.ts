import type { Patch, PatchesBySpan } from './patch';
import { PlaneFit } from '../PlaneFit';

import { computeMedian } from '~/core/statistics';

/** Patches of one span compare in height only when their centroids are this close, in spans. */
const MAX_RISE_CENTROID_SHIFT = 0.3;
const MAX_TILT_CENTROID_SHIFT = 0.12;
/** About three square metres. A smaller overlap gives a tilt that is mostly noise. */
const MIN_TILT_PAIR_COUNT = 12;

interface PatchPair {
  readonly patch: Patch;
  readonly riseM: number;
}

function pairPatches(
  previous: PatchesBySpan,
  current: PatchesBySpan,
  maxShift: number
): PatchPair[] {
  const pairs: PatchPair[] = [];
  current.forEach((patch, span) => {
    const other = previous.get(span);
    if (other && Math.hypot(patch.u - other.u, patch.v - other.v) < maxShift) {
      pairs.push({ patch, riseM: patch.heightM - other.heightM });
    }
  });
  return pairs;
}

/** The median rise from `previous` to `current` on the spans that both saw. NaN without any. */
export function measureRiseM(previous: PatchesBySpan, current: PatchesBySpan): number {
  const pairs = pairPatches(previous, current, MAX_RISE_CENTROID_SHIFT);
  return computeMedian(pairs.map((pair) => pair.riseM));
}

/** The slope of the rise from `previous` to `current`. Null when they overlap too little. */
export function measureTiltChange(previous: PatchesBySpan, current: PatchesBySpan): number | null {
  const pairs = pairPatches(previous, current, MAX_TILT_CENTROID_SHIFT);
  const plane = new PlaneFit();
  for (const { patch, riseM } of pairs) {
    plane.addPoint(patch.offsetXM, patch.offsetZM, riseM, patch.weight);
  }
  const slopes = pairs.length >= MIN_TILT_PAIR_COUNT ? plane.getSlopes() : null;
  return slopes && Math.hypot(slopes.a, slopes.b);
}

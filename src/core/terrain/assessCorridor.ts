import type { SurfaceFit } from './fit/fitSurface';
import { isDoubtful } from './fit/keyframeFit';
import {
  areBoundsNear,
  EMPTY_BOUNDS,
  extendBounds,
  getSpanIndex,
  LATTICE_SIZE,
  SPAN_SIZE_M,
} from './lattice';
import type { CorridorQuality } from './types';
import { createPuttFrame, toGroundPoint, type PuttFrame } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';

/** A view faces a direction when its heading is within 60° of it. */
const MIN_FACING_COSINE = 0.5;
/** About a third of what one keyframe gives a span at a range of 2.5 m, in 1/m². */
const MIN_SEEN_WEIGHT = 10_000;
/** A span is in doubt when keyframes that fit badly hold more than this share of its weight. */
const MAX_DOUBTFUL_WEIGHT_SHARE = 0.35;
/** The corridor is inconsistent when more than this share of its spans is in doubt. */
const MAX_DOUBTFUL_SPAN_SHARE = 0.25;
/** The doubt about gravity that a recent jump in tilt leaves must fade to this before a read. */
const MAX_GRAVITY_SD = 0.009;

interface SpanViews {
  totalWeight: number;
  forwardWeight: number;
  reverseWeight: number;
  /** From settled frames of the current epoch. */
  currentWeight: number;
  doubtfulWeight: number;
}

function createCorridorViews(origin: GroundPoint, line: PuttFrame): Map<number, SpanViews> {
  const views = new Map<number, SpanViews>();
  const stepCount = Math.min(Math.ceil(line.distanceM / SPAN_SIZE_M), LATTICE_SIZE) || 1;
  for (let step = 0; step <= stepCount; step++) {
    const span = getSpanIndex(origin, toGroundPoint(line, (line.distanceM * step) / stepCount, 0));
    views.set(span, {
      totalWeight: 0,
      forwardWeight: 0,
      reverseWeight: 0,
      currentWeight: 0,
      doubtfulWeight: 0,
    });
  }
  return views;
}

function isSpanDoubtful({ totalWeight, currentWeight, doubtfulWeight }: SpanViews): boolean {
  const isStale = totalWeight > currentWeight && currentWeight < MIN_SEEN_WEIGHT;
  return isStale || doubtfulWeight > MAX_DOUBTFUL_WEIGHT_SHARE * currentWeight;
}

type KeyframeFits = Pick<SurfaceFit, 'keyframeFits' | 'newestKeyframe'>;

export function assessCorridor(
  { keyframeFits, newestKeyframe }: KeyframeFits,
  origin: GroundPoint,
  ball: GroundPoint,
  hole: GroundPoint
): CorridorQuality {
  const line = createPuttFrame(ball, hole);
  const viewsBySpan = createCorridorViews(origin, line);
  const corridor = extendBounds(EMPTY_BOUNDS, viewsBySpan.keys());
  keyframeFits.forEach((fit, { bounds, heading, epoch, isUnsettled, patches }) => {
    if (!areBoundsNear(bounds, corridor, 0)) {
      return;
    }
    const facing = heading.x * line.forward.x + heading.z * line.forward.z;
    for (let index = 0; index < patches.length; index++) {
      const { span, weight } = patches[index];
      const views = viewsBySpan.get(span);
      if (views) {
        const currentWeight = epoch === newestKeyframe.epoch && !isUnsettled ? weight : 0;
        views.totalWeight += weight;
        views.currentWeight += currentWeight;
        views.forwardWeight += facing > MIN_FACING_COSINE ? currentWeight : 0;
        views.reverseWeight += facing < -MIN_FACING_COSINE ? currentWeight : 0;
        views.doubtfulWeight += isDoubtful(fit) ? currentWeight : 0;
      }
    }
  });
  const spans = Array.from(viewsBySpan.values());
  const getShare = (predicate: (views: SpanViews) => boolean): number =>
    spans.filter(predicate).length / spans.length;
  return {
    isConsistent:
      newestKeyframe.gravityVariance <= MAX_GRAVITY_SD ** 2 &&
      getShare(isSpanDoubtful) <= MAX_DOUBTFUL_SPAN_SHARE,
    forwardViewShare: getShare((views) => views.forwardWeight >= MIN_SEEN_WEIGHT),
    reverseViewShare: getShare((views) => views.reverseWeight >= MIN_SEEN_WEIGHT),
  };
}

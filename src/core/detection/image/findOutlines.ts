import { getMeanRadius, getRelativeRadius } from './ellipse';
import type { Pyramid } from './pyramid';
import { findSeeds, type SearchArea, type Seed } from './seeds';
import { traceOutline, type Outline } from './traceOutline';
import { isTurfColor } from './turfColor';
import type { Steps } from '../../steps';
import type { MarkerKind } from '../types';

/** Where to look, and how much work to spend. */
export interface Search {
  readonly area: SearchArea;
  /** The pyramid levels that seed each kind. An object is about 1.5 to 5 cells across. */
  readonly cellSizes: Readonly<Record<MarkerKind, readonly number[]>>;
  /** Per kind; seeds of higher contrast come first. */
  readonly maxSeedCount: number;
}

/** Below this, too little of the edge follows a circle or an ellipse. */
const MIN_SUPPORT = 0.3;
const KINDS: readonly MarkerKind[] = ['ball', 'hole'];

/** Finds round and elliptical objects on turf. One object can have an outline of each kind. */
export function* findOutlines(pyramid: Pyramid, search: Search): Steps<Outline[]> {
  const { area, cellSizes, maxSeedCount } = search;
  const seeds = pyramid
    .filter(({ cellSize }) => KINDS.some((kind) => cellSizes[kind].includes(cellSize)))
    .flatMap((level) => findSeeds(level, area))
    .sort((first, second) => second.contrast - first.contrast);
  const outlines: Outline[] = [];
  for (const kind of KINDS) {
    let tracedSeedCount = 0;
    for (const seed of seeds) {
      const isEligible =
        tracedSeedCount < maxSeedCount &&
        cellSizes[kind].includes(seed.cellSize) &&
        (kind === 'hole' || seed.isBrighterThanTurf) &&
        !outlines.some((outline) => outline.kind === kind && isSeedOf(outline, seed));
      if (isEligible) {
        yield;
        tracedSeedCount++;
        const outline = traceOutline(pyramid, seed, kind);
        if (outline && isPlausible(outline)) {
          outlines.push(outline);
        }
      }
    }
  }
  return outlines;
}

function isPlausible({ support, turf }: Outline): boolean {
  return support >= MIN_SUPPORT && isTurfColor(turf.luma, turf.cb, turf.cr);
}

/** True when tracing `seed` would only repeat `outline`. */
function isSeedOf({ ellipse, support }: Outline, seed: Seed): boolean {
  return (
    support > 0.7 &&
    seed.cellSize < getMeanRadius(ellipse) &&
    getRelativeRadius(ellipse, seed.x, seed.y) < 1
  );
}

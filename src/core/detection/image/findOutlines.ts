import { getMeanRadius, getRelativeRadius, type Ellipse } from './ellipse';
import type { Pyramid } from './pyramid';
import { findSeeds, type SearchArea, type Seed } from './seeds';
import { traceOutline, type Outline } from './traceOutline';
import { isTurfColor } from './turfColor';
import type { Steps } from '../../steps';
import type { MarkerKind } from '../types';

/** Where to look, and how much work to spend. */
export interface Search {
  readonly area: SearchArea;
  /** The pyramid levels to search. Each finds objects of about 1.5 to 5 cells across. */
  readonly cellSizes: readonly number[];
  /** Per kind; seeds of higher contrast come first. */
  readonly maxSeedCount: number;
  /** A seed at the edge of `area` ranks as if its contrast were divided by 1 plus this. */
  readonly centerPreference: number;
  readonly isSizePlausible: (kind: MarkerKind, ellipse: Ellipse) => boolean;
}

/** Below this, too little of the edge follows a circle or an ellipse. */
const MIN_SUPPORT = 0.3;
/** Another seed cannot improve much on an outline with this support. */
const MIN_FINAL_SUPPORT = 0.7;
const KINDS: readonly MarkerKind[] = ['ball', 'hole'];

/** Finds round and elliptical objects on turf. One object can have an outline of each kind. */
export function* findOutlines(pyramid: Pyramid, search: Search): Steps<Outline[]> {
  const { area, cellSizes, maxSeedCount } = search;
  const seeds: Seed[] = [];
  for (const level of pyramid) {
    if (cellSizes.includes(level.cellSize)) {
      yield;
      findSeeds(level, area).forEach((seed) => seeds.push(seed));
    }
  }
  seeds.sort((first, second) => getPriority(second, search) - getPriority(first, search));
  const outlines: Outline[] = [];
  for (const kind of KINDS) {
    let tracedSeedCount = 0;
    for (const seed of seeds) {
      const isEligible =
        tracedSeedCount < maxSeedCount &&
        (kind === 'hole' || seed.isBrighterThanTurf) &&
        !outlines.some((outline) => outline.kind === kind && isSeedOf(outline, seed));
      if (isEligible) {
        yield;
        tracedSeedCount++;
        const outline = traceOutline(pyramid, seed, kind);
        if (outline && isPlausible(outline) && search.isSizePlausible(kind, outline.ellipse)) {
          outlines.push(outline);
        }
      }
    }
  }
  return outlines;
}

function getPriority(seed: Seed, { area, centerPreference }: Search): number {
  const offsetSquared = ((seed.x - area.x) ** 2 + (seed.y - area.y) ** 2) / area.radiusPx ** 2;
  return seed.contrast / (1 + centerPreference * offsetSquared);
}

function isPlausible({ support, turf }: Outline): boolean {
  return support >= MIN_SUPPORT && isTurfColor(turf.luma, turf.cb, turf.cr);
}

/** True when tracing `seed` would only repeat `outline`. */
function isSeedOf({ ellipse, support }: Outline, seed: Seed): boolean {
  return (
    support > MIN_FINAL_SUPPORT &&
    seed.cellSize < getMeanRadius(ellipse) &&
    getRelativeRadius(ellipse, seed.x, seed.y) < 1
  );
}

import { measureRiseM } from './compareGround';
import { findSmoothRegions } from './findSmoothRegions';
import { mergePatch, reduceToPatches, type Patch, type PatchesBySpan } from './patch';
import type { FrameSamples } from './sampleFrame';
import { PlaneFit } from '../PlaneFit';

import type { GroundPoint } from '~/core/geometry/types';
import { computeMean, computeMedian } from '~/core/statistics';

/** Far above any green, so that a ramp is measured and gets its warning; far below any wall. */
const MAX_GROUND_SLOPE = 0.4;
/** The ground is nowhere steeper than its mean by this much. The feet of objects soon are. */
const MAX_SLOPE_EXCESS = 0.22;
/** About 1% of a frame. A smaller region cannot decide where the ground is. */
const MIN_MAIN_SAMPLE_COUNT = 40;
/** Two regions are one surface when they differ by less than this plus a slope over their gap. */
const MAX_STEP_M = 0.03;
const MAX_GAP_SLOPE = 0.08;
/** A region this far above the nearest part of another is furniture. */
const MIN_FURNITURE_HEIGHT_M = 0.15;

/** The part of one frame that shows the ground. */
export interface Ground {
  readonly sampleIndices: readonly number[];
  readonly patches: PatchesBySpan;
}

export function getMeanHeightM({ patches }: Ground): number {
  return computeMean(Array.from(patches.values(), (patch) => patch.heightM));
}

function getMaxSlope(previous: Ground | null): number {
  const plane = new PlaneFit();
  previous?.patches.forEach((patch) =>
    plane.addPoint(patch.offsetXM, patch.offsetZM, patch.heightM, patch.weight)
  );
  const slopes = plane.getSlopes();
  return Math.min(
    MAX_GROUND_SLOPE,
    slopes ? MAX_SLOPE_EXCESS + Math.hypot(slopes.a, slopes.b) : Infinity
  );
}

/** How far `region` is above `base` (negative: below) beyond what a slope across the gap explains. */
function measureStepM(base: Ground, region: Ground): number {
  const basePatches = Array.from(base.patches.values());
  const steps = Array.from(region.patches.values(), (patch: Patch) => {
    let minDistanceSquared = Infinity;
    let riseM = 0;
    for (let index = 0; index < basePatches.length; index++) {
      const other = basePatches[index];
      const deltaX = patch.offsetXM - other.offsetXM;
      const deltaZ = patch.offsetZM - other.offsetZM;
      if (deltaX * deltaX + deltaZ * deltaZ < minDistanceSquared) {
        minDistanceSquared = deltaX * deltaX + deltaZ * deltaZ;
        riseM = patch.heightM - other.heightM;
      }
    }
    const explainedM = MAX_GAP_SLOPE * Math.sqrt(minDistanceSquared);
    return Math.sign(riseM) * Math.max(0, Math.abs(riseM) - explainedM);
  });
  return computeMedian(steps);
}

/** The largest region that continues `previous`, or else the largest that is not furniture. */
function findMainRegion(regions: readonly Ground[], previous: Ground | null): Ground | undefined {
  const candidates = regions
    .filter((region) => region.sampleIndices.length >= MIN_MAIN_SAMPLE_COUNT)
    .sort((first, second) => second.sampleIndices.length - first.sampleIndices.length);
  return (
    candidates.find(
      (region) => previous && Math.abs(measureRiseM(previous.patches, region.patches)) < MAX_STEP_M
    ) ??
    candidates.find((region) =>
      candidates.every(
        (other) => other === region || measureStepM(other, region) < MIN_FURNITURE_HEIGHT_M
      )
    )
  );
}

/** The main smooth region of a frame, joined with the regions at its level. Null without one. */
export function selectGround(
  samples: FrameSamples,
  origin: GroundPoint,
  previous: Ground | null
): Ground | null {
  const regions = findSmoothRegions(samples, getMaxSlope(previous)).map((sampleIndices) => ({
    sampleIndices,
    patches: reduceToPatches(samples, sampleIndices, origin),
  }));
  const main = findMainRegion(regions, previous);
  if (!main) {
    return null;
  }
  const others = regions.filter(
    (region) => region !== main && Math.abs(measureStepM(main, region)) < MAX_STEP_M
  );
  for (const region of others) {
    region.patches.forEach((patch) => mergePatch(main.patches, patch, patch.weight, patch.heightM));
  }
  const sampleIndices = main.sampleIndices.concat(...others.map((region) => region.sampleIndices));
  return { sampleIndices, patches: main.patches };
}

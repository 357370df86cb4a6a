import type { FrameSamples } from './sampleFrame';

import { computeMedian } from '~/core/statistics';

/** A step of this many median second differences is noise, not an edge. */
const NOISE_TOLERANCE_FACTOR = 3;
const MAX_NOISE_TOLERANCE_M = 0.03;
/** Coprime with the row length, so that the noise estimate draws on every column. */
const NOISE_SAMPLE_STEP = 29;
/** Smaller regions are the tops of shoes and the like, or carry no useful weight. */
const MIN_REGION_SAMPLE_COUNT = 12;

interface StepLimit {
  readonly maxSlope: number;
  readonly toleranceM: number;
}

function estimateNoiseToleranceM({ offsetsY, weights }: FrameSamples): number {
  const differences: number[] = [];
  for (let sample = 1; sample < offsetsY.length - 1; sample += NOISE_SAMPLE_STEP) {
    const difference = offsetsY[sample - 1] - 2 * offsetsY[sample] + offsetsY[sample + 1];
    if (weights[sample] > 0 && !Number.isNaN(difference)) {
      differences.push(Math.abs(difference));
    }
  }
  const toleranceM = NOISE_TOLERANCE_FACTOR * computeMedian(differences);
  return differences.length > 0 ? Math.min(toleranceM, MAX_NOISE_TOLERANCE_M) : 0;
}

/** Clears both samples of each steep pair (sample, sample + step) that starts in [start, end). */
function clearSteepPairs(
  { offsetsX, offsetsY, offsetsZ }: FrameSamples,
  isSmooth: Uint8Array,
  pairs: { start: number; end: number; step: number },
  { maxSlope, toleranceM }: StepLimit
): void {
  const { start, end, step } = pairs;
  const maxSlopeSquared = maxSlope * maxSlope;
  const toleranceSquared = toleranceM * toleranceM;
  for (let sample = start; sample < end; sample++) {
    const deltaY = offsetsY[sample + step] - offsetsY[sample];
    const excess = deltaY * deltaY - toleranceSquared;
    if (excess > 0) {
      const deltaX = offsetsX[sample + step] - offsetsX[sample];
      const deltaZ = offsetsZ[sample + step] - offsetsZ[sample];
      if (excess > maxSlopeSquared * (deltaX * deltaX + deltaZ * deltaZ)) {
        isSmooth[sample] = 0;
        isSmooth[sample + step] = 0;
      }
    }
  }
}

/** 1 for each sample that has a depth and no steep step to any of its four neighbours. */
function markSmoothSamples(samples: FrameSamples, maxSlope: number): Uint8Array {
  const { columnCount, rangesM } = samples;
  const sampleCount = rangesM.length;
  const isSmooth = new Uint8Array(sampleCount);
  for (let sample = 0; sample < sampleCount; sample++) {
    isSmooth[sample] = rangesM[sample] > 0 ? 1 : 0;
  }
  const limit = { maxSlope, toleranceM: estimateNoiseToleranceM(samples) };
  for (let start = 0; start < sampleCount; start += columnCount) {
    clearSteepPairs(samples, isSmooth, { start, end: start + columnCount - 1, step: 1 }, limit);
  }
  const verticalPairs = { start: 0, end: sampleCount - columnCount, step: columnCount };
  clearSteepPairs(samples, isSmooth, verticalPairs, limit);
  return isSmooth;
}

/** Collects the samples connected to `seed`, and clears them in `isPending`. */
function fillRegion(isPending: Uint8Array, columnCount: number, seed: number): number[] {
  const lastRowStart = isPending.length - columnCount;
  const region = [seed];
  let size = 1;
  isPending[seed] = 0;
  for (let index = 0; index < size; index++) {
    const sample = region[index];
    const column = sample % columnCount;
    if (column > 0 && isPending[sample - 1] === 1) {
      isPending[sample - 1] = 0;
      region[size++] = sample - 1;
    }
    if (column < columnCount - 1 && isPending[sample + 1] === 1) {
      isPending[sample + 1] = 0;
      region[size++] = sample + 1;
    }
    if (sample >= columnCount && isPending[sample - columnCount] === 1) {
      isPending[sample - columnCount] = 0;
      region[size++] = sample - columnCount;
    }
    if (sample < lastRowStart && isPending[sample + columnCount] === 1) {
      isPending[sample + columnCount] = 0;
      region[size++] = sample + columnCount;
    }
  }
  return region;
}

/**
 * The sample indices of each connected, roughly level surface, without samples of zero weight.
 * Walls, legs, the flagstick, the ball and the cup are steep and belong to none.
 */
export function findSmoothRegions(samples: FrameSamples, maxSlope: number): number[][] {
  const { columnCount, weights } = samples;
  const isPending = markSmoothSamples(samples, maxSlope);
  const regions: number[][] = [];
  for (let seed = isPending.indexOf(1); seed >= 0; seed = isPending.indexOf(1, seed)) {
    const region = fillRegion(isPending, columnCount, seed).filter((sample) => weights[sample] > 0);
    if (region.length >= MIN_REGION_SAMPLE_COUNT) {
      regions.push(region);
    }
  }
  return regions;
}

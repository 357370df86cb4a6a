import { mergePatch, type Patch, type PatchesBySpan } from './patch';
import { computeMeanPoint } from '../computeMeanPoint';
import { EMPTY_BOUNDS, extendBounds, type LatticeBounds } from '../lattice';
import { DEPTH_NOISE_TIME_S, getEffectiveCount, SETTLING_TIME_S } from '../sensorModel';

import type { GroundPoint } from '~/core/geometry/types';
import { computeMean } from '~/core/statistics';

/** What the fit needs of one frame. */
export interface GroundFrame {
  /** Since the first frame of the scan. */
  readonly timeS: number;
  /** Since the previous frame. */
  readonly intervalS: number;
  readonly camera: GroundPoint;
  /** The horizontal viewing direction: a unit vector, or shorter when looking steeply down. */
  readonly heading: GroundPoint;
  /** The summed variance of all vertical pose jumps so far. */
  readonly jumpVarianceM2: number;
  /** Frames of different epochs do not line up: the pose jumped sideways or in tilt between them. */
  readonly epoch: number;
  /** Per axis, of the tilt that this frame shares with all others. */
  readonly gravityVariance: number;
  readonly patches: PatchesBySpan;
}

/** Consecutive frames, close enough in time to share one pose error. Fields are their means. */
export interface Keyframe extends Omit<GroundFrame, 'patches'> {
  readonly frameCount: number;
  /** The share of the initial tilt that remains. */
  readonly settlingShare: number;
  /** True for the first seconds of a scan whose pose jumped during them. */
  readonly isUnsettled: boolean;
  readonly patches: readonly Readonly<Patch>[];
  readonly bounds: LatticeBounds;
}

/** `frames` is not empty and has no pose jump within it. */
export function createKeyframe(frames: readonly GroundFrame[]): Keyframe {
  const patches: PatchesBySpan = new Map();
  for (const frame of frames) {
    const effectiveCount = getEffectiveCount(1, frame.intervalS, DEPTH_NOISE_TIME_S);
    frame.patches.forEach((patch) =>
      mergePatch(patches, patch, effectiveCount * patch.weight, patch.heightM)
    );
  }
  return {
    timeS: computeMean(frames.map((frame) => frame.timeS)),
    intervalS: computeMean(frames.map((frame) => frame.intervalS)),
    camera: computeMeanPoint(frames.map((frame) => frame.camera)),
    heading: computeMeanPoint(frames.map((frame) => frame.heading)),
    jumpVarianceM2: frames[0].jumpVarianceM2,
    epoch: frames[0].epoch,
    gravityVariance: frames[0].gravityVariance,
    frameCount: frames.length,
    settlingShare: computeMean(frames.map((frame) => Math.exp(-frame.timeS / SETTLING_TIME_S))),
    isUnsettled: false,
    patches: Array.from(patches.values()),
    bounds: extendBounds(EMPTY_BOUNDS, patches.keys()),
  };
}

import { measureTiltChange } from './compareGround';
import type { PatchesBySpan } from './patch';
import { SETTLED_TIME_S } from '../sensorModel';

import { getGroundDistanceM } from '~/core/geometry/ground';
import type { GroundPoint } from '~/core/geometry/types';

/** About five times the usual change in the ground's height from one frame to the next. */
const MIN_VERTICAL_JUMP_M = 0.018;
const MAX_SETTLING_JUMP_M = 0.04;
/** How far the height may have moved while no common ground was in view. */
const UNOBSERVED_JUMP_SD_M = 0.05;
/** The camera has jumped when it moves further than this plus a brisk walk. */
const MIN_HORIZONTAL_JUMP_M = 0.2;
const MAX_WALKING_SPEED_MPS = 2;
/** The RMS change in the ground's tilt from one frame to the next, for the assumed sensor. */
const NOMINAL_TILT_CHANGE = 0.004;
const MIN_TILT_JUMP_RATIO = 3.6;
/** The observed RMS follows about the last three seconds. */
const TILT_CHANGE_SMOOTHING = 0.07;
/** After a jump in tilt either side may be the right one. The doubt fades as tracking holds. */
const TILT_DOUBT_SHARE = 0.5;
const TILT_DOUBT_TIME_S = 15;

/** Records the discontinuities of the pose during a scan. */
export class JumpDetector {
  /** The summed variance of all vertical jumps. The fit absorbs them. */
  jumpVarianceM2 = 0;
  /** The number of horizontal jumps and jumps in tilt. The fit cannot absorb them. */
  epoch = 0;
  /** True once the pose has jumped so far in the first seconds that tracking had not converged. */
  hasUnsettledStart = false;

  private meanSquareTiltChange = NOMINAL_TILT_CHANGE ** 2;
  private tiltJump = { variance: 0, timeS: 0 };
  /** The ground of the frame before the previous one. */
  private earlierPatches: PatchesBySpan | null = null;
  private suspectedJump: { patchesBefore: PatchesBySpan; minTiltJump: number } | null = null;

  checkCameraMove(from: GroundPoint, to: GroundPoint, intervalS: number): void {
    if (getGroundDistanceM(from, to) > MIN_HORIZONTAL_JUMP_M + MAX_WALKING_SPEED_MPS * intervalS) {
      this.startEpoch();
    }
  }

  /** Compares the ground with that of the previous frame, above which it lies by `riseM`. */
  checkGroundChange(
    previous: PatchesBySpan,
    current: PatchesBySpan,
    riseM: number,
    timeS: number
  ): void {
    if (Math.abs(riseM) > MIN_VERTICAL_JUMP_M) {
      this.jumpVarianceM2 += riseM ** 2;
    }
    this.hasUnsettledStart ||= timeS < SETTLED_TIME_S && Math.abs(riseM) > MAX_SETTLING_JUMP_M;
    this.confirmTiltJump(current, timeS);
    this.suspectTiltJump(previous, current, timeS);
    this.earlierPatches = previous;
  }

  /** Allows for a jump that no pair of frames could show. `riseM` is the best guess of it. */
  addUnobservedJump(riseM: number): void {
    this.jumpVarianceM2 += UNOBSERVED_JUMP_SD_M ** 2 + riseM ** 2;
    this.earlierPatches = null;
    this.suspectedJump = null;
  }

  /** The variance, per axis, that the last jump in tilt adds to the direction of gravity. */
  getTiltVariance(timeS: number): number {
    return this.tiltJump.variance * Math.exp((this.tiltJump.timeS - timeS) / TILT_DOUBT_TIME_S);
  }

  private suspectTiltJump(previous: PatchesBySpan, current: PatchesBySpan, timeS: number): void {
    const tiltChange = measureTiltChange(previous, current);
    if (tiltChange === null) {
      return;
    }
    const usualTiltChange = Math.max(Math.sqrt(this.meanSquareTiltChange), NOMINAL_TILT_CHANGE);
    const minTiltJump = MIN_TILT_JUMP_RATIO * usualTiltChange;
    if (tiltChange > minTiltJump && this.earlierPatches) {
      this.suspectedJump = { patchesBefore: this.earlierPatches, minTiltJump };
    }
    this.meanSquareTiltChange +=
      TILT_CHANGE_SMOOTHING * (tiltChange ** 2 - this.meanSquareTiltChange);
  }

  /** Single frames of real LiDAR tilt by 2%, so a second pair of frames must show the jump too. */
  private confirmTiltJump(current: PatchesBySpan, timeS: number): void {
    const suspected = this.suspectedJump;
    this.suspectedJump = null;
    const tiltChange = suspected && measureTiltChange(suspected.patchesBefore, current);
    if (!tiltChange || tiltChange < suspected.minTiltJump) {
      return;
    }
    if (timeS < SETTLED_TIME_S) {
      this.hasUnsettledStart = true;
    } else {
      this.startEpoch();
      this.tiltJump = { variance: TILT_DOUBT_SHARE * tiltChange ** 2, timeS };
    }
  }

  private startEpoch(): void {
    this.epoch += 1;
    this.addUnobservedJump(0);
  }
}

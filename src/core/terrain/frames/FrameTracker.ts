import { JumpDetector } from './JumpDetector';
import { measureRiseM } from './compareGround';
import type { GroundFrame } from './keyframe';
import { sampleFrame, type FrameSamples } from './sampleFrame';
import { getMeanHeightM, selectGround, type Ground } from './selectGround';
import { GRAVITY_TILT_SD } from '../sensorModel';

import { getTranslation } from '~/core/geometry/matrix';
import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import type { SensorFrame } from '~/core/sensor/types';

const NOMINAL_INTERVAL_S = 0.2;
/** A frame after a longer interval counts no more than one after this interval. */
const MAX_INTERVAL_S = 0.6;
/** A standing golfer holds the phone higher than this above the ground, and lower above a table. */
const MIN_STANDING_CLEARANCE_M = 1;
const MIN_FURNITURE_RISE_M = 0.2;
/** After a longer time without ground, as when tracking was lost, a jump may have been missed. */
const MAX_OBSERVED_INTERVAL_S = 1.5;
/** The horizontal part of the optical axis at a pitch of 60°. Below it the heading fades out. */
const MIN_HEADING_LENGTH = 0.5;

export interface TrackedFrame {
  readonly samples: FrameSamples;
  readonly ground: Ground;
  readonly groundFrame: GroundFrame;
  /** True when all earlier frames showed a table or the like, and this one shows the ground. */
  readonly replacesEarlierFrames: boolean;
}

function getHeading({ cameraToWorld }: SensorFrame): GroundPoint {
  const length = Math.max(Math.hypot(cameraToWorld[8], cameraToWorld[10]), MIN_HEADING_LENGTH);
  return { x: cameraToWorld[8] / length, z: cameraToWorld[10] / length };
}

/** Follows the ground from frame to frame, and records the pose jumps between frames. */
export class FrameTracker {
  private readonly jumps = new JumpDetector();
  private frameCount = 0;
  private previousPose: { camera: Vector3; timeS: number } | null = null;
  private previousGround: { ground: Ground; timeS: number } | null = null;
  private hasStandingView = false;

  constructor(
    private readonly origin: GroundPoint,
    private readonly startTimestampS: number
  ) {}

  get hasUnsettledStart(): boolean {
    return this.jumps.hasUnsettledStart;
  }

  /** Null when the frame shows no ground. Timestamps must increase. */
  trackFrame(frame: SensorFrame): TrackedFrame | null {
    const timeS = frame.timestampS - this.startTimestampS;
    const intervalS = this.trackPose(getTranslation(frame.cameraToWorld), timeS);
    const samples = sampleFrame(frame, this.frameCount++);
    const previous = this.previousGround;
    const trustedGround = previous && this.hasStandingView ? previous.ground : null;
    const ground = selectGround(samples, this.origin, trustedGround);
    if (!ground) {
      return null;
    }

    const heightM = getMeanHeightM(ground);
    const isStandingView = samples.camera.y - heightM >= MIN_STANDING_CLEARANCE_M;
    let replacesEarlierFrames = false;
    if (previous) {
      const overlapRiseM = measureRiseM(previous.ground.patches, ground.patches);
      const hasOverlap = !Number.isNaN(overlapRiseM);
      const riseM = hasOverlap ? overlapRiseM : heightM - getMeanHeightM(previous.ground);
      if (riseM > MIN_FURNITURE_RISE_M && !isStandingView) {
        return null;
      }
      replacesEarlierFrames = riseM < -MIN_FURNITURE_RISE_M && !this.hasStandingView;
      if (hasOverlap && timeS - previous.timeS < MAX_OBSERVED_INTERVAL_S) {
        this.jumps.checkGroundChange(previous.ground.patches, ground.patches, riseM, timeS);
      } else {
        this.jumps.addUnobservedJump(riseM);
      }
    }
    this.hasStandingView ||= isStandingView;
    this.previousGround = { ground, timeS };

    const groundFrame = {
      timeS,
      intervalS: Math.min(intervalS, MAX_INTERVAL_S),
      camera: samples.camera,
      heading: getHeading(frame),
      jumpVarianceM2: this.jumps.jumpVarianceM2,
      epoch: this.jumps.epoch,
      gravityVariance: GRAVITY_TILT_SD ** 2 + this.jumps.getTiltVariance(timeS),
      patches: ground.patches,
    };
    return { samples, ground, groundFrame, replacesEarlierFrames };
  }

  /** Returns the time since the previous frame. */
  private trackPose(camera: Vector3, timeS: number): number {
    const previous = this.previousPose ?? { camera, timeS: timeS - NOMINAL_INTERVAL_S };
    this.previousPose = { camera, timeS };
    const intervalS = timeS - previous.timeS;
    this.jumps.checkCameraMove(previous.camera, camera, intervalS);
    return intervalS;
  }
}

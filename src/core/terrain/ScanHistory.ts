import { MeasuredCells } from './MeasuredCells';
import { FrameTracker } from './frames/FrameTracker';
import { createKeyframe, type GroundFrame, type Keyframe } from './frames/keyframe';
import { appendKeyframe } from './frames/pruneKeyframes';
import { EMPTY_BOUNDS, extendBounds, getBoundsAreaM2, getLatticeOrigin } from './lattice';
import { SETTLED_TIME_S } from './sensorModel';
import { getGroundDistanceM } from '../geometry/ground';
import { getTranslation } from '../geometry/matrix';
import type { GroundPoint } from '../geometry/types';
import type { SensorFrame } from '../sensor/types';

/** The limit on the scan's bounding rectangle, 36 m square. One grid of that size takes 9 MB. */
export const MAX_SCAN_AREA_M2 = 1300;
/** Keeps every sample, and the stencils around it, inside the lattice. */
const MAX_CAMERA_DISTANCE_M = 40;
/** Three frames at 5 Hz: about the correlation time of the pose errors. */
const KEYFRAME_DURATION_S = 0.55;

/** All that is kept of a scan's frames. Its size is bounded, however long the scan lasts. */
export class ScanHistory {
  readonly origin: GroundPoint;
  readonly measuredCells: MeasuredCells;
  /** The spans that the frames have reached. */
  bounds = EMPTY_BOUNDS;
  cameraPosition: GroundPoint;
  elapsedS = 0;
  isAreaLimitReached = false;
  /** Increases with each frame that is kept. */
  revision = 0;
  /** Increases when the earlier frames are discarded. */
  restartCount = 0;

  private readonly startPosition: GroundPoint;
  private readonly startTimestampS: number;
  private readonly tracker: FrameTracker;
  private keyframes: readonly Keyframe[] = [];
  private openFrames: GroundFrame[] = [];
  private hasUnsettledStart = false;

  constructor(firstFrame: SensorFrame) {
    this.startPosition = getTranslation(firstFrame.cameraToWorld);
    this.startTimestampS = firstFrame.timestampS;
    this.cameraPosition = this.startPosition;
    this.origin = getLatticeOrigin(this.startPosition);
    this.measuredCells = new MeasuredCells(this.origin);
    this.tracker = new FrameTracker(this.origin, this.startTimestampS);
  }

  addFrame(frame: SensorFrame): void {
    const { x, z } = getTranslation(frame.cameraToWorld);
    this.cameraPosition = { x, z };
    this.elapsedS = frame.timestampS - this.startTimestampS;
    if (getGroundDistanceM(this.startPosition, this.cameraPosition) > MAX_CAMERA_DISTANCE_M) {
      this.isAreaLimitReached = true;
      return;
    }
    const tracked = this.tracker.trackFrame(frame);
    if (!tracked) {
      return;
    }
    if (tracked.replacesEarlierFrames) {
      this.discardFrames();
    }
    const bounds = extendBounds(this.bounds, tracked.ground.patches.keys());
    if (getBoundsAreaM2(bounds) > MAX_SCAN_AREA_M2) {
      this.isAreaLimitReached = true;
      return;
    }
    this.bounds = bounds;
    this.measuredCells.markSamples(tracked.samples, tracked.ground.sampleIndices);
    this.appendFrame(tracked.groundFrame);
    this.revision += 1;
  }

  /** Oldest first. The last one holds the newest frames, even if they do not fill it. */
  getKeyframes(): readonly Keyframe[] {
    const { keyframes, openFrames } = this;
    return openFrames.length > 0 ? [...keyframes, this.createOpenKeyframe()] : keyframes;
  }

  private appendFrame(frame: GroundFrame): void {
    const first = this.openFrames[0];
    if (
      first &&
      (first.jumpVarianceM2 !== frame.jumpVarianceM2 ||
        frame.timeS - first.timeS > KEYFRAME_DURATION_S)
    ) {
      this.keyframes = appendKeyframe(this.keyframes, this.createOpenKeyframe());
      this.openFrames = [];
    }
    this.openFrames.push(frame);
    if (this.tracker.hasUnsettledStart && !this.hasUnsettledStart) {
      this.hasUnsettledStart = true;
      this.keyframes = this.keyframes.map((keyframe) => ({ ...keyframe, isUnsettled: true }));
    }
  }

  private createOpenKeyframe(): Keyframe {
    const keyframe = createKeyframe(this.openFrames);
    return { ...keyframe, isUnsettled: this.hasUnsettledStart && keyframe.timeS < SETTLED_TIME_S };
  }

  private discardFrames(): void {
    this.keyframes = [];
    this.openFrames = [];
    this.bounds = EMPTY_BOUNDS;
    this.measuredCells.clear();
    this.restartCount += 1;
  }
}

import { ScanHistory } from './ScanHistory';
import { assessCorridor } from './assessCorridor';
import { getScanBiasPrior, type BiasMeasurement, type SensorCalibration } from './calibration';
import { createEmptyState, fitSurface, type SurfaceFit, type SurfaceState } from './fit/fitSurface';
import { computeGradientVariance } from './fit/uncertainty';
import { focusOnLine } from './focusOnLine';
import type { Keyframe } from './frames/keyframe';
import { measureBiases, selectCalibrationKeyframes } from './measureBiases';
import { renderFit, renderFocusedFit, type RenderedFit } from './renderFit';
import { SETTLED_TIME_S } from './sensorModel';
import type { GroundLine, SurfaceEstimate, TerrainGrid } from './types';
import type { SensorFrame } from '../sensor/types';
import type { Steps } from '../steps';

/** A preview refits about the last six seconds, so that its cost does not grow with the scan. */
const PREVIEW_KEYFRAME_COUNT = 10;
/** About 20 s of scanning. Beyond it, the ground far from the line costs more time than it helps. */
const MAX_UNFOCUSED_KEYFRAME_COUNT = 33;

/** The newest fit of the whole scan, from which the next one starts. */
interface Snapshot extends RenderedFit {
  readonly keyframes: readonly Keyframe[];
  /** False when the fit held some keyframes fixed, so that it understates the variance. */
  readonly isFullFit: boolean;
  readonly revision: number;
  readonly restartCount: number;
}

/** Turns the frames of one scan into surface estimates. Run one of its methods at a time. */
export class SurfaceEstimator {
  private readonly biasPrior: SensorCalibration;
  private history: ScanHistory | null = null;
  private latest: Snapshot | null = null;

  constructor(calibration: SensorCalibration) {
    this.biasPrior = getScanBiasPrior(calibration);
  }

  /** The pose must be finite, and the timestamp later than the previous frame's. */
  addFrame(frame: SensorFrame): void {
    this.history ??= new ScanHistory(frame);
    this.history.addFrame(frame);
    if (this.latest?.restartCount !== this.history.restartCount) {
      this.latest = null;
    }
  }

  /** Refits only the ground that the newest frames saw. Null before any ground was seen. */
  previewSurface(): Steps<SurfaceEstimate | null> {
    return this.updateEstimate(PREVIEW_KEYFRAME_COUNT);
  }

  /**
   * Fits all keyframes together or, in a longer scan, what the best of them saw around `line`.
   * Null before any ground was seen.
   */
  *estimateSurface(line?: GroundLine): Steps<SurfaceEstimate | null> {
    const { history, latest } = this;
    const keyframes = history?.getKeyframes() ?? [];
    if (!history || !latest || !line || keyframes.length <= MAX_UNFOCUSED_KEYFRAME_COUNT) {
      return yield* this.updateEstimate(Infinity);
    }
    const focused = yield* focusOnLine(
      { keyframes, state: latest.fit },
      history.origin,
      history.bounds,
      line
    );
    if (!focused) {
      return yield* this.previewSurface();
    }
    const fit = {
      ...(yield* this.fitKeyframes(focused.keyframes, 0, focused.state)),
      newestKeyframe: keyframes[keyframes.length - 1],
    };
    const grid = yield* renderFocusedFit(history, fit, latest);
    return createEstimate(history, grid, fit, () => returnFit(fit));
  }

  /** Null unless the scan is consistent and saw the same ground from opposite headings. */
  *measureBiases(): Steps<BiasMeasurement | null> {
    const keyframes = yield* selectCalibrationKeyframes(this.history?.getKeyframes() ?? []);
    if (!this.latest || !keyframes) {
      return null;
    }
    return yield* measureBiases(
      yield* this.fitKeyframes(keyframes, 0, this.latest.fit),
      this.biasPrior
    );
  }

  private fitKeyframes(
    keyframes: readonly Keyframe[],
    firstFreeIndex: number,
    previous: SurfaceState
  ): Steps<SurfaceFit> {
    return fitSurface({ keyframes, firstFreeIndex, biasPrior: this.biasPrior, previous });
  }

  private *updateEstimate(maxFreeCount: number): Steps<SurfaceEstimate | null> {
    const { history } = this;
    if (!history || history.revision === 0) {
      return null;
    }
    let snapshot = this.latest;
    if (
      snapshot?.revision !== history.revision ||
      (maxFreeCount === Infinity && !snapshot.isFullFit)
    ) {
      snapshot = yield* this.createSnapshot(history, maxFreeCount);
      this.latest = snapshot;
    }
    const { grid, fit, isFullFit, keyframes } = snapshot;
    return createEstimate(history, grid, fit, () =>
      isFullFit ? returnFit(fit) : this.fitKeyframes(keyframes, 0, fit)
    );
  }

  private *createSnapshot(history: ScanHistory, maxFreeCount: number): Steps<Snapshot> {
    const { revision, restartCount } = history;
    const keyframes = history.getKeyframes();
    const state = this.latest?.fit ?? createEmptyState();
    const firstNewIndex = keyframes.findIndex((keyframe) => !state.keyframeFits.has(keyframe));
    const firstFreeIndex = Math.max(0, Math.min(firstNewIndex, keyframes.length - maxFreeCount));
    const isFullFit = firstFreeIndex === 0;
    const fit = yield* this.fitKeyframes(keyframes, firstFreeIndex, state);
    const rendered = yield* renderFit(history, fit, isFullFit ? null : this.latest);
    return { ...rendered, keyframes, isFullFit, revision, restartCount };
  }
}

function* returnFit(fit: SurfaceFit): Steps<SurfaceFit> {
  return fit;
}

/** `getFullFit` gives a fit that holds no keyframe fixed, as the variance requires. */
function createEstimate(
  history: ScanHistory,
  grid: TerrainGrid,
  fit: SurfaceFit,
  getFullFit: () => Steps<SurfaceFit>
): SurfaceEstimate {
  const { origin, cameraPosition, elapsedS, isAreaLimitReached } = history;
  return {
    grid,
    cameraPosition,
    isSettled: elapsedS >= SETTLED_TIME_S,
    isAreaLimitReached,
    *computeGradientVariance(weights) {
      return yield* computeGradientVariance(yield* getFullFit(), origin, weights);
    },
    assessCorridor: (ball, hole) => assessCorridor(fit, origin, ball, hole),
  };
}

import { assessCorridor } from './assessCorridor';
import { getScanBiasPrior, type BiasMeasurement, type SensorCalibration } from './calibration';
import { createEmptyState, fitSurface, type SurfaceFit, type SurfaceState } from './fit/fitSurface';
import { computeGradientVariance } from './fit/uncertainty';
import type { Keyframe } from './frames/keyframe';
import { hasOpposedViews, measureBiases } from './measureBiases';
import { renderGrid, updateGrid } from './renderGrid';
import { ScanHistory } from './ScanHistory';
import { SETTLED_TIME_S } from './sensorModel';
import type { SurfaceEstimate, TerrainGrid } from './types';
import type { SensorFrame } from '../sensor/types';
import type { Steps } from '../steps';

/** A preview refits about the last six seconds, so that its cost does not grow with the scan. */
const PREVIEW_KEYFRAME_COUNT = 10;
/** The grid follows the pose's vertical drift in steps of this size, each a full render. */
const MAX_LEVEL_LAG_M = 0.02;

interface Snapshot {
  readonly fit: SurfaceFit;
  readonly estimate: SurfaceEstimate;
  readonly levelM: number;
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
  }

  /** Refits only the ground that the newest frames saw. Null before any ground was seen. */
  previewSurface(): Steps<SurfaceEstimate | null> {
    return this.updateEstimate(PREVIEW_KEYFRAME_COUNT);
  }

  /** Fits all keyframes together. Null before any ground was seen. */
  estimateSurface(): Steps<SurfaceEstimate | null> {
    return this.updateEstimate(Infinity);
  }

  /** Null unless the scan is consistent and saw the same ground from opposite headings. */
  *measureBiases(): Steps<BiasMeasurement | null> {
    const keyframes = this.history?.getKeyframes() ?? [];
    if (!this.latest || !(yield* hasOpposedViews(keyframes))) {
      return null;
    }
    const { fit, isFullFit, revision } = this.latest;
    const isCurrent = isFullFit && revision === this.history?.revision;
    return yield* measureBiases(
      isCurrent ? fit : yield* this.fitKeyframes(keyframes, 0, fit),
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
    const { origin, revision, restartCount } = history;
    const previous = this.latest?.restartCount === restartCount ? this.latest : null;
    const status = {
      cameraPosition: history.cameraPosition,
      isSettled: history.elapsedS >= SETTLED_TIME_S,
      isAreaLimitReached: history.isAreaLimitReached,
    };
    if (previous?.revision === revision && (previous.isFullFit || maxFreeCount < Infinity)) {
      return { ...previous.estimate, ...status };
    }

    const keyframes = history.getKeyframes();
    const state = previous?.fit ?? createEmptyState();
    const firstNewIndex = keyframes.findIndex((keyframe) => !state.keyframeFits.has(keyframe));
    const firstFreeIndex = Math.max(0, Math.min(firstNewIndex, keyframes.length - maxFreeCount));
    const isFullFit = firstFreeIndex === 0;
    const fit = yield* this.fitKeyframes(keyframes, firstFreeIndex, state);
    const { grid, levelM } = yield* renderFit(history, fit, isFullFit ? null : previous);

    const getFullFit = (): Steps<SurfaceFit> => this.fitKeyframes(keyframes, 0, fit);
    const estimate: SurfaceEstimate = {
      grid,
      ...status,
      *computeGradientVariance(weights) {
        return yield* computeGradientVariance(
          isFullFit ? fit : yield* getFullFit(),
          origin,
          weights
        );
      },
      assessCorridor: (ball, hole) => assessCorridor(fit.keyframeFits, origin, ball, hole),
    };
    this.latest = { fit, estimate, levelM, isFullFit, revision, restartCount };
    return estimate;
  }
}

/** Renders at the level of the newest frames, so that overlays stay on the grass as the pose drifts. */
function* renderFit(
  { origin, bounds, measuredCells }: ScanHistory,
  { nodeHeights, newestLevelM, system }: SurfaceFit,
  previous: Snapshot | null
): Steps<{ grid: TerrainGrid; levelM: number }> {
  const source = { origin, spans: bounds, nodeHeights, measured: measuredCells.copyFlags(bounds) };
  if (previous && Math.abs(newestLevelM - previous.levelM) < MAX_LEVEL_LAG_M) {
    const { levelM, estimate } = previous;
    return {
      grid: yield* updateGrid(estimate.grid, { ...source, levelM }, system.surface.bounds),
      levelM,
    };
  }
  return { grid: yield* renderGrid({ ...source, levelM: newestLevelM }), levelM: newestLevelM };
}

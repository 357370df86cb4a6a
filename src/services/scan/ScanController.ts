import type { AppServices } from '../AppServices';
import type { Unsubscribe } from '../subscription';
import { EMPTY_OVERLAY_CONTENT, OverlayPresenter, type HeatmapOptions } from './OverlayPresenter';
import { ReadComputer } from './ReadComputer';
import { createScanStore } from './scanStore';

import {
  clearMarker,
  EMPTY_MARKER_TRACKER,
  markManually,
  trackDetections,
  type MarkerTracker,
} from '~/core/detection/markerTracker';
import type { Detection, MarkerKind } from '~/core/detection/types';
import { tryAim } from '~/core/putt/tryAim';
import type { AimTrial, PuttRead } from '~/core/putt/types';
import { canCompute } from '~/core/scan/guidance';
import { measureScanProgress } from '~/core/scan/scanProgress';
import { canMoveMarkers, getAnchoredRead, getPlacedMarkers } from '~/core/scan/scanState';
import type { SessionMode } from '~/core/session/types';
import type { SurfaceEstimate } from '~/core/terrain/types';

type ScanServices = Pick<AppServices, 'scanner' | 'arScene'>;

/**
 * Runs one visit to the camera screen: feeds the scanner's events to the scan state and draws that
 * state on the grass. It holds the surface, which is too large for React state. Its promises never
 * reject, so event handlers need not await them.
 */
export class ScanController {
  private readonly store = createScanStore();
  private readonly readComputer: ReadComputer;
  private readonly presenter: OverlayPresenter;
  private subscriptions: Unsubscribe[] = [];
  private surface: SurfaceEstimate | null = null;
  private tracker = EMPTY_MARKER_TRACKER;
  private heatmap: HeatmapOptions | null = null;
  private aimTrial: AimTrial | null = null;
  private isAnimated = true;

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly services: ScanServices,
    private readonly mode: SessionMode
  ) {
    this.readComputer = new ReadComputer(this.store, services.scanner);
    this.presenter = new OverlayPresenter(services.arScene, (elevationRangeM) =>
      this.store.dispatch({ type: 'elevationRangeChanged', elevationRangeM })
    );
  }

  /** Starts an empty scan. A failure shows as the tracking state `failed`. Does nothing if running. */
  async start(): Promise<void> {
    if (this.subscriptions.length > 0) {
      return;
    }
    const { scanner } = this.services;
    const subscriptions = [
      this.store.subscribe(() => this.applyState()),
      scanner.onTracking((tracking) => this.store.dispatch({ type: 'trackingChanged', tracking })),
      scanner.onMesh((surface) => this.receiveSurface(surface)),
      scanner.onDetection((detections) => this.receiveDetections(detections)),
    ];
    this.subscriptions = subscriptions;
    try {
      await scanner.start();
    } catch {
      // The failure of a scan that was stopped meanwhile says nothing about a later one.
      if (this.subscriptions === subscriptions) {
        this.store.dispatch({ type: 'trackingChanged', tracking: 'failed' });
      }
    }
  }

  /** Discards the scan. The numbers of a computed read stay. */
  async stop(): Promise<void> {
    const release = this.releaseScanner();
    this.surface = null;
    this.tracker = EMPTY_MARKER_TRACKER;
    this.store.dispatch({ type: 'scanReset' });
    if (this.getState().computation === null) {
      this.resumeScanning();
    }
    await release;
  }

  /** Ends the visit. The state stays as it is, since it is on screen until the route has closed. */
  close(): Promise<void> {
    this.readComputer.cancel();
    return this.releaseScanner();
  }

  async rescan(): Promise<void> {
    this.resumeScanning();
    await Promise.all([this.stop(), this.start()]);
  }

  /** Drops the computation and keeps the surface and both markers. */
  resumeScanning(): void {
    this.aimTrial = null;
    this.readComputer.clear();
  }

  /** Keeps the surface and the hole, and looks for a new ball. */
  startNextPutt(): void {
    this.resumeScanning();
    this.updateScene(this.surface, clearMarker(this.tracker, 'ball'));
    this.store.dispatch({ type: 'nextPuttStarted' });
  }

  confirmHole(): void {
    this.store.dispatch({ type: 'holeConfirmed' });
  }

  setMarkingKind(kind: MarkerKind | null): void {
    this.store.dispatch({ type: 'markingChanged', kind });
  }

  /** Places the marker being marked under a view point, given as in `DepthScanner.raycast`. */
  async markAt(x: number, y: number): Promise<void> {
    const kind = this.getState().markingKind;
    const point = await this.services.scanner.raycast(x, y).catch(() => null);
    const { markingKind, tracking } = this.getState();
    // Without tracking, the ray starts from an unknown pose.
    if (kind === null || kind !== markingKind || tracking !== 'tracking') {
      return;
    }
    if (point === null) {
      this.store.dispatch({ type: 'tapMissed' });
      return;
    }
    this.updateScene(this.surface, markManually(this.tracker, kind, point));
    this.setMarkingKind(null);
  }

  async compute(stimp: number): Promise<void> {
    const state = this.getState();
    const markers = getPlacedMarkers(state.markers);
    if (markers === null || state.isComputing || !canCompute(state)) {
      return;
    }
    this.store.dispatch({ type: 'computeStarted' });
    await this.readComputer.compute(markers, stimp);
  }

  changeStimp(stimp: number): Promise<void> {
    return this.readComputer.changeStimp(stimp);
  }

  freezeRead(): void {
    this.readComputer.freeze();
  }

  /** Freezes the read, rolls the golfer's aim over it, and reveals both lines. */
  submitAim(read: PuttRead, aimOffsetCm: number): AimTrial {
    const grid = this.readComputer.getGrid();
    if (grid === null) {
      throw new Error('submitAim was called without a computation');
    }
    const aimTrial = tryAim(grid, read, aimOffsetCm);
    this.aimTrial = aimTrial;
    this.freezeRead();
    return aimTrial;
  }

  setHeatmap(heatmap: HeatmapOptions | null): void {
    this.heatmap = heatmap;
    this.applyState();
  }

  setAnimated(isAnimated: boolean): void {
    this.isAnimated = isAnimated;
    this.applyState();
  }

  private async releaseScanner(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    this.presenter.present(EMPTY_OVERLAY_CONTENT);
    await this.services.scanner
      .stop()
      .catch((error) => console.error('Stopping the scanner failed.', error));
  }

  private receiveSurface(surface: SurfaceEstimate): void {
    this.updateScene(surface, this.tracker);
    this.readComputer.refine();
  }

  private receiveDetections(detections: readonly Detection[]): void {
    const state = this.getState();
    if (state.tracking === 'tracking' && canMoveMarkers(state)) {
      this.updateScene(this.surface, trackDetections(this.tracker, detections));
    }
  }

  private updateScene(surface: SurfaceEstimate | null, tracker: MarkerTracker): void {
    const { markers } = tracker;
    const hasChanged = surface !== this.surface || markers !== this.tracker.markers;
    this.surface = surface;
    this.tracker = tracker;
    if (hasChanged) {
      const progress = surface && measureScanProgress(surface, markers);
      this.store.dispatch({ type: 'sceneChanged', markers, progress });
    }
  }

  private applyState(): void {
    // The scanner and the AR scene are shared with the next visit.
    if (this.subscriptions.length === 0) {
      return;
    }
    const state = this.getState();
    const { markers, computation } = state;
    const isDetached = computation?.isAnchored === false;
    const isRevealed = !isDetached && (this.mode === 'read' || this.aimTrial !== null);
    this.services.scanner.setDetectionEnabled(canMoveMarkers(state));
    this.presenter.present({
      surface: this.surface,
      markers,
      isCorridorShown: computation?.outcome.status !== 'ok',
      heatmap: isRevealed ? this.heatmap : null,
      readGrid: this.readComputer.getGrid(),
      read: isRevealed ? getAnchoredRead(state) : null,
      aimTrial: this.aimTrial,
      isAnimated: this.isAnimated,
    });
  }
}

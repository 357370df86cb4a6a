import type { ArScene } from '../ArScene';
import { runStepsCooperatively } from '../runStepsCooperatively';

import type { Markers } from '~/core/detection/types';
import { buildGuessPathMesh } from '~/core/overlay/buildGuessPathMesh';
import { buildHeatmapMesh } from '~/core/overlay/buildHeatmapMesh';
import { buildMarkersMesh } from '~/core/overlay/buildMarkersMesh';
import { buildReadLayers, type ReadLayers } from '~/core/overlay/buildReadLayers';
import { buildUnscannedCorridorMesh } from '~/core/overlay/buildUnscannedCorridorMesh';
import { clipMesh } from '~/core/overlay/clipMesh';
import type { HeatmapMode } from '~/core/overlay/types';
import type { AimTrial, PuttRead } from '~/core/putt/types';
import { getPlacedMarkers } from '~/core/scan/scanState';
import type { SurfaceEstimate, TerrainGrid } from '~/core/terrain/types';

/** A new line draws from the ball in this many frames, one per interval. */
const REVEAL_FRAME_COUNT = 10;
const REVEAL_INTERVAL_MS = 33;

export interface HeatmapOptions {
  readonly mode: HeatmapMode;
  readonly heatSensitivity: number;
}

/** Everything that is visible on the grass. A null member hides its layers. */
export interface OverlayContent {
  readonly surface: SurfaceEstimate | null;
  readonly markers: Markers;
  readonly isCorridorShown: boolean;
  readonly heatmap: HeatmapOptions | null;
  /** The grid that `read` was solved on. */
  readonly readGrid: TerrainGrid | null;
  readonly read: PuttRead | null;
  readonly aimTrial: AimTrial | null;
  readonly isAnimated: boolean;
}

export const EMPTY_OVERLAY_CONTENT: OverlayContent = {
  surface: null,
  markers: { ball: null, hole: null },
  isCorridorShown: false,
  heatmap: null,
  readGrid: null,
  read: null,
  aimTrial: null,
  isAnimated: false,
};

/** Builds the meshes for an `OverlayContent`, and uploads only the layers whose inputs changed. */
export class OverlayPresenter {
  private content = EMPTY_OVERLAY_CONTENT;
  private isBuildingHeatmap = false;
  private revealTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly arScene: ArScene,
    private readonly onElevationRange: (elevationRangeM: number) => void
  ) {}

  present(content: OverlayContent): void {
    const previous = this.content;
    this.content = content;
    const hasChanged = (...keys: (keyof OverlayContent)[]): boolean =>
      keys.some((key) => content[key] !== previous[key]);

    if (hasChanged('surface', 'markers')) this.presentMarkers();
    if (hasChanged('surface', 'markers', 'isCorridorShown')) this.presentCorridor();
    if (hasChanged('read', 'aimTrial', 'isAnimated')) this.presentRead(previous.read === null);
    if (hasChanged('surface', 'heatmap')) this.presentHeatmap().catch(console.error);
  }

  private presentMarkers(): void {
    const { surface, markers } = this.content;
    const hasMarker = markers.ball !== null || markers.hole !== null;
    const mesh = hasMarker ? buildMarkersMesh(surface?.grid ?? null, markers) : null;
    this.arScene.setLayer('markers', mesh && { mesh });
  }

  private presentCorridor(): void {
    const { surface, markers, isCorridorShown } = this.content;
    const placed = isCorridorShown ? getPlacedMarkers(markers) : null;
    const mesh =
      surface &&
      placed &&
      buildUnscannedCorridorMesh(surface.grid, placed.ball.position, placed.hole.position);
    this.arScene.setLayer('unscannedCorridor', mesh && { mesh });
  }

  private presentRead(isNewLine: boolean): void {
    const { readGrid, read, aimTrial, isAnimated } = this.content;
    const layers = readGrid && read && buildReadLayers(readGrid, read);
    const guessMesh = readGrid && read && aimTrial && buildGuessPathMesh(readGrid, aimTrial);
    clearTimeout(this.revealTimer);
    if (read && layers) {
      this.revealLine(read, layers, isNewLine && isAnimated ? 1 : REVEAL_FRAME_COUNT);
    } else {
      this.arScene.setLayer('margin', null);
      this.arScene.setLayer('read', null);
    }
    this.arScene.setLayer('rollingBall', layers && isAnimated ? layers.rollingBall : null);
    this.arScene.setLayer('guessPath', guessMesh && { mesh: guessMesh });
  }

  /** Shows frame `frameNumber` of the line's reveal, and schedules the next one. */
  private revealLine(read: PuttRead, layers: ReadLayers, frameNumber: number): void {
    const isComplete = frameNumber === REVEAL_FRAME_COUNT;
    const radiusM = (read.result.distanceM * frameNumber) / REVEAL_FRAME_COUNT;
    for (const name of ['margin', 'read'] as const) {
      const { mesh } = layers[name];
      this.arScene.setLayer(name, { mesh: isComplete ? mesh : clipMesh(mesh, read.ball, radiusM) });
    }
    if (!isComplete) {
      const showNextFrame = (): void => this.revealLine(read, layers, frameNumber + 1);
      this.revealTimer = setTimeout(showNextFrame, REVEAL_INTERVAL_MS);
    }
  }

  /** One build runs at a time; content that arrives meanwhile is built next. */
  private async presentHeatmap(): Promise<void> {
    const { surface, heatmap } = this.content;
    if (surface === null || heatmap === null) {
      this.arScene.setLayer('heatmap', null);
      return;
    }
    if (this.isBuildingHeatmap) {
      return;
    }
    this.isBuildingHeatmap = true;
    const { mesh, elevationRangeM } = await runStepsCooperatively(
      buildHeatmapMesh({ grid: surface.grid, center: surface.cameraPosition, ...heatmap })
    ).finally(() => {
      this.isBuildingHeatmap = false;
    });
    if (this.content.surface !== null && this.content.heatmap === heatmap) {
      this.arScene.setLayer('heatmap', { mesh });
      this.onElevationRange(elevationRangeM);
    }
    if (this.content.surface !== surface || this.content.heatmap !== heatmap) {
      await this.presentHeatmap();
    }
  }
}

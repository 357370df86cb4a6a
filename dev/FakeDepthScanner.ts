import { EventEmitter } from 'eventemitter3';

import type { Detection, MarkerKind } from '~/core/detection/types';
import { createPuttFrame, toLineOffset } from '~/core/geometry/ground';
import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import type { TrackingState } from '~/core/sensor/types';
import type { Steps } from '~/core/steps';
import { createTerrainGrid } from '~/core/terrain/grid';
import type {
  CorridorQuality,
  GradientWeight,
  SurfaceEstimate,
  TerrainGrid,
} from '~/core/terrain/types';
import type { DepthScanner } from '~/services/scanner/DepthScanner';
import type { ScannerAvailability } from '~/services/scanner/FrameSource';
import type { Unsubscribe } from '~/services/subscription';

/** A planar green with one putt on it. Slopes are signed like those of a read. */
export interface FakeGreen {
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly frontBackSlopePct: number;
  readonly sideSlopePct: number;
  /** The share of the putt's length, from the ball, whose cells are measured. */
  readonly coveragePct: number;
  /** How far the grid extends around the ball and the hole. */
  readonly marginM: number;
  /** The variance of each gradient component. Its error is the same over the whole green. */
  readonly gradientVariance: number;
  readonly corridorQuality: CorridorQuality;
  readonly isSettled: boolean;
  readonly isAreaLimitReached: boolean;
}

const DEFAULT_GREEN: FakeGreen = {
  ball: { x: 0, z: 0 },
  hole: { x: 0, z: -3 },
  frontBackSlopePct: 1,
  sideSlopePct: 2,
  coveragePct: 100,
  marginM: 1.5,
  gradientVariance: 0.001 ** 2,
  corridorQuality: { isConsistent: true, forwardViewShare: 1, reverseViewShare: 1 },
  isSettled: true,
  isAreaLimitReached: false,
};

function createHeightFunction(green: FakeGreen): (x: number, z: number) => number {
  const frame = createPuttFrame(green.ball, green.hole);
  return (x, z) => {
    const { alongM, rightM } = toLineOffset(frame, { x, z });
    return (alongM * green.frontBackSlopePct - rightM * green.sideSlopePct) / 100;
  };
}

function createGrid(green: FakeGreen): TerrainGrid {
  const { ball, hole, marginM, coveragePct } = green;
  const bounds = {
    minX: Math.min(ball.x, hole.x) - marginM,
    maxX: Math.max(ball.x, hole.x) + marginM,
    minZ: Math.min(ball.z, hole.z) - marginM,
    maxZ: Math.max(ball.z, hole.z) + marginM,
  };
  const grid = createTerrainGrid(bounds, createHeightFunction(green));
  if (coveragePct >= 100) {
    return grid;
  }
  const frame = createPuttFrame(ball, hole);
  const measured = grid.measured.map((_, index) => {
    const x = grid.originX + (index % grid.columnCount) * grid.cellSizeM;
    const z = grid.originZ + Math.floor(index / grid.columnCount) * grid.cellSizeM;
    return Number(toLineOffset(frame, { x, z }).alongM < (frame.distanceM * coveragePct) / 100);
  });
  return { ...grid, measured };
}

function createSurface(green: FakeGreen): SurfaceEstimate {
  return {
    grid: createGrid(green),
    cameraPosition: green.ball,
    isSettled: green.isSettled,
    isAreaLimitReached: green.isAreaLimitReached,
    assessCorridor: () => green.corridorQuality,
    *computeGradientVariance(weights: readonly GradientWeight[]): Steps<number> {
      yield;
      const sumX = weights.reduce((sum, { weightX }) => sum + weightX, 0);
      const sumZ = weights.reduce((sum, { weightZ }) => sum + weightZ, 0);
      return green.gradientVariance * (sumX ** 2 + sumZ ** 2);
    },
  };
}

/** Replays a canned green. It emits only when a test calls an `emit` method during a scan. */
export class FakeDepthScanner implements DepthScanner {
  availability: ScannerAvailability = 'available';
  shouldFailStart = false;
  /** What a tap hits: an object of the green, a point on it, or with null nothing. */
  raycastTarget: MarkerKind | GroundPoint | null = null;
  green: FakeGreen;
  isRunning = false;
  isDetectionEnabled = true;
  startCount = 0;
  arCoreInstallRequestCount = 0;

  private surface: SurfaceEstimate | null = null;
  private readonly events = new EventEmitter<{
    mesh: [SurfaceEstimate];
    tracking: [TrackingState];
    detection: [readonly Detection[]];
  }>();

  constructor(green: Partial<FakeGreen> = {}) {
    this.green = { ...DEFAULT_GREEN, ...green };
  }

  async isSupported(): Promise<boolean> {
    return this.availability !== 'noDepthSensor';
  }

  async getAvailability(): Promise<ScannerAvailability> {
    return this.availability;
  }

  async requestArCoreInstall(): Promise<void> {
    this.arCoreInstallRequestCount += 1;
  }

  async start(): Promise<void> {
    this.startCount += 1;
    if (this.shouldFailStart || this.availability === 'noDepthSensor') {
      throw new Error('The camera could not be opened');
    }
    this.isRunning = true;
    this.isDetectionEnabled = true;
    this.surface = null;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }

  onMesh(listener: (surface: SurfaceEstimate) => void): Unsubscribe {
    this.events.on('mesh', listener);
    return () => this.events.off('mesh', listener);
  }

  onTracking(listener: (state: TrackingState) => void): Unsubscribe {
    this.events.on('tracking', listener);
    return () => this.events.off('tracking', listener);
  }

  onDetection(listener: (detections: readonly Detection[]) => void): Unsubscribe {
    this.events.on('detection', listener);
    return () => this.events.off('detection', listener);
  }

  setDetectionEnabled(isEnabled: boolean): void {
    this.isDetectionEnabled = isEnabled;
  }

  async raycast(): Promise<Vector3 | null> {
    return this.surface && this.raycastTarget && this.getSurfacePoint(this.raycastTarget);
  }

  async estimateSurface(): Promise<SurfaceEstimate | null> {
    return this.surface;
  }

  emitTracking(state: TrackingState): void {
    if (this.isRunning) {
      this.events.emit('tracking', state);
    }
  }

  /** Applies `changes` to `green` and emits its surface. */
  emitMesh(changes: Partial<FakeGreen> = {}): void {
    this.green = { ...this.green, ...changes };
    if (this.isRunning) {
      this.surface = createSurface(this.green);
      this.events.emit('mesh', this.surface);
    }
  }

  /** Emits `frameCount` frames that show the green's `kind` under the crosshair. */
  emitDetections(kind: MarkerKind, confidence = 0.9, frameCount = 5): void {
    const position = this.getSurfacePoint(kind);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      if (this.isRunning && this.isDetectionEnabled) {
        this.events.emit('detection', [{ kind, position, confidence, isNearCrosshair: true }]);
      }
    }
  }

  /** Emits all that enables Compute: tracking, the surface, the ball and the hole. */
  emitCompleteScan(changes: Partial<FakeGreen> = {}): void {
    this.emitTracking('tracking');
    this.emitMesh(changes);
    this.emitDetections('ball');
    this.emitDetections('hole');
  }

  private getSurfacePoint(target: MarkerKind | GroundPoint): Vector3 {
    const { x, z } = typeof target === 'string' ? this.green[target] : target;
    return { x, y: createHeightFunction(this.green)(x, z), z };
  }
}

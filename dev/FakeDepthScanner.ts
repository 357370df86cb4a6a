import { EventEmitter } from 'eventemitter3';

import { createFakeSurface, createPlane, DEFAULT_GREEN, type FakeGreen } from './FakeSurface';

import type { Detection, MarkerKind } from '~/core/detection/types';
import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import type { TrackingState } from '~/core/sensor/types';
import type { SurfaceEstimate } from '~/core/terrain/types';
import type { DepthScanner } from '~/services/scanner/DepthScanner';
import type { ScannerAvailability } from '~/services/scanner/FrameSource';
import type { Unsubscribe } from '~/services/subscription';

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
      this.surface = createFakeSurface(this.green);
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
    return { x, y: createPlane(this.green)(x, z), z };
  }
}

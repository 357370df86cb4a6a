import type { ScannerAvailability } from './FrameSource';
import type { Unsubscribe } from '../subscription';

import type { Detection } from '~/core/detection/types';
import type { Vector3 } from '~/core/geometry/types';
import type { TrackingState } from '~/core/sensor/types';
import type { GroundLine, SurfaceEstimate } from '~/core/terrain/types';

export interface DepthScanner {
  /** False only when the phone is known to lack a depth sensor. */
  isSupported(): Promise<boolean>;
  getAvailability(): Promise<ScannerAvailability>;
  requestArCoreInstall(): Promise<void>;
  /** Starts a scan with an empty surface. Rejects when the camera cannot be opened. */
  start(): Promise<void>;
  /** Ends the scan and stores what it taught about the sensor. Idempotent. */
  stop(): Promise<void>;
  /** Called about once a second with a cheap preview. A read needs `estimateSurface`. */
  onMesh(listener: (surface: SurfaceEstimate) => void): Unsubscribe;
  onTracking(listener: (state: TrackingState) => void): Unsubscribe;
  /** Called once per analysed frame, with an empty list when it shows nothing. */
  onDetection(listener: (detections: readonly Detection[]) => void): Unsubscribe;
  /** Detection is enabled when a scan starts. Disabling it frees its share of the thread. */
  setDetectionEnabled(isEnabled: boolean): void;
  /**
   * The scanned surface under a point of the AR view, from (0, 0) at its top left to (1, 1) at its
   * bottom right. Null when the ray misses it.
   */
  raycast(x: number, y: number): Promise<Vector3 | null>;
  /**
   * The best estimate so far, or null before the first usable frame. With a `line`, a long scan fits
   * only the frames that saw it best, which bounds the cost.
   */
  estimateSurface(line?: GroundLine): Promise<SurfaceEstimate | null>;
}

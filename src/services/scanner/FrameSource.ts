import type { Unsubscribe } from '../subscription';

import type { Ray } from '~/core/geometry/types';
import type { SensorFrame, TrackingState } from '~/core/sensor/types';

export type ScannerAvailability =
  | 'available'
  | 'noDepthSensor'
  /** Android can inspect the camera for a depth sensor only after the permission is granted. */
  | 'needsCameraPermission'
  /** ARCore is missing or too old. */
  | 'needsArCore'
  /** ARCore could not answer, typically because its first check needs a connection. */
  | 'unknown';

/** Delivers depth frames and poses in a world frame that stays fixed to the ground. */
export interface FrameSource {
  getAvailability(): Promise<ScannerAvailability>;
  /** Opens the system flow that installs or updates ARCore. */
  requestArCoreInstall(): Promise<void>;
  /** Starts a session with a new world frame. Rejects when the camera cannot be opened. */
  start(): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
  /**
   * Frames arrive only while the state is `tracking`, at most five a second. The source drops
   * frames until the promise that `listener` returned has settled.
   */
  onFrame(listener: (frame: SensorFrame) => Promise<void>): Unsubscribe;
  onTracking(listener: (state: TrackingState) => void): Unsubscribe;
  /**
   * The world ray through a point of the AR view, from (0, 0) at its top left to (1, 1) at its
   * bottom right. Null without a pose.
   */
  getRay(x: number, y: number): Promise<Ray | null>;
}

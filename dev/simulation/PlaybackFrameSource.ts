import EventEmitter from 'eventemitter3';

import type { Ray } from '~/core/geometry/types';
import type { SensorFrame, TrackingState } from '~/core/sensor/types';
import type { FrameSource, ScannerAvailability } from '~/services/scanner/FrameSource';
import type { Unsubscribe } from '~/services/subscription';

type FrameListener = (frame: SensorFrame) => Promise<void>;

/** Plays given frames into a scanner as fast as it accepts them, without dropping any. */
export class PlaybackFrameSource implements FrameSource {
  private readonly events = new EventEmitter<{ tracking: [TrackingState] }>();
  private readonly frameListeners = new Set<FrameListener>();
  private ray: Ray | null = null;

  async getAvailability(): Promise<ScannerAvailability> {
    return 'available';
  }

  async requestArCoreInstall(): Promise<void> {}

  async start(): Promise<void> {
    this.events.emit('tracking', 'tracking');
  }

  async stop(): Promise<void> {}

  onFrame(listener: FrameListener): Unsubscribe {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  onTracking(listener: (state: TrackingState) => void): Unsubscribe {
    this.events.on('tracking', listener);
    return () => this.events.off('tracking', listener);
  }

  async getRay(): Promise<Ray | null> {
    return this.ray;
  }

  /** Sets the ray that every point of the view has. */
  setRay(ray: Ray): void {
    this.ray = ray;
  }

  /** Resolves when the listeners have processed the last frame. */
  async playFrames(frames: Iterable<SensorFrame>): Promise<void> {
    for (const frame of frames) {
      await Promise.all(Array.from(this.frameListeners, (listener) => listener(frame)));
    }
  }
}

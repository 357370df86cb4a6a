import EventEmitter from 'eventemitter3';

import type { SimulatedCamera } from './SimulatedCamera';
import type { Course } from './course';
import type { Scenario } from './scenarios';
import { createDepthSensor, type DepthSensor } from '../simulation/depthSensor';
import { createRandom } from '../simulation/random';
import { FRAME_RATE_HZ, type PhoneBias } from '../simulation/sensorModel';
import type { Pose } from '../simulation/trajectory';

import type { Ray } from '~/core/geometry/types';
import type { ColorImage, SensorFrame, TrackingState } from '~/core/sensor/types';
import type { FrameSource, ScannerAvailability } from '~/services/scanner/FrameSource';
import type { Unsubscribe } from '~/services/subscription';

const FRAME_INTERVAL_S = 1 / FRAME_RATE_HZ;
const INITIALIZATION_MS = 800;
/** The sensor model's age at the first frame, when its initial tilt has mostly decayed. */
const WARM_UP_S = 3;
const SENSOR_SEED = 1;
const PHONE_BIAS: PhoneBias = { rangeBias: -0.004, rollBias: 0.001 };

type FrameListener = (frame: SensorFrame) => Promise<void>;

interface Dependencies {
  readonly scenario: Scenario;
  readonly course: Course;
  readonly camera: SimulatedCamera;
  captureColor(pose: Pose): ColorImage;
  isLineDrawn(): boolean;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Plays the camera's walk as sensor frames. Simulated time advances one frame interval per
 * delivered frame, so a slow machine takes longer and gets the same scan.
 */
export class PreviewFrameSource implements FrameSource {
  private readonly events = new EventEmitter<{ tracking: [TrackingState] }>();
  private readonly frameListeners = new Set<FrameListener>();
  private session: AbortController | null = null;
  private availability: ScannerAvailability;
  private pendingFault: Scenario['trackingFault'];

  constructor(private readonly dependencies: Dependencies) {
    this.availability = dependencies.scenario.availability ?? 'available';
    this.pendingFault = dependencies.scenario.trackingFault;
  }

  async getAvailability(): Promise<ScannerAvailability> {
    return this.availability;
  }

  async requestArCoreInstall(): Promise<void> {
    this.availability = 'available';
  }

  async start(): Promise<void> {
    this.session?.abort();
    this.session = new AbortController();
    this.runSession(this.session.signal).catch(console.error);
  }

  async stop(): Promise<void> {
    this.session?.abort();
  }

  onFrame(listener: FrameListener): Unsubscribe {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  onTracking(listener: (state: TrackingState) => void): Unsubscribe {
    this.events.on('tracking', listener);
    return () => this.events.off('tracking', listener);
  }

  async getRay(x: number, y: number): Promise<Ray> {
    return this.dependencies.camera.getRay(x, y);
  }

  private async runSession(signal: AbortSignal): Promise<void> {
    const { camera, course } = this.dependencies;
    const sensor = createDepthSensor(course, PHONE_BIAS, createRandom(SENSOR_SEED));
    let state: TrackingState = 'initializing';
    camera.reset();
    this.events.emit('tracking', state);
    await sleep(INITIALIZATION_MS);

    while (!signal.aborted && state !== 'failed') {
      const interval = sleep(1000 * FRAME_INTERVAL_S);
      if (camera.isPaused) {
        await interval;
        continue;
      }
      const nextState = this.getNextState(state);
      if (nextState !== state) {
        state = nextState;
        this.events.emit('tracking', state);
      }
      // After the walk, frames of one unchanging view would cost time and add nothing.
      if (state === 'tracking' && (camera.isWalking || camera.isDragged)) {
        await this.deliverFrame(sensor);
      }
      await interval;
    }
  }

  /** The scenario's fault occurs once. Lost tracking recovers when the camera is dragged. */
  private getNextState(state: TrackingState): TrackingState {
    const { camera, isLineDrawn } = this.dependencies;
    const fault = this.pendingFault;
    if (fault && (fault.start === 'result' ? isLineDrawn() : camera.timeS >= fault.start)) {
      this.pendingFault = undefined;
      camera.halt();
      return fault.state;
    }
    return state === 'initializing' || camera.isDragged ? 'tracking' : state;
  }

  private async deliverFrame(sensor: DepthSensor): Promise<void> {
    const { camera, captureColor, scenario } = this.dependencies;
    camera.advance(FRAME_INTERVAL_S);
    const pose = camera.getSensorPose();
    const captured = {
      ...sensor.captureFrame(pose, WARM_UP_S + camera.timeS),
      // Colour frames are costly, and detection needs them only while the camera holds still.
      color: camera.isMoving ? null : captureColor(pose),
    };
    const frame = scenario.alterFrame?.(captured) ?? captured;
    await Promise.all(Array.from(this.frameListeners, (listener) => listener(frame)));
  }
}

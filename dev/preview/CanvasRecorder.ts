import EventEmitter from 'eventemitter3';
import { toCanvas } from 'html-to-image';

import { AR_CANVAS_ID } from './controls';
import { createContext2d } from './rendering/canvas';
import type { Scenario } from './scenarios';

import { MAX_CLIP_DURATION_S } from '~/services/ScreenRecorder';
import type { RecorderStartResult, Recording, ScreenRecorder } from '~/services/ScreenRecorder';
import type { Unsubscribe } from '~/services/subscription';

const FRAME_INTERVAL_MS = 50;

/** Starts recording the AR view under a still image of the HUD. Returns a function that ends it. */
async function startCapture(): Promise<() => Promise<Blob>> {
  const arCanvas = document.getElementById(AR_CANVAS_ID);
  const arView = arCanvas?.parentElement;
  if (!(arCanvas instanceof HTMLCanvasElement) || !arView?.parentElement) {
    throw new Error('Recording needs a mounted AR view');
  }
  const hud = await toCanvas(arView.parentElement, {
    filter: (element) => element !== arView,
    style: { background: 'none' },
  });
  const { width, height } = arCanvas;
  const context = createContext2d(width, height);
  const intervalId = setInterval(() => {
    context.drawImage(arCanvas, 0, 0, width, height);
    context.drawImage(hud, 0, 0, width, height);
  }, FRAME_INTERVAL_MS);

  const recorder = new MediaRecorder(context.canvas.captureStream(), { mimeType: 'video/mp4' });
  const video = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  // The event follows the first encoded frame, which takes seconds on a busy machine.
  await new Promise((resolve) => {
    recorder.onstart = resolve;
    recorder.start();
  });
  return () => {
    clearInterval(intervalId);
    recorder.stop();
    return video;
  };
}

/** Records a playable clip with the browser's MediaRecorder. Its `fileUri` is a blob URL. */
export class CanvasRecorder implements ScreenRecorder {
  private readonly events = new EventEmitter<{ autoStop: [Recording | null] }>();
  private finishRecording: (() => Promise<Recording | null>) | null = null;

  constructor(private readonly scenario: Scenario) {}

  async start(maxS = MAX_CLIP_DURATION_S): Promise<RecorderStartResult> {
    const { isRecordingRefused, diskFullAfterS = Infinity } = this.scenario;
    if (isRecordingRefused) {
      return 'consentRefused';
    }
    const stopCapture = await startCapture();
    const startedAtMs = performance.now();
    const limitS = Math.min(maxS, diskFullAfterS);
    const timeoutId = setTimeout(() => this.stopAutomatically(), 1000 * limitS);
    this.finishRecording = async () => {
      clearTimeout(timeoutId);
      const durationS = Math.min(limitS, (performance.now() - startedAtMs) / 1000);
      const diskFull = durationS >= diskFullAfterS;
      const video = await stopCapture();
      return video.size > 0 ? { fileUri: URL.createObjectURL(video), durationS, diskFull } : null;
    };
    return 'started';
  }

  async stop(): Promise<Recording | null> {
    const { finishRecording } = this;
    this.finishRecording = null;
    return finishRecording?.() ?? null;
  }

  onAutoStop(listener: (recording: Recording | null) => void): Unsubscribe {
    this.events.on('autoStop', listener);
    return () => this.events.off('autoStop', listener);
  }

  /** Ends a running recording and reports it through `onAutoStop`. */
  async stopAutomatically(): Promise<void> {
    if (this.finishRecording !== null) {
      this.events.emit('autoStop', await this.stop());
    }
  }
}

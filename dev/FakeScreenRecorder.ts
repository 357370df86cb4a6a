import { EventEmitter } from 'eventemitter3';

import type { FakeFileStorage } from './FakeStorage';

import {
  MAX_CLIP_DURATION_S,
  type RecorderStartResult,
  type Recording,
  type ScreenRecorder,
} from '~/services/ScreenRecorder';
import type { Unsubscribe } from '~/services/subscription';

/** Writes a tiny sample file for each recording. Time passes only through `advanceTime`. */
export class FakeScreenRecorder implements ScreenRecorder {
  /** What `start` resolves to. With `failed` it rejects. */
  startResult: RecorderStartResult | 'failed' = 'started';
  /** Every finished recording, oldest first. */
  readonly recordings: Recording[] = [];
  isRecording = false;

  private readonly events = new EventEmitter<{ autoStop: [Recording | null] }>();
  private maxS = MAX_CLIP_DURATION_S;
  private elapsedS = 0;

  /** `captureContent` returns the text of the sample file when a recording ends. */
  constructor(
    private readonly files: FakeFileStorage,
    private readonly captureContent: () => string = () => 'sample video'
  ) {}

  async start(maxS = MAX_CLIP_DURATION_S): Promise<RecorderStartResult> {
    if (this.startResult === 'failed' || this.isRecording) {
      throw new Error('The recorder failed to start');
    }
    this.isRecording = this.startResult === 'started';
    this.maxS = maxS;
    this.elapsedS = 0;
    return this.startResult;
  }

  async stop(): Promise<Recording | null> {
    return this.isRecording ? this.finishRecording(false) : null;
  }

  onAutoStop(listener: (recording: Recording | null) => void): Unsubscribe {
    this.events.on('autoStop', listener);
    return () => this.events.off('autoStop', listener);
  }

  /** Lengthens the running recording, and ends it at its time limit. */
  advanceTime(durationS: number): void {
    this.elapsedS = Math.min(this.maxS, this.elapsedS + durationS);
    if (this.elapsedS === this.maxS) {
      this.simulateAutoStop('timeLimit');
    }
  }

  /** Ends the running recording. With `error`, nothing playable is left. */
  simulateAutoStop(cause: 'timeLimit' | 'diskFull' | 'background' | 'error'): void {
    if (!this.isRecording) {
      return;
    }
    if (cause === 'timeLimit') {
      this.elapsedS = this.maxS;
    }
    this.isRecording = false;
    this.events.emit(
      'autoStop',
      cause === 'error' ? null : this.finishRecording(cause === 'diskFull')
    );
  }

  private finishRecording(diskFull: boolean): Recording {
    this.isRecording = false;
    const fileName = `recording-${this.recordings.length + 1}.mp4`;
    const fileUri = this.files.writeTemporaryFile(fileName, this.captureContent());
    const recording = { fileUri, durationS: this.elapsedS, diskFull };
    this.recordings.push(recording);
    return recording;
  }
}

import type { Unsubscribe } from './subscription';

export const MAX_CLIP_DURATION_S = 60;

export interface Recording {
  /** A `file://` URI of an H.264 MP4 file without audio, in temporary storage. */
  readonly fileUri: string;
  readonly durationS: number;
  /** True when low disk space ended the recording early. The partial clip is playable. */
  readonly diskFull: boolean;
}

export type RecorderStartResult =
  | 'started'
  /** The golfer declined the system's prompt. A later `start` prompts again. */
  | 'consentRefused'
  /** There is too little free space to begin. */
  | 'diskFull';

export interface ScreenRecorder {
  /** `maxS` defaults to `MAX_CLIP_DURATION_S`. Rejects when the system's recorder fails. */
  start(maxS?: number): Promise<RecorderStartResult>;
  /** Resolves to null when no recording is running or it holds no frame. */
  stop(): Promise<Recording | null>;
  /**
   * Called when the time limit, low disk space, backgrounding or an error ends a recording, with
   * null when nothing playable was captured. Each recording is reported once: here or by `stop`.
   */
  onAutoStop(listener: (recording: Recording | null) => void): Unsubscribe;
}

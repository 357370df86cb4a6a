import type { AppServices } from '../AppServices';
import { MAX_CLIP_DURATION_S, type Recording } from '../ScreenRecorder';

import type { Clip } from '~/core/session/types';

export interface StoredClip {
  readonly status: 'stored';
  readonly clip: Clip;
  /** The limit that ended the recording, if one did. */
  readonly limit: 'timeLimit' | 'diskFull' | null;
}

/** How an attempt to record ended. */
export type ClipOutcome =
  | StoredClip
  | { readonly status: 'noSpace' | 'consentRefused' | 'startFailed' | 'empty' }
  | { readonly status: 'saveFailed'; readonly retry: () => Promise<ClipOutcome> };

type RecorderServices = Pick<AppServices, 'recorder' | 'storage'>;

/** The encoder's last frame comes slightly before the limit. */
const TIME_LIMIT_TOLERANCE_S = 1;

async function storeRecording(
  services: RecorderServices,
  sessionId: string,
  recording: Recording
): Promise<ClipOutcome> {
  try {
    const clip = await services.storage.sessions.addClip(sessionId, recording);
    if (recording.diskFull) {
      return { status: 'stored', clip, limit: 'diskFull' };
    }
    const isAtLimit = recording.durationS > MAX_CLIP_DURATION_S - TIME_LIMIT_TOLERANCE_S;
    return { status: 'stored', clip, limit: isAtLimit ? 'timeLimit' : null };
  } catch {
    return { status: 'saveFailed', retry: () => storeRecording(services, sessionId, recording) };
  }
}

interface ClipRequest {
  readonly sessionId: string;
  /** Settles when the golfer ends the recording. It may do so before the recording has begun. */
  readonly stopRequest: Promise<void>;
  readonly onStarted: () => void;
}

/** Records one clip until it is stopped or stops by itself, and attaches it to the session. */
export async function recordClip(
  services: RecorderServices,
  { sessionId, stopRequest, onStarted }: ClipRequest
): Promise<ClipOutcome> {
  const { recorder } = services;
  let unsubscribe = (): void => {};
  let autoStoppedRecording: Recording | null = null;
  const autoStop = new Promise<void>((resolve) => {
    unsubscribe = recorder.onAutoStop((recording) => {
      autoStoppedRecording = recording;
      resolve();
    });
  });
  try {
    const startResult = await recorder
      .start(MAX_CLIP_DURATION_S)
      .catch(() => 'startFailed' as const);
    if (startResult !== 'started') {
      return { status: startResult === 'diskFull' ? 'noSpace' : startResult };
    }
    onStarted();
    await Promise.race([autoStop, stopRequest]);
    // `stop` yields null when an automatic stop came first, even one that began after the request.
    const recording = (await recorder.stop().catch(() => null)) ?? autoStoppedRecording;
    return recording === null
      ? { status: 'empty' }
      : await storeRecording(services, sessionId, recording);
  } finally {
    unsubscribe();
  }
}

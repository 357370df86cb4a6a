import type { MarkerSource } from '../detection/types';
import type { Vector3 } from '../geometry/types';
import type { AimTrial, ReadResult } from '../putt/types';

export type SessionMode = 'read' | 'practice';

export const MAX_LABEL_LENGTH = 40;

export interface Session {
  readonly id: string;
  /** ISO 8601, UTC. */
  readonly createdAt: string;
  readonly mode: SessionMode;
  readonly stimp: number;
  readonly ballPos: Vector3;
  readonly holePos: Vector3;
  readonly ballSource: MarkerSource;
  readonly holeSource: MarkerSource;
  readonly label: string | null;
}

export interface SessionReadResult extends ReadResult {
  readonly sessionId: string;
}

/** Guesses are signed like `ReadValues`. Scores are integers from 0 to 100. */
export interface PracticeAttempt {
  readonly id: string;
  readonly sessionId: string;
  readonly guessDistanceM: number;
  readonly guessEffectiveM: number;
  readonly guessFrontBackPct: number;
  readonly guessSidePct: number;
  readonly guessAimOffsetCm: number;
  readonly scoreDistance: number;
  readonly scoreEffective: number;
  readonly scoreFrontBack: number;
  readonly scoreSide: number;
  readonly scoreAim: number;
  readonly scoreTotal: number;
  /** The guessed aim, rolled over the scanned surface. */
  readonly aimTrial: AimTrial;
}

export interface Clip {
  readonly id: string;
  readonly sessionId: string;
  /** A `file://` URI that is valid for this launch of the app. */
  readonly fileUri: string;
  readonly durationS: number;
  /** ISO 8601, UTC. */
  readonly createdAt: string;
}

/** Everything that belongs to one session. It is saved and deleted as a whole. */
export interface SessionRecord {
  readonly session: Session;
  readonly result: SessionReadResult;
  /** Null in read mode. */
  readonly attempt: PracticeAttempt | null;
  readonly clips: readonly Clip[];
}

import type { Recording } from '../ScreenRecorder';
import type { Unsubscribe } from '../subscription';

import type { Clip, SessionMode, SessionRecord } from '~/core/session/types';
import type { Settings } from '~/core/settings/settings';
import type { SensorCalibration } from '~/core/terrain/calibration';

/** One stored value. */
export interface ValueStore<Value> {
  /** Resolves to null when the value is absent, unreadable or invalid. Never rejects. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
}

export interface SessionQuery {
  /** All modes when absent. */
  readonly mode?: SessionMode;
  readonly limit: number;
  /** The `nextCursor` of the previous page. */
  readonly cursor?: string;
}

export interface SessionPage {
  /** Newest first. */
  readonly records: readonly SessionRecord[];
  /** Null on the last page. */
  readonly nextCursor: string | null;
}

/** A method that writes rejects when the write fails, and can be called again. */
export interface SessionStore {
  /** Inserts the record, or replaces the one with the same id while keeping its clips. */
  save(record: Omit<SessionRecord, 'clips'>): Promise<void>;
  load(sessionId: string): Promise<SessionRecord | null>;
  loadPage(query: SessionQuery): Promise<SessionPage>;
  countSince(start: Date): Promise<number>;
  /** Moves the recording into the app's storage and attaches it to a saved session. */
  addClip(sessionId: string, recording: Recording): Promise<Clip>;
  /** Deletes the record and its clip files. */
  remove(sessionId: string): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}

/** All persistent data. Writes to its stores run one at a time. */
export interface AppStorage {
  readonly settings: ValueStore<Settings>;
  readonly calibration: ValueStore<SensorCalibration>;
  readonly sessions: SessionStore;
  /** Deletes every record, backup and file. */
  deleteAll(): Promise<void>;
}

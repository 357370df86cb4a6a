import { FakeFileStorage, FakeKeyValueStorage } from '../FakeStorage';

import type { SessionMode, SessionRecord } from '~/core/session/types';
import type { AppStorage, SessionStore } from '~/services/storage/AppStorage';
import { createAppStorage } from '~/services/storage/createAppStorage';

export interface StorageHarness {
  readonly storage: AppStorage;
  readonly sessions: SessionStore;
  readonly keyValues: FakeKeyValueStorage;
  readonly files: FakeFileStorage;
}

const FIRST_SESSION_TIME_MS = Date.UTC(2027, 0, 1);

export function failAlways(): boolean {
  return true;
}

export function failNever(): boolean {
  return false;
}

/** The session `s<minute>`, created `minute` minutes after the start of 2027. */
export function createRecord(minute: number, mode: SessionMode = 'read'): SessionRecord {
  const id = `s${minute}`;
  const ballPos = { x: 0, y: 0, z: 0 };
  const holePos = { x: 0, y: 0.03, z: -3 };
  return {
    session: {
      id,
      createdAt: new Date(FIRST_SESSION_TIME_MS + minute * 60_000).toISOString(),
      mode,
      stimp: 10,
      ballPos,
      holePos,
      ballSource: 'auto',
      holeSource: 'manual',
      label: null,
    },
    result: {
      sessionId: id,
      distanceM: 3,
      effectiveDistanceM: 3.12,
      frontBackSlopePct: 1,
      sideSlopePct: 2,
      breakCm: 9,
      aimOffsetCm: -26,
      pathPoints: [ballPos, { x: -0.09, y: 0.0168, z: -1.5 }, holePos],
      coveragePct: 100,
      launchSpeedMps: 2,
      flatRollDistanceM: 3.7,
      aimUncertaintyCm: 3,
      aimOffsetRangeCm: { min: -30, max: -22 },
      entryClockHour: 7,
      sideSlopeByThirdPct: [2, 2, 2],
      elevationProfileCm: [0, 1.5, 3],
    },
    attempt: null,
    clips: [],
  };
}

/** Pass the `keyValues` and `files` of an earlier harness to simulate a relaunch. */
export function createStorageHarness(
  keyValues = new FakeKeyValueStorage(),
  files = new FakeFileStorage()
): StorageHarness {
  const storage = createAppStorage(keyValues, files, () => crypto.randomUUID());
  return { storage, sessions: storage.sessions, keyValues, files };
}

/** Saves the read sessions `s0` to `s<count - 1>`. */
export async function saveRecords(sessions: SessionStore, count: number): Promise<void> {
  for (let minute = 0; minute < count; minute += 1) {
    await sessions.save(createRecord(minute));
  }
}

export function getIds(records: readonly SessionRecord[]): string[] {
  return records.map(({ session }) => session.id);
}

/** The ids of all sessions, newest first. */
export async function listIds(sessions: SessionStore, mode?: SessionMode): Promise<string[]> {
  return getIds((await sessions.loadPage({ mode, limit: 100_000 })).records);
}

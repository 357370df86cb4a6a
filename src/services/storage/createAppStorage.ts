import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { AppStorage } from './AppStorage';
import { DocumentStore } from './DocumentStore';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import { SessionIndex } from './SessionIndex';
import { SessionReader } from './SessionReader';
import { SessionWriter } from './SessionWriter';
import { calibrationSchema } from './calibrationSchema';
import { APP_KEY_PREFIX, CALIBRATION_KEY, SETTINGS_KEY } from './keys';
import { settingsSchema } from './settingsSchema';

/** Reads share the queue of the writes, so a read sees every write that was requested before it. */
export function createAppStorage(
  keyValueStorage: KeyValueStorage,
  fileStorage: FileStorage,
  createId: () => string
): AppStorage {
  const mutex = new Mutex();
  const events = new EventEmitter<{ change: [] }>();
  const settings = new DocumentStore(keyValueStorage, SETTINGS_KEY, settingsSchema);
  const calibration = new DocumentStore(keyValueStorage, CALIBRATION_KEY, calibrationSchema);
  const index = new SessionIndex(keyValueStorage);
  const reader = new SessionReader(keyValueStorage, fileStorage, index);
  const writer = new SessionWriter(keyValueStorage, fileStorage, index);
  // A scan loads the calibration when it starts and saves a refinement of it when it ends.
  let loadedCalibration: 'none' | 'current' | 'deleted' = 'none';

  /** Notifies after a failure too, since the steps before it have taken effect. */
  function changeSessions<Result>(change: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(change).finally(() => events.emit('change'));
  }

  async function deleteAll(): Promise<void> {
    if (loadedCalibration === 'current') {
      loadedCalibration = 'deleted';
    }
    const keys = await keyValueStorage.getAllKeys();
    await fileStorage.removeAllFiles();
    await keyValueStorage.remove(keys.filter((key) => key.startsWith(APP_KEY_PREFIX)));
  }

  return {
    settings: {
      load: () => mutex.runExclusive(() => settings.load()),
      save: (value) => mutex.runExclusive(() => settings.save(value)),
    },
    calibration: {
      load: () =>
        mutex.runExclusive(() => {
          loadedCalibration = 'current';
          return calibration.load();
        }),
      save: (value) =>
        mutex.runExclusive(async () => {
          if (loadedCalibration !== 'deleted') {
            await calibration.save(value);
          }
        }),
    },
    sessions: {
      load: (sessionId) => mutex.runExclusive(() => reader.load(sessionId)),
      loadPage: (query) => mutex.runExclusive(() => reader.loadPage(query)),
      countSince: (start) => mutex.runExclusive(() => reader.countSince(start)),
      save: (record) => changeSessions(() => writer.save(record)),
      addClip: (sessionId, recording) =>
        changeSessions(() => writer.addClip(sessionId, createId(), recording)),
      remove: (sessionId) => changeSessions(() => writer.remove(sessionId)),
      onChange(listener) {
        events.on('change', listener);
        return () => events.off('change', listener);
      },
    },
    deleteAll: () => changeSessions(deleteAll),
  };
}

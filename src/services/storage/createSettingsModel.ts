import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';

import type { AppStorage } from './AppStorage';
import { settingsSchema } from './settingsSchema';
import type { Unsubscribe } from '../subscription';

import type { Settings } from '~/core/settings/settings';

/** The settings in memory, which change ahead of the stored ones. */
export interface SettingsModel {
  /** Null until `load` has resolved. */
  getSettings(): Settings | null;
  onChange(listener: () => void): Unsubscribe;
  load(): Promise<void>;
  update(patch: Partial<Settings>): Promise<void>;
  deleteAll(): Promise<void>;
}

export function createSettingsModel(
  storage: AppStorage,
  createDefaults: () => Settings
): SettingsModel {
  const events = new EventEmitter<{ change: [] }>();
  const mutex = new Mutex();
  let settings: Settings | null = null;
  let patchSinceDeletionRequest: Partial<Settings> = {};

  function setSettings(nextSettings: Settings): void {
    settings = nextSettings;
    events.emit('change');
  }

  function getCurrentSettings(): Settings {
    return settings ?? createDefaults();
  }

  return {
    getSettings: () => settings,
    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    async load() {
      const stored = await storage.settings.load();
      setSettings(settings ?? stored ?? createDefaults());
    },
    async update(patch) {
      setSettings(settingsSchema.parse({ ...getCurrentSettings(), ...patch }));
      patchSinceDeletionRequest = { ...patchSinceDeletionRequest, ...patch };
      // The value is taken when the write starts, so it cannot restore deleted settings.
      await mutex.runExclusive(() => storage.settings.save(getCurrentSettings()));
    },
    deleteAll() {
      patchSinceDeletionRequest = {};
      return mutex.runExclusive(async () => {
        await storage.deleteAll();
        setSettings({ ...createDefaults(), ...patchSinceDeletionRequest });
      });
    },
  };
}

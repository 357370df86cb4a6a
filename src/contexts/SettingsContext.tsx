import { getLocales } from 'expo-localization';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { useServices } from './ServicesContext';

import { createDefaultSettings, type Settings } from '~/core/settings/settings';
import { createSettingsModel } from '~/services/storage/createSettingsModel';

interface SettingsContextValue {
  readonly settings: Settings;
  /** Applies `patch` at once. Rejects when it is invalid, and so not applied, or the write fails. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
  /** Deletes every record and file, and resets `settings` to the defaults. */
  deleteAllData(): Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

function createSystemDefaults(): Settings {
  const { measurementSystem } = getLocales()[0];
  // Golfers in the UK measure putts in feet, as in the US.
  const isImperial = measurementSystem === 'us' || measurementSystem === 'uk';
  return createDefaultSettings(isImperial ? 'imperial' : 'metric');
}

/** Renders nothing until the stored settings have loaded. */
export function SettingsProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const model = useMemo(() => createSettingsModel(storage, createSystemDefaults), [storage]);
  const settings = useSyncExternalStore(model.onChange, model.getSettings);

  useEffect(() => {
    model.load();
  }, [model]);

  const value = useMemo(
    () => settings && { settings, updateSettings: model.update, deleteAllData: model.deleteAll },
    [model, settings]
  );
  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  const value = useContext(SettingsContext);
  if (value === null) {
    throw new Error('useSettings was called outside SettingsProvider');
  }
  return value;
}

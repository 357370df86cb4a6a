import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { ServicesContext } from './ServicesContext';
import { SettingsProvider, useSettings } from './SettingsContext';
import { createFakeServices } from '../../dev/createFakeServices';
import { failAlways, failNever } from '../../dev/testing/storageFixtures';

import { createDefaultSettings } from '~/core/settings/settings';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const DEFAULTS = createDefaultSettings('metric');

function setMeasurementSystem(measurementSystem: string | null): void {
  (getLocales as jest.Mock).mockReturnValue([{ measurementSystem }]);
}

async function renderSettings(services = createFakeServices()) {
  const renderedStimps: number[] = [];
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <SettingsProvider>{children}</SettingsProvider>
      </ServicesContext>
    );
  }
  const { result } = renderHook(
    () => {
      const value = useSettings();
      renderedStimps.push(value.settings.stimp);
      return value;
    },
    { wrapper: Wrapper }
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  return { result, renderedStimps, ...services };
}

beforeEach(() => setMeasurementSystem('metric'));

test.each([
  ['metric', 'metric'],
  ['us', 'imperial'],
  ['uk', 'imperial'],
  [null, 'metric'],
])('the measurement system %s gives %s default units', async (measurementSystem, units) => {
  setMeasurementSystem(measurementSystem);
  const { result } = await renderSettings();
  expect(result.current.settings.units).toBe(units);
});

test('children never render with defaults when settings are stored', async () => {
  const services = createFakeServices();
  await services.storage.settings.save({ ...DEFAULTS, stimp: 12 });
  expect((await renderSettings(services)).renderedStimps).toEqual([12]);
});

test('a read failure gives defaults and writes nothing', async () => {
  const services = createFakeServices();
  services.keyValueStorage.shouldFailRead = failAlways;
  const { result } = await renderSettings(services);
  expect(result.current.settings).toEqual(DEFAULTS);
  expect(services.keyValueStorage.values.size).toBe(0);
});

test('an update applies before its write has finished', async () => {
  const { result, storage } = await renderSettings();
  jest.spyOn(storage.settings, 'save').mockReturnValue(new Promise(() => {}));
  act(() => {
    result.current.updateSettings({ stimp: 11 });
  });
  expect(result.current.settings.stimp).toBe(11);
});

test('updates within one render are all stored', async () => {
  const { result, storage } = await renderSettings();
  const { updateSettings } = result.current;
  await act(() => Promise.all([updateSettings({ stimp: 11 }), updateSettings({ language: 'fi' })]));
  expect(await storage.settings.load()).toEqual({ ...DEFAULTS, stimp: 11, language: 'fi' });
});

test('an invalid update rejects and is not applied', async () => {
  const { result } = await renderSettings();
  await act(() => expect(result.current.updateSettings({ stimp: 15 })).rejects.toThrow('stimp'));
  expect(result.current.settings.stimp).toBe(10);
});

test('an update whose write failed rejects and is stored by the next one', async () => {
  const { result, storage, keyValueStorage } = await renderSettings();
  keyValueStorage.shouldFailWrite = failAlways;
  await act(() => expect(result.current.updateSettings({ stimp: 11 })).rejects.toThrow());
  keyValueStorage.shouldFailWrite = failNever;
  await act(() => result.current.updateSettings({}));
  expect((await storage.settings.load())?.stimp).toBe(11);
});

test('deleteAllData resets the settings, also those of a pending update', async () => {
  const { result, storage } = await renderSettings();
  const { updateSettings, deleteAllData } = result.current;
  await act(() => Promise.all([updateSettings({ stimp: 11 }), deleteAllData()]));
  expect(result.current.settings).toEqual(DEFAULTS);
  expect(await storage.settings.load()).toBeNull();
});

test('an update during deleteAllData is kept and restores no deleted value', async () => {
  const { result, storage } = await renderSettings();
  const { updateSettings, deleteAllData } = result.current;
  await act(() => updateSettings({ stimp: 11 }));
  await act(() => Promise.all([deleteAllData(), updateSettings({ language: 'fi' })]));
  expect(await storage.settings.load()).toEqual({ ...DEFAULTS, language: 'fi' });
});

test('a failed deleteAllData rejects and keeps the settings', async () => {
  const { result, fileStorage } = await renderSettings();
  await act(() => result.current.updateSettings({ stimp: 11 }));
  fileStorage.shouldFailWrite = failAlways;
  await act(() => expect(result.current.deleteAllData()).rejects.toThrow());
  expect(result.current.settings.stimp).toBe(11);
});

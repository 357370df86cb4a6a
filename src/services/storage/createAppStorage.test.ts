import calibrationFixture from './fixtures/calibration-v1.json';
import { SETTINGS_KEY } from './keys';
import {
  createRecord,
  createStorageHarness,
  failAlways,
  failNever,
  listIds,
} from '../../../dev/testing/storageFixtures';

import { createDefaultSettings } from '~/core/settings/settings';

const DEFAULTS = createDefaultSettings('metric');
const CALIBRATION = calibrationFixture['breakline/v1/calibration'].data;
const BACKUP_KEY_PREFIX = 'breakline/backup/v1/settings/';

describe('settings', () => {
  test('are null on a fresh install', async () => {
    expect(await createStorageHarness().storage.settings.load()).toBeNull();
  });

  test.each([6, 14])('with Stimp %d are loaded after a relaunch', async (stimp) => {
    const { storage, keyValues } = createStorageHarness();
    await storage.settings.save({ ...DEFAULTS, stimp });
    const loaded = await createStorageHarness(keyValues).storage.settings.load();
    expect(loaded).toEqual({ ...DEFAULTS, stimp });
  });

  test.each([5.5, 14.5])('with Stimp %d are rejected', async (stimp) => {
    const { storage } = createStorageHarness();
    await expect(storage.settings.save({ ...DEFAULTS, stimp })).rejects.toThrow('stimp');
  });

  test('that are corrupt load as null and stay untouched', async () => {
    const { storage, keyValues } = createStorageHarness();
    keyValues.values.set(SETTINGS_KEY, 'corrupt');
    expect(await storage.settings.load()).toBeNull();
    expect([...keyValues.values]).toEqual([[SETTINGS_KEY, 'corrupt']]);
  });

  test('that are corrupt get a new backup each time they are replaced', async () => {
    const { storage, keyValues } = createStorageHarness();
    for (const text of ['first', 'second']) {
      keyValues.values.set(SETTINGS_KEY, text);
      await storage.settings.save(DEFAULTS);
    }
    expect(keyValues.values.get(`${BACKUP_KEY_PREFIX}1`)).toBe('first');
    expect(keyValues.values.get(`${BACKUP_KEY_PREFIX}2`)).toBe('second');
  });

  test('that are corrupt are not replaced when the backup fails', async () => {
    const { storage, keyValues } = createStorageHarness();
    keyValues.values.set(SETTINGS_KEY, 'corrupt');
    keyValues.shouldFailWrite = (key) => key.startsWith(BACKUP_KEY_PREFIX);
    await expect(storage.settings.save(DEFAULTS)).rejects.toThrow();
    expect(keyValues.values.get(SETTINGS_KEY)).toBe('corrupt');
  });

  test('that failed to load are backed up once before defaults replace them', async () => {
    const { storage, keyValues } = createStorageHarness();
    await storage.settings.save({ ...DEFAULTS, stimp: 13 });
    const storedText = keyValues.values.get(SETTINGS_KEY);
    keyValues.shouldFailRead = failAlways;
    await storage.settings.load();
    keyValues.shouldFailRead = failNever;
    await storage.settings.save(DEFAULTS);
    await storage.settings.save(DEFAULTS);
    const backups = [...keyValues.values].filter(([key]) => key !== SETTINGS_KEY);
    expect(backups).toEqual([[`${BACKUP_KEY_PREFIX}1`, storedText]]);
  });

  test('are not replaced while they are unreadable', async () => {
    const { storage, keyValues } = createStorageHarness();
    keyValues.shouldFailRead = failAlways;
    await expect(storage.settings.save(DEFAULTS)).rejects.toThrow('reading it failed');
  });
});

describe('deleteAll', () => {
  test('removes backups and the keys of other format versions', async () => {
    const { storage, keyValues } = createStorageHarness();
    keyValues.values.set(`${BACKUP_KEY_PREFIX}1`, 'backup').set('breakline/v2/settings', 'newer');
    await storage.deleteAll();
    expect(keyValues.values.size).toBe(0);
  });

  test('removes a session whose save was requested just before', async () => {
    const { storage, sessions } = createStorageHarness();
    await Promise.all([sessions.save(createRecord(0)), storage.deleteAll()]);
    expect(await listIds(sessions)).toEqual([]);
  });

  test('stays empty when the screens query again', async () => {
    const { storage, sessions, keyValues } = createStorageHarness();
    await sessions.save(createRecord(0));
    await storage.deleteAll();
    await listIds(sessions);
    expect(keyValues.values.size).toBe(0);
  });

  test('discards the late calibration of a scan that started before it', async () => {
    const { storage } = createStorageHarness();
    await storage.calibration.load();
    await Promise.all([storage.deleteAll(), storage.calibration.save(CALIBRATION)]);
    expect(await storage.calibration.load()).toBeNull();
  });

  test('keeps the calibration of a scan that started after it', async () => {
    const { storage } = createStorageHarness();
    await storage.calibration.load();
    await storage.deleteAll();
    await storage.calibration.load();
    await storage.calibration.save(CALIBRATION);
    expect(await storage.calibration.load()).toEqual(CALIBRATION);
  });
});

test('concurrent writes to different stores run one at a time', async () => {
  const { storage, keyValues } = createStorageHarness();
  const overlapCounts = new Set<number>();
  let runningCount = 0;
  jest.spyOn(keyValues, 'set').mockImplementation(async () => {
    overlapCounts.add(runningCount++);
    await new Promise((resolve) => setImmediate(resolve));
    runningCount -= 1;
  });
  await Promise.all([
    storage.settings.save(DEFAULTS),
    storage.calibration.save(CALIBRATION),
    storage.sessions.save(createRecord(0)),
  ]);
  expect([...overlapCounts]).toEqual([0]);
});

import { BlobFileStorage } from './BlobFileStorage';
import type { Scenario } from './scenarios';
import { FakeKeyValueStorage } from '../FakeStorage';
import { createSampleSessions } from '../sampleSessions';

import { createDefaultSettings } from '~/core/settings/settings';
import { keyValueStorage as asyncStorage } from '~/services/device/keyValueStorage';
import type { AppStorage } from '~/services/storage/AppStorage';
import { createAppStorage } from '~/services/storage/createAppStorage';
import { SETTINGS_KEY } from '~/services/storage/keys';

const SAMPLE_SEED = 1;

/** The app's real storage, holding what `scenario` starts with. */
export async function createPreviewStorage(
  scenario: Scenario,
  createId: () => string
): Promise<AppStorage> {
  const memory = new FakeKeyValueStorage();
  // In a browser, AsyncStorage writes to localStorage.
  const keyValueStorage = scenario.isPersistent ? asyncStorage : memory;
  const storage = createAppStorage(keyValueStorage, new BlobFileStorage(), createId);

  if (!scenario.isFirstLaunch && (await storage.settings.load()) === null) {
    await storage.settings.save({
      ...createDefaultSettings('metric'),
      competitionNoticeAccepted: true,
      scanGuideSeen: true,
    });
  }
  for (const record of createSampleSessions(scenario.sampleSessionCount ?? 0, SAMPLE_SEED)) {
    await storage.sessions.save(record);
  }
  memory.shouldFailWrite = () => scenario.isStorageFailing ?? false;
  memory.shouldFailRead = (key) => key !== SETTINGS_KEY && (scenario.isStorageUnreadable ?? false);
  return storage;
}

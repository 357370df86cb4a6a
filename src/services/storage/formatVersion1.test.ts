import calibrationFixture from './fixtures/calibration-v1.json';
import expected from './fixtures/storage-v1.expected.json';
import storageFixture from './fixtures/storage-v1.json';
import { FakeKeyValueStorage } from '../../../dev/FakeStorage';
import { createStorageHarness } from '../../../dev/testing/storageFixtures';

/** The fixtures stand for data on golfers' phones: every later release must open them unedited. */
function openFixture(fixture: object) {
  const entries = Object.entries(fixture).map(
    ([key, value]) => [key, JSON.stringify(value)] as const
  );
  const harness = createStorageHarness(new FakeKeyValueStorage(new Map(entries)));
  for (const { fileUri } of expected.records.flatMap(({ clips }) => clips)) {
    harness.files.contents.set(fileUri, 'video');
  }
  return harness;
}

test('the settings open', async () => {
  expect(await openFixture(storageFixture).storage.settings.load()).toMatchObject(
    expected.settings
  );
});

test('the sessions open with their results, attempts and clips', async () => {
  const page = await openFixture(storageFixture).sessions.loadPage({ limit: 10 });
  expect(page.records).toMatchObject(expected.records);
});

test('the index is used without a rebuild', async () => {
  const { sessions, keyValues } = openFixture(storageFixture);
  const getAllKeys = jest.spyOn(keyValues, 'getAllKeys');
  await sessions.loadPage({ limit: 10 });
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('the calibration opens', async () => {
  const calibration = await openFixture(calibrationFixture).storage.calibration.load();
  expect(calibration).toMatchObject(calibrationFixture['breakline/v1/calibration'].data);
});

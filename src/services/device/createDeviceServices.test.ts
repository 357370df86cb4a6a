import {
  installNativeAsyncStorage,
  installNativeFileSystem,
  nativePaths,
} from '../../../dev/testing/nativeModules';
import { createRecord, listIds } from '../../../dev/testing/storageFixtures';

jest.mock('../../../modules/depth-scanner', () => ({
  createNativeArScene: jest.fn(),
  createNativeFrameSource: jest.fn(),
  createNativeScreenRecorder: jest.fn(),
}));
jest.mock('../scanner/createDepthScanner', () => ({ createDepthScanner: jest.fn() }));
jest.mock('./photoLibrary', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const fileSystem = installNativeFileSystem();
const asyncStorage = installNativeAsyncStorage();
const {
  createDeviceServices,
}: typeof import('./createDeviceServices') = require('./createDeviceServices');

async function saveSessionWithClip() {
  const { storage } = createDeviceServices();
  const fileUri = fileSystem.createFile(`${nativePaths.CachesDirectoryPath}/recordings/take.mp4`);
  await storage.sessions.save(createRecord(0));
  const clip = await storage.sessions.addClip('s0', { fileUri, durationS: 10, diskFull: false });
  return { storage, clip };
}

beforeEach(() => {
  fileSystem.clear();
  asyncStorage.values.clear();
});

test('a session and its clip are loaded after a relaunch', async () => {
  const { clip } = await saveSessionWithClip();
  const { records } = await createDeviceServices().storage.sessions.loadPage({ limit: 1 });
  expect(records).toEqual([{ ...createRecord(0), clips: [clip] }]);
});

test('removing a session deletes its clip from the disk', async () => {
  const { storage } = await saveSessionWithClip();
  await storage.sessions.remove('s0');
  expect(await listIds(storage.sessions)).toEqual([]);
  expect(fileSystem.files.size).toBe(0);
});

test('deleteAll leaves no key or file', async () => {
  const { storage } = await saveSessionWithClip();
  await storage.deleteAll();
  expect([...asyncStorage.values, ...fileSystem.files]).toEqual([]);
});

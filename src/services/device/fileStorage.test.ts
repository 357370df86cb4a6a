import { installNativeFileSystem, nativePaths } from '../../../dev/testing/nativeModules';

const native = installNativeFileSystem();
const { fileStorage, storeScorecard }: typeof import('./fileStorage') = require('./fileStorage');

const { CachesDirectoryPath, DocumentDirectoryPath, TemporaryDirectoryPath } = nativePaths;
const CLIP_DIRECTORY = `${DocumentDirectoryPath}/clips`;

function createRecording(): string {
  return native.createFile(`${CachesDirectoryPath}/recordings/take 1.mp4`);
}

beforeEach(native.clear);

test('importFile moves a file whose URI has percent escapes', async () => {
  await fileStorage.importFile(createRecording(), 'clip.mp4');
  expect([...native.files]).toEqual([`${CLIP_DIRECTORY}/clip.mp4`]);
});

test('the clip directory is excluded from iCloud backup', async () => {
  await fileStorage.importFile(createRecording(), 'clip.mp4');
  expect(native.directories.get(CLIP_DIRECTORY)).toEqual({ NSURLIsExcludedFromBackupKey: true });
});

test('getUri gives an encoded file URI', () => {
  expect(fileStorage.getUri('clip.mp4')).toBe(`file://${encodeURI(CLIP_DIRECTORY)}/clip.mp4`);
});

test('removeFile deletes an imported file', async () => {
  await fileStorage.importFile(createRecording(), 'clip.mp4');
  expect(await fileStorage.hasFile('clip.mp4')).toBe(true);
  await fileStorage.removeFile('clip.mp4');
  expect(await fileStorage.hasFile('clip.mp4')).toBe(false);
});

test('removeFile ignores a missing file, which unlink rejects', async () => {
  await expect(fileStorage.removeFile('missing.mp4')).resolves.toBeUndefined();
});

test('removeAllFiles succeeds on a fresh install', async () => {
  await expect(fileStorage.removeAllFiles()).resolves.toBeUndefined();
});

test('removeAllFiles removes clips, scorecards and temporary media, and nothing else', async () => {
  await fileStorage.importFile(createRecording(), 'clip.mp4');
  await storeScorecard(native.createFile(`${CachesDirectoryPath}/ImageManipulator/stored.png`));
  createRecording();
  native.createFile(`${CachesDirectoryPath}/ImageManipulator/orphan.png`);
  native.createFile(`${TemporaryDirectoryPath}/ReactNative/orphan.png`);
  native.createFile(`${CachesDirectoryPath}/font.ttf`);
  await fileStorage.removeAllFiles();
  expect([...native.files]).toEqual([`${CachesDirectoryPath}/font.ttf`]);
});

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { toFilePath, toFileUri } from './fileUri';
import type { FileStorage } from '../storage/FileStorage';

const CLIP_DIRECTORY = `${DocumentDirectoryPath}/clips`;
const SCORECARD_DIRECTORY = `${CachesDirectoryPath}/scorecards`;

/** The recorder, expo-image-manipulator and view-shot write here. A crash can leave files behind. */
const TEMPORARY_DIRECTORIES = [
  `${CachesDirectoryPath}/recordings`,
  `${CachesDirectoryPath}/ImageManipulator`,
  `${TemporaryDirectoryPath}/ReactNative`,
];

/** `unlink` rejects a missing path, with no error code on Android. */
async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function moveToDirectory(sourceUri: string, directory: string, name: string): Promise<void> {
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await moveFile(toFilePath(sourceUri), `${directory}/${name}`);
}

/** Moves the image into the app's storage in place of the previous one, and resolves to its URI. */
export async function storeScorecard(sourceUri: string): Promise<string> {
  // Share targets cache previews by URI, so each image has its own name.
  const fileName = `Breakline-${Date.now()}.png`;
  await removePath(SCORECARD_DIRECTORY);
  await moveToDirectory(sourceUri, SCORECARD_DIRECTORY, fileName);
  return toFileUri(`${SCORECARD_DIRECTORY}/${fileName}`);
}

export const fileStorage: FileStorage = {
  getUri: (fileName) => toFileUri(`${CLIP_DIRECTORY}/${fileName}`),
  hasFile: (fileName) => exists(`${CLIP_DIRECTORY}/${fileName}`),
  importFile: (sourceUri, fileName) => moveToDirectory(sourceUri, CLIP_DIRECTORY, fileName),
  removeFile: (fileName) => removePath(`${CLIP_DIRECTORY}/${fileName}`),
  async removeAllFiles() {
    await Promise.all(
      [CLIP_DIRECTORY, SCORECARD_DIRECTORY, ...TEMPORARY_DIRECTORIES].map(removePath)
    );
  },
};

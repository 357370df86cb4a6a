import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../AppServices';

/** From Android 11, expo-media-library adds files through MediaStore, without a permission. */
const MEDIA_STORE_API_LEVEL = 30;

async function requestAddOnlyAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= MEDIA_STORE_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export const photoLibrary: PhotoLibrary = {
  async saveVideo(fileUri) {
    if (!(await requestAddOnlyAccess())) {
      return 'denied';
    }
    await Asset.create(fileUri);
    return 'saved';
  },
};

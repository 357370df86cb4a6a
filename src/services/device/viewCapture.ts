import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { storeScorecard } from './fileStorage';
import { toFileUri } from './fileUri';
import type { ViewCapture } from '../AppServices';

async function resizePng(uri: string, size: { width: number; height: number }): Promise<string> {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
  return result.uri;
}

export const viewCapture: ViewCapture = {
  async capturePng(viewRef, size) {
    // view-shot's own size options count points on iOS and pixels on Android.
    const capturePath = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    try {
      return await storeScorecard(await resizePng(toFileUri(capturePath), size));
    } finally {
      releaseCapture(capturePath);
    }
  },
};

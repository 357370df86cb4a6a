import { toCanvas } from 'html-to-image';

import type { Lifecycle, Sharing, ViewCapture } from '~/services/AppServices';
import type { Unsubscribe } from '~/services/subscription';

/** Stands in for the share sheet by downloading the file. */
export const browserSharing: Sharing = {
  async shareFile(fileUri, mimeType) {
    const download = `breakline.${mimeType.split('/')[1]}`;
    Object.assign(document.createElement('a'), { href: fileUri, download }).click();
  },
};

export const browserViewCapture: ViewCapture = {
  async capturePng({ current: element }, { width, height }) {
    // react-native-web gives the DOM element as a view's ref.
    if (!(element instanceof HTMLElement)) {
      throw new Error('viewRef does not point to a mounted view');
    }
    const canvas = await toCanvas(element, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    });
    return canvas.toDataURL('image/png');
  },
};

function onVisibility(state: DocumentVisibilityState, listener: () => void): Unsubscribe {
  const subscription = new AbortController();
  document.addEventListener(
    'visibilitychange',
    () => document.visibilityState === state && listener(),
    { signal: subscription.signal }
  );
  return () => subscription.abort();
}

/** Hiding the browser tab sends the app to the background. */
export function createBrowserLifecycle(openSystemSettings: () => void): Lifecycle {
  return {
    onBackground: (listener) => onVisibility('hidden', listener),
    onForeground: (listener) => onVisibility('visible', listener),
    keepAwake: () => () => {},
    async openSystemSettings() {
      openSystemSettings();
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

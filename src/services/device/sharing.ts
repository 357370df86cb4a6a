import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../AppServices';

/** Android rejects with this code while a share sheet is open, as after a double tap. */
const SHEET_OPEN_ERROR_CODE = 'ERR_SHARING_IN_PROGRESS';

export const sharing: Sharing = {
  shareFile: (fileUri, mimeType) =>
    shareAsync(fileUri, { mimeType }).catch((error: { code?: string }) => {
      if (error.code !== SHEET_OPEN_ERROR_CODE) {
        throw error;
      }
    }),
};

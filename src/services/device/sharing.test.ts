import { installExpoModule } from '../../../dev/testing/nativeModules';

const shareAsync = jest.fn();
installExpoModule('ExpoSharing', { shareAsync });
const { sharing }: typeof import('./sharing') = require('./sharing');

const CLIP_URI = 'file:///clips/clip.mp4';

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

test('the share sheet receives the URI and the MIME type', async () => {
  await sharing.shareFile(CLIP_URI, 'video/mp4');
  expect(shareAsync).toHaveBeenCalledWith(CLIP_URI, { mimeType: 'video/mp4' });
});

test('a request while the sheet is open is not a failure', async () => {
  shareAsync.mockRejectedValueOnce(createCodedError('ERR_SHARING_IN_PROGRESS', 'In progress'));
  await expect(sharing.shareFile(CLIP_URI, 'video/mp4')).resolves.toBeUndefined();
});

test('any other error rejects', async () => {
  shareAsync.mockRejectedValueOnce(createCodedError('ERR_SHARING_FAILED', 'Failed to share'));
  await expect(sharing.shareFile(CLIP_URI, 'video/mp4')).rejects.toThrow('Failed to share');
});

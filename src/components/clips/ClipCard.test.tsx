import { act, fireEvent, screen } from '@testing-library/react-native';

import { ClipCard } from './ClipCard';
import { activePlayers } from '../../../dev/testing/fakeExpoVideo';
import { pressControl, renderUi } from '../../../dev/testing/renderUi';

const clip = {
  id: 'clip',
  sessionId: 'session',
  fileUri: 'file:///clip.mp4',
  durationS: 10,
  createdAt: '2027-01-09T09:33:00.000Z',
};

it('plays the clip on a press', async () => {
  await renderUi(<ClipCard clip={clip} />);
  await pressControl('Play clip');
  expect(activePlayers.get(clip.fileUri)?.playing).toBe(true);
});

it('says when the clip cannot be played', async () => {
  await renderUi(<ClipCard clip={clip} />);
  act(() => activePlayers.get(clip.fileUri)?.emitError());
  expect(screen.getByText('This clip can’t be played.')).toBeOnTheScreen();
});

it('saves one copy on a double tap', async () => {
  const { photoLibrary } = await renderUi(<ClipCard clip={clip} />);
  const button = screen.getByRole('button', { name: 'Save to Photos' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(photoLibrary.savedUris).toEqual([clip.fileUri]);
});

it('still shares after photo access was denied', async () => {
  const { photoLibrary, sharing } = await renderUi(<ClipCard clip={clip} />);
  photoLibrary.saveResult = 'denied';
  await pressControl('Save to Photos');
  expect(screen.getByText(/You can still share the clip/)).toBeOnTheScreen();

  await pressControl('Share');
  expect(sharing.sharedFiles).toEqual([{ fileUri: clip.fileUri, mimeType: 'video/mp4' }]);
});

it('reports a failed save', async () => {
  const { photoLibrary } = await renderUi(<ClipCard clip={clip} />);
  photoLibrary.saveResult = 'failed';
  await pressControl('Save to Photos');
  expect(screen.getByText(/couldn’t be saved to Photos/)).toBeOnTheScreen();
});

it('reports a failed share', async () => {
  const { sharing } = await renderUi(<ClipCard clip={clip} />);
  sharing.shouldFail = true;
  await pressControl('Share');
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});

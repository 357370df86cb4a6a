import { screen } from '@testing-library/react-native';

import { createSampleSessions } from '../../dev/sampleSessions';
import { activePlayers } from '../../dev/testing/fakeExpoVideo';
import { createReadyServices, pressControl, renderUi } from '../../dev/testing/renderUi';

import { RootNavigator } from '~/navigation/RootNavigator';

const [record] = createSampleSessions(1, 1);
const sessionId = record.session.id;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSessionWithClip() {
  const services = await createReadyServices([record]);
  const fileUri = services.fileStorage.writeTemporaryFile('clip.mp4', 'video');
  await services.storage.sessions.addClip(sessionId, { fileUri, durationS: 10, diskFull: false });
  await renderUi(<RootNavigator />, services);
  await pressControl(/ · /);
  return services;
}

it('keeps the session when the deletion is cancelled', async () => {
  const { storage } = await openSessionWithClip();
  await pressControl('Delete session');
  await pressControl('Cancel');
  expect(await storage.sessions.load(sessionId)).not.toBeNull();
});

it('releases a playing clip and goes back when the session is deleted', async () => {
  await openSessionWithClip();
  await pressControl('Play clip');
  await pressControl('Delete session');
  await pressControl('Delete');
  expect(activePlayers.size).toBe(0);
  expect(await screen.findByText('0 sessions')).toBeOnTheScreen();
});

it('shows the session again when the deletion fails', async () => {
  const { keyValueStorage } = await openSessionWithClip();
  keyValueStorage.shouldFailWrite = () => true;
  await pressControl('Delete session');
  await pressControl('Delete');
  expect(screen.getByText('The session couldn’t be deleted.')).toBeOnTheScreen();
  expect(await screen.findByText('The read in detail')).toBeOnTheScreen();
});

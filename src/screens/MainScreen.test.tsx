import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { createSampleSessions } from '../../dev/sampleSessions';
import { createReadyServices, pressControl, renderUi } from '../../dev/testing/renderUi';

import { RootNavigator } from '~/navigation/RootNavigator';

const samples = createSampleSessions(12, 1);
const reads = samples.filter(({ attempt }) => attempt === null);
const attempts = samples.filter(({ attempt }) => attempt !== null);

async function openTab(name: string, services?: FakeServices): Promise<FakeServices> {
  const activeServices = await renderUi(<RootNavigator />, services);
  await pressControl(name, 'tab');
  return activeServices;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("returns to Home on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openTab('History');
  act(() => {
    addListener.mock.lastCall?.[1]();
  });
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('History', () => {
  it('filters by mode', async () => {
    await openTab('History', await createReadyServices([reads[0], attempts[0]]));
    await pressControl('Reads', 'radio');
    expect(await screen.findByText(/^Read · /)).toBeOnTheScreen();
    expect(screen.queryByText(/^Practice · /)).toBeNull();
  });

  it('deletes a session through its accessibility action', async () => {
    await openTab('History', await createReadyServices([reads[0]]));
    const row = await screen.findByRole('button', { name: /^Read · / });
    await act(async () =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
    );
    expect(await screen.findByText('No reads yet')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const services = await renderUi(<RootNavigator />, await createReadyServices([reads[0]]));
    jest.spyOn(services.storage.sessions, 'loadPage').mockRejectedValueOnce(new Error('Injected'));
    await pressControl('History', 'tab');
    await pressControl('Try again');
    expect(await screen.findByText(/^Read · /)).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  it('draws the trend of a single attempt', async () => {
    await openTab('Progress', await createReadyServices([attempts[0]]));
    expect(await screen.findAllByTestId('trend-point')).toHaveLength(1);
  });

  it('summarises the selected dimension', async () => {
    await openTab('Progress', await createReadyServices(attempts.slice(0, 2)));
    await pressControl('Aim', 'radio');
    const [latest, first] = attempts.map(({ attempt }) => attempt?.scoreAim);
    expect(
      screen.getByLabelText(`Trend of 2 reads. Aim: first ${first}, latest ${latest}.`)
    ).toBeOnTheScreen();
  });

  it('asks for more reads before naming a bias', async () => {
    await openTab('Progress', await createReadyServices([attempts[0]]));
    expect(await screen.findByText('No clear pattern yet')).toBeOnTheScreen();
  });

  it('reports a scorecard that could not be captured', async () => {
    const { viewCapture } = await openTab('Progress', await createReadyServices([attempts[0]]));
    viewCapture.shouldFail = true;
    await pressControl('Make scorecard');
    expect(await screen.findByText('The scorecard couldn’t be shared.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('saves a setting on the retry of a failed write', async () => {
    const { keyValueStorage, storage } = await openTab('Settings');
    keyValueStorage.shouldFailWrite = () => true;
    await pressControl('Imperial', 'radio');
    keyValueStorage.shouldFailWrite = () => false;
    await pressControl('Try again');
    expect(await storage.settings.load()).toMatchObject({ units: 'imperial' });
  });

  it('applies a language at once', async () => {
    await openTab('Settings');
    await pressControl('Increase: Green speed');
    await pressControl(/^Language/);
    await pressControl('Deutsch', 'radio');
    expect(screen.getByText('10,5', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('steps through the guide and returns', async () => {
    await openTab('Settings');
    await pressControl('How to scan a green');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Got it');
    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('starts again from the notice after all data is deleted', async () => {
    await openTab('Settings', await createReadyServices([reads[0]]));
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    await pressControl('I understand');
    expect(await screen.findByText('0 sessions')).toBeOnTheScreen();
  });
});

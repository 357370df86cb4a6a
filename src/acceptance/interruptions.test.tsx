import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  backgroundAndResume,
  getButton,
  loadRecords,
  openTab,
  pressButton,
  pressHardwareBack,
  pressTwice,
  runAndSettle,
  setUpAppTests,
} from '../../dev/testing/appDriver';
import { activePlayers } from '../../dev/testing/fakeExpoVideo';
import {
  computePutt,
  getField,
  getLabelTexts,
  getReadSummary,
  launchIntoMyRead,
  launchIntoResult,
  launchIntoScan,
  scanPutt,
  startRecording,
  typeGuess,
} from '../../dev/testing/scanDriver';

const SCAN_RESET_TEXT = /^The scan was reset/;

setUpAppTests();

describe('a double tap', () => {
  test('on Compute computes once', async () => {
    const services = await launchIntoScan();
    const estimateSurface = jest.spyOn(services.scanner, 'estimateSurface');
    await scanPutt(services);
    await pressTwice('Compute');
    expect(estimateSurface).toHaveBeenCalledTimes(1);
  });

  test('on Save stores one session', async () => {
    const services = await launchIntoResult();
    await pressTwice('Save');
    expect(await loadRecords(services)).toHaveLength(1);
  });

  test('on Submit makes one attempt', async () => {
    const services = await launchIntoMyRead();
    await typeGuess({ side: '2' });
    await pressTwice('Submit');
    await pressButton('Save');
    expect(await loadRecords(services)).toMatchObject([{ attempt: { guessSidePct: 2 } }]);
  });

  test('on Close returns to Home', async () => {
    await launchIntoResult();
    await pressTwice('Close the camera');
    expect(getButton('Read a putt')).toBeOnTheScreen();
  });

  test('on Record starts one recording', async () => {
    const { recorder } = await launchIntoResult();
    const start = jest.spyOn(recorder, 'start');
    await pressTwice('Record', 'switch');
    expect(start).toHaveBeenCalledTimes(1);
    expect(recorder.isRecording).toBe(true);
  });

  test('that switches Record off while its session is being saved records nothing', async () => {
    const { recorder } = await launchIntoResult();
    fireEvent.press(screen.getByRole('switch', { name: 'Record' }));
    await pressButton('Record', 'switch');
    expect(recorder).toMatchObject({ isRecording: false, recordings: [] });
  });
});

describe('leaving', () => {
  test.each(['Close the camera', 'Rescan', 'Next putt'])(
    'mid-recording through "%s" keeps the clip',
    async (name) => {
      const services = await launchIntoResult();
      await startRecording(services, 4);
      await pressButton(name);
      expect(screen.getByText('Your clip is saved in History.')).toBeOnTheScreen();
      expect(await loadRecords(services)).toMatchObject([{ clips: [{ durationS: 4 }] }]);
    }
  );

  test('a result shows no reset warning during the transition', async () => {
    await launchIntoResult();
    await act(async () => fireEvent.press(getButton('Close the camera')));
    expect(screen.queryByText(SCAN_RESET_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  test('during Compute leaves nothing on the green', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    fireEvent.press(getButton('Compute'));
    await pressButton('Close the camera');
    expect(services.arScene).toMatchObject({ layers: new Map(), labels: [] });
    expect(services.scanner.isRunning).toBe(false);
  });
});

describe('the background', () => {
  test('resets a scan', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    await backgroundAndResume(services);
    expect(getButton('Compute')).toBeDisabled();
    expect(getLabelTexts(services)).toEqual([]);
    expect(services.scanner).toMatchObject({ isRunning: true, startCount: 2 });
  });

  test('cancels a running Compute', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    fireEvent.press(getButton('Compute'));
    await backgroundAndResume(services);
    expect(screen.getByText('Move the phone slowly to start')).toBeOnTheScreen();
  });

  test('replaces an explanation with an empty scan', async () => {
    await backgroundAndResume(await launchIntoResult({ sideSlopePct: 9 }));
    expect(screen.getByText('Move the phone slowly to start')).toBeOnTheScreen();
  });

  test('hides the line of a result and keeps its numbers', async () => {
    const services = await launchIntoResult();
    const summary = getReadSummary();
    await backgroundAndResume(services);
    await scanPutt(services, { sideSlopePct: -3 });
    expect(screen.getByText(SCAN_RESET_TEXT)).toBeOnTheScreen();
    expect(getReadSummary()).toBe(summary);
    expect(services.arScene).toMatchObject({ layers: new Map(), labels: [] });
  });

  test('hides the heatmap of a result, whose switch is then disabled', async () => {
    const services = await launchIntoResult();
    await pressButton('Heatmap');
    await pressButton('Heatmap', 'switch');
    await backgroundAndResume(services);
    await scanPutt(services);
    expect(services.arScene.layers.has('heatmap')).toBe(false);
  });

  test('keeps typed input, which can still be submitted and saved', async () => {
    const services = await launchIntoMyRead();
    await typeGuess({ side: '2' });
    await backgroundAndResume(services);
    await pressButton('Submit');
    await pressButton('Save');
    expect(await loadRecords(services)).toMatchObject([{ attempt: { scoreSide: 100 } }]);
  });

  test('keeps an unsaved comparison', async () => {
    const services = await launchIntoMyRead();
    await pressButton('Submit');
    await backgroundAndResume(services);
    await pressButton('Save');
    expect(await loadRecords(services)).toMatchObject([{ session: { mode: 'practice' } }]);
  });

  test('finishes a running clip', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 4);
    await backgroundAndResume(services);
    expect(screen.getByText('Clip saved')).toBeOnTheScreen();
    expect(await loadRecords(services)).toMatchObject([{ clips: [{ durationS: 4 }] }]);
  });

  test('is not entered by a prompt or a share sheet', async () => {
    const { lifecycle, arScene } = await launchIntoResult();
    await runAndSettle(() => lifecycle.emitForeground());
    expect(arScene.layers.has('read')).toBe(true);
  });
});

describe("Android's back button", () => {
  test('cancels marking, then leaves the scan', async () => {
    await launchIntoScan();
    await pressButton('Mark ball');
    await pressHardwareBack();
    expect(getButton('Mark ball')).not.toBeSelected();
    await pressHardwareBack();
    expect(getButton('Read a putt')).toBeOnTheScreen();
  });

  test.each([
    ['a result', () => launchIntoResult()],
    ['an explanation', () => launchIntoResult({ sideSlopePct: 9 })],
    ['My read', () => launchIntoMyRead()],
  ])('returns from %s to the same scan', async (_phase, launch) => {
    await launch();
    await pressHardwareBack();
    expect(getButton('Compute')).toBeEnabled();
  });

  test('collapses the expanded Result card', async () => {
    await launchIntoResult();
    await pressButton('Show more about this read');
    await pressHardwareBack();
    expect(getButton('Show more about this read')).toBeOnTheScreen();
  });

  test('returns from Look again to My read', async () => {
    await launchIntoMyRead();
    await pressButton('Look again');
    await pressHardwareBack();
    expect(getButton('Submit')).toBeOnTheScreen();
  });

  test('returns from the green to the comparison, then asks before leaving', async () => {
    await launchIntoMyRead();
    await pressButton('Submit');
    await pressButton('See on the green');
    await pressHardwareBack();
    expect(screen.getByText('Comparison')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('a change outside the camera', () => {
  test('of units does not reinterpret a half-entered read', async () => {
    const services = await launchIntoMyRead();
    await typeGuess({ distance: '4.2' });
    await pressButton('Back');
    await pressButton('Close the camera');
    await pressButton('Leave');
    await openTab('Settings');
    await pressButton('Imperial', 'radio');
    await openTab('Home');
    await pressButton('Practice');
    await computePutt(services);
    expect(getField('distance')).toHaveDisplayValue('10.0');
  });

  test('deleting a session while its clip plays releases the player and the file', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 4);
    await pressButton('Close the camera');
    await openTab('History');
    await pressButton(/Has a clip/);
    await pressButton('Play clip');
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(screen.getByText('No reads yet')).toBeOnTheScreen();
    expect([activePlayers.size, services.fileStorage.contents.size]).toEqual([0, 0]);
  });

  test('deleting all data leaves nothing, and the app works from its first launch on', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 4);
    await pressButton('Close the camera');
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect([services.keyValueStorage.values.size, services.fileStorage.contents.size]).toEqual([
      0, 0,
    ]);

    await pressButton('I understand');
    await pressButton('Read a putt');
    await pressButton('Skip');
    await computePutt(services);
    await pressButton('Save');
    expect(await loadRecords(services)).toMatchObject([{ clips: [] }]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import {
  getButton,
  loadRecords,
  openTab,
  pressButton,
  runAndSettle,
  setUpAppTests,
} from '../../dev/testing/appDriver';
import {
  getLabelTexts,
  getReadSummary,
  getReadValue,
  launchIntoResult,
  recordClip,
  scanSurface,
  startRecording,
  toggleRecord,
} from '../../dev/testing/scanDriver';

const ONE_WAY_SCAN = {
  gradientVariance: 0.003 ** 2,
  corridorQuality: { isConsistent: true, forwardViewShare: 1, reverseViewShare: 0.2 },
};
const SAVE_FAILED_TEXT = /^The read wasn’t saved/;

setUpAppTests();

async function saveLabel(label: string): Promise<void> {
  await pressButton('Add label');
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Label'), label));
  await pressButton('Save label');
}

async function runWithFullDisk(
  { keyValueStorage }: FakeServices,
  action: () => Promise<void>
): Promise<void> {
  keyValueStorage.shouldFailWrite = () => true;
  await action();
  keyValueStorage.shouldFailWrite = () => false;
}

async function changeStimp(): Promise<void> {
  await pressButton('Green speed: Stimp 10');
  await pressButton('Increase: Green speed');
  await pressButton('Done');
}

test.each([
  ['above its marker uphill', 3, ['above']],
  ["on the aim's side downhill", -4, ['left']],
  ['nowhere when its marker is beside the aim marker', -0.5, []],
])('the pace label is %s', async (_case, frontBackSlopePct, expectedPlacements) => {
  const { arScene } = await launchIntoResult({ frontBackSlopePct });
  const paceLabels = arScene.labels.filter(({ text }) => text === 'Pace');
  expect(paceLabels.map(({ placement }) => placement)).toEqual(expectedPlacements);
});

describe('sharpening', () => {
  test('a one-way scan coaches the walk back', async () => {
    await launchIntoResult(ONE_WAY_SCAN);
    expect(screen.getByText('Walk back to the ball for a sharper read')).toBeOnTheScreen();
  });

  test('more scanning narrows the uncertainty', async () => {
    const services = await launchIntoResult(ONE_WAY_SCAN);
    const initialUncertaintyCm = Number(getReadValue('Aim within'));
    await scanSurface(services, { gradientVariance: 0.001 ** 2 });
    expect(Number(getReadValue('Aim within'))).toBeLessThan(initialUncertaintyCm);
  });

  test('a saved read is frozen', async () => {
    const services = await launchIntoResult(ONE_WAY_SCAN);
    await pressButton('Save');
    const savedSummary = getReadSummary();
    await scanSurface(services, { sideSlopePct: 3 });
    expect(getReadSummary()).toBe(savedSummary);
  });
});

describe('Stimp', () => {
  test('a change redraws the line', async () => {
    const { arScene } = await launchIntoResult();
    const initialPositions = arScene.layers.get('read')?.mesh.positions;
    await changeStimp();
    expect(getButton('Green speed: Stimp 10.5')).toBeOnTheScreen();
    expect(arScene.layers.get('read')?.mesh.positions).not.toEqual(initialPositions);
  });

  test('each saved session stores the value that it used', async () => {
    const services = await launchIntoResult();
    await pressButton('Save');
    await changeStimp();
    await pressButton('Save');
    expect((await loadRecords(services)).map(({ session }) => session.stimp)).toEqual([10.5, 10]);
  });
});

describe('Next putt', () => {
  test('reads a new ball against the same surface and hole', async () => {
    const { scanner } = await launchIntoResult();
    await pressButton('Next putt');
    scanner.green = { ...scanner.green, ball: { x: 0, z: -1 } };
    await runAndSettle(() => scanner.emitDetections('ball'));
    await pressButton('Compute');
    expect(getReadValue('Distance')).toBe('2.0');
    expect(scanner.startCount).toBe(1);
  });

  test('waits for relocalisation, then for the hole to be confirmed', async () => {
    const { scanner } = await launchIntoResult();
    await runAndSettle(() => scanner.emitTracking('relocalizing'));
    await pressButton('Next putt');
    expect(screen.getByText('Point at the green you scanned')).toBeOnTheScreen();

    await runAndSettle(() => scanner.emitCompleteScan());
    expect(screen.queryByRole('button', { name: 'Compute' })).toBeNull();

    await pressButton('Yes, it is');
    expect(getButton('Compute')).toBeEnabled();
  });

  test('starts an empty scan when the hole marker has moved', async () => {
    const services = await launchIntoResult();
    await runAndSettle(() => services.scanner.emitTracking('lost'));
    await scanSurface(services);
    await pressButton('Next putt');
    await pressButton('No, rescan');
    expect(services.scanner.startCount).toBe(2);
    expect(getLabelTexts(services)).toEqual([]);
  });
});

describe('Save', () => {
  test('a label appears in History', async () => {
    await launchIntoResult();
    await pressButton('Save');
    await saveLabel('7th green');
    await pressButton('Close the camera');
    await openTab('History');
    expect(getButton(/^Read · 3\.0 m, .*7th green/)).toBeOnTheScreen();
  });

  test('a failed save is reported and can be retried', async () => {
    const services = await launchIntoResult();
    await runWithFullDisk(services, () => pressButton('Save'));
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();

    await pressButton('Try again');
    expect(getButton('Saved')).toBeOnTheScreen();
    expect(await loadRecords(services)).toHaveLength(1);
  });

  test('a failed save can be retried after the camera is closed', async () => {
    const services = await launchIntoResult();
    await runWithFullDisk(services, () => pressButton('Save'));
    await pressButton('Close the camera');
    await pressButton('Try again');
    expect(await loadRecords(services)).toHaveLength(1);
  });

  test('a later save withdraws the report of the failed one', async () => {
    const services = await launchIntoResult();
    await runWithFullDisk(services, () => pressButton('Save'));
    await pressButton('Save');
    expect(screen.queryByText(SAVE_FAILED_TEXT)).toBeNull();
  });

  test('the retry of a failed label stores that label', async () => {
    const services = await launchIntoResult();
    await pressButton('Save');
    await runWithFullDisk(services, () => saveLabel('7th green'));
    await pressButton('Try again');
    expect(await loadRecords(services)).toMatchObject([{ session: { label: '7th green' } }]);
  });
});

describe('Record', () => {
  test('shows the elapsed time', async () => {
    await launchIntoResult();
    await toggleRecord();
    await runAndSettle(() => jest.advanceTimersByTime(3000));
    expect(screen.getByRole('timer', { name: /^Recording, 0:0[34] of 1:00/ })).toBeOnTheScreen();
  });

  test('hides Add label, whose sheet would block that of the clip', async () => {
    await launchIntoResult();
    await toggleRecord();
    expect(getButton('Saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add label' })).toBeNull();
  });

  test('stops at 60 s and keeps the clip', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 61);
    expect(screen.getByText(/^Clips stop at one minute/)).toBeOnTheScreen();
    expect(await loadRecords(services)).toMatchObject([{ clips: [{ durationS: 60 }] }]);
  });

  test('keeps the partial clip when the disk fills up', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 7);
    await runAndSettle(() => services.recorder.simulateAutoStop('diskFull'));
    expect(screen.getByText(/^Your phone ran out of space/)).toBeOnTheScreen();
    expect(await loadRecords(services)).toMatchObject([{ clips: [{ durationS: 7 }] }]);
  });

  test.each([
    ['consentRefused', /^Recording needs your OK/],
    ['diskFull', /^There isn’t enough space/],
    ['failed', /^Recording didn’t start/],
  ] as const)('switches off with a message when the start is %s', async (startResult, message) => {
    const { recorder } = await launchIntoResult();
    recorder.startResult = startResult;
    await toggleRecord();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Record' })).not.toBeChecked();
  });

  test('does not start when its session cannot be saved', async () => {
    const services = await launchIntoResult();
    await runWithFullDisk(services, toggleRecord);
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(services.recorder.isRecording).toBe(false);
  });

  test('a clip that failed to save can be retried', async () => {
    const services = await launchIntoResult();
    await startRecording(services, 5);
    await runWithFullDisk(services, toggleRecord);
    await pressButton('Try again');
    expect(await loadRecords(services)).toMatchObject([{ clips: [{ durationS: 5 }] }]);
  });

  test('a clip can be saved to the photo library', async () => {
    const services = await launchIntoResult();
    await recordClip(services, 5);
    await pressButton('Save to Photos');
    const [{ clips }] = await loadRecords(services);
    expect(services.photoLibrary.savedUris).toEqual([clips[0].fileUri]);
  });

  test('a clip can be shared when photo access is denied', async () => {
    const services = await launchIntoResult();
    services.photoLibrary.saveResult = 'denied';
    await recordClip(services, 5);
    await pressButton('Save to Photos');
    expect(screen.getByText(/You can still share the clip/)).toBeOnTheScreen();

    await pressButton('Share');
    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import {
  getButton,
  launchApp,
  loadRecords,
  openTab,
  performAccessibilityAction,
  pressButton,
  renderApp,
  runAndSettle,
  setUpAppTests,
} from '../../dev/testing/appDriver';
import {
  computePutt,
  getReadValue,
  launchIntoMyRead,
  launchIntoResult,
  launchIntoScan,
  markManually,
  readDisplayedValues,
  recordClip,
  scanSurface,
  typeGuess,
} from '../../dev/testing/scanDriver';

// The fake green's putt is 3 m long and 1% uphill, and the green falls 2% to the right.

setUpAppTests();

async function stepStimp(direction: 'Increase' | 'Decrease', stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step += 1) {
    await pressButton(`${direction}: Green speed`);
  }
}

async function readBreakCm(services: FakeServices): Promise<number> {
  await openTab('Home');
  await pressButton('Read a putt');
  await computePutt(services);
  const breakCm = Number(getReadValue('Break'));
  await pressButton('Close the camera');
  return breakCm;
}

/** Red minus blue: the heatmap runs from blue on the flat to red at full colour. */
function getHeatmapIntensity({ arScene }: FakeServices): number {
  const [red, , blue] = arScene.layers.get('heatmap')?.mesh.colors ?? [];
  return red - blue;
}

test('1. a fresh install reads a putt offline and shows all six values', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const services = await renderApp(createFakeServices());
  await pressButton('I understand');
  await pressButton('Read a putt');
  await pressButton('Skip');
  await computePutt(services);

  // The test phone's region is the US.
  const values = ['9.8 ft', '10.2 ft', '1.0% uphill', '2.0% falls right', '3.5 in', '10.5 in left'];
  values.forEach((value) => expect(screen.getByText(value)).toBeOnTheScreen());
  expect(services.arScene.layers.has('read')).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('2. a phone without a depth sensor shows the requirement and has no route to Scan', async () => {
  const services = createFakeServices();
  services.scanner.availability = 'noDepthSensor';
  await renderApp(services);

  expect(screen.getByText('This phone has no depth sensor')).toBeOnTheScreen();
  const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonNames).toEqual(['History', 'Settings']);

  await pressButton('History');
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
  expect(services.scanner.startCount).toBe(0);
});

test('3. manual marks enable Compute after detection fails, and are saved as manual', async () => {
  const services = await launchIntoScan();
  await scanSurface(services);
  await runAndSettle(() => {
    services.scanner.emitDetections('ball', 0.4);
    services.scanner.emitDetections('hole', 0.4);
  });
  expect(getButton('Compute')).toBeDisabled();

  await markManually(services, 'ball');
  await markManually(services, 'hole');
  expect(getButton('Compute')).toBeEnabled();

  await pressButton('Compute');
  await pressButton('Save');
  expect(await loadRecords(services)).toMatchObject([
    { session: { ballSource: 'manual', holeSource: 'manual' } },
  ]);
});

test('4. the same putt breaks more at Stimp 14 than at Stimp 8', async () => {
  const services = await launchApp();
  await openTab('Settings');
  await stepStimp('Increase', 8);
  expect(screen.getByLabelText('Stimp 14')).toBeOnTheScreen();
  const breakAt14Cm = await readBreakCm(services);

  await openTab('Settings');
  await stepStimp('Decrease', 12);
  expect(screen.getByLabelText('Stimp 8')).toBeOnTheScreen();
  expect(breakAt14Cm).toBeGreaterThan(await readBreakCm(services));
});

test.each([
  { refused: 15, initial: 13.5, direction: 'Increase', limit: 14 },
  { refused: 5.5, initial: 6.5, direction: 'Decrease', limit: 6 },
] as const)('5. the Stimp stepper refuses $refused', async ({ initial, direction, limit }) => {
  const { storage } = await launchApp({ stimp: initial });
  await openTab('Settings');
  await stepStimp(direction, 3);

  expect(screen.getByLabelText(`Stimp ${limit}`)).toBeOnTheScreen();
  expect(await storage.settings.load()).toMatchObject({ stimp: limit });
});

test('6. the same slope has a stronger colour at sensitivity 5 than at 1', async () => {
  const services = await launchIntoScan('Read a putt', { heatSensitivity: 1 });
  await scanSurface(services);
  expect(screen.getByRole('switch', { name: 'Heatmap' })).toBeChecked();
  const intensityAt1 = getHeatmapIntensity(services);

  const slider = screen.getByRole('adjustable', { name: 'Heatmap sensitivity' });
  for (let level = 1; level < 5; level += 1) {
    await performAccessibilityAction(slider, 'increment');
  }
  expect(slider).toHaveAccessibilityValue({ now: 5 });
  expect(getHeatmapIntensity(services)).toBeGreaterThan(intensityAt1);
});

test.each(['metric', 'imperial'] as const)(
  '7. a read equal to the sensor values scores 100 throughout, in %s units',
  async (units) => {
    const services = await launchApp({ units });
    const sensorValues = await readDisplayedValues(services);
    await pressButton('Practice');
    await computePutt(services);
    await typeGuess(sensorValues);
    await pressButton('Submit');

    expect(screen.getAllByLabelText(/Score: 100\.$/)).toHaveLength(5);
    expect(screen.getByLabelText('Total score: 100 out of 100')).toBeOnTheScreen();
  }
);

test('8. a side slope 3 points off scores 0', async () => {
  await launchIntoMyRead();
  await typeGuess({ side: '5' });
  await pressButton('Submit');

  expect(
    screen.getByLabelText('Side slope. You: 5.0% falls right. Scan: 2.0% falls right. Score: 0.')
  ).toBeOnTheScreen();
});

test('9. Progress shows its empty message while History is empty', async () => {
  await launchApp();
  await openTab('Progress');

  expect(screen.getByText('Complete a practice read to see progress')).toBeOnTheScreen();
});

test('10. three attempts give three trend points, their averages and a shared scorecard', async () => {
  const services = await launchIntoScan('Practice');
  const exactValues = { distance: '3', effective: '3.1', frontBack: '1' };
  // Errors of 0, 0.3 and 1.5 points score 100, 80 and 0.
  for (const side of ['2', '2.3', '3.5']) {
    await computePutt(services);
    await typeGuess({ ...exactValues, side, aim: '0' });
    await pressButton('Submit');
    await pressButton('Save');
    await pressButton('Next putt');
  }
  await pressButton('Close the camera');
  await openTab('Progress');

  expect(screen.getAllByTestId('trend-point')).toHaveLength(3);
  expect(
    screen.getByLabelText(
      'Average scores. Distance: 100. Effective distance: 100. Front/back slope: 100. Side slope: 60. Aim: 0.'
    )
  ).toBeOnTheScreen();

  await pressButton('Make scorecard');
  const [capture] = services.viewCapture.captures;
  expect(capture).toMatchObject({ width: 1080, height: 1350 });
  expect(services.sharing.sharedFiles).toEqual([
    { fileUri: capture.fileUri, mimeType: 'image/png' },
  ]);
});

test('11. the share sheet receives a 10 s video that shows the overlays', async () => {
  const services = await launchIntoResult();
  await pressButton('Heatmap');
  await pressButton('Heatmap', 'switch');
  await pressButton('Done');
  await recordClip(services, 10);
  expect(screen.getByText('10 seconds')).toBeOnTheScreen();

  await pressButton('Share');
  const [{ fileUri, mimeType }] = services.sharing.sharedFiles;
  const { layers } = JSON.parse(services.fileStorage.contents.get(fileUri) ?? '{}');
  expect(mimeType).toBe('video/mp4');
  expect(layers).toEqual(expect.arrayContaining(['read', 'markers', 'heatmap']));
});

test('12. deleting a session with a clip removes the session and its file', async () => {
  const services = await launchIntoResult();
  await recordClip(services, 10);
  await pressButton('Close');
  await pressButton('Close the camera');
  await openTab('History');
  expect(services.fileStorage.contents.size).toBe(1);

  await performAccessibilityAction(getButton(/Has a clip/), 'delete');
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
  expect(services.fileStorage.contents.size).toBe(0);
});

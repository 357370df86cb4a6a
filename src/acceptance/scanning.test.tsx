import { screen } from '@testing-library/react-native';

import { createFakeSurface } from '../../dev/FakeSurface';
import {
  backgroundAndResume,
  createServices,
  getButton,
  launchApp,
  pressButton,
  renderApp,
  runAndSettle,
  setUpAppTests,
} from '../../dev/testing/appDriver';
import {
  computePutt,
  getLabelTexts,
  getReadValue,
  launchIntoResult,
  launchIntoScan,
  markManually,
  scanPutt,
  scanSurface,
  tapGreen,
} from '../../dev/testing/scanDriver';

import * as solver from '~/core/putt/solvePutt';
import { colors } from '~/theme';

setUpAppTests();

describe('opening the camera', () => {
  test('a denied camera links to the system settings', async () => {
    const { cameraPermission, lifecycle } = await launchApp();
    cameraPermission.status = 'denied';
    await pressButton('Read a putt');
    await pressButton('Open phone settings');
    expect(lifecycle.systemSettingsOpenCount).toBe(1);
  });

  test('a denial clears when the golfer returns with the permission', async () => {
    const services = await launchApp();
    services.cameraPermission.status = 'denied';
    await pressButton('Read a putt');
    expect(services.scanner.isRunning).toBe(false);

    services.cameraPermission.status = 'granted';
    await backgroundAndResume(services);
    expect(services.scanner.isRunning).toBe(true);
  });

  test('a dismissed permission prompt is explained like a denial', async () => {
    const { cameraPermission } = await launchApp();
    cameraPermission.status = 'undetermined';
    cameraPermission.promptAnswer = 'undetermined';
    await pressButton('Read a putt');
    expect(screen.getByText('Breakline needs the camera')).toBeOnTheScreen();
  });

  test('the guide appears before the first scan only', async () => {
    await launchIntoScan('Read a putt', { scanGuideSeen: false });
    await pressButton('Skip');
    await pressButton('Close the camera');
    await pressButton('Read a putt');
    expect(getButton('Compute')).toBeOnTheScreen();
  });

  test('a missing ARCore is installed on request, and the scan then starts', async () => {
    const services = await createServices();
    services.scanner.availability = 'needsArCore';
    const { scanner } = await renderApp(services);
    await pressButton('Read a putt');
    scanner.availability = 'available';
    await pressButton('Install');
    expect(scanner).toMatchObject({ arCoreInstallRequestCount: 1, isRunning: true });
  });

  test('an ARCore install that does not start is reported', async () => {
    const services = await createServices();
    services.scanner.availability = 'needsArCore';
    jest.spyOn(services.scanner, 'requestArCoreInstall').mockRejectedValue(new Error('Injected'));
    await renderApp(services);
    await pressButton('Read a putt');
    await pressButton('Install');
    expect(screen.getByText(/^The install didn’t start/)).toBeOnTheScreen();
  });

  test('an undecided check that finds no depth sensor leads to the requirement screen', async () => {
    const services = await createServices();
    services.scanner.availability = 'unknown';
    await renderApp(services);
    await pressButton('Read a putt');
    services.scanner.availability = 'noDepthSensor';
    await pressButton('Check again');
    expect(screen.getByText('This phone has no depth sensor')).toBeOnTheScreen();
  });

  test('a failed camera session can be retried', async () => {
    const { scanner } = await launchApp();
    scanner.shouldFailStart = true;
    await pressButton('Read a putt');
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();

    scanner.shouldFailStart = false;
    await pressButton('Try again');
    expect(screen.getByText('Move the phone slowly to start')).toBeOnTheScreen();
    expect(scanner.isRunning).toBe(true);
  });

  test('the screen stays awake only while the camera is open', async () => {
    const { lifecycle } = await launchIntoScan();
    expect(lifecycle.isKeptAwake).toBe(true);
    await pressButton('Close the camera');
    expect(lifecycle.isKeptAwake).toBe(false);
  });
});

describe('markers', () => {
  test('the fifth frame at confidence 0.6 places a marker', async () => {
    const services = await launchIntoScan();
    await scanSurface(services);
    await runAndSettle(() => services.scanner.emitDetections('ball', 0.6, 4));
    expect(getLabelTexts(services)).not.toContain('✓ Ball');
    await runAndSettle(() => services.scanner.emitDetections('ball', 0.6, 1));
    expect(getLabelTexts(services)).toEqual(['✓ Ball']);
  });

  test('a confidence under 0.6 keeps the marker grey and prompts a manual mark', async () => {
    const services = await launchIntoScan();
    await scanSurface(services);
    await runAndSettle(() => services.scanner.emitDetections('ball', 0.59, 20));
    expect(services.arScene.labels).toMatchObject([{ text: 'Ball?', color: colors.muted }]);
    expect(screen.getByText('Not sure of the ball. Tap Mark ball.')).toBeOnTheScreen();
  });

  test('a manual mark overrides earlier and later detections', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    services.scanner.raycastTarget = { x: 0, z: -1 };
    await pressButton('Mark ball');
    await tapGreen();
    await computePutt(services);
    expect(getReadValue('Distance')).toBe('2.0');
  });

  test('a failed raycast places nothing and asks for another tap', async () => {
    const services = await launchIntoScan();
    await scanSurface(services);
    await pressButton('Mark ball');
    await tapGreen();
    expect(screen.getByText('That spot isn’t scanned. Tap again.')).toBeOnTheScreen();
    expect(getLabelTexts(services)).toEqual([]);
  });

  test('a tap places nothing while tracking is lost', async () => {
    const services = await launchIntoScan();
    await scanSurface(services);
    await runAndSettle(() => services.scanner.emitTracking('lost'));
    await markManually(services, 'ball');
    expect(getLabelTexts(services)).toEqual([]);
  });
});

describe('Compute', () => {
  test('is enabled from 70% coverage', async () => {
    const services = await launchIntoScan();
    await scanPutt(services, { coveragePct: 67 });
    expect(getButton('Compute')).toBeDisabled();
    await scanSurface(services, { coveragePct: 73 });
    expect(getButton('Compute')).toBeEnabled();
  });

  test('is paused while tracking is lost', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    await runAndSettle(() => services.scanner.emitTracking('lost'));
    expect(screen.getByText('Move slowly / more light')).toBeOnTheScreen();
    expect(getButton('Compute')).toBeDisabled();

    await runAndSettle(() => services.scanner.emitTracking('tracking'));
    expect(getButton('Compute')).toBeEnabled();
  });

  test('is called ready only once tracking has settled', async () => {
    const services = await launchIntoScan();
    await scanPutt(services, { isSettled: false });
    expect(screen.getByText('Keep moving while tracking settles')).toBeOnTheScreen();
    await scanSurface(services, { isSettled: true });
    expect(screen.getByText('Ready to compute')).toBeOnTheScreen();
  });
});

describe('no line', () => {
  const corridorQuality = { isConsistent: false, forwardViewShare: 1, reverseViewShare: 1 };

  test.each([
    ['distanceTooShort', { hole: { x: 0, z: -0.3 } }, /^This putt is 30 cm\. .* 50 cm or more/],
    ['distanceTooLong', { hole: { x: 0, z: -26 } }, /^This putt is 26\.0 m\. .* up to 25\.0 m/],
    ['pathOutOfBounds', { hole: { x: 0, z: -6 }, sideSlopePct: 4, marginM: 0.3 }, /to the left of/],
    ['slopeExceedsFriction', { sideSlopePct: 9, frontBackSlopePct: 0 }, /^The slope is 9\.0%/],
    ['inconsistentScan', { corridorQuality }, /^Tracking slipped during the scan/],
  ])('%s is explained and draws nothing', async (_status, green, explanation) => {
    const { arScene } = await launchIntoResult(green);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(arScene.layers.has('read')).toBe(false);
  });

  test('insufficientCoverage is explained when the exact surface has less than its preview', async () => {
    const services = await launchIntoScan();
    await scanPutt(services);
    const surface = createFakeSurface({ coveragePct: 50 });
    jest.spyOn(services.scanner, 'estimateSurface').mockResolvedValue(surface);
    await pressButton('Compute');
    expect(screen.getByText('Part of the line isn’t scanned')).toBeOnTheScreen();
  });

  test('noSolution is explained when the solver finds no line', async () => {
    // Every planar green has either a line or a more specific failure.
    jest.spyOn(solver, 'solvePutt').mockImplementationOnce(function* () {
      return { status: 'noSolution' };
    });
    await launchIntoResult();
    expect(screen.getByText('No line finds this hole')).toBeOnTheScreen();
  });

  test('more scanning replaces the explanation with the line', async () => {
    const services = await launchIntoResult({
      marginM: 0.3,
      hole: { x: 0, z: -6 },
      sideSlopePct: 4,
    });
    await scanSurface(services, { marginM: 1.5 });
    expect(getReadValue('Distance')).toBe('6.0');
  });

  test.each([6, 14])('a slope over 10%% is called no green terrain at Stimp %d', async (stimp) => {
    const services = await launchIntoScan('Read a putt', { stimp });
    await computePutt(services, { frontBackSlopePct: 11 });
    expect(screen.getByText('The slope is over 10%. This is not green terrain.')).toBeOnTheScreen();
  });
});

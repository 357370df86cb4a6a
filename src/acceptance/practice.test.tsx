import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { FakeGreen } from '../../dev/FakeSurface';
import type { FakeServices } from '../../dev/createFakeServices';
import {
  getButton,
  launchApp,
  loadRecords,
  pressButton,
  runAndSettle,
  setUpAppTests,
} from '../../dev/testing/appDriver';
import {
  computePutt,
  getField,
  getLabelTexts,
  launchIntoMyRead,
  launchIntoScan,
  scanPutt,
  scanSurface,
  typeGuess,
} from '../../dev/testing/scanDriver';

const DISCARD_TITLE = 'Leave without saving?';

setUpAppTests();

/** Every text, input value and accessibility string, also of hidden elements, and the AR content. */
function getExposedContent(services: FakeServices) {
  const elements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const texts = elements.flatMap(({ props, children }) => [
    ...children.filter((child) => typeof child === 'string'),
    ...Object.keys(props)
      .filter((name) => /^(aria-|accessibility|value$|placeholder$)/.test(name))
      .map((name) => JSON.stringify(props[name])),
  ]);
  return { texts, labels: getLabelTexts(services), layers: [...services.arScene.layers.keys()] };
}

/** What the golfer can see or hear in each phase before Submit. */
async function collectExposedContent(services: FakeServices, green: Partial<FakeGreen>) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressButton('Practice');
  await scanPutt(services, green);
  const scanning = getExposedContent(services);
  await pressButton('Compute');
  const myRead = getExposedContent(services);
  await pressButton('Look again');
  const lookAgain = getExposedContent(services);
  await pressButton('Close the camera');
  return { scanning, myRead, lookAgain, announcements: announce.mock.calls };
}

describe('before Submit', () => {
  test('two different putts expose the same text, labels and announcements', async () => {
    const services = await launchApp();
    const uphill = await collectExposedContent(services, {});
    const downhill = await collectExposedContent(services, {
      hole: { x: 0, z: -5 },
      frontBackSlopePct: -2,
      sideSlopePct: -1,
    });
    expect(uphill.myRead.texts).toContain('My read');
    expect(downhill).toEqual(uphill);
  });

  test('the green shows only the markers', async () => {
    const { arScene } = await launchIntoMyRead();
    await pressButton('Look again');
    expect([...arScene.layers.keys()]).toEqual(['markers']);
  });

  test('the scan has no heatmap', async () => {
    const services = await launchIntoScan('Practice');
    await scanPutt(services);
    expect(screen.queryByRole('switch', { name: 'Heatmap' })).toBeNull();
    expect(services.arScene.layers.has('heatmap')).toBe(false);
  });

  test.each([
    ['side', { hole: { x: 0, z: -6 }, sideSlopePct: 4, marginM: 0.3 }, /on both sides of your/],
    ['slope', { sideSlopePct: 9 }, /^The slope is too steep for this green speed/],
  ])('a failed scan shows in place of My read and withholds the %s', async (_, green, text) => {
    await computePutt(await launchIntoScan('Practice'), green);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('My read', () => {
  test('the second tap of a double tap on Compute does not submit', async () => {
    await scanPutt(await launchIntoScan('Practice'));
    fireEvent.press(getButton('Compute'));
    await act(() => jest.advanceTimersByTimeAsync(100));
    await pressButton('Submit');
    expect(screen.getByText('My read')).toBeOnTheScreen();
  });

  test('Look again keeps the input', async () => {
    await launchIntoMyRead();
    await typeGuess({ distance: '4.2' });
    await pressButton('Look again');
    await pressButton('Back to my read');
    expect(getField('distance')).toHaveDisplayValue('4.2');
  });

  test('a return to scanning keeps the input', async () => {
    await launchIntoMyRead();
    await typeGuess({ distance: '4.2' });
    await pressButton('Back');
    await pressButton('Compute');
    expect(getField('distance')).toHaveDisplayValue('4.2');
  });

  test('the direction selector and the stepper enter a signed value', async () => {
    await launchIntoMyRead();
    await pressButton('Down', 'radio');
    await pressButton('Increase: Front/back slope');
    await pressButton('Submit');
    expect(screen.getByLabelText(/^Front\/back\. You: 0\.1% downhill\./)).toBeOnTheScreen();
  });

  test('a decimal comma, spaces and other digits are read as numbers', async () => {
    const services = await launchIntoMyRead();
    await typeGuess({
      distance: '1,5',
      effective: ' 2.5 ',
      frontBack: '１．５',
      side: '๒',
      aim: '१२',
    });
    await pressButton('Submit');
    await pressButton('Save');
    const [{ attempt }] = await loadRecords(services);
    expect(attempt).toMatchObject({
      guessDistanceM: 1.5,
      guessEffectiveM: 2.5,
      guessFrontBackPct: 1.5,
      guessSidePct: 2,
      guessAimOffsetCm: -12,
    });
  });

  test.each([
    ['', 'Enter a number.'],
    ['far', 'Use digits only, such as 1.5.'],
    ['-2', 'Enter the number without a minus sign.'],
    ['99', 'Enter a value from 0.1 m to 50.0 m.'],
  ])('the distance "%s" gets its message and blocks Submit', async (distance, message) => {
    await launchIntoMyRead();
    await typeGuess({ distance });
    await pressButton('Submit');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });
});

describe('after Submit', () => {
  test("the comparison says what the golfer's putt does", async () => {
    await launchIntoMyRead();
    await pressButton('Submit');
    expect(screen.getByText(/^Your putt misses \d+ cm on the low side\.$/)).toBeOnTheScreen();
  });

  test("the green shows the golfer's line beside the true one", async () => {
    const services = await launchIntoMyRead();
    await pressButton('Submit');
    await pressButton('See on the green');
    expect([...services.arScene.layers.keys()]).toEqual(
      expect.arrayContaining(['read', 'guessPath'])
    );
    expect(getLabelTexts(services)).toContain('Your line');
  });

  test('the read is frozen', async () => {
    const services = await launchIntoMyRead();
    await pressButton('Submit');
    await scanSurface(services, { sideSlopePct: 3 });
    await pressButton('See on the green');
    expect(screen.getByText('2.0% falls right')).toBeOnTheScreen();
  });

  test('the next putt starts with an empty form and no line', async () => {
    const { scanner, arScene } = await launchIntoMyRead();
    await typeGuess({ side: '4' });
    await pressButton('Submit');
    await pressButton('Save');
    await pressButton('Next putt');
    await runAndSettle(() => scanner.emitDetections('ball'));
    await pressButton('Compute');
    expect(getField('side')).toHaveDisplayValue('0.0');
    expect([...arScene.layers.keys()]).toEqual(['markers']);
  });
});

describe('leaving', () => {
  test('an unsaved attempt asks first, and Stay keeps it', async () => {
    await launchIntoMyRead();
    await pressButton('Submit');
    await pressButton('Close');
    await pressButton('Stay');
    expect(screen.getByText('Comparison')).toBeOnTheScreen();
  });

  test('Leave discards an unsaved attempt', async () => {
    const services = await launchIntoMyRead();
    await pressButton('Submit');
    await pressButton('Close');
    await pressButton('Leave');
    expect(getButton('Read a putt')).toBeOnTheScreen();
    expect(await loadRecords(services)).toEqual([]);
  });

  test('typed input asks first', async () => {
    await launchIntoMyRead();
    await typeGuess({ distance: '4.2' });
    await pressButton('Look again');
    await pressButton('Close the camera');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test.each(['Rescan', 'Next putt'])('%s asks before it drops an unsaved attempt', async (name) => {
    await launchIntoMyRead();
    await pressButton('Submit');
    await pressButton('See on the green');
    await pressButton(name);
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('a saved attempt does not ask', async () => {
    await launchIntoMyRead();
    await typeGuess({ distance: '4.2' });
    await pressButton('Submit');
    await pressButton('Save');
    await pressButton('Close');
    expect(getButton('Read a putt')).toBeOnTheScreen();
  });
});

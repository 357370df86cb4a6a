import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, launchApp, pressButton, runAndSettle } from './appDriver';
import type { FakeGreen } from '../FakeSurface';
import type { FakeServices } from '../createFakeServices';

import type { MarkerKind } from '~/core/detection/types';
import type { Settings } from '~/core/settings/settings';

type HomeButton = 'Read a putt' | 'Practice';

const FIELD_LABELS = {
  distance: 'Distance',
  effective: 'Effective distance',
  frontBack: 'Front/back slope',
  side: 'Side slope falls to the',
  aim: 'Aim from the centre of the hole',
} as const;

type Field = keyof typeof FIELD_LABELS;

export async function launchIntoScan(
  homeButton: HomeButton = 'Read a putt',
  settings?: Partial<Settings>
): Promise<FakeServices> {
  const services = await launchApp(settings);
  await pressButton(homeButton);
  return services;
}

/** Tracking and the surface, without detections. */
export function scanSurface({ scanner }: FakeServices, green?: Partial<FakeGreen>): Promise<void> {
  return runAndSettle(() => {
    scanner.emitTracking('tracking');
    scanner.emitMesh(green);
  });
}

export function scanPutt({ scanner }: FakeServices, green?: Partial<FakeGreen>): Promise<void> {
  return runAndSettle(() => scanner.emitCompleteScan(green));
}

export async function computePutt(
  services: FakeServices,
  green?: Partial<FakeGreen>
): Promise<void> {
  await scanPutt(services, green);
  await pressButton('Compute');
}

export async function launchIntoResult(green?: Partial<FakeGreen>): Promise<FakeServices> {
  const services = await launchIntoScan();
  await computePutt(services, green);
  return services;
}

export async function launchIntoMyRead(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await launchIntoScan('Practice', settings);
  await computePutt(services);
  return services;
}

export function tapGreen(): Promise<void> {
  const surface = getButton('Mark at the crosshair');
  const nativeEvent = { locationX: 0.5, locationY: 0.5 };
  return runAndSettle(() => fireEvent(surface, 'responderRelease', { nativeEvent }));
}

export async function markManually({ scanner }: FakeServices, kind: MarkerKind): Promise<void> {
  scanner.raycastTarget = kind;
  await pressButton(`Mark ${kind}`);
  await tapGreen();
}

/** What a screen reader says for the Result card. */
export function getReadSummary(): string {
  return screen.getByLabelText(/^Aim: .* Break: /).props['aria-label'];
}

/** The number after `name` in the Result card's summary, as displayed. */
export function getReadValue(name: string): string {
  const match = new RegExp(`${name}:? ±?(\\d+(\\.\\d+)?)`).exec(getReadSummary());
  if (match === null) {
    throw new Error(`The summary "${getReadSummary()}" has no value named "${name}"`);
  }
  return match[1];
}

export function getField(field: Field) {
  // A field with a direction selector shares its label with it, and comes after it.
  return screen.getAllByLabelText(FIELD_LABELS[field]).slice(-1)[0];
}

export function typeGuess(texts: Partial<Record<Field, string>>): Promise<void> {
  return runAndSettle(() =>
    Object.entries(texts).forEach(([field, text]) =>
      fireEvent.changeText(getField(field as Field), text)
    )
  );
}

export function toggleRecord(): Promise<void> {
  return pressButton('Record', 'switch');
}

export async function startRecording({ recorder }: FakeServices, elapsedS: number): Promise<void> {
  await toggleRecord();
  await runAndSettle(() => recorder.advanceTime(elapsedS));
}

export async function recordClip(services: FakeServices, durationS: number): Promise<void> {
  await startRecording(services, durationS);
  await toggleRecord();
}

/** Reads the default green in read mode, and returns to Home with the values that it displayed. */
export async function readDisplayedValues(services: FakeServices): Promise<Record<Field, string>> {
  await pressButton('Read a putt');
  await computePutt(services);
  const values = {
    distance: getReadValue('Distance'),
    effective: getReadValue('Effective distance'),
    frontBack: getReadValue('Front/back slope'),
    side: getReadValue('Side slope'),
    aim: getReadValue('Aim'),
  };
  await pressButton('Close the camera');
  return values;
}

export function getLabelTexts({ arScene }: FakeServices): string[] {
  return arScene.labels.map(({ text }) => text);
}

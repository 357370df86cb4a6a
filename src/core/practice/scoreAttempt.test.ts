import fc from 'fast-check';

import { ACTUAL_READ } from './fixtures/practiceRecords';
import { DIMENSION_FIELDS, scoreAttempt } from './scoreAttempt';
import { fromDisplayValue, toDisplayValue } from '../units/units';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const READ_VALUES = fc.record({
  distanceM: between(0.5, 25),
  effectiveDistanceM: between(0.25, 50),
  frontBackSlopePct: between(-12, 12),
  sideSlopePct: between(-12, 12),
  aimOffsetCm: between(-900, 900),
});

test.each([
  ['distance', { distanceM: 4.4 }],
  ['effective', { effectiveDistanceM: 4.5 }],
  ['frontBack', { frontBackSlopePct: 0.65 }],
  ['side', { sideSlopePct: 2.85 }],
  ['aim', { aimOffsetCm: -33.5 }],
] as const)('an error of half the %s tolerance scores 50', (dimension, guess) => {
  const scores = scoreAttempt({ ...ACTUAL_READ, ...guess }, ACTUAL_READ, 'metric');
  expect(scores).toMatchObject({ [dimension]: 50, total: 90 });
});

test('a side slope 3 points off scores 0', () => {
  expect(scoreAttempt({ ...ACTUAL_READ, sideSlopePct: 5.1 }, ACTUAL_READ, 'metric').side).toBe(0);
});

test('the right size in the wrong direction scores 0', () => {
  expect(scoreAttempt({ ...ACTUAL_READ, aimOffsetCm: 41 }, ACTUAL_READ, 'metric').aim).toBe(0);
});

test('a score of exactly 87.5 rounds up', () => {
  expect(scoreAttempt({ ...ACTUAL_READ, distanceM: 3.9 }, ACTUAL_READ, 'metric').distance).toBe(88);
});

test.each(['metric', 'imperial'] as const)(
  'the displayed values score 100 in %s units',
  (units) => {
    fc.assert(
      fc.property(READ_VALUES, (actual) => {
        const guess = { ...actual };
        for (const { field, quantity } of Object.values(DIMENSION_FIELDS)) {
          guess[field] = fromDisplayValue(
            toDisplayValue(actual[field], quantity, units),
            quantity,
            units
          );
        }
        expect(Object.values(scoreAttempt(guess, actual, units))).toEqual(Array(6).fill(100));
      }),
      { seed: 1 }
    );
  }
);

test('every score is an integer from 0 to 100', () => {
  fc.assert(
    fc.property(READ_VALUES, READ_VALUES, (guess, actual) =>
      Object.values(scoreAttempt(guess, actual, 'imperial')).every(
        (score) => Number.isInteger(score) && score >= 0 && score <= 100
      )
    ),
    { seed: 1 }
  );
});

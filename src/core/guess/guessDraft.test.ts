import fc from 'fast-check';

import { editGuess, INITIAL_GUESS_DRAFT, isGuessEdited, resolveGuess } from './guessDraft';
import { DIMENSION_FIELDS, SCORE_DIMENSIONS, scoreAttempt } from '../practice/scoreAttempt';
import { toDisplayValue } from '../units/units';

function typeText(dimension, text, draft = INITIAL_GUESS_DRAFT, units = 'metric') {
  return editGuess(draft, dimension, { type: 'setText', text }, units);
}

test.each(['1.5', '1,5', ' 1.5 ', '１．５', '๑.๕', '१.५'])('typing %p gives 1.5', (text) => {
  expect(resolveGuess(typeText('distance', text), 'metric').distanceM).toBe(1.5);
});

test.each([
  ['', 'empty'],
  ['abc', 'notANumber'],
  ['-2', 'negative'],
  ['1,500', 'ambiguous'],
  ['51', 'outOfRange'],
  ['0', 'outOfRange'],
])('typing the distance %p gives the error %s', (text, expectedError) => {
  expect(typeText('distance', text).distance.error).toBe(expectedError);
});

test('an invalid field blocks the guess', () => {
  expect(resolveGuess(typeText('aim', 'x'), 'metric')).toBeNull();
});

test('invalid text stays in its field after a commit', () => {
  const draft = editGuess(typeText('aim', 'x'), 'aim', { type: 'commitText' }, 'metric');
  expect(draft.aim.text).toBe('x');
});

test('a step replaces invalid text', () => {
  const draft = editGuess(typeText('aim', 'x'), 'aim', { type: 'step', direction: 1 }, 'metric');
  expect(resolveGuess(draft, 'metric').aimOffsetCm).toBe(-1);
});

test('a step stops at the minimum', () => {
  const draft = editGuess(INITIAL_GUESS_DRAFT, 'side', { type: 'step', direction: -1 }, 'metric');
  expect(draft.side.magnitude).toBe(0);
});

test('an unedited effective distance follows the distance', () => {
  expect(resolveGuess(typeText('distance', '6'), 'metric').effectiveDistanceM).toBe(6);
});

test('an edited effective distance ignores the distance', () => {
  const draft = typeText('distance', '6', typeText('effective', '5'));
  expect(resolveGuess(draft, 'metric').effectiveDistanceM).toBe(5);
});

test('an unedited aim points up the side slope', () => {
  const draft = editGuess(INITIAL_GUESS_DRAFT, 'side', { type: 'setSign', sign: -1 }, 'metric');
  expect(draft.aim.sign).toBe(1);
});

test('a change of unit system keeps the entered length', () => {
  const draft = typeText('distance', '20', INITIAL_GUESS_DRAFT, 'imperial');
  expect(resolveGuess(draft, 'metric').distanceM).toBe(6.1);
});

test('leaving a field without typing is not an edit', () => {
  const draft = editGuess(INITIAL_GUESS_DRAFT, 'aim', { type: 'commitText' }, 'metric');
  expect(isGuessEdited(draft)).toBe(false);
});

test('typing the displayed values of any read scores 100', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const readValues = fc.record({
    distanceM: createRange(0.5, 25),
    effectiveDistanceM: createRange(0.25, 50),
    frontBackSlopePct: createRange(-15, 15),
    sideSlopePct: createRange(-15, 15),
    aimOffsetCm: createRange(-2500, 2500),
  });
  fc.assert(
    fc.property(readValues, fc.constantFrom('metric', 'imperial'), (actual, units) => {
      let draft = INITIAL_GUESS_DRAFT;
      for (const dimension of SCORE_DIMENSIONS) {
        const { field, quantity } = DIMENSION_FIELDS[dimension];
        const displayed = toDisplayValue(actual[field], quantity, units);
        draft = typeText(dimension, String(Math.abs(displayed)), draft, units);
        draft = editGuess(
          draft,
          dimension,
          { type: 'setSign', sign: displayed < 0 ? -1 : 1 },
          units
        );
      }
      expect(scoreAttempt(resolveGuess(draft, units), actual, units).total).toBe(100);
    }),
    { seed: 1 }
  );
});

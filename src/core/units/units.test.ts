import fc from 'fast-check';

import { fromDisplayValue, getDisplayStep, getUnit, toDisplayValue } from './units';

const DISPLAY_CASE = fc.tuple(
  fc.double({ min: -1000, max: 1000, noNaN: true }),
  fc.constantFrom('distance', 'offset', 'slope'),
  fc.constantFrom('metric', 'imperial')
);

test.each([
  [4.24, 'distance', 'metric', 4.2, 'm'],
  [3, 'distance', 'imperial', 9.8, 'ft'],
  [-40.6, 'offset', 'metric', -41, 'cm'],
  [-42, 'offset', 'imperial', -16.5, 'in'],
  [0.29, 'slope', 'imperial', 0.3, 'pct'],
] as const)('%d as a %s in %s units is %d %s', (value, quantity, units, expected, unit) => {
  expect([toDisplayValue(value, quantity, units), getUnit(quantity, units)]).toEqual([
    expected,
    unit,
  ]);
});

test('a small negative value is displayed as 0, not -0', () => {
  expect(toDisplayValue(-0.01, 'slope', 'metric')).toBe(0);
});

test('halves round away from zero on both sides', () => {
  expect([2.5, -2.5].map((value) => toDisplayValue(value, 'offset', 'metric'))).toEqual([3, -3]);
});

test('a displayed value is within half a step of the stored one', () => {
  fc.assert(
    fc.property(DISPLAY_CASE, ([value, quantity, units]) => {
      const restored = fromDisplayValue(toDisplayValue(value, quantity, units), quantity, units);
      const step = fromDisplayValue(getDisplayStep(quantity, units), quantity, units);
      expect(Math.abs(restored - value)).toBeLessThanOrEqual(step / 2 + 1e-9);
    }),
    { seed: 1 }
  );
});

test('a typed display value is displayed unchanged', () => {
  fc.assert(
    fc.property(DISPLAY_CASE, ([value, quantity, units]) => {
      const displayed = toDisplayValue(value, quantity, units);
      const stored = fromDisplayValue(displayed, quantity, units);
      expect(toDisplayValue(stored, quantity, units)).toBe(displayed);
    }),
    { seed: 1 }
  );
});

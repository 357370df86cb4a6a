import fc from 'fast-check';

import { getBasis, getBasisDerivative, writeBasis } from './spline';

const position = fc.double({ min: 0.1, max: 0.9, noNaN: true });

function closeTo(values: readonly number[]): unknown[] {
  return values.map((value) => expect.closeTo(value, 6));
}

test('the basis sums to one', () => {
  fc.assert(
    fc.property(position, (t) => {
      expect(getBasis(t).reduce((sum, weight) => sum + weight)).toBeCloseTo(1, 12);
    }),
    { seed: 1 }
  );
});

test('the derivative matches a finite difference', () => {
  fc.assert(
    fc.property(position, (t) => {
      const expected = getBasis(t + 1e-4).map(
        (weight, index) => (weight - getBasis(t - 1e-4)[index]) / 2e-4
      );
      expect(getBasisDerivative(t)).toEqual(closeTo(expected));
    }),
    { seed: 1 }
  );
});

test('a variance gives the mean of the basis over two points with that variance', () => {
  const basis = [0, 0, 0, 0];
  writeBasis(0.4, 0.3 ** 2, basis);
  expect(basis).toEqual(
    closeTo(getBasis(0.1).map((weight, index) => (weight + getBasis(0.7)[index]) / 2))
  );
});

import { computeMedian, computeQuantile, smoothstep } from './statistics';

test.each([
  [5, 0],
  [3.5, 0.15625],
  [1, 1],
])('smoothstep from 4 down to 2 maps %d to %d', (value, expected) => {
  expect(smoothstep(4, 2, value)).toBe(expected);
});

test('the median of an even count is the mean of the middle two values', () => {
  expect(computeMedian([10, 2, 4, 1])).toBe(3);
});

test('a quantile among infinite values is infinite', () => {
  expect(computeQuantile([1, Infinity, Infinity], 0.9)).toBe(Infinity);
});

test('a quantile of no values is NaN', () => {
  expect(computeQuantile([], 0.5)).toBeNaN();
});

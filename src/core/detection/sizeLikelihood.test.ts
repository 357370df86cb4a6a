import { computeSizeLikelihood } from './sizeLikelihood';

const SIN_ELEVATION = 0.5;

function getHoleLikelihood(width: number, height = width * SIN_ELEVATION): number {
  return computeSizeLikelihood('hole', { width, height, pixelSize: 0.07 }, SIN_ELEVATION);
}

test('a cup of the expected size has likelihood 1', () => {
  expect(getHoleLikelihood(1)).toBe(1);
});

test('a cup that its rim widens by 30% has likelihood 1', () => {
  expect(getHoleLikelihood(1.3)).toBe(1);
});

test('an outline 15% narrower than a cup is unlikely', () => {
  expect(getHoleLikelihood(0.85)).toBeLessThan(0.4);
});

test('an outline flatter than the viewing angle implies is unlikely', () => {
  expect(getHoleLikelihood(1, 0.38)).toBeLessThan(0.3);
});

test.each([0.75, 1.5])('an outline %f times as wide as a cup is impossible', (width) => {
  expect(getHoleLikelihood(width)).toBe(0);
});

test('the lit part of a ball has likelihood 1', () => {
  const size = { width: 0.7, height: 0.7, pixelSize: 0.2 };
  expect(computeSizeLikelihood('ball', size, SIN_ELEVATION)).toBe(1);
});

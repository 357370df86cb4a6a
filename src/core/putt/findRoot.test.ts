import { findRoot } from './findRoot';
import { runSteps } from '../steps';

function solve(getResidual: (x: number) => number): number | null {
  const search = { start: 0, min: -5, max: 5, initialSlope: 1, maxStep: 2, tolerance: 1e-6 };
  return runSteps(
    findRoot(function* (x) {
      yield;
      return { residual: getResidual(x), value: x };
    }, search)
  );
}

test('converges on a function that is flat far from its root', () => {
  expect(solve((x) => Math.atan(20 * (x - 3)))).toBeCloseTo(3, 6);
});

test('returns null when the root is out of range', () => {
  expect(solve((x) => x - 6)).toBeNull();
});

test('does not accept a discontinuity across zero as a root', () => {
  expect(solve((x) => (x < 1 ? -1 : 1))).toBeNull();
});

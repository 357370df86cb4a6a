import { solveConjugateGradient } from './conjugateGradient';

import { runSteps, type Steps } from '~/core/steps';

function* multiply([x, y, z]: Float64Array): Steps<Float64Array> {
  return Float64Array.of(4 * x + y, x + 3 * y + z, y + 2 * z);
}

test('solves a positive definite system', () => {
  const solution = runSteps(
    solveConjugateGradient(multiply, Float64Array.of(6, 10, 8), () => 1e-20)
  );
  expect(Array.from(solution)).toEqual([1, 2, 3].map((value) => expect.closeTo(value, 9)));
});

test('returns zero for a zero right-hand side', () => {
  const solution = runSteps(solveConjugateGradient(multiply, new Float64Array(3), () => 0));
  expect(Array.from(solution)).toEqual([0, 0, 0]);
});

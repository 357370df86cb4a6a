import type { Steps } from '~/core/steps';

/** Bounds the time of a solve. A scan of one putt converges in about a third as many. */
const MAX_ITERATION_COUNT = 80;

export function computeDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0, length = first.length; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** `target += scale * source` */
export function addScaled(target: Float64Array, scale: number, source: Float64Array): void {
  for (let index = 0, length = target.length; index < length; index++) {
    target[index] += scale * source[index];
  }
}

/**
 * Solves A x = b for a positive definite A. `getTolerance` receives the current xᵀb, which rises
 * toward bᵀA⁻¹b, and returns the squared norm of the residual at which to stop.
 */
export function* solveConjugateGradient(
  multiply: (vector: Float64Array) => Steps<Float64Array>,
  rightHandSide: Float64Array,
  getTolerance: (quadraticForm: number) => number
): Steps<Float64Array> {
  const solution = new Float64Array(rightHandSide.length);
  const residual = rightHandSide.slice();
  let direction = residual.slice();
  let residualSquared = computeDotProduct(residual, residual);
  for (let count = 0; count < MAX_ITERATION_COUNT; count++) {
    if (residualSquared <= getTolerance(computeDotProduct(solution, rightHandSide))) {
      break;
    }
    const product = yield* multiply(direction);
    const stepLength = residualSquared / computeDotProduct(direction, product);
    addScaled(solution, stepLength, direction);
    addScaled(residual, -stepLength, product);
    const nextResidualSquared = computeDotProduct(residual, residual);
    const nextDirection = residual.slice();
    addScaled(nextDirection, nextResidualSquared / residualSquared, direction);
    direction = nextDirection;
    residualSquared = nextResidualSquared;
  }
  return solution;
}

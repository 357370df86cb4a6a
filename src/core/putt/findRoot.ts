import { clamp } from '../statistics';
import type { Steps } from '../steps';

const MAX_EVALUATION_COUNT = 24;
/** A secant step that leaves more than this share of the residual is followed by a bisection. */
const MAX_RESIDUAL_RATIO = 0.7;

export interface Evaluation<Value> {
  readonly residual: number;
  /** What the search returns if it ends here. */
  readonly value: Value;
}

interface RootSearch {
  readonly start: number;
  readonly min: number;
  readonly max: number;
  /** The derivative that the first step assumes. */
  readonly initialSlope: number;
  readonly maxStep: number;
  /** The search ends when the residual's magnitude is at most this. */
  readonly tolerance: number;
}

/**
 * The secant method, safeguarded by bisection, for a residual that crosses zero upward between
 * `min` and `max`. Returns null when `evaluate` does, or when the search does not converge.
 */
export function* findRoot<Value>(
  evaluate: (x: number) => Steps<Evaluation<Value> | null>,
  { start, min, max, initialSlope, maxStep, tolerance }: RootSearch
): Steps<Value | null> {
  let low = min;
  let high = max;
  let x = start;
  let previousX = NaN;
  let previousResidual = Infinity;
  for (let count = 0; count < MAX_EVALUATION_COUNT; count++) {
    const evaluation = yield* evaluate(x);
    if (!evaluation) {
      return null;
    }
    const { residual, value } = evaluation;
    if (Math.abs(residual) <= tolerance) {
      return value;
    }
    if (residual < 0) {
      low = x;
    } else {
      high = x;
    }
    const slope = count === 0 ? initialSlope : (residual - previousResidual) / (x - previousX);
    const secantX = x - residual / slope;
    const isConverging = Math.abs(residual) < MAX_RESIDUAL_RATIO * Math.abs(previousResidual);
    const nextX = isConverging && secantX > low && secantX < high ? secantX : (low + high) / 2;
    previousX = x;
    previousResidual = residual;
    x = clamp(nextX, x - maxStep, x + maxStep);
  }
  return null;
}

/**
 * A computation that yields wherever the JavaScript thread may be released. The work between two
 * yields takes at most about 20 ms on Hermes. Compose with `yield*`.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs every step without releasing the thread. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

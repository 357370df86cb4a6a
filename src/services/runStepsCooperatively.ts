import type { Steps } from '~/core/steps';

/** Steps share one task until this much time has passed, since a timer can cost a display frame. */
const TIME_SLICE_MS = 8;

function releaseThread(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` in tasks of their own, so that touches and renders are handled between them. */
export async function runStepsCooperatively<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await releaseThread();
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < deadlineMs);
  }
}

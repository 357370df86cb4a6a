import { runStepsCooperatively } from '../runStepsCooperatively';
import type { ScanStore } from './scanStore';
import type { DepthScanner } from '../scanner/DepthScanner';

import { getAimPoint, getPacePoint } from '~/core/overlay/getAimPoint';
import { computeRead } from '~/core/putt/computeRead';
import { shouldReplaceOutcome } from '~/core/scan/refinement';
import type { Computation, PlacedMarkers } from '~/core/scan/scanState';
import type { SurfaceEstimate, TerrainGrid } from '~/core/terrain/types';

/** A refinement refits the surface. A delay of this many times its duration bounds its CPU share. */
const REFINEMENT_DELAY_RATIO = 3;

interface ReadInput {
  readonly surface: SurfaceEstimate;
  readonly markers: PlacedMarkers;
  readonly stimp: number;
}

interface Solution extends Pick<Computation, 'outcome' | 'labelPoints'> {
  readonly input: ReadInput;
}

/** Stands in for a solution that could not be computed. More scanning is the golfer's only remedy. */
const UNUSABLE_SCAN = {
  input: null,
  outcome: { status: 'inconsistentScan', isSteepTerrain: false },
  labelPoints: null,
} as const;

function logSolverError(error: unknown): null {
  console.error('Computing the read failed.', error);
  return null;
}

async function solveRead(input: ReadInput): Promise<Solution> {
  const { surface, markers, stimp } = input;
  const outcome = await runStepsCooperatively(
    computeRead({ surface, ball: markers.ball.position, hole: markers.hole.position, stimp })
  );
  const read = outcome.status === 'ok' ? outcome.read : null;
  const labelPoints = read && {
    aim: getAimPoint(surface.grid, read),
    pace: getPacePoint(surface.grid, read),
  };
  return { input, outcome, labelPoints };
}

/**
 * Keeps the store's `computation` current. Of overlapping requests, only the newest is applied.
 * No request rejects.
 */
export class ReadComputer {
  /** What the store's computation was solved from. */
  private input: ReadInput | null = null;
  private newestRequestId = 0;
  /** Infinite while a request is pending. */
  private earliestRefinementMs = 0;

  constructor(
    private readonly store: ScanStore,
    private readonly scanner: DepthScanner
  ) {}

  getGrid(): TerrainGrid | null {
    return this.input?.surface.grid ?? null;
  }

  compute(markers: PlacedMarkers, stimp: number): Promise<void> {
    return this.replaceComputation(markers, this.solveNewestSurface(markers, stimp));
  }

  /** Another green speed makes another read, which can be saved in its own right. */
  async changeStimp(stimp: number): Promise<void> {
    if (this.input !== null) {
      await this.replaceComputation(this.input.markers, solveRead({ ...this.input, stimp }));
    }
  }

  async refine(): Promise<void> {
    const startMs = Date.now();
    if (!this.input || startMs < this.earliestRefinementMs || !this.getRefinableComputation()) {
      return;
    }
    const requestId = this.beginRequest();
    const { markers, stimp } = this.input;
    const solution = await this.solveNewestSurface(markers, stimp).catch(logSolverError);
    if (requestId !== this.newestRequestId) {
      return;
    }
    this.earliestRefinementMs = Date.now() + REFINEMENT_DELAY_RATIO * (Date.now() - startMs);
    const shown = this.getRefinableComputation();
    if (solution && shown && shouldReplaceOutcome(shown.outcome, solution.outcome)) {
      const { input, outcome, labelPoints } = solution;
      this.publish(input, { ...shown, outcome, labelPoints });
    }
  }

  freeze(): void {
    const { computation } = this.store.getState();
    this.publish(this.input, computation && { ...computation, isFrozen: true });
  }

  /** Cancels pending requests, and refines nothing until the next request. */
  cancel(): void {
    this.beginRequest();
  }

  clear(): void {
    this.cancel();
    this.publish(null, null);
  }

  private beginRequest(): number {
    this.earliestRefinementMs = Infinity;
    return ++this.newestRequestId;
  }

  private async solveNewestSurface(
    markers: PlacedMarkers,
    stimp: number
  ): Promise<Solution | null> {
    const surface = await this.scanner.estimateSurface({
      ball: markers.ball.position,
      hole: markers.hole.position,
    });
    return surface && solveRead({ surface, markers, stimp });
  }

  private async replaceComputation(
    markers: PlacedMarkers,
    pendingSolution: Promise<Solution | null>
  ): Promise<void> {
    const id = this.beginRequest();
    const solution = await pendingSolution.catch(logSolverError);
    if (id !== this.newestRequestId) {
      return;
    }
    const { input, outcome, labelPoints } = solution ?? UNUSABLE_SCAN;
    const isAnchored = this.store.getState().computation?.isAnchored ?? true;
    this.earliestRefinementMs = 0;
    this.publish(input, { id, markers, outcome, labelPoints, isFrozen: false, isAnchored });
  }

  private getRefinableComputation(): Computation | null {
    const { computation, tracking } = this.store.getState();
    const isRefinable = tracking === 'tracking' && computation?.isAnchored && !computation.isFrozen;
    return isRefinable ? computation : null;
  }

  private publish(input: ReadInput | null, computation: Computation | null): void {
    this.input = input;
    this.store.dispatch({ type: 'computationChanged', computation });
  }
}

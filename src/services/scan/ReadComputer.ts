import { runStepsCooperatively } from '../runStepsCooperatively';
import type { ScanStore } from './scanStore';

import { getAimPoint } from '~/core/overlay/getAimPoint';
import { computeRead } from '~/core/putt/computeRead';
import { shouldReplaceOutcome } from '~/core/scan/refinement';
import type { Computation, PlacedMarkers } from '~/core/scan/scanState';
import type { SurfaceEstimate, TerrainGrid } from '~/core/terrain/types';

interface ReadInput {
  readonly surface: SurfaceEstimate;
  readonly markers: PlacedMarkers;
  readonly stimp: number;
}

type Solution = Pick<Computation, 'outcome' | 'aimPoint'>;

async function solveRead({ surface, markers, stimp }: ReadInput): Promise<Solution> {
  const outcome = await runStepsCooperatively(
    computeRead({ surface, ball: markers.ball.position, hole: markers.hole.position, stimp })
  );
  const aimPoint = outcome.status === 'ok' ? getAimPoint(surface.grid, outcome.read) : null;
  return { outcome, aimPoint };
}

/** Keeps the store's `computation` current. Of overlapping requests, only the newest is applied. */
export class ReadComputer {
  /** What the store's computation was solved from. */
  private input: ReadInput | null = null;
  private newestRequestId = 0;
  private pendingRequestCount = 0;

  constructor(private readonly store: ScanStore) {}

  getGrid(): TerrainGrid | null {
    return this.input?.surface.grid ?? null;
  }

  /** Starts a new computation. Takes the surface as a promise so that `clear` cancels that wait too. */
  async compute(
    pendingSurface: Promise<SurfaceEstimate | null>,
    markers: PlacedMarkers,
    stimp: number
  ): Promise<void> {
    const requestId = ++this.newestRequestId;
    const surface = await pendingSurface;
    if (requestId !== this.newestRequestId) {
      return;
    }
    if (surface === null) {
      this.clear();
    } else {
      await this.replaceComputation({ surface, markers, stimp });
    }
  }

  /** Another green speed makes another read, which can be saved in its own right. */
  async changeStimp(stimp: number): Promise<void> {
    if (this.input !== null) {
      await this.replaceComputation({ ...this.input, stimp });
    }
  }

  async refine(surface: SurfaceEstimate): Promise<void> {
    if (this.input === null || this.pendingRequestCount > 0 || !this.getRefinableComputation()) {
      return;
    }
    const input = { ...this.input, surface };
    const solution = await this.requestSolution(input);
    const shown = this.getRefinableComputation();
    if (solution && shown && shouldReplaceOutcome(shown.outcome, solution.outcome)) {
      this.publish(input, { ...shown, ...solution });
    }
  }

  freeze(): void {
    const { computation } = this.store.getState();
    this.publish(this.input, computation && { ...computation, isFrozen: true });
  }

  /** Also cancels pending requests. */
  clear(): void {
    this.newestRequestId += 1;
    this.publish(null, null);
  }

  private async replaceComputation(input: ReadInput): Promise<void> {
    const solution = await this.requestSolution(input);
    if (solution !== null) {
      const isAnchored = this.store.getState().computation?.isAnchored ?? true;
      const id = this.newestRequestId;
      this.publish(input, { ...solution, id, markers: input.markers, isFrozen: false, isAnchored });
    }
  }

  private getRefinableComputation(): Computation | null {
    const { computation, tracking } = this.store.getState();
    const isRefinable = tracking === 'tracking' && computation?.isAnchored && !computation.isFrozen;
    return isRefinable ? computation : null;
  }

  /** Resolves to null when a newer request has superseded this one. */
  private async requestSolution(input: ReadInput): Promise<Solution | null> {
    const requestId = ++this.newestRequestId;
    this.pendingRequestCount += 1;
    try {
      const solution = await solveRead(input);
      return requestId === this.newestRequestId ? solution : null;
    } finally {
      this.pendingRequestCount -= 1;
    }
  }

  private publish(input: ReadInput | null, computation: Computation | null): void {
    this.input = input;
    this.store.dispatch({ type: 'computationChanged', computation });
  }
}

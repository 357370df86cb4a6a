import type { ScenarioName } from '../../dev/preview/scenarios';
import type { AppPage } from '../AppPage';

/** Leads from the previous state of a flow to the state called `name`. */
export interface Step {
  readonly name: string;
  readonly enter?: (app: AppPage) => Promise<unknown>;
  /** Runs before every screenshot, for what a change of size or language undoes, such as a toast. */
  readonly refresh?: (app: AppPage) => Promise<unknown>;
}

/** States that one launch of the app passes through, in order. */
export interface Flow {
  readonly scenario: ScenarioName;
  readonly steps: readonly Step[];
}

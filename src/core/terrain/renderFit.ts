import type { ScanHistory } from './ScanHistory';
import { getCorrectedHeightM } from './fit/errorModel';
import type { SurfaceFit } from './fit/fitSurface';
import { renderGrid, updateGrid, type GridSource } from './renderGrid';
import type { TerrainGrid } from './types';
import { computeMean, computeMedian } from '../statistics';
import type { Steps } from '../steps';

/** The grid follows the pose's vertical drift in steps of this size, each a full render. */
const MAX_LEVEL_LAG_M = 0.02;

export interface RenderedFit {
  readonly fit: SurfaceFit;
  readonly grid: TerrainGrid;
  /** The grid's heights minus the fit's. */
  readonly levelM: number;
}

function createGridSource(
  { origin, bounds, measuredCells }: ScanHistory,
  { nodeHeights }: SurfaceFit,
  levelM: number
): GridSource {
  return { origin, spans: bounds, nodeHeights, levelM, measured: measuredCells.copyFlags(bounds) };
}

/** The height of the ground as the newest frames see it, minus its fitted height. */
function measureNewestLevelM({ newestKeyframe, keyframeFits }: SurfaceFit): number {
  const terms = keyframeFits.get(newestKeyframe)?.terms;
  const { patches } = newestKeyframe;
  return terms
    ? computeMean(patches.map((patch) => patch.heightM - getCorrectedHeightM(patch, terms)))
    : 0;
}

/**
 * Renders at the level of the newest frames, so that overlays stay on the grass as the pose drifts.
 * Reuses the part of `previous` that `fit` did not change.
 */
export function* renderFit(
  history: ScanHistory,
  fit: SurfaceFit,
  previous: RenderedFit | null
): Steps<RenderedFit> {
  const levelM = measureNewestLevelM(fit);
  if (previous && Math.abs(levelM - previous.levelM) < MAX_LEVEL_LAG_M) {
    const source = createGridSource(history, fit, previous.levelM);
    const grid = yield* updateGrid(previous.grid, source, fit.system.surface.bounds);
    return { fit, grid, levelM: previous.levelM };
  }
  return { fit, grid: yield* renderGrid(createGridSource(history, fit, levelM)), levelM };
}

/** Renders a fit of part of the scan over the grid of the whole, at that grid's level. */
export function renderFocusedFit(
  history: ScanHistory,
  fit: SurfaceFit,
  whole: RenderedFit
): Steps<TerrainGrid> {
  const { nodes, bounds } = fit.system.surface;
  const gapsM = Array.from(nodes, (node) => whole.fit.nodeHeights[node] - fit.nodeHeights[node]);
  const levelM = whole.levelM + (computeMedian(gapsM.filter(Number.isFinite)) || 0);
  return updateGrid(whole.grid, createGridSource(history, fit, levelM), bounds);
}

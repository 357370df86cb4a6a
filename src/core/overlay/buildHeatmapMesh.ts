import { MeshBuilder } from './MeshBuilder';
import { addContourLines, chooseContourIntervalM } from './addContourLines';
import { addDownhillArrows } from './addDownhillArrows';
import { getHeatColor } from './color';
import { featherLattice, sampleLattice, type HeatmapLattice } from './heatmapLattice';
import type { HeatmapMode, OverlayMesh } from './types';
import type { GroundPoint } from '../geometry/types';
import { getFullColorSlopePct } from '../settings/settings';
import type { Steps } from '../steps';
import type { TerrainGrid } from '../terrain/types';

/** The real ball and cup must show through, so that the golfer can point at them. */
const FILL_ALPHA = 0.6;
/** A smaller range is within the scan's error, and is not stretched over all colours. */
const MIN_ELEVATION_RANGE_M = 0.03;

export interface HeatmapRequest {
  readonly grid: TerrainGrid;
  /** The viewer's position. Detail falls with distance from it. */
  readonly center: GroundPoint;
  readonly mode: HeatmapMode;
  readonly heatSensitivity: number;
}

export interface Heatmap {
  readonly mesh: OverlayMesh;
  /** The difference in height between the first and last colour of the elevation mode. */
  readonly elevationRangeM: number;
}

/** A node's colour level is `(values[node] - start) / range`. */
interface ColorScale {
  readonly values: Float32Array;
  readonly start: number;
  readonly range: number;
}

export function* buildHeatmapMesh(request: HeatmapRequest): Steps<Heatmap> {
  const { grid, center, mode, heatSensitivity } = request;
  const lattice = sampleLattice(grid, center);
  yield;
  featherLattice(lattice, center);
  const elevationScale = createElevationScale(lattice);
  yield;
  const builder = new MeshBuilder();
  if (mode === 'slope') {
    const range = getFullColorSlopePct(heatSensitivity) / 100;
    addFill(builder, lattice, { values: lattice.slopes, start: 0, range });
    yield;
    addDownhillArrows(builder, grid, lattice, center);
  } else {
    addFill(builder, lattice, elevationScale);
    yield;
    const intervalM = chooseContourIntervalM(elevationScale.range, heatSensitivity);
    yield* addContourLines(builder, lattice, intervalM, center);
  }
  return { mesh: builder.build(), elevationRangeM: elevationScale.range };
}

function createElevationScale({ heights, opacities }: HeatmapLattice): ColorScale {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let node = heights.length - 1; node >= 0; node--) {
    if (opacities[node] > 0) {
      const height = heights[node];
      lowest = height < lowest ? height : lowest;
      highest = height > highest ? height : highest;
    }
  }
  const range = Math.max(highest - lowest, MIN_ELEVATION_RANGE_M);
  return { values: heights, start: lowest, range };
}

function addFill(
  builder: MeshBuilder,
  { xs, zs, heights, opacities }: HeatmapLattice,
  { values, start, range }: ColorScale
): void {
  const columnCount = xs.length;
  const vertices = new Int32Array(heights.length).fill(-1);
  for (let row = 0, node = 0; row < zs.length; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      const height = heights[node];
      // The comparison is false for NaN, and costs less on Hermes than a call to Number.isNaN.
      if (!(height < Infinity)) {
        continue;
      }
      const color = getHeatColor((values[node] - start) / range);
      const vertex = builder.addVertex(
        xs[column],
        height,
        zs[row],
        color,
        FILL_ALPHA * opacities[node]
      );
      vertices[node] = vertex;
      if (row > 0 && column > 0) {
        const left = vertices[node - 1];
        const aboveLeft = vertices[node - columnCount - 1];
        const above = vertices[node - columnCount];
        if (left >= 0 && aboveLeft >= 0 && above >= 0) {
          builder.addQuad(vertex, left, aboveLeft, above);
        }
      }
    }
  }
}

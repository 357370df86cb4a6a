import type { MeshBuilder } from './MeshBuilder';
import { WHITE } from './color';
import type { HeatmapLattice } from './heatmapLattice';
import type { GroundPoint } from '../geometry/types';
import { smoothstep } from '../statistics';
import { sampleGradient } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

/** Arrows sit on the lattice nodes at world multiples of this, and far away at every other one. */
const SPACING_M = 0.4;
const DENSE_RADIUS_M = 5.5;
const SPARSE_RADIUS_M = 9;
const FADE_WIDTH_M = 1.5;
/** Arrows fade out between these slopes, under which the scan cannot tell the fall line. */
const FULL_SLOPE = 0.004;
const MIN_SLOPE = 0.001;
const MAX_ALPHA = 0.9;
const NEAR_HALF_LENGTH_M = 0.026;
const HALF_LENGTH_PER_METRE = 0.009;
/** The chevron's half-width, and its thickness along its axis, in half-lengths. */
const HALF_WIDTH = 0.8;
const THICKNESS = 0.52;

export function addDownhillArrows(
  builder: MeshBuilder,
  grid: TerrainGrid,
  { xs, zs, heights, slopes, opacities }: HeatmapLattice,
  center: GroundPoint
): void {
  const gradient = { x: 0, z: 0 };
  const columns = selectArrowLines(xs, center.x, grid.cellSizeM);
  for (const row of selectArrowLines(zs, center.z, grid.cellSizeM)) {
    const z = zs[row.index];
    for (const column of columns) {
      const x = xs[column.index];
      const node = row.index * xs.length + column.index;
      const distanceM = Math.sqrt(row.offsetM * row.offsetM + column.offsetM * column.offsetM);
      const radiusM = row.isSparse && column.isSparse ? SPARSE_RADIUS_M : DENSE_RADIUS_M;
      if (distanceM >= radiusM) {
        continue;
      }
      const alpha =
        opacities[node] *
        smoothstep(radiusM, radiusM - FADE_WIDTH_M, distanceM) *
        smoothstep(MIN_SLOPE, FULL_SLOPE, slopes[node]);
      if (alpha > 0 && sampleGradient(grid, x, z, gradient)) {
        const scale = -(NEAR_HALF_LENGTH_M + HALF_LENGTH_PER_METRE * distanceM) / slopes[node];
        addChevron(
          builder,
          x,
          heights[node],
          z,
          scale * gradient.x,
          scale * gradient.z,
          MAX_ALPHA * alpha
        );
      }
    }
  }
}

interface ArrowLine {
  readonly index: number;
  /** From the heatmap's centre. */
  readonly offsetM: number;
  /** True for every other line: those that continue beyond `DENSE_RADIUS_M`. */
  readonly isSparse: boolean;
}

function selectArrowLines(
  coordinatesM: readonly number[],
  centerM: number,
  cellSizeM: number
): ArrowLine[] {
  return coordinatesM.flatMap((coordinateM, index) => {
    const multiple = Math.round(coordinateM / SPACING_M);
    const isArrowLine = Math.abs(coordinateM - multiple * SPACING_M) < cellSizeM;
    return isArrowLine
      ? [{ index, offsetM: coordinateM - centerM, isSparse: multiple % 2 === 0 }]
      : [];
  });
}

/** (`tipX`, `tipZ`) leads from the chevron's middle at (`x`, `y`, `z`) to its tip. */
function addChevron(
  builder: MeshBuilder,
  x: number,
  y: number,
  z: number,
  tipX: number,
  tipZ: number,
  alpha: number
): void {
  for (let side = -1; side <= 1; side++) {
    const along = side === 0 ? 1 : THICKNESS - 1;
    const frontX = x + along * tipX - side * HALF_WIDTH * tipZ;
    const frontZ = z + along * tipZ + side * HALF_WIDTH * tipX;
    builder.addVertex(frontX, y, frontZ, WHITE, alpha);
    builder.addVertex(frontX - THICKNESS * tipX, y, frontZ - THICKNESS * tipZ, WHITE, alpha);
  }
  builder.joinRows(3, 2);
}

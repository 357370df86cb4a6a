import type { GroundPoint } from '../geometry/types';
import { smoothstep } from '../statistics';
import type { TerrainGrid } from '../terrain/types';

/** The heatmap fades out between these distances from its centre. */
const FADE_START_M = 13;
const MAX_RADIUS_M = 15;
/** Lattice lines are this many cells apart, and twice as many beyond `FINE_RADIUS_M`. */
const FINE_SPACING_CELLS = 4;
const FINE_RADIUS_M = 4.8;
/** The blurred mask's value at the last known node along a straight edge of the scan. */
const EDGE_MASK_VALUE = 11 / 16;

/**
 * A rectilinear subset of the grid's cells, in row-major order. Its lines lie at fixed world
 * coordinates, so the colours stay in place while the centre moves, and its size is bounded.
 */
export interface HeatmapLattice {
  /** World x of each column. */
  readonly xs: readonly number[];
  /** World z of each row. */
  readonly zs: readonly number[];
  /** NaN where unknown. */
  readonly heights: Float32Array;
  /** The gradient's magnitude. */
  readonly slopes: Float32Array;
  /** 0 where unknown; rises to 1 inside the edge of the scan. */
  readonly opacities: Float32Array;
}

export function sampleLattice(grid: TerrainGrid, center: GroundPoint): HeatmapLattice {
  const { cellSizeM, columnCount, normals } = grid;
  const columns = selectLines(grid.originX, columnCount, cellSizeM, center.x);
  const rows = selectLines(grid.originZ, grid.rowCount, cellSizeM, center.z);
  const nodeCount = columns.length * rows.length;
  const heights = new Float32Array(nodeCount);
  const slopes = new Float32Array(nodeCount);
  const opacities = new Float32Array(nodeCount);
  let node = 0;
  for (const row of rows) {
    for (let index = 0; index < columns.length; index++, node++) {
      const cell = row * columnCount + columns[index];
      const height = grid.heights[cell];
      heights[node] = height;
      if (height < Infinity) {
        const normalX = normals[3 * cell];
        const normalZ = normals[3 * cell + 2];
        slopes[node] = Math.sqrt(normalX * normalX + normalZ * normalZ) / normals[3 * cell + 1];
        opacities[node] = 1;
      }
    }
  }
  const xs = columns.map((column) => grid.originX + column * cellSizeM);
  const zs = rows.map((row) => grid.originZ + row * cellSizeM);
  return { xs, zs, heights, slopes, opacities };
}

/** Fades `lattice.opacities`, in place, toward the edge of the scan and the maximum radius. */
export function featherLattice({ xs, zs, opacities }: HeatmapLattice, center: GroundPoint): void {
  const columnCount = xs.length;
  const blurredRows = blurAndTranspose(opacities, zs.length, columnCount);
  const blurred = blurAndTranspose(blurredRows, columnCount, zs.length);
  for (let row = 0, node = 0; row < zs.length; row++) {
    const deltaZ = zs[row] - center.z;
    for (let column = 0; column < columnCount; column++, node++) {
      const deltaX = xs[column] - center.x;
      const squaredDistanceM2 = deltaX * deltaX + deltaZ * deltaZ;
      if (blurred[node] < 1 || squaredDistanceM2 > FADE_START_M * FADE_START_M) {
        opacities[node] *=
          smoothstep(EDGE_MASK_VALUE, 1, blurred[node]) *
          smoothstep(MAX_RADIUS_M, FADE_START_M, Math.sqrt(squaredDistanceM2));
      }
    }
  }
}

/** The indices, along one axis of the grid, of the lattice's lines. */
function selectLines(originM: number, count: number, cellSizeM: number, centerM: number): number[] {
  const originCells = Math.round(originM / cellSizeM);
  const first = Math.max(0, Math.ceil((centerM - MAX_RADIUS_M - originM) / cellSizeM));
  const last = Math.min(count - 1, (centerM + MAX_RADIUS_M - originM) / cellSizeM);
  const lines = [];
  for (let index = first; index <= last; index++) {
    const worldCells = originCells + index;
    const isFine = Math.abs(worldCells * cellSizeM - centerM) <= FINE_RADIUS_M;
    if (worldCells % (isFine ? FINE_SPACING_CELLS : 2 * FINE_SPACING_CELLS) === 0) {
      lines.push(index);
    }
  }
  return lines;
}

/** Blurs each row with the kernel (1, 4, 6, 4, 1) / 16. Values beyond a row's ends count as 0. */
function blurAndTranspose(
  values: Float32Array,
  rowCount: number,
  columnCount: number
): Float32Array {
  const transposed = new Float32Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    let secondLast = 0;
    let last = 0;
    let current = 0;
    let next = 0;
    for (let column = -2; column < columnCount; column++) {
      const secondNext = column + 2 < columnCount ? values[row * columnCount + column + 2] : 0;
      if (column >= 0) {
        transposed[column * rowCount + row] =
          (secondLast + secondNext + 4 * (last + next) + 6 * current) / 16;
      }
      secondLast = last;
      last = current;
      current = next;
      next = secondNext;
    }
  }
  return transposed;
}

import { forEachInSteps } from './forEachInSteps';
import {
  CELLS_PER_SPAN,
  LATTICE_SIZE,
  SPAN_NODE_OFFSETS,
  SPAN_SIZE_M,
  type LatticeBounds,
} from './lattice';
import { getBasis, getBasisDerivative } from './spline';
import { CELL_SIZE_M, type TerrainGrid } from './types';
import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';

/** Batch sizes that take about 5 ms on Hermes. */
const SPANS_PER_STEP = 60;
const ROWS_PER_STEP = 100;

const CELL_CENTERS = Array.from(
  { length: CELLS_PER_SPAN },
  (_, cell) => (cell + 0.5) / CELLS_PER_SPAN
);
/** Four weights per cell along one axis of a span, for the height and for the slope. */
const HEIGHT_WEIGHTS = CELL_CENTERS.flatMap(getBasis);
const SLOPE_WEIGHTS = CELL_CENTERS.flatMap(getBasisDerivative).map((value) => value / SPAN_SIZE_M);

export interface GridSource {
  readonly origin: GroundPoint;
  readonly spans: LatticeBounds;
  readonly nodeHeights: Float64Array;
  /** Added to every height. */
  readonly levelM: number;
  readonly measured: Uint8Array;
}

function createUnknownGrid({ origin, spans, measured }: GridSource): TerrainGrid {
  const columnCount = (spans.maxColumn - spans.minColumn + 1) * CELLS_PER_SPAN;
  return {
    cellSizeM: CELL_SIZE_M,
    originX: origin.x + spans.minColumn * SPAN_SIZE_M + CELL_SIZE_M / 2,
    originZ: origin.z + spans.minRow * SPAN_SIZE_M + CELL_SIZE_M / 2,
    columnCount,
    rowCount: measured.length / columnCount,
    heights: new Float32Array(measured.length).fill(NaN),
    normals: new Float32Array(3 * measured.length),
    measured,
  };
}

function weighRows(
  weights: readonly number[],
  first: number,
  nodeHeights: Float64Array,
  node: number
): number {
  return (
    weights[first] * nodeHeights[node] +
    weights[first + 1] * nodeHeights[node + LATTICE_SIZE] +
    weights[first + 2] * nodeHeights[node + 2 * LATTICE_SIZE] +
    weights[first + 3] * nodeHeights[node + 3 * LATTICE_SIZE]
  );
}

/** Evaluates the spline along z for each row of cells, then along x for each cell. */
function renderSpan(grid: TerrainGrid, source: GridSource, span: number, firstCell: number): void {
  const { heights, normals, columnCount } = grid;
  const { nodeHeights, levelM } = source;
  const heightWeights = HEIGHT_WEIGHTS;
  const slopeWeights = SLOPE_WEIGHTS;
  for (let row = 0; row < CELLS_PER_SPAN; row++) {
    const height0 = weighRows(heightWeights, 4 * row, nodeHeights, span);
    const height1 = weighRows(heightWeights, 4 * row, nodeHeights, span + 1);
    const height2 = weighRows(heightWeights, 4 * row, nodeHeights, span + 2);
    const height3 = weighRows(heightWeights, 4 * row, nodeHeights, span + 3);
    const slope0 = weighRows(slopeWeights, 4 * row, nodeHeights, span);
    const slope1 = weighRows(slopeWeights, 4 * row, nodeHeights, span + 1);
    const slope2 = weighRows(slopeWeights, 4 * row, nodeHeights, span + 2);
    const slope3 = weighRows(slopeWeights, 4 * row, nodeHeights, span + 3);
    let cell = firstCell + row * columnCount;
    for (let index = 0; index < 4 * CELLS_PER_SPAN; index += 4, cell++) {
      const weight0 = heightWeights[index];
      const weight1 = heightWeights[index + 1];
      const weight2 = heightWeights[index + 2];
      const weight3 = heightWeights[index + 3];
      const slopeX =
        slopeWeights[index] * height0 +
        slopeWeights[index + 1] * height1 +
        slopeWeights[index + 2] * height2 +
        slopeWeights[index + 3] * height3;
      const slopeZ = weight0 * slope0 + weight1 * slope1 + weight2 * slope2 + weight3 * slope3;
      const normalY = 1 / Math.sqrt(1 + slopeX * slopeX + slopeZ * slopeZ);
      heights[cell] =
        levelM + weight0 * height0 + weight1 * height1 + weight2 * height2 + weight3 * height3;
      normals[3 * cell] = -slopeX * normalY;
      normals[3 * cell + 1] = normalY;
      normals[3 * cell + 2] = -slopeZ * normalY;
    }
  }
}

/** Renders each span within `area` that has all its nodes. */
function* renderArea(grid: TerrainGrid, source: GridSource, area: LatticeBounds): Steps<void> {
  const { spans, nodeHeights } = source;
  let renderedCount = 0;
  for (
    let row = Math.max(area.minRow, spans.minRow);
    row <= Math.min(area.maxRow, spans.maxRow);
    row++
  ) {
    const lastColumn = Math.min(area.maxColumn, spans.maxColumn);
    for (let column = Math.max(area.minColumn, spans.minColumn); column <= lastColumn; column++) {
      const span = row * LATTICE_SIZE + column;
      if (SPAN_NODE_OFFSETS.every((offset) => !Number.isNaN(nodeHeights[span + offset]))) {
        const spanOffset = (row - spans.minRow) * grid.columnCount + column - spans.minColumn;
        renderSpan(grid, source, span, spanOffset * CELLS_PER_SPAN);
        if (++renderedCount % SPANS_PER_STEP === 0) {
          yield;
        }
      }
    }
  }
}

export function* renderGrid(source: GridSource): Steps<TerrainGrid> {
  const grid = createUnknownGrid(source);
  yield;
  yield* renderArea(grid, source, source.spans);
  return grid;
}

/** Copies `previous`, which `source.spans` must contain, and renders the spans of `changedNodes`. */
export function* updateGrid(
  previous: TerrainGrid,
  source: GridSource,
  changedNodes: LatticeBounds
): Steps<TerrainGrid> {
  const grid = createUnknownGrid(source);
  yield;
  const firstColumn = Math.round((previous.originX - grid.originX) / CELL_SIZE_M);
  const firstRow = Math.round((previous.originZ - grid.originZ) / CELL_SIZE_M);
  const rows = Array.from({ length: previous.rowCount }, (_, row) => row);
  yield* forEachInSteps(rows, ROWS_PER_STEP, (row) => {
    const start = row * previous.columnCount;
    const end = start + previous.columnCount;
    const target = (firstRow + row) * grid.columnCount + firstColumn;
    grid.heights.set(previous.heights.subarray(start, end), target);
    grid.normals.set(previous.normals.subarray(3 * start, 3 * end), 3 * target);
  });
  const { minColumn, minRow } = changedNodes;
  yield* renderArea(grid, source, {
    ...changedNodes,
    minColumn: minColumn - 3,
    minRow: minRow - 3,
  });
  return grid;
}

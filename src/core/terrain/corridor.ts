import { PlaneFit } from './PlaneFit';
import { getCellIndex } from './grid';
import type { TerrainGrid } from './types';
import { createPuttFrame } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';

export const CORRIDOR_WIDTH_M = 0.5;
export const MIN_COVERAGE_PCT = 70;

/** A corridor this many times longer than the grid has under 1% coverage. */
const MAX_LENGTH_IN_GRIDS = 100;

export interface CorridorPlane {
  /** Positive uphill toward the hole. */
  readonly frontBackSlopePct: number;
  /** Positive when the green falls to the right. */
  readonly sideSlopePct: number;
}

type CellVisitor = (cell: number, alongM: number, rightM: number) => void;

/** The interval of t in which `offset + rate * t` lies between `min` and `max`. */
function solveInterval(offset: number, rate: number, min: number, max: number): [number, number] {
  if (rate === 0) {
    return offset >= min && offset <= max ? [-Infinity, Infinity] : [Infinity, -Infinity];
  }
  const first = (min - offset) / rate;
  const second = (max - offset) / rate;
  return rate > 0 ? [first, second] : [second, first];
}

/** Visits each cell of the grid whose centre is in the corridor, row by row. */
function visitCorridorCells(
  grid: TerrainGrid,
  ball: GroundPoint,
  hole: GroundPoint,
  visitCell: CellVisitor
): void {
  const { forward, right, distanceM } = createPuttFrame(ball, hole);
  const { cellSizeM, columnCount } = grid;
  const halfWidthM = CORRIDOR_WIDTH_M / 2;
  const deltaX = grid.originX - ball.x;
  const alongStepM = cellSizeM * forward.x;
  const rightStepM = cellSizeM * right.x;
  const firstRow = Math.ceil((Math.min(ball.z, hole.z) - halfWidthM - grid.originZ) / cellSizeM);
  const lastRow = Math.floor((Math.max(ball.z, hole.z) + halfWidthM - grid.originZ) / cellSizeM);
  for (let row = Math.max(firstRow, 0); row <= Math.min(lastRow, grid.rowCount - 1); row++) {
    const deltaZ = grid.originZ + row * cellSizeM - ball.z;
    const rowAlongM = deltaX * forward.x + deltaZ * forward.z;
    const rowRightM = deltaX * right.x + deltaZ * right.z;
    const along = solveInterval(rowAlongM, alongStepM, 0, distanceM);
    const across = solveInterval(rowRightM, rightStepM, -halfWidthM, halfWidthM);
    const lastColumn = Math.min(along[1], across[1], columnCount - 1);
    for (let column = Math.ceil(Math.max(along[0], across[0], 0)); column <= lastColumn; column++) {
      const cell = row * columnCount + column;
      visitCell(cell, rowAlongM + column * alongStepM, rowRightM + column * rightStepM);
    }
  }
}

/** The share of the corridor's cells that were measured. Cells beyond the grid count as missing. */
export function computeCoveragePct(
  grid: TerrainGrid,
  ball: GroundPoint,
  hole: GroundPoint
): number {
  const { forward, right, distanceM } = createPuttFrame(ball, hole);
  const { cellSizeM, columnCount, rowCount, measured } = grid;
  const alongCount = Math.max(1, Math.round(distanceM / cellSizeM));
  const acrossCount = Math.round(CORRIDOR_WIDTH_M / cellSizeM);
  // Bounds the loop for a distant or non-finite marker, whose coverage rounds to zero.
  if (!(alongCount <= MAX_LENGTH_IN_GRIDS * (columnCount + rowCount))) {
    return 0;
  }
  const edgeM = (cellSizeM - CORRIDOR_WIDTH_M) / 2;
  let measuredCount = 0;
  for (let alongIndex = 0; alongIndex < alongCount; alongIndex++) {
    const alongM = ((alongIndex + 0.5) * distanceM) / alongCount;
    const edgeX = ball.x + alongM * forward.x + edgeM * right.x;
    const edgeZ = ball.z + alongM * forward.z + edgeM * right.z;
    for (let acrossIndex = 0; acrossIndex < acrossCount; acrossIndex++) {
      const rightM = acrossIndex * cellSizeM;
      const cell = getCellIndex(grid, edgeX + rightM * right.x, edgeZ + rightM * right.z);
      measuredCount += cell < 0 ? 0 : measured[cell];
    }
  }
  return (100 * measuredCount) / (alongCount * acrossCount);
}

/** The least-squares plane of the corridor's known cells. Null when they do not fix a plane. */
export function fitCorridorPlane(
  grid: TerrainGrid,
  ball: GroundPoint,
  hole: GroundPoint
): CorridorPlane | null {
  const plane = new PlaneFit();
  visitCorridorCells(grid, ball, hole, (cell, alongM, rightM) => {
    const height = grid.heights[cell];
    if (!Number.isNaN(height)) {
      plane.addPoint(alongM, -rightM, height, 1);
    }
  });
  const slopes = plane.getSlopes();
  return slopes && { frontBackSlopePct: 100 * slopes.a, sideSlopePct: 100 * slopes.b };
}

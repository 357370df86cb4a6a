import { CELL_SIZE_M, type TerrainGrid } from './types';

export interface GroundBounds {
  readonly minX: number;
  readonly maxX: number;
  readonly minZ: number;
  readonly maxZ: number;
}

/** Half the span of the central difference that gives a cell's normal. */
const DIFFERENCE_STEP_M = 0.001;

/** Samples `getHeight` at cell centres. A cell is measured where `getHeight` is finite. */
export function createTerrainGrid(
  bounds: GroundBounds,
  getHeight: (x: number, z: number) => number
): TerrainGrid {
  const columnCount = Math.ceil((bounds.maxX - bounds.minX) / CELL_SIZE_M) + 1;
  const rowCount = Math.ceil((bounds.maxZ - bounds.minZ) / CELL_SIZE_M) + 1;
  const heights = new Float32Array(columnCount * rowCount).fill(NaN);
  const normals = new Float32Array(3 * heights.length);
  const measured = new Uint8Array(heights.length);
  const step = DIFFERENCE_STEP_M;
  for (let cell = 0; cell < heights.length; cell++) {
    const x = bounds.minX + (cell % columnCount) * CELL_SIZE_M;
    const z = bounds.minZ + Math.floor(cell / columnCount) * CELL_SIZE_M;
    const height = getHeight(x, z);
    if (Number.isFinite(height)) {
      const slopeX = computeSlope(getHeight(x - step, z), height, getHeight(x + step, z));
      const slopeZ = computeSlope(getHeight(x, z - step), height, getHeight(x, z + step));
      const normalY = 1 / Math.hypot(slopeX, 1, slopeZ);
      heights[cell] = height;
      normals[3 * cell] = -slopeX * normalY;
      normals[3 * cell + 1] = normalY;
      normals[3 * cell + 2] = -slopeZ * normalY;
      measured[cell] = 1;
    }
  }
  return {
    cellSizeM: CELL_SIZE_M,
    originX: bounds.minX,
    originZ: bounds.minZ,
    columnCount,
    rowCount,
    heights,
    normals,
    measured,
  };
}

/** The mean of the one-sided differences that are finite, so that edge cells get a slope too. */
function computeSlope(previousHeight: number, height: number, nextHeight: number): number {
  const backward = (height - previousHeight) / DIFFERENCE_STEP_M;
  const forward = (nextHeight - height) / DIFFERENCE_STEP_M;
  if (Number.isFinite(backward)) {
    return Number.isFinite(forward) ? (backward + forward) / 2 : backward;
  }
  return Number.isFinite(forward) ? forward : 0;
}

/** The index of the cell that contains (x, z), or -1 outside the grid. */
export function getCellIndex(grid: TerrainGrid, x: number, z: number): number {
  const column = Math.round((x - grid.originX) / grid.cellSizeM);
  const row = Math.round((z - grid.originZ) / grid.cellSizeM);
  const isInside = column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount;
  return isInside ? row * grid.columnCount + column : -1;
}

/** Interpolates bilinearly. NaN unless the four surrounding cells are known. */
export function sampleHeight(grid: TerrainGrid, x: number, z: number): number {
  const { columnCount, heights } = grid;
  const gridX = (x - grid.originX) / grid.cellSizeM;
  const gridZ = (z - grid.originZ) / grid.cellSizeM;
  if (!(gridX >= 0 && gridX < columnCount - 1 && gridZ >= 0 && gridZ < grid.rowCount - 1)) {
    return NaN;
  }
  const column = gridX | 0;
  const row = gridZ | 0;
  const fractionX = gridX - column;
  const top = row * columnCount + column;
  const bottom = top + columnCount;
  const topHeight = heights[top] + (heights[top + 1] - heights[top]) * fractionX;
  const bottomHeight = heights[bottom] + (heights[bottom + 1] - heights[bottom]) * fractionX;
  return topHeight + (bottomHeight - topHeight) * (gridZ - row);
}

/**
 * Writes (dh/dx, dh/dz), interpolated from the normals, to `out`. Returns false and leaves `out`
 * unchanged unless the four surrounding cells are known.
 */
export function sampleGradient(
  grid: TerrainGrid,
  x: number,
  z: number,
  out: { x: number; z: number }
): boolean {
  const { columnCount, heights, normals } = grid;
  const gridX = (x - grid.originX) / grid.cellSizeM;
  const gridZ = (z - grid.originZ) / grid.cellSizeM;
  if (!(gridX >= 0 && gridX < columnCount - 1 && gridZ >= 0 && gridZ < grid.rowCount - 1)) {
    return false;
  }
  const column = gridX | 0;
  const row = gridZ | 0;
  const top = row * columnCount + column;
  const bottom = top + columnCount;
  // The comparison is false for NaN, and costs less on Hermes than a call to Number.isNaN.
  if (!(heights[top] + heights[top + 1] + heights[bottom] + heights[bottom + 1] < Infinity)) {
    return false;
  }
  const fractionX = gridX - column;
  const fractionZ = gridZ - row;
  const topLeft = 3 * top;
  const bottomLeft = 3 * bottom;
  const topLeftWeight = ((1 - fractionX) * (1 - fractionZ)) / normals[topLeft + 1];
  const topRightWeight = (fractionX * (1 - fractionZ)) / normals[topLeft + 4];
  const bottomLeftWeight = ((1 - fractionX) * fractionZ) / normals[bottomLeft + 1];
  const bottomRightWeight = (fractionX * fractionZ) / normals[bottomLeft + 4];
  out.x = -(
    topLeftWeight * normals[topLeft] +
    topRightWeight * normals[topLeft + 3] +
    bottomLeftWeight * normals[bottomLeft] +
    bottomRightWeight * normals[bottomLeft + 3]
  );
  out.z = -(
    topLeftWeight * normals[topLeft + 2] +
    topRightWeight * normals[topLeft + 5] +
    bottomLeftWeight * normals[bottomLeft + 2] +
    bottomRightWeight * normals[bottomLeft + 5]
  );
  return true;
}

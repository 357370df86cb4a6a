import { CELL_SIZE_M } from './types';
import type { GroundPoint } from '../geometry/types';

/**
 * The surface is a cubic B-spline on a square lattice. A span is the square between four knots.
 * The span at index `row * LATTICE_SIZE + column` depends on the 4x4 nodes that start at that index.
 */
export const CELLS_PER_SPAN = 10;
export const SPAN_SIZE_M = CELLS_PER_SPAN * CELL_SIZE_M;
/** Nodes per side: 48 m in each direction from the start of the scan. */
export const LATTICE_SIZE = 192;
export const NODE_COUNT = LATTICE_SIZE * LATTICE_SIZE;
export const NODES_PER_SPAN = 16;

/** Index offsets from a span to its nodes, row by row. */
export const SPAN_NODE_OFFSETS = Array.from(
  { length: NODES_PER_SPAN },
  (_, index) => (index >> 2) * LATTICE_SIZE + (index & 3)
);

/** An inclusive rectangle of spans or nodes. */
export interface LatticeBounds {
  readonly minColumn: number;
  readonly maxColumn: number;
  readonly minRow: number;
  readonly maxRow: number;
}

export const EMPTY_BOUNDS: LatticeBounds = {
  minColumn: Infinity,
  maxColumn: -Infinity,
  minRow: Infinity,
  maxRow: -Infinity,
};

/** The world position of the corner of span 0, for a lattice centred on `center`. */
export function getLatticeOrigin(center: GroundPoint): GroundPoint {
  return {
    x: (Math.round(center.x / SPAN_SIZE_M) - LATTICE_SIZE / 2) * SPAN_SIZE_M,
    z: (Math.round(center.z / SPAN_SIZE_M) - LATTICE_SIZE / 2) * SPAN_SIZE_M,
  };
}

/** The span that contains `point`, or -1 outside the lattice. */
export function getSpanIndex(origin: GroundPoint, point: GroundPoint): number {
  const column = Math.floor((point.x - origin.x) / SPAN_SIZE_M);
  const row = Math.floor((point.z - origin.z) / SPAN_SIZE_M);
  const isInside = column >= 0 && column < LATTICE_SIZE - 3 && row >= 0 && row < LATTICE_SIZE - 3;
  return isInside ? row * LATTICE_SIZE + column : -1;
}

export function getSpanCenter(origin: GroundPoint, column: number, row: number): GroundPoint {
  return { x: origin.x + (column + 0.5) * SPAN_SIZE_M, z: origin.z + (row + 0.5) * SPAN_SIZE_M };
}

export function extendBounds(bounds: LatticeBounds, indices: Iterable<number>): LatticeBounds {
  let { minColumn, maxColumn, minRow, maxRow } = bounds;
  for (const index of indices) {
    const column = index % LATTICE_SIZE;
    const row = (index - column) / LATTICE_SIZE;
    minColumn = column < minColumn ? column : minColumn;
    maxColumn = column > maxColumn ? column : maxColumn;
    minRow = row < minRow ? row : minRow;
    maxRow = row > maxRow ? row : maxRow;
  }
  return { minColumn, maxColumn, minRow, maxRow };
}

export function getBoundsAreaM2({ minColumn, maxColumn, minRow, maxRow }: LatticeBounds): number {
  return (maxColumn - minColumn + 1) * (maxRow - minRow + 1) * SPAN_SIZE_M ** 2;
}

/** True when the rectangles overlap after one of them has grown by `margin` on every side. */
export function areBoundsNear(
  first: LatticeBounds,
  second: LatticeBounds,
  margin: number
): boolean {
  return (
    first.minColumn <= second.maxColumn + margin &&
    second.minColumn <= first.maxColumn + margin &&
    first.minRow <= second.maxRow + margin &&
    second.minRow <= first.maxRow + margin
  );
}

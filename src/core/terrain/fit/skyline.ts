import type { Steps } from '~/core/steps';

/** Multiply-adds between two yields: about 6 ms on Hermes. */
const OPERATIONS_PER_STEP = 150_000;

/**
 * The lower triangle of a symmetric matrix. Each row is stored from its first non-zero column to
 * the diagonal, and the entry (row, column) is `values[rowOffsets[row] + column]`.
 */
export interface SkylineMatrix {
  readonly firstColumns: Int32Array;
  readonly rowOffsets: Int32Array;
  readonly values: Float64Array;
}

export function createSkylineMatrix(firstColumns: Int32Array): SkylineMatrix {
  const rowOffsets = new Int32Array(firstColumns.length);
  let valueCount = 0;
  for (let row = 0; row < firstColumns.length; row++) {
    rowOffsets[row] = valueCount - firstColumns[row];
    valueCount += row - firstColumns[row] + 1;
  }
  return { firstColumns, rowOffsets, values: new Float64Array(valueCount) };
}

// The three inner loops below are unrolled by four, which saves a quarter of their time on Hermes.

function factorRow({ firstColumns, rowOffsets, values }: SkylineMatrix, row: number): void {
  const first = firstColumns[row];
  const offset = rowOffsets[row];
  for (let column = first; column <= row; column++) {
    const otherFirst = firstColumns[column];
    const shift = rowOffsets[column] - offset;
    const end = offset + column;
    let sum = values[end];
    let own = offset + (otherFirst > first ? otherFirst : first);
    let other = own + shift;
    for (; own + 3 < end; own += 4, other += 4) {
      sum -=
        values[own] * values[other] +
        values[own + 1] * values[other + 1] +
        values[own + 2] * values[other + 2] +
        values[own + 3] * values[other + 3];
    }
    for (; own < end; own++, other++) {
      sum -= values[own] * values[other];
    }
    if (column < row) {
      values[end] = sum / values[end + shift];
    } else if (sum > 0) {
      values[end] = Math.sqrt(sum);
    } else {
      throw new RangeError(`The matrix is not positive definite: pivot ${row} is ${sum}.`);
    }
  }
}

/** Replaces `matrix` by its Cholesky factor L. */
export function* factorCholesky(matrix: SkylineMatrix): Steps<void> {
  let operationCount = 0;
  for (let row = 0; row < matrix.firstColumns.length; row++) {
    factorRow(matrix, row);
    operationCount += (row - matrix.firstColumns[row]) ** 2 / 2;
    if (operationCount > OPERATIONS_PER_STEP) {
      operationCount = 0;
      yield;
    }
  }
}

function substituteForward(
  factor: SkylineMatrix,
  vector: Float64Array,
  start: number,
  end: number
): void {
  const { firstColumns, rowOffsets, values } = factor;
  for (let row = start; row < end; row++) {
    let column = firstColumns[row];
    let entry = rowOffsets[row] + column;
    let sum = vector[row];
    for (; column + 3 < row; column += 4, entry += 4) {
      sum -=
        values[entry] * vector[column] +
        values[entry + 1] * vector[column + 1] +
        values[entry + 2] * vector[column + 2] +
        values[entry + 3] * vector[column + 3];
    }
    for (; column < row; column++, entry++) {
      sum -= values[entry] * vector[column];
    }
    vector[row] = sum / values[entry];
  }
}

function substituteBackward(
  factor: SkylineMatrix,
  vector: Float64Array,
  start: number,
  end: number
): void {
  const { firstColumns, rowOffsets, values } = factor;
  for (let row = end - 1; row >= start; row--) {
    const solution = vector[row] / values[rowOffsets[row] + row];
    vector[row] = solution;
    let column = firstColumns[row];
    let entry = rowOffsets[row] + column;
    for (; column + 3 < row; column += 4, entry += 4) {
      vector[column] -= values[entry] * solution;
      vector[column + 1] -= values[entry + 1] * solution;
      vector[column + 2] -= values[entry + 2] * solution;
      vector[column + 3] -= values[entry + 3] * solution;
    }
    for (; column < row; column++, entry++) {
      vector[column] -= values[entry] * solution;
    }
  }
}

/** Solves L Lᵀ x = `rightHandSide`. */
export function* solveCholesky(
  factor: SkylineMatrix,
  rightHandSide: Float64Array
): Steps<Float64Array> {
  const solution = rightHandSide.slice();
  const size = solution.length;
  const rowsPerStep = Math.ceil((OPERATIONS_PER_STEP * size) / factor.values.length);
  for (let start = 0; start < size; start += rowsPerStep) {
    substituteForward(factor, solution, start, Math.min(start + rowsPerStep, size));
    yield;
  }
  for (let end = size; end > 0; end -= rowsPerStep) {
    substituteBackward(factor, solution, Math.max(end - rowsPerStep, 0), end);
    yield;
  }
  return solution;
}

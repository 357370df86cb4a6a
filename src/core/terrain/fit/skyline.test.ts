import fc from 'fast-check';

import { createSkylineMatrix, factorCholesky, solveCholesky } from './skyline';

import { runSteps } from '~/core/steps';

/** Off-diagonal entries are at most 1, so this diagonal makes the matrix positive definite. */
const DIAGONAL = 30;

test('solves a system of any profile', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8), { minLength: 1, maxLength: 30 }), (rowWidths) => {
      const firstColumns = Int32Array.from(rowWidths, (width, row) => Math.max(0, row - width));
      const matrix = createSkylineMatrix(firstColumns);
      const expected = rowWidths.map((_, row) => Math.cos(row));
      const rightHandSide = Float64Array.from(expected, (value) => DIAGONAL * value);
      firstColumns.forEach((first, row) => {
        matrix.values[matrix.rowOffsets[row] + row] = DIAGONAL;
        for (let column = first; column < row; column++) {
          const value = Math.sin(row + 3 * column);
          matrix.values[matrix.rowOffsets[row] + column] = value;
          rightHandSide[row] += value * expected[column];
          rightHandSide[column] += value * expected[row];
        }
      });

      runSteps(factorCholesky(matrix));
      const solution = Array.from(runSteps(solveCholesky(matrix, rightHandSide)));

      expect(solution).toEqual(expected.map((value) => expect.closeTo(value, 10)));
    }),
    { seed: 1 }
  );
});

test('rejects a matrix that is not positive definite', () => {
  const matrix = createSkylineMatrix(Int32Array.of(0, 0));
  matrix.values.set([1, 2, 1]);
  expect(() => runSteps(factorCholesky(matrix))).toThrow('pivot 1 is -3');
});

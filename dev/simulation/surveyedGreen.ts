import { z } from 'zod';

import type { BoundedGreen } from './green';

import { clamp, computeMean } from '~/core/statistics';

const headerSchema = z.object({
  ncols: z.int().min(2),
  nrows: z.int().min(2),
  cellsize: z.number().positive(),
  nodata_value: z.number().default(-9999),
});

/** Heights row by row from north to south. NaN outside the outline. */
interface HeightGrid {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cellSizeM: number;
  readonly heights: Float64Array;
}

function parseAsciiGrid(text: string): HeightGrid {
  const tokens = text.trim().split(/\s+/);
  const fields: Record<string, number> = {};
  let dataStart = 0;
  for (; /^[a-z]/i.test(tokens[dataStart] ?? ''); dataStart += 2) {
    fields[tokens[dataStart].toLowerCase()] = Number(tokens[dataStart + 1]);
  }
  const header = headerSchema.safeParse(fields);
  if (!header.success) {
    const [{ path, message }] = header.error.issues;
    throw new Error(`header field ${path.join('.')}: ${message}`);
  }
  const { ncols, nrows, cellsize, nodata_value: noDataValue } = header.data;
  const values = tokens.slice(dataStart);
  if (values.length !== ncols * nrows) {
    throw new Error(`expected ${ncols * nrows} heights, found ${values.length}`);
  }
  const invalidValue = values.find((value) => !Number.isFinite(Number(value)));
  if (invalidValue !== undefined) {
    throw new Error(`height "${invalidValue}" is not a number`);
  }
  const heights = Float64Array.from(values, Number).map((value) =>
    value === noDataValue ? NaN : value
  );
  if (heights.every(Number.isNaN)) {
    throw new Error('every height is the NODATA value');
  }
  return { columnCount: ncols, rowCount: nrows, cellSizeM: cellsize, heights };
}

/** Gives each unknown cell the mean of its known neighbours, ring by ring from the outline. */
function fillUnknownCells({ columnCount, heights }: HeightGrid): Float64Array {
  let filled = heights;
  while (filled.some(Number.isNaN)) {
    const previous = filled;
    filled = previous.map((height, index) => {
      if (!Number.isNaN(height)) {
        return height;
      }
      const column = index % columnCount;
      const neighbours = [
        previous[index - columnCount],
        previous[index + columnCount],
        column > 0 ? previous[index - 1] : NaN,
        column < columnCount - 1 ? previous[index + 1] : NaN,
      ];
      return computeMean(neighbours.filter(Number.isFinite));
    });
  }
  return filled;
}

/** The Catmull-Rom spline between `b` at 0 and `c` at 1. */
function interpolateCubic(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/**
 * Reads an ESRI ASCII grid in metres. The first cell's centre becomes the origin, with +x east and
 * +z south. The ground continues beyond the outline at the height of the nearest edge.
 */
export function parseSurveyedGreen(text: string): BoundedGreen {
  const grid = parseAsciiGrid(text);
  const { columnCount, rowCount, cellSizeM } = grid;
  const filled = fillUnknownCells(grid);

  function interpolateRow(row: number, column: number, fraction: number): number {
    const offset = clamp(row, 0, rowCount - 1) * columnCount;
    return interpolateCubic(
      filled[offset + Math.max(column - 1, 0)],
      filled[offset + column],
      filled[offset + Math.min(column + 1, columnCount - 1)],
      filled[offset + Math.min(column + 2, columnCount - 1)],
      fraction
    );
  }

  return {
    bounds: {
      minX: 0,
      maxX: (columnCount - 1) * cellSizeM,
      minZ: 0,
      maxZ: (rowCount - 1) * cellSizeM,
    },
    containsPoint(point) {
      const column = Math.round(point.x / cellSizeM);
      const height = grid.heights[Math.round(point.z / cellSizeM) * columnCount + column];
      return column >= 0 && column < columnCount && Number.isFinite(height);
    },
    getHeight(xM, zM) {
      const columnPosition = clamp(xM / cellSizeM, 0, columnCount - 1);
      const rowPosition = clamp(zM / cellSizeM, 0, rowCount - 1);
      const column = Math.floor(columnPosition);
      const row = Math.floor(rowPosition);
      const fraction = columnPosition - column;
      return interpolateCubic(
        interpolateRow(row - 1, column, fraction),
        interpolateRow(row, column, fraction),
        interpolateRow(row + 1, column, fraction),
        interpolateRow(row + 2, column, fraction),
        rowPosition - row
      );
    },
  };
}

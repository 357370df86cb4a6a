import { CHROMA_OFFSET, type PyramidLevel } from './pyramid';
import { CHROMA_WEIGHT, isTurfColor } from './turfColor';

/** A spot that differs from the turf around it, in pixels of the full image. */
export interface Seed {
  readonly x: number;
  readonly y: number;
  readonly cellSize: number;
  readonly contrast: number;
  readonly isBrighterThanTurf: boolean;
}

/** A disc in pixels of the full image. */
export interface SearchArea {
  readonly x: number;
  readonly y: number;
  readonly radiusPx: number;
}

/** Eight cells on a circle of three cells' radius. */
const RING_COLUMNS = [3, 2, 0, -2, -3, -2, 0, 2];
const RING_ROWS = [0, 2, 3, 2, 0, -2, -3, -2];
const RING_RADIUS = 3;
const RING_LENGTH = RING_COLUMNS.length;
/** A flagstick, a shadow or a neighbouring ball may cover the rest of the ring. */
const MIN_TURF_CELL_COUNT = 5;
/** In luma levels, beyond the texture of the ring. */
const MIN_CONTRAST = 10;

/** Finds the local maxima of centre-surround contrast: objects of about 1.5 to 5 cells across. */
export function findSeeds(level: PyramidLevel, area: SearchArea): Seed[] {
  const { cellSize, width, height, luma } = level;
  const contrasts = computeContrasts(level, area);
  const seeds: Seed[] = [];
  for (let cell = 0; cell < width * height; cell++) {
    const contrast = contrasts[cell];
    if (contrast >= MIN_CONTRAST && isLocalMaximum(contrasts, cell, width)) {
      const column = cell % width;
      const row = (cell - column) / width;
      const darkerCells = RING_COLUMNS.filter(
        (_, index) => luma[getRingCell(level, column, row, index)] < luma[cell]
      );
      seeds.push({
        x: (column + 0.5) * cellSize - 0.5,
        y: (row + 0.5) * cellSize - 0.5,
        cellSize,
        contrast,
        isBrighterThanTurf: darkerCells.length >= RING_LENGTH / 2,
      });
    }
  }
  return seeds;
}

function computeContrasts(level: PyramidLevel, area: SearchArea): Float32Array {
  const { cellSize, width, height, luma, chroma } = level;
  const { abs } = Math;
  const contrasts = new Float32Array(width * height);
  const ring = new Int32Array(RING_LENGTH);
  const distances = new Float32Array(RING_LENGTH);
  const radius = area.radiusPx / cellSize;
  const centerColumn = area.x / cellSize;
  const centerRow = area.y / cellSize;
  const lastRow = Math.min(height - 1, centerRow + radius);
  for (let row = Math.max(0, Math.ceil(centerRow - radius)); row <= lastRow; row++) {
    const halfChord = Math.sqrt(Math.max(0, radius * radius - (row - centerRow) ** 2));
    const firstColumn = Math.max(0, Math.ceil(centerColumn - halfChord));
    const lastColumn = Math.min(width - 1, centerColumn + halfChord);
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cell = row * width + column;
      // Plain turf resembles the cell above or below it, which rejects most cells cheaply.
      const above = row >= RING_RADIUS ? cell - RING_RADIUS * width : column;
      const below = row < height - RING_RADIUS ? cell + RING_RADIUS * width : above;
      const lumaChange = abs(luma[cell] - luma[above]) + abs(luma[cell] - luma[below]);
      const chromaChange =
        abs(2 * chroma[2 * cell] - chroma[2 * above] - chroma[2 * below]) +
        abs(2 * chroma[2 * cell + 1] - chroma[2 * above + 1] - chroma[2 * below + 1]);
      if (lumaChange + CHROMA_WEIGHT * chromaChange > 2.5 * MIN_CONTRAST) {
        for (let index = 0; index < RING_LENGTH; index++) {
          ring[index] = getRingCell(level, column, row, index);
        }
        contrasts[cell] = computeContrast(level, cell, ring, distances);
      }
    }
  }
  return contrasts;
}

/** The distance from `cell` to most of its `ring`, less the ring's own variation. */
function computeContrast(
  level: PyramidLevel,
  cell: number,
  ring: Int32Array,
  distances: Float32Array
): number {
  const { luma, chroma } = level;
  let turfCellCount = 0;
  for (let index = 0; index < RING_LENGTH; index++) {
    const ringCell = ring[index];
    const cb = chroma[2 * ringCell] - CHROMA_OFFSET;
    const cr = chroma[2 * ringCell + 1] - CHROMA_OFFSET;
    turfCellCount += isTurfColor(luma[ringCell], cb, cr) ? 1 : 0;
    distances[index] = getColorDistance(luma, chroma, cell, ringCell);
  }
  const distance = sortRing(distances)[RING_LENGTH - MIN_TURF_CELL_COUNT];
  if (turfCellCount < MIN_TURF_CELL_COUNT || distance < MIN_CONTRAST) {
    return 0;
  }
  for (let index = 0; index < RING_LENGTH; index++) {
    distances[index] = getColorDistance(luma, chroma, ring[index], ring[(index + 1) % RING_LENGTH]);
  }
  return distance - 1.5 * sortRing(distances)[2];
}

function getRingCell(level: PyramidLevel, column: number, row: number, index: number): number {
  const { width, height } = level;
  const ringColumn = column + RING_COLUMNS[index];
  const ringRow = row + RING_ROWS[index];
  return (
    (ringRow < 0 ? 0 : ringRow < height ? ringRow : height - 1) * width +
    (ringColumn < 0 ? 0 : ringColumn < width ? ringColumn : width - 1)
  );
}

function getColorDistance(
  luma: Uint8Array,
  chroma: Uint8Array,
  first: number,
  second: number
): number {
  const cbChange = Math.abs(chroma[2 * first] - chroma[2 * second]);
  const crChange = Math.abs(chroma[2 * first + 1] - chroma[2 * second + 1]);
  return Math.abs(luma[first] - luma[second]) + CHROMA_WEIGHT * (cbChange + crChange);
}

/** Sorts `values` in place. An insertion sort is faster than a call of `sort` for eight values. */
function sortRing(values: Float32Array): Float32Array {
  for (let index = 1; index < RING_LENGTH; index++) {
    const value = values[index];
    let slot = index;
    for (; slot > 0 && values[slot - 1] > value; slot--) {
      values[slot] = values[slot - 1];
    }
    values[slot] = value;
  }
  return values;
}

/** Of equal neighbours, the first in row-major order wins. */
function isLocalMaximum(values: Float32Array, cell: number, width: number): boolean {
  const value = values[cell];
  const column = cell % width;
  for (let rowStep = -width; rowStep <= width; rowStep += width) {
    for (let step = column > 0 ? -1 : 0; step <= (column < width - 1 ? 1 : 0); step++) {
      const neighbor = cell + rowStep + step;
      const neighborValue = values[neighbor] ?? 0;
      if (neighborValue > value || (neighborValue === value && neighbor < cell)) {
        return false;
      }
    }
  }
  return true;
}

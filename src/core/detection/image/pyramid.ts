import type { YCbCrImage } from '../../sensor/types';

/** The image at one scale. A cell is the mean of `cellSize` x `cellSize` pixels. */
export interface PyramidLevel {
  readonly cellSize: number;
  readonly width: number;
  readonly height: number;
  readonly luma: Uint8Array;
  /** Interleaved Cb and Cr. One pair covers 2x2 cells when `cellSize` is 1, and one cell above. */
  readonly chroma: Uint8Array;
}

/** The level at index n has the cell size 2^n. */
export type Pyramid = readonly PyramidLevel[];

export const CHROMA_OFFSET = 128;
const MIN_LEVEL_SIZE = 4;

/** All four arguments are even, and the rectangle lies inside `image`. */
export function cropImage(
  image: YCbCrImage,
  left: number,
  top: number,
  width: number,
  height: number
): YCbCrImage {
  function cropPlane(plane: Uint8Array, firstRow: number, rowCount: number): Uint8Array {
    const cropped = new Uint8Array(width * rowCount);
    for (let row = 0; row < rowCount; row++) {
      const offset = (firstRow + row) * image.width + left;
      cropped.set(plane.subarray(offset, offset + width), row * width);
    }
    return cropped;
  }
  const luma = cropPlane(image.luma, top, height);
  return { width, height, luma, chroma: cropPlane(image.chroma, top / 2, height / 2) };
}

export function buildPyramid(image: YCbCrImage, maxCellSize: number): Pyramid {
  let level: PyramidLevel = { ...image, cellSize: 1 };
  const levels = [level];
  while (
    level.cellSize < maxCellSize &&
    Math.min(level.width, level.height) >= 2 * MIN_LEVEL_SIZE
  ) {
    level = {
      cellSize: 2 * level.cellSize,
      width: level.width >> 1,
      height: level.height >> 1,
      luma: halvePlane(level.luma, level, 1),
      chroma: level.cellSize === 1 ? level.chroma : halvePlane(level.chroma, level, 2),
    };
    levels.push(level);
  }
  return levels;
}

function halvePlane(plane: Uint8Array, level: PyramidLevel, channelCount: number): Uint8Array {
  const rowLength = level.width * channelCount;
  const halvedRowLength = (level.width >> 1) * channelCount;
  const halvedHeight = level.height >> 1;
  const halved = new Uint8Array(halvedRowLength * halvedHeight);
  const diagonal = rowLength + channelCount;
  const stride = 2 * channelCount;
  for (let channel = 0; channel < channelCount; channel++) {
    for (let row = 0; row < halvedHeight; row++) {
      const end = (row + 1) * halvedRowLength;
      let source = 2 * row * rowLength + channel;
      for (let target = row * halvedRowLength + channel; target < end; target += channelCount) {
        const upperSum = plane[source] + plane[source + channelCount];
        halved[target] = (upperSum + plane[source + rowLength] + plane[source + diagonal] + 2) >> 2;
        source += stride;
      }
    }
  }
  return halved;
}

/** The coarsest level whose cells are no larger than `spacingPx`. */
export function selectLevel(pyramid: Pyramid, spacingPx: number): PyramidLevel {
  const index = Math.floor(Math.log2(Math.max(1, spacingPx)));
  return pyramid[Math.min(index, pyramid.length - 1)];
}

/**
 * Samples the colour at (`x`, `y`) + factor * (`rayX`, `rayY`), in pixels of the full image, for each
 * of `factors`. Writes Y, Cb and Cr triples from `offset`, with the chroma centred on 0. Luma is
 * interpolated; chroma is smooth enough without. The border repeats outside the image.
 */
export function sampleRay(
  level: PyramidLevel,
  x: number,
  y: number,
  rayX: number,
  rayY: number,
  factors: readonly number[],
  colors: Float32Array,
  offset: number
): void {
  const { cellSize, width, luma, chroma } = level;
  const chromaShift = cellSize === 1 ? 1 : 0;
  const chromaWidth = width >> chromaShift;
  const originU = (x + 0.5) / cellSize - 0.5;
  const originV = (y + 0.5) / cellSize - 0.5;
  const rayU = rayX / cellSize;
  const rayV = rayY / cellSize;
  const maxU = width - 1.001;
  const maxV = level.height - 1.001;
  const sampleCount = factors.length;
  for (let index = 0; index < sampleCount; index++) {
    const factor = factors[index];
    let u = originU + factor * rayU;
    let v = originV + factor * rayV;
    u = u < 0 ? 0 : u > maxU ? maxU : u;
    v = v < 0 ? 0 : v > maxV ? maxV : v;
    const column = u | 0;
    const row = v | 0;
    const weightU = u - column;
    const cell = row * width + column;
    const upperLeft = luma[cell];
    const lowerLeft = luma[cell + width];
    const upper = upperLeft + weightU * (luma[cell + 1] - upperLeft);
    const lower = lowerLeft + weightU * (luma[cell + width + 1] - lowerLeft);
    const chromaCell = 2 * (((v + 0.5) >> chromaShift) * chromaWidth + ((u + 0.5) >> chromaShift));
    colors[offset++] = upper + (v - row) * (lower - upper);
    colors[offset++] = chroma[chromaCell] - CHROMA_OFFSET;
    colors[offset++] = chroma[chromaCell + 1] - CHROMA_OFFSET;
  }
}

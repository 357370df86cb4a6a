import type { FrameSamples } from './frames/sampleFrame';
import { CELLS_PER_SPAN, LATTICE_SIZE, type LatticeBounds } from './lattice';
import { CELL_SIZE_M } from './types';
import type { GroundPoint } from '../geometry/types';

const CELLS_PER_ROW = LATTICE_SIZE * CELLS_PER_SPAN;

/** Records the grid cells in which a ground pixel has fallen. */
export class MeasuredCells {
  private readonly flags = new Uint8Array(CELLS_PER_ROW * CELLS_PER_ROW);

  constructor(private readonly origin: GroundPoint) {}

  markSamples(
    { camera, offsetsX, offsetsZ }: FrameSamples,
    sampleIndices: readonly number[]
  ): void {
    const { flags } = this;
    const cameraX = camera.x - this.origin.x;
    const cameraZ = camera.z - this.origin.z;
    for (let index = 0; index < sampleIndices.length; index++) {
      const column = ((cameraX + offsetsX[sampleIndices[index]]) / CELL_SIZE_M) | 0;
      const row = ((cameraZ + offsetsZ[sampleIndices[index]]) / CELL_SIZE_M) | 0;
      flags[row * CELLS_PER_ROW + column] = 1;
    }
  }

  /** The flags of the cells of `spans`, row by row. */
  copyFlags(spans: LatticeBounds): Uint8Array {
    const columnCount = (spans.maxColumn - spans.minColumn + 1) * CELLS_PER_SPAN;
    const rowCount = (spans.maxRow - spans.minRow + 1) * CELLS_PER_SPAN;
    const first = (spans.minRow * CELLS_PER_ROW + spans.minColumn) * CELLS_PER_SPAN;
    const copy = new Uint8Array(columnCount * rowCount);
    for (let row = 0; row < rowCount; row++) {
      const start = first + row * CELLS_PER_ROW;
      copy.set(this.flags.subarray(start, start + columnCount), row * columnCount);
    }
    return copy;
  }

  clear(): void {
    this.flags.fill(0);
  }
}

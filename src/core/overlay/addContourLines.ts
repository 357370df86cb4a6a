import type { MeshBuilder } from './MeshBuilder';
import { WHITE } from './color';
import type { HeatmapLattice } from './heatmapLattice';
import type { GroundPoint, Vector3 } from '../geometry/types';
import type { Steps } from '../steps';

/** Round intervals, so that the lines stay in place while the elevation range grows. */
const INTERVALS_M = [0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5];
/** The most contour levels are this many, plus this many per step of sensitivity. */
const LEVEL_COUNT_STEP = 5;
/** Bounds the work on rough ground. A green needs under half as many. */
const MAX_SEGMENT_COUNT = 3000;
const ROWS_PER_STEP = 16;
const MAX_ALPHA = 0.8;
const NEAR_HALF_WIDTH_M = 0.001;
const HALF_WIDTH_PER_METRE = 0.0017;

interface ContourPoint extends Vector3 {
  readonly opacity: number;
}

export function chooseContourIntervalM(elevationRangeM: number, heatSensitivity: number): number {
  const minIntervalM = elevationRangeM / (LEVEL_COUNT_STEP * (1 + heatSensitivity));
  return INTERVALS_M.find((intervalM) => intervalM >= minIntervalM) ?? minIntervalM;
}

/** Marching squares, at the world heights that are multiples of `intervalM`. */
export function* addContourLines(
  builder: MeshBuilder,
  lattice: HeatmapLattice,
  intervalM: number,
  center: GroundPoint
): Steps<void> {
  const maxVertexCount = builder.vertexCount + 4 * MAX_SEGMENT_COUNT;
  for (let row = 0; row < lattice.zs.length - 1 && builder.vertexCount < maxVertexCount; row++) {
    addContourRow(builder, lattice, row, intervalM, center);
    if (row % ROWS_PER_STEP === 0) {
      yield;
    }
  }
}

function addContourRow(
  builder: MeshBuilder,
  lattice: HeatmapLattice,
  row: number,
  intervalM: number,
  center: GroundPoint
): void {
  const { heights, opacities } = lattice;
  const columnCount = lattice.xs.length;
  for (let top = row * columnCount; top < (row + 1) * columnCount - 1; top++) {
    const bottom = top + columnCount;
    if (opacities[top] + opacities[top + 1] + opacities[bottom] + opacities[bottom + 1] === 0) {
      continue;
    }
    // Both are NaN when a corner is unknown, which skips the loop.
    const lowest = Math.min(heights[top], heights[top + 1], heights[bottom], heights[bottom + 1]);
    const highest = Math.max(heights[top], heights[top + 1], heights[bottom], heights[bottom + 1]);
    for (let level = Math.ceil(lowest / intervalM); level * intervalM <= highest; level++) {
      const crossings = findCrossings(
        lattice,
        [top, top + 1, bottom + 1, bottom],
        level * intervalM
      );
      for (let index = 0; index < crossings.length; index += 2) {
        addSegment(builder, crossings[index], crossings[index + 1], center);
      }
    }
  }
}

/** Where the height `y` crosses the edges of the square with these `corners`: 0, 2 or 4 points. */
function findCrossings(
  { xs, zs, heights, opacities }: HeatmapLattice,
  corners: readonly number[],
  y: number
): ContourPoint[] {
  const columnCount = xs.length;
  const crossings = [];
  for (let edge = 0; edge < 4; edge++) {
    const from = corners[edge];
    const to = corners[(edge + 1) % 4];
    if (heights[from] < y !== heights[to] < y) {
      const toShare = (y - heights[from]) / (heights[to] - heights[from]);
      const fromShare = 1 - toShare;
      crossings.push({
        x: fromShare * xs[from % columnCount] + toShare * xs[to % columnCount],
        y,
        z: fromShare * zs[(from / columnCount) | 0] + toShare * zs[(to / columnCount) | 0],
        opacity: fromShare * opacities[from] + toShare * opacities[to],
      });
    }
  }
  return crossings;
}

function addSegment(
  builder: MeshBuilder,
  from: ContourPoint,
  to: ContourPoint,
  center: GroundPoint
): void {
  const lengthM = Math.hypot(to.x - from.x, to.z - from.z);
  if (lengthM > 0) {
    const rightX = (from.z - to.z) / lengthM;
    const rightZ = (to.x - from.x) / lengthM;
    addSegmentEnd(builder, from, rightX, rightZ, center);
    addSegmentEnd(builder, to, rightX, rightZ, center);
    builder.joinRows(2, 2);
  }
}

function addSegmentEnd(
  builder: MeshBuilder,
  { x, y, z, opacity }: ContourPoint,
  rightX: number,
  rightZ: number,
  center: GroundPoint
): void {
  const halfWidthM =
    NEAR_HALF_WIDTH_M + HALF_WIDTH_PER_METRE * Math.hypot(x - center.x, z - center.z);
  builder.addVertex(
    x - halfWidthM * rightX,
    y,
    z - halfWidthM * rightZ,
    WHITE,
    MAX_ALPHA * opacity
  );
  builder.addVertex(
    x + halfWidthM * rightX,
    y,
    z + halfWidthM * rightZ,
    WHITE,
    MAX_ALPHA * opacity
  );
}

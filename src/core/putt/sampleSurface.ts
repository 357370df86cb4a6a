import { toGroundPoint, type PuttFrame } from '../geometry/ground';
import type { GroundPoint, Vector3 } from '../geometry/types';
import { sampleGradient, sampleHeight } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

/** `count` points, at least 2, evenly spaced from the frame's origin to `lengthM` ahead of it. */
export function spacePoints(frame: PuttFrame, lengthM: number, count: number): GroundPoint[] {
  return Array.from({ length: count }, (_, index) =>
    toGroundPoint(frame, (lengthM * index) / (count - 1), 0)
  );
}

export function isHeightKnown(grid: TerrainGrid, { x, z }: GroundPoint): boolean {
  return !Number.isNaN(sampleHeight(grid, x, z));
}

/** 0 where the surface is unknown. */
export function sampleSlopePct(grid: TerrainGrid, { x, z }: GroundPoint): number {
  const gradient = { x: 0, z: 0 };
  sampleGradient(grid, x, z, gradient);
  return 100 * Math.hypot(gradient.x, gradient.z);
}

/**
 * Puts a polyline on the surface, interpolating heights across unknown cells. An unknown first point
 * takes `startY`. An unknown last point takes `endY`, or by default the last known height.
 */
export function drapePoints(
  grid: TerrainGrid,
  points: readonly GroundPoint[],
  startY: number,
  endY = NaN
): Vector3[] {
  const heights = points.map(({ x, z }) => sampleHeight(grid, x, z));
  const lastIndex = heights.length - 1;
  if (Number.isNaN(heights[0])) {
    heights[0] = startY;
  }
  if (Number.isNaN(heights[lastIndex])) {
    heights[lastIndex] = endY;
  }
  let knownIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    if (!Number.isNaN(heights[index])) {
      const risePerPoint = (heights[index] - heights[knownIndex]) / (index - knownIndex);
      for (let gapIndex = knownIndex + 1; gapIndex < index; gapIndex++) {
        heights[gapIndex] = heights[gapIndex - 1] + risePerPoint;
      }
      knownIndex = index;
    }
  }
  heights.fill(heights[knownIndex], knownIndex + 1);
  return points.map(({ x, z }, index) => ({ x, y: heights[index], z }));
}

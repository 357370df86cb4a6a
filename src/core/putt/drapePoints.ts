import type { GroundPoint, Vector3 } from '../geometry/types';
import { sampleHeight } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

export function isHeightKnown(grid: TerrainGrid, { x, z }: GroundPoint): boolean {
  return !Number.isNaN(sampleHeight(grid, x, z));
}

/**
 * Puts a polyline on the surface. Heights are interpolated across unknown cells and held beyond the
 * first and last known point; `fallbackY` applies when no point is known.
 */
export function drapePoints(
  grid: TerrainGrid,
  points: readonly GroundPoint[],
  fallbackY: number
): Vector3[] {
  const heights = points.map(({ x, z }) => sampleHeight(grid, x, z));
  let knownIndex = -1;
  heights.forEach((height, index) => {
    if (!Number.isNaN(height)) {
      const previousHeight = knownIndex < 0 ? height : heights[knownIndex];
      for (let gapIndex = knownIndex + 1; gapIndex < index; gapIndex++) {
        const fraction = (gapIndex - knownIndex) / (index - knownIndex);
        heights[gapIndex] = previousHeight + fraction * (height - previousHeight);
      }
      knownIndex = index;
    }
  });
  heights.fill(knownIndex < 0 ? fallbackY : heights[knownIndex], knownIndex + 1);
  return points.map(({ x, z }, index) => ({ x, y: heights[index], z }));
}

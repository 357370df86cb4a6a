import { sampleHeight } from './grid';
import type { TerrainGrid } from './types';
import type { Ray, Vector3 } from '../geometry/types';

/** Exceeds the diagonal of the largest scan. */
const MAX_RAY_LENGTH_M = 100;
/** Halves a one-cell interval to about a micrometre. */
const BISECTION_COUNT = 16;

function getRayPoint({ origin, direction }: Ray, lengthM: number): Vector3 {
  return {
    x: origin.x + lengthM * direction.x,
    y: origin.y + lengthM * direction.y,
    z: origin.z + lengthM * direction.z,
  };
}

/** Height of the ray above the surface at `lengthM`. NaN where the surface is unknown. */
function getClearanceM(grid: TerrainGrid, ray: Ray, lengthM: number): number {
  const point = getRayPoint(ray, lengthM);
  return point.y - sampleHeight(grid, point.x, point.z);
}

function bisectCrossing(grid: TerrainGrid, ray: Ray, aboveM: number, belowM: number): Vector3 {
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middleM = (aboveM + belowM) / 2;
    if (getClearanceM(grid, ray, middleM) <= 0) {
      belowM = middleM;
    } else {
      aboveM = middleM;
    }
  }
  return getRayPoint(ray, belowM);
}

/** The first point at which `ray` passes from above known surface to below it, or null. */
export function raycastGrid(grid: TerrainGrid, ray: Ray): Vector3 | null {
  const stepM = grid.cellSizeM;
  let previousClearanceM = getClearanceM(grid, ray, 0);
  for (let lengthM = stepM; lengthM <= MAX_RAY_LENGTH_M; lengthM += stepM) {
    const clearanceM = getClearanceM(grid, ray, lengthM);
    if (previousClearanceM > 0 && clearanceM <= 0) {
      return bisectCrossing(grid, ray, lengthM - stepM, lengthM);
    }
    previousClearanceM = clearanceM;
  }
  return null;
}

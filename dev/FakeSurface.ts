import { createPuttFrame, toLineOffset } from '~/core/geometry/ground';
import type { GroundPoint } from '~/core/geometry/types';
import type { Steps } from '~/core/steps';
import { createTerrainGrid } from '~/core/terrain/grid';
import type {
  CorridorQuality,
  GradientWeight,
  SurfaceEstimate,
  TerrainGrid,
} from '~/core/terrain/types';

type HeightFunction = (x: number, z: number) => number;

/** A planar green with one putt on it. Slopes are signed like those of a read. */
export interface FakeGreen {
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly frontBackSlopePct: number;
  readonly sideSlopePct: number;
  /** The share of the putt's length, from the ball, whose cells are measured. */
  readonly coveragePct: number;
  /** How far the grid extends around the ball and the hole. */
  readonly marginM: number;
  /** The variance of each gradient component. Its error is the same over the whole green. */
  readonly gradientVariance: number;
  readonly corridorQuality: CorridorQuality;
  readonly isSettled: boolean;
  readonly isAreaLimitReached: boolean;
}

export const DEFAULT_GREEN: FakeGreen = {
  ball: { x: 0, z: 0 },
  hole: { x: 0, z: -3 },
  frontBackSlopePct: 1,
  sideSlopePct: 2,
  coveragePct: 100,
  marginM: 1.5,
  gradientVariance: 0.001 ** 2,
  corridorQuality: { isConsistent: true, forwardViewShare: 1, reverseViewShare: 1 },
  isSettled: true,
  isAreaLimitReached: false,
};

export function createPlane(green: FakeGreen): HeightFunction {
  const frame = createPuttFrame(green.ball, green.hole);
  return (x, z) => {
    const { alongM, rightM } = toLineOffset(frame, { x, z });
    return (alongM * green.frontBackSlopePct - rightM * green.sideSlopePct) / 100;
  };
}

function createGrid(green: FakeGreen, getHeight: HeightFunction): TerrainGrid {
  const { ball, hole, marginM, coveragePct } = green;
  const bounds = {
    minX: Math.min(ball.x, hole.x) - marginM,
    maxX: Math.max(ball.x, hole.x) + marginM,
    minZ: Math.min(ball.z, hole.z) - marginM,
    maxZ: Math.max(ball.z, hole.z) + marginM,
  };
  const grid = createTerrainGrid(bounds, getHeight);
  if (coveragePct >= 100) {
    return grid;
  }
  const frame = createPuttFrame(ball, hole);
  const measured = grid.measured.map((_, index) => {
    const x = grid.originX + (index % grid.columnCount) * grid.cellSizeM;
    const z = grid.originZ + Math.floor(index / grid.columnCount) * grid.cellSizeM;
    return Number(toLineOffset(frame, { x, z }).alongM < (frame.distanceM * coveragePct) / 100);
  });
  return { ...grid, measured };
}

/** `getHeight` replaces the green's plane. */
export function createFakeSurface(
  changes: Partial<FakeGreen>,
  getHeight?: HeightFunction
): SurfaceEstimate {
  const green = { ...DEFAULT_GREEN, ...changes };
  return {
    grid: createGrid(green, getHeight ?? createPlane(green)),
    cameraPosition: green.ball,
    isSettled: green.isSettled,
    isAreaLimitReached: green.isAreaLimitReached,
    assessCorridor: () => green.corridorQuality,
    *computeGradientVariance(weights: readonly GradientWeight[]): Steps<number> {
      yield;
      const sumX = weights.reduce((sum, { weightX }) => sum + weightX, 0);
      const sumZ = weights.reduce((sum, { weightZ }) => sum + weightZ, 0);
      return green.gradientVariance * (sumX ** 2 + sumZ ** 2);
    },
  };
}

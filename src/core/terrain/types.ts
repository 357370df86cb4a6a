import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';

export const CELL_SIZE_M = 0.05;

/**
 * An immutable height field. The cell at `row * columnCount + column` has its centre at
 * (originX + column * cellSizeM, originZ + row * cellSizeM).
 */
export interface TerrainGrid {
  readonly cellSizeM: number;
  readonly originX: number;
  readonly originZ: number;
  readonly columnCount: number;
  readonly rowCount: number;
  /** World y per cell. NaN where the surface is unknown. */
  readonly heights: Float32Array;
  /** A unit normal (x, y, z) per cell whose height is known. */
  readonly normals: Float32Array;
  /** 1 where the sensor measured the cell, 0 where its height is interpolated or unknown. */
  readonly measured: Uint8Array;
}

/** One term of the sum of `weightX * dh/dx + weightZ * dh/dz` over points of the surface. */
export interface GradientWeight extends GroundPoint {
  readonly weightX: number;
  readonly weightZ: number;
}

/** The straight line of a putt. */
export interface GroundLine {
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
}

/** How well the scan supports the corridor from a ball to a hole. */
export interface CorridorQuality {
  /** False when the frames that saw the corridor disagree, as after a pose jump. */
  readonly isConsistent: boolean;
  /** Share of the corridor, 0 to 1, seen while facing from the ball toward the hole. */
  readonly forwardViewShare: number;
  /** Share of the corridor, 0 to 1, seen while facing from the hole toward the ball. */
  readonly reverseViewShare: number;
}

/** The surface at one moment of a scan, with its errors. Later frames do not change it. */
export interface SurfaceEstimate {
  readonly grid: TerrainGrid;
  /** Where the camera was at the newest frame. */
  readonly cameraPosition: GroundPoint;
  /** False during the first seconds of tracking, while the direction of gravity still converges. */
  readonly isSettled: boolean;
  /** True once frames were ignored because the scan reached its area limit. */
  readonly isAreaLimitReached: boolean;
  /** The variance of the sum that `weights` defines. */
  computeGradientVariance(weights: readonly GradientWeight[]): Steps<number>;
  assessCorridor(ball: GroundPoint, hole: GroundPoint): CorridorQuality;
}

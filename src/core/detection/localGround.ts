import { rotateVector } from '../geometry/matrix';
import type { Vector3 } from '../geometry/types';
import type { CameraIntrinsics, SensorFrame } from '../sensor/types';
import { computeQuantile } from '../statistics';

/** A direction in the camera frame: the ray (x, y, 1). */
export interface ViewDirection {
  readonly x: number;
  readonly y: number;
}

/** The ground around one view direction, as heights below the camera. */
export interface LocalGround {
  readonly dropM: number;
  /** The interquartile range of the heights. */
  readonly spreadM: number;
  /** How far the depth in the direction itself lies above the ground; 0 without a measurement. */
  readonly centerElevationM: number;
}

/** A 7x7 lattice of ±5°, wider than the sensor's correlated noise and much wider than a cup. */
const LATTICE_RADIUS = 3;
const LATTICE_SPACING = 0.03;
const MIN_SAMPLE_COUNT = 12;
const MIN_DEPTH_CONFIDENCE = 1;

export function getViewDirection(
  { fx, fy, cx, cy }: CameraIntrinsics,
  column: number,
  row: number
): ViewDirection {
  return { x: (column - cx) / fx, y: (row - cy) / fy };
}

/** The world displacement per metre of depth along `direction`. */
export function getWorldRay(pose: readonly number[], { x, y }: ViewDirection): Vector3 {
  return rotateVector(pose, { x, y, z: 1 });
}

/**
 * The median of a lattice that is symmetric about `direction` cancels the slope and ignores a ball,
 * a cup or a flagstick. Null when the sensor measured too little there.
 */
export function measureLocalGround(
  frame: SensorFrame,
  direction: ViewDirection
): LocalGround | null {
  const dropsM: number[] = [];
  for (let row = -LATTICE_RADIUS; row <= LATTICE_RADIUS; row++) {
    for (let column = -LATTICE_RADIUS; column <= LATTICE_RADIUS; column++) {
      const x = direction.x + column * LATTICE_SPACING;
      const dropM = measureDropM(frame, x, direction.y + row * LATTICE_SPACING);
      if (dropM !== null) {
        dropsM.push(dropM);
      }
    }
  }
  if (dropsM.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  const dropM = computeQuantile(dropsM, 0.5);
  return {
    dropM,
    spreadM: computeQuantile(dropsM, 0.75) - computeQuantile(dropsM, 0.25),
    centerElevationM: dropM - (measureDropM(frame, direction.x, direction.y) ?? dropM),
  };
}

function measureDropM({ depth, cameraToWorld }: SensorFrame, x: number, y: number): number | null {
  const { fx, fy, cx, cy } = depth.intrinsics;
  const column = Math.round(cx + fx * x);
  const row = Math.round(cy + fy * y);
  const index = row * depth.width + column;
  const isInside = column >= 0 && column < depth.width && row >= 0 && row < depth.height;
  if (!isInside || depth.confidences[index] < MIN_DEPTH_CONFIDENCE || !(depth.depthsM[index] > 0)) {
    return null;
  }
  const ray = getWorldRay(cameraToWorld, getViewDirection(depth.intrinsics, column, row));
  return -ray.y * depth.depthsM[index];
}

import { getExtent, type Ellipse } from './image/ellipse';
import { getViewDirection, getWorldRay, measureLocalGround } from './localGround';
import { RADIUS_M } from './objectRadii';
import { computeSizeLikelihood } from './sizeLikelihood';
import type { MarkerKind } from './types';
import type { Vector3 } from '../geometry/types';
import type { CameraIntrinsics, SensorFrame } from '../sensor/types';
import type { BiasEstimate } from '../terrain/calibration';

export interface ObjectLocation {
  readonly position: Vector3;
  readonly positionSdM: number;
  /** How well the outline's size fits its kind at that depth: above 0, up to 1. */
  readonly sizeLikelihood: number;
}

/** The outline's centre is this far above the ground. */
const CENTER_HEIGHT_M: Record<MarkerKind, number> = { ball: RADIUS_M.ball, hole: 0 };

/** A 10% slope spreads the lattice's heights by about this much per metre of range. */
const MAX_SPREAD_PER_RANGE = 0.025;
/** What is higher than a ball by more than this sensor error stands on the green, like a leg. */
const MAX_ELEVATION_ERROR_PER_RANGE = 0.016;
/** The sensor's random height error per metre of range, after averaging a few frames. */
const NOISE_SD_PER_RANGE = 0.0015;

/** The direction of the sky in the images, from +x toward +y. */
export function getUpAngleRad(cameraToWorld: readonly number[]): number {
  return Math.atan2(cameraToWorld[5], cameraToWorld[1]);
}

/**
 * The geometry stage. Intersects the ray through `ellipse` with the ground around it, since the
 * sensor smooths a ball or a cup almost away. Null unless the object lies on the ground and has the
 * size and foreshortening of its `kind`.
 */
export function locateObject(
  frame: SensorFrame,
  intrinsics: CameraIntrinsics,
  rangeBias: BiasEstimate,
  kind: MarkerKind,
  ellipse: Ellipse
): ObjectLocation | null {
  const pose = frame.cameraToWorld;
  const direction = getViewDirection(intrinsics, ellipse.x, ellipse.y);
  const ray = getWorldRay(pose, direction);
  const ground = measureLocalGround(frame, direction);
  if (!ground || ray.y >= 0) {
    return null;
  }
  const sinElevation = -ray.y / Math.hypot(ray.x, ray.y, ray.z);
  const rangeM = ground.dropM / sinElevation;
  const dropM = ground.dropM + rangeBias.mean * rangeM;
  const depthM = (dropM - CENTER_HEIGHT_M[kind]) / -ray.y;

  const expectedRadiusPx = (intrinsics.fx * RADIUS_M[kind]) / depthM;
  const upAngleRad = getUpAngleRad(pose);
  const size = {
    width: getExtent(ellipse, upAngleRad + Math.PI / 2) / expectedRadiusPx,
    height: getExtent(ellipse, upAngleRad) / expectedRadiusPx,
    pixelSize: 1 / expectedRadiusPx,
  };
  const sizeLikelihood = computeSizeLikelihood(kind, size, sinElevation);
  const isOnGround =
    ground.spreadM <= MAX_SPREAD_PER_RANGE * rangeM &&
    ground.centerElevationM <= 2 * RADIUS_M.ball + MAX_ELEVATION_ERROR_PER_RANGE * rangeM;
  if (sizeLikelihood === 0 || !isOnGround) {
    return null;
  }
  const heightSdM = rangeM * Math.sqrt(rangeBias.variance + NOISE_SD_PER_RANGE ** 2);
  return {
    position: { x: pose[12] + depthM * ray.x, y: pose[13] - dropM, z: pose[14] + depthM * ray.z },
    // A height error slides the point along the ray, and a tilt of the pose moves it at any angle.
    positionSdM: Math.hypot(
      (heightSdM * Math.hypot(ray.x, ray.z)) / -ray.y,
      NOISE_SD_PER_RANGE * dropM
    ),
    sizeLikelihood,
  };
}

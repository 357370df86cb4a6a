import type { Decal, Rgb, Solid } from './stage';

import type { GroundPoint, Vector3 } from '~/core/geometry/types';

export const GROUND_ORIGIN: GroundPoint = { x: 0, z: 0 };

export function createSphere(center: Vector3, radiusM: number, albedo: Rgb): Solid {
  const radii = { x: radiusM, y: radiusM, z: radiusM };
  return { center, radii, tiltRad: 0, yawRad: 0, albedo, mottleContrast: 0, gloss: 0 };
}

/** A stick that rises from `base` and tapers toward its top. Its lower half is underground. */
export function createStick(
  base: GroundPoint,
  radiusM: number,
  lengthM: number,
  albedo: Rgb
): Solid {
  return {
    ...createSphere({ ...base, y: 0 }, radiusM, albedo),
    radii: { x: radiusM, y: lengthM, z: radiusM },
  };
}

export function createDisc(radiusM: number, paint: Decal['paint']): Decal {
  return {
    center: GROUND_ORIGIN,
    lengthRadiusM: radiusM,
    widthRadiusM: radiusM,
    yawRad: 0,
    paint,
    mottleContrast: 0,
    softness: 0.02,
    roughness: 0,
    lobeDepth: 0,
    lobeCount: 0,
    pointedness: 0,
  };
}

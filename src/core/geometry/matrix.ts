import type { Vector3 } from './types';

/** A 4x4 matrix, column-major. */
export type Matrix4 = readonly number[];

export function multiplyMatrices(left: Matrix4, right: Matrix4): Matrix4 {
  const product = new Array<number>(16).fill(0);
  for (let column = 0; column < 4; column++) {
    for (let row = 0; row < 4; row++) {
      for (let term = 0; term < 4; term++) {
        product[column * 4 + row] += left[term * 4 + row] * right[column * 4 + term];
      }
    }
  }
  return product;
}

export function getTranslation(matrix: Matrix4): Vector3 {
  return { x: matrix[12], y: matrix[13], z: matrix[14] };
}

/** Applies the rotation of `matrix` without its translation. */
export function rotateVector(matrix: Matrix4, { x, y, z }: Vector3): Vector3 {
  return {
    x: matrix[0] * x + matrix[4] * y + matrix[8] * z,
    y: matrix[1] * x + matrix[5] * y + matrix[9] * z,
    z: matrix[2] * x + matrix[6] * y + matrix[10] * z,
  };
}

export function invertRigidTransform(matrix: Matrix4): Matrix4 {
  // prettier-ignore
  const inverseRotation = [
    matrix[0], matrix[4], matrix[8], 0,
    matrix[1], matrix[5], matrix[9], 0,
    matrix[2], matrix[6], matrix[10], 0,
  ];
  const { x, y, z } = rotateVector(inverseRotation, getTranslation(matrix));
  return [...inverseRotation, -x, -y, -z, 1];
}

/** A rotation about +y followed by a translation. */
export function createYawTransform(yawRad: number, { x, y, z }: Vector3): Matrix4 {
  const cos = Math.cos(yawRad);
  const sin = Math.sin(yawRad);
  return [cos, 0, -sin, 0, 0, 1, 0, 0, sin, 0, cos, 0, x, y, z, 1];
}

/** The angle of the rotation about +y that is closest to the rotation of `matrix`. */
export function getYawRad(matrix: Matrix4): number {
  return Math.atan2(matrix[8] - matrix[2], matrix[0] + matrix[10]);
}

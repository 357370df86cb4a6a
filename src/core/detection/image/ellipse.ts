/** In pixels. The centre of the pixel in column u and row v is (u, v). */
export interface Ellipse {
  readonly x: number;
  readonly y: number;
  readonly majorRadius: number;
  readonly minorRadius: number;
  /** Of the major axis, from +x toward +y. */
  readonly angleRad: number;
}

/** Rays from the centre of an ellipse. Each ends on the ellipse. */
export interface RayFan {
  readonly x: Float64Array;
  readonly y: Float64Array;
}

export const RAY_COUNT = 24;

export function createCircle(x: number, y: number, radius: number): Ellipse {
  return { x, y, majorRadius: radius, minorRadius: radius, angleRad: 0 };
}

export function getMeanRadius(ellipse: Ellipse): number {
  return Math.sqrt(ellipse.majorRadius * ellipse.minorRadius);
}

/** The distance of a point from the centre, as a multiple of the ellipse's radius in that direction. */
export function getRelativeRadius(ellipse: Ellipse, x: number, y: number): number {
  const cos = Math.cos(ellipse.angleRad);
  const sin = Math.sin(ellipse.angleRad);
  const major = ((x - ellipse.x) * cos + (y - ellipse.y) * sin) / ellipse.majorRadius;
  const minor = ((y - ellipse.y) * cos - (x - ellipse.x) * sin) / ellipse.minorRadius;
  return Math.sqrt(major * major + minor * minor);
}

/** Stretches evenly spaced unit rays, the first at `firstAngleRad`, onto the ellipse. */
export function createRayFan(ellipse: Ellipse, firstAngleRad: number): RayFan {
  const cos = Math.cos(ellipse.angleRad);
  const sin = Math.sin(ellipse.angleRad);
  const fan = { x: new Float64Array(RAY_COUNT), y: new Float64Array(RAY_COUNT) };
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const angleRad = firstAngleRad + (2 * Math.PI * ray) / RAY_COUNT - ellipse.angleRad;
    const major = ellipse.majorRadius * Math.cos(angleRad);
    const minor = ellipse.minorRadius * Math.sin(angleRad);
    fan.x[ray] = major * cos - minor * sin;
    fan.y[ray] = major * sin + minor * cos;
  }
  return fan;
}

/** Half the width of the ellipse, measured in the direction `angleRad`. */
export function getExtent(ellipse: Ellipse, angleRad: number): number {
  const offsetRad = angleRad - ellipse.angleRad;
  return Math.hypot(
    ellipse.majorRadius * Math.cos(offsetRad),
    ellipse.minorRadius * Math.sin(offsetRad)
  );
}

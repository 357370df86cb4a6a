/**
 * Writes the four cubic B-spline weights at `t`, 0 to 1 across a span. With `variance` above zero
 * they give the spline's mean over points that have the mean `t` and that variance.
 */
export function writeBasis(t: number, variance: number, out: number[]): void {
  const s = 1 - t;
  const halfVariance = variance / 2;
  out[0] = (s * s * s) / 6 + halfVariance * s;
  out[1] = 2 / 3 - t * t * (1 - t / 2) + halfVariance * (3 * t - 2);
  out[2] = 2 / 3 - s * s * (1 - s / 2) + halfVariance * (3 * s - 2);
  out[3] = (t * t * t) / 6 + halfVariance * t;
}

export function getBasis(t: number): number[] {
  const basis = [0, 0, 0, 0];
  writeBasis(t, 0, basis);
  return basis;
}

/** The derivatives of the four weights with respect to `t`. */
export function getBasisDerivative(t: number): number[] {
  const s = 1 - t;
  return [(-s * s) / 2, t * (1.5 * t - 2), s * (2 - 1.5 * s), (t * t) / 2];
}

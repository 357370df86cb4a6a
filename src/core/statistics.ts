export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `end` may be the smaller. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  return fraction <= 0 ? 0 : fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

/** Returns NaN when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Interpolates linearly between order statistics. Returns NaN when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, probability: number): number {
  const sorted = Float64Array.from(values).sort();
  const position = probability * (sorted.length - 1);
  const lower = sorted[Math.floor(position)];
  const upper = sorted[Math.ceil(position)];
  return lower === upper ? (lower ?? NaN) : lower + (upper - lower) * (position % 1);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

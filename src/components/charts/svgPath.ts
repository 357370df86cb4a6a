/** In SVG units, with y pointing down. */
export interface SvgPoint {
  readonly x: number;
  readonly y: number;
}

export function toPolylinePath(points: readonly SvgPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join(' ');
}

/** The region between the polyline through `points` and the horizontal line at `baselineY`. */
export function toAreaPath(points: readonly SvgPoint[], baselineY: number): string {
  const corners = [points[points.length - 1], points[0]].map(({ x }) => ({ x, y: baselineY }));
  return `${toPolylinePath([...points, ...corners])} Z`;
}

import type { GroundPoint } from '../geometry/types';
import { computeMean } from '../statistics';

export function computeMeanPoint(points: readonly GroundPoint[]): GroundPoint {
  return {
    x: computeMean(points.map((point) => point.x)),
    z: computeMean(points.map((point) => point.z)),
  };
}

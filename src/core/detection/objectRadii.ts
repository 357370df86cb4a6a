import type { MarkerKind } from './types';
import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '../dimensions';

export const RADIUS_M: Readonly<Record<MarkerKind, number>> = {
  ball: BALL_DIAMETER_M / 2,
  hole: HOLE_DIAMETER_M / 2,
};

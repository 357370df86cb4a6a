import type { Side } from './types';
import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '../dimensions';

type AimDescription =
  | { readonly kind: 'straight' }
  | { readonly kind: 'inside' | 'edge'; readonly side: Side }
  /** `count` is a positive integer, counted from the hole's edge. */
  | { readonly kind: 'balls' | 'cups'; readonly side: Side; readonly count: number };

const BALL_CM = 100 * BALL_DIAMETER_M;
const CUP_CM = 100 * HOLE_DIAMETER_M;
const EDGE_CM = CUP_CM / 2;
/** "Inside" means half way to the edge; each wording covers the offsets nearest to it. */
const MAX_STRAIGHT_CM = EDGE_CM / 4;
const MAX_INSIDE_CM = (3 * EDGE_CM) / 4;
/** Four balls are over a cup and a half, from where golfers count in cups. */
const MAX_BALL_COUNT = 3;

export function describeAim(aimOffsetCm: number): AimDescription {
  const magnitudeCm = Math.abs(aimOffsetCm);
  const side = aimOffsetCm < 0 ? 'left' : 'right';
  if (magnitudeCm < MAX_STRAIGHT_CM) {
    return { kind: 'straight' };
  }
  if (magnitudeCm < MAX_INSIDE_CM) {
    return { kind: 'inside', side };
  }
  const outsideCm = magnitudeCm - EDGE_CM;
  const ballCount = Math.round(outsideCm / BALL_CM);
  if (ballCount < 1) {
    return { kind: 'edge', side };
  }
  return ballCount <= MAX_BALL_COUNT
    ? { kind: 'balls', side, count: ballCount }
    : { kind: 'cups', side, count: Math.max(2, Math.round(outsideCm / CUP_CM)) };
}

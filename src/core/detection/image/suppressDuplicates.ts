import { sortByConfidence } from './confidence';
import { getRelativeRadius } from './ellipse';
import type { Candidate } from './types';

/** A ball in or at a cup overlaps it, but is 0.4 times its size. */
const MAX_BALL_TO_CUP_RATIO = 0.5;
/** An ellipse hardly higher than the ball in it is that ball and its shadow. */
const MAX_BALL_TO_MINOR_AXIS_RATIO = 0.66;
/** In a smaller ellipse, blur makes those two cases alike, and the second is far more common. */
const MIN_CUP_RADIUS_PX = 10;
/** A ball and its shadow often pass for a cup, but a cup rarely passes for a ball this well. */
const MIN_PREFERRED_BALL_CONFIDENCE = 0.8;

/** Keeps one candidate per object: a confident ball, or else the most confident one. */
export function suppressDuplicates<Item extends Candidate>(candidates: readonly Item[]): Item[] {
  const objects: Item[] = [];
  const sorted = sortByConfidence(candidates);
  const preferred = sorted.filter(
    ({ kind, confidence }) => kind === 'ball' && confidence >= MIN_PREFERRED_BALL_CONFIDENCE
  );
  for (const candidate of new Set([...preferred, ...sorted])) {
    if (!objects.some((other) => isSameObject(candidate, other))) {
      objects.push(candidate);
    }
  }
  return objects;
}

function isSameObject(first: Candidate, second: Candidate): boolean {
  const isFirstSmaller = first.ellipse.majorRadius < second.ellipse.majorRadius;
  const smaller = isFirstSmaller ? first : second;
  const larger = isFirstSmaller ? second : first;
  const { x, y } = smaller.ellipse;
  return getRelativeRadius(larger.ellipse, x, y) < 1 && !isBallAtCup(smaller, larger);
}

function isBallAtCup(ball: Candidate, cup: Candidate): boolean {
  const { majorRadius, minorRadius } = cup.ellipse;
  return (
    ball.kind === 'ball' &&
    cup.kind === 'hole' &&
    majorRadius >= MIN_CUP_RADIUS_PX &&
    ball.ellipse.majorRadius < MAX_BALL_TO_CUP_RATIO * majorRadius &&
    ball.ellipse.majorRadius < MAX_BALL_TO_MINOR_AXIS_RATIO * minorRadius
  );
}

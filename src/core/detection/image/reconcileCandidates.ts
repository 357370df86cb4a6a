import { getRelativeRadius } from './ellipse';
import type { Candidate } from './types';
import { RADIUS_M } from '../objectRadii';

/** A ball in or at a cup overlaps it, but is 0.4 times its size. */
const MAX_BALL_TO_CUP_RATIO = 0.52;
/** An ellipse hardly higher than the ball in it is that ball and its shadow. */
const MAX_BALL_TO_MINOR_AXIS_RATIO = 0.68;
/** Outlines are accurate to about 15%, and the edge of a wide lens stretches them as much. */
const MAX_SCALE_RATIO = 1.45;
/** Only candidates of at least this confidence say what the scale of the image is. */
const MIN_REFERENCE_CONFIDENCE = 0.8;
const CONTRADICTED_CONFIDENCE_FACTOR = 0.55;
/** Low enough for a photo taken from a crouch. */
const MIN_CAMERA_HEIGHT_M = 0.15;

/** Keeps one candidate per object and doubts those whose size contradicts the others. */
export function reconcileCandidates(
  candidates: readonly Candidate[],
  upAngleRad: number
): Candidate[] {
  const objects: Candidate[] = [];
  for (const candidate of sortByConfidence(candidates)) {
    if (!objects.some((other) => isSameObject(candidate, other))) {
      objects.push(candidate);
    }
  }
  return sortByConfidence(
    objects.map((candidate, index) => {
      const isContradicted = objects
        .slice(0, index)
        .some(
          (reference) =>
            reference.confidence >= MIN_REFERENCE_CONFIDENCE &&
            violatesPerspective(candidate, reference, upAngleRad)
        );
      const factor = isContradicted ? CONTRADICTED_CONFIDENCE_FACTOR : 1;
      return { ...candidate, confidence: factor * candidate.confidence };
    })
  );
}

function sortByConfidence(candidates: readonly Candidate[]): Candidate[] {
  return [...candidates].sort((first, second) => second.confidence - first.confidence);
}

function isSameObject(first: Candidate, second: Candidate): boolean {
  const isFirstSmaller = first.ellipse.majorRadius < second.ellipse.majorRadius;
  const [smaller, larger] = isFirstSmaller ? [first, second] : [second, first];
  const isBallAtCup =
    smaller.kind === 'ball' &&
    larger.kind === 'hole' &&
    smaller.ellipse.majorRadius < MAX_BALL_TO_CUP_RATIO * larger.ellipse.majorRadius &&
    smaller.ellipse.majorRadius < MAX_BALL_TO_MINOR_AXIS_RATIO * larger.ellipse.minorRadius;
  return (
    !isBallAtCup && getRelativeRadius(larger.ellipse, smaller.ellipse.x, smaller.ellipse.y) < 1
  );
}

function getPixelsPerM({ kind, ellipse }: Candidate): number {
  return ellipse.majorRadius / RADIUS_M[kind];
}

/**
 * On a plane, the image scale grows linearly from the horizon downward, by the inverse of the
 * camera's height per pixel at most. So the lower of two objects is never the smaller in scale.
 */
function violatesPerspective(first: Candidate, second: Candidate, upAngleRad: number): boolean {
  const risePx =
    (first.ellipse.x - second.ellipse.x) * Math.cos(upAngleRad) +
    (first.ellipse.y - second.ellipse.y) * Math.sin(upAngleRad);
  const [upper, lower] = risePx > 0 ? [first, second] : [second, first];
  const maxLowerScale = getPixelsPerM(upper) + Math.abs(risePx) / MIN_CAMERA_HEIGHT_M;
  return (
    getPixelsPerM(upper) > MAX_SCALE_RATIO * getPixelsPerM(lower) ||
    getPixelsPerM(lower) > MAX_SCALE_RATIO * maxLowerScale
  );
}

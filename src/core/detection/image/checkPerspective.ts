import { applyEvidence } from './confidence';
import type { Candidate } from './types';
import { RADIUS_M } from '../objectRadii';

/** Only candidates of at least this confidence say what the scale of the image is. */
const MIN_REFERENCE_CONFIDENCE = 0.9;
/** Outlines are accurate to about 15%, and the edge of a wide lens stretches them as much. */
const MAX_SCALE_RATIO = 1.45;
const MATCHING_SCALE_RATIO = 1.25;
/** From a photo taken on the knees to one taken standing. */
const MIN_CAMERA_HEIGHT_M = 0.15;
const USUAL_CAMERA_HEIGHT_M = 1.5;
const CONTRADICTION_LIKELIHOOD_RATIO = 0.03;
const MATCH_LIKELIHOOD_RATIO = 1.5;

/**
 * Balls and cups have fixed sizes, so a confident one shows how large another must appear. Doubts
 * `candidate` when its size contradicts a more confident one, and trusts a cup whose size matches.
 */
export function checkPerspective(
  candidate: Candidate,
  candidates: readonly Candidate[],
  upAngleRad: number
): Candidate {
  const pairs = candidates
    .filter(
      ({ confidence }) =>
        confidence >= MIN_REFERENCE_CONFIDENCE && confidence > candidate.confidence
    )
    .map((reference) => createPair(candidate, reference, upAngleRad));
  if (!pairs.every((pair) => isConsistent(pair, MAX_SCALE_RATIO, MIN_CAMERA_HEIGHT_M))) {
    return applyEvidence(candidate, CONTRADICTION_LIKELIHOOD_RATIO);
  }
  // Leaves of a ball's size are common, so a match says little about a ball.
  const isMatchingCup =
    candidate.kind === 'hole' &&
    pairs.some((pair) => isConsistent(pair, MATCHING_SCALE_RATIO, USUAL_CAMERA_HEIGHT_M));
  return isMatchingCup ? applyEvidence(candidate, MATCH_LIKELIHOOD_RATIO) : candidate;
}

/** The image scales, in pixels per metre, at two objects that are `risePx` apart vertically. */
interface ScalePair {
  readonly upperScale: number;
  readonly lowerScale: number;
  readonly risePx: number;
}

function createPair(first: Candidate, second: Candidate, upAngleRad: number): ScalePair {
  const risePx =
    (first.ellipse.x - second.ellipse.x) * Math.cos(upAngleRad) +
    (first.ellipse.y - second.ellipse.y) * Math.sin(upAngleRad);
  const [upperScale, lowerScale] = (risePx > 0 ? [first, second] : [second, first]).map(
    ({ kind, ellipse }) => ellipse.majorRadius / RADIUS_M[kind]
  );
  return { upperScale, lowerScale, risePx: Math.abs(risePx) };
}

/** On a plane the scale grows downward, per pixel by at most the inverse of the camera's height. */
function isConsistent(pair: ScalePair, tolerance: number, cameraHeightM: number): boolean {
  const { upperScale, lowerScale, risePx } = pair;
  return (
    upperScale <= tolerance * lowerScale &&
    lowerScale <= tolerance * (upperScale + risePx / cameraHeightM)
  );
}

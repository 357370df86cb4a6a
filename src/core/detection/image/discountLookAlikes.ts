import type { Candidate } from './types';

/** A candidate with the contrast of its outline. */
export interface TracedCandidate extends Candidate {
  readonly contrast: number;
}

/** Distances in radii of the candidate. Nearer outlines belong to the same object. */
const MIN_DISTANCE = 2.5;
const MAX_DISTANCE = 25;
const MAX_SIZE_RATIO = 1.6;
const MIN_CONTRAST_RATIO = 0.55;
const MAX_LOOK_ALIKE_CONFIDENCE = 0.5;
/** A stray leaf or a shoe says nothing about the turf. */
const TOLERATED_LOOK_ALIKE_COUNT = 1;

/**
 * The classifier sees one outline at a time. Among many flowers or glinting blades one is round by
 * chance, so the odds of a candidate fall with the number of similar, rejected outlines around it.
 */
export function discountLookAlikes(
  candidate: TracedCandidate,
  candidates: readonly TracedCandidate[]
): Candidate {
  const { kind, ellipse, confidence } = candidate;
  const lookAlikeCount = candidates.filter((other) => isLookAlike(other, candidate)).length;
  const oddsDivisor = Math.max(1, 1 + lookAlikeCount - TOLERATED_LOOK_ALIKE_COUNT) ** 1.5;
  return { kind, ellipse, confidence: confidence / (confidence + oddsDivisor * (1 - confidence)) };
}

function isLookAlike(
  other: TracedCandidate,
  { kind, ellipse, contrast }: TracedCandidate
): boolean {
  const distance =
    Math.hypot(other.ellipse.x - ellipse.x, other.ellipse.y - ellipse.y) / ellipse.majorRadius;
  return (
    other.kind === kind &&
    other.confidence < MAX_LOOK_ALIKE_CONFIDENCE &&
    other.contrast > MIN_CONTRAST_RATIO * contrast &&
    distance > MIN_DISTANCE &&
    distance < MAX_DISTANCE &&
    Math.abs(Math.log(other.ellipse.majorRadius / ellipse.majorRadius)) < Math.log(MAX_SIZE_RATIO)
  );
}

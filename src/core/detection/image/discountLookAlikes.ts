import { applyEvidence } from './confidence';
import type { Candidate } from './types';

/** A candidate with the contrast of its outline. */
export interface TracedCandidate extends Candidate {
  readonly contrast: number;
}

/** Distances in radii of the candidate. Nearer outlines are its own shadow or flagstick. */
const MIN_DISTANCE = 2.5;
const MAX_DISTANCE = 25;
const MAX_SIZE_RATIO = 1.6;
const MIN_CONTRAST_RATIO = 0.55;
const MAX_LOOK_ALIKE_CONFIDENCE = 0.5;
/** More look-alikes mean both more chances and rougher turf, so the odds fall faster than 1/n. */
const ODDS_EXPONENT = 1.5;

/**
 * The classifier sees one outline at a time. Among many flowers or glinting blades one is round by
 * chance, so the odds of a candidate fall with the number of similar, rejected outlines around it.
 */
export function discountLookAlikes(
  candidate: TracedCandidate,
  candidates: readonly TracedCandidate[]
): Candidate {
  const lookAlikeCount = candidates.filter((other) => isLookAlike(other, candidate)).length;
  return applyEvidence(candidate, Math.max(1, lookAlikeCount) ** -ODDS_EXPONENT);
}

function isLookAlike(other: TracedCandidate, { ellipse, contrast }: TracedCandidate): boolean {
  const distance =
    Math.hypot(other.ellipse.x - ellipse.x, other.ellipse.y - ellipse.y) / ellipse.majorRadius;
  return (
    other.confidence < MAX_LOOK_ALIKE_CONFIDENCE &&
    other.contrast > MIN_CONTRAST_RATIO * contrast &&
    distance > MIN_DISTANCE &&
    distance < MAX_DISTANCE &&
    Math.abs(Math.log(other.ellipse.majorRadius / ellipse.majorRadius)) < Math.log(MAX_SIZE_RATIO)
  );
}

import type { Candidate } from './types';

/** Bayes' rule: `likelihoodRatio` is how much likelier the evidence is for a true object. */
export function applyEvidence<Item extends Candidate>(
  candidate: Item,
  likelihoodRatio: number
): Item {
  const weight = likelihoodRatio * candidate.confidence;
  return { ...candidate, confidence: weight / (weight + 1 - candidate.confidence) };
}

export function sortByConfidence<Item extends Candidate>(candidates: readonly Item[]): Item[] {
  return [...candidates].sort((first, second) => second.confidence - first.confidence);
}

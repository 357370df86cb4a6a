import { checkPerspective } from './checkPerspective';
import { classifyOutline } from './classifyOutline';
import { applyEvidence, sortByConfidence } from './confidence';
import { discountLookAlikes, type TracedCandidate } from './discountLookAlikes';
import { findOutlines, type Search } from './findOutlines';
import { buildPyramid } from './pyramid';
import { suppressDuplicates } from './suppressDuplicates';
import type { Candidate } from './types';
import type { YCbCrImage } from '../../sensor/types';
import type { Steps } from '../../steps';

export interface CandidateSearch extends Search {
  /** The direction of the sky in the image, from +x toward +y. From -π to π. */
  readonly upAngleRad: number;
}

/** Less is not worth a grey marker. */
const MIN_CONFIDENCE = 0.25;
/** A circle with less support may be only the round end of something, like the toe of a shoe. */
const CLOSED_BALL_SUPPORT = 0.7;

/** The image stage. Returns one candidate per object, the most confident first. */
export function* findCandidates(image: YCbCrImage, search: CandidateSearch): Steps<Candidate[]> {
  const pyramid = buildPyramid(image, Math.max(...search.cellSizes));
  const traced: TracedCandidate[] = [];
  for (const outline of yield* findOutlines(pyramid, search)) {
    const { kind, ellipse, contrast, support } = outline;
    if (ellipse.x >= 0 && ellipse.y >= 0 && ellipse.x < image.width && ellipse.y < image.height) {
      yield;
      const confidence = classifyOutline(pyramid, outline, search.upAngleRad);
      const closure = kind === 'ball' ? Math.min(1, support / CLOSED_BALL_SUPPORT) : 1;
      traced.push(applyEvidence({ kind, ellipse, contrast, confidence }, closure ** 2));
    }
  }
  return selectCandidates(traced, search.upAngleRad);
}

/** Weighs each object against the others in the image. */
function selectCandidates(traced: readonly TracedCandidate[], upAngleRad: number): Candidate[] {
  const objects = suppressDuplicates(traced);
  const discounted = objects.map((candidate) => discountLookAlikes(candidate, objects));
  const checked = discounted.map((candidate) =>
    checkPerspective(candidate, discounted, upAngleRad)
  );
  return sortByConfidence(checked.filter(({ confidence }) => confidence >= MIN_CONFIDENCE));
}

import { classifyOutline } from './classifyOutline';
import type { Ellipse } from './ellipse';
import { findOutlines, type Search } from './findOutlines';
import { buildPyramid } from './pyramid';
import { reconcileCandidates } from './reconcileCandidates';
import type { Candidate } from './types';

import type { YCbCrImage } from '../../sensor/types';
import type { Steps } from '../../steps';
import type { MarkerKind } from '../types';

export interface CandidateSearch extends Search {
  /** The direction of the sky in the image, from +x toward +y. From -π to π. */
  readonly upAngleRad: number;
  /** Rejects an outline before it is classified. */
  readonly isSizePlausible: (kind: MarkerKind, ellipse: Ellipse) => boolean;
}

/** Less is not worth a grey marker. */
const MIN_CONFIDENCE = 0.25;
/** Objects from about 4 to 160 pixels across. */
const PHOTO_CELL_SIZES = [2, 4, 8, 16, 32];
const PHOTO_SEED_COUNT = 150;

/** The search of a whole upright photo, in which the size of a ball is unknown. */
export function createPhotoSearch({ width, height }: YCbCrImage): CandidateSearch {
  return {
    area: { x: width / 2, y: height / 2, radiusPx: Math.hypot(width, height) / 2 },
    cellSizes: { ball: PHOTO_CELL_SIZES, hole: PHOTO_CELL_SIZES },
    maxSeedCount: PHOTO_SEED_COUNT,
    upAngleRad: -Math.PI / 2,
    isSizePlausible: () => true,
  };
}

/** The image stage. Returns one candidate per object, the most confident first. */
export function* findCandidates(image: YCbCrImage, search: CandidateSearch): Steps<Candidate[]> {
  const pyramid = buildPyramid(image, Math.max(...search.cellSizes.ball, ...search.cellSizes.hole));
  yield;
  const candidates: Candidate[] = [];
  for (const outline of yield* findOutlines(pyramid, search)) {
    const { kind, ellipse } = outline;
    if (search.isSizePlausible(kind, ellipse)) {
      yield;
      const confidence = classifyOutline(pyramid, outline, search.upAngleRad);
      if (confidence >= MIN_CONFIDENCE) {
        candidates.push({ kind, ellipse, confidence });
      }
    }
  }
  return reconcileCandidates(candidates, search.upAngleRad);
}

import type { Example } from './renderExample';
import type { Label } from './trainingScene';
import { createPhotoSearch } from '../photos/createPhotoSearch';

import { describeOutline } from '~/core/detection/image/describeOutline';
import { findOutlines } from '~/core/detection/image/findOutlines';
import { buildPyramid } from '~/core/detection/image/pyramid';
import type { Outline } from '~/core/detection/image/traceOutline';
import type { MarkerKind } from '~/core/detection/types';
import { clamp } from '~/core/statistics';
import { runSteps } from '~/core/steps';

export interface Sample {
  readonly kind: MarkerKind;
  /** In units of `FEATURE_STEP`, which quarters the memory. */
  readonly features: Int8Array;
  /** The probability to learn. */
  readonly target: number;
}

export const FEATURE_STEP = 1 / 28;
const MAX_CELL_SIZE = 32;
const MAX_SEED_COUNT = 16;

/** Errors are fractions of the true radius. A loose outline ranks below an exact one. */
const MATCH_GRADES = [
  { maxOffset: 0.3, maxSizeError: 0.25, target: 1 },
  { maxOffset: 0.6, maxSizeError: 0.45, target: 0.85 },
];

/** The outlines that the detector itself finds in `example`, so that training sees its errors. */
export function extractSamples({ image, labels }: Example): Sample[] {
  const search = { ...createPhotoSearch(image), maxSeedCount: MAX_SEED_COUNT };
  const pyramid = buildPyramid(image, MAX_CELL_SIZE);
  return runSteps(findOutlines(pyramid, search)).map((outline) => {
    const features = describeOutline(pyramid, outline, search.upAngleRad);
    return {
      kind: outline.kind,
      features: new Int8Array(
        features.map((value) => clamp(Math.round(value / FEATURE_STEP), -127, 127))
      ),
      target: Math.max(0, ...labels.map((label) => gradeMatch(outline, label))),
    };
  });
}

function gradeMatch({ kind, ellipse }: Outline, label: Label): number {
  const offset = Math.hypot(ellipse.x - label.x, ellipse.y - label.y) / label.radiusPx;
  const sizeError = Math.abs(Math.log(ellipse.majorRadius / label.radiusPx));
  const shapeError = Math.abs(ellipse.minorRadius / label.radiusPx - label.aspect);
  const grade = MATCH_GRADES.find(
    ({ maxOffset, maxSizeError }) =>
      offset <= maxOffset && Math.max(sizeError, shapeError) <= maxSizeError
  );
  return kind === label.kind && grade ? grade.target : 0;
}

import { findCandidates } from './findCandidates';
import type { Candidate } from './types';
import { createPhotoSearch } from '../../../../dev/photos/createPhotoSearch';
import { convertToYCbCr } from '../../../../dev/simulation/color/convertToYCbCr';
import { createPerson } from '../../../../dev/simulation/color/distractors';
import {
  CUPS,
  BALLS,
  FLAGSTICK,
  LIGHTS,
  renderSample,
  SAMPLE_CENTER_PX,
  TURFS,
  type SampleConditions,
} from '../../../../dev/simulation/color/sampleStage';
import { createDisc } from '../../../../dev/simulation/color/shapes';
import type { Decal, Model } from '../../../../dev/simulation/color/stage';
import { createRandom } from '../../../../dev/simulation/random';
import { runSteps } from '../../steps';
import { MIN_PLACEMENT_CONFIDENCE } from '../objectTracks';
import type { MarkerKind } from '../types';

function findConfident(model: Model, conditions?: SampleConditions): Candidate[] {
  const image = convertToYCbCr(renderSample(model, conditions));
  return runSteps(findCandidates(image, createPhotoSearch(image))).filter(
    ({ confidence }) => confidence >= MIN_PLACEMENT_CONFIDENCE
  );
}

function findKinds(model: Model, conditions?: SampleConditions): MarkerKind[] {
  return findConfident(model, conditions).map(({ kind }) => kind);
}

function createPatch(radiusM: number, paint: Decal['paint'], shape: Partial<Decal>): Model {
  return { decals: [{ ...createDisc(radiusM, paint), yawRad: 1, mottleContrast: 0.2, ...shape }] };
}

test.each(Object.entries(BALLS))('finds a %s ball', (_, ball) => {
  expect(findKinds(ball)).toEqual(['ball']);
});

test.each(Object.entries(CUPS))('finds a %s cup', (_, cup) => {
  expect(findKinds({ cup })).toEqual(['hole']);
});

test.each(Object.entries(CUPS))('finds a %s cup with a flagstick', (_, cup) => {
  expect(findKinds({ cup, solids: [FLAGSTICK] })).toEqual(['hole']);
});

describe.each([
  ['ball', BALLS.white],
  ['hole', { cup: CUPS.soilEdged }],
])('finds a %s', (kind, model) => {
  test.each(Object.entries(LIGHTS))('in %s light', (_, light) => {
    expect(findKinds(model, { light })).toEqual([kind]);
  });

  test.each(Object.entries(TURFS))('on %s turf', (_, turf) => {
    expect(findKinds(model, { turf })).toEqual([kind]);
  });
});

test('the centre of a cup is accurate to a pixel', () => {
  const [{ ellipse }] = findConfident({ cup: CUPS.soilEdged });
  expect(Math.hypot(ellipse.x - SAMPLE_CENTER_PX, ellipse.y - SAMPLE_CENTER_PX)).toBeLessThan(1);
});

test.each([
  ['bare turf', {}],
  ['a leaf', createPatch(0.03, [0.5, 0.35, 0.12], { widthRadiusM: 0.018, pointedness: 0.8 })],
  ['a flower', createPatch(0.022, [0.9, 0.6, 0.01], { lobeCount: 12, lobeDepth: 0.15 })],
  ['a divot', createPatch(0.06, [0.08, 0.05, 0.03], { widthRadiusM: 0.035, roughness: 0.25 })],
  ['sand', createPatch(0.05, [0.5, 0.42, 0.28], { roughness: 0.2, softness: 0.3 })],
  ['a shadow', createPatch(0.055, 0.3, { roughness: 0.15, softness: 0.2 })],
  ['shoes', createPerson(createRandom(1))],
])('does not fire on %s', (_, model) => {
  expect(findKinds(model)).toEqual([]);
});

import { computeDotProduct } from './conjugateGradient';
import {
  createErrorModel,
  getKeyframeTerms,
  mapSourcesToTerms,
  mapTermsToSources,
  ROLL_BIAS_SOURCE,
} from './errorModel';
import { createTestKeyframe } from '../../../../dev/testing/scanFixtures';
import { DEFAULT_CALIBRATION } from '../calibration';

const keyframes = [
  createTestKeyframe({ timeS: 0, heading: { x: 1, z: 0 } }),
  createTestKeyframe({ timeS: 1, heading: { x: 0.6, z: 0.8 } }),
  createTestKeyframe({ timeS: 2, heading: { x: -1, z: 0 }, jumpVarianceM2: 0.01 }),
];
const model = createErrorModel(keyframes, [1, 2, 1], DEFAULT_CALIBRATION, {
  keyframe: keyframes[0],
  levelM: 0,
});

test('mapTermsToSources is the transpose of mapSourcesToTerms', () => {
  const sources = new Float64Array(model.sourceCount).map((_, index) => Math.sin(index + 1));
  const terms = model.meanTerms.map((_, index) => Math.cos(index));
  expect(computeDotProduct(mapSourcesToTerms(model, sources), terms)).toBeCloseTo(
    computeDotProduct(sources, mapTermsToSources(model, terms)),
    12
  );
});

test('a roll tilts opposite headings in opposite directions', () => {
  const sources = new Float64Array(model.sourceCount);
  sources[ROLL_BIAS_SOURCE] = 1;
  const terms = mapSourcesToTerms(model, sources);
  expect(getKeyframeTerms(terms, 0)[2]).toBeCloseTo(0.0025, 9);
  expect(getKeyframeTerms(terms, 2)[2]).toBeCloseTo(-0.0025, 9);
});

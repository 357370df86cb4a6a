import { discountLookAlikes, type TracedCandidate } from './discountLookAlikes';
import { createCircle } from './ellipse';

const BALL: TracedCandidate = {
  kind: 'ball',
  ellipse: createCircle(0, 0, 5),
  confidence: 0.9,
  contrast: 100,
};

function getConfidenceAmong(neighborCount: number, overrides: Partial<TracedCandidate>): number {
  const neighbors = Array.from({ length: neighborCount }, (_, index) => ({
    ...BALL,
    ellipse: createCircle(30 + 12 * index, 0, 5),
    ...overrides,
  }));
  return discountLookAlikes(BALL, [BALL, ...neighbors]).confidence;
}

test('a candidate among many rejected look-alikes is doubted', () => {
  expect(getConfidenceAmong(6, { confidence: 0.1 })).toBeLessThan(0.6);
});

test('a single look-alike changes nothing', () => {
  expect(getConfidenceAmong(1, { confidence: 0.1 })).toBeCloseTo(0.9);
});

test('other balls change nothing', () => {
  expect(getConfidenceAmong(6, { confidence: 0.9 })).toBeCloseTo(0.9);
});

test('faint texture changes nothing', () => {
  expect(getConfidenceAmong(6, { confidence: 0.1, contrast: 30 })).toBeCloseTo(0.9);
});

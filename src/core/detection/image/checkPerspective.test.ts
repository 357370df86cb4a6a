import { checkPerspective } from './checkPerspective';
import { createCircle } from './ellipse';
import type { Candidate } from './types';
import type { MarkerKind } from '../types';

const UP_ANGLE_RAD = -Math.PI / 2;
const BALL: Candidate = { kind: 'ball', ellipse: createCircle(0, 100, 6), confidence: 0.99 };

/** The confidence, at first 0.8, of a candidate in an image that also shows `BALL`. */
function checkBesideBall(kind: MarkerKind, y: number, radius: number): number {
  const candidate = { kind, ellipse: createCircle(50, y, radius), confidence: 0.8 };
  return checkPerspective(candidate, [BALL, candidate], UP_ANGLE_RAD).confidence;
}

test('a smaller ball further away keeps its confidence', () => {
  expect(checkBesideBall('ball', 20, 3)).toBe(0.8);
});

test('a nearer speck of half the size is doubted', () => {
  expect(checkBesideBall('ball', 180, 3)).toBeLessThan(0.6);
});

test.each([6, 40])('a cup of radius %i px beside a ball of 6 px is doubted', (radius) => {
  expect(checkBesideBall('hole', 100, radius)).toBeLessThan(0.6);
});

test('a cup of the matching size gains confidence', () => {
  expect(checkBesideBall('hole', 100, 15)).toBeGreaterThan(0.8);
});

import { createCircle } from './ellipse';
import { reconcileCandidates } from './reconcileCandidates';
import type { Candidate } from './types';
import type { MarkerKind } from '../types';

const UP_ANGLE_RAD = -Math.PI / 2;

function createCandidate(kind: MarkerKind, y: number, radius: number, confidence = 0.9): Candidate {
  return { kind, ellipse: createCircle(0, y, radius), confidence };
}

const BALL = createCandidate('ball', 100, 6, 0.99);

test('two outlines of one object give the more confident one', () => {
  const duplicate = createCandidate('hole', 101, 8);
  expect(reconcileCandidates([duplicate, BALL], UP_ANGLE_RAD)).toEqual([BALL]);
});

test('a ball in a cup and the cup both stay', () => {
  const cup = createCandidate('hole', 104, 15);
  expect(reconcileCandidates([cup, BALL], UP_ANGLE_RAD)).toEqual([BALL, cup]);
});

test('a smaller ball further away keeps its confidence', () => {
  const farBall = createCandidate('ball', 20, 3);
  expect(reconcileCandidates([BALL, farBall], UP_ANGLE_RAD)).toEqual([BALL, farBall]);
});

test('a nearer speck of half the size is doubted', () => {
  const [, speck] = reconcileCandidates([BALL, createCandidate('ball', 180, 3)], UP_ANGLE_RAD);
  expect(speck.confidence).toBeLessThan(0.6);
});

test('a cup no larger than the ball beside it is doubted', () => {
  const [, cup] = reconcileCandidates([BALL, createCandidate('hole', 120, 6)], UP_ANGLE_RAD);
  expect(cup.confidence).toBeLessThan(0.6);
});

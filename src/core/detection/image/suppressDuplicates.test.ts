import { createCircle } from './ellipse';
import { suppressDuplicates } from './suppressDuplicates';
import type { Candidate } from './types';

const BALL: Candidate = { kind: 'ball', ellipse: createCircle(0, 0, 6), confidence: 0.99 };

function createCup(x: number, majorRadius: number, minorRadius: number): Candidate {
  const ellipse = { x, y: 0, majorRadius, minorRadius, angleRad: 0 };
  return { kind: 'hole', ellipse, confidence: 0.9 };
}

test('two outlines of one object give the more confident one', () => {
  expect(suppressDuplicates([createCup(1, 7, 7), BALL])).toEqual([BALL]);
});

test('a ball with its shadow is a ball, even when it passes for a cup', () => {
  expect(suppressDuplicates([{ ...createCup(6, 13, 7), confidence: 1 }, BALL])).toEqual([BALL]);
});

test('a ball in a cup and the cup both stay', () => {
  const cup = createCup(4, 15, 12);
  expect(suppressDuplicates([cup, BALL])).toEqual([BALL, cup]);
});

test('a ball beside a cup and the cup both stay', () => {
  const cup = createCup(20, 15, 7);
  expect(suppressDuplicates([cup, BALL])).toEqual([BALL, cup]);
});

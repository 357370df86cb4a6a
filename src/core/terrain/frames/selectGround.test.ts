import { sampleFrame } from './sampleFrame';
import { selectGround } from './selectGround';
import { renderFrame } from '../../../../dev/testing/scanFixtures';
import { getLatticeOrigin } from '../lattice';

import type { SensorFrame } from '~/core/sensor/types';

const CAMERA = { x: 0, y: 1.4, z: 0 };
/** The foot of an object cannot be told from a slope within one sample's spacing. */
const MAX_FOOT_HEIGHT_M = 0.015;

function getGroundHeights(frame: SensorFrame): number[] {
  const samples = sampleFrame(frame, 0);
  const ground = selectGround(samples, getLatticeOrigin(CAMERA), null);
  return ground?.sampleIndices.map((sample) => CAMERA.y + samples.offsetsY[sample]) ?? [];
}

function createBox(centerX: number, sideM: number, heightM: number) {
  return (x: number, z: number) =>
    Math.max(Math.abs(x - centerX), Math.abs(z)) < sideM / 2 ? heightM : 0;
}

test.each([
  ['a ball', createBox(1, 0.043, 0.043)],
  ['a cup', createBox(1, 0.108, -0.1)],
  ['a flagstick', createBox(1, 0.03, 2)],
  ['a shoe', createBox(1, 0.3, 0.08)],
  ['a table that fills most of the view', createBox(0.9, 0.8, 0.7)],
  ['a wall', (x: number) => (x > 1.5 ? 3 : 0)],
])('keeps the ground and rejects %s', (_, getHeight) => {
  const heights = getGroundHeights(renderFrame(getHeight, CAMERA, 0, 0));
  expect(heights.length).toBeGreaterThan(400);
  expect(Math.max(...heights.map(Math.abs))).toBeLessThan(MAX_FOOT_HEIGHT_M);
});

test('keeps the ground on both sides of an obstacle that divides the view', () => {
  const level = getGroundHeights(renderFrame(() => 0, CAMERA, 0, 0));
  const divided = getGroundHeights(
    renderFrame((_, z) => (Math.abs(z - 0.1) < 0.03 ? 0.1 : 0), CAMERA, 0, 0)
  );
  expect(divided.length).toBeGreaterThan(0.75 * level.length);
});

test('keeps a ramp of 25%', () => {
  expect(getGroundHeights(renderFrame((x) => 0.25 * x, CAMERA, 0, 0)).length).toBeGreaterThan(2900);
});

test.each([0, NaN, Infinity, -1])('finds no ground when every depth is %d', (depthM) => {
  const frame = renderFrame(() => 0, CAMERA, 0, 0);
  frame.depth.depthsM.fill(depthM);
  expect(getGroundHeights(frame)).toEqual([]);
});

test('ignores pixels of low confidence', () => {
  const frame = renderFrame(() => 0, CAMERA, 0, 0);
  frame.depth.confidences.fill(0);
  expect(getGroundHeights(frame)).toEqual([]);
});

import type { Keyframe } from './keyframe';
import { appendKeyframe, MAX_KEYFRAME_COUNT, MAX_KEYFRAMES_PER_VIEW } from './pruneKeyframes';
import { createTestKeyframe } from '../../../../dev/testing/scanFixtures';

function appendAll(positionsX: readonly number[]): Keyframe[] {
  return positionsX
    .map((x, timeS) => createTestKeyframe({ timeS, camera: { x, z: 0 } }))
    .reduce(appendKeyframe, []);
}

test('keeps only the newest keyframes of one view', () => {
  const keyframes = appendAll(new Array(100).fill(0));
  expect(keyframes).toHaveLength(MAX_KEYFRAMES_PER_VIEW);
  expect(keyframes[0].timeS).toBe(100 - MAX_KEYFRAMES_PER_VIEW);
});

test('standing still does not displace the keyframes of a walk', () => {
  const keyframes = appendAll([1, 2, 3, ...new Array(100).fill(4)]);
  expect(keyframes.slice(0, 3).map(({ camera }) => camera.x)).toEqual([1, 2, 3]);
});

test('thins a long walk evenly to the maximum count', () => {
  const keyframes = appendAll(Array.from({ length: MAX_KEYFRAME_COUNT + 200 }, (_, x) => x));
  const gaps = keyframes.slice(1).map(({ camera }, index) => camera.x - keyframes[index].camera.x);
  expect(keyframes).toHaveLength(MAX_KEYFRAME_COUNT);
  expect(Math.max(...gaps)).toBe(2);
});

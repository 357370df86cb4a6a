import { createPoseError } from './poseError';
import { createRandom } from './random';
import { createPortraitPose } from './trajectory';

import { computeMean } from '~/core/statistics';

const LEVEL_POSE = createPortraitPose({ x: 0, y: 1.4, z: 0 }, 0, 0);
const SCAN_COUNT = 2000;

/** The root mean square, over many scans, of the error in one element of the pose. */
function computeErrorRms(elementIndex: number, timeS: number): number {
  const squaredErrors = Array.from({ length: SCAN_COUNT }, (_, seed) => {
    const pose = createPoseError({ x: 0, z: 0 }, createRandom(seed))(LEVEL_POSE, timeS);
    return (pose[elementIndex] - LEVEL_POSE[elementIndex]) ** 2;
  });
  return Math.sqrt(computeMean(squaredErrors));
}

const FORWARD_Y_INDEX = 9;
const POSITION_Y_INDEX = 13;

test('the tilt is 1.2% when tracking starts', () => {
  expect(100 * computeErrorRms(FORWARD_Y_INDEX, 0)).toBeCloseTo(1.24, 1);
});

test('the tilt is 0.3% once tracking has settled', () => {
  expect(100 * computeErrorRms(FORWARD_Y_INDEX, 20)).toBeCloseTo(0.3, 1);
});

test('the height drifts by 0.5 mm a second', () => {
  expect((1000 * computeErrorRms(POSITION_Y_INDEX, 600)) / 600).toBeCloseTo(0.5, 1);
});

test('the reported pose is a rigid transform', () => {
  const pose = createPoseError({ x: 0, z: 0 }, createRandom(1))(LEVEL_POSE, 0);
  expect(Math.hypot(...pose.slice(8, 11))).toBeCloseTo(1, 12);
});

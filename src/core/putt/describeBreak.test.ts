import { describeBreak } from './describeBreak';

test.each([
  [[0.1, -0.2, 0.2], 'straight'],
  [[0.2, 0.25, 0.2], 'leftToRight'],
  [[-0.1, 1, 2], 'leftToRight'],
  [[-2, -1, 0], 'rightToLeft'],
  [[-1, 0, 1], 'doubleLeftThenRight'],
  [[1, -1, 0], 'doubleRightThenLeft'],
  [[1, -1, 1], 'doubleLeftThenRight'],
])('side slopes of %j are %s', (slopesPct, expected) => {
  expect(describeBreak(slopesPct)).toBe(expected);
});

import { describeAim } from './describeAim';

test.each([
  [-1, { kind: 'straight' }],
  [-3, { kind: 'inside', side: 'left' }],
  [5.4, { kind: 'edge', side: 'right' }],
  [9, { kind: 'balls', side: 'right', count: 1 }],
  [-14, { kind: 'balls', side: 'left', count: 2 }],
  [20.5, { kind: 'cups', side: 'right', count: 2 }],
  [-41, { kind: 'cups', side: 'left', count: 3 }],
])('an aim offset of %d cm is %j', (aimOffsetCm, expected) => {
  expect(describeAim(aimOffsetCm)).toEqual(expected);
});

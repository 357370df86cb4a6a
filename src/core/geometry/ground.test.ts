import { createPuttFrame, toGroundPoint, toLineOffset } from './ground';

test('+x is to the right of a putt toward -z', () => {
  const frame = createPuttFrame({ x: 0, z: 0 }, { x: 0, z: -3 });
  expect(toLineOffset(frame, { x: 1, z: -2 })).toEqual({ alongM: 2, rightM: 1 });
});

test('toLineOffset inverts toGroundPoint', () => {
  const frame = createPuttFrame({ x: 1, z: 2 }, { x: -3, z: 5 });
  const offset = toLineOffset(frame, toGroundPoint(frame, 2.5, -0.4));
  expect(offset).toEqual({ alongM: expect.closeTo(2.5), rightM: expect.closeTo(-0.4) });
});

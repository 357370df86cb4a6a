import fc from 'fast-check';

import { computeSlopePct, createProceduralGreen } from './green';
import { createRandom } from './random';
import { createRandomScene, type Scene } from './scene';

function createScene(seed: number, distanceM = 6): Scene {
  return createRandomScene(createProceduralGreen(seed), distanceM, createRandom(seed));
}

test('the hole is on a slope under 3.5%', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { green, hole } = createScene(seed);
      return computeSlopePct(green, hole) < 3.5;
    }),
    { seed: 1 }
  );
});

test('a seed gives the same scene every time', () => {
  expect(createScene(7).hole).toEqual(createScene(7).hole);
});

test('a putt longer than the green is refused', () => {
  expect(() => createScene(1, 30)).toThrow('no putt of 30.0 m');
});

import { createGrid } from './fixtures/testGreens';
import { drapePoints } from './sampleSurface';

const GRID = createGrid((x) => (Math.abs(x - 1) < 0.5 ? NaN : x), 2);

function drapeHeights(xs: number[]): number[] {
  return drapePoints(
    GRID,
    xs.map((x) => ({ x, z: 0 })),
    7
  ).map(({ y }) => y);
}

test('heights are interpolated across a gap', () => {
  expect(drapeHeights([0, 1, 2])[1]).toBeCloseTo(1);
});

test('heights are held beyond the scan', () => {
  expect(drapeHeights([0.2, 2, 9])).toEqual([0.2, 2, 2].map((y) => expect.closeTo(y)));
});

test('startY applies when no point is known', () => {
  expect(drapeHeights([8, 9])).toEqual([7, 7]);
});

import { FakeDepthScanner } from './FakeDepthScanner';
import { createFakeSurface, DEFAULT_GREEN } from './FakeSurface';

import { computeCoveragePct, fitCorridorPlane } from '~/core/terrain/corridor';

const { ball, hole } = DEFAULT_GREEN;

test('the canned grid has the chosen slopes', () => {
  const { grid } = createFakeSurface({ frontBackSlopePct: -1.5, sideSlopePct: 3 });
  expect(fitCorridorPlane(grid, ball, hole)).toMatchObject({
    frontBackSlopePct: expect.closeTo(-1.5),
    sideSlopePct: expect.closeTo(3),
  });
});

test.each([0, 40, 75, 100])(
  'the canned grid has a coverage within 2 points of %d%%',
  (coveragePct) => {
    const { grid } = createFakeSurface({ coveragePct });
    expect(Math.abs(computeCoveragePct(grid, ball, hole) - coveragePct)).toBeLessThan(2);
  }
);

test('a stopped scanner emits nothing', async () => {
  const scanner = new FakeDepthScanner();
  const listener = jest.fn();
  scanner.onMesh(listener);
  scanner.onTracking(listener);
  scanner.onDetection(listener);
  await scanner.start();
  await scanner.stop();
  scanner.emitCompleteScan();
  expect(listener).not.toHaveBeenCalled();
});

test('a raycast misses until a surface exists', async () => {
  const scanner = new FakeDepthScanner();
  scanner.raycastTarget = 'hole';
  await scanner.start();
  expect(await scanner.raycast()).toBeNull();
  scanner.emitMesh();
  expect(await scanner.raycast()).toMatchObject(hole);
});

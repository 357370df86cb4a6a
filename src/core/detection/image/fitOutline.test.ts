import fc from 'fast-check';

import { createCircle, createRayFan, getExtent, RAY_COUNT, type Ellipse } from './ellipse';
import { fitOutline, type EdgePoints } from './fitOutline';

/** Points on `ellipse`, relative to the origin of the image. */
function createEdgePoints(ellipse: Ellipse): EdgePoints {
  const fan = createRayFan(ellipse, 0);
  return {
    originX: 0,
    originY: 0,
    x: fan.x.map((x) => x + ellipse.x),
    y: fan.y.map((y) => y + ellipse.y),
  };
}

function scaleRays(points: EdgePoints, rayCount: number, factor: number): EdgePoints {
  function scale(value: number, ray: number): number {
    return ray < rayCount ? factor * value : value;
  }
  return { ...points, x: points.x.map(scale), y: points.y.map(scale) };
}

const CUP: Ellipse = { x: 1, y: -1, majorRadius: 14, minorRadius: 7, angleRad: 0.2 };

test('recovers any ellipse from points on it', () => {
  const ellipseArbitrary = fc.record({
    x: fc.integer({ min: -2, max: 2 }),
    y: fc.integer({ min: -2, max: 2 }),
    majorRadius: fc.integer({ min: 12, max: 40 }),
    minorRadius: fc.integer({ min: 4, max: 12 }),
    angleRad: fc.double({ min: -3, max: 3, noNaN: true }),
  });
  fc.assert(
    fc.property(ellipseArbitrary, (ellipse) => {
      const fitted = fitOutline(createEdgePoints(ellipse), 'ellipse')?.ellipse;
      expect(fitted).toMatchObject({ x: expect.closeTo(ellipse.x), y: expect.closeTo(ellipse.y) });
      for (const angleRad of [0, 1, 2]) {
        expect(fitted && getExtent(fitted, angleRad)).toBeCloseTo(getExtent(ellipse, angleRad));
      }
    }),
    { seed: 1, numRuns: 50 }
  );
});

test('a bulge over a quarter of the rays does not move the ellipse', () => {
  const fit = fitOutline(scaleRays(createEdgePoints(CUP), RAY_COUNT / 4, 1.6), 'ellipse');
  expect(fit?.ellipse).toMatchObject({ x: expect.closeTo(1), majorRadius: expect.closeTo(14) });
});

test('support is the share of rays whose edge is on the outline', () => {
  const points = scaleRays(createEdgePoints(createCircle(0, 0, 8)), RAY_COUNT / 4, NaN);
  expect(fitOutline(points, 'circle')?.support).toBeCloseTo(0.75);
});

test('a circle fit stays a circle on the points of an ellipse', () => {
  const ellipse = fitOutline(createEdgePoints(CUP), 'circle')?.ellipse;
  expect(ellipse?.minorRadius).toBeCloseTo(ellipse?.majorRadius ?? NaN);
});

test('too few edges give no outline', () => {
  expect(fitOutline(scaleRays(createEdgePoints(CUP), RAY_COUNT - 4, NaN), 'ellipse')).toBeNull();
});

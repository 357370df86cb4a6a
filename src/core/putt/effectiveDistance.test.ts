import { computeEffectiveDistanceM } from './effectiveDistance';

test.each([
  [2, 10, 5.4],
  [-2, 8, 4.5],
  [40, 10, 10],
  [-40, 10, 2.5],
])('5 m on %d%% at Stimp %d plays as %d m', (slopePct, stimp, expectedM) => {
  expect(computeEffectiveDistanceM(5, slopePct, stimp)).toBeCloseTo(expectedM, 9);
});

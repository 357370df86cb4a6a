import {
  fuseFrames,
  renderFrame,
  renderWalk,
  shiftPose,
  simulateScan,
} from '../../../dev/testing/scanFixtures';
import { runSteps } from '../steps';

const getHeight = (x: number, z: number): number => 0.01 * x + 0.02 * z;

test('a noisy round trip measures both biases', () => {
  const scene = {
    green: { getHeight },
    ball: { x: 0, z: 0 },
    hole: { x: 3, z: 0 },
    hasFlagstick: true,
    person: null,
  };
  const frames = simulateScan(scene, 'roundTrip', { rangeBias: -0.01, rollBias: 0.005 }, 1);

  const posterior = runSteps(fuseFrames(frames).measureBiases())?.posterior;

  expect(posterior?.rangeBias.mean).toBeLessThan(-0.007);
  expect(posterior?.rollBias.mean).toBeGreaterThan(0.002);
});

test('a one-way scan measures nothing', () => {
  expect(runSteps(fuseFrames(renderWalk(getHeight, 0, 4.5)).measureBiases())).toBeNull();
});

test('a round trip still counts after a long walk away from it', () => {
  const roundTrip = [...renderWalk(getHeight, 0, 4.5), ...renderWalk(getHeight, 4.5, 0, 6.2)];
  const walkAway = Array.from({ length: 80 }, (_, index) =>
    renderFrame(getHeight, { x: -0.3 * (index + 1), y: 1.4, z: 0 }, Math.PI, 13 + 0.6 * index)
  );
  expect(runSteps(fuseFrames([...roundTrip, ...walkAway]).measureBiases())).not.toBeNull();
});

test('opposite views on the two sides of a pose jump measure nothing', () => {
  const back = renderWalk(getHeight, 4.5, 0, 6.2).map((frame) => shiftPose(frame, { z: 0.8 }));
  const frames = [...renderWalk(getHeight, 0, 4.5), ...back];
  expect(runSteps(fuseFrames(frames).measureBiases())).toBeNull();
});

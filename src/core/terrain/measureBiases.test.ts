import { fuseFrames, renderWalk, simulateScan, tiltPose } from '../../../dev/testing/scanFixtures';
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

test('a round trip whose tilt jumped at the turn measures nothing', () => {
  const out = renderWalk(getHeight, 0, 4.5);
  const back = renderWalk(getHeight, 4.5, 0, 7).map((frame) => tiltPose(frame, 0.02));
  const jump = tiltPose({ ...out[out.length - 1], timestampS: 6.2 }, 0.02);
  expect(runSteps(fuseFrames([...out, jump, ...back]).measureBiases())).toBeNull();
});

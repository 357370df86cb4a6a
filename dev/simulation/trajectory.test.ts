import { createProceduralGreen } from './green';
import { createRandom } from './random';
import { createRandomScene } from './scene';
import { createScanTrajectory, type TrajectoryKind } from './trajectory';

import { createPuttFrame, toLineOffset } from '~/core/geometry/ground';

const scene = createRandomScene(createProceduralGreen(1), 5, createRandom(1));
const puttFrame = createPuttFrame(scene.ball, scene.hole);

function getFinalView(kind: TrajectoryKind): { alongM: number; forwardComponent: number } {
  const trajectory = createScanTrajectory(scene, kind, createRandom(2));
  const pose = trajectory.getPose(trajectory.durationS);
  return {
    alongM: toLineOffset(puttFrame, { x: pose[12], z: pose[14] }).alongM,
    forwardComponent: pose[8] * puttFrame.forward.x + pose[10] * puttFrame.forward.z,
  };
}

test('a one-way scan ends 1 m short of the hole', () => {
  expect(getFinalView('oneWay').alongM).toBeCloseTo(4);
});

test('a round trip ends facing the ball', () => {
  expect(getFinalView('roundTrip').forwardComponent).toBeLessThan(-0.4);
});

test('the camera starts turned toward the line', () => {
  const pose = createScanTrajectory(scene, 'oneWay', createRandom(2)).getPose(0);
  const { rightM } = toLineOffset(puttFrame, { x: pose[12], z: pose[14] });
  const rightComponent = pose[8] * puttFrame.right.x + pose[10] * puttFrame.right.z;
  expect(rightM * rightComponent).toBeLessThan(0);
});

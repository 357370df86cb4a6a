import { createRandom } from '../../../../dev/simulation/random';
import {
  estimateFromFrames,
  renderFrame,
  renderWalk,
  tiltPose,
} from '../../../../dev/testing/scanFixtures';
import { DEFAULT_CALIBRATION } from '../calibration';
import { GRAVITY_TILT_SD } from '../sensorModel';
import type { SurfaceEstimate } from '../types';

import type { SensorFrame } from '~/core/sensor/types';
import { runSteps } from '~/core/steps';

const getHeight = (): number => 0;
const walk = renderWalk(getHeight, 0, 6);
const walkBack = renderWalk(getHeight, 6, 0, 8.2);
const oneWaySd = computeSideSlopeSd(estimateFromFrames(walk));

/** Of the mean side slope from x = 1 m to 2.5 m. */
function computeSideSlopeSd(surface: SurfaceEstimate): number {
  const weights = [1, 1.5, 2, 2.5].map((x) => ({ x, z: 0, weightX: 0, weightZ: 0.25 }));
  return Math.sqrt(runSteps(surface.computeGradientVariance(weights)));
}

test('a round trip is more certain than a one-way scan', () => {
  expect(computeSideSlopeSd(estimateFromFrames([...walk, ...walkBack]))).toBeLessThan(
    0.75 * oneWaySd
  );
});

test('an uncalibrated phone is less certain', () => {
  expect(computeSideSlopeSd(estimateFromFrames(walk, DEFAULT_CALIBRATION))).toBeGreaterThan(
    1.2 * oneWaySd
  );
});

test('a noisier pose widens the interval', () => {
  const random = createRandom(1);
  const frames = walk.map((frame) => tiltPose(frame, random.drawNormal(0.015)));
  expect(computeSideSlopeSd(estimateFromFrames(frames))).toBeGreaterThan(1.3 * oneWaySd);
});

test('a noisier depth widens the interval', () => {
  const random = createRandom(1);
  const frames = walk.map(({ cameraToWorld, timestampS }) => {
    const phase = random.drawUniform(0, 2 * Math.PI);
    const getRipple = (x: number, z: number): number => 0.02 * Math.sin(4 * x + 4 * z + phase);
    return renderFrame(getRipple, { x: cameraToWorld[12], y: 1.4, z: 0 }, 0, timestampS);
  });
  expect(computeSideSlopeSd(estimateFromFrames(frames))).toBeGreaterThan(1.3 * oneWaySd);
});

test('standing still stops adding certainty', () => {
  const stand = (durationS: number): SensorFrame[] =>
    Array.from({ length: 5 * durationS }, (_, index) => ({ ...walk[0], timestampS: index / 5 }));
  const shortSd = computeSideSlopeSd(estimateFromFrames(stand(20)));
  expect(computeSideSlopeSd(estimateFromFrames(stand(60)))).toBeCloseTo(shortSd, 4);
  expect(shortSd).toBeGreaterThan(2 * GRAVITY_TILT_SD);
});

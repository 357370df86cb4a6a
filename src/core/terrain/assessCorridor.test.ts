import { fitCorridorPlane } from './corridor';
import { sampleHeight } from './grid';
import {
  estimateFromFrames,
  renderWalk,
  shiftPose,
  tiltPose,
} from '../../../dev/testing/scanFixtures';
import type { SensorFrame } from '../sensor/types';

const BALL = { x: 1, z: 0 };
const HOLE = { x: 6, z: 0 };
/** At x = 4.5 m, 6 s into the walk. */
const JUMP_FRAME_INDEX = 30;

const getHeight = (_: number, z: number): number => -0.02 * z;
const walk = renderWalk(getHeight, 0, 7.5);
const walkBack = renderWalk(getHeight, 7.5, 0, 10.2);
const walkAgain = renderWalk(getHeight, 0, 3, 20.4);

function applyFrom(
  firstIndex: number,
  frames: readonly SensorFrame[],
  change: (frame: SensorFrame) => SensorFrame
): SensorFrame[] {
  return frames.map((frame, index) => (index < firstIndex ? frame : change(frame)));
}

function isConsistent(frames: readonly SensorFrame[]): boolean {
  return estimateFromFrames(frames).assessCorridor(BALL, HOLE).isConsistent;
}

test('a one-way scan has only forward views', () => {
  expect(estimateFromFrames(walk).assessCorridor(BALL, HOLE)).toEqual({
    isConsistent: true,
    forwardViewShare: 1,
    reverseViewShare: 0,
  });
});

test('a round trip has views in both directions', () => {
  expect(estimateFromFrames([...walk, ...walkBack]).assessCorridor(BALL, HOLE)).toEqual({
    isConsistent: true,
    forwardViewShare: 1,
    reverseViewShare: 1,
  });
});

test('a corridor far outside the scan has no views', () => {
  const quality = estimateFromFrames(walk.slice(0, 3)).assessCorridor(
    { x: 90, z: 0 },
    { x: 1e9, z: 0 }
  );
  expect(quality).toEqual({ isConsistent: true, forwardViewShare: 0, reverseViewShare: 0 });
});

describe.each([0.04, -0.5])('after a vertical jump of %d m', (y) => {
  const surface = estimateFromFrames(
    applyFrom(JUMP_FRAME_INDEX, walk, (frame) => shiftPose(frame, { y }))
  );

  test('the scan stays consistent and has no step', () => {
    expect(surface.assessCorridor(BALL, HOLE).isConsistent).toBe(true);
    expect(fitCorridorPlane(surface.grid, BALL, HOLE)?.frontBackSlopePct).toBeCloseTo(0, 1);
  });

  test('the surface moves to the new level', () => {
    expect(sampleHeight(surface.grid, BALL.x, BALL.z)).toBeCloseTo(y, 2);
  });
});

describe.each([
  ['a horizontal jump', JUMP_FRAME_INDEX, (frame: SensorFrame) => shiftPose(frame, { x: 0.8 })],
  ['a jump in tilt', JUMP_FRAME_INDEX, (frame: SensorFrame) => tiltPose(frame, 0.02)],
  ['a jump while tracking settles', 5, (frame: SensorFrame) => shiftPose(frame, { y: 0.06 })],
])('%s', (_, firstIndex, change) => {
  test('makes the scan inconsistent', () => {
    expect(isConsistent(applyFrom(firstIndex, walk, change))).toBe(false);
  });

  test('is cleared by more scanning', () => {
    expect(isConsistent(applyFrom(firstIndex, [...walk, ...walkBack, ...walkAgain], change))).toBe(
      true
    );
  });
});

test('one tilted frame leaves the scan consistent', () => {
  const frames = walk.map((frame, index) =>
    index === JUMP_FRAME_INDEX ? tiltPose(frame, 0.025) : frame
  );
  expect(isConsistent(frames)).toBe(true);
});

test('losing sight of the ground while tracking settles leaves the scan consistent', () => {
  expect(isConsistent([...walk.slice(0, 3), ...walk.slice(12)])).toBe(true);
});

test('two passes that disagree in tilt are inconsistent, though no frame shows the jump', () => {
  const laterWalk = renderWalk(getHeight, 0, 7.5, 30).map((frame) => tiltPose(frame, 0.02));
  expect(isConsistent([...walk, ...laterWalk])).toBe(false);
});

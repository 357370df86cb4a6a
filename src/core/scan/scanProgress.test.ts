import { measureScanProgress } from './scanProgress';
import { createFakeSurface, DEFAULT_GREEN } from '../../../dev/FakeSurface';

const { ball, hole } = DEFAULT_GREEN;
const pastHole = { x: 2 * hole.x - ball.x, z: 2 * hole.z - ball.z };

function createMarker(point, isPlaced = true) {
  return { position: { ...point, y: 0 }, source: 'auto', isPlaced };
}

test.each([
  ['walkToHole', 'before the golfer has reached the hole', ball, 1, 0],
  ['walkBack', 'once the golfer is past the hole', pastHole, 1, 0],
  ['walkBack', 'while the golfer is returning', ball, 1, 0.4],
  ['walkToHole', 'after a scan that began at the hole', ball, 0, 1],
  [null, 'after a round trip', ball, 1, 1],
])(
  'the advice is %s %s',
  (expectedAdvice, _, cameraPosition, forwardViewShare, reverseViewShare) => {
    const corridorQuality = { isConsistent: true, forwardViewShare, reverseViewShare };
    const surface = { ...createFakeSurface({ ...DEFAULT_GREEN, corridorQuality }), cameraPosition };
    const markers = { ball: createMarker(ball), hole: createMarker(hole) };
    expect(measureScanProgress(surface, markers).corridor.advice).toBe(expectedAdvice);
  }
);

test('an uncertain marker gives no corridor', () => {
  const markers = { ball: createMarker(ball), hole: createMarker(hole, false) };
  expect(measureScanProgress(createFakeSurface(DEFAULT_GREEN), markers).corridor).toBeNull();
});

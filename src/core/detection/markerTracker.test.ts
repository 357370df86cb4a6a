import fc from 'fast-check';

import {
  clearMarker,
  EMPTY_MARKER_TRACKER,
  markManually,
  trackDetections,
  type MarkerTracker,
} from './markerTracker';
import type { Detection } from './types';
import type { Vector3 } from '../geometry/types';

function createPoint(x: number): Vector3 {
  return { x, y: 0, z: 0 };
}

function createDetection(overrides: Partial<Detection> = {}): Detection {
  return {
    kind: 'ball',
    position: createPoint(0),
    confidence: 0.9,
    isNearCrosshair: true,
    ...overrides,
  };
}

function trackFrames(
  frameCount: number,
  detections: Detection[],
  tracker = EMPTY_MARKER_TRACKER
): MarkerTracker {
  return Array<Detection[]>(frameCount).fill(detections).reduce(trackDetections, tracker);
}

const BALL = createDetection();
const UNCERTAIN_BALL = createDetection({ confidence: 0.59 });
const HOLE = createDetection({ kind: 'hole' });

describe('automatic placement', () => {
  test('five frames at confidence 0.6 place a marker', () => {
    const { markers } = trackFrames(5, [createDetection({ confidence: 0.6 })]);
    expect(markers.ball).toEqual({ position: BALL.position, source: 'auto', isPlaced: true });
  });

  test('four frames place nothing', () => {
    expect(trackFrames(4, [BALL]).markers.ball).toBeNull();
  });

  test('an uncertain frame restarts the count', () => {
    const interrupted = trackDetections(trackFrames(4, [BALL]), [UNCERTAIN_BALL]);
    expect(trackFrames(4, [BALL], interrupted).markers.ball).toBeNull();
  });

  test('one missed frame keeps the count', () => {
    const interrupted = trackFrames(1, [], trackFrames(4, [BALL]));
    expect(trackFrames(1, [BALL], interrupted).markers.ball?.isPlaced).toBe(true);
  });

  test('two missed frames restart the count', () => {
    const interrupted = trackFrames(2, [], trackFrames(4, [BALL]));
    expect(trackFrames(4, [BALL], interrupted).markers.ball).toBeNull();
  });

  test('frames of different objects do not add up', () => {
    const otherBall = createDetection({ position: createPoint(0.2) });
    expect(trackFrames(3, [otherBall], trackFrames(3, [BALL])).markers.ball).toBeNull();
  });

  test('an object away from the crosshair gets no marker', () => {
    const detection = createDetection({ isNearCrosshair: false });
    expect(trackFrames(20, [detection]).markers.ball).toBeNull();
  });

  test.each([
    ['is not chosen when the crosshair passes it at 0.6 m/s', 0.12, null],
    ['is chosen when the crosshair only wavers over it', 0.02, { isPlaced: true }],
  ])('a cup %s', (_, stepM, hole) => {
    const frames = Array.from({ length: 9 }, (_, index) => [
      { ...HOLE, crosshairPoint: createPoint(stepM * (index - 4)) },
    ]);
    expect(frames.reduce(trackDetections, EMPTY_MARKER_TRACKER).markers).toMatchObject({ hole });
  });

  test('a cup passed twice is not chosen', () => {
    const passed = trackFrames(2, [{ ...HOLE, isNearCrosshair: false }], trackFrames(3, [HOLE]));
    expect(trackFrames(3, [HOLE], passed).markers.hole).toBeNull();
  });

  test('the marker lies at the mean of its detections', () => {
    const frames = [0, 0.02, 0.01, 0.03, 0.04].map((x) => [
      createDetection({ position: createPoint(x) }),
    ]);
    const { markers } = frames.reduce(trackDetections, EMPTY_MARKER_TRACKER);
    expect(markers.ball?.position.x).toBeCloseTo(0.02, 6);
  });

  test('no later detection from as far away changes a placed marker', () => {
    const placed = trackFrames(5, [BALL]);
    const detectionArbitrary = fc
      .record({ x: fc.integer({ min: -3, max: 3 }), confidence: fc.constantFrom(0.4, 0.9) })
      .map(({ x, confidence }) => createDetection({ position: createPoint(x / 20), confidence }));
    fc.assert(
      fc.property(fc.array(fc.array(detectionArbitrary), { size: 'medium' }), (frames) => {
        expect(frames.reduce(trackDetections, placed).markers).toBe(placed.markers);
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  test('a ball in the cup is not the ball to putt', () => {
    const { markers } = trackFrames(5, [HOLE, createDetection({ position: createPoint(0.02) })]);
    expect(markers).toMatchObject({ ball: null, hole: { isPlaced: true } });
  });

  test('a ball beside the cup and the cup keep their own positions', () => {
    const { markers } = trackFrames(5, [HOLE, createDetection({ position: createPoint(0.08) })]);
    expect([markers.hole?.position.x, markers.ball?.position.x]).toEqual([0, 0.08]);
  });
});

describe('refinement', () => {
  const placed = trackFrames(5, [createDetection({ positionSdM: 0.016 })]);

  function seeAgain(x: number, positionSdM: number, tracker = placed): Vector3 | undefined {
    const detection = createDetection({ position: createPoint(x), positionSdM });
    return trackFrames(3, [detection], trackFrames(20, [], tracker)).markers.ball?.position;
  }

  test('a closer view of the same ball corrects the marker', () => {
    expect(seeAgain(0.03, 0.006)).toEqual(createPoint(0.03));
  });

  test('one close view outweighs five far ones', () => {
    const detection = createDetection({ position: createPoint(0.03), positionSdM: 0.004 });
    expect(trackFrames(1, [detection], placed).markers.ball?.position.x).toBeGreaterThan(0.02);
  });

  test('a view from as far away leaves it', () => {
    expect(seeAgain(0.03, 0.015)).toEqual(createPoint(0));
  });

  test('a closer view of another ball leaves it', () => {
    expect(seeAgain(0.1, 0.006)).toEqual(createPoint(0));
  });

  test('a manual mark is never corrected', () => {
    const marked = markManually(placed, 'ball', createPoint(0));
    expect(seeAgain(0.03, 0.006, marked)).toEqual(createPoint(0));
  });
});

describe('grey marker', () => {
  test('a low confidence keeps the marker grey', () => {
    expect(trackFrames(20, [UNCERTAIN_BALL]).markers.ball?.isPlaced).toBe(false);
  });

  test('an object that is detected only in every third frame is grey', () => {
    const frames = Array.from({ length: 18 }, (_, index) => (index % 3 === 0 ? [BALL] : []));
    const { markers } = frames.reduce(trackDetections, EMPTY_MARKER_TRACKER);
    expect(markers.ball?.isPlaced).toBe(false);
  });

  test('a single uncertain frame shows nothing', () => {
    expect(trackFrames(1, [UNCERTAIN_BALL]).markers.ball).toBeNull();
  });

  test('it outlasts a few missed frames', () => {
    const grey = trackFrames(3, [UNCERTAIN_BALL]);
    expect(trackFrames(3, [], grey).markers).toBe(grey.markers);
  });

  test('it expires when the object is no longer detected', () => {
    expect(trackFrames(10, [], trackFrames(3, [UNCERTAIN_BALL])).markers.ball).toBeNull();
  });

  test('five confident frames place it', () => {
    const { markers } = trackFrames(5, [BALL], trackFrames(3, [UNCERTAIN_BALL]));
    expect(markers.ball?.isPlaced).toBe(true);
  });
});

describe('markManually', () => {
  test('replaces a placed marker', () => {
    const { markers } = markManually(trackFrames(5, [BALL]), 'ball', createPoint(1));
    expect(markers.ball).toEqual({ position: createPoint(1), source: 'manual', isPlaced: true });
  });

  test('wins over later detections', () => {
    const marked = markManually(EMPTY_MARKER_TRACKER, 'ball', createPoint(1));
    expect(trackFrames(10, [BALL], marked).markers).toBe(marked.markers);
  });

  test('snaps to a nearby candidate and stays manual', () => {
    const { markers } = markManually(trackFrames(2, [UNCERTAIN_BALL]), 'ball', createPoint(0.1));
    expect(markers.ball).toEqual({ position: BALL.position, source: 'manual', isPlaced: true });
  });

  test('does not snap to a glint of one frame', () => {
    const { markers } = markManually(trackFrames(1, [UNCERTAIN_BALL]), 'ball', createPoint(0.1));
    expect(markers.ball?.position).toEqual(createPoint(0.1));
  });

  test('a correction does not snap back to the object that was marked', () => {
    const { markers } = markManually(trackFrames(5, [BALL]), 'ball', createPoint(0.1));
    expect(markers.ball?.position).toEqual(createPoint(0.1));
  });

  test('does not snap to the other kind', () => {
    const { markers } = markManually(trackFrames(5, [HOLE]), 'ball', createPoint(0.1));
    expect(markers.ball?.position).toEqual(createPoint(0.1));
  });

  test('does not snap to an earlier manual mark', () => {
    const marked = markManually(EMPTY_MARKER_TRACKER, 'ball', createPoint(0));
    expect(markManually(marked, 'ball', createPoint(0.05)).markers.ball?.position.x).toBe(0.05);
  });
});

describe('clearMarker', () => {
  test('the next marker needs five new frames', () => {
    const cleared = clearMarker(trackFrames(9, [BALL]), 'ball');
    expect(trackFrames(4, [BALL], cleared).markers.ball).toBeNull();
  });

  test('keeps the other marker', () => {
    expect(clearMarker(trackFrames(5, [HOLE]), 'ball').markers.hole?.isPlaced).toBe(true);
  });
});

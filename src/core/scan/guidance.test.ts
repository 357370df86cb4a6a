import { canCompute, getGuidance } from './guidance';
import { INITIAL_SCAN_STATE } from './scanState';

const placed = { position: { x: 0, y: 0, z: 0 }, source: 'auto', isPlaced: true };
const uncertain = { ...placed, isPlaced: false };

function createState({ corridor = {}, progress = {}, ...state } = {}) {
  const readyCorridor = {
    distanceM: 3,
    coveragePct: 90,
    isSteepTerrain: false,
    isConsistent: true,
    advice: null,
  };
  return {
    ...INITIAL_SCAN_STATE,
    tracking: 'tracking',
    markers: { ball: placed, hole: placed },
    progress: progress && {
      isSettled: true,
      isAreaLimitReached: false,
      corridor: corridor && { ...readyCorridor, ...corridor },
      ...progress,
    },
    ...state,
  };
}

test.each([
  ['starting', { tracking: 'initializing' }],
  ['trackingLost', { tracking: 'lost' }],
  ['relocalizing', { tracking: 'relocalizing', needsHoleConfirmation: true }],
  ['confirmHole', { needsHoleConfirmation: true }],
  ['tapHole', { markingKind: 'hole' }],
  ['tapMissed', { markingKind: 'hole', hasTapMissed: true }],
  ['pointAtGreen', { progress: null }],
  ['findBall', { corridor: null, markers: { ball: null, hole: placed } }],
  ['ballUncertain', { corridor: null, markers: { ball: uncertain, hole: null } }],
  ['findHole', { corridor: null, markers: { ball: placed, hole: null } }],
  ['holeUncertain', { corridor: null, markers: { ball: placed, hole: uncertain } }],
  ['distanceOutOfRange', { corridor: { distanceM: 0.49 } }],
  ['distanceOutOfRange', { corridor: { distanceM: 25.1, coveragePct: 10 } }],
  ['scanCorridor', { corridor: { coveragePct: 69.9 } }],
  ['areaLimit', { corridor: { coveragePct: 50 }, progress: { isAreaLimitReached: true } }],
  ['settling', { progress: { isSettled: false } }],
  ['inconsistentScan', { corridor: { isConsistent: false } }],
  ['steepTerrain', { corridor: { isSteepTerrain: true } }],
  ['ready', {}],
])('the guidance is %s for %j', (expectedGuidance, changes) => {
  expect(getGuidance(createState(changes))).toBe(expectedGuidance);
});

test.each([
  [true, { corridor: { coveragePct: 70 } }],
  [true, { progress: { isSettled: false } }],
  [false, { corridor: { coveragePct: 69.9 } }],
  [false, { corridor: null }],
  [false, { tracking: 'lost' }],
  [false, { needsHoleConfirmation: true }],
])('canCompute is %s for %j', (expected, changes) => {
  expect(canCompute(createState(changes))).toBe(expected);
});

import { createAttempt, getGuess, getScores } from './attempt';
import { ACTUAL_READ } from './fixtures/practiceRecords';

const GUESS = {
  distanceM: 4.08,
  effectiveDistanceM: 5.2,
  frontBackSlopePct: 0.95,
  sideSlopePct: 1.5,
  aimOffsetCm: -33.5,
};

const ATTEMPT = createAttempt({
  id: 'attempt',
  sessionId: 'session',
  guess: GUESS,
  actual: ACTUAL_READ,
  units: 'metric',
  aimTrial: { verdict: 'low', missCm: 2, isWithinScan: true, pathPoints: [] },
});

test('an attempt keeps the guess', () => {
  expect(getGuess(ATTEMPT)).toEqual(GUESS);
});

test('an attempt keeps each score under its dimension', () => {
  expect(getScores(ATTEMPT)).toEqual({
    distance: 90,
    effective: 80,
    frontBack: 70,
    side: 60,
    aim: 50,
    total: 70,
  });
});

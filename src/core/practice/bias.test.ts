import { findStrongestBias, type Bias } from './bias';
import { ACTUAL_READ, createPracticeRecord } from './fixtures/practiceRecords';
import { createRandom } from '../../../dev/simulation/random';
import type { ReadValues } from '../putt/types';
import type { SessionRecord } from '../session/types';

/** What a golfer believes of a putt, before the scatter of a single guess. */
type Golfer = (putt: ReadValues) => Partial<ReadValues>;

const GOLFER_COUNT = 300;
const AIM_SIGMA = 0.2;
const AIM_SIGMA_CM = 3;
/** The aim on a plane at Stimp 10, per metre and percent of side slope. */
const AIM_CM_PER_METRE_AND_PCT = -5.2;

const UNBIASED: Golfer = () => ({});
const UNDER_READS_BREAK: Golfer = ({ aimOffsetCm }) => ({ aimOffsetCm: 0.75 * aimOffsetCm });
const UNDER_READS_LEFT_TO_RIGHT: Golfer = (putt) =>
  putt.aimOffsetCm < 0 ? UNDER_READS_BREAK(putt) : {};

/** Newest first. Both the guess and the scan scatter around the true putt. */
function simulateAttempts(golfer: Golfer, attemptCount: number, seed: number): SessionRecord[] {
  const { drawNormal, drawUniform } = createRandom(seed);
  const addNoise = (value: number, proportionalSigma: number, absoluteSigma: number) =>
    value * (1 + drawNormal(proportionalSigma)) + drawNormal(absoluteSigma);
  return Array.from({ length: attemptCount }, () => {
    const distanceM = drawUniform(1.5, 9);
    const sideSlopePct = drawUniform(-3, 3);
    const putt = {
      distanceM,
      effectiveDistanceM: distanceM,
      frontBackSlopePct: drawUniform(-3, 3),
      sideSlopePct,
      aimOffsetCm: AIM_CM_PER_METRE_AND_PCT * distanceM * sideSlopePct,
    };
    const belief = { ...putt, ...golfer(putt) };
    const guess = {
      ...belief,
      distanceM: addNoise(belief.distanceM, 0.08, 0.1),
      frontBackSlopePct: addNoise(belief.frontBackSlopePct, 0.2, 0.3),
      sideSlopePct: addNoise(belief.sideSlopePct, 0.2, 0.3),
      aimOffsetCm: addNoise(belief.aimOffsetCm, AIM_SIGMA, AIM_SIGMA_CM),
    };
    return createPracticeRecord(guess, {
      ...putt,
      frontBackSlopePct: addNoise(putt.frontBackSlopePct, 0, 0.1),
      sideSlopePct: addNoise(putt.sideSlopePct, 0, 0.1),
      aimOffsetCm: addNoise(putt.aimOffsetCm, 0, 3),
    });
  }).reverse();
}

function measureShare(
  golfer: Golfer,
  attemptCount: number,
  isCounted: (records: SessionRecord[]) => boolean
): number {
  const seeds = Array.from({ length: GOLFER_COUNT }, (_, seed) => seed);
  return (
    seeds.filter((seed) => isCounted(simulateAttempts(golfer, attemptCount, seed))).length /
    GOLFER_COUNT
  );
}

function isBiasFound(topics: Bias['topic'][], direction: Bias['direction']) {
  return (records: SessionRecord[]): boolean => {
    const bias = findStrongestBias(records);
    return bias !== null && topics.includes(bias.topic) && bias.direction === direction;
  };
}

function isBiasEverReported(records: SessionRecord[]): boolean {
  return records.some((_, index) => findStrongestBias(records.slice(index)) !== null);
}

function repeatGuess(count: number, guess: Partial<ReadValues>): SessionRecord[] {
  return Array(count).fill(createPracticeRecord({ ...ACTUAL_READ, ...guess }));
}

describe('simulated golfers', () => {
  test('a 25% under-read is found after 15 attempts in nine runs of ten', () => {
    const isFound = isBiasFound(['break', 'leftToRight', 'rightToLeft'], 'under');
    expect(measureShare(UNDER_READS_BREAK, 15, isFound)).toBeGreaterThanOrEqual(0.9);
  });

  test('testing after each of 30 unbiased attempts reports a bias in under one run of ten', () => {
    expect(measureShare(UNBIASED, 30, isBiasEverReported)).toBeLessThan(0.1);
  });

  test('a 25% under-read in one direction is named after 30 attempts in three runs of four', () => {
    const isFound = isBiasFound(['leftToRight'], 'under');
    expect(measureShare(UNDER_READS_LEFT_TO_RIGHT, 30, isFound)).toBeGreaterThan(0.75);
  });

  test('halving downhill slopes is named after 30 attempts in three runs of four', () => {
    const golfer: Golfer = ({ frontBackSlopePct }) => ({
      frontBackSlopePct: Math.max(frontBackSlopePct, frontBackSlopePct / 2),
    });
    expect(measureShare(golfer, 30, isBiasFound(['downhill'], 'under'))).toBeGreaterThan(0.75);
  });
});

test('a bias has its direction, size and sample count', () => {
  expect(findStrongestBias(repeatGuess(8, { distanceM: 4.8 }))).toEqual({
    topic: 'distance',
    direction: 'over',
    sizePct: 20,
    sampleCount: 8,
  });
});

test('the larger of two biases is named', () => {
  const records = repeatGuess(8, { distanceM: 4.4, sideSlopePct: 1 });
  expect(findStrongestBias(records)?.topic).toBe('sideSlope');
});

test('putts that all break one way support no claim about the other way', () => {
  expect(findStrongestBias(repeatGuess(8, { aimOffsetCm: -30 }))?.topic).toBe('leftToRight');
});

test('five attempts are too few', () => {
  expect(findStrongestBias(repeatGuess(5, { distanceM: 2 }))).toBeNull();
});

test('exact reads have no bias', () => {
  expect(findStrongestBias(repeatGuess(30, {}))).toBeNull();
});

test('one typing error is not a bias', () => {
  expect(
    findStrongestBias([...repeatGuess(1, { distanceM: 40 }), ...repeatGuess(9, {})])
  ).toBeNull();
});

test('a bias before the last 30 attempts is ignored', () => {
  expect(
    findStrongestBias([...repeatGuess(30, {}), ...repeatGuess(30, { distanceM: 2 })])
  ).toBeNull();
});

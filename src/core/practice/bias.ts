import { getGuess, selectRecentAttempts, type PracticeRecord } from './attempt';
import { testRelativeError } from './relativeError';
import type { ReadValues } from '../putt/types';
import type { SessionRecord } from '../session/types';

export type BiasTopic =
  /** The aim on all breaking putts. */
  | 'break'
  /** The aim on putts that break in that direction. */
  | 'leftToRight'
  | 'rightToLeft'
  | 'sideSlope'
  /** The front/back slope on putts in that direction. */
  | 'uphill'
  | 'downhill'
  | 'distance';

export interface Bias {
  readonly topic: BiasTopic;
  /** `under`: too little break, too little slope or too short. */
  readonly direction: 'under' | 'over';
  /** The mean error as a share of the actual value. A positive integer. */
  readonly sizePct: number;
  /** The attempts that the finding rests on. */
  readonly sampleCount: number;
}

interface TopicRule {
  readonly topic: BiasTopic;
  readonly field: keyof ReadValues;
  /** The sign of the actual values that belong to the topic. Both when absent. */
  readonly sign?: 1 | -1;
  /** The actual value at which a golfer's absolute and proportional errors are about equal. */
  readonly noiseScale: number;
  /** Evidence that suffices for a large under-read, the fault that golfers have most often. */
  readonly underReadZScore?: number;
}

/** The earlier rule wins a tie, so that putts in one direction give a claim about that direction. */
const TOPIC_RULES: readonly TopicRule[] = [
  { topic: 'leftToRight', field: 'aimOffsetCm', sign: -1, noiseScale: 15, underReadZScore: 2.5 },
  { topic: 'rightToLeft', field: 'aimOffsetCm', sign: 1, noiseScale: 15, underReadZScore: 2.5 },
  { topic: 'break', field: 'aimOffsetCm', noiseScale: 15, underReadZScore: 2 },
  { topic: 'sideSlope', field: 'sideSlopePct', noiseScale: 1.5 },
  { topic: 'uphill', field: 'frontBackSlopePct', sign: 1, noiseScale: 1.5 },
  { topic: 'downhill', field: 'frontBackSlopePct', sign: -1, noiseScale: 1.5 },
  { topic: 'distance', field: 'distanceM', noiseScale: 1 },
];

/** Under this share of `noiseScale` a putt is straight or level, and has no relative error. */
const MIN_ACTUAL_SHARE = 1 / 3;
const MIN_SAMPLE_COUNT = 6;
/** High, because seven topics are tested again after every attempt. */
const MIN_Z_SCORE = 3.3;
/** A smaller bias is not worth practising. */
const MIN_SIZE = 0.05;
const LARGE_UNDER_READ_SIZE = 0.15;
/** Each earlier test at `underReadZScore` would be one more chance of a false finding. */
const MIN_UNDER_READ_ATTEMPT_COUNT = 13;
/** Findings are ranked by their size less about this many standard errors. */
const RANKING_Z_SCORE = 2;

interface Finding {
  readonly bias: Bias;
  readonly minimumSize: number;
}

/** `records` is newest first. Returns null while the evidence supports no bias. */
export function findStrongestBias(records: readonly SessionRecord[]): Bias | null {
  const attempts = selectRecentAttempts(records);
  const findings = TOPIC_RULES.flatMap((rule) => testTopic(attempts, rule) ?? []);
  findings.sort((first, second) => second.minimumSize - first.minimumSize);
  return findings[0]?.bias ?? null;
}

function testTopic(attempts: readonly PracticeRecord[], rule: TopicRule): Finding | null {
  const { topic, field, sign, noiseScale, underReadZScore = MIN_Z_SCORE } = rule;
  const estimates = attempts
    .map(({ attempt, result }) => ({ guess: getGuess(attempt)[field], actual: result[field] }))
    .filter(({ actual }) => (sign ?? Math.sign(actual)) * actual >= MIN_ACTUAL_SHARE * noiseScale);
  if (estimates.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  const { mean, zScore } = testRelativeError(estimates, noiseScale);
  const size = Math.abs(mean);
  const isLargeUnderRead =
    mean <= -LARGE_UNDER_READ_SIZE && attempts.length >= MIN_UNDER_READ_ATTEMPT_COUNT;
  const requiredZScore = isLargeUnderRead ? underReadZScore : MIN_Z_SCORE;
  if (size < MIN_SIZE || zScore < requiredZScore) {
    return null;
  }
  return {
    bias: {
      topic,
      direction: mean < 0 ? 'under' : 'over',
      sizePct: Math.round(100 * size),
      sampleCount: estimates.length,
    },
    minimumSize: size * (1 - RANKING_Z_SCORE / zScore),
  };
}

import { getScores, selectRecentAttempts } from './attempt';
import { mapDimensions, SCORE_DIMENSIONS, type ScoreDimension, type Scores } from './scoreAttempt';
import type { SessionRecord } from '../session/types';
import { computeMean } from '../statistics';

const AVERAGE_ATTEMPT_COUNT = 10;

export interface TrendPoint {
  /** ISO 8601, UTC. */
  readonly createdAt: string;
  readonly scores: Scores;
}

export interface ProgressSummary {
  /** The last 30 attempts, oldest first. Never empty. */
  readonly trend: readonly TrendPoint[];
  /** Rounded means of the last `averagedCount` attempts. */
  readonly averages: Scores;
  /** 1 to 10. */
  readonly averagedCount: number;
  /** The highest total among the averaged attempts. */
  readonly bestTotal: number;
  /** The dimension with the highest average. */
  readonly strongestDimension: ScoreDimension;
}

/** `records` is newest first. Returns null when none of them has an attempt. */
export function summarizeProgress(records: readonly SessionRecord[]): ProgressSummary | null {
  const trend = selectRecentAttempts(records)
    .map(({ session, attempt }) => ({ createdAt: session.createdAt, scores: getScores(attempt) }))
    .reverse();
  if (trend.length === 0) {
    return null;
  }
  const recentScores = trend.slice(-AVERAGE_ATTEMPT_COUNT).map(({ scores }) => scores);
  const totals = recentScores.map(({ total }) => total);
  const means = mapDimensions((dimension) =>
    computeMean(recentScores.map((scores) => scores[dimension]))
  );
  return {
    trend,
    averages: {
      ...mapDimensions((dimension) => Math.round(means[dimension])),
      total: Math.round(computeMean(totals)),
    },
    averagedCount: recentScores.length,
    bestTotal: Math.max(...totals),
    strongestDimension: SCORE_DIMENSIONS.reduce((strongest, dimension) =>
      means[dimension] > means[strongest] ? dimension : strongest
    ),
  };
}

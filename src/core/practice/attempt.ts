import { scoreAttempt, type Scores } from './scoreAttempt';
import type { AimTrial, ReadValues } from '../putt/types';
import type { PracticeAttempt, SessionRecord } from '../session/types';
import type { UnitSystem } from '../settings/settings';

interface AttemptInput {
  readonly id: string;
  readonly sessionId: string;
  readonly guess: ReadValues;
  readonly actual: ReadValues;
  readonly units: UnitSystem;
  readonly aimTrial: AimTrial;
}

export interface PracticeRecord extends SessionRecord {
  readonly attempt: PracticeAttempt;
}

/** Trends and the bias look back over this many attempts. */
export const TREND_ATTEMPT_COUNT = 30;

export function createAttempt(input: AttemptInput): PracticeAttempt {
  const { id, sessionId, guess, actual, units, aimTrial } = input;
  const scores = scoreAttempt(guess, actual, units);
  return {
    id,
    sessionId,
    guessDistanceM: guess.distanceM,
    guessEffectiveM: guess.effectiveDistanceM,
    guessFrontBackPct: guess.frontBackSlopePct,
    guessSidePct: guess.sideSlopePct,
    guessAimOffsetCm: guess.aimOffsetCm,
    scoreDistance: scores.distance,
    scoreEffective: scores.effective,
    scoreFrontBack: scores.frontBack,
    scoreSide: scores.side,
    scoreAim: scores.aim,
    scoreTotal: scores.total,
    aimTrial,
  };
}

export function getScores(attempt: PracticeAttempt): Scores {
  return {
    distance: attempt.scoreDistance,
    effective: attempt.scoreEffective,
    frontBack: attempt.scoreFrontBack,
    side: attempt.scoreSide,
    aim: attempt.scoreAim,
    total: attempt.scoreTotal,
  };
}

export function getGuess(attempt: PracticeAttempt): ReadValues {
  return {
    distanceM: attempt.guessDistanceM,
    effectiveDistanceM: attempt.guessEffectiveM,
    frontBackSlopePct: attempt.guessFrontBackPct,
    sideSlopePct: attempt.guessSidePct,
    aimOffsetCm: attempt.guessAimOffsetCm,
  };
}

/** The newest `TREND_ATTEMPT_COUNT` of `records` (newest first) that have an attempt. */
export function selectRecentAttempts(records: readonly SessionRecord[]): PracticeRecord[] {
  return records
    .filter((record): record is PracticeRecord => record.attempt !== null)
    .slice(0, TREND_ATTEMPT_COUNT);
}

import { useRecentSessions } from './useRecentSessions';
import type { QueryState } from './useSessionQuery';

import { TREND_ATTEMPT_COUNT } from '~/core/practice/attempt';
import { findStrongestBias, type Bias } from '~/core/practice/bias';
import { summarizeProgress, type ProgressSummary } from '~/core/practice/progress';

interface Progress extends QueryState {
  /** Null while loading and without any attempt. */
  readonly summary: ProgressSummary | null;
  readonly bias: Bias | null;
}

export function useProgress(): Progress {
  const { records, status, retry } = useRecentSessions({
    mode: 'practice',
    limit: TREND_ATTEMPT_COUNT,
  });
  return { status, retry, summary: summarizeProgress(records), bias: findStrongestBias(records) };
}

import { subDays } from 'date-fns/subDays';
import { useEffect } from 'react';

import { type QueryState, useSessionQuery } from './useSessionQuery';

import { useServices } from '~/contexts/ServicesContext';
import type { SessionStore } from '~/services/storage/AppStorage';

const RECENT_DAY_COUNT = 7;

function countRecentSessions(sessions: SessionStore): Promise<number> {
  return sessions.countSince(subDays(new Date(), RECENT_DAY_COUNT));
}

/** The number of sessions of the last 7 days. `count` is 0 until it has loaded. */
export function useRecentSessionCount(): QueryState & { readonly count: number } {
  const { lifecycle } = useServices();
  const { status, data = 0, request, retry } = useSessionQuery(countRecentSessions);

  // The app can stay suspended for days, during which the window moves.
  useEffect(() => lifecycle.onForeground(() => request(countRecentSessions)), [lifecycle, request]);

  return { status, count: data, retry };
}

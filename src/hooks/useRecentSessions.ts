import { useCallback } from 'react';

import { type QueryState, useSessionQuery } from './useSessionQuery';

import type { SessionRecord } from '~/core/session/types';
import type { SessionQuery, SessionStore } from '~/services/storage/AppStorage';

const NO_RECORDS: readonly SessionRecord[] = [];

/** The newest `limit` sessions, newest first. */
export function useRecentSessions({
  mode,
  limit,
}: Omit<SessionQuery, 'cursor'>): QueryState & { readonly records: readonly SessionRecord[] } {
  const load = useCallback(
    (sessions: SessionStore) => sessions.loadPage({ mode, limit }),
    [mode, limit]
  );
  const { status, data, retry } = useSessionQuery(load);
  return { status, records: data?.records ?? NO_RECORDS, retry };
}

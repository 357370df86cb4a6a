import { useCallback } from 'react';

import { type QueryState, useSessionQuery } from './useSessionQuery';

import type { SessionRecord } from '~/core/session/types';
import type { SessionStore } from '~/services/storage/AppStorage';

/** With the status `ready`, a null `record` means that the session does not exist. */
export function useSessionRecord(
  sessionId: string
): QueryState & { readonly record: SessionRecord | null } {
  const load = useCallback((sessions: SessionStore) => sessions.load(sessionId), [sessionId]);
  const { status, data = null, retry } = useSessionQuery(load);
  return { status, record: data, retry };
}

import { useCallback } from 'react';

import { type QueryState, useSessionQuery } from './useSessionQuery';

import type { SessionMode, SessionRecord } from '~/core/session/types';
import type { SessionPage, SessionStore } from '~/services/storage/AppStorage';

/** About three screens of History. */
export const PAGE_SIZE = 30;

const EMPTY_PAGE: SessionPage = { records: [], nextCursor: null };

export interface SessionList extends QueryState {
  /** Newest first. They stay while a refresh or a further page loads or fails. */
  readonly records: readonly SessionRecord[];
  readonly hasMore: boolean;
  /** Appends the next page. Does nothing without one. */
  loadMore(): void;
}

async function appendPage(
  sessions: SessionStore,
  list: SessionPage,
  mode?: SessionMode
): Promise<SessionPage> {
  if (list.nextCursor === null) {
    return list;
  }
  const page = await sessions.loadPage({ mode, limit: PAGE_SIZE, cursor: list.nextCursor });
  return { records: [...list.records, ...page.records], nextCursor: page.nextCursor };
}

function getOldestTime(list: SessionPage): string {
  return list.records[list.records.length - 1].session.createdAt;
}

/** Loads at least as far back as `previous` reached, so that the scroll position holds. */
async function reloadList(
  sessions: SessionStore,
  previous: SessionPage,
  mode?: SessionMode
): Promise<SessionPage> {
  let list = await sessions.loadPage({ mode, limit: PAGE_SIZE });
  while (
    list.nextCursor !== null &&
    previous.records.length > 0 &&
    getOldestTime(list) > getOldestTime(previous)
  ) {
    list = await appendPage(sessions, list, mode);
  }
  return list;
}

/** The sessions of `mode`, or of both modes, loaded page by page. */
export function useSessionList(mode?: SessionMode): SessionList {
  const reload = useCallback(
    (sessions: SessionStore, previous = EMPTY_PAGE) => reloadList(sessions, previous, mode),
    [mode]
  );
  const append = useCallback(
    (sessions: SessionStore, previous = EMPTY_PAGE) => appendPage(sessions, previous, mode),
    [mode]
  );
  const { status, data = EMPTY_PAGE, request, retry } = useSessionQuery(reload);
  const hasMore = data.nextCursor !== null;

  const loadMore = useCallback(() => {
    // After an error the list may be out of date, and only `retry` may clear that status.
    if (hasMore && status === 'ready') {
      request(append);
    }
  }, [append, hasMore, request, status]);

  return { status, records: data.records, hasMore, loadMore, retry };
}

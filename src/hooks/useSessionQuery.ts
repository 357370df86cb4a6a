import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import type { SessionStore } from '~/services/storage/AppStorage';

export interface QueryState {
  /** `loading` until the first response and during a retry; `error` when the last request failed. */
  readonly status: 'loading' | 'ready' | 'error';
  retry(): void;
}

/** `previous` is the last successful response of the same query. */
export type SessionLoader<Data> = (sessions: SessionStore, previous?: Data) => Promise<Data>;

interface SessionQuery<Data> extends QueryState {
  /** The last successful response. It stays while a refresh runs or fails. */
  readonly data: Data | undefined;
  /** Queues a request whose response replaces `data`. */
  request(loader: SessionLoader<Data>): void;
}

interface Response<Data> {
  readonly loader: SessionLoader<Data>;
  readonly status: QueryState['status'];
  readonly data?: Data;
  /** The request that produced `status`. */
  readonly requestLoader?: SessionLoader<Data>;
}

/**
 * Runs `loader` now and after every change of the sessions. Requests run in order, so an older
 * response never replaces a newer one. A new `loader` starts a new query: memoize it.
 */
export function useSessionQuery<Data>(loader: SessionLoader<Data>): SessionQuery<Data> {
  const { sessions } = useServices().storage;
  const [response, setResponse] = useState<Response<Data>>({ loader, status: 'loading' });
  const enqueueRef = useRef<SessionQuery<Data>['request'] | null>(null);

  useEffect(() => {
    const mutex = new Mutex();
    const waitingLoaders = new Set<SessionLoader<Data>>();
    let data: Data | undefined;
    let isActive = true;

    async function runRequest(requestLoader: SessionLoader<Data>): Promise<void> {
      waitingLoaders.delete(requestLoader);
      let status: QueryState['status'] = 'ready';
      try {
        data = await requestLoader(sessions, data);
      } catch {
        status = 'error';
      }
      if (isActive) {
        setResponse({ loader, status, data, requestLoader });
      }
    }

    function enqueue(requestLoader: SessionLoader<Data>): void {
      if (!waitingLoaders.has(requestLoader)) {
        waitingLoaders.add(requestLoader);
        mutex.runExclusive(() => runRequest(requestLoader));
      }
    }

    enqueueRef.current = enqueue;
    enqueue(loader);
    const unsubscribe = sessions.onChange(() => enqueue(loader));
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [sessions, loader]);

  const request = useCallback((requestLoader: SessionLoader<Data>) => {
    enqueueRef.current?.(requestLoader);
  }, []);

  const failedLoader =
    response.loader === loader && response.status === 'error' ? response.requestLoader : undefined;
  const retry = useCallback(() => {
    setResponse((current) => ({ ...current, status: 'loading' }));
    // The refresh covers a change that was missed before the failed request.
    request(loader);
    request(failedLoader ?? loader);
  }, [failedLoader, loader, request]);

  return response.loader === loader
    ? { status: response.status, data: response.data, request, retry }
    : { status: 'loading', data: undefined, request, retry };
}

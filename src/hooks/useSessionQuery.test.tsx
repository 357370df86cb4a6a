import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useRecentSessionCount } from './useRecentSessionCount';
import { useRecentSessions } from './useRecentSessions';
import { PAGE_SIZE, useSessionList } from './useSessionList';
import { useSessionRecord } from './useSessionRecord';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import {
  createRecord,
  failAlways,
  failNever,
  getIds,
  saveRecords,
} from '../../dev/testing/storageFixtures';

import { ServicesContext } from '~/contexts/ServicesContext';
import type { SessionMode } from '~/core/session/types';
import type { SessionPage, SessionStore } from '~/services/storage/AppStorage';

const MS_PER_DAY = 86_400_000;

let services: FakeServices;
let sessions: SessionStore;

function Wrapper({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** The fake storage uses only microtasks, so all its requests finish within one timer. */
async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

async function renderQuery<Result extends { status: string }>(
  useQuery: (mode?: SessionMode) => Result
) {
  const view = renderHook(useQuery, { wrapper: Wrapper });
  await waitFor(() => expect(view.result.current.status).not.toBe('loading'));
  return view;
}

beforeEach(() => {
  services = createFakeServices();
  sessions = services.storage.sessions;
});

describe('useSessionList', () => {
  test('is loading until the first page has arrived', async () => {
    const { result } = renderHook(() => useSessionList(), { wrapper: Wrapper });
    expect(result.current.status).toBe('loading');
    await waitFor(() => expect(result.current.status).toBe('ready'));
  });

  test('loadMore appends one page, also when it is called twice at once', async () => {
    await saveRecords(sessions, 3 * PAGE_SIZE);
    const { result } = await renderQuery(useSessionList);
    await runAndFlush(() => [result.current.loadMore(), result.current.loadMore()]);
    expect(new Set(getIds(result.current.records)).size).toBe(2 * PAGE_SIZE);
  });

  test('hasMore is false after the last page', async () => {
    await saveRecords(sessions, PAGE_SIZE + 1);
    const { result } = await renderQuery(useSessionList);
    expect(result.current.hasMore).toBe(true);
    await runAndFlush(result.current.loadMore);
    expect(result.current.hasMore).toBe(false);
  });

  test('a new session appears without dropping a loaded one', async () => {
    await saveRecords(sessions, 4 * PAGE_SIZE);
    const { result } = await renderQuery(useSessionList);
    await runAndFlush(result.current.loadMore);
    const expectedIds = ['s500', ...getIds(result.current.records)];
    await runAndFlush(() => sessions.save(createRecord(500)));
    expect(getIds(result.current.records).slice(0, expectedIds.length)).toEqual(expectedIds);
  });

  test('a removal during loadMore is reflected in the longer list', async () => {
    await saveRecords(sessions, PAGE_SIZE + 5);
    const { result } = await renderQuery(useSessionList);
    await runAndFlush(() => Promise.all([result.current.loadMore(), sessions.remove('s20')]));
    expect(result.current.records).toHaveLength(PAGE_SIZE + 4);
  });

  test('deleteAll empties the list', async () => {
    await saveRecords(sessions, 2);
    const { result } = await renderQuery(useSessionList);
    await runAndFlush(services.storage.deleteAll);
    expect(result.current.records).toEqual([]);
  });

  test('records of the previous mode are not shown while the next mode loads', async () => {
    await saveRecords(sessions, 2);
    const { result, rerender } = await renderQuery(useSessionList);
    rerender('practice');
    expect(result.current).toMatchObject({ status: 'loading', records: [] });
    await waitFor(() => expect(result.current.status).toBe('ready'));
  });

  test('a late response for the previous mode is ignored', async () => {
    await sessions.save(createRecord(0, 'practice'));
    const { result, rerender } = await renderQuery(useSessionList);
    let resolveLatePage: (page: SessionPage) => void;
    const latePage = new Promise<SessionPage>((resolve) => (resolveLatePage = resolve));
    jest.spyOn(sessions, 'loadPage').mockReturnValueOnce(latePage);
    rerender('read');
    rerender('practice');
    await runAndFlush(() => {});
    await runAndFlush(() => resolveLatePage({ records: [createRecord(9)], nextCursor: null }));
    expect(getIds(result.current.records)).toEqual(['s0']);
  });

  test('retry recovers from a failed load', async () => {
    await saveRecords(sessions, 1);
    services.keyValueStorage.shouldFailRead = failAlways;
    const { result } = await renderQuery(useSessionList);
    expect(result.current.status).toBe('error');
    services.keyValueStorage.shouldFailRead = failNever;
    await runAndFlush(result.current.retry);
    expect(result.current).toMatchObject({ status: 'ready', records: [createRecord(0)] });
  });

  test('a failed loadMore keeps the loaded records', async () => {
    await saveRecords(sessions, PAGE_SIZE + 1);
    const { result } = await renderQuery(useSessionList);
    services.keyValueStorage.shouldFailRead = failAlways;
    await runAndFlush(result.current.loadMore);
    expect(result.current.status).toBe('error');
    expect(result.current.records).toHaveLength(PAGE_SIZE);
  });

  test('retry after a failed loadMore loads the missing page', async () => {
    await saveRecords(sessions, PAGE_SIZE + 1);
    const { result } = await renderQuery(useSessionList);
    jest.spyOn(sessions, 'loadPage').mockRejectedValueOnce(new Error('read failed'));
    await runAndFlush(result.current.loadMore);
    await runAndFlush(result.current.retry);
    expect(result.current.records).toHaveLength(PAGE_SIZE + 1);
  });

  test('no query runs after unmounting', async () => {
    const { unmount } = await renderQuery(useSessionList);
    const loadPage = jest.spyOn(sessions, 'loadPage');
    unmount();
    await runAndFlush(() => sessions.save(createRecord(0)));
    expect(loadPage).not.toHaveBeenCalled();
  });
});

test('useSessionRecord becomes null when the session is removed', async () => {
  await saveRecords(sessions, 1);
  const { result } = await renderQuery(() => useSessionRecord('s0'));
  expect(result.current.record).toEqual(createRecord(0));
  await runAndFlush(() => sessions.remove('s0'));
  expect(result.current).toMatchObject({ status: 'ready', record: null });
});

test('useRecentSessions gives the newest sessions of the mode', async () => {
  await saveRecords(sessions, 3);
  await sessions.save(createRecord(3, 'practice'));
  const { result } = await renderQuery(() => useRecentSessions({ mode: 'read', limit: 2 }));
  expect(getIds(result.current.records)).toEqual(['s2', 's1']);
});

describe('useRecentSessionCount', () => {
  async function saveRecordOfAge(index: number, ageDays: number): Promise<void> {
    const record = createRecord(index);
    const createdAt = new Date(Date.now() - ageDays * MS_PER_DAY).toISOString();
    await sessions.save({ ...record, session: { ...record.session, createdAt } });
  }

  test('counts the last 7 days', async () => {
    await Promise.all([0, 6.9, 7.1].map((ageDays, index) => saveRecordOfAge(index, ageDays)));
    expect((await renderQuery(useRecentSessionCount)).result.current.count).toBe(2);
  });

  test('counts again when the app returns to the foreground', async () => {
    const { result } = await renderQuery(useRecentSessionCount);
    jest.spyOn(sessions, 'countSince').mockResolvedValue(4);
    await runAndFlush(() => services.lifecycle.emitForeground());
    expect(result.current.count).toBe(4);
  });
});

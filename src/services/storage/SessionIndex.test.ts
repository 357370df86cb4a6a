import * as fc from 'fast-check';

import { MAX_PAGE_ENTRY_COUNT } from './PagedIndex';
import { getIndexPageKey, getSessionKey, INDEX_ROOT_KEY } from './keys';
import {
  createRecord,
  createStorageHarness,
  failAlways,
  failNever,
  getIds,
  listIds,
  saveRecords,
} from '../../../dev/testing/storageFixtures';

import type { SessionMode } from '~/core/session/types';
import type { SessionStore } from '~/services/storage/AppStorage';

const FIRST_PAGE_KEY = getIndexPageKey('');

async function createHarnessWithRecords(count: number) {
  const harness = createStorageHarness();
  await saveRecords(harness.sessions, count);
  return harness;
}

async function listIdsByPage(sessions: SessionStore, limit: number, mode?: SessionMode) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await sessions.loadPage({ mode, limit, cursor });
    ids.push(...getIds(page.records));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

function getMode(minute: number): SessionMode {
  return minute % 3 === 0 ? 'practice' : 'read';
}

test('pages list the saved sessions newest first after any order of saves and removals', async () => {
  const operations = fc.array(
    fc.record({ minute: fc.nat(900), isRemoval: fc.nat(4).map((value) => value === 0) }),
    { minLength: 600, maxLength: 700 }
  );
  await fc.assert(
    fc.asyncProperty(operations, fc.integer({ min: 5, max: 250 }), async (steps, limit) => {
      const { sessions } = createStorageHarness();
      const saved = new Set<number>();
      for (const { minute, isRemoval } of steps) {
        if (isRemoval) {
          await sessions.remove(`s${minute}`);
          saved.delete(minute);
        } else {
          await sessions.save(createRecord(minute, getMode(minute)));
          saved.add(minute);
        }
      }
      for (const mode of [undefined, 'read', 'practice'] as const) {
        const expectedIds = [...saved]
          .filter((minute) => !mode || getMode(minute) === mode)
          .sort((left, right) => right - left)
          .map((minute) => `s${minute}`);
        expect(await listIdsByPage(sessions, limit, mode)).toEqual(expectedIds);
      }
    }),
    { seed: 1, numRuns: 3, endOnFailure: true }
  );
});

test('paging separates sessions of the same millisecond', async () => {
  const { sessions } = createStorageHarness();
  const record = createRecord(0);
  for (const id of ['a', 'b', 'c']) {
    await sessions.save({ ...record, session: { ...record.session, id } });
  }
  expect(await listIdsByPage(sessions, 1)).toEqual(['c', 'b', 'a']);
});

test('a mode filter reads no record of the other mode', async () => {
  const { sessions, keyValues } = await createHarnessWithRecords(50);
  await sessions.save(createRecord(-1, 'practice'));
  const get = jest.spyOn(keyValues, 'get');
  await listIds(sessions, 'practice');
  expect(get.mock.calls.flat()).toEqual([INDEX_ROOT_KEY, FIRST_PAGE_KEY, getSessionKey('s-1')]);
});

test('a launch, a save and a page do not enumerate the keys', async () => {
  const { keyValues } = await createHarnessWithRecords(MAX_PAGE_ENTRY_COUNT);
  const getAllKeys = jest.spyOn(keyValues, 'getAllKeys');
  const { storage, sessions } = createStorageHarness(keyValues);
  await storage.settings.load();
  await sessions.countSince(new Date());
  await sessions.save(createRecord(1000));
  await sessions.loadPage({ limit: 30 });
  expect(getAllKeys).not.toHaveBeenCalled();
});

describe.each([
  ['a corrupt root', INDEX_ROOT_KEY, '{'],
  ['a root without pages', INDEX_ROOT_KEY, '{"version":1,"data":[]}'],
  ['a missing root', INDEX_ROOT_KEY, null],
  ['a corrupt page', FIRST_PAGE_KEY, '{"version":1,"data":[7]}'],
  ['a missing page', FIRST_PAGE_KEY, null],
])('an index with %s', (_, key, text) => {
  async function createHarnessWithInvalidIndex() {
    const harness = await createHarnessWithRecords(3);
    if (text === null) {
      harness.keyValues.values.delete(key);
    } else {
      harness.keyValues.values.set(key, text);
    }
    return harness;
  }

  test('is rebuilt once', async () => {
    const { sessions, keyValues } = await createHarnessWithInvalidIndex();
    await listIds(sessions);
    const getAllKeys = jest.spyOn(keyValues, 'getAllKeys');
    expect(await listIds(sessions)).toEqual(['s2', 's1', 's0']);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('does not prevent a save', async () => {
    const { sessions } = await createHarnessWithInvalidIndex();
    await sessions.save(createRecord(3));
    expect(await listIds(sessions)).toEqual(['s3', 's2', 's1', 's0']);
  });

  test('hides nothing while every write fails', async () => {
    const { sessions, keyValues } = await createHarnessWithInvalidIndex();
    keyValues.shouldFailWrite = failAlways;
    expect(await listIdsByPage(sessions, 2)).toEqual(['s2', 's1', 's0']);
  });
});

test('a rebuilt index of several pages lists every session', async () => {
  const { sessions, keyValues } = await createHarnessWithRecords(250);
  const expectedIds = await listIds(sessions);
  keyValues.values.delete(INDEX_ROOT_KEY);
  expect(await listIdsByPage(sessions, 60)).toEqual(expectedIds);
});

test('a record that was unreadable during a rebuild is listed once it is readable', async () => {
  const { sessions, keyValues } = await createHarnessWithRecords(3);
  keyValues.values.delete(INDEX_ROOT_KEY);
  keyValues.shouldFailRead = (key) => key === getSessionKey('s1');
  await listIds(sessions);
  keyValues.shouldFailRead = failNever;
  expect(await listIds(sessions)).toEqual(['s2', 's1', 's0']);
});

test('a session saved while the index was unreadable is listed afterwards', async () => {
  const { sessions, keyValues } = await createHarnessWithRecords(1);
  keyValues.shouldFailRead = (key) => key === INDEX_ROOT_KEY;
  await sessions.save(createRecord(1));
  keyValues.shouldFailRead = failNever;
  expect(await listIds(sessions)).toEqual(['s1', 's0']);
});

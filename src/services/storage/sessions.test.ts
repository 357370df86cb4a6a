import * as fc from 'fast-check';

import { getSessionKey } from './keys';
import { FakeFileStorage } from '../../../dev/FakeStorage';
import {
  createRecord,
  createStorageHarness,
  failAlways,
  failNever,
  getIds,
  listIds,
  saveRecords,
} from '../../../dev/testing/storageFixtures';

const NEWER_VERSION_TEXT = JSON.stringify({ version: 2, data: createRecord(1) });
const INVALID_TEXTS = [
  ['truncated JSON', '{"version":1,"da'],
  ['JSON null', 'null'],
  ['a missing field', JSON.stringify({ version: 1, data: { session: createRecord(1).session } })],
  ['a newer version', NEWER_VERSION_TEXT],
];

function createRecording(files: FakeFileStorage) {
  return { fileUri: files.writeTemporaryFile('take.mp4', 'video'), durationS: 9, diskFull: false };
}

describe('save', () => {
  test('a record is loaded after a relaunch', async () => {
    const { sessions, keyValues } = createStorageHarness();
    await sessions.save(createRecord(0));
    expect(await createStorageHarness(keyValues).sessions.load('s0')).toEqual(createRecord(0));
  });

  test('scalars keep every bit and labels every character', async () => {
    const { sessions } = createStorageHarness();
    const { session, result } = createRecord(0);
    const scalars = fc.double({ min: 1e-9, max: 1e3, noNaN: true });
    await fc.assert(
      fc.asyncProperty(scalars, fc.string({ unit: 'binary' }), async (aimOffsetCm, label) => {
        const record = { session: { ...session, label }, result: { ...result, aimOffsetCm } };
        await sessions.save({ ...record, attempt: null });
        expect(await sessions.load('s0')).toMatchObject(record);
      }),
      { seed: 1 }
    );
  });

  test('path points are rounded to 0.1 mm', async () => {
    const { sessions } = createStorageHarness();
    const record = createRecord(0);
    const pathPoints = [{ x: 1.23456789, y: -0.00016, z: 24.99999 }];
    await sessions.save({ ...record, result: { ...record.result, pathPoints } });
    expect((await sessions.load('s0'))?.result.pathPoints).toEqual([
      { x: 1.2346, y: -0.0002, z: 25 },
    ]);
  });

  test('two concurrent saves of one record list it once', async () => {
    const { sessions } = createStorageHarness();
    await Promise.all([sessions.save(createRecord(0)), sessions.save(createRecord(0))]);
    expect(await listIds(sessions)).toEqual(['s0']);
  });

  test('a record saved again with another time and mode is listed only under those', async () => {
    const { sessions } = createStorageHarness();
    await saveRecords(sessions, 2);
    const record = createRecord(5, 'practice');
    await sessions.save({ ...record, session: { ...record.session, id: 's0' } });
    expect(await listIds(sessions)).toEqual(['s0', 's1']);
    expect(await listIds(sessions, 'read')).toEqual(['s1']);
  });

  test.each([5.5, 15, NaN])('Stimp %d is rejected without a write', async (stimp) => {
    const { sessions, keyValues } = createStorageHarness();
    const record = createRecord(0);
    const saving = sessions.save({ ...record, session: { ...record.session, stimp } });
    await expect(saving).rejects.toThrow('stimp');
    expect(keyValues.values.size).toBe(0);
  });

  test('a path with NaN is rejected, since it could not be read back', async () => {
    const record = createRecord(0);
    const result = { ...record.result, pathPoints: [{ x: NaN, y: 0, z: 0 }] };
    const { sessions } = createStorageHarness();
    await expect(sessions.save({ ...record, result })).rejects.toThrow('pathPoints');
  });

  test('a failed write does not block the writes queued after it', async () => {
    const { sessions, keyValues } = createStorageHarness();
    keyValues.shouldFailWrite = (key) => key === getSessionKey('s0');
    await Promise.allSettled([sessions.save(createRecord(0)), sessions.save(createRecord(1))]);
    expect(await listIds(sessions)).toEqual(['s1']);
  });

  test('a listener is notified of changes until it unsubscribes', async () => {
    const { sessions } = createStorageHarness();
    const listener = jest.fn();
    const unsubscribe = sessions.onChange(listener);
    await sessions.save(createRecord(0));
    unsubscribe();
    await sessions.remove('s0');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('queries', () => {
  test('a full last page has no cursor', async () => {
    const { sessions } = createStorageHarness();
    await saveRecords(sessions, 3);
    expect((await sessions.loadPage({ limit: 3 })).nextCursor).toBeNull();
  });

  test('a cursor stays valid after its session is removed', async () => {
    const { sessions } = createStorageHarness();
    await saveRecords(sessions, 4);
    const { nextCursor } = await sessions.loadPage({ limit: 2 });
    await sessions.remove('s2');
    const page = await sessions.loadPage({ limit: 2, cursor: nextCursor ?? undefined });
    expect(getIds(page.records)).toEqual(['s1', 's0']);
  });

  test.each([0, -1, 1.5, NaN])('the limit %d is rejected', async (limit) => {
    await expect(createStorageHarness().sessions.loadPage({ limit })).rejects.toThrow('limit');
  });

  test('countSince includes a session created exactly at the start', async () => {
    const { sessions } = createStorageHarness();
    await saveRecords(sessions, 5);
    expect(await sessions.countSince(new Date(createRecord(2).session.createdAt))).toBe(3);
  });

  test('an unreadable record does not hide the others', async () => {
    const { sessions, keyValues } = createStorageHarness();
    await saveRecords(sessions, 3);
    keyValues.shouldFailRead = (key) => key === getSessionKey('s1');
    expect(await listIds(sessions)).toEqual(['s2', 's0']);
  });

  test.each([
    ['every record', (key: string) => key.startsWith(getSessionKey(''))],
    ['every key', (key: string) => key !== ''],
    ['the whole storage', failAlways],
  ])('a page rejects, instead of being empty, when %s is unreadable', async (_, shouldFail) => {
    const { sessions, keyValues } = createStorageHarness();
    await saveRecords(sessions, 3);
    keyValues.shouldFailRead = shouldFail;
    await expect(listIds(sessions)).rejects.toThrow();
    keyValues.shouldFailRead = failNever;
    expect(await listIds(sessions)).toHaveLength(3);
  });
});

describe.each(INVALID_TEXTS)('a record with %s', (_, text) => {
  async function createHarnessWithInvalidRecord() {
    const harness = createStorageHarness();
    await saveRecords(harness.sessions, 3);
    harness.keyValues.values.set(getSessionKey('s1'), text);
    return harness;
  }

  test('is skipped, and the page is filled with older records', async () => {
    const { sessions } = await createHarnessWithInvalidRecord();
    expect(getIds((await sessions.loadPage({ limit: 2 })).records)).toEqual(['s2', 's0']);
  });

  test('is not counted', async () => {
    const { sessions } = await createHarnessWithInvalidRecord();
    expect(await sessions.countSince(new Date(0))).toBe(2);
  });

  test('is kept by queries and by remove', async () => {
    const { sessions, keyValues } = await createHarnessWithInvalidRecord();
    await listIds(sessions);
    await sessions.remove('s1');
    expect(keyValues.values.get(getSessionKey('s1'))).toBe(text);
  });

  test('is backed up before a save replaces it', async () => {
    const { sessions, keyValues } = await createHarnessWithInvalidRecord();
    await sessions.save(createRecord(1));
    expect(keyValues.values.get('breakline/backup/v1/session/s1/1')).toBe(text);
  });
});

describe('clips', () => {
  async function createHarnessWithClip() {
    const harness = createStorageHarness();
    await saveRecords(harness.sessions, 1);
    const clip = await harness.sessions.addClip('s0', createRecording(harness.files));
    return { ...harness, clip };
  }

  test('addClip moves the recording out of temporary storage', async () => {
    const { files, clip } = await createHarnessWithClip();
    expect([...files.contents]).toEqual([[clip.fileUri, 'video']]);
  });

  test('saving the record again keeps its clips', async () => {
    const { sessions, clip } = await createHarnessWithClip();
    await sessions.save(createRecord(0));
    expect((await sessions.load('s0'))?.clips).toEqual([clip]);
  });

  test('a clip is found after the path of the app container changes', async () => {
    const { keyValues, clip } = await createHarnessWithClip();
    const movedFiles = new FakeFileStorage('file:///updated');
    const movedUri = `file:///updated/${clip.id}.mp4`;
    movedFiles.contents.set(movedUri, 'video');
    const record = await createStorageHarness(keyValues, movedFiles).sessions.load('s0');
    expect(record?.clips).toEqual([{ ...clip, fileUri: movedUri }]);
  });

  test('remove deletes the clip files', async () => {
    const { sessions, files } = await createHarnessWithClip();
    await sessions.remove('s0');
    expect(files.contents.size).toBe(0);
  });

  test('remove ignores a missing clip file', async () => {
    const { sessions, files } = await createHarnessWithClip();
    files.contents.clear();
    await sessions.remove('s0');
    expect(await listIds(sessions)).toEqual([]);
  });

  test('addClip does not restore a removed session', async () => {
    const { sessions, files } = await createHarnessWithClip();
    await sessions.remove('s0');
    await expect(sessions.addClip('s0', createRecording(files))).rejects.toThrow('"s0" is absent');
  });
});

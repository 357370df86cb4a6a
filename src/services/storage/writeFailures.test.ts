import { MAX_PAGE_ENTRY_COUNT } from './PagedIndex';
import { INDEX_ROOT_KEY } from './keys';
import { FakeFileStorage, FakeKeyValueStorage } from '../../../dev/FakeStorage';
import {
  createRecord,
  createStorageHarness,
  failNever,
  getIds,
  listIds,
  saveRecords,
  type StorageHarness,
} from '../../../dev/testing/storageFixtures';

type Operation = (harness: StorageHarness) => Promise<unknown>;

const RECORDING = { fileUri: 'file:///cache/take.mp4', durationS: 9, diskFull: false };

/** The first two sessions have one clip each. */
async function createHarness(sessionCount: number): Promise<StorageHarness> {
  const harness = createStorageHarness();
  await saveRecords(harness.sessions, sessionCount);
  for (const id of ['s0', 's1'].slice(0, sessionCount)) {
    harness.files.contents.set(RECORDING.fileUri, `clip of ${id}`);
    await harness.sessions.addClip(id, RECORDING);
  }
  return harness;
}

/** A new launch on a copy of the data. */
function relaunch({ keyValues, files }: StorageHarness): StorageHarness {
  const copiedFiles = new FakeFileStorage();
  files.contents.forEach((content, uri) => copiedFiles.contents.set(uri, content));
  return createStorageHarness(new FakeKeyValueStorage(new Map(keyValues.values)), copiedFiles);
}

function setWriteFailure({ keyValues, files }: StorageHarness, shouldFail: () => boolean): void {
  keyValues.shouldFailWrite = shouldFail;
  files.shouldFailWrite = shouldFail;
}

/** Fails the write at `stepIndex` and every later one, as a crash does. */
async function interruptAt(initial: StorageHarness, operation: Operation, stepIndex: number) {
  const harness = relaunch(initial);
  let writeCount = 0;
  setWriteFailure(harness, () => writeCount++ >= stepIndex);
  const [{ status }] = await Promise.allSettled([operation(harness)]);
  setWriteFailure(harness, failNever);
  return { harness, isInterrupted: writeCount > stepIndex, isRejected: status === 'rejected' };
}

/** The state after an interruption at each write step of `operation`. */
async function interruptAtEveryStep(initial: StorageHarness, operation: Operation) {
  const results = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const result = await interruptAt(initial, operation, stepIndex);
    if (!result.isInterrupted) {
      return results;
    }
    results.push(result);
  }
}

/** Every listed record is stored, every stored record is listed, and the same for clip files. */
async function expectConsistency(harness: StorageHarness): Promise<void> {
  const { sessions, keyValues, files } = relaunch(harness);
  const { records } = await sessions.loadPage({ limit: 1000 });
  const storedIds = [...keyValues.values.keys()].flatMap((key) => key.split('/session/')[1] ?? []);
  const clipUris = records.flatMap(({ clips }) => clips.map(({ fileUri }) => fileUri));
  const storedUris = [...files.contents.keys()].filter((uri) => uri !== RECORDING.fileUri);
  expect(getIds(records).sort()).toEqual(storedIds.sort());
  expect(await sessions.countSince(new Date(0))).toBe(storedIds.length);
  expect(clipUris.sort()).toEqual(storedUris.sort());
}

describe.each([
  { name: 'the first save', sessionCount: 0, stepCount: 5 },
  { name: 'a save', sessionCount: 3, stepCount: 3 },
  { name: 'a save that splits an index page', sessionCount: MAX_PAGE_ENTRY_COUNT, stepCount: 4 },
])('$name', ({ sessionCount, stepCount }) => {
  const save: Operation = ({ sessions }) => sessions.save(createRecord(500));

  test('interrupted at any step rejects and leaves the sessions unchanged', async () => {
    const initial = await createHarness(sessionCount);
    const expectedIds = await listIds(initial.sessions);
    const results = await interruptAtEveryStep(initial, save);
    expect(results.map(({ isRejected }) => isRejected)).toEqual(Array(stepCount).fill(true));
    for (const { harness } of results) {
      await expectConsistency(harness);
      expect(await listIds(relaunch(harness).sessions)).toEqual(expectedIds);
    }
  });

  test('can be retried after a failure at any step', async () => {
    const initial = await createHarness(sessionCount);
    const expectedIds = ['s500', ...(await listIds(initial.sessions))];
    for (const { harness } of await interruptAtEveryStep(initial, save)) {
      await save(harness);
      expect(await listIds(relaunch(harness).sessions)).toEqual(expectedIds);
    }
  });
});

describe('addClip', () => {
  const addClip: Operation = ({ sessions }) => sessions.addClip('s0', RECORDING);

  async function interruptAddClip() {
    const initial = await createHarness(3);
    initial.files.contents.set(RECORDING.fileUri, 'new clip');
    return interruptAtEveryStep(initial, addClip);
  }

  test('interrupted at any step rejects and leaves the recording in place', async () => {
    const results = await interruptAddClip();
    expect(results.map(({ isRejected }) => isRejected)).toEqual([true, true]);
    for (const { harness } of results) {
      await expectConsistency(harness);
      expect(harness.files.contents.get(RECORDING.fileUri)).toBe('new clip');
    }
  });

  test('retried after a failure at any step attaches the clip once', async () => {
    for (const { harness } of await interruptAddClip()) {
      await addClip(harness);
      const record = await harness.sessions.load('s0');
      const contents = record?.clips.map(({ fileUri }) => harness.files.contents.get(fileUri));
      expect(contents).toEqual(['clip of s0', 'new clip']);
    }
  });
});

describe('remove', () => {
  const remove: Operation = ({ sessions }) => sessions.remove('s1');

  test('interrupted at any step rejects exactly when the session remains', async () => {
    const results = await interruptAtEveryStep(await createHarness(3), remove);
    expect(results.map(({ isRejected }) => isRejected)).toEqual([true, true, false, false]);
    for (const { harness, isRejected } of results) {
      await expectConsistency(harness);
      expect(await listIds(harness.sessions)).toEqual(
        isRejected ? ['s2', 's1', 's0'] : ['s2', 's0']
      );
    }
  });

  test('retried after a failure at any step deletes only the clip of its session', async () => {
    for (const { harness } of await interruptAtEveryStep(await createHarness(3), remove)) {
      await remove(harness);
      expect([...harness.files.contents.values()]).toEqual(['clip of s0']);
    }
  });
});

describe('deleteAll', () => {
  const deleteAll: Operation = ({ storage }) => storage.deleteAll();

  test('interrupted at any step rejects and lists whatever remains', async () => {
    const initial = await createHarness(3);
    const results = await interruptAtEveryStep(initial, deleteAll);
    expect(results).toHaveLength(1 + initial.keyValues.values.size);
    for (const { harness, isRejected } of results) {
      expect(isRejected).toBe(true);
      await expectConsistency(harness);
    }
  });

  test('retried after a failure at any step leaves no key or file', async () => {
    for (const { harness } of await interruptAtEveryStep(await createHarness(3), deleteAll)) {
      await deleteAll(harness);
      expect([...harness.keyValues.values, ...harness.files.contents]).toEqual([]);
    }
  });
});

test('an index rebuild interrupted at any step hides nothing', async () => {
  const initial = await createHarness(MAX_PAGE_ENTRY_COUNT);
  initial.keyValues.values.set(INDEX_ROOT_KEY, 'corrupt');
  const results = await interruptAtEveryStep(initial, ({ sessions }) => listIds(sessions));
  expect(results).toHaveLength(5);
  for (const { harness } of results) {
    await expectConsistency(harness);
  }
});

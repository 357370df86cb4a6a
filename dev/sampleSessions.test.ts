import { createSampleSessions } from './sampleSessions';
import { createStorageHarness, getIds, listIds } from './testing/storageFixtures';

import { findStrongestBias } from '~/core/practice/bias';
import { computeMean } from '~/core/statistics';

const records = createSampleSessions(40, 1);

test('storage accepts the records and lists them in the same order', async () => {
  const { sessions } = createStorageHarness();
  await Promise.all(records.map(sessions.save));
  expect(await listIds(sessions)).toEqual(getIds(records));
});

test('the golfer improves', () => {
  const totals = records.flatMap(({ attempt }) => attempt?.scoreTotal ?? []);
  expect(computeMean(totals.slice(0, 10))).toBeGreaterThan(computeMean(totals.slice(-10)) + 10);
});

test('the golfer under-reads', () => {
  expect(findStrongestBias(records)).toMatchObject({ direction: 'under' });
});

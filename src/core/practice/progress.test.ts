import { ACTUAL_READ, createPracticeRecord } from './fixtures/practiceRecords';
import { summarizeProgress } from './progress';

const PERFECT = createPracticeRecord(ACTUAL_READ);
const MISSED_DISTANCE = createPracticeRecord({ ...ACTUAL_READ, distanceM: 9 });
const READ_ONLY = { ...PERFECT, attempt: null };

test('sessions without an attempt give no summary', () => {
  expect(summarizeProgress([READ_ONLY])).toBeNull();
});

test('one attempt is its own trend and average', () => {
  expect(summarizeProgress([READ_ONLY, MISSED_DISTANCE])).toMatchObject({
    trend: [{ scores: { total: 80 } }],
    averages: { distance: 0, aim: 100, total: 80 },
    averagedCount: 1,
  });
});

test('the trend has the last 30 attempts, oldest first', () => {
  const dates = Array.from({ length: 40 }, (_, day) =>
    new Date(Date.UTC(2027, 0, day + 1)).toISOString()
  );
  const records = dates
    .map((date) => createPracticeRecord(ACTUAL_READ, ACTUAL_READ, date))
    .reverse();
  expect(summarizeProgress(records)?.trend.map(({ createdAt }) => createdAt)).toEqual(
    dates.slice(10)
  );
});

test('the averages cover the last 10 attempts', () => {
  const records = [...Array(7).fill(PERFECT), ...Array(9).fill(MISSED_DISTANCE)];
  expect(summarizeProgress(records)?.averages).toMatchObject({ distance: 70, total: 94 });
});

test('the best total is among the averaged attempts', () => {
  expect(summarizeProgress([...Array(10).fill(MISSED_DISTANCE), PERFECT])?.bestTotal).toBe(80);
});

test('the strongest dimension has the highest average', () => {
  const guess = {
    distanceM: 5,
    effectiveDistanceM: 4,
    frontBackSlopePct: 1,
    sideSlopePct: 2,
    aimOffsetCm: 0,
  };
  expect(summarizeProgress([createPracticeRecord(guess)])?.strongestDimension).toBe('side');
});

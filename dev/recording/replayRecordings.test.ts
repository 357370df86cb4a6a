import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { replayRecordings, type ReplayReport } from './replayRecordings';
import { writeRecording } from './writeRecording';
import { captureFrames, createDepthSensor } from '../simulation/depthSensor';
import { createRandom } from '../simulation/random';
import type { Scene } from '../simulation/scene';
import { createScanTrajectory } from '../simulation/trajectory';

const PUTT = { ball: { x: 0, z: 0 }, hole: { x: 0, z: -2 }, stimp: 10 };
/** Falls 2% to the right of the putt. */
const SCENE: Scene = {
  ...PUTT,
  green: { getHeight: (x) => -0.02 * x },
  hasFlagstick: true,
  person: null,
};

const directory = mkdtempSync(join(tmpdir(), 'replay-'));

function writePutt(putt: typeof PUTT): void {
  writeFileSync(join(directory, 'putt.json'), JSON.stringify(putt));
}

async function replay(count: number, persistCalibration = false): Promise<ReplayReport[]> {
  const reports: ReplayReport[] = [];
  await replayRecordings(Array(count).fill(directory), persistCalibration, (report) =>
    reports.push(report)
  );
  return reports;
}

beforeAll(() => {
  const random = createRandom(1);
  const sensor = createDepthSensor(SCENE, { rangeBias: -0.008, rollBias: 0.002 }, random);
  writeRecording(
    directory,
    captureFrames(sensor, createScanTrajectory(SCENE, 'roundTrip', random)),
    PUTT
  );
});

beforeEach(() => writePutt(PUTT));

afterAll(() => rmSync(directory, { recursive: true }));

test('a read is reported with every value', async () => {
  expect(await replay(1)).toEqual([
    {
      status: 'ok',
      distanceM: 2,
      effectiveDistanceM: expect.closeTo(2, 1),
      frontBackSlopePct: expect.closeTo(0, 0),
      sideSlopePct: expect.closeTo(2, 0),
      breakCm: expect.any(Number),
      aimOffsetCm: expect.closeTo(-20, -1),
      coveragePct: expect.any(Number),
      launchSpeedMps: expect.any(Number),
      aimUncertaintyCm: expect.any(Number),
      flatRollDistanceM: expect.any(Number),
      aimOffsetRangeCm: { min: expect.any(Number), max: expect.any(Number) },
    },
  ]);
});

test('a refusal is reported by its status alone', async () => {
  writePutt({ ...PUTT, hole: { x: 15, z: 0 } });
  expect(await replay(1)).toEqual([{ status: 'insufficientCoverage' }]);
});

test('recordings are independent by default', async () => {
  const [first, second] = await replay(2);
  expect(second).toEqual(first);
});

test('a persisted calibration narrows the interval of the next recording', async () => {
  const [first, second] = await replay(2, true);
  expect(second.aimUncertaintyCm).toBeLessThan(first.aimUncertaintyCm ?? NaN);
});

import { readRecording } from './readRecording';
import { createMemoryCalibrationStore, readPuttFromFrames } from '../simulation/readPuttFromFrames';

import type { ReadOutcome, ReadResult } from '~/core/putt/types';

const REPORTED_FIELDS = [
  'distanceM',
  'effectiveDistanceM',
  'frontBackSlopePct',
  'sideSlopePct',
  'breakCm',
  'aimOffsetCm',
  'coveragePct',
  'launchSpeedMps',
  'aimUncertaintyCm',
  'flatRollDistanceM',
  'aimOffsetRangeCm',
] as const satisfies readonly (keyof ReadResult)[];

export interface ReplayReport extends Partial<Pick<ReadResult, (typeof REPORTED_FIELDS)[number]>> {
  readonly status: ReadOutcome['status'];
}

function createReport(outcome: ReadOutcome): ReplayReport {
  if (outcome.status !== 'ok') {
    return { status: outcome.status };
  }
  const { result } = outcome.read;
  return {
    status: 'ok',
    ...Object.fromEntries(REPORTED_FIELDS.map((field) => [field, result[field]])),
  };
}

/**
 * Reports each recording in order. With `persistCalibration`, the recordings are consecutive scans
 * of one phone. Without it, each is the first scan of a new phone.
 */
export async function replayRecordings(
  directories: readonly string[],
  persistCalibration: boolean,
  onReport: (report: ReplayReport) => void
): Promise<void> {
  const sharedStore = createMemoryCalibrationStore();
  for (const directory of directories) {
    const recording = readRecording(directory);
    const store = persistCalibration ? sharedStore : createMemoryCalibrationStore();
    onReport(createReport(await readPuttFromFrames(recording.readFrames(), recording.putt, store)));
  }
}

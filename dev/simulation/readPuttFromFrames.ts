import { PlaybackFrameSource } from './PlaybackFrameSource';

import type { GroundPoint } from '~/core/geometry/types';
import { computeRead } from '~/core/putt/computeRead';
import type { ReadOutcome } from '~/core/putt/types';
import type { SensorFrame } from '~/core/sensor/types';
import { runSteps } from '~/core/steps';
import type { SensorCalibration } from '~/core/terrain/calibration';
import { createDepthScanner } from '~/services/scanner/createDepthScanner';
import type { ValueStore } from '~/services/storage/AppStorage';

export interface Putt {
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly stimp: number;
}

/** The calibration of a new phone, kept in memory. */
export function createMemoryCalibrationStore(): ValueStore<SensorCalibration> {
  let calibration: SensorCalibration | null = null;
  return {
    load: async () => calibration,
    save: async (value) => {
      calibration = value;
    },
  };
}

/** Runs one whole scan through the app's scanner and solver, which update `calibrationStore`. */
export async function readPuttFromFrames(
  frames: Iterable<SensorFrame>,
  putt: Putt,
  calibrationStore: ValueStore<SensorCalibration>
): Promise<ReadOutcome> {
  const frameSource = new PlaybackFrameSource();
  const scanner = createDepthScanner(frameSource, calibrationStore, async (steps) =>
    runSteps(steps)
  );
  await scanner.start();
  await frameSource.playFrames(frames);
  const surface = await scanner.estimateSurface(putt);
  await scanner.stop();
  return surface
    ? runSteps(computeRead({ surface, ...putt }))
    : { status: 'insufficientCoverage', coveragePct: 0, isSteepTerrain: false };
}

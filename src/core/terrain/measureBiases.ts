import type { BiasMeasurement, SensorCalibration } from './calibration';
import type { Steps } from '../steps';
import type { SurfaceFit } from './fit/fitSurface';
import { isDoubtful } from './fit/keyframeFit';
import { estimateBiases } from './fit/uncertainty';
import { forEachInSteps } from './forEachInSteps';
import type { Keyframe } from './frames/keyframe';

/** About 45 s, which holds a round trip of 10 m and bounds the time of the fit. */
const STRETCH_KEYFRAME_COUNT = 75;
const STRETCH_STEP_COUNT = 25;
const SECTOR_COUNT = 8;
/** Two square metres. */
const MIN_OPPOSED_SPAN_COUNT = 8;
const MAX_DOUBTFUL_KEYFRAME_SHARE = 0.1;
const KEYFRAMES_PER_STEP = 40;

/** The bit of the compass sector that `turns`, a fraction of a full turn, points into. */
function getSectorBit(turns: number): number {
  return 1 << (Math.round((turns + 1) * SECTOR_COUNT) % SECTOR_COUNT);
}

/** How many spans were seen from headings that are about opposite. */
function* countOpposedSpans(keyframes: readonly Keyframe[]): Steps<number> {
  const sectorsBySpan = new Map<number, number>();
  const opposedSpans = new Set<number>();
  yield* forEachInSteps(keyframes, KEYFRAMES_PER_STEP, ({ heading, patches }) => {
    const turns = Math.atan2(heading.z, heading.x) / (2 * Math.PI);
    const sector = getSectorBit(turns);
    const opposedSectors =
      getSectorBit(turns + 3 / 8) | getSectorBit(turns + 4 / 8) | getSectorBit(turns + 5 / 8);
    for (const { span } of patches) {
      const sectors = sectorsBySpan.get(span) ?? 0;
      sectorsBySpan.set(span, sectors | sector);
      if (sectors & opposedSectors) {
        opposedSpans.add(span);
      }
    }
  });
  return opposedSpans.size;
}

/** The stretch of one epoch that saw most ground from opposite headings. Null without enough. */
export function* selectCalibrationKeyframes(
  keyframes: readonly Keyframe[]
): Steps<Keyframe[] | null> {
  let best: Keyframe[] | null = null;
  let bestCount = MIN_OPPOSED_SPAN_COUNT - 1;
  for (let end = keyframes.length; end > 0; end -= STRETCH_STEP_COUNT) {
    const stretch = keyframes
      .slice(Math.max(0, end - STRETCH_KEYFRAME_COUNT), end)
      .filter(({ epoch }) => epoch === keyframes[end - 1].epoch);
    const count = yield* countOpposedSpans(stretch);
    if (count > bestCount) {
      best = stretch;
      bestCount = count;
    }
  }
  return best;
}

/** Null when the scan is inconsistent. `fit` must have every keyframe free. */
export function* measureBiases(
  fit: SurfaceFit,
  prior: SensorCalibration
): Steps<BiasMeasurement | null> {
  const fits = Array.from(fit.keyframeFits.values());
  if (fits.filter(isDoubtful).length > MAX_DOUBTFUL_KEYFRAME_SHARE * fits.length) {
    return null;
  }
  return { prior, posterior: yield* estimateBiases(fit, prior), noiseScale: fit.noiseScales.pose };
}

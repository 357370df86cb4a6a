import { createCircle, createRayFan, getMeanRadius, RAY_COUNT, type Ellipse } from './ellipse';
import { fitOutline, type EdgePoints, type OutlineFit } from './fitOutline';
import { sampleRay, selectLevel, type Pyramid } from './pyramid';
import type { Seed } from './seeds';
import { CHROMA_WEIGHT, type Color } from './turfColor';
import type { MarkerKind } from '../types';

/** The outline that an object would have if it were of this `kind`. */
export interface Outline extends OutlineFit {
  readonly kind: MarkerKind;
  readonly turf: Color;
  /** Between the centre and the turf, in luma levels. */
  readonly contrast: number;
  readonly edges: EdgePoints;
}

/** Rays are sampled out to about twice the radius of the previous estimate. */
const SAMPLE_COUNT = 15;
const SAMPLE_SPACING = 0.15;
const SAMPLE_FACTORS = Array.from({ length: SAMPLE_COUNT }, (_, n) => (n + 1) * SAMPLE_SPACING);
const INITIAL_RADIUS_CELLS = 2;
/** The innermost samples of each ray, which are taken to lie inside the object. */
const CORE_SAMPLE_COUNT = 2;
const MIN_RADIUS_PX = 1.2;
const MIN_FIRST_PASS_SUPPORT = 0.25;

const KIND_RULES = {
  /** Darker than turf is the ball's own shadow, which must stay outside the outline. */
  ball: { shape: 'circle', darkWeight: -0.7, thresholdFraction: 0.3, maxThreshold: Infinity },
  /** Soil differs much less from turf than the liner next to it, so the threshold stays low. */
  hole: { shape: 'ellipse', darkWeight: 1.3, thresholdFraction: 0.3, maxThreshold: 24 },
} as const;

/** Two passes: the first finds the object around `seed`, the second measures it from its centre. */
export function traceOutline(pyramid: Pyramid, seed: Seed, kind: MarkerKind): Outline | null {
  const guess = createCircle(seed.x, seed.y, INITIAL_RADIUS_CELLS * seed.cellSize);
  const first = refineOutline(pyramid, guess, kind);
  return first && first.support >= MIN_FIRST_PASS_SUPPORT
    ? refineOutline(pyramid, first.ellipse, kind)
    : null;
}

function refineOutline(pyramid: Pyramid, guess: Ellipse, kind: MarkerKind): Outline | null {
  const rules = KIND_RULES[kind];
  const level = selectLevel(pyramid, 1.5 * SAMPLE_SPACING * getMeanRadius(guess));
  const fan = createRayFan(guess, 0);
  const colors = new Float32Array(3 * RAY_COUNT * SAMPLE_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const offset = 3 * ray * SAMPLE_COUNT;
    sampleRay(level, guess.x, guess.y, fan.x[ray], fan.y[ray], SAMPLE_FACTORS, colors, offset);
  }
  const turf = {
    luma: getMedianAtRayEnds(colors, 3, 0),
    cb: getMedianAtRayEnds(colors, 3, 1),
    cr: getMedianAtRayEnds(colors, 3, 2),
  };
  const contrasts = computeTurfContrasts(colors, turf, rules.darkWeight);
  const noise = Math.max(0, getMedianAtRayEnds(contrasts, 1, 0));
  const contrast = getCoreMean(contrasts);
  const margin = rules.thresholdFraction * (contrast - noise);
  if (margin <= 0) {
    return null;
  }
  const threshold = 1.3 * noise + Math.min(margin, rules.maxThreshold);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const factor = (locateEdge(contrasts, ray * SAMPLE_COUNT, threshold) + 1) * SAMPLE_SPACING;
    fan.x[ray] *= factor;
    fan.y[ray] *= factor;
  }
  const edges = { ...fan, originX: guess.x, originY: guess.y };
  const fit = fitOutline(edges, rules.shape);
  const maxRadius = 1.2 * SAMPLE_COUNT * SAMPLE_SPACING * guess.majorRadius;
  return fit && fit.ellipse.minorRadius >= MIN_RADIUS_PX && fit.ellipse.majorRadius <= maxRadius
    ? { ...fit, kind, turf, contrast, edges }
    : null;
}

function getMedianAtRayEnds(samples: Float32Array, channelCount: number, channel: number): number {
  const values = new Float32Array(RAY_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    values[ray] = samples[((ray + 1) * SAMPLE_COUNT - 1) * channelCount + channel];
  }
  return values.sort()[RAY_COUNT / 2];
}

function getCoreMean(contrasts: Float32Array): number {
  let sum = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    for (let sample = 0; sample < CORE_SAMPLE_COUNT; sample++) {
      sum += contrasts[ray * SAMPLE_COUNT + sample];
    }
  }
  return sum / (RAY_COUNT * CORE_SAMPLE_COUNT);
}

function computeTurfContrasts(colors: Float32Array, turf: Color, darkWeight: number): Float32Array {
  const { abs } = Math;
  const { luma, cb, cr } = turf;
  const contrasts = new Float32Array(RAY_COUNT * SAMPLE_COUNT);
  for (let sample = 0; sample < RAY_COUNT * SAMPLE_COUNT; sample++) {
    const lumaChange = colors[3 * sample] - luma;
    const chromaChange = abs(colors[3 * sample + 1] - cb) + abs(colors[3 * sample + 2] - cr);
    contrasts[sample] =
      (lumaChange > 0 ? lumaChange : -darkWeight * lumaChange) + CHROMA_WEIGHT * chromaChange;
  }
  return contrasts;
}

/** The fractional sample index at which one ray passes from object to turf, or NaN. */
function locateEdge(contrasts: Float32Array, offset: number, threshold: number): number {
  // The best step function: samples above the threshold vote to extend the object, others to end it.
  let votes = 0;
  let bestVotes = 0;
  let lastInside = -1;
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const vote = contrasts[offset + sample] / threshold - 1;
    votes += vote > 1 ? 1 : vote > 0 ? vote : vote > -1 ? 2.5 * vote : -2.5;
    if (votes > bestVotes) {
      bestVotes = votes;
      lastInside = sample;
    }
  }
  if (lastInside < 0 || lastInside === SAMPLE_COUNT - 1) {
    return NaN;
  }
  // Blur is symmetric, so the true edge is where the contrast has fallen to half its inner value.
  let innerContrast = 0;
  for (let sample = Math.max(0, lastInside - 2); sample <= lastInside; sample++) {
    innerContrast = Math.max(innerContrast, contrasts[offset + sample]);
  }
  const edgeContrast = Math.max(threshold, innerContrast / 2);
  while (contrasts[offset + lastInside] < edgeContrast) {
    lastInside--;
  }
  const inside = contrasts[offset + lastInside];
  return lastInside + (inside - edgeContrast) / (inside - contrasts[offset + lastInside + 1]);
}

import { createRayFan, getMeanRadius, getRelativeRadius, RAY_COUNT } from './ellipse';
import { sampleRay, selectLevel, type Pyramid } from './pyramid';
import type { Outline } from './traceOutline';

/** Multiples of the outline's radius: the interior, the edge, then the surrounding ground. */
const SAMPLE_FACTORS = [0.15, 0.42, 0.66, 0.86, 1.04, 1.22, 1.5, 1.9, 2.5, 3.4, 5];
const COLOR_FEATURE_COUNT = 3 * SAMPLE_FACTORS.length;
const RAY_SHAPE_FEATURE_COUNT = 3;
const SHARED_FEATURE_COUNT = 8;
export const FEATURE_COUNT = COLOR_FEATURE_COUNT + RAY_SHAPE_FEATURE_COUNT + SHARED_FEATURE_COUNT;

/** Added to the turf's luma before dividing by it, so that noise on dark turf stays small. */
const EXPOSURE_FLOOR = 40;
const CHROMA_GAIN = 3;
const MAX_EDGE_ERROR = 0.5;

/**
 * One row of `FEATURE_COUNT` values per ray, clockwise from `upAngleRad`. Colours are relative to
 * the turf and distances to the outline, which removes exposure, scale and foreshortening.
 */
export function describeOutline(
  pyramid: Pyramid,
  outline: Outline,
  upAngleRad: number
): Float32Array {
  const { ellipse, turf } = outline;
  const level = selectLevel(pyramid, 0.25 * getMeanRadius(ellipse));
  const fan = createRayFan(ellipse, upAngleRad);
  const edgeErrors = computeEdgeErrors(outline, upAngleRad);
  const sharedFeatures = describeWholeOutline(outline, upAngleRad);
  const { luma, cb, cr } = turf;
  const lumaScale = 1 / (luma + EXPOSURE_FLOOR);
  const chromaScale = CHROMA_GAIN * lumaScale;
  const features = new Float32Array(RAY_COUNT * FEATURE_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const start = ray * FEATURE_COUNT;
    const end = start + COLOR_FEATURE_COUNT;
    sampleRay(level, ellipse.x, ellipse.y, fan.x[ray], fan.y[ray], SAMPLE_FACTORS, features, start);
    for (let offset = start; offset < end; offset += 3) {
      features[offset] = (features[offset] - luma) * lumaScale * 2;
      features[offset + 1] = (features[offset + 1] - cb) * chromaScale;
      features[offset + 2] = (features[offset + 2] - cr) * chromaScale;
    }
    const angleRad = (2 * Math.PI * ray) / RAY_COUNT;
    features[end] = Math.cos(angleRad);
    features[end + 1] = Math.abs(Math.sin(angleRad)) - 0.6;
    features[end + 2] = edgeErrors[ray];
    features.set(sharedFeatures, end + RAY_SHAPE_FEATURE_COUNT);
  }
  return features;
}

/** How far the traced edge lies outside the outline, per ray. A ray without an edge is far outside. */
function computeEdgeErrors({ edges, ellipse }: Outline, upAngleRad: number): Float32Array {
  const errors = new Float32Array(RAY_COUNT);
  const shift = Math.round((upAngleRad / (2 * Math.PI) + 1) * RAY_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const edge = (ray + shift) % RAY_COUNT;
    const error =
      getRelativeRadius(ellipse, edges.originX + edges.x[edge], edges.originY + edges.y[edge]) - 1;
    errors[ray] = 4 * (error < MAX_EDGE_ERROR ? Math.max(error, -MAX_EDGE_ERROR) : MAX_EDGE_ERROR);
  }
  return errors;
}

/** Each value is scaled to about -1 to 1. */
function describeWholeOutline({ ellipse, support, turf }: Outline, upAngleRad: number): number[] {
  const flatness = 1 - ellipse.minorRadius / ellipse.majorRadius;
  // A circle on the ground appears with its major axis across the up direction.
  const doubleTiltRad = 2 * (ellipse.angleRad - upAngleRad);
  const exposure = turf.luma + EXPOSURE_FLOOR;
  return [
    4 * (support - 0.7),
    3 * (flatness - 0.3),
    -2 * flatness * Math.cos(doubleTiltRad),
    3 * flatness * Math.abs(Math.sin(doubleTiltRad)),
    Math.min(Math.log2(ellipse.majorRadius / 7), 1),
    turf.luma / 50 - 2,
    (6 * turf.cb) / exposure + 1,
    (6 * turf.cr) / exposure + 0.5,
  ];
}

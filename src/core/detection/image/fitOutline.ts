import { RAY_COUNT, type Ellipse } from './ellipse';

/** One point per ray, relative to an origin inside the outline. NaN where a ray has no edge. */
export interface EdgePoints {
  readonly originX: number;
  readonly originY: number;
  readonly x: Float64Array;
  readonly y: Float64Array;
}

export interface OutlineFit {
  readonly ellipse: Ellipse;
  /** From 0 to 1, which means that the edge of every ray lies exactly on the ellipse. */
  readonly support: number;
}

/**
 * The conic is c0 (x² + y²) + c1 x + c2 y + c3 (x² - y²) + c4 xy = 1, so a circle is its first three
 * terms. `arcLength` is the number of consecutive rays that determine it well.
 */
const SHAPES = {
  circle: { termCount: 3, arcLength: 12 },
  ellipse: { termCount: 5, arcLength: 15 },
};
const MAX_TERM_COUNT = 5;
const ARC_COUNT = 6;
const MIN_POINT_COUNT = 8;
/** An inlier is within this many pixels plus this fraction of its radius: grass frays an edge. */
const TOLERANCE_PX = 0.6;
const RELATIVE_TOLERANCE = 0.09;

/**
 * A shadow, a flagstick or a neighbouring object spoils consecutive rays. So this fits several arcs,
 * keeps the one that most points agree with, and refits to those points.
 */
export function fitOutline(points: EdgePoints, shape: keyof typeof SHAPES): OutlineFit | null {
  const { termCount, arcLength } = SHAPES[shape];
  const terms = computeTerms(points);
  let bestWeights: Float64Array = new Float64Array(RAY_COUNT);
  let bestSupport = 0;
  for (let arc = 0; arc < ARC_COUNT; arc++) {
    const weights = new Float64Array(RAY_COUNT);
    for (let step = 0; step < arcLength; step++) {
      const ray = ((arc * RAY_COUNT) / ARC_COUNT + step) % RAY_COUNT;
      weights[ray] = Number.isNaN(points.x[ray]) ? 0 : 1;
    }
    const support = weighInliers(terms, solveConic(terms, weights, termCount), weights);
    if (support > bestSupport) {
      bestSupport = support;
      bestWeights = weights;
    }
  }
  weighInliers(terms, solveConic(terms, bestWeights, termCount), bestWeights);
  const conic = solveConic(terms, bestWeights, termCount);
  const support = weighInliers(terms, conic, bestWeights);
  return support > 0 ? { ellipse: convertToEllipse(conic, points), support } : null;
}

function computeTerms(points: EdgePoints): Float64Array {
  const terms = new Float64Array(RAY_COUNT * MAX_TERM_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const x = points.x[ray];
    const y = points.y[ray];
    const offset = ray * MAX_TERM_COUNT;
    terms[offset] = x * x + y * y;
    terms[offset + 1] = x;
    terms[offset + 2] = y;
    terms[offset + 3] = x * x - y * y;
    terms[offset + 4] = x * y;
  }
  return terms;
}

/** Weighted least squares by Gaussian elimination. All zeros when too few points have a weight. */
function solveConic(terms: Float64Array, weights: Float64Array, termCount: number): Float64Array {
  const normal = new Float64Array(termCount * termCount);
  const conic = new Float64Array(MAX_TERM_COUNT);
  let pointCount = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    if (weights[ray] > 0) {
      pointCount++;
      const offset = ray * MAX_TERM_COUNT;
      for (let row = 0; row < termCount; row++) {
        const weightedTerm = weights[ray] * terms[offset + row];
        conic[row] += weightedTerm;
        for (let column = row; column < termCount; column++) {
          normal[row * termCount + column] += weightedTerm * terms[offset + column];
        }
      }
    }
  }
  if (pointCount < MIN_POINT_COUNT) {
    return conic.fill(0);
  }
  // The matrix is symmetric and positive definite: its upper triangle suffices, without pivoting.
  for (let pivot = 0; pivot < termCount; pivot++) {
    for (let row = pivot + 1; row < termCount; row++) {
      const factor = normal[pivot * termCount + row] / normal[pivot * termCount + pivot];
      conic[row] -= factor * conic[pivot];
      for (let column = row; column < termCount; column++) {
        normal[row * termCount + column] -= factor * normal[pivot * termCount + column];
      }
    }
  }
  for (let row = termCount - 1; row >= 0; row--) {
    for (let column = row + 1; column < termCount; column++) {
      conic[row] -= normal[row * termCount + column] * conic[column];
    }
    conic[row] /= normal[row * termCount + row];
  }
  return conic;
}

/** Writes a weight per point, falling with its radial error. Returns their mean; 0 for no ellipse. */
function weighInliers(terms: Float64Array, conic: Float64Array, weights: Float64Array): number {
  const { sqrt } = Math;
  const isEllipse = conic[0] > Math.hypot(conic[3], conic[4] / 2);
  let weightSum = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const offset = ray * MAX_TERM_COUNT;
    const quadratic =
      conic[0] * terms[offset] + conic[3] * terms[offset + 3] + conic[4] * terms[offset + 4];
    const linear = conic[1] * terms[offset + 1] + conic[2] * terms[offset + 2];
    // The multiple of the point that lies on the conic.
    const scale = 2 / (linear + sqrt(linear * linear + 4 * quadratic));
    const radius = sqrt(terms[offset]);
    const error = (radius * (1 - scale)) / (TOLERANCE_PX + RELATIVE_TOLERANCE * radius * scale);
    const weight = isEllipse && error * error < 1 ? 1 - error * error : 0;
    weights[ray] = weight;
    weightSum += weight;
  }
  return weightSum / RAY_COUNT;
}

function convertToEllipse(conic: Float64Array, { originX, originY }: EdgePoints): Ellipse {
  const xx = conic[0] + conic[3];
  const yy = conic[0] - conic[3];
  const xy = conic[4];
  const determinant = 4 * xx * yy - xy * xy;
  const x = (xy * conic[2] - 2 * yy * conic[1]) / determinant;
  const y = (xy * conic[1] - 2 * xx * conic[2]) / determinant;
  const level = 1 - (conic[1] * x + conic[2] * y) / 2;
  const eigenvalueSpread = Math.hypot(conic[3], xy / 2);
  return {
    x: originX + x,
    y: originY + y,
    majorRadius: Math.sqrt(level / (conic[0] - eigenvalueSpread)),
    minorRadius: Math.sqrt(level / (conic[0] + eigenvalueSpread)),
    angleRad: Math.atan2(-xy, yy - xx) / 2,
  };
}

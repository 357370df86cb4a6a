import { createRandom, type Random } from './random';

import type { GroundPoint } from '~/core/geometry/types';
import type { GroundBounds } from '~/core/terrain/grid';

/** The true ground. It has a height everywhere, also beyond the putting surface. */
export interface Green {
  getHeight(x: number, z: number): number;
}

/** A green whose putting surface has an outline. */
export interface BoundedGreen extends Green {
  /** Encloses the putting surface. */
  readonly bounds: GroundBounds;
  containsPoint(point: GroundPoint): boolean;
}

type HeightFunction = Green['getHeight'];

/** Procedural greens are discs of 450 m² around the origin. */
const GREEN_RADIUS_M = 12;

/** These ranges give the slopes (median about 2%) and curvatures of surveyed greens. */
const BASE_SLOPE_RANGE = [0.005, 0.022] as const;
const WAVE_COUNT = 8;
const WAVELENGTH_RANGE_M = [4, 24] as const;
const REFERENCE_WAVELENGTH_M = 10;
const WAVE_SLOPE_RANGE = [0.0035, 0.009] as const;

const TIER_PROBABILITY = 1 / 3;
const TIER_HEIGHT_RANGE_M = [0.08, 0.25] as const;
const TIER_PEAK_SLOPE_RANGE = [0.04, 0.08] as const;
const TIER_MAX_OFFSET_M = 4;
const TIER_MAX_CURVATURE_PER_M = 0.04;

const GRADIENT_STEP_M = 0.05;

export function drawDirection(random: Random): GroundPoint {
  const angleRad = random.drawUniform(0, 2 * Math.PI);
  return { x: Math.cos(angleRad), z: Math.sin(angleRad) };
}

function createBasePlane(random: Random): HeightFunction {
  const direction = drawDirection(random);
  const slope = random.drawUniform(...BASE_SLOPE_RANGE);
  return (x, z) => slope * (direction.x * x + direction.z * z);
}

/** A sum of plane waves, one per interval of the logarithmic wavelength range. */
function createUndulation(random: Random): HeightFunction {
  const [minWavelengthM, maxWavelengthM] = WAVELENGTH_RANGE_M;
  const referenceSlope = random.drawUniform(...WAVE_SLOPE_RANGE);
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => {
    const exponent = random.drawUniform(index, index + 1) / WAVE_COUNT;
    const wavelengthM = minWavelengthM * (maxWavelengthM / minWavelengthM) ** exponent;
    const wavenumber = (2 * Math.PI) / wavelengthM;
    const direction = drawDirection(random);
    return {
      wavenumberX: wavenumber * direction.x,
      wavenumberZ: wavenumber * direction.z,
      phaseRad: random.drawUniform(0, 2 * Math.PI),
      amplitudeM: (referenceSlope * Math.sqrt(wavelengthM / REFERENCE_WAVELENGTH_M)) / wavenumber,
    };
  });
  return (x, z) => {
    let heightM = 0;
    for (let index = 0; index < WAVE_COUNT; index++) {
      const { amplitudeM, wavenumberX, wavenumberZ, phaseRad } = waves[index];
      heightM += amplitudeM * Math.sin(wavenumberX * x + wavenumberZ * z + phaseRad);
    }
    return heightM;
  };
}

/** A logistic step along a parabola that crosses the green. */
function createTier(random: Random): HeightFunction {
  const normal = drawDirection(random);
  const offsetM = random.drawUniform(-TIER_MAX_OFFSET_M, TIER_MAX_OFFSET_M);
  const curvaturePerM = random.drawUniform(-TIER_MAX_CURVATURE_PER_M, TIER_MAX_CURVATURE_PER_M);
  const heightM = random.drawUniform(...TIER_HEIGHT_RANGE_M);
  const scaleM = heightM / (4 * random.drawUniform(...TIER_PEAK_SLOPE_RANGE));
  return (x, z) => {
    const alongM = normal.x * z - normal.z * x;
    const acrossM = normal.x * x + normal.z * z - offsetM - (curvaturePerM * alongM * alongM) / 2;
    return heightM / (1 + Math.exp(-acrossM / scaleM));
  };
}

/** A tilted, undulating green around the origin. One seed in three has a tier. */
export function createProceduralGreen(seed: number): BoundedGreen {
  const random = createRandom(seed);
  const getPlaneHeight = createBasePlane(random);
  const getUndulationHeight = createUndulation(random);
  const getTierHeight = random.drawBoolean(TIER_PROBABILITY) ? createTier(random) : () => 0;
  return {
    bounds: {
      minX: -GREEN_RADIUS_M,
      maxX: GREEN_RADIUS_M,
      minZ: -GREEN_RADIUS_M,
      maxZ: GREEN_RADIUS_M,
    },
    containsPoint: ({ x, z }) => Math.hypot(x, z) <= GREEN_RADIUS_M,
    getHeight: (x, z) => getPlaneHeight(x, z) + getUndulationHeight(x, z) + getTierHeight(x, z),
  };
}

/** The steepest slope at a point. */
export function computeSlopePct(green: Green, { x, z }: GroundPoint): number {
  const riseX = green.getHeight(x + GRADIENT_STEP_M, z) - green.getHeight(x - GRADIENT_STEP_M, z);
  const riseZ = green.getHeight(x, z + GRADIENT_STEP_M) - green.getHeight(x, z - GRADIENT_STEP_M);
  return (100 * Math.hypot(riseX, riseZ)) / (2 * GRADIENT_STEP_M);
}

import { COLORS } from './colorRanges';
import { drawAngleRad, drawChoice, drawColor, drawLogUniform } from './randomValues';
import type { CameraResponse, Light, Rgb, Turf } from './stage';
import type { Random } from '../random';

/** A mown green, or now and then a putting mat. */
export function createGreenTurf(random: Random): Turf {
  const colorRange = drawChoice(random, [
    [COLORS.grass, 6],
    [COLORS.dullGrass, 1.5],
    [COLORS.mat, 3],
  ]);
  const isNatural = colorRange !== COLORS.mat;
  return {
    albedo: drawColor(random, colorRange),
    dryAlbedo: drawColor(random, COLORS.straw),
    dryness: isNatural && random.drawBoolean(0.5) ? drawLogUniform(random, 0.005, 0.1) : 0,
    bladeWidthM: drawLogUniform(random, 0.0005, 0.002),
    bladeContrast: drawLogUniform(random, 0.04, 0.55),
    mottleContrast: drawLogUniform(random, 0.02, 0.22),
    mottleSizeM: drawLogUniform(random, 0.006, 0.06),
    stretch: 1,
    stripeContrast: random.drawBoolean(0.4) ? random.drawUniform(0.08, 0.5) : 0,
    stripeWidthM: random.drawUniform(0.25, 0.8),
    stripeAngleRad: drawAngleRad(random),
    heightM: random.drawUniform(0, 0.006),
    textureOffset: random.drawUniform(0, 2000),
  };
}

/** Long or patchy grass. */
export function createRoughTurf(random: Random): Turf {
  return {
    ...createGreenTurf(random),
    albedo: drawColor(random, random.drawBoolean(0.7) ? COLORS.grass : COLORS.dullGrass),
    dryness: drawLogUniform(random, 0.005, 0.35),
    bladeWidthM: drawLogUniform(random, 0.0015, 0.008),
    bladeContrast: random.drawUniform(0.3, 0.9),
    mottleContrast: random.drawUniform(0.1, 0.55),
    heightM: random.drawUniform(0.005, 0.028),
  };
}

/** From overcast to a low, hard sun, with or without the shade of trees. */
export function createLight(random: Random): Light {
  const sunStrength = random.drawBoolean(0.62)
    ? drawLogUniform(random, 2, 18)
    : random.drawUniform(0, 1);
  const elevationRad = random.drawUniform(0.28, 1.25);
  const azimuthRad = drawAngleRad(random);
  const warmth = random.drawUniform(0, 0.22);
  const blueness = random.drawUniform(0, sunStrength > 1 ? 0.35 : 0.15);
  return {
    sunDirection: {
      x: Math.cos(elevationRad) * Math.cos(azimuthRad),
      y: Math.sin(elevationRad),
      z: Math.cos(elevationRad) * Math.sin(azimuthRad),
    },
    sun: [sunStrength * (1 + warmth), sunStrength, sunStrength * (1 - 1.3 * warmth)],
    sky: [1 - 0.7 * blueness, 1, 1 + blueness],
    shadeShare: sunStrength < 5 && random.drawBoolean(0.35) ? random.drawUniform(0.2, 0.9) : 0,
    shadeSizeM: drawLogUniform(random, 0.06, 1),
  };
}

export function createCameraResponse(random: Random): CameraResponse {
  const whiteBalance: Rgb = [
    Math.exp(random.drawNormal(0.06)),
    1,
    Math.exp(random.drawNormal(0.1)),
  ];
  const motionPx = random.drawBoolean(0.12) ? random.drawUniform(1, 4) : 0;
  const motionAngleRad = drawAngleRad(random);
  return {
    turfExposure: random.drawUniform(0.22, 0.74) ** 2.2,
    whiteBalance,
    saturation: random.drawUniform(0.75, 1.15),
    contrast: random.drawUniform(0.95, 1.45),
    shoulder: random.drawUniform(0, 0.7),
    blackLevel: random.drawUniform(-30, 12),
    blurPx: random.drawUniform(0, 0.8),
    motionBlur: {
      columns: motionPx * Math.cos(motionAngleRad),
      rows: motionPx * Math.sin(motionAngleRad),
    },
    sharpening: random.drawBoolean(0.5) ? random.drawUniform(0, 2.6) : 0,
    noiseLevel: drawLogUniform(random, 0.4, 4),
  };
}

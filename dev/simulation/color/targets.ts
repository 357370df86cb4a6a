import { COLORS } from './colorRanges';
import {
  drawAngleRad,
  drawChoice,
  drawColor,
  drawLogUniform,
  type ColorRange,
} from './randomValues';
import { createDisc, createSphere, createStick, GROUND_ORIGIN } from './shapes';
import type { Cup, Decal, Model, Solid } from './stage';
import type { Random } from '../random';

import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '~/core/dimensions';

const BALL_RADIUS_M = BALL_DIAMETER_M / 2;
const FLAGSTICK_HEIGHT_M = 2.1;

/** A ball, mostly white, yellow or orange, whose lowest point is at `bottomY`. */
export function createBall(random: Random, bottomY = 0): Model {
  const colorRange = drawChoice<ColorRange>(random, [
    [COLORS.white, 7.5],
    [COLORS.offWhite, 0.3],
    [COLORS.yellowBall, 1.1],
    [COLORS.orangeBall, 1],
    [COLORS.vivid, 0.4],
  ]);
  const [x, y, z] = [random.drawNormal(1), random.drawNormal(1), random.drawNormal(1)];
  const length = Math.hypot(x, y, z);
  const center = { x: 0, y: bottomY + BALL_RADIUS_M, z: 0 };
  const ball: Solid = {
    ...createSphere(center, BALL_RADIUS_M, drawColor(random, colorRange)),
    yawRad: drawAngleRad(random),
    mottleContrast: random.drawUniform(0, 0.1),
    gloss: random.drawUniform(0, 0.6),
    logo: {
      direction: { x: x / length, y: y / length, z: z / length },
      radiusRad: random.drawUniform(0, 0.4),
      albedo: drawColor(random, random.drawBoolean(0.6) ? COLORS.grey : COLORS.any),
    },
  };
  return { solids: [ball] };
}

/** A cup that is dark, soil-edged above a liner, or white up to the rim. */
export function createHole(random: Random, hasFlagstick: boolean): Model & { readonly cup: Cup } {
  const [linerColor, hasSoil] = drawChoice<readonly [ColorRange, boolean]>(random, [
    [[COLORS.white, true], 3],
    [[COLORS.offWhite, true], 1],
    [[COLORS.grey, true], 1.2],
    [[COLORS.soil, true], 0.8],
    [[COLORS.black, true], 1],
    [[COLORS.black, false], 0.9],
    [[COLORS.white, false], 1.7],
    [[COLORS.offWhite, false], 1.2],
  ]);
  const linerAlbedo = drawColor(random, linerColor);
  const isShallow = !hasSoil && random.drawBoolean(0.2);
  const cup: Cup = {
    depthM: isShallow ? random.drawUniform(0.01, 0.05) : random.drawUniform(0.08, 0.18),
    soilDepthM: hasSoil ? random.drawUniform(0.012, 0.045) : random.drawUniform(-0.005, 0.005),
    soilAlbedo: drawColor(random, random.drawBoolean(0.9) ? COLORS.soil : COLORS.sand),
    linerAlbedo,
    floorAlbedo: random.drawBoolean(0.65) ? linerAlbedo : drawColor(random, COLORS.grey),
    socketRadiusM: isShallow ? 0 : random.drawUniform(0.008, 0.022),
    frayM: random.drawUniform(0, hasSoil ? 0.005 : 0.002),
    lightFalloff: hasSoil ? random.drawUniform(0.1, 0.8) : random.drawUniform(0.5, 1.5),
  };
  return {
    cup,
    decals: random.drawBoolean(hasSoil ? 0.2 : 0.1) ? [createRim(random, hasSoil)] : [],
    solids: hasFlagstick ? [createFlagstick(random)] : [],
  };
}

/** Worn grass around a cut cup, or the plastic ring of a cup in a mat. */
function createRim(random: Random, isWorn: boolean): Decal {
  const radiusM = (HOLE_DIAMETER_M / 2) * random.drawUniform(1, 1.14);
  return isWorn
    ? { ...createDisc(radiusM, drawColor(random, COLORS.straw)), softness: 0.2, roughness: 0.08 }
    : createDisc(radiusM, drawColor(random, COLORS.white));
}

function createFlagstick(random: Random): Solid {
  const colorRange = drawChoice<ColorRange>(random, [
    [COLORS.white, 4],
    [COLORS.dandelion, 2],
    [COLORS.black, 1.5],
    [COLORS.any, 2],
  ]);
  const radiusM = drawLogUniform(random, 0.004, 0.011);
  return {
    ...createStick(GROUND_ORIGIN, radiusM, FLAGSTICK_HEIGHT_M, drawColor(random, colorRange)),
    tiltRad: random.drawNormal(0.04),
    yawRad: drawAngleRad(random),
  };
}

import { COLORS } from './colorRanges';
import {
  drawAngleRad,
  drawChoice,
  drawColor,
  drawInteger,
  drawLogUniform,
  type ColorRange,
} from './randomValues';
import { createDisc, createSphere, createStick, GROUND_ORIGIN } from './shapes';
import type { Decal, Model, Solid } from './stage';
import type { Random } from '../random';

import type { GroundPoint } from '~/core/geometry/types';

const CLOTHING_COLORS: readonly (readonly [ColorRange, number])[] = [
  [COLORS.white, 3],
  [COLORS.black, 3],
  [COLORS.grey, 2],
  [COLORS.any, 2],
];

function drawOffset(random: Random, sdM: number): GroundPoint {
  return { x: random.drawNormal(sdM), z: random.drawNormal(sdM) };
}

/** An irregular patch at a random angle. */
export function createPatch(random: Random, radiusM: number, paint: Decal['paint']): Decal {
  return {
    ...createDisc(radiusM, paint),
    widthRadiusM: radiusM * random.drawUniform(0.35, 1),
    yawRad: drawAngleRad(random),
    mottleContrast: random.drawUniform(0.05, 0.45),
    softness: drawLogUniform(random, 0.04, 0.5),
    roughness: random.drawUniform(0.09, 0.35),
  };
}

/** A curled leaf rises toward the camera, so it can look as round as a ball. */
function createLeaf(random: Random): Model {
  const colorRange = drawChoice<ColorRange>(random, [
    [COLORS.deadLeaf, 4],
    [COLORS.paleLeaf, 5.5],
    [COLORS.foliage, 0.5],
  ]);
  const radiusM = drawLogUniform(random, 0.008, 0.05);
  const isCurled = random.drawBoolean(0.45);
  const leaf: Decal = {
    ...createPatch(random, radiusM, drawColor(random, colorRange)),
    ...(isCurled && {
      lengthRadiusM: radiusM * random.drawUniform(1, 2),
      widthRadiusM: radiusM,
      yawRad: Math.PI / 2 + random.drawNormal(0.35),
    }),
    mottleContrast: random.drawUniform(0.03, 0.3),
    softness: 0.02,
    roughness: drawLogUniform(random, 0.03, 0.2),
    pointedness: random.drawUniform(0.1, 1),
    lobeDepth: random.drawBoolean(0.35) ? random.drawUniform(0.05, 0.25) : 0,
    lobeCount: drawInteger(random, 3, 6),
  };
  const shadow = {
    ...leaf,
    center: drawOffset(random, radiusM / 5),
    paint: random.drawUniform(0.15, 1),
  };
  return { decals: [shadow, leaf] };
}

/** A head that faces the camera is longer than a disc on the ground. */
function createFlowers(random: Random): Model {
  const colorRange = drawChoice<ColorRange>(random, [
    [COLORS.dandelion, 6],
    [COLORS.white, 2],
    [COLORS.vivid, 1],
  ]);
  const petalAlbedo = drawColor(random, colorRange);
  const meanRadiusM = drawLogUniform(random, 0.008, 0.03);
  const decals = Array.from({ length: Math.floor(drawLogUniform(random, 1, 12)) }, (_, index) => {
    const radiusM = meanRadiusM * random.drawUniform(0.7, 1.2);
    const head: Decal = {
      ...createPatch(random, radiusM, petalAlbedo),
      center: drawOffset(random, index === 0 ? 0 : 4 * meanRadiusM),
      lengthRadiusM: radiusM * random.drawUniform(1, 1.8),
      widthRadiusM: radiusM,
      yawRad: Math.PI / 2 + random.drawNormal(0.5),
      mottleContrast: random.drawUniform(0.03, 0.22),
      softness: 0.05,
      roughness: random.drawUniform(0.02, 0.1),
      lobeDepth: random.drawUniform(0.02, 0.16),
      lobeCount: drawInteger(random, 5, 20),
    };
    const disc = createDisc(0.35 * radiusM, drawColor(random, COLORS.dandelion));
    return [head, { ...disc, center: head.center, softness: 0.3 }];
  });
  return { decals: decals.flat() };
}

/** A divot or a pitch mark: bare soil or sand, sometimes beside the turf that was torn out. */
function createDivot(random: Random): Model {
  const radiusM = drawLogUniform(random, 0.012, 0.1);
  const fill = drawColor(random, random.drawBoolean(0.7) ? COLORS.soil : COLORS.sand);
  const torn = {
    ...createPatch(random, 0.7 * radiusM, drawColor(random, COLORS.straw)),
    center: drawOffset(random, radiusM),
  };
  return {
    decals: [...(random.drawBoolean(0.3) ? [torn] : []), createPatch(random, radiusM, fill)],
  };
}

function createSand(random: Random): Model {
  const albedo = drawColor(random, random.drawBoolean(0.6) ? COLORS.sand : COLORS.straw);
  return { decals: [createPatch(random, drawLogUniform(random, 0.015, 0.2), albedo)] };
}

/** A shadow, from that of a leaf to that of a person, or a fleck of sunlight. */
function createLightPatch(random: Random): Model {
  const factor = random.drawBoolean(0.7)
    ? drawLogUniform(random, 0.08, 0.55)
    : random.drawUniform(1.5, 4);
  const patch = createPatch(random, drawLogUniform(random, 0.015, 0.25), factor);
  return { decals: [{ ...patch, roughness: random.drawUniform(0.05, 0.3) }] };
}

/** Droppings, a clod, a pine cone or stones. */
function createLumps(random: Random): Model {
  const albedo = drawColor(random, random.drawBoolean(0.8) ? COLORS.dropping : COLORS.grey);
  const radiusM = drawLogUniform(random, 0.007, 0.04);
  const spreadM = radiusM * random.drawUniform(0.25, 1.2);
  const solids = Array.from({ length: drawInteger(random, 2, 9) }, (): Solid => {
    const center = { ...drawOffset(random, spreadM), y: radiusM * random.drawUniform(0, 1.4) };
    return {
      ...createSphere(center, radiusM, albedo),
      radii: { x: radiusM * random.drawUniform(1, 2.2), y: 0.8 * radiusM, z: radiusM },
      yawRad: drawAngleRad(random),
      mottleContrast: random.drawUniform(0.1, 0.6),
      gloss: random.drawUniform(0, 0.15),
    };
  });
  return { solids };
}

/** Two shoes and legs. */
export function createPerson(random: Random): Model {
  const yawRad = drawAngleRad(random);
  const shoeAlbedo = drawColor(random, drawChoice(random, CLOTHING_COLORS));
  const trimAlbedo = drawColor(random, drawChoice(random, CLOTHING_COLORS));
  const legColor = random.drawBoolean(0.4) ? COLORS.skin : drawChoice(random, CLOTHING_COLORS);
  const legAlbedo = drawColor(random, legColor);
  const solids = [-0.13, 0.13].flatMap((sideM): Solid[] => {
    const ankle = { x: -sideM * Math.sin(yawRad), z: sideM * Math.cos(yawRad) };
    const instep = { x: ankle.x + 0.07 * Math.cos(yawRad), z: ankle.z + 0.07 * Math.sin(yawRad) };
    const shoe = {
      ...createSphere({ ...instep, y: 0.025 }, 0, shoeAlbedo),
      radii: { x: 0.145, y: 0.05, z: 0.05 },
      yawRad,
      mottleContrast: random.drawUniform(0, 0.4),
    };
    const collar = createSphere({ ...ankle, y: 0.07 }, 0.047, trimAlbedo);
    const leg = { ...createStick(ankle, 0.075, 0.6, legAlbedo), center: { ...ankle, y: 0.55 } };
    return [shoe, collar, leg];
  });
  return { solids };
}

export function createPutter(random: Random): Model {
  const yawRad = drawAngleRad(random);
  const headAlbedo = drawColor(random, drawChoice(random, CLOTHING_COLORS));
  const head: Solid = {
    ...createSphere({ x: 0, y: 0.014, z: 0 }, 0, headAlbedo),
    radii: { x: 0.058, y: 0.014, z: drawLogUniform(random, 0.012, 0.04) },
    yawRad,
    mottleContrast: random.drawUniform(0.1, 0.8),
    gloss: random.drawUniform(0, 1.5),
  };
  const heel = { x: -0.03 * Math.cos(yawRad), z: -0.03 * Math.sin(yawRad) };
  const shaft = createStick(heel, 0.005, 0.9, drawColor(random, COLORS.grey));
  return { solids: [head, { ...shaft, tiltRad: 0.35, yawRad, gloss: 1 }] };
}

/** A tee, a twig or a scrap of paper. */
function createLitter(random: Random): Model {
  const colorRange = drawChoice(random, CLOTHING_COLORS);
  const patch = createPatch(
    random,
    drawLogUniform(random, 0.006, 0.04),
    drawColor(random, colorRange)
  );
  const widthRadiusM = patch.lengthRadiusM * random.drawUniform(0.08, 0.6);
  return { decals: [{ ...patch, center: GROUND_ORIGIN, widthRadiusM, softness: 0.05 }] };
}

/** Anything on a green that is neither a ball nor a hole, apart from people. */
export function createDistractor(random: Random): Model {
  const createModel = drawChoice(random, [
    [createLeaf, 8],
    [createFlowers, 1.7],
    [createDivot, 3],
    [createSand, 1.5],
    [createLightPatch, 2],
    [createLumps, 2.5],
    [createLitter, 2],
  ]);
  return createModel(random);
}

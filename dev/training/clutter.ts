import { COLORS } from '../simulation/color/colorRanges';
import { createPatch } from '../simulation/color/distractors';
import {
  drawAngleRad,
  drawChoice,
  drawColor,
  drawInteger,
  drawLogUniform,
  type ColorRange,
} from '../simulation/color/randomValues';
import { createDisc } from '../simulation/color/shapes';
import type { PlacedModel } from '../simulation/color/stage';
import type { Random } from '../simulation/random';

import type { GroundPoint } from '~/core/geometry/types';

const CLUTTER_COLORS: readonly (readonly [ColorRange, number])[] = [
  [COLORS.foliage, 5],
  [COLORS.black, 2],
  [COLORS.white, 2],
  [COLORS.grey, 2],
  [COLORS.deadLeaf, 1.5],
  [COLORS.dandelion, 1],
  [COLORS.any, 2],
];
const STRIP_HALF_LENGTH_M = 5;

/** Overlapping patches of all sizes, which have the statistics of trees, buildings and furniture. */
export function createClutter(random: Random, drawPosition: () => GroundPoint): PlacedModel[] {
  const palette = Array.from(
    { length: drawInteger(random, 2, 6) },
    () => [drawChoice(random, CLUTTER_COLORS), random.drawUniform(0.2, 1)] as const
  );
  const maxRoughness = random.drawUniform(0.05, 0.45);
  const radiiM = Array.from({ length: Math.round(drawLogUniform(random, 20, 100)) }, () =>
    drawLogUniform(random, 0.008, 0.13)
  );
  return radiiM
    .sort((first, second) => second - first)
    .map((radiusM) => {
      const patch = createPatch(random, radiusM, drawColor(random, drawChoice(random, palette)));
      const decal = {
        ...patch,
        widthRadiusM: radiusM * drawLogUniform(random, 0.12, 1.6),
        roughness: random.drawUniform(0.02, maxRoughness),
      };
      return { decals: [decal], position: drawPosition() };
    });
}

/** A printed line, a band of another green, or the floor beside a mat. It passes beside `targets`. */
export function createMatEdge(
  random: Random,
  position: GroundPoint,
  targets: readonly PlacedModel[]
): PlacedModel[] {
  const colorRange = drawChoice<ColorRange>(random, [
    [COLORS.white, 4],
    [COLORS.mat, 2],
    [COLORS.black, 1],
    [COLORS.grey, 1],
    [COLORS.sand, 1],
  ]);
  const yawRad = drawAngleRad(random);
  const widthRadiusM = drawLogUniform(random, 0.003, 0.2);
  const isClear = targets.every((target) => {
    const acrossM =
      (target.position.z - position.z) * Math.cos(yawRad) -
      (target.position.x - position.x) * Math.sin(yawRad);
    return Math.abs(acrossM) > widthRadiusM + (target.cup ? 0.06 : 0);
  });
  const strip = {
    ...createDisc(STRIP_HALF_LENGTH_M, drawColor(random, colorRange)),
    widthRadiusM,
    yawRad,
  };
  return isClear || colorRange === COLORS.mat ? [{ decals: [strip], position }] : [];
}

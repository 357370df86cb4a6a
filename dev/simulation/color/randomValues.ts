import { getLuminance } from './processImage';
import type { Rgb } from './stage';
import type { Random } from '../random';

import { clamp } from '~/core/statistics';

type Range = readonly [number, number];

/** Hue in degrees and saturation as in HSV of sRGB; luminance is linear. */
export interface ColorRange {
  readonly hue: Range;
  readonly saturation: Range;
  readonly luminance: Range;
}

export function drawLogUniform(random: Random, min: number, max: number): number {
  return min * (max / min) ** random.drawUniform(0, 1);
}

/** From `min` to `max`, both inclusive. */
export function drawInteger(random: Random, min: number, max: number): number {
  return Math.floor(random.drawUniform(min, max + 1));
}

export function drawAngleRad(random: Random): number {
  return random.drawUniform(0, 2 * Math.PI);
}

/** `choices` pairs each value with its relative frequency. */
export function drawChoice<Value>(
  random: Random,
  choices: readonly (readonly [Value, number])[]
): Value {
  let remainder = random.drawUniform(
    0,
    choices.reduce((sum, [, weight]) => sum + weight, 0)
  );
  const [value] = choices.find(([, weight]) => (remainder -= weight) < 0) ?? choices[0];
  return value;
}

export function drawColor(random: Random, range: ColorRange): Rgb {
  const hue = random.drawUniform(...range.hue) + 360;
  const saturation = random.drawUniform(...range.saturation);
  const [red, green, blue] = [5, 3, 1].map((phase) => {
    const sector = (phase + hue / 60) % 6;
    return (1 - saturation * clamp(Math.min(sector, 4 - sector), 0, 1)) ** 2.2;
  });
  const scale = Math.min(
    0.95,
    drawLogUniform(random, ...range.luminance) / getLuminance(red, green, blue)
  );
  return [scale * red, scale * green, scale * blue];
}

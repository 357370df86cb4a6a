import { createRandom } from '../random';

import { smoothstep } from '~/core/statistics';

/** Both textures are square and repeat. */
const SIZE = 512;
const MASK = SIZE - 1;
const BLADE_COUNT = 30_000;
const BLADE_LENGTH_RANGE = [4, 22] as const;
const GAP_BRIGHTNESS = -2;
/** Added to coordinates so that truncation rounds negative ones down too. */
const ORIGIN = 2 ** 20;

export interface Textures {
  /** Independent standard normal values. */
  readonly noise: Float32Array;
  /** Overlapping blades of grass one texel wide, with a standard deviation of about 1. */
  readonly bladeBrightness: Float32Array;
  /** One uniform value per blade. */
  readonly bladeRank: Float32Array;
}

let sharedTextures: Textures | undefined;

export function getTextures(): Textures {
  sharedTextures ??= createTextures();
  return sharedTextures;
}

function createTextures(): Textures {
  const random = createRandom(1);
  const noise = Float32Array.from({ length: SIZE * SIZE }, () => random.drawNormal(1));
  const bladeBrightness = new Float32Array(SIZE * SIZE).fill(GAP_BRIGHTNESS);
  const bladeRank = new Float32Array(SIZE * SIZE).fill(1);
  for (let blade = 0; blade < BLADE_COUNT; blade++) {
    const u = random.drawUniform(0, SIZE);
    const v = random.drawUniform(0, SIZE);
    const angleRad = random.drawUniform(0, 2 * Math.PI);
    const length = random.drawUniform(...BLADE_LENGTH_RANGE);
    const brightness = random.drawNormal(0.6) + blade / BLADE_COUNT - 0.3;
    const rank = random.drawUniform(0, 1);
    for (let step = 0; step < length; step += 0.7) {
      const texel = getTexel(u + step * Math.cos(angleRad), v + step * Math.sin(angleRad));
      bladeBrightness[texel] = brightness + step / length - 0.5;
      bladeRank[texel] = rank;
    }
  }
  return { noise, bladeBrightness, bladeRank };
}

export function getTexel(u: number, v: number): number {
  return ((v + ORIGIN) & MASK) * SIZE + ((u + ORIGIN) & MASK);
}

/** Smooth noise with features one unit across and a standard deviation of about 0.75. */
export function sampleNoise(noise: Float32Array, u: number, v: number): number {
  const column = Math.floor(u);
  const row = Math.floor(v);
  const weightU = smoothstep(0, 1, u - column);
  const left = column & MASK;
  const right = (column + 1) & MASK;
  const top = (row & MASK) * SIZE;
  const bottom = ((row + 1) & MASK) * SIZE;
  const upper = noise[top + left] + weightU * (noise[top + right] - noise[top + left]);
  const lower = noise[bottom + left] + weightU * (noise[bottom + right] - noise[bottom + left]);
  return upper + smoothstep(0, 1, v - row) * (lower - upper);
}

/** Rises smoothly from 0 at `value` 0 to 1 at `value` 1. */
/** A positive factor that is close to exp(`value`) near 0, and cheaper. */
export function toFactor(value: number): number {
  return value > 0 ? 1 + value : 1 / (1 - value + value * value);
}

import { randomLcg, randomNormal, randomUniform } from 'd3-random';

/** A reproducible stream of random values. */
export interface Random {
  /** From `min` inclusive to `max` exclusive. */
  drawUniform(min: number, max: number): number;
  /** With mean 0. */
  drawNormal(standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
  /** A seed for an independent stream. */
  drawSeed(): number;
}

const SEED_COUNT = 2 ** 32;

/** Consecutive seeds give correlated LCG streams unless they pass through an integer hash first. */
function hashSeed(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 16), 0x45d9f3b);
  const remixed = Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b);
  return (remixed ^ (remixed >>> 16)) >>> 0;
}

/** `seed` is an integer. */
export function createRandom(seed: number): Random {
  const source = randomLcg(hashSeed(seed) / SEED_COUNT);
  const drawStandardNormal = randomNormal.source(source)();
  return {
    drawUniform: (min, max) => randomUniform.source(source)(min, max)(),
    drawNormal: (standardDeviation) => standardDeviation * drawStandardNormal(),
    drawBoolean: (probability) => source() < probability,
    drawSeed: () => Math.floor(source() * SEED_COUNT),
  };
}

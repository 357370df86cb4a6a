import { FEATURE_COUNT } from './describeOutline';
import { RAY_COUNT } from './ellipse';

/** Per output: one weight per input, then the bias. */
export type Layer = Float32Array;

/**
 * A convolutional network around the ring of rays. It reads each ray, then each sector of
 * neighbouring rays with the opposite ray, then the mean and the maximum over the sectors.
 */
export interface Network {
  readonly ray: Layer;
  readonly sector: Layer;
  readonly hidden: Layer;
  readonly output: Layer;
}

/** The input and output of every layer. */
export interface Activations {
  readonly rays: Float32Array;
  readonly sectorInputs: Float32Array;
  readonly sectors: Float32Array;
  readonly pooled: Float32Array;
  readonly hidden: Float32Array;
  readonly logit: Float32Array;
}

export const SECTOR_COUNT = RAY_COUNT / 2;
/** The rays of a sector, relative to its central ray. */
export const SECTOR_RAY_OFFSETS = [RAY_COUNT - 1, 0, 1, RAY_COUNT / 2];
const RAY_UNIT_COUNT = 20;
const SECTOR_UNIT_COUNT = 24;
const HIDDEN_UNIT_COUNT = 24;

export interface LayerShape {
  readonly inputCount: number;
  readonly outputCount: number;
}

/** Every `inputCount` is a multiple of 4. */
export const LAYER_SHAPES: Readonly<Record<keyof Network, LayerShape>> = {
  ray: { inputCount: FEATURE_COUNT, outputCount: RAY_UNIT_COUNT },
  sector: {
    inputCount: SECTOR_RAY_OFFSETS.length * RAY_UNIT_COUNT,
    outputCount: SECTOR_UNIT_COUNT,
  },
  hidden: { inputCount: 2 * SECTOR_UNIT_COUNT, outputCount: HIDDEN_UNIT_COUNT },
  output: { inputCount: HIDDEN_UNIT_COUNT, outputCount: 1 },
};

export function createActivations(): Activations {
  return {
    rays: new Float32Array(RAY_COUNT * RAY_UNIT_COUNT),
    sectorInputs: new Float32Array(SECTOR_COUNT * LAYER_SHAPES.sector.inputCount),
    sectors: new Float32Array(SECTOR_COUNT * SECTOR_UNIT_COUNT),
    pooled: new Float32Array(2 * SECTOR_UNIT_COUNT),
    hidden: new Float32Array(HIDDEN_UNIT_COUNT),
    logit: new Float32Array(1),
  };
}

/** The index of the ray that supplies the `tap`th block of inputs of `sector`. */
export function getSectorRay(sector: number, tap: number): number {
  return (2 * sector + SECTOR_RAY_OFFSETS[tap]) % RAY_COUNT;
}

/** The probability that `features` describe the network's kind of object. Fills `activations`. */
export function runNetwork(
  network: Network,
  features: Float32Array,
  activations = createActivations()
): number {
  const { rays, sectorInputs, sectors, pooled, hidden, logit } = activations;
  applyLayer(network.ray, LAYER_SHAPES.ray, features, rays, 0);
  gatherSectorInputs(rays, sectorInputs);
  applyLayer(network.sector, LAYER_SHAPES.sector, sectorInputs, sectors, 0);
  poolSectors(sectors, pooled);
  applyLayer(network.hidden, LAYER_SHAPES.hidden, pooled, hidden, 0);
  applyLayer(network.output, LAYER_SHAPES.output, hidden, logit, -Infinity);
  return 1 / (1 + Math.exp(-logit[0]));
}

/** Applies `weights` to each row of `inputs`. A `floor` of 0 makes the units rectifiers. */
function applyLayer(
  weights: Layer,
  { inputCount, outputCount }: LayerShape,
  inputs: Float32Array,
  outputs: Float32Array,
  floor: number
): void {
  const rowCount = inputs.length / inputCount;
  for (let row = 0; row < rowCount; row++) {
    const end = (row + 1) * inputCount;
    for (let unit = 0, weight = 0; unit < outputCount; unit++) {
      let sum = 0;
      // Unrolled: on Hermes the loop costs as much as the arithmetic.
      for (let input = end - inputCount; input < end; input += 4, weight += 4) {
        sum +=
          inputs[input] * weights[weight] +
          inputs[input + 1] * weights[weight + 1] +
          inputs[input + 2] * weights[weight + 2] +
          inputs[input + 3] * weights[weight + 3];
      }
      sum += weights[weight++];
      outputs[row * outputCount + unit] = sum > floor ? sum : floor;
    }
  }
}

function gatherSectorInputs(rays: Float32Array, sectorInputs: Float32Array): void {
  for (let sector = 0, target = 0; sector < SECTOR_COUNT; sector++) {
    for (let tap = 0; tap < SECTOR_RAY_OFFSETS.length; tap++) {
      const start = getSectorRay(sector, tap) * RAY_UNIT_COUNT;
      for (let unit = 0; unit < RAY_UNIT_COUNT; unit++) {
        sectorInputs[target++] = rays[start + unit];
      }
    }
  }
}

function poolSectors(sectors: Float32Array, pooled: Float32Array): void {
  for (let unit = 0; unit < SECTOR_UNIT_COUNT; unit++) {
    let sum = 0;
    let max = 0;
    for (let index = unit; index < sectors.length; index += SECTOR_UNIT_COUNT) {
      sum += sectors[index];
      max = sectors[index] > max ? sectors[index] : max;
    }
    pooled[unit] = sum / SECTOR_COUNT;
    pooled[SECTOR_UNIT_COUNT + unit] = max;
  }
}

import {
  createActivations,
  getSectorRay,
  LAYER_SHAPES,
  SECTOR_COUNT,
  SECTOR_RAY_OFFSETS,
  type Activations,
  type Network,
} from '~/core/detection/image/network';

export const LAYER_NAMES = ['ray', 'sector', 'hidden', 'output'] as const;

export function createNetwork(getValue: (name: keyof Network) => number = () => 0): Network {
  function createLayer(name: keyof Network): Float32Array {
    const { inputCount, outputCount } = LAYER_SHAPES[name];
    return Float32Array.from({ length: (inputCount + 1) * outputCount }, () => getValue(name));
  }
  return {
    ray: createLayer('ray'),
    sector: createLayer('sector'),
    hidden: createLayer('hidden'),
    output: createLayer('output'),
  };
}

/** The derivative of the loss by each activation. */
const errors = createActivations();

/** Adds to `gradients` the derivative of a loss whose derivative by the logit is `logitError`. */
export function backpropagate(
  network: Network,
  features: Float32Array,
  activations: Activations,
  logitError: number,
  gradients: Network
): void {
  function reverseLayer(
    name: keyof Network,
    inputs: Float32Array,
    outputs: Float32Array,
    outputErrors: Float32Array,
    inputErrors?: Float32Array
  ): void {
    const { inputCount, outputCount } = LAYER_SHAPES[name];
    inputErrors?.fill(0);
    for (let output = 0; output < outputs.length; output++) {
      // A rectifier that is off passes no error.
      if (outputs[output] !== 0) {
        const error = outputErrors[output];
        const inputStart = Math.floor(output / outputCount) * inputCount;
        const weightStart = (output % outputCount) * (inputCount + 1);
        addScaled(gradients[name], weightStart, inputs, inputStart, inputCount, error);
        gradients[name][weightStart + inputCount] += error;
        if (inputErrors) {
          addScaled(inputErrors, inputStart, network[name], weightStart, inputCount, error);
        }
      }
    }
  }
  const { rays, sectorInputs, sectors, pooled, hidden, logit } = activations;
  errors.logit[0] = logitError;
  reverseLayer('output', hidden, logit, errors.logit, errors.hidden);
  reverseLayer('hidden', pooled, hidden, errors.hidden, errors.pooled);
  reversePooling(activations);
  reverseLayer('sector', sectorInputs, sectors, errors.sectors, errors.sectorInputs);
  reverseGathering();
  reverseLayer('ray', features, rays, errors.rays);
}

function addScaled(
  target: Float32Array,
  targetStart: number,
  source: Float32Array,
  sourceStart: number,
  count: number,
  scale: number
): void {
  for (let index = 0; index < count; index++) {
    target[targetStart + index] += scale * source[sourceStart + index];
  }
}

function reversePooling({ sectors, pooled }: Activations): void {
  const unitCount = LAYER_SHAPES.sector.outputCount;
  for (let index = 0; index < sectors.length; index++) {
    const unit = index % unitCount;
    const isMaximum = sectors[index] === pooled[unitCount + unit];
    errors.sectors[index] =
      errors.pooled[unit] / SECTOR_COUNT + (isMaximum ? errors.pooled[unitCount + unit] : 0);
  }
}

function reverseGathering(): void {
  const unitCount = LAYER_SHAPES.ray.outputCount;
  errors.rays.fill(0);
  for (let sector = 0, source = 0; sector < SECTOR_COUNT; sector++) {
    for (let tap = 0; tap < SECTOR_RAY_OFFSETS.length; tap++, source += unitCount) {
      const target = getSectorRay(sector, tap) * unitCount;
      addScaled(errors.rays, target, errors.sectorInputs, source, unitCount, 1);
    }
  }
}

import { backpropagate, createNetwork, LAYER_NAMES } from './backpropagate';
import { FEATURE_STEP, type Sample } from './samples';
import { createRandom, type Random } from '../simulation/random';

import { FEATURE_COUNT } from '~/core/detection/image/describeOutline';
import { RAY_COUNT } from '~/core/detection/image/ellipse';
import {
  createActivations,
  LAYER_SHAPES,
  runNetwork,
  type Network,
} from '~/core/detection/image/network';

const BATCH_SIZE = 32;
const PEAK_LEARNING_RATE = 0.005;
const WEIGHT_DECAY = 0.04;
const MOMENTUM = 0.9;
const SQUARE_MOMENTUM = 0.995;
const WARM_UP_BATCH_COUNT = 100;
/** A sample is revisited with a probability of its last error times this, plus the minimum. */
const REVISIT_GAIN = 4;
const MIN_REVISIT_PROBABILITY = 0.08;

/**
 * AdamW on the cross-entropy, with a linearly falling rate. Most samples are easy, so they are
 * drawn less often and weighted up to match.
 */
export function trainNetwork(samples: readonly Sample[], batchCount: number): Network {
  const random = createRandom(1);
  const network = createNetwork((name) => random.drawNormal(LAYER_SHAPES[name].inputCount ** -0.5));
  const gradients = createNetwork();
  const means = createNetwork();
  const squares = createNetwork();
  const activations = createActivations();
  const features = new Float32Array(RAY_COUNT * FEATURE_COUNT);
  const probabilities = new Float32Array(samples.length).fill(1);

  for (let batch = 1; batch <= batchCount; batch++) {
    for (let count = 0; count < BATCH_SIZE; count++) {
      const index = drawSampleIndex(probabilities, random);
      unpackFeatures(samples[index], random.drawBoolean(0.5), features);
      const error = runNetwork(network, features, activations) - samples[index].target;
      backpropagate(network, features, activations, error / probabilities[index], gradients);
      probabilities[index] = Math.min(1, MIN_REVISIT_PROBABILITY + REVISIT_GAIN * Math.abs(error));
    }
    const rate = PEAK_LEARNING_RATE * Math.min(batch / WARM_UP_BATCH_COUNT, 1 - batch / batchCount);
    const squareScale = 1 / (1 - SQUARE_MOMENTUM ** batch);
    for (const name of LAYER_NAMES) {
      const [weights, gradient, mean, square] = [network, gradients, means, squares].map(
        (values) => values[name]
      );
      for (let index = 0; index < weights.length; index++) {
        mean[index] += (1 - MOMENTUM) * (gradient[index] - mean[index]);
        square[index] += (1 - SQUARE_MOMENTUM) * (gradient[index] ** 2 - square[index]);
        const step = mean[index] / (Math.sqrt(squareScale * square[index]) + 1e-6);
        weights[index] -= rate * (step + WEIGHT_DECAY * weights[index]);
      }
      gradient.fill(0);
    }
  }
  return network;
}

function drawSampleIndex(probabilities: Float32Array, random: Random): number {
  for (;;) {
    const index = Math.floor(random.drawUniform(0, probabilities.length));
    if (random.drawBoolean(probabilities[index])) {
      return index;
    }
  }
}

/** Reversing the order of the rays mirrors the image. */
function unpackFeatures(sample: Sample, isMirrored: boolean, features: Float32Array): void {
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const source = (isMirrored ? (RAY_COUNT - ray) % RAY_COUNT : ray) * FEATURE_COUNT;
    for (let index = 0; index < FEATURE_COUNT; index++) {
      features[ray * FEATURE_COUNT + index] = FEATURE_STEP * sample.features[source + index];
    }
  }
}

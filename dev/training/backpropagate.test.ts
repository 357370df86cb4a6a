import { backpropagate, createNetwork, LAYER_NAMES } from './backpropagate';
import { createRandom } from '../simulation/random';

import { FEATURE_COUNT } from '~/core/detection/image/describeOutline';
import { RAY_COUNT } from '~/core/detection/image/ellipse';
import { createActivations, runNetwork } from '~/core/detection/image/network';

const STEP = 1e-3;

test.each(LAYER_NAMES)('the gradient of the %s layer matches a finite difference', (name) => {
  const random = createRandom(1);
  const network = createNetwork(() => random.drawNormal(0.2));
  const features = Float32Array.from({ length: RAY_COUNT * FEATURE_COUNT }, () =>
    random.drawNormal(1)
  );
  const activations = createActivations();
  const gradients = createNetwork();
  runNetwork(network, features, activations);
  backpropagate(network, features, activations, 1, gradients);

  const gradientNorm = Math.hypot(...gradients[name]);
  const [lowerLogit, upperLogit] = [-STEP, STEP].map((step) => {
    const weights = network[name].map(
      (weight, index) => weight + (step * gradients[name][index]) / gradientNorm
    );
    runNetwork({ ...network, [name]: weights }, features, activations);
    return activations.logit[0];
  });
  expect((upperLogit - lowerLogit) / (2 * STEP * gradientNorm)).toBeCloseTo(1, 1);
});

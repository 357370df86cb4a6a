import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LAYER_NAMES } from './backpropagate';
import { renderExample } from './renderExample';
import { extractSamples, type Sample } from './samples';
import { trainNetwork } from './trainNetwork';
import { runCommand } from '../tools/command';

import type { MarkerKind } from '~/core/detection/types';

const IMAGE_COUNT = 16_000;
/** Trained longer, the hole network rejects more white cups in photos. */
const BATCH_COUNTS: Record<MarkerKind, number> = { ball: 22_000, hole: 9000 };
const PROGRESS_INTERVAL = 1000;
const WEIGHT_DECIMAL_COUNT = 3;
const WEIGHTS_PATH = join(__dirname, '../../src/core/detection/image/weights.json');

function trainKind(samples: readonly Sample[], kind: MarkerKind): Record<string, number[]> {
  const samplesOfKind = samples.filter((sample) => sample.kind === kind);
  console.error(`Training the ${kind} network on ${samplesOfKind.length} outlines`);
  const network = trainNetwork(samplesOfKind, BATCH_COUNTS[kind]);
  return Object.fromEntries(
    LAYER_NAMES.map((name) => [
      name,
      Array.from(network[name], (weight) => Number(weight.toFixed(WEIGHT_DECIMAL_COUNT))),
    ])
  );
}

runCommand(async () => {
  const samples: Sample[] = [];
  for (let seed = 0; seed < IMAGE_COUNT; seed++) {
    if (seed % PROGRESS_INTERVAL === 0) {
      console.error(`Rendering image ${seed + 1} of ${IMAGE_COUNT}`);
    }
    samples.push(...extractSamples(await renderExample(seed)));
  }
  const weights = { ball: trainKind(samples, 'ball'), hole: trainKind(samples, 'hole') };
  writeFileSync(WEIGHTS_PATH, `${JSON.stringify(weights)}\n`);
});

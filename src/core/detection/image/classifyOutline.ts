import { describeOutline } from './describeOutline';
import { runNetwork, type Network } from './network';
import type { Pyramid } from './pyramid';
import type { Outline } from './traceOutline';
import weights from './weights.json';

function loadNetwork({ ray, sector, hidden, output }: typeof weights.ball): Network {
  return {
    ray: Float32Array.from(ray),
    sector: Float32Array.from(sector),
    hidden: Float32Array.from(hidden),
    output: Float32Array.from(output),
  };
}

/** `npm run train:detector` writes the weights, from rendered images only. */
const NETWORKS = { ball: loadNetwork(weights.ball), hole: loadNetwork(weights.hole) };

/** The probability that `outline` is an object of its kind. */
export function classifyOutline(pyramid: Pyramid, outline: Outline, upAngleRad: number): number {
  return runNetwork(NETWORKS[outline.kind], describeOutline(pyramid, outline, upAngleRad));
}

import type { SurfaceSystem } from './SurfaceSystem';
import { LATTICE_SIZE } from '../lattice';

/** The prior on third differences of the nodes where the green is smooth. */
const BASE_THIRD_DIFFERENCE_SD_M = 0.0018;
/**
 * The previous fit's third differences widen the prior, as on a tier. That fit shrank the small
 * ones most, so the gain on their square falls from the first value to the second as they grow.
 */
const SMOOTH_ROUGHNESS_GAIN = 20;
const ROUGH_ROUGHNESS_GAIN = 6;
const GAIN_TRANSITION_M = 0.002;
/**
 * New ground counts as rough, and each fit keeps at least a share of the previous roughness. A prior
 * that tightens before the ground was seen from close by is slow to admit a tier.
 */
export const INITIAL_ROUGHNESS_M2 = 0.008 ** 2;
const ROUGHNESS_RETENTION = 0.6;
/** A weak prior on curvature, which keeps the surface from curling where the data ends. */
const SECOND_DIFFERENCE_SD_RATIO = 10;
/** Keeps the matrix positive definite when the data fixes no plane. Too weak to bias a slope. */
const NODE_CHANGE_SD_M = 3;

interface Stencil {
  readonly offsets: readonly number[];
  readonly factors: readonly number[];
  /** How often the derivative occurs in the rotation-invariant sum of squares. */
  readonly multiplicity: number;
}

const DIFFERENCE_FACTORS = [[1], [-1, 1], [1, -2, 1], [-1, 3, -3, 1]];

/** The finite differences of total order `order`, each centred on offset 0 to within half a node. */
function createStencils(order: number): Stencil[] {
  return DIFFERENCE_FACTORS[order].map((binomial, orderX) => {
    const alongX = DIFFERENCE_FACTORS[orderX];
    const alongZ = DIFFERENCE_FACTORS[order - orderX];
    const start = -((order - orderX) >> 1) * LATTICE_SIZE - (orderX >> 1);
    return {
      offsets: alongZ.flatMap((_, row) =>
        alongX.map((__, column) => start + row * LATTICE_SIZE + column)
      ),
      factors: alongZ.flatMap((factorZ) => alongX.map((factorX) => factorX * factorZ)),
      multiplicity: Math.abs(binomial),
    };
  });
}

const THIRD_DIFFERENCES = createStencils(3);
const SECOND_DIFFERENCES = createStencils(2);
const [IDENTITY] = createStencils(0);
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * LATTICE_SIZE + column)
);

/** NaN when the stencil reaches a node without a value. */
function applyStencil(
  { offsets, factors }: Stencil,
  nodeHeights: Float64Array,
  node: number
): number {
  let sum = 0;
  for (let index = 0, count = offsets.length; index < count; index++) {
    sum += factors[index] * nodeHeights[node + offsets[index]];
  }
  return sum;
}

/** Sets `roughness[node]` to the mean square third difference at `node`, in m². */
export function updateRoughness(
  roughness: Float32Array,
  nodeHeights: Float64Array,
  node: number
): void {
  let sum = 0;
  for (let index = 0; index < THIRD_DIFFERENCES.length; index++) {
    const stencil = THIRD_DIFFERENCES[index];
    const difference = applyStencil(stencil, nodeHeights, node) || 0;
    sum += stencil.multiplicity * difference * difference;
  }
  roughness[node] = Math.max(sum / THIRD_DIFFERENCES.length, ROUGHNESS_RETENTION * roughness[node]);
}

function getThirdDifferenceVarianceM2(
  nodeHeights: Float64Array,
  roughness: Float32Array,
  node: number
): number {
  let sum = 0;
  let count = 0;
  for (let index = 0; index < NEIGHBOR_OFFSETS.length; index++) {
    const neighbor = node + NEIGHBOR_OFFSETS[index];
    if (nodeHeights[neighbor] < Infinity) {
      sum += roughness[neighbor];
      count += 1;
    }
  }
  const meanM2 = sum / count;
  const roughShare = meanM2 / (meanM2 + GAIN_TRANSITION_M * GAIN_TRANSITION_M);
  const gain = SMOOTH_ROUGHNESS_GAIN + roughShare * (ROUGH_ROUGHNESS_GAIN - SMOOTH_ROUGHNESS_GAIN);
  return BASE_THIRD_DIFFERENCE_SD_M * BASE_THIRD_DIFFERENCE_SD_M + gain * meanM2;
}

function addStencils(
  system: SurfaceSystem,
  stencils: readonly Stencil[],
  nodeHeights: Float64Array,
  node: number,
  varianceM2: number
): void {
  for (let index = 0; index < stencils.length; index++) {
    const stencil = stencils[index];
    const difference = applyStencil(stencil, nodeHeights, node);
    if (!Number.isNaN(difference)) {
      const weight = stencil.multiplicity / varianceM2;
      system.addEquation(node, stencil.offsets, stencil.factors, -difference, weight);
    }
  }
}

/** Adds the prior that the surface is smooth at `node`. */
export function addSmoothnessPrior(
  system: SurfaceSystem,
  nodeHeights: Float64Array,
  roughness: Float32Array,
  node: number
): void {
  const varianceM2 = getThirdDifferenceVarianceM2(nodeHeights, roughness, node);
  addStencils(system, THIRD_DIFFERENCES, nodeHeights, node, varianceM2);
  addStencils(
    system,
    SECOND_DIFFERENCES,
    nodeHeights,
    node,
    SECOND_DIFFERENCE_SD_RATIO ** 2 * varianceM2
  );
  system.addEquation(node, IDENTITY.offsets, IDENTITY.factors, 0, 1 / NODE_CHANGE_SD_M ** 2);
}

import type { SurfaceSystem } from './SurfaceSystem';
import { getCorrectedHeightM, TERM_COUNT } from './errorModel';
import type { Patch } from '../frames/patch';
import { LATTICE_SIZE, NODES_PER_SPAN, SPAN_NODE_OFFSETS } from '../lattice';
import { writeBasis } from '../spline';

/** One keyframe's part of the normal equations, in its four error terms. */
export interface KeyframeBlock {
  /** The surface unknowns that the keyframe observes. */
  readonly unknowns: readonly number[];
  /** Four values per entry of `unknowns`: its products with the terms. */
  readonly coupling: readonly number[];
  /** The 4x4 products of the terms. */
  readonly termMatrix: readonly number[];
  readonly termRightHandSide: readonly number[];
}

// Reused by every call, since these functions run for each patch of each fit.
const basisX = [0, 0, 0, 0];
const basisZ = [0, 0, 0, 0];
const nodeFactors = new Array<number>(NODES_PER_SPAN).fill(0);

/** The mean height of the surface over `patch`. Leaves the patch's basis in `basisX` and `basisZ`. */
export function evaluatePatchHeightM(patch: Readonly<Patch>, nodeHeights: Float64Array): number {
  writeBasis(patch.u, patch.uSquared - patch.u * patch.u, basisX);
  writeBasis(patch.v, patch.vSquared - patch.v * patch.v, basisZ);
  let heightM = 0;
  for (let row = 0, node = patch.span; row < 4; row++, node += LATTICE_SIZE) {
    heightM +=
      basisZ[row] *
      (basisX[0] * nodeHeights[node] +
        basisX[1] * nodeHeights[node + 1] +
        basisX[2] * nodeHeights[node + 2] +
        basisX[3] * nodeHeights[node + 3]);
  }
  return heightM;
}

/** Adds the observation that `patch` is at `heightM`. Returns its residual and sets `nodeFactors`. */
export function addPatch(
  system: SurfaceSystem,
  nodeHeights: Float64Array,
  patch: Readonly<Patch>,
  heightM: number,
  weight: number
): number {
  const residualM = heightM - evaluatePatchHeightM(patch, nodeHeights);
  for (let index = 0; index < NODES_PER_SPAN; index++) {
    nodeFactors[index] = basisZ[index >> 2] * basisX[index & 3];
  }
  system.addEquation(patch.span, SPAN_NODE_OFFSETS, nodeFactors, residualM, weight);
  return residualM;
}

/** Adds a keyframe's patches to `system`, whose unknowns must include all their nodes. */
export function addKeyframe(
  system: SurfaceSystem,
  nodeHeights: Float64Array,
  patches: readonly Readonly<Patch>[],
  weights: readonly number[],
  meanTerms: readonly number[]
): KeyframeBlock {
  const { unknownByNode } = system;
  const slotByUnknown = new Int16Array(system.nodes.length).fill(-1);
  const unknowns: number[] = [];
  const coupling: number[] = [];
  const termMatrix = new Array<number>(TERM_COUNT * TERM_COUNT).fill(0);
  const termRightHandSide = new Array<number>(TERM_COUNT).fill(0);

  patches.forEach((patch, patchIndex) => {
    const { span, offsetXM, offsetZM, rangeM } = patch;
    const weight = weights[patchIndex];
    const heightM = getCorrectedHeightM(patch, meanTerms);
    const residualM = addPatch(system, nodeHeights, patch, heightM, weight);
    for (let index = 0; index < NODES_PER_SPAN; index++) {
      const unknown = unknownByNode[span + SPAN_NODE_OFFSETS[index]];
      if (slotByUnknown[unknown] < 0) {
        slotByUnknown[unknown] = coupling.length;
        unknowns.push(unknown);
        coupling.push(0, 0, 0, 0);
      }
      const slot = slotByUnknown[unknown];
      const weightedFactor = weight * nodeFactors[index];
      coupling[slot] += weightedFactor;
      coupling[slot + 1] += weightedFactor * offsetXM;
      coupling[slot + 2] += weightedFactor * offsetZM;
      coupling[slot + 3] += weightedFactor * rangeM;
    }
    const termFactors = [1, offsetXM, offsetZM, rangeM];
    for (let row = 0; row < TERM_COUNT; row++) {
      const weightedFactor = weight * termFactors[row];
      termRightHandSide[row] += weightedFactor * residualM;
      termMatrix[TERM_COUNT * row] += weightedFactor;
      termMatrix[TERM_COUNT * row + 1] += weightedFactor * offsetXM;
      termMatrix[TERM_COUNT * row + 2] += weightedFactor * offsetZM;
      termMatrix[TERM_COUNT * row + 3] += weightedFactor * rangeM;
    }
  });
  return { unknowns, coupling, termMatrix, termRightHandSide };
}

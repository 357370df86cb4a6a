import type { SurfaceSystem } from './SurfaceSystem';
import { addScaled, computeDotProduct, solveConjugateGradient } from './conjugateGradient';
import { mapSourcesToTerms, mapTermsToSources, TERM_COUNT, type ErrorModel } from './errorModel';
import type { KeyframeBlock } from './observations';
import { solveCholesky } from './skyline';

import type { Steps } from '~/core/steps';

// The precision of the sources is at least 1, so a squared residual bounds the errors below.
/** The squared error of the solution, in variances. */
const SOLUTION_TOLERANCE = 0.15;
/** The relative error of a variance. The actual error is about a tenth of this. */
const VARIANCE_TOLERANCE = 0.3;
const BLOCKS_PER_STEP = 150;

/**
 * The normal equations in the surface's nodes and the error model's sources. The nodes are
 * eliminated with the factored surface matrix, and conjugate gradients solve for the sources.
 */
export interface JointSystem {
  /** Its matrix holds the Cholesky factor. */
  readonly surface: SurfaceSystem;
  readonly blocks: readonly KeyframeBlock[];
  readonly errorModel: ErrorModel;
}

function addBlockToNodes(
  block: KeyframeBlock,
  terms: Float64Array,
  term: number,
  out: Float64Array
): void {
  const { unknowns, coupling } = block;
  const offset = terms[term];
  const tiltX = terms[term + 1];
  const tiltZ = terms[term + 2];
  const range = terms[term + 3];
  for (let index = 0, slot = 0, count = unknowns.length; index < count; index++, slot += 4) {
    out[unknowns[index]] +=
      coupling[slot] * offset +
      coupling[slot + 1] * tiltX +
      coupling[slot + 2] * tiltZ +
      coupling[slot + 3] * range;
  }
}

function writeBlockToTerms(
  block: KeyframeBlock,
  nodes: Float64Array,
  term: number,
  out: Float64Array
): void {
  const { unknowns, coupling } = block;
  let offset = 0;
  let tiltX = 0;
  let tiltZ = 0;
  let range = 0;
  for (let index = 0, slot = 0, count = unknowns.length; index < count; index++, slot += 4) {
    const value = nodes[unknowns[index]];
    offset += coupling[slot] * value;
    tiltX += coupling[slot + 1] * value;
    tiltZ += coupling[slot + 2] * value;
    range += coupling[slot + 3] * value;
  }
  out[term] = offset;
  out[term + 1] = tiltX;
  out[term + 2] = tiltZ;
  out[term + 3] = range;
}

/** The node changes that best imitate the error `terms`. */
function* projectTermsOnSurface(system: JointSystem, terms: Float64Array): Steps<Float64Array> {
  const { blocks, surface } = system;
  const product = new Float64Array(surface.nodes.length);
  for (let index = 0; index < blocks.length; index++) {
    addBlockToNodes(blocks[index], terms, TERM_COUNT * index, product);
    if ((index + 1) % BLOCKS_PER_STEP === 0) {
      yield;
    }
  }
  return yield* solveCholesky(surface.matrix, product);
}

function* coupleNodesToTerms({ blocks }: JointSystem, nodes: Float64Array): Steps<Float64Array> {
  const product = new Float64Array(TERM_COUNT * blocks.length);
  for (let index = 0; index < blocks.length; index++) {
    writeBlockToTerms(blocks[index], nodes, TERM_COUNT * index, product);
    if ((index + 1) % BLOCKS_PER_STEP === 0) {
      yield;
    }
  }
  return product;
}

function multiplyTermMatrices(blocks: readonly KeyframeBlock[], terms: Float64Array): Float64Array {
  const product = new Float64Array(terms.length);
  blocks.forEach(({ termMatrix }, index) => {
    const term = TERM_COUNT * index;
    for (let row = 0, entry = 0; row < TERM_COUNT; row++, entry += TERM_COUNT) {
      product[term + row] =
        termMatrix[entry] * terms[term] +
        termMatrix[entry + 1] * terms[term + 1] +
        termMatrix[entry + 2] * terms[term + 2] +
        termMatrix[entry + 3] * terms[term + 3];
    }
  });
  return product;
}

/** Multiplies by the inverse covariance of the sources: their prior plus what the data adds. */
function* multiplyByPrecision(system: JointSystem, sources: Float64Array): Steps<Float64Array> {
  const terms = mapSourcesToTerms(system.errorModel, sources);
  const termProduct = multiplyTermMatrices(system.blocks, terms);
  const imitation = yield* projectTermsOnSurface(system, terms);
  addScaled(termProduct, -1, yield* coupleNodesToTerms(system, imitation));
  const product = mapTermsToSources(system.errorModel, termProduct);
  addScaled(product, 1, sources);
  return product;
}

function solveSources(
  system: JointSystem,
  rightHandSide: Float64Array,
  getTolerance: (quadraticForm: number) => number
): Steps<Float64Array> {
  return solveConjugateGradient(
    (sources) => multiplyByPrecision(system, sources),
    rightHandSide,
    getTolerance
  );
}

export function* solveJointSystem(
  system: JointSystem
): Steps<{ nodeChangesM: Float64Array; sources: Float64Array }> {
  const { surface, blocks, errorModel } = system;
  const nodeChangesM = yield* solveCholesky(surface.matrix, surface.rightHandSide);
  const unexplained = Float64Array.from(blocks.flatMap((block) => block.termRightHandSide));
  addScaled(unexplained, -1, yield* coupleNodesToTerms(system, nodeChangesM));
  const rightHandSide = mapTermsToSources(errorModel, unexplained);
  const sources = yield* solveSources(system, rightHandSide, () => SOLUTION_TOLERANCE);
  const terms = mapSourcesToTerms(errorModel, sources);
  addScaled(nodeChangesM, -1, yield* projectTermsOnSurface(system, terms));
  return { nodeChangesM, sources };
}

/** The posterior variance of `Σ weights[i] * source[i]`. */
export function* computeSourceVariance(
  system: JointSystem,
  weights: Float64Array,
  relativeTolerance = VARIANCE_TOLERANCE
): Steps<number> {
  const response = yield* solveSources(system, weights, (variance) => relativeTolerance * variance);
  return computeDotProduct(weights, response);
}

/** The posterior variance of `Σ weights[i] * node[i]`, by cause. */
export function* computeNodeVariance(
  system: JointSystem,
  weights: Float64Array
): Steps<{ fromDepthNoise: number; fromPoseErrors: number }> {
  const response = yield* solveCholesky(system.surface.matrix, weights);
  const termWeights = yield* coupleNodesToTerms(system, response);
  const sourceWeights = mapTermsToSources(system.errorModel, termWeights);
  return {
    fromDepthNoise: computeDotProduct(weights, response),
    fromPoseErrors: yield* computeSourceVariance(system, sourceWeights),
  };
}

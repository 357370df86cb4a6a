import { collectNodes, SurfaceSystem } from './SurfaceSystem';
import { createErrorModel, getCorrectedHeightM, getKeyframeTerms } from './errorModel';
import { solveJointSystem, type JointSystem } from './jointSystem';
import { assessKeyframes, getTiltScale, type KeyframeFit } from './keyframeFit';
import { estimateNoiseScales, type NoiseScales } from './noiseScales';
import { addKeyframe, addPatch, type KeyframeBlock } from './observations';
import { getPatchWeights } from './residuals';
import { factorCholesky } from './skyline';
import { addSmoothnessPrior, INITIAL_ROUGHNESS_M2, updateRoughness } from './smoothness';
import type { SensorCalibration } from '../calibration';
import { forEachInSteps } from '../forEachInSteps';
import type { Keyframe } from '../frames/keyframe';
import { mergePatch, type PatchesBySpan } from '../frames/patch';
import { NODE_COUNT } from '../lattice';

import type { Steps } from '~/core/steps';

/** Frames of an earlier epoch only fill ground that no later frame saw. */
const EARLIER_EPOCH_WEIGHT = 0.01;
/** Batch sizes that take about 5 ms on Hermes. */
const KEYFRAMES_PER_STEP = 5;
const NODES_PER_STEP = 120;

/** What one fit hands to the next. Nothing in it changes afterwards. */
export interface SurfaceState {
  /** The spline's coefficient at each node of the lattice. NaN where no frame has reached. */
  readonly nodeHeights: Float64Array;
  readonly roughness: Float32Array;
  readonly keyframeFits: ReadonlyMap<Keyframe, KeyframeFit>;
  readonly noiseScales: NoiseScales;
}

export interface SurfaceFit extends SurfaceState {
  readonly system: JointSystem;
  readonly sources: Float64Array;
  /** The depth noise scale that the weights of this fit already include. */
  readonly appliedDepthScale: number;
  readonly newestKeyframe: Keyframe;
}

export interface FitRequest {
  /** Oldest first. */
  readonly keyframes: readonly Keyframe[];
  /** The keyframes before this index keep their errors, and the nodes that only they saw stay. */
  readonly firstFreeIndex: number;
  /** The prior on this scan's biases. */
  readonly biasPrior: SensorCalibration;
  /** Supplies the robust weights and the local smoothness. */
  readonly previous: SurfaceState;
}

export function createEmptyState(): SurfaceState {
  return {
    nodeHeights: new Float64Array(NODE_COUNT).fill(NaN),
    roughness: new Float32Array(NODE_COUNT).fill(INITIAL_ROUGHNESS_M2),
    keyframeFits: new Map(),
    noiseScales: { depth: 1, pose: 1 },
  };
}

function* collectSpans(keyframes: readonly Keyframe[]): Steps<Set<number>> {
  const spans = new Set<number>();
  yield* forEachInSteps(keyframes, 20 * KEYFRAMES_PER_STEP, ({ patches }) =>
    patches.forEach((patch) => spans.add(patch.span))
  );
  return spans;
}

/** The point from which the fit solves for changes. A full fit drops the nodes that it lacks. */
function initializeNodeHeights(request: FitRequest, nodes: Int32Array): Float64Array {
  const { keyframes, firstFreeIndex, previous } = request;
  const nodeHeights = previous.nodeHeights.slice();
  if (firstFreeIndex === 0) {
    nodeHeights.fill(NaN);
  }
  const defaultHeightM = keyframes[keyframes.length - 1].patches[0].heightM;
  nodes.forEach((node) => {
    const heightM = previous.nodeHeights[node];
    nodeHeights[node] = Number.isNaN(heightM) ? defaultHeightM : heightM;
  });
  return nodeHeights;
}

function getWeights({ keyframes, previous }: FitRequest, keyframe: Keyframe): number[] {
  const isCurrent = keyframe.epoch === keyframes[keyframes.length - 1].epoch;
  const scale = (isCurrent ? 1 : EARLIER_EPOCH_WEIGHT) / previous.noiseScales.depth;
  return getPatchWeights(keyframe, previous.keyframeFits.get(keyframe), scale);
}

/** Adds the fixed keyframes' corrected patches that touch an unknown, merged by span. */
function* addFixedKeyframes(
  surface: SurfaceSystem,
  nodeHeights: Float64Array,
  request: FitRequest
): Steps<void> {
  const { keyframes, firstFreeIndex, previous } = request;
  const merged: PatchesBySpan = new Map();
  const nearby = keyframes.slice(0, firstFreeIndex).filter(({ bounds }) => surface.isNear(bounds));
  yield* forEachInSteps(nearby, 5 * KEYFRAMES_PER_STEP, (keyframe) => {
    const fit = previous.keyframeFits.get(keyframe);
    if (fit) {
      const weights = getWeights(request, keyframe);
      keyframe.patches.forEach((patch, index) =>
        mergePatch(merged, patch, weights[index], getCorrectedHeightM(patch, fit.terms))
      );
    }
  });
  yield* forEachInSteps(Array.from(merged.values()), NODES_PER_STEP, (patch) =>
    addPatch(surface, nodeHeights, patch, patch.heightM, patch.weight)
  );
}

function* buildJointSystem(
  request: FitRequest,
  surface: SurfaceSystem,
  nodeHeights: Float64Array
): Steps<JointSystem> {
  const { keyframes, firstFreeIndex, biasPrior, previous } = request;
  const { keyframeFits, roughness } = previous;
  const free = keyframes.slice(firstFreeIndex);
  const reference = keyframes[Math.max(firstFreeIndex - 1, 0)];
  const levelM = firstFreeIndex > 0 ? (keyframeFits.get(reference)?.terms[0] ?? 0) : 0;
  const tiltScales = free.map((keyframe) => getTiltScale(keyframe, keyframeFits.get(keyframe)));
  const errorModel = createErrorModel(free, tiltScales, biasPrior, { keyframe: reference, levelM });

  const blocks: KeyframeBlock[] = [];
  yield* forEachInSteps(free, KEYFRAMES_PER_STEP, (keyframe, index) => {
    const weights = getWeights(request, keyframe);
    const meanTerms = getKeyframeTerms(errorModel.meanTerms, index);
    blocks.push(addKeyframe(surface, nodeHeights, keyframe.patches, weights, meanTerms));
  });
  yield* addFixedKeyframes(surface, nodeHeights, request);
  yield* forEachInSteps(surface.nodes, NODES_PER_STEP, (node) =>
    addSmoothnessPrior(surface, nodeHeights, roughness, node)
  );
  yield* factorCholesky(surface.matrix);
  return { surface, blocks, errorModel };
}

function copyFixedFits({
  keyframes,
  firstFreeIndex,
  previous,
}: FitRequest): Map<Keyframe, KeyframeFit> {
  const keyframeFits = new Map<Keyframe, KeyframeFit>();
  for (const keyframe of keyframes.slice(0, firstFreeIndex)) {
    const fit = previous.keyframeFits.get(keyframe);
    if (fit) {
      keyframeFits.set(keyframe, fit);
    }
  }
  return keyframeFits;
}

/** Fits the surface and the free keyframes' errors together, by weighted least squares. */
export function* fitSurface(request: FitRequest): Steps<SurfaceFit> {
  const free = request.keyframes.slice(request.firstFreeIndex);
  const spans = yield* collectSpans(free);
  const nodes = collectNodes(spans);
  yield;
  const surface = new SurfaceSystem(nodes);
  yield;
  const nodeHeights = initializeNodeHeights(request, surface.nodes);
  const system = yield* buildJointSystem(request, surface, nodeHeights);
  const { nodeChangesM, sources } = yield* solveJointSystem(system);
  surface.nodes.forEach((node, unknown) => {
    nodeHeights[node] += nodeChangesM[unknown];
  });
  const roughness = request.previous.roughness.slice();
  yield* forEachInSteps(surface.nodes, 4 * NODES_PER_STEP, (node) => {
    updateRoughness(roughness, nodeHeights, node);
  });
  const keyframeFits = copyFixedFits(request);
  yield* assessKeyframes(
    free,
    { errorModel: system.errorModel, sources, nodeHeights },
    keyframeFits
  );
  return {
    nodeHeights,
    roughness,
    keyframeFits,
    noiseScales: estimateNoiseScales(Array.from(keyframeFits.values())),
    system,
    sources,
    appliedDepthScale: request.previous.noiseScales.depth,
    newestKeyframe: free[free.length - 1],
  };
}

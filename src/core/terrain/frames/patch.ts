import type { FrameSamples } from './sampleFrame';
import { LATTICE_SIZE, SPAN_SIZE_M } from '../lattice';

import type { GroundPoint } from '~/core/geometry/types';

/** The weighted means of the ground samples in one span: one observation of the fit. */
export interface Patch {
  span: number;
  /** Inverse variance of `heightM`, in 1/m². */
  weight: number;
  /** Position in the span along x (u) and z (v), 0 to 1, and its mean square. */
  u: number;
  v: number;
  uSquared: number;
  vSquared: number;
  heightM: number;
  /** Horizontal offset from the camera: the lever arm of a tilt error. */
  offsetXM: number;
  offsetZM: number;
  rangeM: number;
}

export type PatchesBySpan = Map<number, Patch>;

function createEmptyPatch(span: number): Patch {
  return {
    span,
    weight: 0,
    u: 0,
    v: 0,
    uSquared: 0,
    vSquared: 0,
    heightM: 0,
    offsetXM: 0,
    offsetZM: 0,
    rangeM: 0,
  };
}

function getOrCreatePatch(patches: PatchesBySpan, span: number): Patch {
  let patch = patches.get(span);
  if (!patch) {
    patch = createEmptyPatch(span);
    patches.set(span, patch);
  }
  return patch;
}

/** Merges `patch` into the entry of its span, with `weight` and `heightM` in place of its own. */
export function mergePatch(
  patches: PatchesBySpan,
  patch: Readonly<Patch>,
  weight: number,
  heightM: number
): void {
  const mean = getOrCreatePatch(patches, patch.span);
  mean.weight += weight;
  const share = weight / mean.weight;
  mean.u += share * (patch.u - mean.u);
  mean.v += share * (patch.v - mean.v);
  mean.uSquared += share * (patch.uSquared - mean.uSquared);
  mean.vSquared += share * (patch.vSquared - mean.vSquared);
  mean.heightM += share * (heightM - mean.heightM);
  mean.offsetXM += share * (patch.offsetXM - mean.offsetXM);
  mean.offsetZM += share * (patch.offsetZM - mean.offsetZM);
  mean.rangeM += share * (patch.rangeM - mean.rangeM);
}

/** Averages the samples of `region` by span. The camera must be well inside the lattice. */
export function reduceToPatches(
  samples: FrameSamples,
  region: readonly number[],
  origin: GroundPoint
): PatchesBySpan {
  const { camera, offsetsX, offsetsY, offsetsZ, rangesM, weights } = samples;
  const cameraColumn = (camera.x - origin.x) / SPAN_SIZE_M;
  const cameraRow = (camera.z - origin.z) / SPAN_SIZE_M;
  const patches: PatchesBySpan = new Map();
  let sums = createEmptyPatch(-1);
  for (let index = 0; index < region.length; index++) {
    const sample = region[index];
    const weight = weights[sample];
    const column = cameraColumn + offsetsX[sample] / SPAN_SIZE_M;
    const row = cameraRow + offsetsZ[sample] / SPAN_SIZE_M;
    const span = (row | 0) * LATTICE_SIZE + (column | 0);
    const u = column - (column | 0);
    const v = row - (row | 0);
    if (span !== sums.span) {
      sums = getOrCreatePatch(patches, span);
    }
    sums.weight += weight;
    sums.u += weight * u;
    sums.v += weight * v;
    sums.uSquared += weight * u * u;
    sums.vSquared += weight * v * v;
    sums.heightM += weight * offsetsY[sample];
    sums.rangeM += weight * rangesM[sample];
  }
  for (const patch of patches.values()) {
    patch.u /= patch.weight;
    patch.v /= patch.weight;
    patch.uSquared /= patch.weight;
    patch.vSquared /= patch.weight;
    patch.heightM = camera.y + patch.heightM / patch.weight;
    patch.rangeM /= patch.weight;
    patch.offsetXM = ((patch.span % LATTICE_SIZE) + patch.u - cameraColumn) * SPAN_SIZE_M;
    patch.offsetZM = (Math.floor(patch.span / LATTICE_SIZE) + patch.v - cameraRow) * SPAN_SIZE_M;
  }
  return patches;
}

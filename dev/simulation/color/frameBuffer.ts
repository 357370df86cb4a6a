import type { View } from './stage';

import type { Vector3 } from '~/core/geometry/types';

/** The ground is drawn once per pixel. Solids and cups have sharp edges and take 2x2 samples. */
const SAMPLES_PER_PIXEL = 4;
/** Rays at or above the horizon end on the ground at about this depth. */
const MAX_DEPTH_M = 200;
const MIN_DEPTH_M = 0.05;

export interface FrameBuffer {
  readonly view: View;
  readonly origin: Vector3;
  /** Per pixel: the point of the ground that it sees. */
  readonly groundX: Float32Array;
  readonly groundZ: Float32Array;
  /** Three per pixel: the albedo of the ground until it is lit, then radiance. */
  readonly colors: Float32Array;
  /** Per pixel: the shares of sunlight and of all light that reach the ground. */
  readonly sunShares: Float32Array;
  readonly lightShares: Float32Array;
  /** Per sample: the depth of the nearest solid or cup, or 0 for none. */
  readonly sampleDepthsM: Float32Array;
  /** Three per sample: its radiance. */
  readonly sampleColors: Float32Array;
}

export interface Box {
  readonly center: Vector3;
  readonly halfSize: Vector3;
}

/** Receives a ray as its world displacement per metre of depth. */
type SampleVisitor = (sample: number, rayX: number, rayY: number, rayZ: number) => void;

export function getGroundDepthM(origin: Vector3, rayY: number): number {
  return -rayY * MAX_DEPTH_M > origin.y ? origin.y / -rayY : MAX_DEPTH_M;
}

export function createFrameBuffer(view: View): FrameBuffer {
  const { width, height, pose } = view;
  const { fx, fy, cx, cy } = view.intrinsics;
  const pixelCount = width * height;
  const origin = { x: pose[12], y: pose[13], z: pose[14] };
  const groundX = new Float32Array(pixelCount);
  const groundZ = new Float32Array(pixelCount);
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    const x = ((pixel % width) - cx) / fx;
    const y = (Math.floor(pixel / width) - cy) / fy;
    const depthM = getGroundDepthM(origin, pose[1] * x + pose[5] * y + pose[9]);
    groundX[pixel] = origin.x + depthM * (pose[0] * x + pose[4] * y + pose[8]);
    groundZ[pixel] = origin.z + depthM * (pose[2] * x + pose[6] * y + pose[10]);
  }
  return {
    view,
    origin,
    groundX,
    groundZ,
    colors: new Float32Array(3 * pixelCount),
    sunShares: new Float32Array(pixelCount),
    lightShares: new Float32Array(pixelCount).fill(1),
    sampleDepthsM: new Float32Array(SAMPLES_PER_PIXEL * pixelCount),
    sampleColors: new Float32Array(3 * SAMPLES_PER_PIXEL * pixelCount),
  };
}

/** The pixel and the depth of a world point. A point behind the camera lands far outside the image. */
export function projectPoint(
  { pose, intrinsics }: View,
  point: Vector3
): { column: number; row: number; depthM: number } {
  const x = point.x - pose[12];
  const y = point.y - pose[13];
  const z = point.z - pose[14];
  const depthM = pose[8] * x + pose[9] * y + pose[10] * z;
  const scale = 1 / Math.max(MIN_DEPTH_M, depthM);
  return {
    column: intrinsics.cx + intrinsics.fx * scale * (pose[0] * x + pose[1] * y + pose[2] * z),
    row: intrinsics.cy + intrinsics.fy * scale * (pose[4] * x + pose[5] * y + pose[6] * z),
    depthM,
  };
}

/** Calls `visit` for the pixels in the image rectangle around `box`. */
export function visitPixels(view: View, box: Box, visit: (pixel: number) => void): void {
  const { center, halfSize } = box;
  const corners = Array.from({ length: 8 }, (_, corner) =>
    projectPoint(view, {
      x: center.x + (corner & 1 ? halfSize.x : -halfSize.x),
      y: center.y + (corner & 2 ? halfSize.y : -halfSize.y),
      z: center.z + (corner & 4 ? halfSize.z : -halfSize.z),
    })
  );
  if (corners.every(({ depthM }) => depthM < MIN_DEPTH_M)) {
    return;
  }
  const columns = corners.map(({ column }) => column);
  const rows = corners.map(({ row }) => row);
  const firstColumn = Math.max(0, Math.floor(Math.min(...columns)));
  const endColumn = Math.min(view.width, Math.max(...columns) + 1);
  const endRow = Math.min(view.height, Math.max(...rows) + 1);
  for (let row = Math.max(0, Math.floor(Math.min(...rows))); row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      visit(row * view.width + column);
    }
  }
}

export function visitSamples(view: View, box: Box, visit: SampleVisitor): void {
  const { width, pose } = view;
  const { fx, fy, cx, cy } = view.intrinsics;
  visitPixels(view, box, (pixel) => {
    const column = pixel % width;
    const row = (pixel - column) / width;
    for (let corner = 0; corner < SAMPLES_PER_PIXEL; corner++) {
      const x = (column + (corner & 1 ? 0.25 : -0.25) - cx) / fx;
      const y = (row + (corner & 2 ? 0.25 : -0.25) - cy) / fy;
      visit(
        SAMPLES_PER_PIXEL * pixel + corner,
        pose[0] * x + pose[4] * y + pose[8],
        pose[1] * x + pose[5] * y + pose[9],
        pose[2] * x + pose[6] * y + pose[10]
      );
    }
  });
}

/** The radiance per pixel, with the samples of solids and cups blended over the ground. */
export function resolveColors({ colors, sampleDepthsM, sampleColors }: FrameBuffer): Float32Array {
  const resolved = colors.slice();
  for (let sample = 0; sample < sampleDepthsM.length; sample++) {
    if (sampleDepthsM[sample] > 0) {
      const offset = 3 * Math.floor(sample / SAMPLES_PER_PIXEL);
      for (let channel = 0; channel < 3; channel++) {
        const change = sampleColors[3 * sample + channel] - colors[offset + channel];
        resolved[offset + channel] += change / SAMPLES_PER_PIXEL;
      }
    }
  }
  return resolved;
}

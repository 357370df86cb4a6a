import { FEATURE_COUNT } from './describeOutline';
import { RAY_COUNT } from './ellipse';
import type { Outline } from './traceOutline';
import { clamp } from '../../statistics';

function ramp(value: number, zero: number, one: number): number {
  return clamp((value - zero) / (one - zero), 0, 1);
}

/** A confidence from the fit of the outline, its interior colour and the evenness of the turf. */
export function scoreOutline(outline: Outline, features: Float32Array, upAngleRad: number): number {
  const { ellipse, turf, support } = outline;
  const exposure = turf.luma + 40;
  const interior = [0, 0, 0];
  const textures: number[] = [];
  let contrast = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const row = features.subarray(ray * FEATURE_COUNT);
    for (let index = 0; index < 9; index++) {
      interior[index % 3] += row[index] / (3 * RAY_COUNT);
      contrast += Math.abs(row[index]) / (3 * RAY_COUNT);
    }
    textures.push(Math.abs(row[21]) + Math.abs(row[22]) + Math.abs(row[23]));
  }
  const texture = textures.sort((first, second) => first - second)[14];
  const luma = turf.luma + (interior[0] * exposure) / 2;
  const cb = turf.cb + (interior[1] * exposure) / 3;
  const cr = turf.cr + (interior[2] * exposure) / 3;
  const neutrality = ramp(Math.hypot(cb, cr) / (luma + 40), 0.14, 0.08);
  const common = ramp(contrast / (texture + 0.06), 2, 4.5) * ramp(support, 0.45, 0.75);
  if (outline.kind === 'ball') {
    const vividness = ramp(-cb, 55, 75) * ramp(support, 0.75, 0.9);
    const size = ramp(ellipse.majorRadius, 2.2, 3);
    return common * size * ramp(interior[0], 0.4, 0.8) * Math.max(neutrality, vividness);
  }
  const flatness = 1 - ellipse.minorRadius / ellipse.majorRadius;
  const tilt = flatness * Math.abs(Math.cos(ellipse.angleRad - upAngleRad));
  const isBallLike = flatness < 0.25 && interior[0] > 0 && ellipse.majorRadius < 12.5;
  const size = ramp(ellipse.majorRadius, 5, 7.5);
  return isBallLike
    ? 0
    : common * size * neutrality * ramp(tilt, 0.36, 0.24) * ramp(support, 0.6, 0.8);
}

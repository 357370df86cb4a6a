import type { MeshBuilder } from './MeshBuilder';
import { mixColors, OUTLINE_COLOR, WHITE, type Rgb } from './color';
import { createPuttFrame, getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint, Vector3 } from '../geometry/types';
import { smoothstep } from '../statistics';

const RING_SEGMENT_COUNT = 40;
/** The putt line's width at the ball. */
const NEAR_LINE_WIDTH_M = 0.03;
/** With this the line never looks narrower than a quarter of a degree from behind the ball. */
const LINE_WIDTH_PER_METRE = 0.004;

/** Strokes fade in between these distances from the ball, so that they do not cover it. */
const FADE_IN_START_M = 0.03;
const FADE_IN_END_M = 0.1;

/** One vertex of a stroke's cross-section. `offset` is from its middle, in stroke widths. */
interface ProfileStop {
  readonly offset: number;
  readonly color: Rgb;
  readonly alpha: number;
}

export type StrokeProfile = readonly ProfileStop[];

/** The putt line's width at `distanceM` from the ball. Other strokes are multiples of it. */
export function getLineWidthM(distanceM: number): number {
  return NEAR_LINE_WIDTH_M + LINE_WIDTH_PER_METRE * distanceM;
}

/** A bright core in a halo of its own colour. */
export function createGlowProfile(color: Rgb): StrokeProfile {
  return mirrorProfile([
    { offset: 0.12, color: mixColors(color, WHITE, 0.35), alpha: 1 },
    { offset: 0.42, color, alpha: 1 },
    { offset: 0.58, color, alpha: 0.3 },
    { offset: 1, color, alpha: 0.09 },
    { offset: 1.8, color, alpha: 0 },
  ]);
}

/** A solid stroke on a soft dark outline. */
export function createOutlinedProfile(color: Rgb): StrokeProfile {
  return mirrorProfile([
    { offset: 0.45, color, alpha: 1 },
    { offset: 0.62, color: OUTLINE_COLOR, alpha: 0.38 },
    { offset: 1.3, color: OUTLINE_COLOR, alpha: 0 },
  ]);
}

/** A translucent stroke whose edges fade out. */
export function createSoftProfile(color: Rgb, alpha: number): StrokeProfile {
  return mirrorProfile([
    { offset: 0.3, color, alpha },
    { offset: 0.8, color, alpha: 0 },
  ]);
}

function mirrorProfile(rightHalf: StrokeProfile): StrokeProfile {
  const leftHalf = rightHalf.map((stop) => ({ ...stop, offset: -stop.offset })).reverse();
  return [...leftHalf, ...rightHalf];
}

/** A stroke along `points`, `widthScale` times as wide as the putt line from `ball`. */
export function addRibbon(
  builder: MeshBuilder,
  points: readonly Vector3[],
  profile: StrokeProfile,
  ball: Vector3,
  widthScale: number
): void {
  points.forEach((point, index) => {
    const { right } = createPuttFrame(points[index - 1] ?? point, points[index + 1] ?? point);
    const distanceM = getGroundDistanceM(ball, point);
    const widthM = widthScale * getLineWidthM(distanceM);
    const opacity = smoothstep(FADE_IN_START_M, FADE_IN_END_M, distanceM);
    addCrossSection(builder, point, { x: right.x * widthM, z: right.z * widthM }, profile, opacity);
  });
  builder.joinRows(points.length, profile.length);
}

/** A horizontal ring. */
export function addRing(
  builder: MeshBuilder,
  center: Vector3,
  radiusM: number,
  widthM: number,
  profile: StrokeProfile
): void {
  for (let segment = 0; segment <= RING_SEGMENT_COUNT; segment++) {
    const angleRad = (2 * Math.PI * segment) / RING_SEGMENT_COUNT;
    const cosine = Math.cos(angleRad);
    const sine = Math.sin(angleRad);
    const point = { x: center.x + radiusM * cosine, y: center.y, z: center.z + radiusM * sine };
    addCrossSection(builder, point, { x: cosine * widthM, z: sine * widthM }, profile, 1);
  }
  builder.joinRows(RING_SEGMENT_COUNT + 1, profile.length);
}

function addCrossSection(
  builder: MeshBuilder,
  { x, y, z }: Vector3,
  across: GroundPoint,
  profile: StrokeProfile,
  opacity: number
): void {
  for (let index = 0; index < profile.length; index++) {
    const { offset, color, alpha } = profile[index];
    builder.addVertex(x + offset * across.x, y, z + offset * across.z, color, opacity * alpha);
  }
}

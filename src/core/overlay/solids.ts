import type { MeshBuilder } from './MeshBuilder';
import type { Rgb } from './color';
import type { Vector3 } from '../geometry/types';

const SEGMENT_COUNT = 24;
/** From behind the ball, a ring's wall looks about half a degree high. */
const WALL_HEIGHT_PER_METRE = 0.01;

export interface SolidSection {
  readonly heightM: number;
  readonly radiusM: number;
  readonly color: Rgb;
  /** Opaque when absent. */
  readonly alpha?: number;
}

/**
 * A solid of revolution about the vertical through `base`. `sections` run from bottom to top: with
 * no depth test, that order hides the right faces from a camera above.
 */
export function addSolid(
  builder: MeshBuilder,
  base: Vector3,
  sections: readonly SolidSection[]
): void {
  for (const { heightM, radiusM, color, alpha = 1 } of sections) {
    for (let segment = 0; segment <= SEGMENT_COUNT; segment++) {
      const angleRad = (2 * Math.PI * segment) / SEGMENT_COUNT;
      const x = base.x + radiusM * Math.cos(angleRad);
      const z = base.z + radiusM * Math.sin(angleRad);
      builder.addVertex(x, base.y + heightM, z, color, alpha);
    }
  }
  builder.joinRows(sections.length, SEGMENT_COUNT + 1);
}

/** A wall that fades upward from a ring. Seen from afar, the ring alone flattens to a hairline. */
export function addRingWall(
  builder: MeshBuilder,
  center: Vector3,
  radiusM: number,
  distanceFromBallM: number,
  color: Rgb
): void {
  const heightM = WALL_HEIGHT_PER_METRE * distanceFromBallM;
  addSolid(builder, center, [
    { heightM: 0, radiusM, color, alpha: 0.8 },
    { heightM: 0.35 * heightM, radiusM, color, alpha: 0.3 },
    { heightM, radiusM, color, alpha: 0 },
  ]);
}

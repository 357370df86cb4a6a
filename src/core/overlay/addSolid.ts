import type { MeshBuilder } from './MeshBuilder';
import type { Rgb } from './color';
import type { Vector3 } from '../geometry/types';

const SEGMENT_COUNT = 16;

export interface SolidSection {
  readonly heightM: number;
  readonly radiusM: number;
  readonly color: Rgb;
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
  for (const { heightM, radiusM, color } of sections) {
    for (let segment = 0; segment <= SEGMENT_COUNT; segment++) {
      const angleRad = (2 * Math.PI * segment) / SEGMENT_COUNT;
      const x = base.x + radiusM * Math.cos(angleRad);
      const z = base.z + radiusM * Math.sin(angleRad);
      builder.addVertex(x, base.y + heightM, z, color, 1);
    }
  }
  builder.joinRows(sections.length, SEGMENT_COUNT + 1);
}

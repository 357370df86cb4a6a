import type { OverlayMesh } from './types';
import type { GroundPoint } from '../geometry/types';

/** Keeps the triangles whose first vertex lies within `radiusM` of `center`, seen from above. */
export function clipMesh(mesh: OverlayMesh, center: GroundPoint, radiusM: number): OverlayMesh {
  const { positions, indices } = mesh;
  const keptIndices: number[] = [];
  for (let start = 0; start < indices.length; start += 3) {
    const deltaX = positions[3 * indices[start]] - center.x;
    const deltaZ = positions[3 * indices[start] + 2] - center.z;
    if (deltaX * deltaX + deltaZ * deltaZ <= radiusM * radiusM) {
      keptIndices.push(indices[start], indices[start + 1], indices[start + 2]);
    }
  }
  return { ...mesh, indices: Uint32Array.from(keptIndices) };
}

import type { OverlayMesh } from './types';
import type { GroundPoint } from '../geometry/types';

/** Keeps the triangles whose first vertex lies within `radiusM` of `center`, seen from above. */
export function clipMesh(mesh: OverlayMesh, center: GroundPoint, radiusM: number): OverlayMesh {
  const { positions, indices } = mesh;
  const { x, z } = center;
  const keptIndices = new Uint32Array(indices.length);
  let keptCount = 0;
  for (let start = 0, length = indices.length; start < length; start += 3) {
    const vertex = indices[start];
    const deltaX = positions[3 * vertex] - x;
    const deltaZ = positions[3 * vertex + 2] - z;
    if (deltaX * deltaX + deltaZ * deltaZ <= radiusM * radiusM) {
      keptIndices[keptCount++] = vertex;
      keptIndices[keptCount++] = indices[start + 1];
      keptIndices[keptCount++] = indices[start + 2];
    }
  }
  return { ...mesh, indices: keptIndices.slice(0, keptCount) };
}

import type { Rgb } from './color';
import type { OverlayMesh } from './types';

const INITIAL_VERTEX_CAPACITY = 1024;

/** Collects triangles in drawing order. Its arrays double in size when they are full. */
export class MeshBuilder {
  vertexCount = 0;
  private indexCount = 0;
  private positions = new Float32Array(3 * INITIAL_VERTEX_CAPACITY);
  private colors = new Float32Array(4 * INITIAL_VERTEX_CAPACITY);
  private indices = new Uint32Array(6 * INITIAL_VERTEX_CAPACITY);
  private vertexCapacity = INITIAL_VERTEX_CAPACITY;
  private quadCapacity = INITIAL_VERTEX_CAPACITY;

  /** Returns the vertex's index. */
  addVertex(x: number, y: number, z: number, color: Rgb, alpha: number): number {
    const vertex = this.vertexCount++;
    if (vertex === this.vertexCapacity) {
      this.vertexCapacity *= 2;
      this.positions = copyInto(new Float32Array(3 * this.vertexCapacity), this.positions);
      this.colors = copyInto(new Float32Array(4 * this.vertexCapacity), this.colors);
    }
    const { positions, colors } = this;
    positions[3 * vertex] = x;
    positions[3 * vertex + 1] = y;
    positions[3 * vertex + 2] = z;
    colors[4 * vertex] = color[0];
    colors[4 * vertex + 1] = color[1];
    colors[4 * vertex + 2] = color[2];
    colors[4 * vertex + 3] = alpha;
    return vertex;
  }

  /** The vertex indices go around the quad. */
  addQuad(first: number, second: number, third: number, fourth: number): void {
    const offset = this.indexCount;
    if (offset === 6 * this.quadCapacity) {
      this.quadCapacity *= 2;
      this.indices = copyInto(new Uint32Array(6 * this.quadCapacity), this.indices);
    }
    const { indices } = this;
    indices[offset] = first;
    indices[offset + 1] = second;
    indices[offset + 2] = third;
    indices[offset + 3] = first;
    indices[offset + 4] = third;
    indices[offset + 5] = fourth;
    this.indexCount = offset + 6;
  }

  /** Joins the last `rowCount` rows of `columnCount` vertices into a sheet, row by row. */
  joinRows(rowCount: number, columnCount: number): void {
    const firstVertex = this.vertexCount - rowCount * columnCount;
    for (let row = 0; row < rowCount - 1; row++) {
      for (let column = 0; column < columnCount - 1; column++) {
        const vertex = firstVertex + row * columnCount + column;
        this.addQuad(vertex, vertex + 1, vertex + columnCount + 1, vertex + columnCount);
      }
    }
  }

  build(): OverlayMesh {
    return {
      positions: this.positions.slice(0, 3 * this.vertexCount),
      colors: this.colors.slice(0, 4 * this.vertexCount),
      indices: this.indices.slice(0, this.indexCount),
    };
  }
}

function copyInto<Target extends Float32Array | Uint32Array>(
  target: Target,
  source: Target
): Target {
  target.set(source);
  return target;
}

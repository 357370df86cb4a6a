import { createSkylineMatrix, type SkylineMatrix } from './skyline';
import {
  areBoundsNear,
  EMPTY_BOUNDS,
  extendBounds,
  LATTICE_SIZE,
  NODE_COUNT,
  NODES_PER_SPAN,
  SPAN_NODE_OFFSETS,
  type LatticeBounds,
} from '../lattice';

/** No observation or penalty couples nodes that are further apart than this on either axis. */
const COUPLING_RADIUS = 3;

export function collectNodes(spans: ReadonlySet<number>): number[] {
  const isCollected = new Uint8Array(NODE_COUNT);
  const nodes: number[] = [];
  spans.forEach((span) => {
    for (let index = 0; index < NODES_PER_SPAN; index++) {
      const node = span + SPAN_NODE_OFFSETS[index];
      if (isCollected[node] === 0) {
        isCollected[node] = 1;
        nodes.push(node);
      }
    }
  });
  return nodes;
}

/** Orders nodes line by line across the region's short side, which keeps the matrix narrow. */
function orderNodes(nodes: readonly number[], lineStep: number, nodeStep: number): Int32Array {
  const transpose = (node: number): number =>
    (node % LATTICE_SIZE) * nodeStep + Math.floor(node / LATTICE_SIZE) * lineStep;
  return Int32Array.from(nodes, transpose).sort().map(transpose);
}

/** The lowest unknown that is coupled to `node`, found in the order of `orderNodes`. */
function findFirstCoupled(
  unknownByNode: Int16Array,
  node: number,
  lineStep: number,
  nodeStep: number
): number {
  for (let line = -COUPLING_RADIUS; line <= 0; line++) {
    for (let position = -COUPLING_RADIUS; position <= COUPLING_RADIUS; position++) {
      const unknown = unknownByNode[node + line * lineStep + position * nodeStep];
      if (unknown >= 0) {
        return unknown;
      }
    }
  }
  return unknownByNode[node];
}

/** The normal equations for the changes to a set of nodes. All other nodes stay as they are. */
export class SurfaceSystem {
  /** The node of each unknown. */
  readonly nodes: Int32Array;
  /** -1 for a node that stays as it is. */
  readonly unknownByNode = new Int16Array(NODE_COUNT).fill(-1);
  readonly matrix: SkylineMatrix;
  readonly rightHandSide: Float64Array;
  readonly bounds: LatticeBounds;
  /** Scratch space of `addEquation`. */
  private readonly unknowns = new Array<number>(NODES_PER_SPAN).fill(-1);

  constructor(nodes: readonly number[]) {
    const bounds = extendBounds(EMPTY_BOUNDS, nodes);
    const isWide = bounds.maxColumn - bounds.minColumn > bounds.maxRow - bounds.minRow;
    const lineStep = isWide ? 1 : LATTICE_SIZE;
    const nodeStep = isWide ? LATTICE_SIZE : 1;
    this.bounds = bounds;
    this.nodes = orderNodes(nodes, lineStep, nodeStep);
    this.nodes.forEach((node, unknown) => {
      this.unknownByNode[node] = unknown;
    });
    this.matrix = createSkylineMatrix(
      this.nodes.map((node) => findFirstCoupled(this.unknownByNode, node, lineStep, nodeStep))
    );
    this.rightHandSide = new Float64Array(nodes.length);
  }

  /** Adds the equation `Σ factors[i] * change(firstNode + offsets[i]) = residual`. */
  addEquation(
    firstNode: number,
    offsets: readonly number[],
    factors: readonly number[],
    residual: number,
    weight: number
  ): void {
    const { unknownByNode, rightHandSide, unknowns } = this;
    const { rowOffsets, values } = this.matrix;
    for (let index = 0, count = offsets.length; index < count; index++) {
      const unknown = unknownByNode[firstNode + offsets[index]];
      unknowns[index] = unknown;
      if (unknown >= 0) {
        const weightedFactor = weight * factors[index];
        const rowOffset = rowOffsets[unknown];
        rightHandSide[unknown] += weightedFactor * residual;
        for (let otherIndex = 0; otherIndex <= index; otherIndex++) {
          const other = unknowns[otherIndex];
          if (other >= 0) {
            const entry = other <= unknown ? rowOffset + other : rowOffsets[other] + unknown;
            values[entry] += weightedFactor * factors[otherIndex];
          }
        }
      }
    }
  }

  /** False when no span within `spans` can have an unknown among its nodes. */
  isNear(spans: LatticeBounds): boolean {
    return areBoundsNear(spans, this.bounds, COUPLING_RADIUS);
  }
}

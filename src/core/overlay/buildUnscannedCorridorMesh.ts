import { MeshBuilder } from './MeshBuilder';
import { OUTLINE_COLOR, parseHexColor } from './color';
import { overlayPalette } from './palette';
import type { OverlayMesh } from './types';
import { createPuttFrame, toGroundPoint, type PuttFrame } from '../geometry/ground';
import type { GroundPoint, Vector3 } from '../geometry/types';
import { drapePoints } from '../putt/sampleSurface';
import { CORRIDOR_WIDTH_M } from '../terrain/corridor';
import { getCellIndex } from '../terrain/grid';
import type { TerrainGrid } from '../terrain/types';

const STRIPE_LENGTH_M = 0.12;
/** Stripes lengthen on a long putt, which keeps them distinct from afar and bounds the work. */
const MAX_STRIPE_COUNT = 80;
/** Across the corridor, from its left edge to its right. */
const COLUMN_OFFSETS_M = [-1, -0.5, 0, 0.5, 1].map((share) => (share * CORRIDOR_WIDTH_M) / 2);
/** The stripes' ends trail their middle by this much per metre, as arrows toward the hole. */
const STRIPE_SWEEP = 0.6;
const STRIPE_STYLES = [
  { color: parseHexColor(overlayPalette.aim), alpha: 0.7 },
  { color: OUTLINE_COLOR, alpha: 0.4 },
];

/** Stripes over the corridor's unmeasured cells. Empty when all are measured. */
export function buildUnscannedCorridorMesh(
  grid: TerrainGrid,
  ball: Vector3,
  hole: Vector3
): OverlayMesh {
  const frame = createPuttFrame(ball, hole);
  const stripeCount = Math.min(Math.ceil(frame.distanceM / STRIPE_LENGTH_M), MAX_STRIPE_COUNT);
  const edges = Array.from({ length: stripeCount + 1 }, (_, index) =>
    createStripeEdge(frame, (frame.distanceM * index) / Math.max(stripeCount, 1))
  );
  const columns = COLUMN_OFFSETS_M.map((_, column) =>
    drapePoints(
      grid,
      edges.map((edge) => edge[column]),
      ball.y,
      hole.y
    )
  );
  const builder = new MeshBuilder();
  for (let stripe = 0; stripe < stripeCount; stripe++) {
    const points = [stripe, stripe + 1].flatMap((edge) => columns.map((column) => column[edge]));
    const unmeasuredFlags = points.map(({ x, z }) => grid.measured[getCellIndex(grid, x, z)] !== 1);
    if (unmeasuredFlags.includes(true)) {
      const { color, alpha } = STRIPE_STYLES[stripe % STRIPE_STYLES.length];
      points.forEach(({ x, y, z }, index) =>
        builder.addVertex(x, y, z, color, unmeasuredFlags[index] ? alpha : 0)
      );
      builder.joinRows(2, columns.length);
    }
  }
  return builder.build();
}

function createStripeEdge(frame: PuttFrame, alongM: number): GroundPoint[] {
  return COLUMN_OFFSETS_M.map((rightM) =>
    toGroundPoint(frame, Math.max(0, alongM - STRIPE_SWEEP * Math.abs(rightM)), rightM)
  );
}

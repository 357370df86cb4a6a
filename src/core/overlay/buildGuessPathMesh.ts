import { MeshBuilder } from './MeshBuilder';
import { parseHexColor } from './color';
import { overlayPalette } from './palette';
import { addRibbon, addRing, createGlowProfile, getLineWidthM } from './strokes';
import type { OverlayMesh } from './types';
import { getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import { drapePoints } from '../putt/sampleSurface';
import type { AimTrial } from '../putt/types';
import type { TerrainGrid } from '../terrain/types';

const GUESS_PROFILE = createGlowProfile(parseHexColor(overlayPalette.guess));
const WIDTH_SCALE = 0.8;

/** The golfer's own putt, with a ring where it stops unless it drops or leaves the scan. */
export function buildGuessPathMesh(grid: TerrainGrid, trial: AimTrial): OverlayMesh {
  const [ball] = trial.pathPoints;
  const points = drapePoints(grid, roundCorners(roundCorners(trial.pathPoints)), ball.y);
  const builder = new MeshBuilder();
  addRibbon(builder, points, GUESS_PROFILE, ball, WIDTH_SCALE);
  if (trial.verdict !== 'drops' && trial.isWithinScan) {
    const end = points[points.length - 1];
    const unitM = getLineWidthM(getGroundDistanceM(ball, end));
    addRing(builder, end, unitM, 0.5 * unitM, GUESS_PROFILE);
  }
  return builder.build();
}

/** Chaikin's corner cutting: the stored points of a long putt are a metre apart. */
function roundCorners(points: readonly GroundPoint[]): GroundPoint[] {
  const innerPoints = points.slice(1).flatMap((to, index) => {
    const from = points[index];
    return [0.25, 0.75].map((fraction) => ({
      x: from.x + fraction * (to.x - from.x),
      z: from.z + fraction * (to.z - from.z),
    }));
  });
  return [points[0], ...innerPoints, points[points.length - 1]];
}

import { MeshBuilder } from './MeshBuilder';
import { OUTLINE_COLOR, parseHexColor } from './color';
import { overlayPalette } from './palette';
import { addRingWall } from './solids';
import {
  addRing,
  createGlowProfile,
  createOutlinedProfile,
  createSoftProfile,
  getLineWidthM,
} from './strokes';
import type { OverlayMesh } from './types';
import type { Marker, Markers } from '../detection/types';
import { getGroundDistanceM } from '../geometry/ground';
import { drapePoints } from '../putt/sampleSurface';
import type { TerrainGrid } from '../terrain/types';

const PLACED_COLOR = parseHexColor(overlayPalette.line);
const UNCERTAIN_COLOR = parseHexColor(overlayPalette.uncertain);
const PLACED_PROFILE = createGlowProfile(PLACED_COLOR);
const UNCERTAIN_PROFILE = createOutlinedProfile(UNCERTAIN_COLOR);
/** Separates a placed ring from the heatmap's cyan. */
const SHADOW_PROFILE = createSoftProfile(OUTLINE_COLOR, 0.3);
/** A hole without a ball is sized for this distance, about that at which it is detected. */
const DEFAULT_VIEW_DISTANCE_M = 3;
/** A ring sized for a longer putt would fill the screen of a golfer who stands at the hole. */
const MAX_VIEW_DISTANCE_M = 8;

/** Rings around the ball and the hole. The hole's grows with its distance from the ball. */
export function buildMarkersMesh(grid: TerrainGrid | null, { ball, hole }: Markers): OverlayMesh {
  const builder = new MeshBuilder();
  if (hole) {
    const distanceM = ball
      ? Math.min(getGroundDistanceM(ball.position, hole.position), MAX_VIEW_DISTANCE_M)
      : DEFAULT_VIEW_DISTANCE_M;
    addMarker(builder, grid, hole, distanceM);
  }
  if (ball) {
    addMarker(builder, grid, ball, 0);
  }
  return builder.build();
}

function addMarker(
  builder: MeshBuilder,
  grid: TerrainGrid | null,
  { position, isPlaced }: Marker,
  distanceFromBallM: number
): void {
  const unitM = getLineWidthM(distanceFromBallM);
  const [center] = grid ? drapePoints(grid, [position], position.y) : [position];
  const radiusM = 3.3 * unitM;
  const widthM = 0.55 * unitM;
  if (isPlaced) {
    addRing(builder, center, radiusM, 3 * widthM, SHADOW_PROFILE);
  }
  addRing(builder, center, radiusM, widthM, isPlaced ? PLACED_PROFILE : UNCERTAIN_PROFILE);
  addRingWall(
    builder,
    center,
    radiusM,
    distanceFromBallM,
    isPlaced ? PLACED_COLOR : UNCERTAIN_COLOR
  );
}

import { MeshBuilder } from './MeshBuilder';
import { addAimLine, addAimMarkers } from './aimGuides';
import { buildRollingBallLayer } from './buildRollingBallLayer';
import { parseHexColor, WHITE } from './color';
import { overlayPalette } from './palette';
import { addRibbon, createGlowProfile, createSoftProfile } from './strokes';
import type { OverlayLayer, OverlayMesh } from './types';
import { createPuttFrame } from '../geometry/ground';
import { drapePoints, spacePoints } from '../putt/sampleSurface';
import type { PuttRead } from '../putt/types';
import type { TerrainGrid } from '../terrain/types';

const LINE_COLOR = parseHexColor(overlayPalette.line);
const STRAIGHT_LINE_POINT_COUNT = 32;
const HAIRLINE_WIDTH_SCALE = 0.2;
const MARGIN_ALPHA = 0.28;

export type ReadLayers = Readonly<Record<'margin' | 'read' | 'rollingBall', OverlayLayer>>;

export function buildReadLayers(grid: TerrainGrid, read: PuttRead): ReadLayers {
  return {
    margin: { mesh: buildMarginMesh(read) },
    read: { mesh: buildLineMesh(grid, read) },
    rollingBall: buildRollingBallLayer(read),
  };
}

function buildLineMesh(grid: TerrainGrid, read: PuttRead): OverlayMesh {
  const { ball, hole, timedPath } = read;
  const frame = createPuttFrame(ball, hole);
  const straightLine = spacePoints(frame, frame.distanceM, STRAIGHT_LINE_POINT_COUNT);
  const builder = new MeshBuilder();
  const straightProfile = createSoftProfile(WHITE, 0.45);
  addRibbon(
    builder,
    drapePoints(grid, straightLine, ball.y),
    straightProfile,
    ball,
    HAIRLINE_WIDTH_SCALE
  );
  addAimLine(builder, grid, read);
  addRibbon(builder, timedPath, createGlowProfile(LINE_COLOR), ball, 1);
  addAimMarkers(builder, grid, read);
  return builder.build();
}

/** Fills the area between the two margin paths, which have equal point counts. */
function buildMarginMesh({ ball, marginPaths: { left, right } }: PuttRead): OverlayMesh {
  const builder = new MeshBuilder();
  left.forEach((leftPoint, index) => {
    for (const { x, y, z } of [leftPoint, right[index]]) {
      builder.addVertex(x, y, z, LINE_COLOR, MARGIN_ALPHA);
    }
  });
  builder.joinRows(left.length, 2);
  for (const edge of [left, right]) {
    addRibbon(builder, edge, createSoftProfile(LINE_COLOR, 0.7), ball, HAIRLINE_WIDTH_SCALE);
  }
  return builder.build();
}

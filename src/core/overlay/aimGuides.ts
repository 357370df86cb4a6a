import type { MeshBuilder } from './MeshBuilder';
import { mixColors, OUTLINE_COLOR, parseHexColor, WHITE } from './color';
import { createAimFrame, getAimPoint, getPacePoint, sampleAimLine } from './getAimPoint';
import { overlayPalette } from './palette';
import { addRingWall, addSolid } from './solids';
import {
  addRibbon,
  addRing,
  createGlowProfile,
  createOutlinedProfile,
  createSoftProfile,
  getLineWidthM,
  type StrokeProfile,
} from './strokes';
import type { PuttRead } from '../putt/types';
import type { TerrainGrid } from '../terrain/types';

const AIM_COLOR = parseHexColor(overlayPalette.aim);
/** The card shows the pace in the line's colour. */
const PACE_COLOR = parseHexColor(overlayPalette.line);
const AIM_LINE_WIDTH_SCALE = 0.5;
/** The share of a period that its dash covers. */
const DASH_SHARE = 0.6;
/** Periods grow with distance from the ball, so that perspective does not merge the far dashes. */
const NEAR_DASH_PERIOD_M = 0.06;
const DASH_PERIOD_PER_METRE = 0.085;

/** Dashes from the ball to the aim point, and fainter ones on to a pace marker beyond it. */
export function addAimLine(builder: MeshBuilder, grid: TerrainGrid, read: PuttRead): void {
  const aimDistanceM = createAimFrame(read).distanceM;
  const { flatRollDistanceM } = read.result;
  addDashes(builder, grid, read, [0, aimDistanceM], createOutlinedProfile(AIM_COLOR));
  addDashes(
    builder,
    grid,
    read,
    [aimDistanceM, flatRollDistanceM],
    createSoftProfile(PACE_COLOR, 0.5)
  );
}

/** The target at the aim point, and the pace marker. */
export function addAimMarkers(builder: MeshBuilder, grid: TerrainGrid, read: PuttRead): void {
  const isPaceFarther = read.result.flatRollDistanceM > createAimFrame(read).distanceM;
  // Without a depth test, the farther marker must be drawn first.
  const markers = [addPaceMarker, addAimMarker];
  for (const addMarker of isPaceFarther ? markers : markers.reverse()) {
    addMarker(builder, grid, read);
  }
}

function addDashes(
  builder: MeshBuilder,
  grid: TerrainGrid,
  read: PuttRead,
  [startM, endM]: readonly [number, number],
  profile: StrokeProfile
): void {
  const distancesM = [];
  for (let alongM = startM; alongM < endM;) {
    const periodM = NEAR_DASH_PERIOD_M + DASH_PERIOD_PER_METRE * alongM;
    const dashEndM = Math.min(alongM + DASH_SHARE * periodM, endM);
    distancesM.push(alongM, dashEndM);
    alongM += periodM;
  }
  const ends = sampleAimLine(grid, read, distancesM);
  for (let index = 0; index < ends.length; index += 2) {
    addRibbon(builder, [ends[index], ends[index + 1]], profile, read.ball, AIM_LINE_WIDTH_SCALE);
  }
}

/** A pin in a ring. The pin stands up, so it stays visible where the ground is foreshortened. */
function addAimMarker(builder: MeshBuilder, grid: TerrainGrid, read: PuttRead): void {
  const point = getAimPoint(grid, read);
  const unitM = getLineWidthM(read.result.distanceM);
  addRing(builder, point, 1.5 * unitM, 0.5 * unitM, createGlowProfile(AIM_COLOR));
  addRingWall(builder, point, 1.5 * unitM, read.result.distanceM, AIM_COLOR);
  addSolid(builder, point, [
    { heightM: 0, radiusM: 0.16 * unitM, color: mixColors(AIM_COLOR, OUTLINE_COLOR, 0.2) },
    { heightM: 3.6 * unitM, radiusM: 0.26 * unitM, color: AIM_COLOR },
    { heightM: 3.8 * unitM, radiusM: 0, color: mixColors(AIM_COLOR, WHITE, 0.6) },
  ]);
}

/** A cone that points down at the spot. */
function addPaceMarker(builder: MeshBuilder, grid: TerrainGrid, read: PuttRead): void {
  const point = getPacePoint(grid, read);
  const unitM = getLineWidthM(read.result.flatRollDistanceM);
  addRing(builder, point, 0.8 * unitM, 0.3 * unitM, createSoftProfile(PACE_COLOR, 0.8));
  addSolid(builder, point, [
    { heightM: 0, radiusM: 0, color: mixColors(PACE_COLOR, OUTLINE_COLOR, 0.45) },
    { heightM: 1.7 * unitM, radiusM: 0.8 * unitM, color: PACE_COLOR },
    { heightM: 1.7 * unitM, radiusM: 0.8 * unitM, color: mixColors(PACE_COLOR, WHITE, 0.6) },
    { heightM: 1.7 * unitM, radiusM: 0, color: WHITE },
  ]);
}

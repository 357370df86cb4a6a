import { MeshBuilder } from './MeshBuilder';
import { mixColors, OUTLINE_COLOR, parseHexColor } from './color';
import { overlayPalette } from './palette';
import { addSolid } from './solids';
import { addRing, createSoftProfile, getLineWidthM } from './strokes';
import type { OverlayLayer } from './types';
import { BALL_DIAMETER_M } from '../dimensions';
import type { PuttRead } from '../putt/types';
import { clamp } from '../statistics';

const BALL_COLOR = parseHexColor(overlayPalette.ball);
const BALL_RADIUS_M = BALL_DIAMETER_M / 2;
/** On a long putt the ball is enlarged, up to this factor, to stay wider than the line. */
const MAX_ENLARGEMENT = 2.5;
const SECTION_COUNT = 9;
const PAUSE_AT_HOLE_S = 0.8;

/** The ball rests on the origin, and its motion is the roll in real time. */
export function buildRollingBallLayer({ timedPath, result }: PuttRead): OverlayLayer {
  const radiusM = clamp(
    0.7 * getLineWidthM(result.distanceM),
    BALL_RADIUS_M,
    MAX_ENLARGEMENT * BALL_RADIUS_M
  );
  const sections = Array.from({ length: SECTION_COUNT }, (_, index) => {
    const angleRad = (Math.PI * index) / (SECTION_COUNT - 1);
    const shade = 0.7 * Math.cos(angleRad / 2) ** 4;
    return {
      heightM: radiusM * (1 - Math.cos(angleRad)),
      radiusM: radiusM * Math.sin(angleRad),
      color: mixColors(BALL_COLOR, OUTLINE_COLOR, shade),
    };
  });
  const origin = { x: 0, y: 0, z: 0 };
  const builder = new MeshBuilder();
  addRing(builder, origin, 0.8 * radiusM, radiusM, createSoftProfile(OUTLINE_COLOR, 0.45));
  addSolid(builder, origin, sections);
  const end = timedPath[timedPath.length - 1];
  return {
    mesh: builder.build(),
    motion: [...timedPath, { ...end, timeS: end.timeS + PAUSE_AT_HOLE_S }],
  };
}

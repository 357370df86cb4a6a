import {
  getPlacedMarkers,
  type CorridorProgress,
  type ScanProgress,
  type WalkAdvice,
} from './scanState';
import type { Markers } from '../detection/types';
import { createPuttFrame, toLineOffset } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import { isSteepTerrain } from '../putt/limits';
import { computeCoveragePct, fitCorridorPlane } from '../terrain/corridor';
import type { SurfaceEstimate } from '../terrain/types';

/** A bias fixed to the camera cancels where the ground was seen from opposite headings. */
const SUFFICIENT_VIEW_SHARE = 0.7;
/** Above this share the golfer has turned round and is already on the way back. */
const RETURN_STARTED_VIEW_SHARE = 0.1;

function measureCorridor(
  surface: SurfaceEstimate,
  ball: GroundPoint,
  hole: GroundPoint
): CorridorProgress {
  const frame = createPuttFrame(ball, hole);
  const plane = fitCorridorPlane(surface.grid, ball, hole);
  const { isConsistent, forwardViewShare, reverseViewShare } = surface.assessCorridor(ball, hole);
  const isPastHole = toLineOffset(frame, surface.cameraPosition).alongM > frame.distanceM;

  let advice: WalkAdvice | null = null;
  if (reverseViewShare < SUFFICIENT_VIEW_SHARE) {
    advice = isPastHole || reverseViewShare > RETURN_STARTED_VIEW_SHARE ? 'walkBack' : 'walkToHole';
  } else if (forwardViewShare < SUFFICIENT_VIEW_SHARE) {
    advice = 'walkToHole';
  }
  return {
    distanceM: frame.distanceM,
    coveragePct: computeCoveragePct(surface.grid, ball, hole),
    isSteepTerrain: plane !== null && isSteepTerrain(plane),
    isConsistent,
    advice,
  };
}

export function measureScanProgress(surface: SurfaceEstimate, markers: Markers): ScanProgress {
  const placed = getPlacedMarkers(markers);
  return {
    isSettled: surface.isSettled,
    isAreaLimitReached: surface.isAreaLimitReached,
    corridor: placed && measureCorridor(surface, placed.ball.position, placed.hole.position),
  };
}

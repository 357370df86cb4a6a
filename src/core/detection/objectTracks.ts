import type { Detection, MarkerKind } from './types';
import { getGroundDistanceM } from '../geometry/ground';
import type { GroundPoint, Vector3 } from '../geometry/types';

/** The confidence from which a frame counts toward placing a marker. */
export const MIN_PLACEMENT_CONFIDENCE = 0.6;
/** An object is forgotten after 2 s at five frames a second. */
const MAX_MISSED_FRAME_COUNT = 10;
/** Above the scatter of one object between frames, and too small to span two cups. */
export const ASSOCIATION_RADIUS_M: Record<MarkerKind, number> = { ball: 0.06, hole: 0.09 };
/** The position is a running mean of about this many frames, so it follows a settling pose. */
const POSITION_WINDOW_FRAME_COUNT = 5;
/** At a slow walk of 0.6 m/s, a crosshair that only passes an object moves 0.48 m in five frames. */
const MAX_CROSSHAIR_DRIFT_M = 0.38;

/** The detections of one object at one world position. */
export interface ObjectTrack {
  readonly kind: MarkerKind;
  readonly position: Vector3;
  /** The sum of the inverse variances of the detections in `position`. */
  readonly positionWeight: number;
  /** Of the latest detection. Infinite when that gives none, or is uncertain. */
  readonly positionSdM: number;
  readonly detectedFrameCount: number;
  /** Frames since the last detection. */
  readonly missedFrameCount: number;
  /** The length of the current run of confident detections under a held crosshair. */
  readonly confidentFrameCount: number;
  /** The ground under the crosshair in the first frame of that run. */
  readonly heldPoint?: GroundPoint;
  /** Frames near the crosshair with a low confidence, or that follow a missed frame. */
  readonly uncertainFrameCount: number;
  /** Frames since the last detection near the crosshair. */
  readonly crosshairAgeFrameCount: number;
}

export function findNearest<Item extends { readonly position: Vector3 }>(
  items: readonly Item[],
  point: Vector3,
  maxDistanceM: number
): Item | undefined {
  let nearest: Item | undefined;
  let nearestDistanceM = maxDistanceM;
  for (const item of items) {
    const distanceM = getGroundDistanceM(item.position, point);
    if (distanceM <= nearestDistanceM) {
      nearest = item;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}

/** Advances `tracks` by one frame. Each track takes at most one of `detections`. */
export function updateTracks(
  tracks: readonly ObjectTrack[],
  detections: readonly Detection[]
): ObjectTrack[] {
  const unmatchedTracks = new Set(tracks);
  const detectedTracks = detections.map((detection) => {
    const sameKindTracks = [...unmatchedTracks].filter(({ kind }) => kind === detection.kind);
    const track =
      findNearest(sameKindTracks, detection.position, ASSOCIATION_RADIUS_M[detection.kind]) ??
      createTrack(detection);
    unmatchedTracks.delete(track);
    return addDetection(track, detection);
  });
  const missedTracks = [...unmatchedTracks]
    .map(addMissedFrame)
    .filter((track) => track.missedFrameCount <= MAX_MISSED_FRAME_COUNT);
  return [...detectedTracks, ...missedTracks];
}

function createTrack({ kind, position }: Detection): ObjectTrack {
  return {
    kind,
    position,
    positionWeight: 0,
    positionSdM: Infinity,
    detectedFrameCount: 0,
    missedFrameCount: 0,
    confidentFrameCount: 0,
    uncertainFrameCount: 0,
    crosshairAgeFrameCount: Infinity,
  };
}

function addDetection(track: ObjectTrack, detection: Detection): ObjectTrack {
  const { isNearCrosshair } = detection;
  const isConfident = detection.confidence >= MIN_PLACEMENT_CONFIDENCE;
  const isRunRestarted = track.missedFrameCount > 0;
  const isUncertain = isNearCrosshair && (!isConfident || isRunRestarted);
  const heldFrameCount = isCrosshairHeld(track, detection) ? track.confidentFrameCount : 0;
  // Depth errors grow with range, so one close view outweighs several far ones.
  const weight = (detection.positionSdM ?? 1) ** -2;
  const positionWeight = Math.min(
    track.positionWeight + weight,
    POSITION_WINDOW_FRAME_COUNT * weight
  );
  return {
    kind: track.kind,
    position: interpolatePoint(track.position, detection.position, weight / positionWeight),
    positionWeight,
    positionSdM: isConfident ? (detection.positionSdM ?? Infinity) : Infinity,
    detectedFrameCount: track.detectedFrameCount + 1,
    missedFrameCount: 0,
    confidentFrameCount: isConfident && isNearCrosshair ? heldFrameCount + 1 : 0,
    heldPoint: heldFrameCount > 0 ? track.heldPoint : detection.crosshairPoint,
    uncertainFrameCount: track.uncertainFrameCount + (isUncertain ? 1 : 0),
    crosshairAgeFrameCount: isNearCrosshair ? 0 : track.crosshairAgeFrameCount + 1,
  };
}

function isCrosshairHeld({ heldPoint }: ObjectTrack, { crosshairPoint }: Detection): boolean {
  return (
    !heldPoint ||
    !crosshairPoint ||
    getGroundDistanceM(heldPoint, crosshairPoint) <= MAX_CROSSHAIR_DRIFT_M
  );
}

function addMissedFrame(track: ObjectTrack): ObjectTrack {
  return {
    ...track,
    missedFrameCount: track.missedFrameCount + 1,
    // One frame without any outline, as under motion blur, is no evidence against the object.
    confidentFrameCount: track.missedFrameCount === 0 ? track.confidentFrameCount : 0,
    crosshairAgeFrameCount: track.crosshairAgeFrameCount + 1,
  };
}

function interpolatePoint(from: Vector3, to: Vector3, weight: number): Vector3 {
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    z: from.z + (to.z - from.z) * weight,
  };
}

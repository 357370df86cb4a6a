import { RADIUS_M } from './objectRadii';
import { ASSOCIATION_RADIUS_M, findNearest, updateTracks, type ObjectTrack } from './objectTracks';
import type { Detection, Marker, MarkerKind, Markers } from './types';
import { getGroundDistanceM } from '../geometry/ground';
import type { Vector3 } from '../geometry/types';

/** The run of confident frames that place a marker. */
const PLACEMENT_FRAME_COUNT = 5;
/** Uncertain frames before a grey marker appears, so that a one-frame glint shows nothing. */
const GREY_FRAME_COUNT = 3;
/** A grey marker outlasts its last detection near the crosshair by this many frames. */
const GREY_TIMEOUT_FRAME_COUNT = 7;
/** A grey marker ignores smaller changes of position, which are sensor noise. */
const GREY_DEAD_BAND_M = 0.02;
/** A fingertip covers about this much ground at 2 m. */
const SNAP_RADIUS_M = 0.15;
/** A tap that replaces a placed marker is a correction, and must not return to the wrong object. */
const CORRECTION_SNAP_RADIUS_M = 0.03;
/** A one-frame glint attracts no tap. */
const SNAP_FRAME_COUNT = 2;
/** A placed marker takes a new position when that has at most this share of its uncertainty. */
const REFINEMENT_SD_RATIO = 0.75;
const REFINEMENT_FRAME_COUNT = 3;

export interface MarkerTracker {
  /** Keeps its identity while no marker changes. */
  readonly markers: Markers;
  readonly tracks: readonly ObjectTrack[];
  /** The uncertainty with which each automatic marker was last positioned. */
  readonly positionSdsM: Readonly<Record<MarkerKind, number>>;
}

export const EMPTY_MARKER_TRACKER: MarkerTracker = {
  markers: { ball: null, hole: null },
  tracks: [],
  positionSdsM: { ball: Infinity, hole: Infinity },
};

/** Advances the tracker by one analysed frame, also when `detections` is empty. */
export function trackDetections(
  tracker: MarkerTracker,
  detections: readonly Detection[]
): MarkerTracker {
  const { markers } = tracker;
  const holes = [
    ...(markers.hole?.isPlaced ? [markers.hole] : []),
    ...detections.filter(({ kind }) => kind === 'hole'),
  ];
  const tracks = updateTracks(
    tracker.tracks,
    detections.filter((detection) => !isBallInCup(detection, holes))
  );
  return updateMarker(updateMarker({ ...tracker, tracks }, 'ball'), 'hole');
}

/** Places a marker at `point`, or on a detected object of the same `kind` near it. */
export function markManually(
  tracker: MarkerTracker,
  kind: MarkerKind,
  point: Vector3
): MarkerTracker {
  const snapTargets = getTracksOfKind(tracker.tracks, kind).filter(
    ({ detectedFrameCount }) => detectedFrameCount >= SNAP_FRAME_COUNT
  );
  const radiusM = tracker.markers[kind]?.isPlaced ? CORRECTION_SNAP_RADIUS_M : SNAP_RADIUS_M;
  const position = findNearest(snapTargets, point, radiusM)?.position ?? point;
  const marker: Marker = { position, source: 'manual', isPlaced: true };
  return setMarker(tracker, kind, marker);
}

/** Also forgets the objects of that `kind`, so that the next marker needs its own five frames. */
export function clearMarker(tracker: MarkerTracker, kind: MarkerKind): MarkerTracker {
  const tracks = tracker.tracks.filter((track) => track.kind !== kind);
  return setMarker({ ...tracker, tracks }, kind, null);
}

function setMarker(tracker: MarkerTracker, kind: MarkerKind, marker: Marker | null): MarkerTracker {
  const { markers } = tracker;
  return marker === markers[kind]
    ? tracker
    : { ...tracker, markers: { ...markers, [kind]: marker } };
}

function getTracksOfKind(tracks: readonly ObjectTrack[], kind: MarkerKind): ObjectTrack[] {
  return tracks.filter((track) => track.kind === kind);
}

function isBallInCup(detection: Detection, holes: readonly (Marker | Detection)[]): boolean {
  return (
    detection.kind === 'ball' && findNearest(holes, detection.position, RADIUS_M.hole) !== undefined
  );
}

function updateMarker(tracker: MarkerTracker, kind: MarkerKind): MarkerTracker {
  const marker = tracker.markers[kind];
  const tracks = getTracksOfKind(tracker.tracks, kind);
  const track = marker?.isPlaced
    ? findRefiningTrack(tracker, kind, marker)
    : tracks.find(({ confidentFrameCount }) => confidentFrameCount >= PLACEMENT_FRAME_COUNT);
  if (track) {
    const positionSdsM = { ...tracker.positionSdsM, [kind]: track.positionSdM };
    const placedMarker: Marker = { position: track.position, source: 'auto', isPlaced: true };
    return setMarker({ ...tracker, positionSdsM }, kind, placedMarker);
  }
  return marker?.isPlaced ? tracker : setMarker(tracker, kind, updateGreyMarker(marker, tracks));
}

/** The marker's own object, once it is seen from clearly closer: depth errors grow with range. */
function findRefiningTrack(
  tracker: MarkerTracker,
  kind: MarkerKind,
  marker: Marker
): ObjectTrack | undefined {
  const tracks = getTracksOfKind(tracker.tracks, kind);
  const track = findNearest(tracks, marker.position, ASSOCIATION_RADIUS_M[kind]);
  return marker.source === 'auto' &&
    track &&
    track.detectedFrameCount >= REFINEMENT_FRAME_COUNT &&
    track.positionSdM < REFINEMENT_SD_RATIO * tracker.positionSdsM[kind]
    ? track
    : undefined;
}

function updateGreyMarker(marker: Marker | null, tracks: readonly ObjectTrack[]): Marker | null {
  const position = findUncertainTrack(tracks)?.position;
  if (!position) {
    return null;
  }
  return marker && getGroundDistanceM(marker.position, position) < GREY_DEAD_BAND_M
    ? marker
    : { position, source: 'auto', isPlaced: false };
}

/** The persistent but unconfirmed object that was near the crosshair last. */
function findUncertainTrack(tracks: readonly ObjectTrack[]): ObjectTrack | undefined {
  return tracks
    .filter(
      (track) =>
        track.uncertainFrameCount >= GREY_FRAME_COUNT &&
        track.crosshairAgeFrameCount <= GREY_TIMEOUT_FRAME_COUNT
    )
    .sort((first, second) => first.crosshairAgeFrameCount - second.crosshairAgeFrameCount)[0];
}

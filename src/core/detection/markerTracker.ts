import { findNearest, updateTracks, type ObjectTrack } from './objectTracks';
import type { Detection, Marker, MarkerKind, Markers } from './types';
import { HOLE_DIAMETER_M } from '../dimensions';
import { getGroundDistanceM } from '../geometry/ground';
import type { Vector3 } from '../geometry/types';

/** Consecutive confident frames that place a marker. */
const PLACEMENT_FRAME_COUNT = 5;
/** Uncertain frames before a grey marker appears, so that a one-frame glint shows nothing. */
const GREY_FRAME_COUNT = 3;
/** A grey marker outlasts its last detection near the crosshair by this many frames. */
const GREY_TIMEOUT_FRAME_COUNT = 7;
/** A grey marker ignores smaller changes of position, which are sensor noise. */
const GREY_DEAD_BAND_M = 0.02;
/** A fingertip covers about this much ground at 2 m. */
const SNAP_RADIUS_M = 0.15;

export interface MarkerTracker {
  /** Keeps its identity while no marker changes. */
  readonly markers: Markers;
  readonly tracks: readonly ObjectTrack[];
}

export const EMPTY_MARKER_TRACKER: MarkerTracker = {
  markers: { ball: null, hole: null },
  tracks: [],
};

/** Advances the tracker by one analysed frame, also when `detections` is empty. */
export function trackDetections(
  tracker: MarkerTracker,
  detections: readonly Detection[]
): MarkerTracker {
  const { markers } = tracker;
  const holes = [
    ...getPlacedMarkers(markers, 'hole'),
    ...detections.filter(({ kind }) => kind === 'hole'),
  ];
  const tracks = updateTracks(
    tracker.tracks,
    detections.filter((detection) => !isBallInCup(detection, holes))
  );
  const ball = updateMarker(markers.ball, getTracksOfKind(tracks, 'ball'));
  const hole = updateMarker(markers.hole, getTracksOfKind(tracks, 'hole'));
  const isUnchanged = ball === markers.ball && hole === markers.hole;
  return { markers: isUnchanged ? markers : { ball, hole }, tracks };
}

/** Places a marker at `point`, or on a detected object of the same `kind` near it. */
export function markManually(
  tracker: MarkerTracker,
  kind: MarkerKind,
  point: Vector3
): MarkerTracker {
  const autoMarkers = getPlacedMarkers(tracker.markers, kind).filter(
    ({ source }) => source === 'auto'
  );
  const snapTargets = [...getTracksOfKind(tracker.tracks, kind), ...autoMarkers];
  const position = findNearest(snapTargets, point, SNAP_RADIUS_M)?.position ?? point;
  const marker: Marker = { position, source: 'manual', isPlaced: true };
  return { ...tracker, markers: { ...tracker.markers, [kind]: marker } };
}

/** Also forgets the objects of that `kind`, so that the next marker needs its own five frames. */
export function clearMarker(tracker: MarkerTracker, kind: MarkerKind): MarkerTracker {
  const { markers, tracks } = tracker;
  return {
    markers: markers[kind] ? { ...markers, [kind]: null } : markers,
    tracks: tracks.filter((track) => track.kind !== kind),
  };
}

function getPlacedMarkers(markers: Markers, kind: MarkerKind): Marker[] {
  const marker = markers[kind];
  return marker?.isPlaced ? [marker] : [];
}

function getTracksOfKind(tracks: readonly ObjectTrack[], kind: MarkerKind): ObjectTrack[] {
  return tracks.filter((track) => track.kind === kind);
}

function isBallInCup(detection: Detection, holes: readonly (Marker | Detection)[]): boolean {
  return (
    detection.kind === 'ball' &&
    findNearest(holes, detection.position, HOLE_DIAMETER_M / 2) !== undefined
  );
}

function updateMarker(marker: Marker | null, tracks: readonly ObjectTrack[]): Marker | null {
  if (marker?.isPlaced) {
    return marker;
  }
  const confirmedTrack = tracks.find((track) => track.confidentFrameCount >= PLACEMENT_FRAME_COUNT);
  if (confirmedTrack) {
    return { position: confirmedTrack.position, source: 'auto', isPlaced: true };
  }
  const uncertainTrack = findUncertainTrack(tracks);
  if (!uncertainTrack) {
    return null;
  }
  const { position } = uncertainTrack;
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

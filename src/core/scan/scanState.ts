import type { Marker, MarkerKind, Markers } from '../detection/types';
import type { Vector3 } from '../geometry/types';
import type { PuttRead, ReadOutcome } from '../putt/types';
import type { TrackingState } from '../sensor/types';

/** The walk that would reduce the aim's uncertainty most. */
export type WalkAdvice = 'walkToHole' | 'walkBack';

export interface CorridorProgress {
  readonly distanceM: number;
  readonly coveragePct: number;
  readonly isSteepTerrain: boolean;
  readonly isConsistent: boolean;
  /** Null once the corridor was seen from both ends. */
  readonly advice: WalkAdvice | null;
}

/** The few numbers of a surface estimate that the HUD shows. */
export interface ScanProgress {
  readonly isSettled: boolean;
  readonly isAreaLimitReached: boolean;
  /** Null until both markers are placed. */
  readonly corridor: CorridorProgress | null;
}

export type PlacedMarkers = Readonly<Record<MarkerKind, Marker>>;

/** The result of Compute or of a Stimp change. More scanning refines it and keeps its `id`. */
export interface Computation {
  readonly id: number;
  readonly markers: PlacedMarkers;
  readonly outcome: ReadOutcome;
  /** The positions of the aim marker and the pace marker. Null when there is no line. */
  readonly labelPoints: { readonly aim: Vector3; readonly pace: Vector3 } | null;
  /** True once the read is saved or submitted: more scanning no longer changes it. */
  readonly isFrozen: boolean;
  /** False once the scan was reset: the numbers hold, but the line has no place on the grass. */
  readonly isAnchored: boolean;
}

export interface ScanState {
  readonly tracking: TrackingState;
  readonly markers: Markers;
  /** The marker that the next tap places. */
  readonly markingKind: MarkerKind | null;
  readonly hasTapMissed: boolean;
  /** Null before the first surface estimate. */
  readonly progress: ScanProgress | null;
  /** True when the hole marker was kept from an earlier putt. */
  readonly isHoleReused: boolean;
  /** True when tracking was interrupted between putts, so the world frame may have shifted. */
  readonly needsHoleConfirmation: boolean;
  readonly isComputing: boolean;
  readonly computation: Computation | null;
  /** The height range that the elevation heatmap spans. */
  readonly elevationRangeM: number | null;
}

export const INITIAL_SCAN_STATE: ScanState = {
  tracking: 'initializing',
  markers: { ball: null, hole: null },
  markingKind: null,
  hasTapMissed: false,
  progress: null,
  isHoleReused: false,
  needsHoleConfirmation: false,
  isComputing: false,
  computation: null,
  elevationRangeM: null,
};

/** Null until both markers are placed. */
export function getPlacedMarkers({ ball, hole }: Markers): PlacedMarkers | null {
  return ball?.isPlaced && hole?.isPlaced ? { ball, hole } : null;
}

/** From the press of Compute on, the markers stay where the read has them. */
export function canMoveMarkers({ isComputing, computation }: ScanState): boolean {
  return !isComputing && computation === null;
}

/** The read, while it can be drawn on the grass. */
export function getAnchoredRead({ computation }: ScanState): PuttRead | null {
  return computation?.isAnchored && computation.outcome.status === 'ok'
    ? computation.outcome.read
    : null;
}

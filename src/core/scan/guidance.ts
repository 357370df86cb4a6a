import type { CorridorProgress, ScanProgress, ScanState } from './scanState';
import { MAX_DISTANCE_M, MIN_DISTANCE_M } from '../putt/limits';
import type { TrackingState } from '../sensor/types';
import { MIN_COVERAGE_PCT } from '../terrain/corridor';

export type TrackingGuidance = 'starting' | 'trackingLost' | 'relocalizing';

/** The next thing that the golfer should do. */
export type Guidance =
  | TrackingGuidance
  | 'confirmHole'
  | 'tapBall'
  | 'tapHole'
  | 'tapMissed'
  | 'pointAtGreen'
  | 'findBall'
  | 'findHole'
  | 'ballUncertain'
  | 'holeUncertain'
  | 'distanceOutOfRange'
  | 'areaLimit'
  | 'scanCorridor'
  | 'steepTerrain'
  | 'settling'
  | 'inconsistentScan'
  | 'ready';

export const TRACKING_GUIDANCE: Readonly<Record<TrackingState, TrackingGuidance | null>> = {
  initializing: 'starting',
  tracking: null,
  lost: 'trackingLost',
  relocalizing: 'relocalizing',
  failed: 'trackingLost',
};

function getMarkerGuidance({ markers: { ball, hole } }: ScanState): Guidance {
  if (ball?.isPlaced) {
    return hole === null ? 'findHole' : 'holeUncertain';
  }
  return ball === null ? 'findBall' : 'ballUncertain';
}

function getCorridorGuidance(progress: ScanProgress, corridor: CorridorProgress): Guidance {
  if (corridor.distanceM < MIN_DISTANCE_M || corridor.distanceM > MAX_DISTANCE_M) {
    return 'distanceOutOfRange';
  }
  if (corridor.coveragePct < MIN_COVERAGE_PCT) {
    return progress.isAreaLimitReached ? 'areaLimit' : 'scanCorridor';
  }
  if (!progress.isSettled) return 'settling';
  if (!corridor.isConsistent) return 'inconsistentScan';
  return corridor.isSteepTerrain ? 'steepTerrain' : 'ready';
}

export function getGuidance(state: ScanState): Guidance {
  const { progress, markingKind } = state;
  const trackingGuidance = TRACKING_GUIDANCE[state.tracking];
  if (trackingGuidance !== null) return trackingGuidance;
  if (state.needsHoleConfirmation) return 'confirmHole';
  if (state.hasTapMissed) return 'tapMissed';
  if (markingKind !== null) return markingKind === 'ball' ? 'tapBall' : 'tapHole';
  if (progress === null) return 'pointAtGreen';
  if (progress.corridor === null) return getMarkerGuidance(state);
  return getCorridorGuidance(progress, progress.corridor);
}

/** Both markers and 70% coverage, in a world frame that can be trusted. */
export function canCompute(state: ScanState): boolean {
  const coveragePct = state.progress?.corridor?.coveragePct ?? 0;
  return (
    coveragePct >= MIN_COVERAGE_PCT && state.tracking === 'tracking' && !state.needsHoleConfirmation
  );
}

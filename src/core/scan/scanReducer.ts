import {
  INITIAL_SCAN_STATE,
  type Computation,
  type ScanProgress,
  type ScanState,
} from './scanState';
import type { MarkerKind, Markers } from '../detection/types';
import type { TrackingState } from '../sensor/types';

export type ScanEvent =
  | { readonly type: 'scanReset' }
  | { readonly type: 'trackingChanged'; readonly tracking: TrackingState }
  | {
      readonly type: 'sceneChanged';
      readonly markers: Markers;
      readonly progress: ScanProgress | null;
    }
  | { readonly type: 'markingChanged'; readonly kind: MarkerKind | null }
  | { readonly type: 'tapMissed' }
  | { readonly type: 'computeStarted' }
  | { readonly type: 'computationChanged'; readonly computation: Computation | null }
  | { readonly type: 'nextPuttStarted' }
  | { readonly type: 'holeConfirmed' }
  | { readonly type: 'elevationRangeChanged'; readonly elevationRangeM: number };

/** Discards the scan but keeps the numbers of a computed read, so that they can still be saved. */
function resetScan({ computation }: ScanState): ScanState {
  const hasRead = computation?.outcome.status === 'ok';
  return {
    ...INITIAL_SCAN_STATE,
    computation: hasRead ? { ...computation, isAnchored: false } : null,
  };
}

function changeTracking(state: ScanState, tracking: TrackingState): ScanState {
  const isInterrupted = tracking === 'lost' || tracking === 'relocalizing';
  const isBetweenPutts =
    state.computation === null
      ? state.isHoleReused && !state.markers.ball?.isPlaced
      : state.computation.isAnchored && state.computation.outcome.status === 'ok';
  return {
    ...state,
    tracking,
    needsHoleConfirmation: state.needsHoleConfirmation || (isInterrupted && isBetweenPutts),
  };
}

export function reduceScan(state: ScanState, event: ScanEvent): ScanState {
  switch (event.type) {
    case 'scanReset':
      return resetScan(state);
    case 'trackingChanged':
      return changeTracking(state, event.tracking);
    case 'sceneChanged':
      return { ...state, markers: event.markers, progress: event.progress };
    case 'markingChanged':
      return { ...state, markingKind: event.kind, hasTapMissed: false };
    case 'tapMissed':
      return { ...state, hasTapMissed: true };
    case 'computeStarted':
      return { ...state, isComputing: true, markingKind: null, hasTapMissed: false };
    case 'computationChanged':
      return { ...state, isComputing: false, computation: event.computation };
    case 'nextPuttStarted':
      return { ...state, isHoleReused: state.markers.hole?.isPlaced ?? false };
    case 'holeConfirmed':
      return { ...state, needsHoleConfirmation: false };
    case 'elevationRangeChanged':
      return { ...state, elevationRangeM: event.elevationRangeM };
  }
}

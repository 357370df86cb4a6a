import { EventEmitter } from 'eventemitter3';

import type { Unsubscribe } from '../subscription';

import { reduceScan, type ScanEvent } from '~/core/scan/scanReducer';
import { INITIAL_SCAN_STATE, type ScanState } from '~/core/scan/scanState';

export interface ScanStore {
  getState(): ScanState;
  subscribe(listener: () => void): Unsubscribe;
  dispatch(event: ScanEvent): void;
}

export function createScanStore(): ScanStore {
  const emitter = new EventEmitter<{ change: [] }>();
  let state = INITIAL_SCAN_STATE;
  return {
    getState: () => state,
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
    dispatch(event) {
      state = reduceScan(state, event);
      emitter.emit('change');
    },
  };
}

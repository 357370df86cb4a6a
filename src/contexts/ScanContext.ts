import { createContext, useContext } from 'react';

import type { ScanState } from '~/core/scan/scanState';
import type { SessionMode } from '~/core/session/types';
import type { ScanController } from '~/services/scan/ScanController';

export interface Scan {
  readonly mode: SessionMode;
  readonly controller: ScanController;
  readonly state: ScanState;
}

export const ScanContext = createContext<Scan | null>(null);

export function useScan(): Scan {
  const scan = useContext(ScanContext);
  if (scan === null) {
    throw new Error('useScan was called outside ScanContext');
  }
  return scan;
}

import type { ReactNode } from 'react';

import { ResultView } from './ResultView';

import { useScan } from '~/contexts/ScanContext';
import type { PuttRead } from '~/core/putt/types';
import type { Computation } from '~/core/scan/scanState';
import type { HeatmapControl } from '~/hooks/scan/useHeatmap';
import { useReadSession } from '~/hooks/scan/useReadSession';

export interface ReadViewProps {
  readonly computation: Computation;
  readonly read: PuttRead;
  readonly heatmap: HeatmapControl;
}

/** A computed read in read mode. */
export function ReadView({ computation, read, heatmap }: ReadViewProps): ReactNode {
  const { controller } = useScan();
  const session = useReadSession(computation, read);
  return (
    <ResultView
      read={read}
      session={session}
      heatmap={heatmap}
      onBack={() => controller.resumeScanning()}
      onRescan={() => controller.rescan()}
      onNextPutt={() => controller.startNextPutt()}
    />
  );
}

import { useEffect } from 'react';

import { useScan } from '~/contexts/ScanContext';
import { useServices } from '~/contexts/ServicesContext';

/** Marks a placed marker and a finished read, since the golfer is looking at the green. */
export function useScanHaptics(): void {
  const { haptics } = useServices();
  const { markers, computation } = useScan().state;
  const isBallPlaced = markers.ball?.isPlaced;
  const isHolePlaced = markers.hole?.isPlaced;
  const status = computation?.outcome.status;

  useEffect(() => {
    if (isBallPlaced) haptics.play('impact');
  }, [haptics, isBallPlaced]);

  useEffect(() => {
    if (isHolePlaced) haptics.play('impact');
  }, [haptics, isHolePlaced]);

  useEffect(() => {
    if (status !== undefined) haptics.play(status === 'ok' ? 'success' : 'warning');
  }, [haptics, status]);
}

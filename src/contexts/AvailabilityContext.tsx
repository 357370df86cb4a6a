import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { useServices } from './ServicesContext';

import type { DepthScanner } from '~/services/scanner/DepthScanner';
import type { ScannerAvailability } from '~/services/scanner/FrameSource';

interface AvailabilityState {
  readonly availability: ScannerAvailability;
  /** Queries the scanner again, as needed after a permission grant or an ARCore install. */
  recheck(): Promise<void>;
}

const AvailabilityContext = createContext<AvailabilityState | null>(null);

async function queryAvailability(scanner: DepthScanner): Promise<ScannerAvailability> {
  return (await scanner.isSupported()) ? scanner.getAvailability() : 'noDepthSensor';
}

/** Renders `children` once the scanner has answered. */
export function AvailabilityProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { scanner, lifecycle } = useServices();
  const [availability, setAvailability] = useState<ScannerAvailability | null>(null);

  const recheck = useCallback(
    () => queryAvailability(scanner).then(setAvailability, () => setAvailability('unknown')),
    [scanner]
  );

  const isFinal = availability === 'available' || availability === 'noDepthSensor';
  useEffect(() => {
    if (isFinal) {
      return;
    }
    recheck();
    return lifecycle.onForeground(recheck);
  }, [isFinal, lifecycle, recheck]);

  const state = useMemo(() => availability && { availability, recheck }, [availability, recheck]);
  return state && <AvailabilityContext value={state}>{children}</AvailabilityContext>;
}

export function useAvailability(): AvailabilityState {
  const state = useContext(AvailabilityContext);
  if (state === null) {
    throw new Error('useAvailability was called outside AvailabilityProvider');
  }
  return state;
}

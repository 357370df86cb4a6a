import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';

import { MAX_DISTANCE_M, MIN_DISTANCE_M } from '~/core/putt/limits';

/** Returns a function that words an out-of-range distance together with the limit that it breaks. */
export function useDistanceLimitText(): (distanceM: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (distanceM) => {
    const isTooShort = distanceM < MIN_DISTANCE_M;
    // In centimetres or inches, since 0.47 m would round to the limit itself.
    const formatLength = (lengthM: number): string =>
      isTooShort ? format.quantity(lengthM * 100, 'offset') : format.quantity(lengthM, 'distance');
    return t(isTooShort ? 'outcome.distanceTooShort' : 'outcome.distanceTooLong', {
      distance: formatLength(distanceM),
      limit: formatLength(isTooShort ? MIN_DISTANCE_M : MAX_DISTANCE_M),
    });
  };
}

import type { CandidateSearch } from '~/core/detection/image/findCandidates';
import type { YCbCrImage } from '~/core/sensor/types';

/** Objects from about 4 to 160 pixels across. */
const PHOTO_CELL_SIZES = [2, 4, 8, 16, 32];
const PHOTO_SEED_COUNT = 400;

/** The search of a whole upright photo, in which the size of a ball is unknown. */
export function createPhotoSearch({ width, height }: YCbCrImage): CandidateSearch {
  return {
    area: { x: width / 2, y: height / 2, radiusPx: Math.hypot(width, height) / 2 },
    cellSizes: PHOTO_CELL_SIZES,
    maxSeedCount: PHOTO_SEED_COUNT,
    centerPreference: 0,
    upAngleRad: -Math.PI / 2,
    isSizePlausible: () => true,
  };
}

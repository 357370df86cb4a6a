import { z } from 'zod';

import type { SensorCalibration } from '~/core/terrain/calibration';

const biasEstimateSchema = z.object({ mean: z.number(), variance: z.number().positive() });

export const calibrationSchema: z.ZodType<SensorCalibration> = z.object({
  rangeBias: biasEstimateSchema,
  rollBias: biasEstimateSchema,
});

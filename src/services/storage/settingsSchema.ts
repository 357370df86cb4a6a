import { z } from 'zod';

import { HEAT_SENSITIVITY_RANGE, type Settings, STIMP_RANGE } from '~/core/settings/settings';

export const stimpSchema = z.number().min(STIMP_RANGE.min).max(STIMP_RANGE.max);

export const settingsSchema: z.ZodType<Settings> = z.object({
  stimp: stimpSchema,
  units: z.enum(['metric', 'imperial']),
  heatSensitivity: z.int().min(HEAT_SENSITIVITY_RANGE.min).max(HEAT_SENSITIVITY_RANGE.max),
  language: z.string().nullable(),
  competitionNoticeAccepted: z.boolean(),
  scanGuideSeen: z.boolean(),
});

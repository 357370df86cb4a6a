import { z } from 'zod';

import { stimpSchema } from './settingsSchema';

import type { Vector3 } from '~/core/geometry/types';
import type { Clip, SessionRecord } from '~/core/session/types';

/** Holds a file name, because the path of the iOS app container changes with each update. */
export interface StoredClip extends Omit<Clip, 'fileUri'> {
  readonly fileName: string;
}

export interface StoredSessionRecord extends Omit<SessionRecord, 'clips'> {
  readonly clips: readonly StoredClip[];
}

export const SESSION_MODES = ['read', 'practice'] as const;

/** Paths are only drawn. Steps of 0.1 mm stay smooth in the plot of a 0.5 m putt. */
const PATH_UNITS_PER_M = 10_000;

function packPath(points: readonly Vector3[]): number[] {
  return points.flatMap(({ x, y, z }) => [x, y, z].map((m) => Math.round(m * PATH_UNITS_PER_M)));
}

function unpackPath(coordinates: readonly number[]): Vector3[] {
  return Array.from({ length: coordinates.length / 3 }, (_, index) => ({
    x: coordinates[index * 3] / PATH_UNITS_PER_M,
    y: coordinates[index * 3 + 1] / PATH_UNITS_PER_M,
    z: coordinates[index * 3 + 2] / PATH_UNITS_PER_M,
  }));
}

const pathSchema = z.codec(
  z.array(z.number()).refine((coordinates) => coordinates.length % 3 === 0),
  z.custom<readonly Vector3[]>(),
  { decode: unpackPath, encode: packPath }
);

const idSchema = z.string().min(1);
const vectorSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });
const markerSourceSchema = z.enum(['auto', 'manual']);
const scoreSchema = z.int().min(0).max(100);

const sessionSchema = z.object({
  id: idSchema,
  createdAt: z.iso.datetime(),
  mode: z.enum(SESSION_MODES),
  stimp: stimpSchema,
  ballPos: vectorSchema,
  holePos: vectorSchema,
  ballSource: markerSourceSchema,
  holeSource: markerSourceSchema,
  label: z.string().nullable(),
});

const resultSchema = z.object({
  sessionId: idSchema,
  distanceM: z.number(),
  effectiveDistanceM: z.number(),
  frontBackSlopePct: z.number(),
  sideSlopePct: z.number(),
  breakCm: z.number(),
  aimOffsetCm: z.number(),
  pathPoints: pathSchema,
  coveragePct: z.number(),
  launchSpeedMps: z.number(),
  flatRollDistanceM: z.number(),
  aimUncertaintyCm: z.number(),
  aimOffsetRangeCm: z.object({ min: z.number(), max: z.number() }),
  entryClockHour: z.number(),
  sideSlopeByThirdPct: z.tuple([z.number(), z.number(), z.number()]),
  elevationProfileCm: z.array(z.number()),
});

const attemptSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  guessDistanceM: z.number(),
  guessEffectiveM: z.number(),
  guessFrontBackPct: z.number(),
  guessSidePct: z.number(),
  guessAimOffsetCm: z.number(),
  scoreDistance: scoreSchema,
  scoreEffective: scoreSchema,
  scoreFrontBack: scoreSchema,
  scoreSide: scoreSchema,
  scoreAim: scoreSchema,
  scoreTotal: scoreSchema,
  aimTrial: z.object({
    verdict: z.enum(['drops', 'high', 'low', 'left', 'right']),
    missCm: z.number(),
    isWithinScan: z.boolean(),
    pathPoints: pathSchema,
  }),
});

const clipSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  // Deletion builds a path from this name, so it must not denote a directory.
  fileName: z.string().regex(/^[\w-]+\.mp4$/),
  durationS: z.number().nonnegative(),
  createdAt: z.iso.datetime(),
});

export const sessionRecordSchema: z.ZodType<StoredSessionRecord> = z.object({
  session: sessionSchema,
  result: resultSchema,
  attempt: attemptSchema.nullable(),
  clips: z.array(clipSchema),
});

/** The part of a record that determines its index entry. */
export const sessionHeaderSchema = z.object({
  session: sessionSchema.pick({ id: true, createdAt: true, mode: true }),
});

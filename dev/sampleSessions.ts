import { createFakeSurface } from './FakeSurface';
import { createProceduralGreen, drawDirection, type Green } from './simulation/green';
import { createRandom, type Random } from './simulation/random';

import type { GroundPoint } from '~/core/geometry/types';
import { createAttempt } from '~/core/practice/attempt';
import { computeRead } from '~/core/putt/computeRead';
import { tryAim } from '~/core/putt/tryAim';
import type { PuttRead, ReadValues } from '~/core/putt/types';
import type { SessionRecord } from '~/core/session/types';
import { runSteps } from '~/core/steps';
import type { TerrainGrid } from '~/core/terrain/types';
import { type Quantity, toDisplayValue } from '~/core/units/units';

interface SolvedPutt {
  readonly grid: TerrainGrid;
  readonly read: PuttRead;
}

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** The golfer visits the green every other day, and reads a putt every few minutes. */
const SESSIONS_PER_VISIT = 6;
const VISIT_INTERVAL_MS = 2 * MS_PER_DAY;
const SESSION_INTERVAL_MS = 7 * MS_PER_MINUTE;

const STIMPS = [10, 10.5, 9.5, 11];
const LABELS = [
  'Practice green, back pin',
  '9th green',
  'Lag from the top tier',
  '18th for birdie',
];
const LABEL_INTERVAL = 5;

/** Everyday putts, whose path stays within a small grid. */
const MAX_AIM_OFFSET_CM = 70;
const SCAN_MARGIN_M = 0.9;

function drawPutt(random: Random, green: Green, stimp: number): SolvedPutt {
  for (;;) {
    const hole = { x: random.drawUniform(-5, 5), z: random.drawUniform(-5, 5) };
    const direction = drawDirection(random);
    const distanceM = random.drawUniform(1.8, 6);
    const ball: GroundPoint = {
      x: hole.x + direction.x * distanceM,
      z: hole.z + direction.z * distanceM,
    };
    const gradientVariance = random.drawUniform(0.0008, 0.0016) ** 2;
    const surface = createFakeSurface(
      { ball, hole, gradientVariance, marginM: SCAN_MARGIN_M },
      green.getHeight
    );
    const outcome = runSteps(computeRead({ surface, ball, hole, stimp }));
    if (outcome.status === 'ok' && Math.abs(outcome.read.result.aimOffsetCm) <= MAX_AIM_OFFSET_CM) {
      return { grid: surface.grid, read: outcome.read };
    }
  }
}

/** A golfer who under-reads break. `skill` runs from 0 at the first session to 1 at the last. */
function drawGuess(random: Random, actual: ReadValues, skill: number): ReadValues {
  const errorScale = 1.4 - skill;
  const breakShare = 0.5 + 0.32 * skill;
  const drawValue = (mean: number, deviation: number, quantity: Quantity): number =>
    toDisplayValue(mean + random.drawNormal(deviation * errorScale), quantity, 'metric');
  return {
    distanceM: drawValue(actual.distanceM, 0.08 * actual.distanceM, 'distance'),
    effectiveDistanceM: drawValue(actual.effectiveDistanceM, 0.1 * actual.distanceM, 'distance'),
    frontBackSlopePct: drawValue(actual.frontBackSlopePct, 0.7, 'slope'),
    sideSlopePct: drawValue(actual.sideSlopePct * breakShare, 0.4, 'slope'),
    aimOffsetCm: drawValue(actual.aimOffsetCm * breakShare, 3, 'offset'),
  };
}

function getCreatedAt(index: number, nowMs: number): string {
  const visitIndex = Math.floor(index / SESSIONS_PER_VISIT);
  const ageMs =
    visitIndex * VISIT_INTERVAL_MS + ((index % SESSIONS_PER_VISIT) + 1) * SESSION_INTERVAL_MS;
  return new Date(nowMs - ageMs).toISOString();
}

/**
 * Solved putts on a procedural green, newest first and without clips. The newest is a practice
 * session of a few minutes ago; every fourth is a plain read.
 */
export function createSampleSessions(count: number, seed: number): SessionRecord[] {
  const random = createRandom(seed);
  const green = createProceduralGreen(random.drawSeed());
  const nowMs = Date.now();

  return Array.from({ length: count }, (_, index) => {
    const sessionId = `sample-${seed}-${index}`;
    const stimp = STIMPS[Math.floor(index / SESSIONS_PER_VISIT) % STIMPS.length];
    const { grid, read } = drawPutt(random, green, stimp);
    const guess = drawGuess(random, read.result, 1 - index / count);
    const isPractice = index % 4 !== 3;
    const hasLabel = index % LABEL_INTERVAL === 1;
    return {
      session: {
        id: sessionId,
        createdAt: getCreatedAt(index, nowMs),
        mode: isPractice ? 'practice' : 'read',
        stimp,
        ballPos: read.ball,
        holePos: read.hole,
        ballSource: 'auto',
        holeSource: random.drawBoolean(0.2) ? 'manual' : 'auto',
        label: hasLabel ? LABELS[Math.floor(index / LABEL_INTERVAL) % LABELS.length] : null,
      },
      result: { ...read.result, sessionId },
      attempt: isPractice
        ? createAttempt({
            id: `${sessionId}-attempt`,
            sessionId,
            guess,
            actual: read.result,
            units: 'metric',
            aimTrial: tryAim(grid, read, guess.aimOffsetCm),
          })
        : null,
      clips: [],
    };
  });
}

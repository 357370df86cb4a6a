import fc from 'fast-check';

import { computeRead } from './computeRead';
import {
  computeOutcome,
  createGrid,
  createPlane,
  createSurface,
  readPutt,
  requireRead,
  type HeightField,
} from './fixtures/testGreens';
import { tryAim } from './tryAim';
import { createPuttFrame, toLineOffset } from '../geometry/ground';
import { runSteps } from '../steps';
import { createTerrainGrid } from '../terrain/grid';

const OPTIONS = { seed: 1, numRuns: 15 };

function drawBetween(min: number, max: number): fc.Arbitrary<number> {
  return fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
}

/** A plane plus one wave, each with at most `maxSlopePct` per axis. */
function drawSurface(maxSlopePct: number, maxWavenumber: number): fc.Arbitrary<HeightField> {
  const slopePct = drawBetween(-maxSlopePct, maxSlopePct);
  const wavenumber = drawBetween(-maxWavenumber, maxWavenumber);
  return fc
    .tuple(slopePct, slopePct, slopePct, wavenumber, wavenumber)
    .map(([frontBackPct, sidePct, wavePct, alongRate, rightRate]) => (x, z) => {
      const wave = Math.sin(alongRate * x + rightRate * z + 1);
      return createPlane(frontBackPct, sidePct)(x, z) + (wave * wavePct) / (100 * maxWavenumber);
    });
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return [value];
  }
  return typeof value === 'object' && value ? Object.values(value).flatMap(listNumbers) : [];
}

const GREEN = drawSurface(1.5, 1);
const DISTANCE = drawBetween(0.5, 4);

test('mirroring the green mirrors the aim and the margin', () => {
  fc.assert(
    fc.property(GREEN, DISTANCE, (getHeight, distanceM) => {
      const { result } = readPutt(createGrid(getHeight, distanceM), distanceM);
      const mirroredGrid = createGrid((x, z) => getHeight(x, -z), distanceM);
      expect(readPutt(mirroredGrid, distanceM).result).toMatchObject({
        aimOffsetCm: expect.closeTo(-result.aimOffsetCm, 1),
        breakCm: expect.closeTo(result.breakCm, 1),
        aimOffsetRangeCm: { min: expect.closeTo(-result.aimOffsetRangeCm.max, 1) },
      });
    }),
    OPTIONS
  );
});

test('rotating and translating the world does not change the read', () => {
  const placement = fc.tuple(
    drawBetween(0, 2 * Math.PI),
    drawBetween(-50, 50),
    drawBetween(-50, 50)
  );
  fc.assert(
    fc.property(GREEN, DISTANCE, placement, (getHeight, distanceM, [angleRad, x, z]) => {
      const ball = { x, z };
      const hole = { x: x + distanceM * Math.cos(angleRad), z: z + distanceM * Math.sin(angleRad) };
      const frame = createPuttFrame(ball, hole);
      const bounds = {
        minX: Math.min(x, hole.x) - 0.7,
        maxX: Math.max(x, hole.x) + 0.7,
        minZ: Math.min(z, hole.z) - 0.7,
        maxZ: Math.max(z, hole.z) + 0.7,
      };
      const grid = createTerrainGrid(bounds, (worldX, worldZ) => {
        const { alongM, rightM } = toLineOffset(frame, { x: worldX, z: worldZ });
        return getHeight(alongM, rightM) - 1.4;
      });
      const moved = requireRead(
        runSteps(computeRead({ surface: createSurface(grid), ball, hole, stimp: 10 }))
      );
      const { result } = readPutt(createGrid(getHeight, distanceM), distanceM);
      expect(moved.result).toMatchObject({
        aimOffsetCm: expect.closeTo(result.aimOffsetCm, 1),
        breakCm: expect.closeTo(result.breakCm, 1),
        launchSpeedMps: expect.closeTo(result.launchSpeedMps, 3),
      });
    }),
    OPTIONS
  );
});

test('a faster green breaks more', () => {
  fc.assert(
    fc.property(
      drawBetween(-2, 2),
      drawBetween(0.3, 3),
      DISTANCE,
      drawBetween(6, 13.5),
      (frontBackPct, sidePct, distanceM, stimp) => {
        const grid = createGrid(createPlane(frontBackPct, sidePct), distanceM);
        const slowerBreakCm = readPutt(grid, distanceM, stimp).result.breakCm;
        expect(readPutt(grid, distanceM, stimp + 0.5).result.breakCm).toBeGreaterThan(
          slowerBreakCm
        );
      }
    ),
    OPTIONS
  );
});

describe('on rough ground with gaps', () => {
  const outcomes = fc
    .sample(fc.tuple(drawSurface(7, 8), DISTANCE, drawBetween(6, 14), drawBetween(-1, 12)), {
      ...OPTIONS,
      numRuns: 60,
    })
    .map(([getHeight, distanceM, stimp, gapM]) => {
      const grid = createGrid(
        (x, z) => (Math.hypot(x - gapM, z) < 0.2 ? NaN : getHeight(x, z)),
        distanceM,
        0.6
      );
      return { grid, outcome: computeOutcome(grid, distanceM, stimp) };
    });

  test('every number is finite', () => {
    expect(outcomes.flatMap(({ outcome }) => listNumbers(outcome)).every(Number.isFinite)).toBe(
      true
    );
  });

  test('every line drops', () => {
    const verdicts = outcomes.flatMap(({ grid, outcome }) =>
      outcome.status === 'ok'
        ? [tryAim(grid, outcome.read, outcome.read.result.aimOffsetCm).verdict]
        : []
    );
    expect(new Set(verdicts)).toEqual(new Set(['drops']));
  });
});

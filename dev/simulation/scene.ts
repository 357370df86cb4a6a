import { type BoundedGreen, computeSlopePct, drawDirection, type Green } from './green';
import type { Random } from './random';

import type { GroundPoint } from '~/core/geometry/types';

export interface Scene {
  readonly green: Green;
  readonly ball: GroundPoint;
  readonly hole: GroundPoint;
  readonly hasFlagstick: boolean;
  /** Where a person stands, or null. */
  readonly person: GroundPoint | null;
}

const MAX_HOLE_SLOPE_PCT = 3.5;
const FLAGSTICK_PROBABILITY = 0.6;
const PERSON_PROBABILITY = 0.25;
const PERSON_DISTANCE_M = 1;
/** The ball and the hole are at least this far inside the outline. */
const EDGE_MARGIN_M = 1.5;
const MAX_ATTEMPT_COUNT = 10_000;

function movePoint(point: GroundPoint, direction: GroundPoint, distanceM: number): GroundPoint {
  return { x: point.x + direction.x * distanceM, z: point.z + direction.z * distanceM };
}

function isClearOfEdge(green: BoundedGreen, { x, z }: GroundPoint): boolean {
  return [-EDGE_MARGIN_M, EDGE_MARGIN_M].every(
    (offsetM) =>
      green.containsPoint({ x: x + offsetM, z }) && green.containsPoint({ x, z: z + offsetM })
  );
}

/** Throws when `green` has no legal hole position with a ball `distanceM` away. */
export function createRandomScene(green: BoundedGreen, distanceM: number, random: Random): Scene {
  const { minX, maxX, minZ, maxZ } = green.bounds;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const hole = { x: random.drawUniform(minX, maxX), z: random.drawUniform(minZ, maxZ) };
    const ball = movePoint(hole, drawDirection(random), distanceM);
    if (
      isClearOfEdge(green, hole) &&
      isClearOfEdge(green, ball) &&
      computeSlopePct(green, hole) < MAX_HOLE_SLOPE_PCT
    ) {
      const hasFlagstick = random.drawBoolean(FLAGSTICK_PROBABILITY);
      const person = random.drawBoolean(PERSON_PROBABILITY)
        ? movePoint(hole, drawDirection(random), PERSON_DISTANCE_M)
        : null;
      return { green, ball, hole, hasFlagstick, person };
    }
  }
  throw new Error(
    `The green has no putt of ${distanceM.toFixed(1)} m to a hole on a slope under ${MAX_HOLE_SLOPE_PCT}%.`
  );
}

import type { ReadValues } from '../putt/types';
import type { UnitSystem } from '../settings/settings';
import { computeMean } from '../statistics';
import { fromDisplayValue, toDisplayValue, type Quantity } from '../units/units';

export const SCORE_DIMENSIONS = ['distance', 'effective', 'frontBack', 'side', 'aim'] as const;

export type ScoreDimension = (typeof SCORE_DIMENSIONS)[number];
/** Integers from 0 to 100. */
export type Scores = Record<ScoreDimension | 'total', number>;

/** The value that each dimension scores. */
export const DIMENSION_FIELDS = {
  distance: { field: 'distanceM', quantity: 'distance' },
  effective: { field: 'effectiveDistanceM', quantity: 'distance' },
  frontBack: { field: 'frontBackSlopePct', quantity: 'slope' },
  side: { field: 'sideSlopePct', quantity: 'slope' },
  aim: { field: 'aimOffsetCm', quantity: 'offset' },
} as const satisfies Record<ScoreDimension, { field: keyof ReadValues; quantity: Quantity }>;

/** The error that scores 0, given the actual value. */
const TOLERANCES: Record<Quantity, (actual: number) => number> = {
  distance: (actualM) => 0.2 * actualM,
  slope: () => 1.5,
  offset: () => 15,
};

/** Keeps a score that is exactly halfway in decimal, such as 87.5, from rounding down in binary. */
const ROUNDING_EPSILON = 1e-9;

/** Scores against `actual` as it is displayed in `units`, so that typing those values scores 100. */
export function scoreAttempt(guess: ReadValues, actual: ReadValues, units: UnitSystem): Scores {
  const scores = mapDimensions((dimension) => {
    const { field, quantity } = DIMENSION_FIELDS[dimension];
    const displayed = toDisplayValue(actual[field], quantity, units);
    const target = fromDisplayValue(displayed, quantity, units);
    return scoreError(guess[field] - target, TOLERANCES[quantity](target));
  });
  return { ...scores, total: Math.round(computeMean(Object.values(scores))) };
}

export function mapDimensions(
  getValue: (dimension: ScoreDimension) => number
): Record<ScoreDimension, number> {
  return {
    distance: getValue('distance'),
    effective: getValue('effective'),
    frontBack: getValue('frontBack'),
    side: getValue('side'),
    aim: getValue('aim'),
  };
}

function scoreError(error: number, tolerance: number): number {
  const score = 100 - (100 * Math.abs(error)) / tolerance;
  return score > 0 ? Math.round(score + ROUNDING_EPSILON) : 0;
}

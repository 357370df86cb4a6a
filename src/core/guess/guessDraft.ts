import { DIMENSION_FIELDS, SCORE_DIMENSIONS, type ScoreDimension } from '../practice/scoreAttempt';
import type { ReadValues } from '../putt/types';
import type { UnitSystem } from '../settings/settings';
import { clamp } from '../statistics';
import { parseDecimal } from '../units/parseDecimal';
import { fromDisplayValue, getDisplayStep, toDisplayValue, type Quantity } from '../units/units';

export type Sign = 1 | -1;
export type GuessError = 'empty' | 'notANumber' | 'negative' | 'ambiguous' | 'outOfRange';

export interface GuessField {
  /** In stored units, so that a change of unit system keeps the guess. */
  readonly magnitude: number;
  readonly sign: Sign;
  /** What the golfer typed, while it is being edited or is invalid. */
  readonly text: string | null;
  readonly error: GuessError | null;
  readonly isEdited: boolean;
}

/** The golfer's read while it is being entered. Nothing in it comes from the sensor. */
export type GuessDraft = Readonly<Record<ScoreDimension, GuessField>>;

export type GuessEdit =
  | { readonly type: 'step'; readonly direction: Sign }
  | { readonly type: 'setSign'; readonly sign: Sign }
  | { readonly type: 'setText'; readonly text: string }
  | { readonly type: 'commitText' };

/** Magnitudes in stored units. They include every value that a read can display. */
export const GUESS_RANGES: Readonly<Record<Quantity, { min: number; max: number }>> = {
  distance: { min: 0.1, max: 50 },
  slope: { min: 0, max: 30 },
  offset: { min: 0, max: 5000 },
};

/** About 10 ft: a common putt, and so a short way from most answers. */
const INITIAL_DISTANCE_M = 3.048;

function createField(magnitude: number, sign: Sign): GuessField {
  return { magnitude, sign, text: null, error: null, isEdited: false };
}

export const INITIAL_GUESS_DRAFT: GuessDraft = {
  distance: createField(INITIAL_DISTANCE_M, 1),
  effective: createField(INITIAL_DISTANCE_M, 1),
  frontBack: createField(0, 1),
  side: createField(0, 1),
  aim: createField(0, -1),
};

function editField(
  field: GuessField,
  edit: GuessEdit,
  quantity: Quantity,
  units: UnitSystem
): GuessField {
  const toDisplay = (value: number): number => toDisplayValue(value, quantity, units);
  const fromDisplay = (value: number): number => fromDisplayValue(value, quantity, units);
  const min = toDisplay(GUESS_RANGES[quantity].min);
  const max = toDisplay(GUESS_RANGES[quantity].max);

  switch (edit.type) {
    case 'step': {
      const stepped = toDisplay(field.magnitude) + edit.direction * getDisplayStep(quantity, units);
      const magnitude = fromDisplay(clamp(stepped, min, max));
      return { ...field, magnitude, text: null, error: null, isEdited: true };
    }
    case 'setSign':
      return { ...field, sign: edit.sign, isEdited: true };
    case 'setText': {
      const typed = { ...field, text: edit.text, isEdited: true };
      const parsed = parseDecimal(edit.text);
      if (parsed.status !== 'ok') {
        return { ...typed, error: parsed.status };
      }
      return parsed.value < min || parsed.value > max
        ? { ...typed, error: 'outOfRange' }
        : { ...typed, magnitude: fromDisplay(parsed.value), error: null };
    }
    case 'commitText':
      return field.error === null ? { ...field, text: null } : field;
  }
}

/**
 * Until the golfer edits them, the effective distance follows the distance and the aim points up
 * the side slope, which saves taps.
 */
export function editGuess(
  draft: GuessDraft,
  dimension: ScoreDimension,
  edit: GuessEdit,
  units: UnitSystem
): GuessDraft {
  const { quantity } = DIMENSION_FIELDS[dimension];
  const edited = { ...draft, [dimension]: editField(draft[dimension], edit, quantity, units) };
  const { distance, effective, side, aim } = edited;
  return {
    ...edited,
    effective: effective.isEdited ? effective : { ...effective, magnitude: distance.magnitude },
    aim: aim.isEdited ? aim : { ...aim, sign: side.sign === 1 ? -1 : 1 },
  };
}

export function isGuessEdited(draft: GuessDraft): boolean {
  return SCORE_DIMENSIONS.some((dimension) => draft[dimension].isEdited);
}

/** The signed values, rounded as they are displayed. Null while a field holds invalid text. */
export function resolveGuess(draft: GuessDraft, units: UnitSystem): ReadValues | null {
  if (SCORE_DIMENSIONS.some((dimension) => draft[dimension].error !== null)) {
    return null;
  }
  function resolveField(dimension: ScoreDimension): number {
    const { sign, magnitude } = draft[dimension];
    const { quantity } = DIMENSION_FIELDS[dimension];
    return fromDisplayValue(toDisplayValue(sign * magnitude, quantity, units), quantity, units);
  }
  return {
    distanceM: resolveField('distance'),
    effectiveDistanceM: resolveField('effective'),
    frontBackSlopePct: resolveField('frontBack'),
    sideSlopePct: resolveField('side'),
    aimOffsetCm: resolveField('aim'),
  };
}

import type { UnitSystem } from '../settings/settings';

/** Stored in metres, centimetres and percent respectively. */
export type Quantity = 'distance' | 'offset' | 'slope';
export type Unit = 'm' | 'ft' | 'cm' | 'in' | 'pct';

export const METRES_PER_FOOT = 0.3048;
const CENTIMETRES_PER_INCH = 2.54;

interface DisplayScale {
  readonly unit: Unit;
  /** The stored value of one display unit. */
  readonly storedPerUnit: number;
  /** An integer, so that dividing by it gives the same double as parsing the displayed text. */
  readonly stepsPerUnit: number;
}

const SLOPE_SCALE: DisplayScale = { unit: 'pct', storedPerUnit: 1, stepsPerUnit: 10 };

const DISPLAY_SCALES: Record<UnitSystem, Record<Quantity, DisplayScale>> = {
  metric: {
    distance: { unit: 'm', storedPerUnit: 1, stepsPerUnit: 10 },
    offset: { unit: 'cm', storedPerUnit: 1, stepsPerUnit: 1 },
    slope: SLOPE_SCALE,
  },
  imperial: {
    distance: { unit: 'ft', storedPerUnit: METRES_PER_FOOT, stepsPerUnit: 10 },
    offset: { unit: 'in', storedPerUnit: CENTIMETRES_PER_INCH, stepsPerUnit: 2 },
    slope: SLOPE_SCALE,
  },
};

/** Converts a stored value and rounds it to the display step, alike for both signs. Never -0. */
export function toDisplayValue(value: number, quantity: Quantity, units: UnitSystem): number {
  const { storedPerUnit, stepsPerUnit } = DISPLAY_SCALES[units][quantity];
  const magnitude = Math.round((Math.abs(value) / storedPerUnit) * stepsPerUnit) / stepsPerUnit;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function fromDisplayValue(value: number, quantity: Quantity, units: UnitSystem): number {
  return value * DISPLAY_SCALES[units][quantity].storedPerUnit;
}

export function getUnit(quantity: Quantity, units: UnitSystem): Unit {
  return DISPLAY_SCALES[units][quantity].unit;
}

export function getDisplayStep(quantity: Quantity, units: UnitSystem): number {
  return 1 / DISPLAY_SCALES[units][quantity].stepsPerUnit;
}

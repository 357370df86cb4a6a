import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';

import { describeAim } from '~/core/putt/describeAim';
import type { SessionRecord } from '~/core/session/types';
import type { UnitSystem } from '~/core/settings/settings';
import { getUnit, toDisplayValue, type Quantity } from '~/core/units/units';

/** Text for values in one locale and unit system. Quantities are passed in their stored units. */
export interface Format {
  readonly units: UnitSystem;
  /** Up to one fraction digit, unless `fractionDigits` fixes the count. */
  number(value: number, fractionDigits?: number): string;
  /** "86%" */
  percent(valuePct: number): string;
  /** The magnitude with its unit: "4.2 m". */
  quantity(value: number, quantity: Quantity): string;
  /** The magnitude alone: "4.2". */
  quantityNumber(value: number, quantity: Quantity): string;
  unit(quantity: Quantity): string;
  /** The sign of the value as displayed, so 0 for one that rounds to zero. */
  sign(value: number, quantity: Quantity): number;
  /** "41 cm left" */
  aim(aimOffsetCm: number): string;
  /** "3 cups outside left" */
  aimWords(aimOffsetCm: number): string;
  /** "1.4% uphill" */
  frontBack(slopePct: number): string;
  /** "2.1% falls right" */
  sideSlope(slopePct: number): string;
  stimp(stimp: number): string;
  /** "Practice · 4.2 m" */
  sessionTitle(record: Pick<SessionRecord, 'session' | 'result'>): string;
  time(date: Date): string;
  shortDate(date: Date): string;
  longDate(date: Date): string;
  /** "Today", "Yesterday" or the weekday and date. */
  day(date: Date): string;
}

export function createFormat(t: TFunction, locale: string, units: UnitSystem): Format {
  const format: Format = {
    units,
    number: (value, fractionDigits) =>
      value.toLocaleString(locale, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 1,
        useGrouping: false,
      }),
    percent: (valuePct) => t('quantity.pct', { value: format.number(valuePct) }),
    quantity: (value, quantity) =>
      t(`quantity.${getUnit(quantity, units)}`, { value: format.quantityNumber(value, quantity) }),
    quantityNumber: (value, quantity) =>
      format.number(
        Math.abs(toDisplayValue(value, quantity, units)),
        quantity === 'offset' ? undefined : 1
      ),
    unit: (quantity) => t(`unit.${getUnit(quantity, units)}`),
    sign: (value, quantity) => Math.sign(toDisplayValue(value, quantity, units)),
    aim(aimOffsetCm) {
      if (format.sign(aimOffsetCm, 'offset') === 0) {
        return t('value.straight');
      }
      const amount = format.quantity(aimOffsetCm, 'offset');
      return t(aimOffsetCm < 0 ? 'value.aimLeft' : 'value.aimRight', { amount });
    },
    aimWords(aimOffsetCm) {
      const aim = describeAim(aimOffsetCm);
      if (aim.kind === 'straight') {
        return t('aimWords.straight');
      }
      return 'count' in aim
        ? t(`aimWords.${aim.kind}.${aim.side}`, { count: aim.count })
        : t(`aimWords.${aim.kind}.${aim.side}`);
    },
    frontBack: (slopePct) => formatSlope(slopePct, slopePct < 0 ? 'downhill' : 'uphill'),
    sideSlope: (slopePct) => formatSlope(slopePct, slopePct < 0 ? 'fallsLeft' : 'fallsRight'),
    stimp: (stimp) => t('value.stimp', { value: format.number(stimp) }),
    sessionTitle: ({ session, result }) =>
      `${t(`mode.${session.mode}`)} · ${format.quantity(result.distanceM, 'distance')}`,
    time: (date) => date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
    shortDate: (date) => date.toLocaleDateString(locale, { day: 'numeric', month: 'short' }),
    longDate: (date) =>
      date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    day(date) {
      if (isToday(date)) {
        return t('common.today');
      }
      if (isYesterday(date)) {
        return t('common.yesterday');
      }
      return isThisYear(date)
        ? date.toLocaleDateString(locale, { weekday: 'long', day: 'numeric', month: 'long' })
        : format.longDate(date);
    },
  };

  function formatSlope(
    slopePct: number,
    direction: 'uphill' | 'downhill' | 'fallsLeft' | 'fallsRight'
  ): string {
    const isLevel = format.sign(slopePct, 'slope') === 0;
    const amount = format.quantity(slopePct, 'slope');
    return t(`value.${isLevel ? 'level' : direction}`, { amount });
  }

  return format;
}

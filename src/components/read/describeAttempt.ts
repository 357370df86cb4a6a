import type { TFunction } from 'i18next';

import { describeAim } from '~/core/putt/describeAim';
import type { AimTrial } from '~/core/putt/types';
import { fromDisplayValue, toDisplayValue } from '~/core/units/units';
import type { Format } from '~/i18n/createFormat';

const GRADES = [
  { minScore: 85, name: 'excellent' },
  { minScore: 65, name: 'good' },
  { minScore: 40, name: 'fair' },
] as const;

export function describeGrade(t: TFunction, totalScore: number): string {
  const grade = GRADES.find(({ minScore }) => totalScore >= minScore)?.name ?? 'poor';
  return t(`comparison.grade.${grade}`);
}

/** The error is the difference of the two aims as displayed, so that it agrees with the table. */
export function describeAimError(
  t: TFunction,
  format: Format,
  guessCm: number,
  actualCm: number
): string {
  const displayError =
    toDisplayValue(guessCm, 'offset', format.units) -
    toDisplayValue(actualCm, 'offset', format.units);
  if (displayError === 0) {
    return t('comparison.aim.exact');
  }
  const amount = format.quantity(fromDisplayValue(displayError, 'offset', format.units), 'offset');
  const isBreakOnGuessedSide = describeAim(actualCm).kind !== 'straight' && guessCm * actualCm >= 0;
  if (isBreakOnGuessedSide) {
    return t(
      displayError * actualCm > 0 ? 'comparison.aim.tooMuchBreak' : 'comparison.aim.tooLittleBreak',
      { amount }
    );
  }
  return t(displayError < 0 ? 'comparison.aim.tooFarLeft' : 'comparison.aim.tooFarRight', {
    amount,
  });
}

export function describeTrial(
  t: TFunction,
  format: Format,
  { verdict, missCm, isWithinScan }: AimTrial
): string {
  if (verdict === 'drops') {
    return t('comparison.drops');
  }
  if (!isWithinScan) {
    return t(`comparison.missOffScan.${verdict}`);
  }
  return format.sign(missCm, 'offset') > 0
    ? t(`comparison.missBy.${verdict}`, { amount: format.quantity(missCm, 'offset') })
    : t(`comparison.lipsOut.${verdict}`);
}

import { describeAimError, describeGrade, describeTrial } from './describeAttempt';

import type { AimTrial } from '~/core/putt/types';
import { createFormat } from '~/i18n/createFormat';
import { i18n } from '~/i18n/i18n';

const t = i18n.getFixedT('en');
const format = createFormat(t, 'en', 'metric');

it.each([
  [-33, -41, 'You played 8 cm too little break.'],
  [50, 41, 'You played 9 cm too much break.'],
  [0, 20, 'You played 20 cm too little break.'],
  [10, -20, 'You aimed 30 cm too far right.'],
  [-10, -0.2, 'You aimed 10 cm too far left.'],
  [-41, -41.4, 'Your aim matches the scan.'],
])('describes a guess of %d cm against %d cm', (guessCm, actualCm, expected) => {
  expect(describeAimError(t, format, guessCm, actualCm)).toBe(expected);
});

it.each<[Partial<AimTrial>, string]>([
  [{ verdict: 'drops', missCm: 0 }, 'Your putt drops.'],
  [{ verdict: 'low', missCm: 6 }, 'Your putt misses 6 cm on the low side.'],
  [{ verdict: 'high', missCm: 0.2 }, 'Your putt lips out on the high side.'],
  [{ verdict: 'left', isWithinScan: false }, 'Your putt misses left and leaves the scanned area.'],
])('describes the trial %j', (changes, expected) => {
  const trial: AimTrial = {
    verdict: 'drops',
    missCm: 30,
    isWithinScan: true,
    pathPoints: [],
    ...changes,
  };
  expect(describeTrial(t, format, trial)).toBe(expected);
});

it.each([
  [100, 'Excellent read'],
  [73, 'Good read'],
  [40, 'Getting closer'],
  [0, 'A tricky one'],
])('grades a total of %d as "%s"', (totalScore, expected) => {
  expect(describeGrade(t, totalScore)).toBe(expected);
});

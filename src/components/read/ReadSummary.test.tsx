import { screen } from '@testing-library/react-native';

import { ReadSummary } from './ReadSummary';
import { createSampleSessions } from '../../../dev/sampleSessions';
import { renderUi } from '../../../dev/testing/renderUi';

const result = {
  ...createSampleSessions(1, 1)[0].result,
  aimOffsetCm: -41,
  flatRollDistanceM: 5.3,
  distanceM: 4.2,
  effectiveDistanceM: 4.4,
  breakCm: 14,
  frontBackSlopePct: 1.4,
  sideSlopePct: 2.1,
  aimUncertaintyCm: 3,
};

it('gives screen readers every value in one summary', async () => {
  await renderUi(<ReadSummary result={result} />);
  expect(
    screen.getByLabelText(
      'Aim: 41 cm left. 3 cups outside left. Pace: 5.3 m of roll on the flat. Distance: 4.2 m. ' +
        'Effective distance: 4.4 m. Break: 14 cm. Front/back slope: 1.4% uphill. ' +
        'Side slope: 2.1% falls right. Aim within ±3 cm.'
    )
  ).toBeOnTheScreen();
});

it('never shows an uncertainty of zero', async () => {
  await renderUi(<ReadSummary result={{ ...result, aimUncertaintyCm: 0.2 }} />);
  expect(screen.getByText('±1 cm')).toBeOnTheScreen();
});

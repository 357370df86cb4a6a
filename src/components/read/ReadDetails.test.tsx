import { screen } from '@testing-library/react-native';

import { ReadDetails } from './ReadDetails';
import { createSampleSessions } from '../../../dev/sampleSessions';
import { renderUi } from '../../../dev/testing/renderUi';

import type { ReadResult } from '~/core/putt/types';

const [{ result }] = createSampleSessions(1, 1);

it.each<[Partial<ReadResult>, string]>([
  [{ entryClockHour: 8 }, '8 o’clock'],
  [{ aimOffsetRangeCm: { min: -3, max: 4 } }, '3 cm left – 4 cm right'],
  [{ sideSlopeByThirdPct: [-1.5, 0, 2] }, 'Double break: left, then right'],
  [{ elevationProfileCm: [0, 2, -6] }, 'The hole is 6 cm below the ball'],
  [{ elevationProfileCm: [0, 0, 0] }, 'The hole is level with the ball'],
])('shows %j as "%s"', async (changes, expected) => {
  await renderUi(<ReadDetails result={{ ...result, ...changes }} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

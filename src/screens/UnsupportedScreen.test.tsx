import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { pressControl, renderUi } from '../../dev/testing/renderUi';

import { RootNavigator } from '~/navigation/RootNavigator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('offers no scan from the empty History', async () => {
  const services = createFakeServices();
  services.scanner.availability = 'noDepthSensor';
  await renderUi(<RootNavigator />, services);
  await pressControl('History');
  expect(await screen.findByText('No reads yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
});

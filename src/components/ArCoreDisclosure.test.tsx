import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ArCoreDisclosure } from './ArCoreDisclosure';
import { renderUi } from '../../dev/testing/renderUi';

afterEach(() => jest.restoreAllMocks());

it("links to Google's privacy policy on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderUi(<ArCoreDisclosure />);
  expect(screen.getByRole('link', { name: 'Google Privacy Policy' })).toBeOnTheScreen();
});

it('is absent on iOS', async () => {
  await renderUi(<ArCoreDisclosure />);
  expect(screen.queryByText(/ARCore/)).toBeNull();
});

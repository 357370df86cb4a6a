import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { pressControl, renderUi } from '../../dev/testing/renderUi';

it('mounts the children again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('Injected render error');
    }
    return <Text>Recovered</Text>;
  }
  await renderUi(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>
  );

  shouldThrow = false;
  await pressControl('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

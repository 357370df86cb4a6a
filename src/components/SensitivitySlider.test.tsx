import { fireEvent, screen } from '@testing-library/react-native';

import { SensitivitySlider } from './SensitivitySlider';
import { renderUi } from '../../dev/testing/renderUi';

async function adjustSlider(value: number, actionName: string): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderUi(<SensitivitySlider value={value} onChange={onChange} />);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  return onChange;
}

it.each([
  ['increment', 4],
  ['decrement', 2],
])('applies the %s action', async (actionName, expected) => {
  expect(await adjustSlider(3, actionName)).toHaveBeenCalledWith(expected);
});

it('does not go past the highest level', async () => {
  expect(await adjustSlider(5, 'increment')).not.toHaveBeenCalled();
});

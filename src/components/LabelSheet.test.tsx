import { fireEvent, screen } from '@testing-library/react-native';

import { LabelSheet } from './LabelSheet';
import { pressControl, renderUi } from '../../dev/testing/renderUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['  Back tier ', 'Back tier'],
  ['   ', null],
])('saves the text %j as %j', async (text, expected) => {
  const onSave = jest.fn();
  await renderUi(<LabelSheet isVisible onSave={onSave} onClose={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Label'), text);
  await pressControl('Save label');
  expect(onSave).toHaveBeenCalledWith(expected);
});

it('keeps the stored label when it is saved without an edit', async () => {
  const onSave = jest.fn();
  await renderUi(
    <LabelSheet isVisible initialLabel="Back tier" onSave={onSave} onClose={jest.fn()} />
  );
  await pressControl('Save label');
  expect(onSave).toHaveBeenCalledWith('Back tier');
});

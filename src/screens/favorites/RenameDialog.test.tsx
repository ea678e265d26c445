import { screen } from '@testing-library/react-native';
import {
  createStorageWithFavorites,
  getListedLabels,
  OVERLAY_DURATION_MS,
  renderFavorites,
  runEntryAction,
} from '../../../test/favoritesScreen';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';

async function typeLabelAndPress(text: string, buttonName: string) {
  await fillField('Label', text);
  await pressButton(buttonName);
  await advanceTime(OVERLAY_DURATION_MS);
}

beforeEach(async () => {
  await renderFavorites(createStorageWithFavorites(1));
  await runEntryAction('Reaction 1', 'rename');
  await advanceTime(OVERLAY_DURATION_MS);
});

test('saves a label in any script, without outer spaces', async () => {
  await typeLabelAndPress(' 燃焼 🔥 ', 'Save');

  expect(getListedLabels()).toEqual(['燃焼 🔥']);
});

test('Cancel keeps the old label', async () => {
  await typeLabelAndPress('Ethene', 'Cancel');

  expect(getListedLabels()).toEqual(['Reaction 1']);
});

test.each([
  ['  ', 'Enter a label.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects the label "%s" and keeps it in the field', async (text, expectedMessage) => {
  await typeLabelAndPress(text, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Label')).toHaveDisplayValue(text);
});

test('a tap on the backdrop asks before it discards typed text', async () => {
  await typeLabelAndPress('Ethene', 'Dismiss');

  expect(screen.getByRole('alert')).toHaveTextContent('Save the new label?');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Ethene');
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  createStorageWithFavorites,
  getEntry,
  getListedLabels,
  OVERLAY_DURATION_MS,
  renderFavorites,
  runEntryAction,
} from '../../../test/favoritesScreen';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';

test('an entry shows the date on which it was saved', async () => {
  await renderFavorites(createStorageWithFavorites(1));

  expect(screen.getByText(/^Saved 1[45] Dec 2026$/)).toBeOnTheScreen();
});

test('tapping an entry opens it in Balance', async () => {
  await renderFavorites(createStorageWithFavorites(2));

  await pressButton(/^Reaction 2, /);

  expect(screen.getByRole('tab', { name: 'Balance' })).toBeSelected();
  expect(screen.getByLabelText('Equation')).toHaveDisplayValue('C3H6 + O2 -> CO2 + H2O');
});

test("an entry's button sends it to Stoichiometry", async () => {
  await renderFavorites(createStorageWithFavorites(2));

  await pressButton('Open Reaction 2 in Stoichiometry');

  expect(screen.getByLabelText('Amount of C3H6')).toBeOnTheScreen();
});

test('a long press offers Delete', async () => {
  await renderFavorites(createStorageWithFavorites(2));
  fireEvent(getEntry('Reaction 2'), 'longPress');
  await advanceTime(OVERLAY_DURATION_MS);

  await pressButton('Delete');
  await advanceTime(OVERLAY_DURATION_MS);

  expect(getListedLabels()).toEqual(['Reaction 1']);
});

test.each([
  ['swipeableOpenStartDrag', 'longPress'],
  ['longPress', 'swipeableOpenStartDrag'],
])('a touch that reports %s and then %s opens no menu', async (firstEvent, secondEvent) => {
  await renderFavorites(createStorageWithFavorites(1));
  const entry = getEntry('Reaction 1');

  fireEvent(entry, firstEvent);
  fireEvent(entry, secondEvent);
  await advanceTime(OVERLAY_DURATION_MS);

  expect(screen.queryByRole('button', { name: 'Open in Balance' })).toBeNull();
});

test('the undo is still offered just before 5 seconds', async () => {
  await renderFavorites(createStorageWithFavorites(1));

  await runEntryAction('Reaction 1', 'delete');
  await advanceTime(4900);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test("a second deletion keeps the first one's undo", async () => {
  await renderFavorites(createStorageWithFavorites(3));
  await runEntryAction('Reaction 1', 'delete');
  await runEntryAction('Reaction 2', 'delete');

  fireEvent.press(screen.getByHintText('Deleted “Reaction 1”'));
  await advanceTime();

  expect(getListedLabels()).toEqual(['Reaction 1', 'Reaction 3']);
});

test('a short list has no search field', async () => {
  await renderFavorites(createStorageWithFavorites(7));

  expect(screen.queryByLabelText('Search favorites')).toBeNull();
});

test('a search finds one entry among 2,000', async () => {
  await renderFavorites(createStorageWithFavorites(2000));

  await fillField('Search favorites', 'c12h24');

  expect(getListedLabels()).toEqual(['Reaction 11']);
});

test('the search field stays while it filters a list that has become short', async () => {
  await renderFavorites(createStorageWithFavorites(8));
  await fillField('Search favorites', 'C2H4');

  await runEntryAction('Reaction 1', 'delete');

  expect(screen.getByText('No favorite found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search favorites')).toHaveDisplayValue('C2H4');
});

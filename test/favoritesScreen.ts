import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from './createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from './createStoredFavorites';
import { createTestServices } from './createTestServices';
import { advanceTime, openTab, renderApp } from './renderApp';

const ENTRY_NAME = /, Saved \d/;

/** Long enough for a sheet or a dialog to finish its animation. */
export const OVERLAY_DURATION_MS = 500;

export function createStorageWithFavorites(entryCount: number) {
  return createMemoryStorage(createStoredFavorites(createFavoriteEntries(entryCount)));
}

export async function renderFavorites(storage = createMemoryStorage()) {
  const services = await renderApp(createTestServices(storage));
  await openTab('Favorites');
  return services;
}

export function getEntry(label: string) {
  return screen.getByRole('button', { name: new RegExp(`^${label}, `) });
}

/** Sorted, because FlashList reuses rows and so renders them in any order. */
export function getListedLabels() {
  return screen
    .queryAllByRole('button', { name: ENTRY_NAME })
    .map(entry => entry.props.accessibilityLabel.split(', ')[0])
    .sort();
}

/** Jest cannot swipe, so this takes the screen reader's route to the same action. */
export async function runEntryAction(label: string, actionName: 'rename' | 'delete') {
  fireEvent(getEntry(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

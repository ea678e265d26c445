import type { Page } from '@playwright/test';
import { createFavoriteEntries, createStoredFavorites } from '../../createStoredFavorites';
import format1Values from '../../fixtures/storageFormat1.json';
import { captureState } from '../captureState';
import { longPressEntry, openFavoritesWith, swipeEntry } from '../favoritesPage';
import { fillField, openTab, pressButton } from '../previewTest';

const STORED_FAVORITES = {
  favorites: format1Values.favorites.replace('Серебряное дерево 🌳', 'Silver tree'),
  'favorites.1': format1Values['favorites.1'],
};
const LONG_ENTRY = {
  ...createFavoriteEntries(1)[0],
  label: 'Oxidation of ferrocyanide by permanganate, for the final',
  balancedText:
    '10K4[Fe(CN)6] + 122KMnO4 + 299H2SO4 → 162KHSO4 + 5Fe2(SO4)3 + 122MnSO4 + 60HNO3 + 60CO2 + 188H2O',
};

async function openRenameDialog(page: Page) {
  await openFavoritesWith(page, STORED_FAVORITES);
  await swipeEntry(page, 'Haber process');
  await pressButton(page, 'Rename');
}

async function deleteEntry(page: Page, label: string) {
  await swipeEntry(page, label);
  await pressButton(page, 'Delete');
}

captureState('favorites-empty', page => openTab(page, 'Favorites'), { isMain: true });

captureState('favorites-list', page => openFavoritesWith(page, STORED_FAVORITES), { isMain: true });

captureState('favorites-long-list', page =>
  openFavoritesWith(
    page,
    createStoredFavorites([...createFavoriteEntries(30).slice(1), LONG_ENTRY]),
  ),
);

captureState('favorites-no-match', async page => {
  await openFavoritesWith(page, createStoredFavorites(createFavoriteEntries(30)));
  await fillField(page, 'Search favorites', 'thermite');
});

// axe compares the card's label with its text on screen, from which the swipe cuts the middle.
captureState(
  'favorites-swiped',
  async page => {
    await openFavoritesWith(page, STORED_FAVORITES);
    await swipeEntry(page, 'Photosynthesis');
  },
  { ignoredRuleIds: ['label-content-name-mismatch'] },
);

captureState('favorites-menu', async page => {
  await openFavoritesWith(page, STORED_FAVORITES);
  await longPressEntry(page, 'Photosynthesis');
});

captureState('favorites-rename', openRenameDialog, { isMain: true });

captureState('favorites-invalid-label', async page => {
  await openRenameDialog(page);
  await fillField(page, 'Label', `${LONG_ENTRY.label} at noon`);
});

captureState('favorites-undo', async page => {
  await openFavoritesWith(page, STORED_FAVORITES);
  await deleteEntry(page, 'Photosynthesis');
});

captureState('favorites-loading', async page => {
  await page.addInitScript(() => {
    Object.assign(Storage.prototype, { getItem: () => new Promise(() => {}) });
  });
  await openFavoritesWith(page, {});
});

captureState('favorites-could-not-load', page => openFavoritesWith(page, { favorites: '{' }));

captureState('favorites-damaged', page =>
  openFavoritesWith(page, createStoredFavorites([...createFavoriteEntries(2), null])),
);

captureState('favorites-newer-format', page =>
  openFavoritesWith(page, { favorites: '{"version":2}' }),
);

captureState('favorites-could-not-save', async page => {
  await openRenameDialog(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await fillField(page, 'Label', 'Ammonia');
  await pressButton(page, 'Save');
});

import type { Page } from '@playwright/test';
import format1Values from '../../fixtures/storageFormat1.json';
import { captureState } from '../captureState';
import { openFavoritesWith } from '../favoritesPage';
import { pressButton } from '../previewTest';

async function openSettings(page: Page) {
  await openFavoritesWith(page, { recents: format1Values.recents });
  await pressButton(page, 'Settings');
}

async function openAbout(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'About' }).click();
}

captureState('settings', openSettings, { isMain: true });

captureState('settings-newer-format', async page => {
  await openFavoritesWith(page, { settings: '{"version":2}' });
  await pressButton(page, 'Settings');
  await page.getByRole('alert').waitFor();
});

captureState('settings-gas-conditions', async page => {
  await openSettings(page);
  await page.getByRole('combobox', { name: 'Default gas conditions' }).click();
});

captureState('settings-clear-recents', async page => {
  await openSettings(page);
  await pressButton(page, 'Clear recent equations');
});

captureState('settings-about', openAbout, { isMain: true });

captureState('settings-libraries', async page => {
  await openAbout(page);
  await page.getByRole('button', { name: 'Open-source libraries' }).click();
});

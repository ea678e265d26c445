import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';

const PRELOAD_DURATION_MS = 5000;

test('the app opens on Balance', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Balance' })).toBeSelected();
});

test.each(['Stoichiometry', 'Substances', 'Periodic Table', 'Favorites'])(
  'the %s tab opens its screen',
  async name => {
    await renderApp();

    await openTab(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('the gear opens Settings', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Back returns from Settings to the tab that opened it', async () => {
  await renderApp();
  await openTab('Favorites');
  await pressButton('Settings');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Favorites' })).toBeOnTheScreen();
});

test('a tab that mounts in the background announces nothing', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await renderApp(createTestServices(createMemoryStorage({ favorites: '{"version":2}' })));

  await advanceTime(PRELOAD_DURATION_MS);

  const noticeTitle = 'Update Molwright to see your favorites';
  expect(screen.getByText(noticeTitle, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(announce).not.toHaveBeenCalledWith(noticeTitle);
});

test('opening a sheet closes the keyboard, which would cover it', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('How to type equations');

  expect(dismissKeyboard).toHaveBeenCalled();
});

import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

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

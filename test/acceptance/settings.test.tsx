import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../renderApp';

const SEARCH_DELAY_MS = 500;

test('with the temperature unit K, water melts at 273.15 K', async () => {
  await renderApp();
  await pressButton('Settings');
  await selectOption('Temperature unit', 'K');
  await pressButton('Back');

  await openTab('Substances');
  await fillField('Search substances', 'water');
  await advanceTime(SEARCH_DELAY_MS);
  await pressButton(/^Water, /);

  expect(screen.getByLabelText('Melting point: 273.15 K')).toBeOnTheScreen();
});

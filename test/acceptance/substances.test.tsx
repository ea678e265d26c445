import { screen } from '@testing-library/react-native';
import { SEARCH_DELAY_MS } from '../../src/screens/substances/list/useSearchQuery';
import { advanceTime, fillField, openTab, pressButton, renderApp } from '../renderApp';

test('check 10: offline, the detail of ethanol shows its molar mass and physical data', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await renderApp();
  await openTab('Substances');

  await fillField('Search substances', 'ethanol');
  await advanceTime(SEARCH_DELAY_MS);
  await pressButton(/^Ethanol,/);

  expect(screen.getByLabelText('Molar mass: 46.07 g/mol')).toBeVisible();
  expect(screen.getByLabelText(/^Melting point: −114(\.\d+)? °C$/)).toBeVisible();
  expect(screen.getByLabelText(/^Boiling point: 78(\.\d+)? °C$/)).toBeVisible();
  expect(screen.getByLabelText(/^Density: 0\.789\d* g\/cm³$/)).toBeVisible();
  expect(fetchSpy).not.toHaveBeenCalled();
});

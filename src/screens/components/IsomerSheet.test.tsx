import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, fillField, pressButton, pressRadio } from '../../../test/renderApp';
import { createAppStore } from '../../store/createAppStore';
import { selectCurrentEquation } from '../../store/equationSelectors';
import { submitEquation } from '../../store/equationThunks';
import { selectSpeciesIdentities } from '../../store/speciesIdentity';
import { IsomerSheet } from './IsomerSheet';

async function renderSheet(fuelFormula) {
  const store = createAppStore(createTestServices());
  store.dispatch(submitEquation(`${fuelFormula} + O2 -> CO2 + H2O`));
  const [fuel] = selectCurrentEquation(store.getState()).species;
  render(
    <Provider store={store}>
      <IsomerSheet species={fuel} isVisible onClose={() => {}} />
    </Provider>,
  );
  await advanceTime();
  return store;
}

test('checks the usual isomer', async () => {
  await renderSheet('C2H6O');

  expect(screen.getByRole('radio', { name: 'Ethanol' })).toBeChecked();
});

test("a choice becomes the species' identity in the current equation", async () => {
  const store = await renderSheet('C2H6O');

  await pressRadio('Dimethyl ether');

  const names = selectSpeciesIdentities(store.getState()).map(({ substance }) => substance.name);
  expect(names).toEqual(['Dimethyl ether', 'Oxygen', 'Carbon dioxide', 'Water']);
});

test('shows a long list of isomers a page at a time', async () => {
  await renderSheet('C10H16');
  expect(screen.getAllByRole('radio')).toHaveLength(20);

  await pressButton('Show more');

  expect(screen.getAllByRole('radio').length).toBeGreaterThan(20);
});

test('filters the isomers by name', async () => {
  await renderSheet('C10H16');

  await fillField('Filter by name', 'camphene');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/camphene/i);
});

import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
  submitEquation,
} from '../../../test/renderApp';
import {
  calculateFrom,
  enterAmount,
  expectLabel,
  openCalculator,
  toggleLimitingMode,
} from '../../../test/stoichiometryActions';

const WATER_SYNTHESIS = 'H2 + O2 -> H2O';

const queryResults = () => screen.queryAllByLabelText(/^Moles of/);

test('leads to Balance when there is no equation', async () => {
  await renderApp();
  await openTab('Stoichiometry');
  await pressButton('Go to Balance');

  expect(screen.getByRole('tab', { name: 'Balance' })).toBeSelected();
});

test('gives electrons moles but no amount field', async () => {
  await openCalculator('Cu^2+ + e^- -> Cu');
  await calculateFrom('Cu', '1', 'mol');

  expectLabel('Moles of e^-: 2.000 mol');
  expect(screen.queryByLabelText('Amount of e^-')).toBeNull();
});

describe('with an equation', () => {
  let services;
  beforeEach(async () => {
    services = await openCalculator(WATER_SYNTHESIS);
  });

  test('asks for an amount when none is entered', async () => {
    await pressButton('Calculate');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount first');
  });

  test('shows an error on an invalid row and keeps every entry', async () => {
    await enterAmount('H2', '4');
    await calculateFrom('O2', '1,000');

    expect(screen.getByRole('alert')).toHaveTextContent(/Do you mean 1000 or 1.000\?/);
    expect(screen.getByLabelText('Amount of H2')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Amount of O2')).toHaveDisplayValue('1,000');
  });

  test('removes the results when an amount is edited', async () => {
    await calculateFrom('H2', '4');
    await enterAmount('H2', '45');

    expect(queryResults()).toHaveLength(0);
  });

  test('starts afresh for another equation', async () => {
    await calculateFrom('H2', '4');
    await pressButton('Change equation');
    await submitEquation('H2 + N2 -> NH3');
    await pressButton('Stoichiometry');

    expect(screen.getByLabelText('Amount of H2')).toHaveDisplayValue('');
    expect(queryResults()).toHaveLength(0);
  });

  test('restores cleared amounts on Undo', async () => {
    await enterAmount('H2', '4');
    await pressButton('Clear amounts');
    expect(screen.getByLabelText('Amount of H2')).toHaveDisplayValue('');

    await pressButton('Undo');

    expect(screen.getByLabelText('Amount of H2')).toHaveDisplayValue('4');
  });

  test('updates the volumes when SATP is selected', async () => {
    await calculateFrom('O2', '1', 'mol');
    await selectOption('Gas conditions', 'SATP · 25 °C, 1 bar');

    expectLabel('Volume of O2: 24.79 L');
  });

  test('applies new settings to the results at once', async () => {
    await calculateFrom('O2', '1', 'mol');
    await pressButton('Settings');
    await selectOption('Default gas conditions', 'SATP');
    await pressRadio('5');
    await pressButton('Back');

    expectLabel('Volume of O2: 24.789 L');
  });

  test('uses a custom temperature and pressure', async () => {
    await selectOption('Gas conditions', 'Custom conditions');
    await fillField('Temperature', '-20');
    await fillField('Pressure', '380');
    await selectOption('Unit for Pressure', 'torr');
    await calculateFrom('O2', '1', 'mol');

    expectLabel('Volume of O2: 41.55 L');
  });

  test('rejects a temperature below absolute zero', async () => {
    await selectOption('Gas conditions', 'Custom conditions');
    await fillField('Temperature', '-300');
    await calculateFrom('O2', '1');

    expect(screen.getByRole('alert')).toHaveTextContent(/absolute zero/);
  });

  test('offers the limiting reagent when two reactants are filled in', async () => {
    await enterAmount('H2', '4');
    await calculateFrom('O2', '40');
    await pressButton('Find the limiting reagent');

    expectLabel(/^H2: Limiting/);
  });

  test('offers to keep one of two amounts', async () => {
    await enterAmount('H2', '4');
    await calculateFrom('O2', '40');
    await pressButton('Keep only O2');

    expectLabel('Mass of H2: 5.040 g');
  });

  test('offers to treat a product beside a reactant as isolated', async () => {
    await enterAmount('H2', '4');
    await calculateFrom('H2O', '30');
    await pressButton('H2O is what I isolated');

    expectLabel('Percent yield: 83.93%');
  });

  test('reports exact proportions', async () => {
    toggleLimitingMode();
    await enterAmount('H2', '2', 'mol');
    await calculateFrom('O2', '1', 'mol');

    expect(screen.getAllByText('Exact proportions')).toHaveLength(2);
  });

  test('shows how much of a blank reactant is needed', async () => {
    toggleLimitingMode();
    await calculateFrom('H2', '4');

    expectLabel('O2: Assumed in excess, 31.74 g needed');
  });

  test("shows the heat for the amounts, in each row's current state", async () => {
    await calculateFrom('H2', '1', 'mol');
    expectLabel('Heat released: 285.8 kJ');

    await selectOption('State of H2O', 'gas');

    expectLabel('Heat released: 241.8 kJ');
  });

  test('counts particles once a row has that unit', async () => {
    await calculateFrom('O2', '1', 'mol');
    await selectOption('Unit of H2O', 'particles');

    expect(screen.getByText('6.022 × 10²³ particles')).toBeOnTheScreen();
  });

  test('shows the worked steps', async () => {
    await calculateFrom('H2', '4');
    await pressButton('Steps');

    expect(screen.getByText('n = m ÷ M = 4 g ÷ 2.016 g/mol = 1.984 mol')).toBeOnTheScreen();
  });

  test('shares the table as text', async () => {
    await calculateFrom('H2', '4');
    await pressButton('Share table');

    expect(services.share.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Reacts: 0.9921 mol, 31.74 g, 22.24 L'),
    );
  });
});

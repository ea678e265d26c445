import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, renderApp, submitEquation } from '../../../../test/renderApp';

beforeEach(() => renderApp());

test('shows the enthalpy of an exothermic reaction', async () => {
  await submitEquation('CH4 + O2 -> CO2 + H2O');

  expect(screen.getByText('ΔH° = −890.5 kJ')).toBeVisible();
  expect(screen.getByText('Exothermic')).toBeVisible();
});

test('shows the entropy and the Gibbs energy of an endothermic reaction', async () => {
  await submitEquation('CaCO3 -> CaO + CO2');

  expect(screen.getByText('Endothermic')).toBeVisible();
  expect(screen.getByLabelText('Entropy, ΔS°: +160.2 J/K')).toBeVisible();
  expect(screen.getByLabelText('Gibbs energy, ΔG°: +131.4 kJ')).toBeVisible();
});

test('uses and shows a typed state', async () => {
  await submitEquation('CH4 + O2 -> CO2 + H2O(g)');

  expect(screen.getByText('ΔH° = −802.5 kJ')).toBeVisible();
  expect(screen.getByLabelText('H2O, gas: −241.8 kJ/mol')).toBeVisible();
});

test('tells allotropes apart by their state labels', async () => {
  await submitEquation('C(s, graphite) -> C(s, diamond)');

  expect(screen.getByText('ΔH° = +1.900 kJ')).toBeVisible();
});

test('names an aqueous species and shows no figure', async () => {
  await submitEquation('NH3 + HCl(aq) -> NH4Cl');

  expect(screen.getByLabelText(/^HCl\(aq\): .*dissolved/)).toBeVisible();
  expect(screen.queryByText(/ΔH° =/)).toBeNull();
});

test('shows the figure once an isomer is chosen', async () => {
  await submitEquation('C4H8 + H2 -> C4H10');
  expect(screen.queryByText(/ΔH° =/)).toBeNull();

  await pressButton('Choose which C4H8');
  await pressRadio('1-Butene');

  expect(screen.getByText('ΔH° = −125.8 kJ')).toBeOnTheScreen();
});

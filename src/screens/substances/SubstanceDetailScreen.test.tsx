import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  submitEquation,
} from '../../../test/renderApp';
import { SEARCH_DELAY_MS } from './list/useSearchQuery';

async function openDetail(query, buttonName = new RegExp(`^${query},`)) {
  await openTab('Substances');
  await fillField('Search substances', query);
  await advanceTime(SEARCH_DELAY_MS);
  await pressButton(buttonName);
}

let services;

beforeEach(async () => {
  services = await renderApp();
});

test('gives the composition by mass', async () => {
  await openDetail('Ammonia');

  expect(screen.getByLabelText('Nitrogen: 82.24%')).toBeVisible();
  expect(screen.getByLabelText('Hydrogen: 17.76%')).toBeVisible();
});

test('describes the state by temperature', async () => {
  await openDetail('Water');

  expect(screen.getByText('Liquid at 25 °C')).toBeVisible();
  expect(screen.getByLabelText(/^Solid below 0 °C, liquid above 0 °C, gas above/)).toBeVisible();
});

test('lists synonyms, the CAS number and the sources', async () => {
  await openDetail('Ethanol');

  expect(screen.getByText('Ethyl alcohol')).toBeVisible();
  expect(screen.getByLabelText('CAS number: 64-17-5')).toBeVisible();
  expect(screen.getByLabelText('Density: CRC Handbook')).toBeVisible();
});

test('marks a substance that sublimes', async () => {
  await openDetail('Carbon dioxide');

  expect(screen.getByLabelText(/^Boiling point: .*, sublimes$/)).toBeVisible();
});

test('marks a substance that decomposes', async () => {
  await openDetail('Sucrose');

  expect(screen.getByLabelText(/^Melting point: .*, decomposes$/)).toBeVisible();
});

test('labels the density of a gas as an ideal-gas value', async () => {
  await openDetail('Methane');

  expect(screen.getByLabelText(/^Density: 0\.655\d* g\/L, ideal gas/)).toBeVisible();
});

test('copies a negative value with an ASCII minus', async () => {
  await openDetail('Ethanol');

  await pressButton(/^Melting point: −/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringMatching(/^-114.* °C$/));
});

test('an unlisted formula has a molar mass, a composition and dashes for the rest', async () => {
  await openDetail('SO4^2-', /^Molar mass of SO4/);

  expect(screen.getByLabelText('Molar mass: 96.06 g/mol')).toBeVisible();
  expect(screen.getByLabelText('Sulfur: 33.38%')).toBeVisible();
  expect(screen.getByLabelText('Melting point: —')).toBeVisible();
});

test('"Use in equation" adds the formula to what is typed on Balance', async () => {
  await fillField('Equation', 'O2');
  await openDetail('Ethanol');

  await pressButton('Use in equation');

  expect(screen.getByLabelText('Equation')).toHaveDisplayValue('O2 + C2H5OH');
});

test('"Use in equation" keeps the isomer that was shown', async () => {
  await openDetail('Fructose');
  await pressButton('Use in equation');

  await submitEquation('C6H12O6 + O2 -> CO2 + H2O');

  expect(screen.getByRole('button', { name: /^C6H12O6, Fructose,/ })).toBeVisible();
});

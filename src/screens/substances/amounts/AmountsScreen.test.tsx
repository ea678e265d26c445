import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';
import { SEARCH_DELAY_MS } from '../list/useSearchQuery';
import { SETTLE_DELAY_MS } from './useSettledMessage';

async function openTool(toolName, query, buttonName = new RegExp(`^${query},`)) {
  const services = await renderApp();
  await openTab('Substances');
  await fillField('Search substances', query);
  await advanceTime(SEARCH_DELAY_MS);
  await pressButton(buttonName);
  await pressButton('Amounts and solutions');
  await pressRadio(toolName);
  return services;
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await advanceTime(SETTLE_DELAY_MS);
}

describe('Convert', () => {
  test('converts a mass to moles, particles and a volume by the density', async () => {
    await openTool('Convert', 'Ethanol');
    await fillFields({ Amount: '46.069' });

    expect(screen.getByLabelText('Moles: 1.000 mol')).toBeVisible();
    expect(screen.getByLabelText('Particles: 6.022 × 10²³')).toBeVisible();
    expect(screen.getByLabelText('Volume: 58.37 mL')).toBeVisible();
  });

  test('converts a gas volume at the chosen conditions', async () => {
    await openTool('Convert', 'Methane');
    await selectOption('Unit for Amount', 'L');
    await selectOption('Gas conditions', 'SATP · 25 °C, 1 bar');
    await fillFields({ Amount: '24.789' });

    expect(screen.getByLabelText('Mass: 16.04 g')).toBeVisible();
  });

  test('converts a particle count of a typed formula', async () => {
    await openTool('Convert', 'K3Co(CO3)3', /^Molar mass of/);
    await selectOption('Unit for Amount', 'particles');
    await fillFields({ Amount: '6.022 x 10^23' });

    expect(screen.getByLabelText('Mass: 356.2 g')).toBeVisible();
    expect(screen.getByLabelText('Volume: —')).toBeVisible();
  });

  test('asks for a density to convert a volume', async () => {
    await openTool('Convert', 'K3Co(CO3)3', /^Molar mass of/);
    await selectOption('Unit for Amount', 'mL');
    await fillFields({ Amount: '10' });

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a density/);
  });

  test('does not use the density of the liquid for the solid', async () => {
    await openTool('Convert', 'Water');
    await selectOption('State', 'Solid');
    await fillFields({ Amount: '10' });

    expect(screen.getByLabelText('Volume: —')).toBeVisible();
  });

  test('reports an invalid amount only once typing pauses', async () => {
    await openTool('Convert', 'Water');
    await fillField('Amount', '0');
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceTime(SETTLE_DELAY_MS);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number greater than zero.');
  });
});

describe('Prepare', () => {
  test('states the mass as a bench instruction', async () => {
    await openTool('Prepare', 'Glucose');
    await fillFields({ Concentration: '0,3', 'Volume of solution': '500' });

    expect(screen.getByText('Weigh 27.02 g and make up to 500.0 mL')).toBeVisible();
  });

  test('gives the concentration in the chosen unit', async () => {
    await openTool('Prepare', 'Sodium chloride');
    await selectOption('Unit for Concentration', 'mmol/L');
    await fillFields({ 'Mass of solute': '9', 'Volume of solution': '1000' });

    expect(screen.getByLabelText('Concentration: 154.0 mmol/L')).toBeVisible();
  });

  test('asks for one empty field when all three are filled', async () => {
    await openTool('Prepare', 'Glucose');
    await fillFields({ Concentration: '1', 'Volume of solution': '500', 'Mass of solute': '1' });

    expect(screen.getByRole('alert')).toHaveTextContent('Leave one field empty');
  });

  test('does not treat an invalid field as the one to calculate', async () => {
    await openTool('Prepare', 'Glucose');
    await fillFields({ Concentration: '1', 'Volume of solution': '500', 'Mass of solute': '-1' });

    expect(screen.queryByText(/^Weigh/)).toBeNull();
  });

  test('warns when the solute alone exceeds the volume', async () => {
    await openTool('Prepare', 'Ethanol');
    await fillFields({ Concentration: '20', 'Volume of solution': '100' });

    expect(screen.getByRole('alert')).toHaveTextContent('This much will not fit');
  });

  test('copies the answer with its instruction', async () => {
    const { clipboard } = await openTool('Prepare', 'Glucose');
    await fillFields({ Concentration: '0.3', 'Volume of solution': '500' });
    await pressButton('Copy result');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      'Mass of solute: 27.02 g\nWeigh 27.02 g and make up to 500.0 mL',
    );
  });

  test('keeps its entries while another tool is used', async () => {
    await openTool('Prepare', 'Glucose');
    await fillFields({ Concentration: '0.3' });
    await pressRadio('Dilute');
    await pressRadio('Prepare');

    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('0.3');
  });
});

describe('Dilute', () => {
  beforeEach(() => openTool('Dilute', 'Sodium chloride'));

  test('states the stock volume as a bench instruction', async () => {
    await fillFields({
      'Stock concentration': '2',
      'Final concentration': '0.1',
      'Final volume': '250',
    });

    expect(screen.getByText('Measure 12.50 mL of stock and make up to 250.0 mL')).toBeVisible();
  });

  test('refuses a higher concentration and says why', async () => {
    await fillFields({
      'Stock concentration': '1',
      'Final concentration': '2',
      'Final volume': '250',
    });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A dilution cannot raise the concentration',
    );
    expect(screen.getByText(/adding solvent only lowers it/)).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio } from '../../../test/renderApp';
import {
  calculateFrom,
  enterOptions,
  expectLabel,
  openCalculator,
} from '../../../test/stoichiometryActions';

const ZINC_IN_ACID = 'Zn + HCl -> ZnCl2 + H2';

describe('a volume of unlabelled hydrogen chloride', () => {
  beforeEach(async () => {
    await openCalculator(ZINC_IN_ACID);
    await calculateFrom('HCl', '2', 'L');
  });

  test('gives no result until the user says what it is', () => {
    expect(screen.getByText('Is this HCl the pure gas or a solution?')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Moles of/)).toBeNull();
  });

  test('uses the molar volume once it is the gas', async () => {
    await pressButton('Pure gas HCl');

    expectLabel('Moles of HCl: 0.08923 mol');
  });

  test('uses the concentration once it is a solution', async () => {
    await pressButton('Solution of HCl');
    await pressButton('Add concentration of HCl');
    await fillField('Concentration', '1.5');
    await pressButton('Done');
    await pressButton('Calculate');

    expectLabel('Moles of HCl: 3.000 mol');
  });

  test('can be the volume whose concentration is sought', async () => {
    await pressButton('Solution of HCl');
    await pressButton('Find concentration of HCl');
    await calculateFrom('Zn', '0.5', 'mol');

    expectLabel('Concentration: 0.5000 mol/L');
  });
});

test('shows an option in use on its row', async () => {
  await openCalculator(ZINC_IN_ACID);
  await enterOptions('Zn', { Purity: '95' });

  expect(screen.getByText('Purity 95%')).toBeOnTheScreen();
});

test('names an invalid option on its row', async () => {
  await openCalculator(ZINC_IN_ACID);
  await enterOptions('Zn', { Purity: '120' });
  await calculateFrom('Zn', '1');

  expect(screen.getByRole('alert')).toHaveTextContent('Purity: Enter at most 100%.');
});

test('says what to weigh for a target, given the purity and the expected yield', async () => {
  await openCalculator(ZINC_IN_ACID);
  await enterOptions('Zn', { Purity: '50' });
  await enterOptions('ZnCl2', { 'Expected yield': '80' });
  await calculateFrom('ZnCl2', '1', 'mol');

  expectLabel('Weigh out: 163.5 g');
});

test('offers no volume unit without a density', async () => {
  await openCalculator('C4H8O + H2 -> C4H10O');
  fireEvent.press(screen.getByRole('combobox', { name: 'Unit of C4H8O' }));

  expect(screen.getByRole('radio', { name: 'mmol' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'mL' })).toBeNull();
});

test('uses and names the density of an isomer once it is chosen', async () => {
  await openCalculator('C4H8O + H2 -> C4H10O');
  await calculateFrom('C4H8O', '10');
  expectLabel('Volume of C4H8O: —');

  await pressButton(/choose the substance for C4H8O$/);
  await pressRadio('Tetrahydrofuran');

  expectLabel(/^Volume of C4H8O: 11\.\d+ mL/);
  expect(screen.getByText(/^Tetrahydrofuran, 0\.88\d* g\/cm³/)).toBeOnTheScreen();
});
